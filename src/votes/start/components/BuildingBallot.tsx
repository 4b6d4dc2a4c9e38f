import { union } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Cuisine, Filter } from '../../../../domain';
import {
  DishArt,
  dishForCuisine,
  Header,
  Pill,
  Screen,
  Stack,
  Text,
  useAnnouncement,
  useGlide,
} from '../../../components';
import { formatDistance } from '../../../location';
import { durations, makeStyles, radii, spacing } from '../../../theme';

const HAND: Cuisine[] = ['vietnamese', 'pizza', 'mexican'];
const SHUFFLE_MS = 900;
const TITLE = 'Dealing your ballot…';

type Props = { filters: Filter; needs: string };

/** A hand of the chosen cuisines fans out and shuffles while the server searches. */
export function BuildingBallot({ filters, needs }: Props) {
  const styles = useStyles();
  const still = useReducedMotion();
  const [shuffles, setShuffles] = useState(0);
  useAnnouncement(TITLE);

  useEffect(() => {
    if (!still) {
      const timer = setInterval(
        () => setShuffles(count => count + 1),
        SHUFFLE_MS,
      );
      return () => clearInterval(timer);
    }
  }, [still]);

  return (
    <Screen gradient header={<Header variant="onGradient" leave="close" />}>
      <Stack
        grow
        gap="xxl"
        align="center"
        justify="center"
        style={styles.stage}
      >
        <View style={styles.hand}>
          {union(filters.cuisines, HAND)
            .slice(0, HAND.length)
            .map((cuisine, position) => (
              <HandCard
                key={cuisine}
                cuisine={cuisine}
                side={((position + shuffles) % HAND.length) - 1}
              />
            ))}
        </View>
        <Stack gap="xs">
          <Text variant="display" tone="white" align="center" heading>
            {TITLE}
          </Text>
          <Text variant="lead" tone="white" align="center">
            Something for everyone within {formatDistance(filters.radiusKm)}.
          </Text>
        </Stack>
        <Pill tone="overGradient" icon="leaf" label={needs} />
      </Stack>
    </Screen>
  );
}

function HandCard({ cuisine, side }: { cuisine: Cuisine; side: number }) {
  const styles = useStyles();
  const glide = useGlide(side, { from: 0, duration: durations.entrance });
  const across = (outputRange: number[] | string[]) =>
    glide.interpolate({ inputRange: [-1, 0, 1], outputRange });
  const transform = [
    { translateX: across([-76, 0, 76]) },
    { translateY: across([14, 0, 14]) },
    { rotate: across(['-13deg', '0deg', '13deg']) },
    { scale: across([0.9, 1, 0.9]) },
  ];
  return (
    <Animated.View
      style={[styles.card, side === 0 && styles.top, { transform }]}
    >
      <DishArt dish={dishForCuisine(cuisine)} style={styles.art} />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  stage: { paddingBottom: spacing.xxxl * 2 },
  hand: { width: 132, height: 176, marginBottom: spacing.lg },
  card: {
    position: 'absolute',
    inset: 0,
    borderWidth: spacing.xs,
    borderRadius: radii.card + spacing.xs,
    borderColor: colors.white,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  art: { borderRadius: radii.card },
  top: { zIndex: 1 },
}));
