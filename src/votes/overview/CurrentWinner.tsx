import type { Vote } from '../../../domain';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FactLine, OpenStatus, usePlace } from '../../places';
import { PlaceCard } from '../../places/components/PlaceCard';
import { voteKeyOf } from '../voteKeyOf';
import { PastVoteRow } from './PastVoteRow';
import { useWinWords } from './useWinWords';

/** A winner whose meal is not over yet, led by its picture once that has loaded. */
export function CurrentWinner({ vote }: { vote: Vote }) {
  const navigation = useAppNavigation();
  const place = usePlace(vote.winnerPlaceId).data;
  const words = useWinWords(vote);
  return place ? (
    <PlaceCard
      place={place}
      spokenNotes={[words]}
      onPress={() => navigation.navigate('Vote', voteKeyOf(vote))}
    >
      <FactLine icon="trophy" tone="action">
        {words}
      </FactLine>
      <OpenStatus place={place} at={vote.mealAt} />
    </PlaceCard>
  ) : (
    <PastVoteRow vote={vote} />
  );
}
