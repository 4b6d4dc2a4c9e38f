import { calendar } from './calendar';
import { billing } from './billing';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '..';
import { connectBackend } from './backend';
import { connection } from './connection';
import { nativeIdentity } from './identity';
import { createLinks } from './links';
import { locator } from './locator';
import { createRadiusMap } from './RadiusMap';
import { scanner } from './scanner';
import type { Settings } from './settings';

/** What the phone itself provides, with no account anywhere. */
export const deviceServices = (linkOrigin: string) => ({
  storage: createAsyncStorage('tallyfork'),
  connection,
  links: createLinks(linkOrigin),
  calendar,
  locator,
  scanner,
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
