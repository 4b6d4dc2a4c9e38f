import { useState } from 'react';
import { personIn, type Group } from '../../../domain';
import { Button, Faces, Row, Stack, Text } from '../../components';
import { useNameOf } from '../../groups/useNameOf';

const NAMED_AT_FIRST = 8;

type Props = {
  group: Group;
  title: string;
  userIds: string[];
  isPresent: boolean;
};

/** Everyone who gave one answer, by name: whoever books the table needs them all. */
export function GuestList({ group, title, userIds, isPresent }: Props) {
  const nameOf = useNameOf(group);
  const [mostNamed, setMostNamed] = useState(NAMED_AT_FIRST);
  const people = userIds.map(id => ({
    ...personIn(group, id),
    dimmed: !isPresent,
  }));
  const names = userIds
    .slice(0, mostNamed)
    .map(id => nameOf(id))
    .join(', ');
  return (
    people.length > 0 && (
      <Stack gap="none">
        <Stack
          accessible
          role="group"
          aria-label={`${title}: ${names}`}
          gap="none"
        >
          <Row>
            <Text variant="label" grow>
              {title} · {people.length}
            </Text>
            <Faces people={people} max={4} size={24} />
          </Row>
          <Text tone="muted">{names}</Text>
        </Stack>
        {people.length > mostNamed && (
          <Button
            variant="link"
            label={`Show all ${people.length}`}
            onPress={() => setMostNamed(Infinity)}
          />
        )}
      </Stack>
    )
  );
}
