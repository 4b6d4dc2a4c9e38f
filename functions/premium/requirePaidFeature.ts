import {
  mayUse,
  Refusal,
  type Group,
  type PaidFeature,
  type User,
} from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';

/** `group` is one that the user is known to be in. Their other groups are read only when nothing at hand unlocks the feature. */
export async function hasPaidFeature(
  { db, now }: Server,
  feature: PaidFeature,
  user: User,
  group?: Group,
) {
  const access = { user, group, now: now() };
  if (mayUse(feature, access)) {
    return true;
  }
  const covered = await db
    .groups()
    .where('memberIds', 'array-contains', user.id)
    .where('groupPremiumUntil', '>', access.now)
    .limit(1)
    .get();
  return mayUse(feature, { ...access, myGroups: recordsOf(covered) });
}

/** The same, refusing anyone else. */
export async function requirePaidFeature(
  ...asked: Parameters<typeof hasPaidFeature>
) {
  if (!(await hasPaidFeature(...asked))) {
    throw new Refusal('premiumNeeded');
  }
}
