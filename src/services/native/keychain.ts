import { getReactNativePersistence } from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '..';

/** For secrets: no backup carries them to another phone. */
export const keychainStorage: KeyValueStorage = {
  async getItem(service) {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async setItem(service, value) {
    await setGenericPassword('tallyfork', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({ service });
  },
};

export const keychainPersistence = getReactNativePersistence(keychainStorage);
