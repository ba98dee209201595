import { createServerPushChannel } from '../../src/services/serverPushChannel';
import type { Services } from '../../src/services/Services';
import { FakeDialogs } from './FakeDialogs';
import { FakeFiles } from './FakeFiles';
import { FakeKeychain } from './FakeKeychain';
import { FakeLocation } from './FakeLocation';
import { FakeMapView } from './FakeMapView';
import { FakeNetwork, type ServerConnection } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePdfView } from './FakePdfView';
import { FakePhotos } from './FakePhotos';
import { type BackingMap, FakeStorage } from './FakeStorage';
import { FakeAppearance, FakeLifecycle, FakeLinking, FakeLocale } from './system';

/** What a phone keeps between launches. */
export interface FakeDisk {
  storage: BackingMap<string>;
  keychain: BackingMap<string>;
  files: BackingMap<Blob>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(connection: ServerConnection, disk: FakeDisk) {
  const network = new FakeNetwork(connection);
  const files = new FakeFiles(disk.files, network);
  return {
    appearance: new FakeAppearance(),
    dialogs: new FakeDialogs(),
    files,
    keychain: new FakeKeychain(disk.keychain),
    lifecycle: new FakeLifecycle(),
    linking: new FakeLinking(),
    locale: new FakeLocale(),
    network,
    photos: new FakePhotos(files),
    location: new FakeLocation(),
    notifications: new FakeNotifications(),
    storage: new FakeStorage(disk.storage),
    createPushChannel: createServerPushChannel,
    MapView: FakeMapView as Services['MapView'],
    PdfView: FakePdfView,
  } satisfies Services;
}
