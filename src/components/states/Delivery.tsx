import type { ReactNode } from 'react';
import { Icon } from '../basics/Icon';
import { Row } from '../basics/Row';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import type { PressHandler } from '../controls/useSinglePress';
import { FieldError } from '../forms/FieldError';

type Props = {
  status: 'sent' | 'pending' | 'failed';
  pendingText?: string;
  error?: string;
  onRetry?: PressHandler;
  onDiscard?: PressHandler;
  /** The side that the line beneath sits on. */
  align?: 'start' | 'center' | 'end';
  children?: ReactNode;
};

/** Wraps something on its way to the server: says that it waits, or offers Retry and Discard if it failed. */
export function Delivery({
  status,
  pendingText = 'Sends when you’re back online',
  error = 'This didn’t send.',
  onRetry,
  onDiscard,
  align = 'end',
  children,
}: Props) {
  return (
    <Stack gap="xs">
      {children}
      {status === 'pending' && (
        <Row gap="xs" justify={align}>
          <Icon name="time-outline" size={14} tone="muted" />
          <Text variant="caption" tone="muted">
            {pendingText}
          </Text>
        </Row>
      )}
      {status === 'failed' && (
        <Stack gap="none" align={align}>
          <FieldError message={error} />
          <Row gap="lg">
            {onRetry && (
              <Button variant="link" label="Retry" onPress={onRetry} />
            )}
            {onDiscard && (
              <Button
                variant="link"
                tone="muted"
                label="Discard"
                onPress={onDiscard}
              />
            )}
          </Row>
        </Stack>
      )}
    </Stack>
  );
}
