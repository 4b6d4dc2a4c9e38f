import { difference } from 'es-toolkit';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  namesOf,
  personIn,
  stillToVote,
  type Ballot,
  type Group,
  type Vote,
} from '../../../domain';
import { Faces, ListRow, Text } from '../../components';
import { useUserId } from '../../store';
import { NudgeButton } from './NudgeButton';
import { VotersSheet } from './VotersSheet';

// On a narrower phone, the faces and Nudge would leave no room for the words.
const WIDTH_FOR_FACES = 375;
const LETTERS_IN_TWO_LINES = 32;

interface Props {
  vote: Vote;
  group: Group;
  ballots: Ballot[];
  isOver: boolean;
}

export function Turnout({ vote, group, ballots, isOver }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const [isListing, setListing] = useState(false);
  const me = { id: useUserId(), called: 'you' };
  const awaitedIds = stillToVote(vote, ballots);
  const voterIds = difference(vote.memberIds, awaitedIds);
  const people = [...voterIds, ...awaitedIds].map(id => ({
    ...personIn(group, id),
    dimmed: awaitedIds.includes(id),
  }));
  const title = `${voterIds.length} of ${people.length} voted`;
  const waiting =
    awaitedIds.length > 0
      ? `Waiting for ${namesOf(group, awaitedIds, me)}`
      : 'That’s everyone';

  return (
    <>
      <ListRow
        leading={
          width / fontScale >= WIDTH_FOR_FACES && (
            <Faces size={24} people={people} max={people.length > 5 ? 4 : 5} />
          )
        }
        title={title}
        subtitle={
          waiting.length > LETTERS_IN_TWO_LINES ? (
            <Text tone="action">See who’s left</Text>
          ) : (
            waiting
          )
        }
        label={`${title}. ${waiting}`}
        onPress={() => setListing(true)}
        accessory={
          !isOver &&
          awaitedIds.some(id => id !== me.id) && <NudgeButton vote={vote} />
        }
      />
      <VotersSheet
        group={group}
        ballots={ballots}
        awaitedIds={awaitedIds}
        visible={isListing}
        onClose={() => setListing(false)}
      />
    </>
  );
}
