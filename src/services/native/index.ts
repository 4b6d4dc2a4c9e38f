import { calendar } from './calendar';
import { billing } from './billing';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '..';
import { connectBackend } from './backend';
import { connection } from './connection';
import { device } from './device';
import { nativeIdentity } from './identity';
import { createLinks } from './links';
import { locator } from './locator';
import { withNotificationTaps } from './notificationEvents';
import { createRadiusMap } from './RadiusMap';
import { scanner } from './scanner';
import type { Settings } from './settings';
import { surfaces } from './surfaces';

/** What the phone itself provides, with no account anywhere. */
export const deviceServices = (linkOrigin: string) => ({
  storage: createAsyncStorage('tallyfork'),
  connection,
  links: withNotificationTaps(createLinks(linkOrigin)),
  calendar,
  locator,
  scanner,
  device,
  surfaces,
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
