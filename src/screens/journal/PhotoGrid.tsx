import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { JournalPhoto } from '../../api/journal';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/FieldError';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { MAX_PHOTO_COUNT } from '../../lib/journal';
import type { PhotoSource } from '../../services/photos';
import type { JournalDay } from '../../store/journal/selectors';
import { addPhotos } from '../../store/journal/thunks';
import { selectIsOnline } from '../../store/network/slice';
import { spacing } from '../../theme/tokens';
import { Photo } from './Photo';

interface PhotoGridProps {
  day: JournalDay;
  photos: JournalPhoto[];
  isEditable: boolean;
}

interface PhotoCellProps {
  day: JournalDay;
  photoKey: string;
  index: number;
  photoCount: number;
}

function PhotoCell({ day, photoKey, index, photoCount }: PhotoCellProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const status = useAppSelector(state => state.photoUploads[photoKey]?.status ?? 'synced');
  const isOnline = useAppSelector(selectIsOnline);
  const statusLabels = {
    pending: t(isOnline ? 'journal.uploading' : 'journal.waiting'),
    rejected: t('journal.uploadRejected'),
    synced: undefined,
  };
  return (
    <Touchable
      aria-label={t('journal.photoPosition', { position: index + 1, total: photoCount })}
      accessibilityHint={statusLabels[status]}
      onPress={() => navigation.navigate('PhotoViewer', { ...day, photoIndex: index })}
      style={[styles.cell, isNarrow && styles.wideCell]}>
      <Photo photoKey={photoKey} size="thumbnail" />
      <View style={styles.badge}>
        {status === 'pending' && (
          <Badge tone="surface" icon="cloud-upload-outline" label={statusLabels.pending} />
        )}
        {status === 'rejected' && <Badge tone="danger" label={statusLabels.rejected} />}
      </View>
    </Touchable>
  );
}

export function PhotoGrid({ day, photos, isEditable }: PhotoGridProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [activeSource, setActiveSource] = useState<PhotoSource>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function addPhotosFrom(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    try {
      const failureCount = await dispatch(addPhotos(day, source));
      setErrorMessage(
        failureCount > 0 ? t('journal.importFailed', { count: failureCount }) : undefined,
      );
    } catch {
      setErrorMessage(t(`journal.pickerFailed.${source}`));
    }
    setActiveSource(undefined);
  }

  return (
    <>
      <View>
        <SectionHeader
          title={t('journal.photos')}
          detail={`${photos.length}/${MAX_PHOTO_COUNT}`}
          isFirst
        />
        <View style={styles.grid}>
          {photos.map(({ key }, index) => (
            <PhotoCell
              key={key}
              day={day}
              photoKey={key}
              index={index}
              photoCount={photos.length}
            />
          ))}
        </View>
      </View>
      <FieldError message={errorMessage} />
      {isEditable && photos.length < MAX_PHOTO_COUNT && (
        <ButtonRow>
          <Button
            variant="tonal"
            size="small"
            icon="image-plus-outline"
            label={t('journal.choosePhotos')}
            isLoading={activeSource === 'library'}
            onPress={() => addPhotosFrom('library')}
          />
          <Button
            variant="tonal"
            size="small"
            icon="camera-outline"
            label={t('journal.takePhoto')}
            isLoading={activeSource === 'camera'}
            onPress={() => addPhotosFrom('camera')}
          />
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
  wideCell: { width: '100%', aspectRatio: 1.5 },
  badge: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.xs,
    bottom: spacing.md,
    alignItems: 'flex-start',
  },
});
