import type { ReactElement } from 'react';

import type { Coordinates } from '../lib/coordinates';

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Centred on `coordinates`. */
  view: ReactElement;
}

/** The map fills its parent. */
export interface MapViewProps {
  center: Coordinates;
  markers: MapMarker[];
  isDark: boolean;
}
