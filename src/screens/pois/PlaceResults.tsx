import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '../../api/places';
import { Button } from '../../components/Button';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { Skeleton } from '../../components/Skeleton';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useTravelTexts } from '../../hooks/useTravelTexts';
import { type Coordinates, getDistanceMeters } from '../../lib/coordinates';
import { usePlaceSearch } from './usePlaceSearch';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

const CATEGORY_ICONS: Record<Place['category'], IconName> = {
  sight: 'castle',
  food: 'silverware-fork-knife',
  hotel: 'bed-outline',
  shop: 'shopping-outline',
  health: 'medical-bag',
  transport: 'bus-stop',
  street: 'road-variant',
  town: 'home-city-outline',
  other: 'map-marker-outline',
};

interface PlaceResultsProps {
  query: string;
  /** Nearer places rank higher. */
  origin: Coordinates;
  userPosition: Coordinates | undefined;
  onSelect(place: Place): void;
  onUseMap(): void;
}

export function PlaceResults({
  query,
  origin,
  userPosition,
  onSelect,
  onUseMap,
}: PlaceResultsProps) {
  const { t } = useTranslation();
  const { openLink } = useExternalApps();
  const { formatDistance } = useTravelTexts();
  const search = usePlaceSearch(query, origin);
  const mapButton = (
    <Button
      variant="tonal"
      icon="map-marker-plus-outline"
      label={t('pois.dropPin')}
      onPress={onUseMap}
    />
  );

  if (search.status === 'searching') {
    return <Skeleton />;
  }
  if (search.status === 'failed') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('pois.searchFailedTitle')}
        message={t('pois.searchFailedMessage')}>
        <Button icon="refresh" label={t('common.retry')} onPress={search.retrySearch} />
        {mapButton}
      </EmptyState>
    );
  }
  if (search.places.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('common.nothingFound')}
        message={t('pois.noResultsMessage')}>
        {mapButton}
      </EmptyState>
    );
  }
  return (
    <>
      <View>
        {search.places.map((place, index) => (
          <CardRow key={place.id} index={index} rowCount={search.places.length}>
            <ListItem
              leading={<IconTile icon={CATEGORY_ICONS[place.category]} />}
              title={place.name}
              subtitle={[
                place.locality,
                userPosition && formatDistance(getDistanceMeters(userPosition, place)),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => onSelect(place)}
            />
          </CardRow>
        ))}
      </View>
      {mapButton}
      <Button
        variant="text"
        size="small"
        label={t('pois.osmCredit')}
        onPress={() => openLink(OSM_COPYRIGHT_URL)}
      />
    </>
  );
}
