import { useTranslation } from 'react-i18next';

import { CardSectionList } from '../../components/CardSectionList';
import { EmptyState } from '../../components/EmptyState';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Screen } from '../../components/Screen';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { tripsResource } from '../../store/trips/resource';
import { selectTrip } from '../../store/trips/selectors';
import { DocumentRow } from './DocumentRow';

const DOCUMENT_TYPES = ['confirmation', 'voucher', 'other'] as const;

export function DocumentsScreen({ route }: ScreenProps<'Documents'>) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(tripsResource);
  const trip = useAppSelector(state => selectTrip(state, route.params.tripId));

  if (!trip) {
    return <MissingContentScreen />;
  }
  const sections = DOCUMENT_TYPES.map(type => ({
    key: t(`documents.types.${type}`),
    data: trip.documents.filter(document => document.type === type),
  })).filter(section => section.data.length > 0);

  return (
    <Screen title={t('documents.title')} subtitle={trip.title} exit="back" tripId={trip.id}>
      <CardSectionList
        sections={sections}
        renderRow={document => <DocumentRow document={document} />}
        refreshControl={refreshControl}
        ListEmptyComponent={
          <EmptyState
            icon="file-clock-outline"
            title={t('documents.emptyTitle')}
            message={t('documents.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
