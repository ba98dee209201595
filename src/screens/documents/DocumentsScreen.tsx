import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { tripsResource } from '../../store/trips/resource';
import { selectTrip } from '../../store/trips/selectors';
import { DocumentRow } from './DocumentRow';

const DOCUMENT_TYPES = ['confirmation', 'voucher', 'other'] as const;

export function DocumentsScreen({ route }: ScreenProps<'Documents'>) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle(0);
  const refreshControl = useRefreshControl(tripsResource);
  const trip = useAppSelector(state => selectTrip(state, route.params.tripId));

  if (!trip) {
    return <MissingContentScreen />;
  }
  const sections = DOCUMENT_TYPES.map(key => ({
    key,
    data: trip.documents.filter(document => document.type === key),
  })).filter(section => section.data.length > 0);

  return (
    <Screen title={t('documents.title')} subtitle={trip.title} exit="back" tripId={trip.id}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={t(`documents.types.${section.key}`)}
            isFirst={section.key === sections[0]?.key}
          />
        )}
        renderItem={({ item, index, section }) => (
          <CardRow index={index} rowCount={section.data.length}>
            <DocumentRow document={item} />
          </CardRow>
        )}
        contentContainerStyle={contentStyle}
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
