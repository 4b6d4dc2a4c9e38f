import type { User } from '../accounts/records';
import { mayUse } from '../premium/access';
import type { Group } from './records';

export const FREE_GROUP_LIMIT = 3;
export const MEMBER_LIMIT = 50;
export const GROUP_NAME_LIMIT = 40;

export const hasRoomForGroup = (
  user: Pick<User, 'premiumUntil'>,
  ownedCount: number,
  now: number,
) => ownedCount < FREE_GROUP_LIMIT || mayUse('moreGroups', { user, now });

export const isGroupFull = ({ memberIds }: Pick<Group, 'memberIds'>) =>
  memberIds.length >= MEMBER_LIMIT;
