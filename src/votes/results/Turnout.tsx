import { difference } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { namesOf, personIn, type Group, type Vote } from '../../../domain';
import { Faces, ListRow, Text } from '../../components';
import { useUserId } from '../../store';
import { NudgeButton } from './NudgeButton';

// On a narrower phone, the faces and Nudge would leave no room for the words.
const FITS_ALL_FACES = 375;

interface Props {
  vote: Vote;
  group: Group;
  awaitedIds: string[];
  isOver: boolean;
}

export function Turnout({ vote, group, awaitedIds, isOver }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FITS_ALL_FACES;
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
          max={isNarrow ? 2 : undefined}
          people={[...voters, ...awaited]}
          label={`Voted: ${voters.map(({ name }) => name).join(', ') || 'nobody yet'}`}
        />
      }
      accessory={
        !isOver &&
        awaitedIds.some(id => id !== me.id) && <NudgeButton vote={vote} />
      }
      title={`${voters.length} of ${vote.memberIds.length} voted`}
      subtitle={
        <Text tone="muted" numberOfLines={2}>
          {awaited.length > 0
            ? `Waiting for ${namesOf(group, awaitedIds, me)}`
            : 'That’s everyone'}
        </Text>
      }
    />
  );
}
