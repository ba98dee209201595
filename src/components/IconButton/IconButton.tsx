import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { radii, sizes } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'surface' | 'tonal' | 'plain';
}

const ICON_COLORS = {
  surface: 'text',
  tonal: 'primaryText',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

export function IconButton({ icon, label, onPress, variant = 'surface' }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, cardElevation }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface, ...cardElevation },
  tonal: { backgroundColor: colors.primaryContainer },
}));
