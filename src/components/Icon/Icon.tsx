import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { sizes } from '../../theme/tokens';

export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
