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

function UploadBadge({ photoKey }: { photoKey: string }) {
  const { t } = useTranslation();
  const status = useAppSelector(state => state.photoUploads[photoKey]?.status);
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <View style={styles.badge}>
      {status === 'pending' && (
        <Badge
          tone="surface"
          icon="cloud-upload-outline"
          label={t(isOnline ? 'journal.uploading' : 'journal.waiting')}
        />
      )}
      {status === 'rejected' && <Badge tone="danger" label={t('journal.uploadRejected')} />}
    </View>
  );
}

export function PhotoGrid({ day, photos, isEditable }: PhotoGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrow();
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
            <Touchable
              key={key}
              aria-label={t('journal.photoPosition', { position: index + 1, total: photos.length })}
              onPress={() => navigation.navigate('PhotoViewer', { ...day, photoIndex: index })}
              style={[styles.cell, isNarrow && styles.wideCell]}>
              <Photo photoKey={key} size="thumbnail" />
              <UploadBadge photoKey={key} />
            </Touchable>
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
