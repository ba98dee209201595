import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSession } from '../../store/session/selectors';
import { signOut } from '../../store/session/thunks';
import { selectUnsentCount } from '../../store/sync/selectors';
import { useTheme } from '../../theme/theme';

export function SignOutRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const confirmAction = useConfirmation();
  const unsentCount = useAppSelector(selectUnsentCount);
  const dispatch = useAppDispatch();
  const { email } = useAppSelector(selectSession);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut(): void {
    const question = {
      title: t('more.signOutTitle'),
      message:
        unsentCount > 0
          ? t('more.signOutUnsentMessage', { count: unsentCount })
          : t('more.signOutMessage'),
      confirmLabel: t('more.signOut'),
    };
    confirmAction(question, () => {
      setIsSigningOut(true);
      return dispatch(signOut());
    });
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
