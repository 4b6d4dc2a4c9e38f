import { memo } from 'react';
import { HOUR, type Vote } from '../../../domain';
import { Card } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlaceRow } from '../../places';
import { useNow } from '../../store';
import { dayWords } from '../../time';

function howItWon({ status, mode, result, passedOver }: Vote) {
  const ballotCount = result?.ballotCount ?? 0;
  const score = result?.standings[0]?.score ?? 0;
  if (passedOver.length > 0) {
    return 'The runner-up';
  }
  if (status === 'settled') {
    return 'Settled';
  }
  if (ballotCount === 0) {
    return 'Nobody voted';
  }
  return mode === 'rank'
    ? 'Ranked first'
    : `${Math.round(score * ballotCount)} of ${ballotCount} said yes`;
}

export const PastVoteRow = memo(function PastVote({ vote }: { vote: Vote }) {
  const now = useNow(HOUR);
  const navigation = useAppNavigation();
  const { groupId, id: voteId, winnerPlaceId } = vote;
  return (
    winnerPlaceId && (
      <Card padding="md">
        <PlaceRow
          place={winnerPlaceId}
          subtitle={`${dayWords(vote.mealAt, now)} · ${howItWon(vote)}`}
          chevron
          onPress={() => navigation.navigate('Vote', { groupId, voteId })}
        />
      </Card>
    )
  );
});
