import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { MapPin } from '../../components/MapPin';
import type { VisibleBus } from '../../lib/busStatus';
import { type Coordinates, getDistanceMeters } from '../../lib/coordinates';
import { formatTime } from '../../lib/formatting';
import { MAX_WALKING_METERS, type Meeting } from '../../lib/meetings';
import type { MapMarker, MapViewProps } from '../../services/mapView';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { formatBusAge } from './formatBusAge';
import type { BusViewModel } from './useBusViewModel';
import { UserLocationDot } from './UserLocationDot';

const MAX_FITTED_BUS_METERS = 30_000;

interface BusMapProps {
  viewModel: BusViewModel;
  MapView: ComponentType<MapViewProps>;
  insets: { top: number; bottom: number };
}

/** Distant points are left out, because fitting them would make the streets unreadable. */
function getFitPoints({ trip, target, location, bus, pois, hotel }: BusViewModel): Coordinates[] {
  const center =
    target ?? hotel ?? bus.coordinates ?? pois[0] ?? location.position ?? trip.departurePoint;
  const keepIfWithin = (point: Coordinates | undefined, maxMeters: number) =>
    point && getDistanceMeters(center, point) <= maxMeters ? [point] : [];
  return [
    center,
    ...keepIfWithin(location.position, MAX_WALKING_METERS),
    ...keepIfWithin(hotel, MAX_WALKING_METERS),
    ...keepIfWithin(bus.coordinates, MAX_FITTED_BUS_METERS),
  ];
}

function buildMeetingMarker(t: TFunction, meeting: Meeting): MapMarker {
  const label = t('bus.meetAt', { time: formatTime(meeting.time, meeting.timezone) });
  return {
    key: `meeting ${label}`,
    coordinates: meeting,
    view: <MapPin icon="flag-variant" label={label} isLabelAbove />,
  };
}

function buildBusMarker(t: TFunction, bus: VisibleBus): MapMarker {
  const label = formatBusAge(t, bus, '\n');
  const isLive = bus.status === 'live';
  return {
    key: `bus ${label}`,
    coordinates: bus.coordinates,
    view: (
      <MapPin
        icon="bus"
        background={isLive ? 'text' : 'textSecondary'}
        foreground="surface"
        label={label}
        labelTone={isLive ? 'surface' : 'warning'}
      />
    ),
  };
}

export function BusMap({ viewModel, MapView, insets }: BusMapProps) {
  const { trip, target, location, bus, pois, hotel } = viewModel;
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const [recenterCount, setRecenterCount] = useState(0);
  const fitPoints = getFitPoints(viewModel);

  const markers: (MapMarker | undefined)[] = [
    ...pois.map(poi => ({
      key: poi.id,
      coordinates: poi,
      view: <MapPin icon="star" size="small" background="poi" foreground="onImage" />,
      onPress: () => navigation.navigate('PoiEditor', { tripId: trip.id, poiId: poi.id }),
    })),
    hotel && {
      key: 'hotel',
      coordinates: hotel,
      view: <MapPin icon="bed" size="small" background="userLocation" foreground="onImage" />,
    },
    bus.coordinates && buildBusMarker(t, bus),
    target && buildMeetingMarker(t, target),
    location.position && { key: 'user', coordinates: location.position, view: <UserLocationDot /> },
  ];

  return (
    <>
      {/* The sheet gives screen readers the same information as text. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapView
          markers={markers.filter(marker => marker !== undefined)}
          fitPoints={fitPoints}
          fitKey={[target?.lat, target?.lon, fitPoints.length, recenterCount].join()}
          insets={insets}
          isDark={isDark}
        />
      </View>
      <View style={[styles.recenter, { bottom: insets.bottom + spacing.md }]}>
        <IconButton
          icon="crosshairs-gps"
          label={t('bus.recenter')}
          onPress={() => setRecenterCount(recenterCount + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  recenter: { position: 'absolute', right: spacing.gutter },
});
