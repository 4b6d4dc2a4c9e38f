import { memo } from 'react';
import type { Vote } from '../../../domain';
import { Card } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlaceRow } from '../../places';
import { voteKeyOf } from '../voteKeyOf';
import { useWinWords } from './useWinWords';

export const PastVoteRow = memo(function PastVote({ vote }: { vote: Vote }) {
  const words = useWinWords(vote);
  const navigation = useAppNavigation();
  return (
    vote.winnerPlaceId && (
      <Card padding="md">
        <PlaceRow
          place={vote.winnerPlaceId}
          subtitle={words}
          chevron
          onPress={() => navigation.navigate('Vote', voteKeyOf(vote))}
        />
      </Card>
    )
  );
});
