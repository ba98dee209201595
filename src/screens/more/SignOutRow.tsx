import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSession } from '../../store/session/selectors';
import { signOut } from '../../store/session/thunks';
import { useTheme } from '../../theme/theme';

export function SignOutRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const { email } = useAppSelector(selectSession);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('more.signOutTitle'),
      message: t('more.signOutMessage'),
      confirmLabel: t('more.signOut'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsSigningOut(true);
      await dispatch(signOut());
    }
  }

  return (
    <ListItem
      leading={<IconTile icon="logout" tone="neutral" />}
      title={t('more.signOut')}
      subtitle={email}
      trailing={
        isSigningOut && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        )
      }
      onPress={isSigningOut ? undefined : confirmSignOut}
    />
  );
}
