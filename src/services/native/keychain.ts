import { getReactNativePersistence } from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** Keeps the sign-in in the keychain, where no backup carries it to another phone. */
export const keychainPersistence = getReactNativePersistence({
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
});
