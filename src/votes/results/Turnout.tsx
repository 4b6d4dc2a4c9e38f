import { difference } from 'es-toolkit';
import { type Group, namesOf, personIn, type Vote } from '../../../domain';
import { Faces, ListRow } from '../../components';
import { useUserId } from '../../store';

interface Props {
  vote: Vote;
  group: Group;
  awaitedIds: string[];
}

export function Turnout({ vote, group, awaitedIds }: Props) {
  const me = { id: useUserId(), called: 'you' };
  const voters = difference(vote.memberIds, awaitedIds).map(id =>
    personIn(group, id),
  );
  const awaited = awaitedIds.map(id => ({
    ...personIn(group, id),
    dimmed: true,
  }));
  return (
    <ListRow
      leading={
        <Faces
          size={24}
          people={[...voters, ...awaited]}
          label={`Voted: ${voters.map(({ name }) => name).join(', ') || 'nobody yet'}`}
        />
      }
      title={`${voters.length} of ${vote.memberIds.length} voted`}
      subtitle={
        awaited.length > 0
          ? `Waiting for ${namesOf(group, awaitedIds, me)}`
          : 'That’s everyone'
      }
    />
  );
}
