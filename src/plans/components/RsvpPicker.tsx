import { plannedDinnerId, rsvpAnswers, type RsvpAnswer } from '../../../domain';
import { Segmented } from '../../components';
import { answerQueued, useUnsentAnswers } from '../../groups/answers';
import { UnsentLine } from '../../groups/components/UnsentLine';
import { useAppDispatch, useIsOnline, useUserId } from '../../store';
import { dateKeyOf, type PlanDate } from '../planDate';
import { answerWords } from '../planWords';

const options = rsvpAnswers.map(value => ({
  value,
  label: answerWords[value],
}));

export function RsvpPicker({ date }: { date: PlanDate }) {
  const { dinner } = date;
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isUnsent = useUnsentAnswers(dinner.groupId).some(
    each => each.kind === 'rsvp' && plannedDinnerId(each) === dinner.id,
  );

  return (
    <>
      <Segmented
        label="Are you going?"
        options={options}
        value={dinner.rsvps[userId]}
        onChange={(answer: RsvpAnswer) =>
          dispatch(answerQueued({ kind: 'rsvp', ...dateKeyOf(date), answer }))
        }
      />
      {isUnsent && !isOnline && <UnsentLine />}
    </>
  );
}
