import { Button, FieldError, Icon, Row, Stack, Text } from '../../components';
import { UnsentLine } from '../../groups/components/UnsentLine';
import { parcelRemoved, parcelRetried, useAppDispatch } from '../../store';
import { timeWords } from '../../time';
import { Bubble } from './Bubble';
import type { Line } from './timeline';

type Props = { line: Line; onOpenMenu(): void };

export function MyMessage({ line, onOpenMenu }: Props) {
  const dispatch = useAppDispatch();
  const { message, status, problem } = line;
  const time = timeWords(message.createdAt);
  const progress = { sent: time, pending: 'not sent yet', failed: 'not sent' };

  return (
    <Stack gap="xs" align="end">
      <Bubble
        look={status === 'sent' ? 'mine' : 'unsent'}
        body={message.body}
        spokenIntro={`You, ${progress[status]}`}
        opensRun={line.opensRun}
        onOpenMenu={onOpenMenu}
      />
      {status === 'sent' && line.closesRun && (
        <Row aria-hidden gap="xs">
          <Icon name="checkmark" size={14} tone="muted" />
          <Text variant="caption" tone="muted">
            {time}
          </Text>
        </Row>
      )}
      {status === 'pending' && <UnsentLine />}
      {problem && (
        <Stack gap="none" align="end">
          <FieldError message={problem.message} />
          <Row gap="lg">
            <Button
              variant="link"
              label="Retry"
              onPress={() => dispatch(parcelRetried(message.id))}
            />
            <Button
              variant="link"
              tone="muted"
              label="Discard"
              onPress={() => dispatch(parcelRemoved(message.id))}
            />
          </Row>
        </Stack>
      )}
    </Stack>
  );
}
