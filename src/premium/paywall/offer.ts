import {
  FREE_GROUP_LIMIT,
  hasGroupPremium,
  hasPremium,
  mayUse,
  type Group,
  type PaidFeature,
  type Tier,
} from '../../../domain';
import { dateWords } from '../premiumWords';
import type { useAccess } from '../useAccess';

type MyAccess = ReturnType<typeof useAccess>;

/** What is about to be bought. */
export type Choice = { tier: Tier; group: Group | undefined };

/** Why there is nothing to buy, if there is nothing. */
export function obstacleTo({ tier, group }: Choice, { user, now }: MyAccess) {
  if (tier === 'premium') {
    return hasPremium(user, now)
      ? `You have Premium until ${dateWords(user.premiumUntil)}. Change or cancel it in your phone’s subscription settings.`
      : undefined;
  }
  if (!group) {
    return 'Start or join a group first, then treat everyone in it.';
  }
  return hasGroupPremium(group, now)
    ? `${group.name} has Group Premium until ${dateWords(group.groupPremiumUntil)}.`
    : undefined;
}

/** Said before anyone pays for Group Premium that would leave what they came for locked. */
export function shortfallOf(
  choice: Choice,
  feature: PaidFeature | undefined,
  access: MyAccess,
) {
  const afterwards = (group: Group) =>
    group.id === choice.group?.id
      ? { ...group, groupPremiumUntil: Infinity }
      : group;
  const wouldUnlock =
    !feature ||
    choice.tier === 'premium' ||
    mayUse(feature, {
      ...access,
      group: access.group && afterwards(access.group),
      myGroups: access.myGroups.map(afterwards),
    });
  if (wouldUnlock) {
    return undefined;
  }
  return access.group
    ? `This won’t cover ${access.group.name}.`
    : `Only Premium lifts your limit of ${FREE_GROUP_LIMIT} groups.`;
}
