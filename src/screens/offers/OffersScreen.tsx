import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ResourceFallback } from '../../components/ResourceFallback';
import { Screen } from '../../components/Screen';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import { getDeviceDate } from '../../lib/calendar';
import { offersResource } from '../../store/offers/resource';
import { coachImage } from '../../theme/images';
import { OfferCard } from './OfferCard';

export function OffersScreen() {
  const { t } = useTranslation();
  const today = getDeviceDate(useNow());
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(offersResource);
  const offers = useAppSelector(state => state.offers.data);
  return (
    <Screen title={t('offers.title')} subtitle={t('offers.exclusive')}>
      <FlatList
        data={offers?.filter(offer => offer.validTo >= today)}
        renderItem={({ item }) => <OfferCard offer={item} />}
        initialNumToRender={3}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        ListEmptyComponent={
          offers ? (
            <EmptyState
              image={coachImage}
              title={t('offers.emptyTitle')}
              message={t('offers.emptyMessage')}
            />
          ) : (
            <ResourceFallback
              resource={offersResource}
              errorTitle={t('offers.loadFailed')}
              skeleton="imageCards"
            />
          )
        }
      />
    </Screen>
  );
}
