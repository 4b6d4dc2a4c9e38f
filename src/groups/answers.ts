import { useEffect } from 'react';
import { plannedDinnerId } from '../../domain';
import type { AnswerParcel } from '../api/answers';
import { toast } from '../components';
import {
  parcelQueued,
  parcelRemoved,
  useAppDispatch,
  useAppSelector,
  type OutboxItem,
} from '../store';

const isAnswer = (item: OutboxItem): item is OutboxItem<AnswerParcel['kind']> =>
  item.parcel.kind === 'rsvp' || item.parcel.kind === 'pollAnswer';

/** Puts my answer to a date or a poll in the outbox, in place of any that still waits there. */
export const answerQueued = (parcel: AnswerParcel) =>
  parcelQueued({
    id: `${parcel.kind}/${parcel.kind === 'rsvp' ? plannedDinnerId(parcel) : parcel.pollId}`,
    parcel,
  });

export const useUnsentAnswers = (groupId: string): AnswerParcel[] =>
  useAppSelector(({ outbox }) => outbox.items)
    .filter(isAnswer)
    .map(({ parcel }) => parcel)
    .filter(parcel => parcel.groupId === groupId);

/** An answer is refused only when its question has gone, so there is nothing to retry: say so, and drop it. */
export function useRefusedAnswers() {
  const dispatch = useAppDispatch();
  const refused = useAppSelector(({ outbox }) =>
    outbox.items.find(item => isAnswer(item) && item.problem),
  );
  useEffect(() => {
    if (refused?.problem) {
      toast(`Your answer wasn’t counted. ${refused.problem.message}`, {
        tone: 'error',
      });
      dispatch(parcelRemoved(refused.id));
    }
  }, [dispatch, refused]);
}
