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
