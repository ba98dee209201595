import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { createNativeLocation } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
}));

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const TIMEOUT_MS = 20_000;
const RESPONSE = { coords: { latitude: 45.4, longitude: 12.3, accuracy: 7.6 }, timestamp: 1234 };

let location, storage, state;

const emitPosition = () => Geolocation.watchPosition.mock.lastCall[0](RESPONSE);
const emitError = code => Geolocation.watchPosition.mock.lastCall[1]({ code });

async function addListener() {
  const unsubscribe = location.subscribe(newState => (state = newState));
  await jest.advanceTimersByTimeAsync(0);
  return unsubscribe;
}

function setAndroidPermissions(results) {
  PermissionsAndroid.check = async permission => results[permission] === 'granted';
  PermissionsAndroid.requestMultiple = async () => results;
}

function createLocation(platform) {
  jest.clearAllMocks();
  Platform.OS = platform;
  setAndroidPermissions({ [COARSE]: 'denied', [FINE]: 'denied' });
  const values = {};
  storage = {
    getMany: async () => values,
    setMany: async entries => Object.assign(values, entries),
  };
  location = createNativeLocation(storage);
}

describe.each(['android', 'ios'])('before the permission request on %s', platform => {
  beforeEach(() => createLocation(platform));

  test('subscribing starts no watch', async () => {
    await addListener();

    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  });

  test('the status is notAsked even if the storage fails', async () => {
    storage.getMany = () => Promise.reject(new Error('Read failed.'));

    await addListener();

    expect(state.status).toBe('notAsked');
  });
});

describe('with only the approximate location granted on Android', () => {
  let unsubscribe;

  beforeEach(async () => {
    createLocation('android');
    setAndroidPermissions({ [COARSE]: 'granted', [FINE]: 'denied' });
    unsubscribe = await addListener();
  });

  test('a position is reported with its accuracy in whole metres', () => {
    emitPosition();

    expect(state.position).toEqual({ lat: 45.4, lon: 12.3, accuracyMeters: 8, timestamp: 1234 });
  });

  test('a watch without any event times out as unavailable', () => {
    jest.advanceTimersByTime(TIMEOUT_MS);

    expect(state.status).toBe('unavailable');
  });

  test('a position after the timeout is reported', () => {
    jest.advanceTimersByTime(TIMEOUT_MS);
    emitPosition();

    expect(state.status).toBe('located');
  });

  test('an error before the first position keeps the status locating', () => {
    emitError(POSITION_UNAVAILABLE);

    expect(state.status).toBe('locating');
  });

  test('a position cancels the timeout of an earlier error', () => {
    emitError(POSITION_UNAVAILABLE);
    emitPosition();
    jest.advanceTimersByTime(TIMEOUT_MS);

    expect(state.status).toBe('located');
  });

  test('an error without a later position discards the last position', () => {
    emitPosition();
    emitError(POSITION_UNAVAILABLE);
    jest.advanceTimersByTime(TIMEOUT_MS);

    expect(state).toEqual({ status: 'unavailable' });
  });

  test('listeners share one watch', async () => {
    await addListener();

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('a permission request does not restart the watch', async () => {
    await location.requestPermission();

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('the watch continues while a listener remains', async () => {
    await addListener();
    unsubscribe();

    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  test('the watch is cleared when the last listener unsubscribes', () => {
    unsubscribe();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });
});

describe('requestPermission on Android', () => {
  beforeEach(async () => {
    createLocation('android');
    await addListener();
  });

  test('sets the status to denied after a refusal', async () => {
    await location.requestPermission();

    expect(state.status).toBe('denied');
  });

  test('resolves to false when the system shows no further prompt', async () => {
    setAndroidPermissions({ [COARSE]: 'never_ask_again', [FINE]: 'never_ask_again' });

    expect(await location.requestPermission()).toBe(false);
  });
});

describe('requestPermission on iOS', () => {
  beforeEach(async () => {
    createLocation('ios');
    await addListener();
    await location.requestPermission();
  });

  test('calls getCurrentPosition before watchPosition, which it would stop', () => {
    expect(Geolocation.getCurrentPosition.mock.invocationCallOrder[0]).toBeLessThan(
      Geolocation.watchPosition.mock.invocationCallOrder[0],
    );
  });

  test('keeps the status denied beyond the timeout', () => {
    emitError(PERMISSION_DENIED);
    jest.advanceTimersByTime(TIMEOUT_MS);

    expect(state.status).toBe('denied');
  });

  test('resolves to false after a refusal', async () => {
    emitError(PERMISSION_DENIED);

    expect(await location.requestPermission()).toBe(false);
  });
});
