import type { Group } from '../groups/records';

export type PaidFeature =
  'moreGroups' | 'polls' | 'splits' | 'picks' | 'insights';

type Subscriber = { premiumUntil?: number | null };
type GroupCover = Pick<Group, 'groupPremiumUntil' | 'members'>;

export interface Access {
  user: Subscriber;
  /** The group that the feature is used in. */
  group?: GroupCover;
  myGroups?: GroupCover[];
  now: number;
}

export const hasPremium = ({ premiumUntil }: Subscriber, now: number) =>
  (premiumUntil ?? 0) > now;

export const hasGroupPremium = (
  { groupPremiumUntil }: Pick<Group, 'groupPremiumUntil'>,
  now: number,
) => (groupPremiumUntil ?? 0) > now;

/** The one rule for everything that is paid for. The app and the functions both ask it. */
export function mayUse(feature: PaidFeature, access: Access): boolean {
  const { user, group, myGroups = [], now } = access;
  if (hasPremium(user, now)) {
    return true;
  }
  const isGroupCovered = group !== undefined && hasGroupPremium(group, now);

  switch (feature) {
    case 'moreGroups':
      return false;
    case 'polls':
    case 'splits':
      return isGroupCovered;
    case 'picks':
      return (
        isGroupCovered || myGroups.some(mine => hasGroupPremium(mine, now))
      );
    case 'insights':
      return (
        isGroupCovered ||
        (mayUse('picks', access) &&
          Object.values(group?.members ?? {}).some(member =>
            hasPremium(member, now),
          ))
      );
  }
}
