import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import type { Location, LocationState } from '../location';
import type { Storage } from '../storage';

// Neither platform's API tells "not asked" from "denied" without showing the prompt.
const HAS_ASKED_KEY = 'v1/location/hasAsked';
const PERMISSION_DENIED_CODE = 1;
const POSITION_TIMEOUT_MS = 20_000;
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  // Any filter would leave a stationary phone without the update that ends an error state.
  distanceFilter: 0,
  interval: 3_000,
  timeout: POSITION_TIMEOUT_MS,
  maximumAge: 30_000,
};
const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
] as const;

/** Shares one watch between all listeners, because the library supports only one. */
class NativeLocation implements Location {
  private readonly listeners = new Set<(state: LocationState) => void>();
  private state: LocationState = { status: 'locating' };
  private watchId: number | undefined;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly storage: Storage) {}

  subscribe: Location['subscribe'] = listener => {
    this.listeners.add(listener);
    if (this.listeners.size === 1) {
      this.state = { status: 'locating' };
      this.updateWatch();
    }
    listener(this.state);
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) {
        this.stopWatch();
      }
    };
  };

  async requestPermission(): Promise<boolean> {
    await this.storage.setMany({ [HAS_ASKED_KEY]: 'true' }).catch(() => undefined);
    let canPrompt = this.state.status !== 'denied';
    if (Platform.OS === 'android') {
      const results = await PermissionsAndroid.requestMultiple([...ANDROID_PERMISSIONS]);
      canPrompt = results[ANDROID_PERMISSIONS[0]] !== 'never_ask_again';
    }
    // On iOS, starting the watch shows the prompt.
    await this.updateWatch(true);
    return canPrompt;
  }

  private async readHasAsked(): Promise<boolean> {
    const values = await this.storage.getMany([HAS_ASKED_KEY]).catch(() => undefined);
    return Boolean(values?.[HAS_ASKED_KEY]);
  }

  private async updateWatch(hasJustAsked = false): Promise<void> {
    const hasAsked = hasJustAsked || (await this.readHasAsked());
    const mayWatch =
      Platform.OS === 'android' ? await PermissionsAndroid.check(ANDROID_PERMISSIONS[0]) : hasAsked;
    // A running watch is kept: Android starts it asynchronously, and leaks it if cleared too early.
    if (this.watchId !== undefined) {
      return;
    }
    if (!mayWatch) {
      this.setState({ status: hasAsked ? 'denied' : 'notAsked' });
    } else if (this.listeners.size > 0) {
      this.startWatch();
    }
  }

  private startWatch(): void {
    if (Platform.OS === 'ios') {
      // Only this call reports an earlier denial. It stops a running watch, so it comes first.
      Geolocation.getCurrentPosition(this.handlePosition, this.handleError, WATCH_OPTIONS);
    }
    this.watchId = Geolocation.watchPosition(this.handlePosition, this.handleError, WATCH_OPTIONS);
    this.startTimeout();
    this.setState({ status: 'locating' });
  }

  /** The library's watch ignores the `timeout` option on both platforms. */
  private startTimeout(): void {
    this.timeoutId ??= setTimeout(
      () => this.setState({ status: 'unavailable' }),
      POSITION_TIMEOUT_MS,
    );
  }

  private cancelTimeout(): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = undefined;
  }

  private stopWatch(): void {
    this.cancelTimeout();
    if (this.watchId !== undefined) {
      Geolocation.clearWatch(this.watchId);
      this.watchId = undefined;
    }
  }

  private handlePosition = ({ coords, timestamp }: GeolocationResponse): void => {
    const position = {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyMeters: Math.max(0, Math.round(coords.accuracy)),
      timestamp,
    };
    this.cancelTimeout();
    this.setState({ status: 'located', position });
  };

  private handleError = ({ code }: GeolocationError): void => {
    if (code === PERMISSION_DENIED_CODE) {
      this.cancelTimeout();
      this.setState({ status: 'denied' });
    } else if (this.watchId !== undefined) {
      // Both platforms report transient errors, also before the first position, and keep watching.
      this.startTimeout();
    }
  };

  private setState(state: LocationState): void {
    this.state = state;
    [...this.listeners].forEach(listener => listener(state));
  }
}

export function createNativeLocation(storage: Storage): Location {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The default provider fails when only the approximate location is granted.
    locationProvider: 'playServices',
  });
  return new NativeLocation(storage);
}
