import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnreadCount } from '../../store/messages/selectors';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

export function InboxButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useAppSelector(selectUnreadCount);
  const label =
    unreadCount > 0
      ? `${t('messages.title')}, ${t('messages.unreadCount', { unreadCount })}`
      : t('messages.title');
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={label}
        onPress={() => navigation.navigate('Messages')}
      />
      {unreadCount > 0 && (
        <View aria-hidden pointerEvents="none" style={styles.count}>
          <Text variant="badge" color="onPrimary" align="center" maxFontSizeMultiplier={1}>
            {unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  count: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    paddingVertical: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
