import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { AccountServices } from '../accounts/services';
import type { GroupServices } from '../groups/services';
import type { NotificationServices } from '../notifications/services';
import type { PlaceServices } from '../places/services';
import type { PremiumServices } from '../premium/services';
import type { SiteServices } from '../site/services';
import { openDatabase, type Database } from './database';

/** What an entry point hands in. */
export interface ServerServices
  extends
    AccountServices,
    GroupServices,
    NotificationServices,
    PlaceServices,
    PremiumServices,
    SiteServices {
  firebase: App;
  now(): number;
  /** Where invite and sign-in links lead, with no slash at the end. */
  linkOrigin: string;
}

export interface Server extends ServerServices {
  db: Database;
  auth: Auth;
}

export const createServer = (services: ServerServices): Server => ({
  ...services,
  db: openDatabase(getFirestore(services.firebase)),
  auth: getAuth(services.firebase),
});
