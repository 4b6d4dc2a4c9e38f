import {
  Button,
  Icon,
  Row,
  Stack,
  Text,
  useAnnouncement,
} from '../../components';
import { useIsOnline } from '../../store';
import type { MyBallot } from '../useMyBallot';

const looks = {
  none: { icon: 'ellipse-outline', tone: 'muted', words: 'You haven’t voted' },
  queued: { icon: 'time', tone: 'warning', words: 'Not counted yet' },
  refused: { icon: 'close-circle', tone: 'error', words: 'Not counted' },
  counted: {
    icon: 'checkmark-circle',
    tone: 'success',
    words: 'Your ballot is in',
  },
  satOut: { icon: 'cafe', tone: 'muted', words: 'You’re sitting out' },
} as const;

interface Props {
  mine: MyBallot;
  /** Left out once it is too late. */
  onVote?: () => void;
}

export function MyBallotRow({
  mine: { status, latest, problem },
  onVote,
}: Props) {
  const isOnline = useIsOnline();
  const hasChosen = latest !== undefined && !('satOut' in latest.choice);
  const { icon, tone, words } =
    looks[status === 'counted' && !hasChosen ? 'satOut' : status];
  const detail =
    status === 'queued' && !isOnline
      ? 'Sends when you’re back online'
      : problem?.message;
  useAnnouncement(words);
  return (
    <Row>
      <Icon name={icon} tone={tone} />
      <Stack role="status" gap="none" grow>
        <Text variant="label">{words}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {onVote && (
        <Button
          small
          variant={status === 'none' ? 'primary' : 'tinted'}
          label={hasChosen ? 'Change' : 'Vote'}
          spokenLabel={hasChosen ? 'Change my ballot' : 'Vote'}
          onPress={onVote}
        />
      )}
    </Row>
  );
}
