import { MINUTE, SECOND } from '../../domain';
import { Pill, Text, type PillTone, type TextProps } from '../components';
import { useNow } from '../store';
import { countdownWords, lengthWords } from './words';

function useTimeLeft(deadline: number) {
  const left = deadline - useNow(SECOND);
  return {
    isUrgent: left <= MINUTE,
    shown: countdownWords(left),
    // Whole minutes, so that a screen reader resting on it is not interrupted each second.
    spoken: left > 0 ? `${lengthWords(left)} left` : 'Time is up',
  };
}

/** The time left by the server's clock, as a pill that turns red in the last minute unless given a tone. */
export function Countdown({
  deadline,
  tone,
}: {
  deadline: number;
  tone?: PillTone;
}) {
  const { isUrgent, shown, spoken } = useTimeLeft(deadline);
  return (
    <Pill
      accessible
      role="timer"
      aria-label={spoken}
      icon="time-outline"
      tone={tone ?? (isUrgent ? 'error' : 'action')}
      label={shown}
    />
  );
}

/** The same as bare digits. */
export function CountdownText({
  deadline,
  ...text
}: { deadline: number } & TextProps) {
  const { shown, spoken } = useTimeLeft(deadline);
  return (
    <Text role="timer" aria-label={spoken} tabular {...text}>
      {shown}
    </Text>
  );
}
