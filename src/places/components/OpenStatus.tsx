import type { Place } from '../../../domain';
import { Text } from '../../components';
import { useNow } from '../../store';
import { hoursWords } from '../hoursWords';
import { FactLine } from './FactLine';

type Props = {
  place: Place;
  /** The meal's time. Left out, or once it has passed, it is now. */
  at?: number;
  /** The words alone, to run on inside other text. */
  inline?: boolean;
};

/** "Open until 11 PM", worked out from the opening periods. */
export function OpenStatus({ place, at = 0, inline }: Props) {
  const { lead, rest, tone } = hoursWords(place, Math.max(at, useNow()));
  const words = (
    <Text>
      <Text tone={tone} bold={tone !== 'muted'}>
        {lead}
      </Text>
      {rest}
    </Text>
  );
  return inline ? (
    words
  ) : (
    <FactLine icon="time" tone={tone}>
      {words}
    </FactLine>
  );
}
