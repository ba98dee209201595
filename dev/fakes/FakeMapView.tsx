import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../src/lib/coordinates';
import type { MapViewProps } from '../../src/services/mapView';
import { SchematicStreets } from './SchematicStreets';

const POINTS_PER_DEGREE = 40_000;

function projectOffset({ lat, lon }: Coordinates, center: Coordinates) {
  const longitudeScale = Math.cos((center.lat * Math.PI) / 180);
  return [
    { translateX: (lon - center.lon) * longitudeScale * POINTS_PER_DEGREE },
    { translateY: (center.lat - lat) * POINTS_PER_DEGREE },
  ];
}

export function FakeMapView({ center, markers, isDark }: MapViewProps) {
  return (
    <View style={styles.layer}>
      <SchematicStreets isDark={isDark} />
      {markers.map(({ id, coordinates, view }) => (
        <View key={id} style={[styles.layer, { transform: projectOffset(coordinates, center) }]}>
          {view}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
