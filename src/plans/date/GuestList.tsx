import { type Group, personIn } from '../../../domain';
import { Faces, Row, Stack, Text } from '../../components';
import { useUserId } from '../../store';

type Props = {
  group: Group;
  title: string;
  userIds: string[];
  isPresent: boolean;
};

/** Everyone who gave one answer, by name: whoever books the table needs them all. */
export function GuestList({ group, title, userIds, isPresent }: Props) {
  const userId = useUserId();
  const people = userIds.map(id => ({
    ...personIn(group, id),
    dimmed: !isPresent,
  }));
  const names = people
    .map(({ id, name }) => (id === userId ? 'You' : name))
    .join(', ');
  return (
    people.length > 0 && (
      <Row accessible role="group" aria-label={`${title}: ${names}`}>
        <Stack gap="none" grow>
          <Text variant="label">
            {title} · {people.length}
          </Text>
          <Text tone="muted">{names}</Text>
        </Stack>
        <Faces people={people} max={4} />
      </Row>
    )
  );
}
