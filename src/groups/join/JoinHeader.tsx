import { Dish, GradientHeader, Row, Stack, Text } from '../../components';

const invited = {
  dish: 'party',
  title: 'You’re invited',
  hint: 'The code is filled in. One tap and you’re at the table.',
} as const;

const uninvited = {
  dish: 'letter',
  title: 'Got an invite?',
  hint: 'Type its code, or paste the link or the whole message.',
} as const;

/** Short, so that the code boxes stay above the keyboard on a small phone. */
export function JoinHeader({ isInvited }: { isInvited: boolean }) {
  const { dish, title, hint } = isInvited ? invited : uninvited;
  return (
    <GradientHeader title="Join a group" overlap>
      <Row gap="md">
        <Stack gap="xxs" grow>
          <Text variant="hero" tone="white" heading>
            {title}
          </Text>
          <Text tone="white">{hint}</Text>
        </Stack>
        <Dish name={dish} size={64} />
      </Row>
    </GradientHeader>
  );
}
