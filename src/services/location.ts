import type { Coordinates } from '../lib/coordinates';
import type { Unsubscribe } from '../lib/Emitter';

export interface Position extends Coordinates {
  accuracyMeters: number;
  timestamp: number;
}

export type LocationState =
  | { status: 'notAsked' | 'denied' | 'locating' | 'unavailable'; position?: undefined }
  | { status: 'located'; position: Position };

export interface Location {
  /** Watches the position while there is a listener. It does not ask for permission. */
  subscribe(listener: (state: LocationState) => void): Unsubscribe;
  /** Shows the permission prompt. Resolves to false if only the system settings can grant access. */
  requestPermission(): Promise<boolean>;
}
