import { memo } from 'react';
import { HOUR, howItWon, type Vote } from '../../../domain';
import { Card } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlaceRow } from '../../places';
import { useNow } from '../../store';
import { dayWords } from '../../time';
import { voteKeyOf } from '../voteKeyOf';

export const PastVoteRow = memo(function PastVote({ vote }: { vote: Vote }) {
  const now = useNow(HOUR);
  const navigation = useAppNavigation();
  const { result, winnerPlaceId } = vote;
  return (
    result &&
    winnerPlaceId && (
      <Card padding="md">
        <PlaceRow
          place={winnerPlaceId}
          subtitle={`${dayWords(vote.mealAt, now)} · ${howItWon(vote, result)}`}
          chevron
          onPress={() => navigation.navigate('Vote', voteKeyOf(vote))}
        />
      </Card>
    )
  );
});
