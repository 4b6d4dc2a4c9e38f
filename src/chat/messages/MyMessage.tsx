import { Delivery, Icon, Row, Stack, Text } from '../../components';
import {
  parcelRemoved,
  parcelRetried,
  useAppDispatch,
  useIsOnline,
} from '../../store';
import { timeWords } from '../../time';
import { Bubble } from './Bubble';
import type { Line } from './timeline';

type Props = { line: Line; onOpenMenu(): void };

export function MyMessage({ line, onOpenMenu }: Props) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { message, status, problem } = line;
  const time = timeWords(message.createdAt);
  const progress = { sent: time, pending: 'not sent yet', failed: 'not sent' };

  return (
    <Stack gap="xs">
      <Delivery
        status={status}
        pendingText={isOnline ? 'Sending…' : undefined}
        error={problem?.message}
        onRetry={() => dispatch(parcelRetried(message.id))}
        onDiscard={() => dispatch(parcelRemoved(message.id))}
      >
        <Row justify="end">
          <Bubble
            side="mine"
            body={message.body}
            spokenIntro={`You, ${progress[status]}`}
            opensRun={line.opensRun}
            onOpenMenu={onOpenMenu}
          />
        </Row>
      </Delivery>
      {status === 'sent' && line.closesRun && (
        <Row aria-hidden gap="xs" justify="end">
          <Icon name="checkmark" size={14} tone="muted" />
          <Text variant="caption" tone="muted">
            {time}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
