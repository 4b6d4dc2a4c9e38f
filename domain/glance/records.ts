import type { User } from '../accounts/records';
import { collectionAt, DAY, SECOND } from '../core';

export const devicePlatforms = ['ios', 'android'] as const;

/** A phone that has not opened the app for this long no longer votes from its widgets. */
export const GLANCE_TOKEN_LIFETIME = 90 * DAY;

/** A phone on which someone signed in. Only the server writes it. */
export interface Device {
  id: string;
  /** "iPhone 15" */
  model: string;
  platform: (typeof devicePlatforms)[number];
  signedInAt: number;
  lastSeenAt: number;
  glanceTokenHash: string;
}

/** A record outlasts "Sign out other devices" unless it is deleted, so its readers ask this. */
export const isStillSignedIn = (
  { signedInAt }: Pick<Device, 'signedInAt'>,
  { validAfter }: Pick<User, 'validAfter'>,
) => signedInAt >= validAfter * SECOND;

export const glanceCollections = {
  devices: (userId: string) => collectionAt<Device>('users', userId, 'devices'),
};
