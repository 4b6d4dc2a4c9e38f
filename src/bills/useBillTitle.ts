import type { Split } from '../../domain';
import { usePlace } from '../places/usePlaces';

/** What the split was called, or else its restaurant's name once that is known. */
export function useBillTitle(
  split?: Partial<Pick<Split, 'title' | 'placeId'>> | null,
) {
  const place = usePlace(split?.title ? undefined : split?.placeId);
  return split?.title || place.data?.name;
}
