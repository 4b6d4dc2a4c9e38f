import { type Group, personIn } from '../../../domain';
import { GradientHeader, Pill, Row, Stack, Text } from '../../components';
import { useNow, useUserId } from '../../store';
import { planTimeWords, repeatWords, whenWords } from '../planWords';
import type { PlanDate } from '../useDates';
import { PlanMenu } from './PlanMenu';

export function DateHero({ group, date }: { group: Group; date: PlanDate }) {
  const now = useNow();
  const { plan, dinner } = date;
  const author =
    useUserId() === plan.authorId ? 'you' : personIn(group, plan.authorId).name;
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
            label={`Planned by ${author}`}
          />
        </Row>
      </Stack>
    </GradientHeader>
  );
}
