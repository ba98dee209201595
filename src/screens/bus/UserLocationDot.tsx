import { View } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

export function UserLocationDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.userLocationAccuracy,
  },
  dot: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderColor: colors.onImage,
    borderRadius: radii.pill,
    backgroundColor: colors.userLocation,
  },
}));
