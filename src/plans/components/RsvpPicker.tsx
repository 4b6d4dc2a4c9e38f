import type { RsvpAnswer } from '../../../domain';
import { sendRsvp } from '../../api/plans';
import { FieldError, Segmented } from '../../components';
import { useRequest, useUserId } from '../../store';
import { answerWords } from '../planWords';
import { dateKeyOf, type PlanDate } from '../useDates';

type Tap = { answer: RsvpAnswer; at: number };

const options = (['going', 'maybe', 'notGoing'] as const).map(value => ({
  value,
  label: answerWords[value],
}));

export function RsvpPicker({ date }: { date: PlanDate }) {
  const userId = useUserId();
  const { groupId, ...day } = dateKeyOf(date);
  // Each tap is its own request, or in Going, Maybe, Going the last would join the first and be lost.
  const sending = useRequest((backend, { answer }: Tap) =>
    sendRsvp(backend, groupId, { ...day, userId, answer }),
  );

  return (
    <>
      <Segmented
        label="Are you going?"
        options={options}
        value={date.dinner.rsvps[userId]}
        onChange={(answer: RsvpAnswer) =>
          sending.run({ answer, at: Date.now() })
        }
      />
      {sending.problem && <FieldError message={sending.problem.message} />}
    </>
  );
}
