import type { Group } from '../../../domain';
import { setSkipped } from '../../api/plans';
import { Button, Card, EmptyState, ProblemNotice } from '../../components';
import { useNameOf } from '../../groups/useNameOf';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRequest, useUserId } from '../../store';
import type { PlanDate } from '../planDate';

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
  const nameOf = useNameOf(group);

  return (
    <Card>
      <EmptyState
        compact
        dish="wave"
        title={isSkipped ? 'This date is skipped' : 'This date is off'}
        hint={
          isSkipped
            ? `${nameOf(plan.authorId)} called this one off. The other dates stay.`
            : 'The plan has changed since.'
        }
      />
      <ProblemNotice problem={restoring.problem} />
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
