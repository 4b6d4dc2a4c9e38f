import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { MINUTE, SECOND } from '../../../domain';
import type { Locator } from '../location';

async function isPermitted() {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // From Android 12 the two are asked for together, and the person may grant only the rough one.
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(answers).includes('granted');
}

export const locator: Locator = {
  async locate() {
    if (!(await isPermitted())) {
      return 'denied';
    }
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code }) =>
          resolve(
            code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable',
          ),
        {
          // A search centre is rounded to about 100 m, so a finer fix would only be slower.
          accuracy: { ios: 'hundredMeters', android: 'balanced' },
          timeout: 10 * SECOND,
          maximumAge: 2 * MINUTE,
        },
      ),
    );
  },
};
