import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../keychain';

const SERVICE = 'app.seatmate.session';

export const nativeKeychain: Keychain = {
  async readTokens() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async writeTokens(tokens) {
    // Background tasks must read the tokens while the phone is locked.
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearTokens() {
    await resetGenericPassword({ service: SERVICE });
  },
};
