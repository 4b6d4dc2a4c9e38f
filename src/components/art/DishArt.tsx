import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { backdrops, useTheme, type BackdropName } from '../../theme';
import { Gradient } from '../basics/Gradient';
import { backdropsFor } from './backdropsFor';
import { Dish } from './Dish';
import type { DishName } from './dishes';
import { pickBySeed } from './pickBySeed';

type Props = {
  dish: DishName;
  /** Chooses the ground and the tilt, so that two places of one cuisine differ. */
  seed?: string;
  backdrop?: BackdropName;
  style?: StyleProp<ViewStyle>;
};

const TILTS = [
  '0deg',
  '-14deg',
  '-9deg',
  '-5deg',
  '5deg',
  '9deg',
  '14deg',
] as const;

/** Fills its parent with a dish on a contrasting gradient, from a thumbnail to a whole screen. */
export function DishArt({
  dish,
  seed = '',
  backdrop = pickBySeed(backdropsFor(dish), seed),
  style,
}: Props) {
  const { colors } = useTheme();
  const transform = [
    { rotate: pickBySeed(TILTS, seed) },
    { scaleX: pickBySeed([1, -1], seed.slice(1)) },
  ];
  return (
    <Gradient
      aria-hidden
      colors={backdrops[backdrop]}
      direction="diagonal"
      style={[StyleSheet.absoluteFill, styles.art, style]}
    >
      <View style={styles.rings}>
        <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
          <Circle r={68} fill={colors.white} opacity={0.07} />
          <Circle r={50} fill={colors.white} opacity={0.14} />
          <Circle r={37} fill={colors.white} opacity={0.2} />
        </Svg>
      </View>
      <Dish name={dish} style={[styles.dish, { transform }]} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  art: { pointerEvents: 'none' },
  // Twice the parent's size, so that the outer ring can run off its shorter side.
  rings: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
  },
  dish: {
    position: 'absolute',
    top: '20%',
    left: '20%',
    width: '60%',
    height: '60%',
  },
});
