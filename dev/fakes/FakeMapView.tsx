import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Coordinates, getBounds } from '../../src/lib/coordinates';
import { getEdgePadding, type MapViewProps, MIN_SPAN_DEGREES } from '../../src/services/mapView';
import { SchematicStreets } from './SchematicStreets';

/** An equirectangular projection that fits `points` into the uncovered part of the view. */
function createProjection(
  points: Coordinates[],
  { width, height }: { width: number; height: number },
  { top, bottom } = { top: 0, bottom: 0 },
) {
  const [southWest, northEast] = getBounds(points, MIN_SPAN_DEGREES);
  const center = {
    lat: (southWest.lat + northEast.lat) / 2,
    lon: (southWest.lon + northEast.lon) / 2,
  };
  const longitudeRatio = Math.cos((center.lat * Math.PI) / 180);
  const padding = getEdgePadding(height - top - bottom);
  const fitHeight = height - top - bottom - padding.top - padding.bottom;
  const scaleY = Math.min(
    Math.max(width - padding.left - padding.right, 40) /
      ((northEast.lon - southWest.lon) * longitudeRatio),
    Math.max(fitHeight, 40) / (northEast.lat - southWest.lat),
  );
  const scaleX = scaleY * longitudeRatio;
  const origin = { x: width / 2, y: top + padding.top + fitHeight / 2 };
  return {
    toOffset: ({ lat, lon }: Coordinates) => ({
      left: origin.x + (lon - center.lon) * scaleX,
      top: origin.y - (lat - center.lat) * scaleY,
    }),
    toCoordinates: (x: number, y: number) => ({
      lat: center.lat - (y - origin.y) / scaleY,
      lon: center.lon + (x - origin.x) / scaleX,
    }),
  };
}

export function FakeMapView({ markers, fitPoints, fitKey, insets, isDark, onPress }: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState({ fitKey, fitPoints });
  if (camera.fitKey !== fitKey) {
    setCamera({ fitKey, fitPoints });
  }
  const projection = createProjection(camera.fitPoints, size, insets);
  return (
    <View testID="map" onLayout={event => setSize(event.nativeEvent.layout)} style={styles.map}>
      <SchematicStreets
        isDark={isDark}
        onClick={({ nativeEvent }) =>
          onPress?.(projection.toCoordinates(nativeEvent.offsetX, nativeEvent.offsetY))
        }
      />
      {markers.map(marker => (
        <View
          key={marker.key}
          testID={`marker-${marker.key}`}
          onPointerUp={marker.onPress}
          style={[styles.marker, projection.toOffset(marker.coordinates)]}>
          {marker.view}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
