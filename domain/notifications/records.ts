import { collectionAt } from '../core';
import type { Device } from '../glance/records';

/** Each has a switch in the settings. */
export const topics = [
  'votes',
  'reminders',
  'winners',
  'onMyWay',
  'afterDinner',
  'chat',
  'plans',
  'bills',
] as const;

export type Topic = (typeof topics)[number];

/** Where a phone takes pushes. It has its device's id. */
export interface DeviceToken extends Pick<
  Device,
  'id' | 'platform' | 'signedInAt'
> {
  userId: string;
  token: string;
  updatedAt: number;
}

/** Somebody who has none hears everything. */
export interface NotificationSettings {
  topicsOff: Topic[];
  mutedGroupIds: string[];
}

export const hearEverything: NotificationSettings = {
  topicsOff: [],
  mutedGroupIds: [],
};

export const notificationCollections = {
  deviceTokens: (userId: string) =>
    collectionAt<DeviceToken>('users', userId, 'deviceTokens'),
  /** One record, with its user's id. */
  notificationSettings: (userId: string) =>
    collectionAt<NotificationSettings>('users', userId, 'notificationSettings'),
  /** A mark for each notification that went to this person, so that none goes twice. */
  sentNotifications: (userId: string) =>
    collectionAt<{ purgeAt: number }>('users', userId, 'sentNotifications'),
};
