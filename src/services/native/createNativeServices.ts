import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createServerPushChannel } from '../serverPushChannel';
import type { Services } from '../Services';
import { readBuildConfig } from './config';
import { nativeDialogs } from './dialogs';
import { nativeFiles } from './files';
import { GoogleMapView } from './GoogleMapView';
import { nativeKeychain } from './keychain';
import { nativeLocale } from './locale';
import { createNativeLocation } from './location';
import { NativePdfView } from './NativePdfView';
import { createNativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { nativePhotos } from './photos';
import { nativeAppearance, nativeLifecycle, nativeLinking } from './system';

export function createNativeServices(): Services {
  const { apiUrl, hasMapsKey } = readBuildConfig();
  const storage = createAsyncStorage('seatmate');
  return {
    appearance: nativeAppearance,
    dialogs: nativeDialogs,
    files: nativeFiles,
    keychain: nativeKeychain,
    lifecycle: nativeLifecycle,
    linking: nativeLinking,
    locale: nativeLocale,
    network: createNativeNetwork(apiUrl),
    photos: nativePhotos,
    location: createNativeLocation(storage),
    notifications: createNativeNotifications(),
    storage: storage,
    createPushChannel: createServerPushChannel,
    MapView: hasMapsKey ? GoogleMapView : null,
    PdfView: NativePdfView,
  };
}
