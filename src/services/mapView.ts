import type { ReactElement } from 'react';

import type { Coordinates } from '../lib/coordinates';

/** The map never zooms in on less than this, about 250 m. */
export const MIN_SPAN_DEGREES = 0.0022;

export interface MapMarker {
  /** Must change when `view` looks different, because the native map draws it once. */
  key: string;
  coordinates: Coordinates;
  /** Centred on `coordinates`. Later markers cover earlier ones. */
  view: ReactElement;
  onPress?(): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  markers: MapMarker[];
  /** The camera fits these points on mount, and each time that `fitKey` changes. */
  fitPoints: Coordinates[];
  fitKey: string;
  /** The heights that other views cover. */
  insets?: { top: number; bottom: number };
  isDark: boolean;
  onPress?(coordinates: Coordinates): void;
}

// Leaves room for a pin and its label, and below them for the recentre button.
const EDGE_PADDING = { top: 56, right: 90, bottom: 112, left: 90 };
const MAX_PADDING_RATIO = 0.6;

/** Google Maps on Android throws if the padding leaves no area for the fitted bounds. */
export function getEdgePadding(visibleHeight: number): typeof EDGE_PADDING {
  const { top, bottom } = EDGE_PADDING;
  const scale = Math.min(1, (visibleHeight * MAX_PADDING_RATIO) / (top + bottom));
  return { ...EDGE_PADDING, top: Math.floor(top * scale), bottom: Math.floor(bottom * scale) };
}
