import { useEffect, useState } from 'react';
import type { Vote } from '../../../domain';
import { parcelRemoved, useAppDispatch, useUserId } from '../../store';
import { ballotParcelId } from '../ballot/castBallots';
import { draftDropped } from '../ballot/drafts';
import { useDraftUnderWay } from '../ballot/useDraftUnderWay';
import { tooLateWords } from '../components/TooLateNotice';
import { useMyBallot } from '../useMyBallot';
import { voteKeyOf } from '../voteKeyOf';

/** Clears away the draft or refused ballot of a vote that has ended, and says what became of it until the screen closes. */
export function useMissedBallot(vote: Vote, sawItClose: boolean) {
  const dispatch = useAppDispatch();
  const mine = useMyBallot(voteKeyOf(vote));
  const hasDraft = useDraftUnderWay(vote.id, mine) !== undefined;
  const iEndedIt =
    vote.starterId === useUserId() && vote.result?.closedBy === 'starter';
  const wasVoting =
    !iEndedIt && (hasDraft || (sawItClose && mine.status === 'none'));

  const words = tooLateWords(mine, wasVoting);
  const [told, setTold] = useState(words);
  if (words && !told) {
    setTold(words);
  }

  const isRefused = mine.status === 'refused';
  useEffect(() => {
    dispatch(draftDropped(vote.id));
    if (isRefused) {
      dispatch(parcelRemoved(ballotParcelId(vote.id)));
    }
  }, [dispatch, isRefused, vote.id]);

  return told;
}
