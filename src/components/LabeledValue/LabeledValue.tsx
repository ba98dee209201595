import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '../Text';

export interface LabeledValueProps {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

export function LabeledValue({ label, value, style }: LabeledValueProps) {
  return (
    <View style={style}>
      <Text variant="metadata" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}
