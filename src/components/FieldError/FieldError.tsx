import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" color="dangerText" size={sizes.iconSmall} />
      <Text variant="label" color="dangerText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
