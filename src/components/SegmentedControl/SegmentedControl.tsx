import { View } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import { maxFontScales, radii, sizes } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant="label"
              color={isSelected ? 'primaryText' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={maxFontScales.header}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardElevation }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.surface, ...cardElevation },
}));
