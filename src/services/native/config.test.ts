import Config from 'react-native-config';

import { readBuildConfig } from './config';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Config.API_URL = 'https://tours.example/api/v1';
  Config.GOOGLE_MAPS_API_KEY = 'maps-key';
});

afterEach(() => jest.restoreAllMocks());

test('a complete .env yields the API URL and the Maps flag', () => {
  expect(readBuildConfig()).toEqual({ apiUrl: 'https://tours.example/api/v1', hasMapsKey: true });
});

test('trailing slashes are removed from API_URL', () => {
  Config.API_URL = 'https://tours.example/api/v1//';

  expect(readBuildConfig().apiUrl).toBe('https://tours.example/api/v1');
});

test('a missing API_URL throws an error that names the variable', () => {
  delete Config.API_URL;

  expect(readBuildConfig).toThrow('API_URL');
});

test('a debug build accepts an HTTP URL', () => {
  Config.API_URL = 'http://tours.example/api/v1';

  expect(readBuildConfig).not.toThrow();
});

test('a release build rejects an HTTP URL', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  Config.API_URL = 'http://tours.example/api/v1';

  expect(readBuildConfig).toThrow('must start with "https://"');
});

test('an empty GOOGLE_MAPS_API_KEY disables the map', () => {
  Config.GOOGLE_MAPS_API_KEY = '';

  expect(readBuildConfig().hasMapsKey).toBe(false);
});
