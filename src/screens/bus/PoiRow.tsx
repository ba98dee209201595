import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Poi } from '../../api/pois';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useTravelTexts } from '../../hooks/useTravelTexts';
import { type Coordinates, getDistanceMeters, getWalkingMinutes } from '../../lib/coordinates';
import { MAX_WALKING_METERS } from '../../lib/meetings';

export function PoiRow({ poi, origin }: { poi: Poi; origin: Coordinates | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDirections } = useExternalApps();
  const { formatDistance, formatDuration } = useTravelTexts();
  const meters = origin ? getDistanceMeters(origin, poi) : Infinity;
  const details = [
    origin && formatDistance(meters),
    meters <= MAX_WALKING_METERS && formatDuration(getWalkingMinutes(meters)),
    poi.note,
  ];
  return (
    <ListItem
      leading={<IconTile icon="star-outline" tone="warning" />}
      title={poi.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('PoiEditor', { tripId: poi.tripId, poiId: poi.id })}
      action={
        <IconButton
          variant="tonal"
          icon="navigation-variant"
          label={t('bus.navigateTo', { name: poi.name })}
          onPress={() => openDirections(poi)}
        />
      }
    />
  );
}
