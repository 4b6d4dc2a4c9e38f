import { personIn, type Group } from '../../../domain';
import { Faces, Row, Stack, Text } from '../../components';
import { useNameOf } from '../../groups/useNameOf';

type Props = {
  group: Group;
  title: string;
  userIds: string[];
  isPresent: boolean;
};

/** Everyone who gave one answer, by name: whoever books the table needs them all. */
export function GuestList({ group, title, userIds, isPresent }: Props) {
  const nameOf = useNameOf(group);
  const people = userIds.map(id => ({
    ...personIn(group, id),
    dimmed: !isPresent,
  }));
  const names = userIds.map(id => nameOf(id)).join(', ');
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
