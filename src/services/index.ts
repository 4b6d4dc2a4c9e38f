import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { Billing } from './billing';
import type { Calendar } from './calendar';
import type { Identity } from './identity';
import type { Locator, RadiusMap } from './location';
import type { Push, Tray } from './push';
import type { QrScanner } from './scanner';
import type { Surfaces, ThisDevice } from './surfaces';

export type Unsubscribe = () => void;

export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connection {
  /** Reports the present state, then every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The ways in and out of the app. */
export interface Links {
  /** Where invite and sign-in links lead, with no slash at the end. */
  origin: string;
  /** The link that launched the app. */
  initial(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Rejects when no app takes the link. */
  open(url: string): Promise<void>;
  share(message: string): Promise<void>;
  openSettings(): Promise<void>;
}

/** What an entry point hands to the app. */
export interface Services {
  backend: Backend;
  storage: KeyValueStorage;
  connection: Connection;
  links: Links;
  identity: Identity;
  calendar: Calendar;
  billing: Billing;
  locator: Locator;
  RadiusMap: RadiusMap;
  scanner: QrScanner;
  device: ThisDevice;
  surfaces: Surfaces;
  push: Push;
  tray: Tray;
}
