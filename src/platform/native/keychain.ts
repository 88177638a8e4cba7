import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {Keychain} from '../platform';

const SERVICE = 'com.aisleworth.session';
const USERNAME = 'session';

export const keychain: Keychain = {
  async getSecret() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async setSecret(secret) {
    const result = await setGenericPassword(USERNAME, secret, {
      service: SERVICE,
      // iOS: never restored to another device, and writable if the phone locks
      // during a token refresh.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: encrypted by the Keystore, with no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed: service=${SERVICE}`);
    }
  },

  async removeSecret() {
    await resetGenericPassword({service: SERVICE});
  },
};
