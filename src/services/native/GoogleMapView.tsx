import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { Coordinates } from '../../lib/coordinates';
import type { MapViewProps } from '../mapView';

const STREET_LEVEL_SPAN = { latitudeDelta: 0.004, longitudeDelta: 0.004 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function GoogleMapView({ center, markers, isDark }: MapViewProps) {
  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <MapView
      // Android reads userInterfaceStyle only on mount.
      key={colorScheme}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={colorScheme}
      region={{ ...toLatLng(center), ...STREET_LEVEL_SPAN }}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}>
      {markers.map(marker => (
        <Marker key={marker.id} coordinate={toLatLng(marker.coordinates)} anchor={CENTER_ANCHOR}>
          {marker.view}
        </Marker>
      ))}
    </MapView>
  );
}
