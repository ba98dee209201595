import { type ReactNode, useState } from 'react';
import { Image, type StyleProp, View, type ViewStyle } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/network/slice';
import { coachImage } from '../../theme/images';
import { createThemedStyles } from '../../theme/theme';

export interface CoverImageProps {
  url: string | null;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** Shows the coach illustration if there is no `url`, or if it is neither cached nor reachable. */
export function CoverImage({ url, style, children }: CoverImageProps) {
  const styles = useStyles();
  // The connection state is part of the key, so that reconnecting repeats a failed load.
  const attemptKey = `${url} ${useAppSelector(selectIsOnline)}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const source =
    url && failedAttemptKey !== attemptKey
      ? ({ uri: url, cache: 'force-cache' } as const)
      : coachImage;
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={source}
        onError={() => setFailedAttemptKey(attemptKey)}
        accessibilityIgnoresInvertColors
        style={styles.image}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  image: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
}));
