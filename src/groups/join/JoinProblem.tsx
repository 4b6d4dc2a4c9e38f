import type { Problem } from '../../api/problems';
import { FieldError, Stack, Text } from '../../components';

export function JoinProblem({ reason, message }: Problem) {
  return (
    <Stack gap="xs" align="center">
      <FieldError message={message} />
      {reason === 'inviteNotValid' && (
        <Text variant="caption" tone="muted" align="center">
          Check the code, or ask for a new one.
        </Text>
      )}
    </Stack>
  );
}
