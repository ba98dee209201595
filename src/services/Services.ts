import type { ComponentType } from 'react';

import type { Appearance } from './appearance';
import type { Dialogs } from './dialogs';
import type { Files } from './files';
import type { Keychain } from './keychain';
import type { Lifecycle } from './lifecycle';
import type { Linking } from './linking';
import type { Locale } from './locale';
import type { Location } from './location';
import type { MapViewProps } from './mapView';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PdfViewProps } from './pdfView';
import type { Photos } from './photos';
import type { PushChannel, PushChannelDependencies } from './PushChannel';
import type { Storage } from './storage';

/** The device features that the entry point hands to the app. */
export interface Services {
  appearance: Appearance;
  dialogs: Dialogs;
  files: Files;
  keychain: Keychain;
  lifecycle: Lifecycle;
  linking: Linking;
  locale: Locale;
  network: Network;
  photos: Photos;
  location: Location;
  notifications: Notifications;
  storage: Storage;
  createPushChannel(dependencies: PushChannelDependencies): PushChannel;
  /** Null without a Maps key, because the native view then crashes on mount. */
  MapView: ComponentType<MapViewProps> | null;
  PdfView: ComponentType<PdfViewProps>;
}
