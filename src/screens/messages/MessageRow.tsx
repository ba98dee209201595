import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { InboxMessage } from '../../store/messages/selectors';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { MessageMetadata } from './MessageMetadata';

export function MessageRow({ message }: { message: InboxMessage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, title, body, isRead } = message;
  return (
    <Touchable
      aria-label={isRead ? title : t('messages.unreadLabel', { title })}
      accessibilityHint={body}
      onPress={() => navigation.navigate('Message', { messageId: id })}
      style={styles.row}>
      <View style={[styles.dot, !isRead && styles.unreadDot]} />
      <View style={styles.texts}>
        <Text variant={isRead ? 'body' : 'rowTitle'}>{title}</Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={3}>
          {body}
        </Text>
        <MessageMetadata message={message} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  dot: { width: 10, height: 10, marginTop: 7, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
  texts: { flex: 1, gap: spacing.xs },
}));
