import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

interface CallButtonProps {
  label: string;
  phoneNumber: string;
  onPress(): void;
}

export function CallButton({ label, phoneNumber, onPress }: CallButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={phoneNumber}
      onPress={onPress}
      style={styles.button}>
      <View style={styles.ring}>
        <View style={styles.circle}>
          <Icon name="phone" color="danger" size={52} />
        </View>
      </View>
      <Text variant="title" color="onDanger" align="center">
        {label}
      </Text>
      <Text variant="number" color="onDanger" align="center">
        {phoneNumber}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    gap: spacing.xs,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.danger,
  },
  ring: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.onDangerContainer,
  },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onDanger,
  },
}));
