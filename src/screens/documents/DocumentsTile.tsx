import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/trips';
import { SectionTile } from '../../components/SectionTile';
import { useAppSelector } from '../../hooks/useStore';
import { selectSavedDocumentCount } from '../../store/documents/selectors';

export function DocumentsTile({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedCount = useAppSelector(state => selectSavedDocumentCount(state, trip));
  const documentCount = trip.documents.length;
  return (
    <SectionTile
      icon="file-document-outline"
      title={t('documents.title')}
      summary={
        documentCount > 0
          ? t('documents.savedCount', { saved: savedCount, total: documentCount })
          : t('documents.none')
      }
      onPress={() => navigation.navigate('Documents', { tripId: trip.id })}
    />
  );
}
