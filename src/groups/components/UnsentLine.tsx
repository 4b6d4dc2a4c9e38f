import { Icon, Row, Text } from '../../components';
import { useIsOnline } from '../../store';

/** Goes under something that is still in the outbox. */
export function UnsentLine() {
  return (
    <Row gap="xs">
      <Icon name="time-outline" size={14} tone="muted" />
      <Text variant="caption" tone="muted">
        {useIsOnline() ? 'Sending…' : 'Sends when you’re back online'}
      </Text>
    </Row>
  );
}
