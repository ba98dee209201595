import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { type Coordinates, getBounds } from '../../lib/coordinates';
import { getEdgePadding, type MapMarker, type MapViewProps, MIN_SPAN_DEGREES } from '../mapView';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_RENDER_DURATION_MS = 600;

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function ViewMarker({ marker, zIndex }: { marker: MapMarker; zIndex: number }) {
  // Tracking redraws the marker on every frame, so it is on only until the view has rendered.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTracking(false), MARKER_RENDER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(marker.coordinates)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      // Without this, the press bubbles to the map's onPress.
      stopPropagation
      onPress={marker.onPress}>
      {marker.view}
    </Marker>
  );
}

function FittedMap({
  markers,
  fitPoints,
  fitKey,
  insets: { top, bottom } = { top: 0, bottom: 0 },
  isDark,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const hasFitted = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const visibleHeight = height - top - bottom;
  const reportPress = ({ latitude, longitude }: LatLng) =>
    onPress?.({ lat: latitude, lon: longitude });

  const fitCamera = useEffectEvent(() => {
    const corners = getBounds(fitPoints, MIN_SPAN_DEGREES).map(toLatLng);
    mapRef.current?.fitToCoordinates(corners, {
      edgePadding: getEdgePadding(visibleHeight),
      animated: hasFitted.current,
    });
    hasFitted.current = true;
  });

  useEffect(() => {
    if (isReady && visibleHeight > 0) {
      fitCamera();
    }
  }, [isReady, visibleHeight, fitKey]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      // Also keeps Google's logo, which its terms require, above the bottom sheet.
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onPress={event => reportPress(event.nativeEvent.coordinate)}
      onPoiClick={event => reportPress(event.nativeEvent.coordinate)}
      style={StyleSheet.absoluteFill}>
      {isReady &&
        markers.map((marker, index) => (
          <ViewMarker key={marker.key} marker={marker} zIndex={index} />
        ))}
    </MapView>
  );
}

export function GoogleMapView(props: MapViewProps) {
  // Android reads userInterfaceStyle only on mount.
  return <FittedMap key={String(props.isDark)} {...props} />;
}
