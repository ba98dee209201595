import NetInfo from '@react-native-community/netinfo';
import { AxiosHeaders } from 'axios';
import { AppState } from 'react-native';

import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('axios', () => ({
  AxiosHeaders: jest.requireActual('axios').AxiosHeaders,
  getAdapter: adapterName => async config => ({ adapterName, config }),
}));

let network;

function changeAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
}

function collectReachability(values) {
  const reportedValues = [];
  network.subscribe(value => reportedValues.push(value));
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  values.forEach(isInternetReachable => listener({ isInternetReachable }));
  return reportedValues;
}

const sendRequest = headers => network.httpAdapter({ headers: new AxiosHeaders(headers) });

beforeEach(() => {
  jest.clearAllMocks();
  network = createNativeNetwork('https://tours.example/api/v1');
});

test("reachability is probed at the server's health route", () => {
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://tours.example/api/v1/health',
    useNativeReachability: false,
  });
});

test('each change of reachability is reported', () => {
  expect(collectReachability([false, true])).toEqual([false, true]);
});

test('unknown reachability is not reported', () => {
  expect(collectReachability([null])).toEqual([]);
});

test('reachability is refreshed when the app enters the foreground', () => {
  changeAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test.each(['inactive', 'background'])('reachability is not refreshed in state %s', state => {
  changeAppState(state);

  expect(NetInfo.refresh).not.toHaveBeenCalled();
});

test('requests use XMLHttpRequest', async () => {
  expect((await sendRequest()).adapterName).toBe('xhr');
});

test("requests bypass the system's HTTP cache", async () => {
  const { config } = await sendRequest();

  expect(config.headers.get('Cache-Control')).toBe('no-cache, no-store');
});

test('a conditional request keeps its If-None-Match header', async () => {
  const { config } = await sendRequest({ 'If-None-Match': '"1"' });

  expect(config.headers.get('If-None-Match')).toBe('"1"');
});
