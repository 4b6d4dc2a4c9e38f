import { partition, sortBy } from 'es-toolkit';
import { personIn, type Ballot, type Group } from '../../../domain';
import {
  Avatar,
  Row,
  SectionHeader,
  Sheet,
  Stack,
  Text,
} from '../../components';
import { useNameOf } from '../../groups/useNameOf';

interface Props {
  group: Group;
  ballots: Ballot[];
  awaitedIds: string[];
  visible: boolean;
  onClose(): void;
}

const castersOf = (ballots: Ballot[]) => ballots.map(({ userId }) => userId);

export function VotersSheet({ group, ballots, awaitedIds, ...sheet }: Props) {
  const nameOf = useNameOf(group);
  const [satOut, scoring] = partition(ballots, ballot => 'satOut' in ballot);
  const lists = [
    { title: 'Still to vote', ids: awaitedIds, dimmed: true },
    { title: 'Voted', ids: castersOf(scoring) },
    { title: 'Sitting out', ids: castersOf(satOut) },
  ].filter(({ ids }) => ids.length > 0);

  return (
    <Sheet title="Who has voted?" {...sheet}>
      {lists.map(({ title, ids, dimmed }) => (
        <Stack key={title} role="group" aria-label={title} gap="sm">
          <SectionHeader small title={`${title} · ${ids.length}`} />
          {sortBy(
            ids.map(id => personIn(group, id)),
            ['name'],
          ).map(person => (
            <Row key={person.id} gap="md">
              <Avatar {...person} dimmed={dimmed} size={32} />
              <Text variant="lead">{nameOf(person.id)}</Text>
            </Row>
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}
