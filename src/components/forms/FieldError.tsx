import { Icon } from '../basics/Icon';
import { Row } from '../basics/Row';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';

/** What is wrong with the control above it; nothing without a message. */
export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  return message ? (
    <Row gap="xs" align="start">
      <Icon name="alert-circle" size={16} tone="error" />
      <Text role="alert" variant="tag" tone="error">
        {message}
      </Text>
    </Row>
  ) : null;
}
