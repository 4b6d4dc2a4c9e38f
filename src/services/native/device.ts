import { Platform } from 'react-native';
import { getModel, getUniqueId } from 'react-native-device-info';
import type { ThisDevice } from '../surfaces';

export const device: ThisDevice = {
  describe: async () => ({
    id: await getUniqueId(),
    // Since iOS 16 a phone's own name is just "iPhone".
    model: getModel(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  }),
};
