import { useEffect, useState } from 'react';
import {
  blankDraft,
  choiceFrom,
  withoutLastSwipe,
  withRanking,
  withSwipe,
  type Choice,
  type Vote,
} from '../../../domain';
import { draftFeed } from '../../api/drafts';
import { useAppDispatch, useFeed, useUserId } from '../../store';
import type { MyBallot } from '../useMyBallot';
import {
  beginDraft,
  castBallot,
  reviseDraft,
  setDraftAside,
  takeInDraft,
} from './draftActions';
import { useDraftUnderWay } from './useDraftUnderWay';

export function useBallot(vote: Vote, mine: MyBallot) {
  const dispatch = useAppDispatch();
  const draft = useDraftUnderWay(vote.id, mine) ?? blankDraft(vote.groupId);
  const choice = choiceFrom(vote, draft);
  const [heldChoice, setHeldChoice] = useState<Choice>();

  const serverDraft = useFeed(draftFeed(useUserId(), vote.id)).data;
  useEffect(() => {
    if (serverDraft) {
      dispatch(takeInDraft(vote, serverDraft));
    }
  }, [dispatch, serverDraft, vote]);

  const cast = (chosen: Choice) =>
    dispatch(castBallot(vote, chosen, mine.latest));
  // A lone member's ballot closes the vote, so it is held until they have been told.
  const offer = vote.memberIds.length === 1 ? setHeldChoice : cast;

  return {
    draft,
    answer: (placeId: string, isYes: boolean) =>
      dispatch(
        reviseDraft(vote, (own, now) => withSwipe(own, placeId, isYes, now)),
      ),
    undo: () =>
      dispatch(
        reviseDraft(vote, (own, now) => withoutLastSwipe(vote, own, now)),
      ),
    reorder: (placeIds: string[]) =>
      dispatch(
        reviseDraft(vote, (own, now) => withRanking(own, placeIds, now)),
      ),
    startOver: () => dispatch(beginDraft(vote, mine.latest)),
    keepEarlier: () => dispatch(setDraftAside(vote)),
    /** Only a finished ballot can be submitted. */
    submit: choice && (() => offer(choice)),
    sitOut: () => offer({ satOut: true }),
    aloneWarning: {
      visible: heldChoice !== undefined,
      onGoAhead: () => heldChoice && cast(heldChoice),
      onClose: () => setHeldChoice(undefined),
    },
  };
}
