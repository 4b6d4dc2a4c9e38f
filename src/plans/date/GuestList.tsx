import { personIn, type Group } from '../../../domain';
import { Faces, FirstFew, Row, Stack, Text } from '../../components';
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
  const names = userIds.map(id => nameOf(id));
  const people = userIds.map(id => ({
    ...personIn(group, id),
    dimmed: !isPresent,
  }));
  return (
    people.length > 0 && (
      <FirstFew items={names} count={NAMED_AT_FIRST}>
        {shown => (
          <Stack
            accessible
            role="group"
            aria-label={`${title}: ${shown.join(', ')}`}
            gap="none"
          >
            <Row>
              <Text variant="label" grow>
                {title} · {people.length}
              </Text>
              <Faces people={people} max={4} size={24} />
            </Row>
            <Text tone="muted">{shown.join(', ')}</Text>
          </Stack>
        )}
      </FirstFew>
    )
  );
}
