import {
  isDinnerOver,
  isTooEarlyToSetOff,
  rsvpAnswers,
  whoAnswered,
  whoIsComing,
  type Group,
} from '../../../domain';
import { Button, Card, ProblemNotice, SectionHeader } from '../../components';
import { useAction, useNow, useUserId } from '../../store';
import { RsvpPicker } from '../components/RsvpPicker';
import type { PlanDate } from '../planDate';
import { answerWords } from '../planWords';
import { GuestList } from './GuestList';

export function GuestsCard({ group, date }: { group: Group; date: PlanDate }) {
  const { dinner } = date;
  const now = useNow();
  const userId = useUserId();
  const announcing = useAction('announceOnMyWay');
  const isOver = isDinnerOver(dinner, now);
  const comingIds = whoIsComing(dinner);
  const canSetOff =
    dinner.placeId !== null &&
    !isOver &&
    !isTooEarlyToSetOff(dinner, now) &&
    !comingIds.includes(userId);

  return (
    <Card>
      <SectionHeader
        small
        title={isOver ? 'What everyone said' : 'Are you going?'}
      />
      {!isOver && <RsvpPicker date={date} />}
      {canSetOff && (
        <Button
          small
          variant="tinted"
          icon="walk"
          label="On my way"
          onPress={() =>
            announcing.run({ groupId: group.id, dinnerId: dinner.id })
          }
        />
      )}
      {canSetOff && <ProblemNotice problem={announcing.problem} />}
      <GuestList
        group={group}
        title={isOver ? 'Went' : 'On the way'}
        userIds={comingIds}
        isPresent
      />
      {[...rsvpAnswers, undefined].map(answer => (
        <GuestList
          key={answer ?? 'none'}
          group={group}
          title={answer ? answerWords[answer] : 'No answer'}
          userIds={whoAnswered(group, dinner, answer)}
          isPresent={answer === 'going' || answer === 'maybe'}
        />
      ))}
    </Card>
  );
}
