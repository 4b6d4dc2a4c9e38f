import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MINUTE, needsMealTime } from '../../../../domain';
import {
  Card,
  Chip,
  ChipGroup,
  Divider,
  FieldError,
  ListRow,
  Row,
  Segmented,
  Sheet,
  Text,
} from '../../../components';
import { useNow } from '../../../store';
import { dayAndTimeWords, lengthWords } from '../../../time';
import { DateTimeSheet } from '../../../time/DateTimeSheet';
import type { VoteForm } from '../useVoteChoices';

const MODES_WIDTH = 120;

const modeOptions = [
  { value: 'swipe', label: 'Swipe' },
  { value: 'rank', label: 'Rank' },
] as const;

const briefly = (minutes: number) =>
  minutes < 60 ? `${minutes} min` : lengthWords(minutes * MINUTE);

/** How people vote, for how long, and when they eat if that is not now. */
export function TimingCard({ form }: { form: VoteForm }) {
  const { mode, minutes, mealAt } = form.choices;
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const [sheet, setSheet] = useState<'deadline' | 'meal'>();
  const closeSheet = () => setSheet(undefined);
  const mealProblem = form.problemWithMealAt(mealAt);

  function chooseLength(length: number) {
    form.changeMinutes(length);
    setSheet(needsMealTime(length) && !form.isPlanned ? 'meal' : undefined);
  }

  return (
    <Card padding="md">
      <Row wrap>
        <Segmented
          label="How to vote"
          options={modeOptions}
          value={mode}
          onChange={next => form.change({ mode: next })}
          style={[styles.mode, { flexBasis: MODES_WIDTH * fontScale }]}
        />
        <Chip
          role="button"
          selected
          icon="time-outline"
          label={`Ends in ${briefly(minutes)}`}
          onPress={() => setSheet('deadline')}
        />
      </Row>
      {mealAt !== undefined && (
        <>
          <Divider />
          <ListRow
            icon="calendar"
            overline="We eat"
            title={dayAndTimeWords(mealAt, now)}
            chevron={!form.isPlanned}
            onPress={form.isPlanned ? undefined : () => setSheet('meal')}
          />
          {mealProblem && <FieldError message={mealProblem} />}
          <DateTimeSheet
            title="When do you eat?"
            visible={sheet === 'meal'}
            value={mealAt}
            problemWith={form.problemWithMealAt}
            onChange={time => form.change({ mealAt: time })}
            onClose={closeSheet}
          />
        </>
      )}
      <Sheet
        title="How long to vote?"
        visible={sheet === 'deadline'}
        onClose={closeSheet}
      >
        <Text tone="muted">It ends sooner once everyone has voted.</Text>
        <ChipGroup>
          {form.lengths.map(length => (
            <Chip
              key={length}
              role="radio"
              label={briefly(length)}
              selected={length === minutes}
              onPress={() => chooseLength(length)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({ mode: { flexGrow: 1, flexShrink: 1 } });
