import { compact } from 'es-toolkit';
import moment from 'moment';
import { personIn, whoAnswered, type Group } from '../../../domain';
import { Faces, Icon, Row, Stack, Text, Touchable } from '../../components';
import { useNow } from '../../store';
import { timeWords } from '../../time';
import type { PlanDate } from '../planDate';
import { planTimeWords, turnoutWords, whenWords } from '../planWords';
import { DatePlace, usePlaceWords } from './DatePlace';
import { DateTile } from './DateTile';

type Props = {
  date: PlanDate;
  /** Given, the row shows who is going. */
  group?: Group;
  onPress(): void;
};

export function DateRow({ date: { plan, dinner }, group, onPress }: Props) {
  const now = useNow();
  const { mealAt, isSkipped } = dinner;
  const planTime = planTimeWords(plan, mealAt);
  const weekday = moment(mealAt).isSame(now, 'day')
    ? 'Today'
    : moment(mealAt).format('dddd');
  const hasAnswers =
    !isSkipped && group?.memberIds.some(id => dinner.rsvps[id]);
  const label = compact([
    plan.title,
    whenWords(mealAt, now),
    planTime,
    usePlaceWords(dinner),
    group && hasAnswers && turnoutWords(group, dinner),
  ]).join(', ');

  return (
    <Touchable label={label} onPress={onPress}>
      <Row gap="md">
        <DateTile at={mealAt} isOff={isSkipped} />
        <Stack gap="xxs" grow>
          <Text
            variant="title"
            tone={isSkipped ? 'muted' : 'ink'}
            numberOfLines={2}
          >
            {plan.title}
          </Text>
          <Text tone="muted">
            {weekday} at {timeWords(mealAt)}{' '}
            {plan.repeat !== 'none' && (
              <Icon name="repeat" size={14} tone="muted" />
            )}
          </Text>
          {planTime && (
            <Text variant="caption" tone="muted">
              {planTime}
            </Text>
          )}
          <DatePlace dinner={dinner} />
          {group && hasAnswers && <Turnout group={group} dinner={dinner} />}
        </Stack>
        <Icon name="chevron-forward" tone="hint" />
      </Row>
    </Touchable>
  );
}

function Turnout({
  group,
  dinner,
}: { group: Group } & Pick<PlanDate, 'dinner'>) {
  const going = whoAnswered(group, dinner, 'going').map(id =>
    personIn(group, id),
  );
  return (
    <Row>
      {going.length > 0 && <Faces people={going} max={3} size={24} />}
      <Text variant="caption" tone="muted" grow>
        {turnoutWords(group, dinner)}
      </Text>
    </Row>
  );
}
