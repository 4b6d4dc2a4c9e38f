import { DAY } from '../core';
import type { Group } from './records';

export const INVITE_LIFETIME = 7 * DAY;

/** What a code tells of its group before joining. It names nobody. */
export interface InvitePreview extends Pick<Group, 'id' | 'name' | 'type'> {
  memberCount: number;
  isMember: boolean;
}

export const hasInviteExpired = (
  { inviteExpires }: Pick<Group, 'inviteExpires'>,
  now: number,
) => now >= inviteExpires;

export const invitePath = (code: string) => `/j/${code}`;

export const inviteLink = (origin: string, code: string) =>
  origin + invitePath(code);

/** For the landing page, where a link to the same host would stay in the browser. */
export const inviteAppLink = (code: string) => `tallyfork://join/${code}`;

export const inviteMessage = (
  origin: string,
  { name, inviteCode }: Pick<Group, 'name' | 'inviteCode'>,
) =>
  `Join “${name}” on Tallyfork and help pick where we eat. The code is ${inviteCode}.\n${inviteLink(origin, inviteCode)}`;
