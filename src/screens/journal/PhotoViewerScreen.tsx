import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Pager } from '../../components/Pager';
import { Screen } from '../../components/Screen';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectJournalEntry } from '../../store/journal/selectors';
import { removePhoto } from '../../store/journal/thunks';
import { selectIsDeletionRequested } from '../../store/profile/resource';
import { darkTheme, ThemeContext } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Photo } from './Photo';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { photoIndex: initialIndex, ...day } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const contentStyle = useContentStyle();
  const isEditable = !useAppSelector(selectIsDeletionRequested);
  const photoKeys =
    useAppSelector(state => selectJournalEntry(state, day))?.photos.map(photo => photo.key) ?? [];
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const index = Math.min(scrolledIndex, photoKeys.length - 1);
  const visibleKey = photoKeys[index];

  if (!visibleKey) {
    return <MissingContentScreen />;
  }

  function confirmRemoval(key: string): void {
    confirmAction(
      {
        title: t('journal.removePhotoTitle'),
        message: t('journal.removePhotoMessage'),
        confirmLabel: t('journal.removePhoto'),
      },
      () => {
        if (photoKeys.length === 1) {
          navigation.goBack();
        }
        dispatch(removePhoto(day, key));
      },
    );
  }

  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen
        title={t('journal.photoPosition', { position: index + 1, total: photoKeys.length })}
        exit="close"
        tripId={day.tripId}>
        <Pager
          pageKeys={photoKeys}
          pageIndex={index}
          onPageChange={setScrolledIndex}
          renderPage={key => <Photo photoKey={key} size="full" />}
        />
        <View style={[contentStyle, styles.footer]}>
          {isEditable && (
            <Button
              variant="danger"
              icon="trash-can-outline"
              label={t('journal.removePhoto')}
              onPress={() => confirmRemoval(visibleKey)}
            />
          )}
        </View>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.md },
});
