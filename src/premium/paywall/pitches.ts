import { FREE_GROUP_LIMIT, type PaidFeature, type Tier } from '../../../domain';
import type { DishName } from '../../components';

type Pitch = { dish: DishName; title: string; reason: string };

/** Why the paywall opened. */
export const pitches: Record<PaidFeature | 'browsing', Pitch> = {
  moreGroups: {
    dish: 'party',
    title: 'Room for every crew',
    reason: `You already own ${FREE_GROUP_LIMIT} groups. Premium lifts the limit.`,
  },
  polls: {
    dish: 'chart',
    title: 'Ask the group anything',
    reason: 'Posting a poll takes Premium. Answering is always free.',
  },
  splits: {
    dish: 'receipt',
    title: 'Split it to the cent',
    reason: 'Splitting a bill takes Premium. Paying a share is always free.',
  },
  picks: {
    dish: 'sparkles',
    title: 'Picks that know you',
    reason: 'Premium learns from your votes and finds your next favourite.',
  },
  insights: {
    dish: 'chart',
    title: 'See what your group loves',
    reason: 'Premium shows its top cuisines and what a meal usually costs.',
  },
  browsing: {
    dish: 'crown',
    title: 'The whole night, sorted',
    reason: 'Voting is free. Premium settles the date and the bill too.',
  },
};

export const perks: Record<Tier, { dish: DishName; label: string }[]> = {
  premium: [
    { dish: 'sparkles', label: 'AI picks and insights' },
    { dish: 'party', label: 'Unlimited groups' },
    { dish: 'chart', label: 'Polls in all your groups' },
    { dish: 'receipt', label: 'Bill splits, item by item' },
  ],
  group: [
    { dish: 'sparkles', label: 'AI picks for everyone' },
    { dish: 'star', label: 'The group’s insights' },
    { dish: 'chart', label: 'Anyone can post polls' },
    { dish: 'receipt', label: 'Anyone can split bills' },
  ],
};
