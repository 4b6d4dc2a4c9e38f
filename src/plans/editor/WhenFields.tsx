import moment from 'moment';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import {
  firstDateAfterEdit,
  occurrencesFrom,
  planFormSchema,
  repeats,
  type Plan,
  type PlanFields,
} from '../../../domain';
import {
  Card,
  Chip,
  ChipGroup,
  Divider,
  FieldError,
  ListRow,
  SectionHeader,
  Text,
} from '../../components';
import { useNow } from '../../store';
import { timeWords } from '../../time';
import { DateTimeSheet } from '../../time/DateTimeSheet';
import { DateTile } from '../components/DateTile';
import { dateWords, planTimeWords, repeatWords, whenWords } from '../planWords';

const REPEATS_SHOWN = 3;

type Props = { control: Control<PlanFields>; timeZone: string; plan?: Plan };

export function WhenFields({ control, timeZone, plan }: Props) {
  const now = useNow();
  const [isPicking, setPicking] = useState(false);
  const { field: time, fieldState } = useController({
    control,
    name: 'startsAt',
  });
  const { field: repeat } = useController({ control, name: 'repeat' });
  const chosen = { startsAt: time.value, repeat: repeat.value, timeZone };
  const startsAt = plan ? firstDateAfterEdit(plan, chosen) : time.value;
  const later = occurrencesFrom(
    { ...chosen, startsAt },
    time.value + 1,
    REPEATS_SHOWN,
  );
  const planTime = planTimeWords(chosen, time.value);

  return (
    <Card>
      <ListRow
        leading={<DateTile at={time.value} />}
        title={dateWords(time.value, now)}
        subtitle={
          planTime
            ? `${timeWords(time.value)} here · ${planTime}`
            : timeWords(time.value)
        }
        label={`Date and time: ${whenWords(time.value, now)}`}
        chevron
        onPress={() => setPicking(true)}
      />
      <FieldError message={fieldState.error?.message} />
      <Divider />
      <SectionHeader small title="Repeat" />
      <ChipGroup>
        {repeats.map(each => (
          <Chip
            key={each}
            role="radio"
            label={repeatWords[each]}
            selected={each === repeat.value}
            onPress={() => repeat.onChange(each)}
          />
        ))}
      </ChipGroup>
      {later.length > 0 && (
        <Text tone="muted">
          Then {later.map(at => moment(at).format('D MMM')).join(', ')} and so
          on.
        </Text>
      )}
      <DateTimeSheet
        title="When do you eat?"
        visible={isPicking}
        value={time.value}
        problemWith={at =>
          planFormSchema(now).shape.startsAt.safeParse(at).error?.issues[0]
            ?.message
        }
        onChange={time.onChange}
        onClose={() => setPicking(false)}
      />
    </Card>
  );
}
