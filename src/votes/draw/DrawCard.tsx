import { View } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { Vote } from '../../../domain';
import { Text } from '../../components';
import { placeName, PlacePhoto } from '../../places';
import { durations, makeStyles, radii, spacing } from '../../theme';
import { useVotePlace } from '../useVotePlace';

const FADE = { duration: durations.entrance, reduceMotion: ReduceMotion.Never };

interface Props {
  vote: Vote;
  placeId: string;
  /** Its seat on the ring, of `seats`. It is in front when `turn` reaches it. */
  seat: number;
  seats: number;
  turn: SharedValue<number>;
  outcome: 'won' | 'lost' | undefined;
  width: number;
}

export function DrawCard({
  vote,
  placeId,
  seat,
  seats,
  turn,
  outcome,
  width,
}: Props) {
  const styles = useStyles();
  const place = useVotePlace(vote, placeId);
  const opacity = useDerivedValue(() =>
    withTiming(outcome === 'lost' ? 0 : 1, FADE),
  );
  const swell = useDerivedValue(() => withTiming(outcome === 'won' ? 1.14 : 1));
  const orbit = useAnimatedStyle(() => {
    const angle = ((seat - turn.get()) / seats) * 2 * Math.PI;
    const across = Math.sin(angle);
    const nearness = Math.cos(angle);
    return {
      opacity: opacity.get(),
      zIndex: Math.round((nearness + 1) * 100),
      transform: [
        { translateX: across * width * 0.38 },
        { translateY: (nearness - 1) * width * 0.08 },
        { rotate: `${across * 8 - 2}deg` },
        { scale: interpolate(nearness, [-1, 1], [0.55, 1]) * swell.get() },
      ],
    };
  });

  return (
    <Animated.View style={[styles.card, { width }, orbit]}>
      <View style={styles.photo}>
        <PlacePhoto place={place.data} placeId={placeId} />
      </View>
      <Text
        variant="title"
        tone="onWhite"
        align="center"
        numberOfLines={1}
        style={styles.name}
      >
        {placeName(place)}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    position: 'absolute',
    padding: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
    boxShadow: `0 0 0 6px ${colors.glass}, ${shadows.floating}`,
  },
  photo: { aspectRatio: 0.92, overflow: 'hidden', borderRadius: radii.card },
  name: { paddingTop: spacing.md, paddingBottom: spacing.xs },
}));
