import type { Ballot } from '../../../domain';

/** Those who said yes to a place, or put it first. */
export const supportersOf = (placeId: string, ballots: Ballot[]) =>
  ballots
    .filter(ballot =>
      'swipes' in ballot
        ? ballot.swipes[placeId]
        : 'ranking' in ballot && ballot.ranking[0] === placeId,
    )
    .map(({ userId }) => userId);
