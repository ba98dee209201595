import { randomUUID } from 'node:crypto';

import { type AppStore, createAppStore } from '../../src/store/createAppStore';
import { signIn } from '../../src/store/session/thunks';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeServer } from './FakeServer';

const runningDevices = new Set<TestDevice>();

export function stopAllApps(): void {
  runningDevices.forEach(device => device.stopApp());
}

/** Runs the timers of the next `durationMs`, and all work that they and pending promises cause. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** A phone that runs the real store and sagas on fakes. Its disk survives a relaunch. */
export class TestDevice {
  readonly disk = {
    storage: new Map<string, string>(),
    keychain: new Map<string, string>(),
    files: new Map<string, Blob>(),
  };
  services!: FakeServices;
  store!: AppStore;

  constructor(readonly server = new FakeServer()) {}

  /** Starts a new app process. `configureServices` runs before the app sees the fakes. */
  async launchApp(configureServices?: (services: FakeServices) => void): Promise<void> {
    this.stopApp();
    this.services = createFakeServices(this.server, this.disk);
    configureServices?.(this.services);
    this.store = createAppStore(this.services);
    runningDevices.add(this);
    await advanceTime();
  }

  /** Ends the process without notice: it can no longer write or send anything. */
  stopApp(): void {
    if (runningDevices.delete(this)) {
      this.store.rootTask.cancel();
      this.services.storage.isWritable = false;
      this.services.network.isOnline.setValue(false);
    }
  }

  async signIn(email = 'ingrid@example.com'): Promise<void> {
    await this.store.dispatch(signIn({ email, password: randomUUID() }));
    await advanceTime();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.services.network.isOnline.setValue(isOnline);
    await advanceTime();
  }

  /** `setForeground(true)` also refreshes every resource. */
  async setForeground(isForeground: boolean): Promise<void> {
    this.services.lifecycle.isInForeground.setValue(isForeground);
    await advanceTime();
  }
}

export function disconnectNetwork(services: FakeServices): void {
  services.network.isOnline.setValue(false);
}

export async function createSignedInDevice(server?: FakeServer): Promise<TestDevice> {
  const device = new TestDevice(server);
  await device.launchApp();
  await device.signIn();
  return device;
}
