import { pick } from 'es-toolkit';
import { preferencesFeed } from '../api/accounts';
import { useFeed, useUserId } from '../store';

export function useMyTastes() {
  const { data } = useFeed(preferencesFeed(useUserId()));
  return data
    ? pick(data, ['cuisines', 'diets', 'allergens', 'defaultPrice'])
    : undefined;
}
