import type { Group } from '../../../domain';
import { GradientHeader, Pill, Row, Stack, Text } from '../../components';
import { useNameOf } from '../../groups/useNameOf';
import { useNow } from '../../store';
import type { PlanDate } from '../planDate';
import { planTimeWords, repeatWords, whenWords } from '../planWords';
import { PlanMenu } from './PlanMenu';

export function DateHero({ group, date }: { group: Group; date: PlanDate }) {
  const now = useNow();
  const { plan, dinner } = date;
  const nameOf = useNameOf(group);
  const planTime = planTimeWords(plan, dinner.mealAt);

  return (
    <GradientHeader
      title={group.name}
      right={<PlanMenu group={group} date={date} />}
    >
      <Stack>
        <Stack gap="xs">
          <Text variant="display" tone="white" heading>
            {plan.title}
          </Text>
          <Text variant="title" tone="white">
            {whenWords(dinner.mealAt, now)}
          </Text>
          {planTime && <Text tone="white">Your time. That’s {planTime}.</Text>}
        </Stack>
        <Row wrap>
          {plan.repeat !== 'none' && (
            <Pill
              tone="overGradient"
              icon="repeat"
              label={repeatWords[plan.repeat]}
            />
          )}
          <Pill
            tone="overGradient"
            icon="person"
            label={`Planned by ${nameOf(plan.authorId, 'you')}`}
          />
        </Row>
      </Stack>
    </GradientHeader>
  );
}
