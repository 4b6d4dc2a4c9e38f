import moment from 'moment';
import { useState } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import {
  Button,
  Chip,
  ChipGroup,
  Divider,
  Icon,
  Notice,
  Row,
  Sheet,
  Stepper,
  Text,
} from '../components';
import { useNow } from '../store';
import { makeStyles, radii, touchSize, typeScale } from '../theme';
import { dayAndTimeWords, timeWords } from './words';

const STEP_MINUTES = 15;
const LAST_MINUTE = 24 * 60 - STEP_MINUTES;
const MEAL_HOURS = [9, 12, 18, 19, 20];

const arrows = {
  IconPrev: <Icon name="chevron-back" tone="action" />,
  IconNext: <Icon name="chevron-forward" tone="action" />,
};

type Props = {
  visible: boolean;
  title: string;
  value: number;
  /** Why a time will not do, if it will not. */
  problemWith?(time: number): string | undefined;
  onChange(time: number): void;
  onClose(): void;
};

/** By the wall clock, which a day that changes its clocks would upset if minutes were added to midnight. */
const atMinute = (day: moment.MomentInput, minute: number) =>
  moment(day)
    .set({ hour: Math.floor(minute / 60), minute: minute % 60 })
    .startOf('minute')
    .valueOf();

/** Picks a day from today on, and a time of that day, in the phone's time zone. */
export function DateTimeSheet({
  value,
  problemWith,
  onChange,
  ...sheet
}: Props) {
  const calendarStyles = useCalendarStyles();
  const now = useNow();
  const [picked, setPicked] = useState<number>();
  const time = picked ?? value;
  const minute = moment(time).hour() * 60 + moment(time).minute();
  const problem = problemWith?.(time);

  function confirm() {
    onChange(time);
    sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      onHidden={() => setPicked(undefined)}
      footer={
        <>
          {problem && <Notice tone="error" message={problem} />}
          <Button
            label={dayAndTimeWords(time, now)}
            spokenLabel={`${dayAndTimeWords(time, now)}. Confirm`}
            icon="checkmark"
            disabled={Boolean(problem)}
            onPress={confirm}
          />
        </>
      }
    >
      <Row justify="between">
        <Text variant="title">Time</Text>
        <Stepper
          label="time"
          value={minute}
          valueText={timeWords(time)}
          max={LAST_MINUTE}
          step={STEP_MINUTES}
          onChange={next => setPicked(atMinute(time, next))}
        />
      </Row>
      <ChipGroup scroll>
        {MEAL_HOURS.map(hour => atMinute(time, hour * 60)).map(at => (
          <Chip
            key={at}
            role="radio"
            label={timeWords(at)}
            selected={at === time}
            onPress={() => setPicked(at)}
          />
        ))}
      </ChipGroup>
      <Divider />
      <DateTimePicker
        mode="single"
        date={time}
        minDate={atMinute(now, 0)}
        onChange={({ date }) => setPicked(atMinute(date?.valueOf(), minute))}
        disableMonthPicker
        disableYearPicker
        components={arrows}
        styles={calendarStyles}
      />
    </Sheet>
  );
}

const headerButton = {
  minWidth: touchSize,
  minHeight: touchSize,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const useCalendarStyles = makeStyles(({ colors }) => ({
  button_prev: headerButton,
  button_next: headerButton,
  month_selector: headerButton,
  year_selector: headerButton,
  month_selector_label: { ...typeScale.title, color: colors.ink },
  year_selector_label: { ...typeScale.title, color: colors.ink },
  weekday_label: { ...typeScale.tag, color: colors.muted },
  day: { borderRadius: radii.control },
  day_label: { ...typeScale.lead, color: colors.ink },
  today: { backgroundColor: colors.tint },
  today_label: { color: colors.action },
  selected: { backgroundColor: colors.action },
  selected_label: { ...typeScale.title, color: colors.onAction },
  disabled: { opacity: 0.35 },
}));
