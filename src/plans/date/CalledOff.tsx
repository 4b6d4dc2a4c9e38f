import { type Group, personIn } from '../../../domain';
import { setSkipped } from '../../api/plans';
import { Button, Card, EmptyState, Notice } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRequest, useUserId } from '../../store';
import type { PlanDate } from '../useDates';

/** A date that was skipped, or that its plan has moved away from. */
export function CalledOff({
  group,
  date: { plan, day },
}: {
  group: Group;
  date: PlanDate;
}) {
  const navigation = useAppNavigation();
  const isAuthor = useUserId() === plan.authorId;
  const restoring = useRequest(setSkipped);
  const isSkipped = plan.skippedDays.includes(day);
  const author = isAuthor ? 'You' : personIn(group, plan.authorId).name;

  return (
    <Card>
      <EmptyState
        compact
        dish="wave"
        title={isSkipped ? 'This date is skipped' : 'This date is off'}
        hint={
          isSkipped
            ? `${author} called this one off. The other dates stay.`
            : 'The plan has changed since.'
        }
      />
      {restoring.problem && (
        <Notice tone="error" message={restoring.problem.message} />
      )}
      {isSkipped && isAuthor && (
        <Button
          icon="arrow-undo"
          label="Bring it back"
          onPress={() => restoring.run(plan, day, false)}
        />
      )}
      <Button
        variant="tinted"
        label="See the next date"
        onPress={() =>
          navigation.replace('Plan', { groupId: group.id, eventId: plan.id })
        }
      />
    </Card>
  );
}
