import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Draw, Group, Vote } from '../../../domain';
import {
  Button,
  Icon,
  Pill,
  Screen,
  Stack,
  Text,
  useAnnouncement,
} from '../../components';
import { useNameOf } from '../../groups/useNameOf';
import { placeName } from '../../places';
import { useVotePlace } from '../useVotePlace';
import { DrawCard } from './DrawCard';
import { useShuffle } from './useShuffle';

interface Props {
  vote: Vote;
  draw: Draw;
  group: Group;
  onDone(): void;
}

export function DrawReveal({ vote, draw, group, onDone }: Props) {
  const { width, height } = useWindowDimensions();
  const cardWidth = Math.min(width * 0.56, height * 0.28);
  const { turn, hasLanded } = useShuffle(draw, onDone);
  const drawn = useVotePlace(vote, draw.placeId);
  const nameOf = useNameOf(group);
  const count = draw.candidates.length;
  const field = vote.result?.ballotCount
    ? `${count} tied places`
    : `The first ${count} places`;
  const verdict = `${placeName(drawn)} wins the draw.`;
  useAnnouncement(hasLanded ? verdict : 'Settling it');

  return (
    <Screen
      gradient
      contentStyle={styles.content}
      footer={
        <Button
          variant="link"
          tone="white"
          label={hasLanded ? 'See the winner' : 'Skip'}
          onPress={onDone}
        />
      }
    >
      <Stack gap="sm" align="center">
        <Icon name={hasLanded ? 'trophy' : 'dice'} size={56} tone="white" />
        <Text variant="display" tone="white" heading>
          {hasLanded ? 'Settled!' : 'Settling it…'}
        </Text>
        <Text
          variant="lead"
          tone="white"
          align="center"
          style={styles.twoLines}
        >
          {hasLanded
            ? verdict
            : `${nameOf(draw.calledBy)} called it. Everyone sees the same draw.`}
        </Text>
      </Stack>
      <View aria-hidden style={[styles.ring, { height: cardWidth * 1.45 }]}>
        {draw.candidates.map((placeId, seat) => {
          const outcome = placeId === draw.placeId ? 'won' : 'lost';
          return (
            <DrawCard
              key={placeId}
              vote={vote}
              placeId={placeId}
              seat={seat}
              seats={count}
              turn={turn}
              outcome={hasLanded ? outcome : undefined}
              width={cardWidth}
            />
          );
        })}
      </View>
      <Pill large tone="overGradient" label={`${field} · equal odds`} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'space-evenly' },
  // Holds the cards still when the words change.
  twoLines: { minHeight: 44 },
  ring: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
