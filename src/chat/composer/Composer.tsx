import { MESSAGE_LIMIT, type Group } from '../../../domain';
import { FieldError, IconButton, Row, Stack, Text } from '../../components';
import { AddMenu } from './AddMenu';
import { MessageField } from './MessageField';
import { useComposer } from './useComposer';

const COUNTED_FROM = 0.9 * MESSAGE_LIMIT;

type Props = { group: Group; onSent(): void };

export function Composer({ group, onSent }: Props) {
  const { text, length, error, type, send } = useComposer(group.id, onSent);
  const isCounted = length >= COUNTED_FROM;

  return (
    <>
      {(error !== undefined || isCounted) && (
        <Row>
          <Stack grow>
            <FieldError message={error} />
          </Stack>
          {isCounted && (
            <Text variant="caption" tone={error ? 'error' : 'muted'} tabular>
              {length}/{MESSAGE_LIMIT}
            </Text>
          )}
        </Row>
      )}
      <Row align="end">
        <AddMenu group={group} />
        <MessageField value={text} error={error} onChangeText={type} />
        <IconButton
          icon="arrow-up"
          variant="filled"
          label="Send"
          onPress={send}
        />
      </Row>
    </>
  );
}
