import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '..';
import { connectBackend } from './backend';
import { billing } from './billing';
import { calendar } from './calendar';
import { connection } from './connection';
import { device } from './device';
import { nativeIdentity } from './identity';
import { createLinks } from './links';
import { locator } from './locator';
import { withNotificationTaps } from './notificationEvents';
import { createPush } from './push';
import { createRadiusMap } from './RadiusMap';
import { scanner } from './scanner';
import type { Settings } from './settings';
import { surfaces } from './surfaces';
import { tray } from './tray';

const storage = createAsyncStorage('tallyfork');

/** What the phone itself provides, with no account anywhere. */
export const deviceServices = (linkOrigin: string) => ({
  storage,
  connection,
  links: withNotificationTaps(createLinks(linkOrigin)),
  calendar,
  locator,
  scanner,
  device,
  surfaces,
  push: createPush(storage),
  tray,
});

export const nativeServices = (settings: Settings): Services => ({
  ...deviceServices(`https://${settings.linkHost}`),
  backend: connectBackend({
    projectId: settings.firebaseProjectId,
    apiKey: settings.firebaseApiKey,
  }),
  identity: nativeIdentity({
    google: {
      webClientId: settings.googleWebClientId,
      iosClientId: settings.googleIosClientId,
    },
    apple: {
      clientId: settings.appleServicesId,
      redirectUri: settings.appleReturnUrl,
    },
  }),
  billing,
  RadiusMap: createRadiusMap(settings.mapboxPublicToken),
});
