import { useController } from 'react-hook-form';
import {
  MINUTE,
  POLL_MINUTES,
  type FollowUp,
  type PollDraft,
} from '../../../domain';
import {
  Card,
  Chip,
  ChipGroup,
  Divider,
  SectionHeader,
  Segmented,
  Text,
} from '../../components';
import { useNow } from '../../store';
import { dayAndTimeWords } from '../../time';

const lengths = {
  '10 min': POLL_MINUTES.min,
  '1 hour': 60,
  '4 hours': 4 * 60,
  '1 day': 24 * 60,
  '3 days': 3 * 24 * 60,
  '1 week': POLL_MINUTES.max,
};

const followUpOptions = [
  { value: 'none', label: 'Nothing' },
  { value: 'placeVote', label: 'Place vote' },
  { value: 'plan', label: 'Plan' },
] as const;

const followUpHints: Record<FollowUp, string> = {
  none: 'The result stays in the chat.',
  placeVote: 'The winner leads to a vote on where to eat.',
  plan: 'The winner leads to a new plan.',
};

export function ClosingCard() {
  const now = useNow();
  const minutes = useController<PollDraft, 'minutes'>({
    name: 'minutes',
  }).field;
  const followUp = useController<PollDraft, 'followUp'>({
    name: 'followUp',
  }).field;

  return (
    <Card gap="sm">
      <SectionHeader
        small
        title="Closes"
        aside={dayAndTimeWords(now + minutes.value * MINUTE, now)}
      />
      <ChipGroup scroll>
        {Object.entries(lengths).map(([label, length]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={length === minutes.value}
            onPress={() => minutes.onChange(length)}
          />
        ))}
      </ChipGroup>
      <Divider />
      <SectionHeader small title="What happens next" />
      <Segmented
        label="What happens next"
        options={followUpOptions}
        value={followUp.value}
        onChange={followUp.onChange}
      />
      <Text variant="caption" tone="muted">
        {followUpHints[followUp.value]}
      </Text>
    </Card>
  );
}
