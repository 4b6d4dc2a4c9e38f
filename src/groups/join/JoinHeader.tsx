import { countWords, type InvitePreview } from '../../../domain';
import { Dish, GradientHeader, Row, Stack, Text } from '../../components';
import { groupDish } from '../groupDish';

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

const invitedTo = (group: InvitePreview) => ({
  dish: groupDish(group),
  title: group.name,
  hint: group.isMember
    ? 'You’re already in this group.'
    : `You’re invited to join its ${countWords(group.memberCount, 'member')}. One tap and you’re at the table.`,
});

type Props = { isInvited: boolean; preview: InvitePreview | undefined };

/** Short, so that the code boxes stay above the keyboard on a small phone. */
export function JoinHeader({ isInvited, preview }: Props) {
  const unnamed = isInvited ? invited : uninvited;
  const { dish, title, hint } = preview ? invitedTo(preview) : unnamed;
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
