import type { Location, LocationState } from '../../src/services/location';
import { ObservableValue } from './ObservableValue';

export type LocationMode =
  'notAsked' | 'precise' | 'approximate' | 'denied' | 'unavailable' | 'locating';

// In the old town of Sirmione, about 600 m from the demo trip's meeting point.
const COORDINATES = { lat: 45.4934, lon: 10.6078 };
const ACCURACIES_METERS = { precise: 12, approximate: 2_000 };

export class FakeLocation implements Location {
  readonly mode = new ObservableValue<LocationMode>('notAsked');
  listenerCount = 0;

  subscribe: Location['subscribe'] = listener => {
    this.listenerCount++;
    const unsubscribe = this.mode.subscribe(() => listener(this.buildState()));
    listener(this.buildState());
    return () => {
      this.listenerCount--;
      unsubscribe();
    };
  };

  /** The traveller accepts the prompt. */
  async requestPermission(): Promise<boolean> {
    if (this.mode.value === 'notAsked') {
      this.mode.setValue('precise');
    }
    return this.mode.value !== 'denied';
  }

  private buildState(): LocationState {
    const mode = this.mode.value;
    if (mode === 'precise' || mode === 'approximate') {
      return {
        status: 'located',
        position: {
          ...COORDINATES,
          accuracyMeters: ACCURACIES_METERS[mode],
          timestamp: Date.now(),
        },
      };
    }
    return { status: mode };
  }
}
