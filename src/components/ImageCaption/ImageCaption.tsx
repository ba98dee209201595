import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { scrimImage } from '../../theme/images';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

export interface ImageCaptionProps {
  children: ReactNode;
}

/** Content at the bottom of a picture, on a scrim that keeps white text legible on any photo. */
export function ImageCaption({ children }: ImageCaptionProps) {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <Image source={scrimImage} resizeMode="stretch" style={styles.gradient} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: { marginTop: 'auto' },
  gradient: { width: '100%', height: 64 },
  content: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.imageScrim,
  },
}));
