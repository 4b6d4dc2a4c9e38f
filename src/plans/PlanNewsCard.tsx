import { nextMeetingAt, type Group } from '../../domain';
import { Card, ListRow } from '../components';
import { useNameOf } from '../groups/useNameOf';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useNow } from '../store';
import { dayAndTimeWords } from '../time';
import { DateTile } from './components/DateTile';
import { repeatWords } from './planWords';
import { usePlan } from './usePlan';

/** A new plan in the chat. It shows the plan as it is today, and opens its next date. */
export function PlanNewsCard({
  group,
  eventId,
}: {
  group: Group;
  eventId: string;
}) {
  const navigation = useAppNavigation();
  const nameOf = useNameOf(group);
  const now = useNow();
  const key = { groupId: group.id, eventId };
  const plan = usePlan(key).data;
  const open = () => navigation.navigate('Plan', key);

  if (!plan) {
    return (
      <Card tone="tint" padding="md">
        <ListRow
          icon="calendar"
          title={plan === null ? 'A plan that was deleted' : 'A new plan'}
          chevron
          onPress={open}
        />
      </Card>
    );
  }

  const at = nextMeetingAt(plan, now) ?? plan.startsAt;
  const when = dayAndTimeWords(at, now);

  return (
    <Card tone="tint" padding="md">
      <ListRow
        leading={<DateTile at={at} ground="card" />}
        overline={`${nameOf(plan.authorId)} made a plan`}
        title={plan.title}
        subtitle={
          plan.repeat === 'none'
            ? when
            : `${when} · ${repeatWords[plan.repeat]}`
        }
        chevron
        onPress={open}
      />
    </Card>
  );
}
