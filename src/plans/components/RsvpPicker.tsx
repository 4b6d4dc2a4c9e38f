import type { RsvpAnswer } from '../../../domain';
import { sendRsvp } from '../../api/plans';
import { FieldError, Segmented } from '../../components';
import { useRequest, useUserId } from '../../store';
import { answerWords } from '../planWords';
import { dateKeyOf, type PlanDate } from '../useDates';

const options = (['going', 'maybe', 'notGoing'] as const).map(value => ({
  value,
  label: answerWords[value],
}));

export function RsvpPicker({ date }: { date: PlanDate }) {
  const userId = useUserId();
  const { groupId, ...day } = dateKeyOf(date);
  const sending = useRequest(sendRsvp);

  return (
    <>
      <Segmented
        label="Are you going?"
        options={options}
        value={date.dinner.rsvps[userId]}
        onChange={(answer: RsvpAnswer) =>
          sending.run(groupId, { ...day, userId, answer })
        }
      />
      {sending.problem && <FieldError message={sending.problem.message} />}
    </>
  );
}
