import type { User } from '../accounts/records';
import type { Group } from './records';

export const FREE_GROUP_LIMIT = 3;
export const MEMBER_LIMIT = 50;
export const GROUP_NAME_LIMIT = 40;

export const hasRoomForGroup = (
  { premiumUntil }: Pick<User, 'premiumUntil'>,
  ownedCount: number,
  now: number,
) => ownedCount < FREE_GROUP_LIMIT || (premiumUntil ?? 0) > now;

export const isGroupFull = ({ memberIds }: Pick<Group, 'memberIds'>) =>
  memberIds.length >= MEMBER_LIMIT;
