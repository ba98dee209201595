import { NOW } from './builders';
import { stopAllApps } from './TestDevice';

beforeEach(() => {
  // Node's streams and blobs, which the file fake uses, depend on the real task queues.
  jest.useFakeTimers({
    now: Date.parse(NOW),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(() => {
  stopAllApps();
});
