import { upperFirst } from 'es-toolkit';
import { cuisineLabel, priceSigns, type Tastes } from '../../domain';
import { preferencesFeed, profileFeed } from '../api/accounts';
import { myGroupsFeed } from '../api/groups';
import { useFeed, useUserId } from '../store';

const TASTES_NAMED = 2;

function summaryOf({ diets, allergens, cuisines }: Tastes) {
  const tastes = [
    ...diets.map(upperFirst),
    ...allergens.map(allergen => `No ${allergen}`),
    ...cuisines.map(cuisineLabel),
  ];
  const named = tastes.slice(0, TASTES_NAMED).join(' · ');
  const more = tastes.length - TASTES_NAMED;
  return more > 0 ? `${named} +${more}` : named;
}

const countOf = (noun: string, things: unknown[] | undefined) => ({
  label: things?.length === 1 ? noun : `${noun}s`,
  value: things?.length,
});

export function useProfile() {
  const userId = useUserId();
  const tastes = useFeed(preferencesFeed(userId)).data;
  const groups = useFeed(myGroupsFeed(userId)).data;

  return {
    profile: useFeed(profileFeed(userId)),
    tastesSummary:
      (tastes && summaryOf(tastes)) || 'Cuisines, diets and allergies',
    figures: [
      countOf('Group', groups),
      countOf('Cuisine', tastes?.cuisines),
      {
        label: 'Usual spend',
        value: tastes ? priceSigns(tastes.defaultPrice) : undefined,
      },
    ],
  };
}
