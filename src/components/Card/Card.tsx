import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

export interface CardProps extends ViewProps {
  /** Adds padding around the children and a gap between them. */
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors, cardElevation }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...cardElevation,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
