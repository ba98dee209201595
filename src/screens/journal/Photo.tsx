import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { PhotoSize } from '../../api/media';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getPhotoFileName } from '../../store/photos/paths';
import { selectSavedPhotoPath } from '../../store/photos/selectors';
import { photoFileRequested } from '../../store/photos/slice';
import { createThemedStyles } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';

interface PhotoProps {
  photoKey: string;
  size: PhotoSize;
}

/** Fills its parent with a journal photo, which it downloads if the phone has no such file. */
export function Photo({ photoKey: key, size }: PhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const path = useAppSelector(state =>
    selectSavedPhotoPath(state, key, [size, 'full', 'thumbnail']),
  );
  const hasEnoughPixels = useAppSelector(state =>
    Boolean(selectSavedPhotoPath(state, key, [size, 'full'])),
  );
  const hasFailed = useAppSelector(
    state => state.photoFiles[getPhotoFileName(key, size)] === 'failed',
  );
  const isThumbnail = size === 'thumbnail';

  useEffect(() => {
    if (!hasEnoughPixels && !hasFailed) {
      dispatch(photoFileRequested({ key, size }));
    }
  }, [dispatch, hasEnoughPixels, hasFailed, key, size]);

  return (
    <View style={[styles.frame, isThumbnail && styles.thumbnail]}>
      {path ? (
        <Image
          testID="journal-photo"
          source={{ uri: files.getUri(path) }}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={styles.image}
        />
      ) : (
        <Icon
          name={hasFailed ? 'image-off-outline' : 'image-outline'}
          color="outline"
          size={sizes.iconLarge}
        />
      )}
      {!path && hasFailed && !isThumbnail && (
        <Text color="onImage" align="center">
          {t('journal.photoUnavailable')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
  },
  thumbnail: { borderRadius: radii.thumbnail, backgroundColor: colors.surfaceVariant },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
