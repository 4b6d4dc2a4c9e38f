import { mapValues } from 'es-toolkit';
import { cuisinesOf } from '../places/cuisines';
import type { Place } from '../places/records';
import type { Choice } from '../votes/records';
import type { Lesson, Trait, VoterLesson } from './records';

export const priceTraitsOf = ({ priceLevel }: Place): Trait[] =>
  priceLevel ? [`price${priceLevel}`] : [];

export const traitsOf = (place: Place) => [
  ...cuisinesOf(place),
  ...priceTraitsOf(place),
];

/** From 1 for a yes or the top of a ranking to -1 for a no or the bottom. */
function likingsIn(choice: Exclude<Choice, { satOut: true }>) {
  if ('swipes' in choice) {
    return mapValues(choice.swipes, isYes => (isYes ? 1 : -1));
  }
  const steps = Math.max(choice.ranking.length - 1, 1);
  return Object.fromEntries(
    choice.ranking.map((placeId, step) => [placeId, 1 - (2 * step) / steps]),
  );
}

function tallyUp(
  cards: Place[],
  likingByPlace: Record<string, number>,
): VoterLesson {
  const tallies: VoterLesson['tallies'] = {};
  for (const card of cards) {
    const liking = likingByPlace[card.placeId] ?? 0;
    for (const trait of traitsOf(card)) {
      const tally = (tallies[trait] ??= {
        cards: 0,
        liking: 0,
        isBacked: false,
      });
      tally.cards += 1;
      tally.liking += liking;
      tally.isBacked ||= liking === 1;
    }
  }
  return { likingByPlace, tallies };
}

interface ClosedVote extends Pick<Lesson, 'at' | 'mode'> {
  cards: Place[];
  ballots: (Choice & { userId: string })[];
}

export function lessonFrom({ at, mode, cards, ballots }: ClosedVote): Lesson {
  const voters = Object.fromEntries(
    ballots.flatMap(ballot =>
      'satOut' in ballot
        ? []
        : [[ballot.userId, tallyUp(cards, likingsIn(ballot))]],
    ),
  );
  return { at, mode, voterIds: Object.keys(voters), voters };
}
