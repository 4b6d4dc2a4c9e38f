import type { BallotCard, Place, Vote } from '../../domain';
import { deckFeed } from '../api/votes';
import { usePlace } from '../places';
import { useFeed, type Source } from '../store';
import { voteKeyOf } from './voteKeyOf';

/** A place as its card shows it, or, once the vote's cards have expired, as Google has it now. */
export function useVotePlace(
  vote: Vote,
  placeId: string | undefined,
): Source<Place | BallotCard | null> {
  const deck = useFeed(deckFeed(voteKeyOf(vote)));
  const card = deck.data?.cards.find(each => each.placeId === placeId);
  const place = usePlace(
    card || deck.status === 'loading' ? undefined : placeId,
  );
  return card ? { ...deck, data: card } : place;
}
