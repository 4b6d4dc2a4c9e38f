import { clamp } from 'es-toolkit';
import { Animated, useWindowDimensions, View } from 'react-native';
import { DishArt, useGlide } from '../../components';
import { durations, makeStyles, radii } from '../../theme';

const cards = [
  { dish: 'ramen', backdrop: 'amber', side: -1 },
  { dish: 'taco', backdrop: 'rose', side: 1 },
  { dish: 'pizza', backdrop: 'teal', side: 0 },
] as const;

/** Three ballot cards that spread like a hand, sized to leave a small phone room for its buttons. */
export function DishFan() {
  const styles = useStyles();
  const window = useWindowDimensions();
  const width = clamp(
    Math.min(window.width * 0.365, (window.height - 400) * 0.42),
    64,
    180,
  );
  const size = { width, height: width * 1.3 };
  const drop = width * 0.14;
  const spread = useGlide(1, { from: 0, duration: durations.entrance });
  const upTo = (end: number) => Animated.multiply(spread, end);

  return (
    <View aria-hidden style={{ width, height: size.height + drop * 1.6 }}>
      {cards.map(({ side, ...art }) => {
        const rotate = spread.interpolate({
          inputRange: [0, 1],
          outputRange: ['0deg', `${side * 12}deg`],
        });
        const transform = [
          { translateX: upTo(side * width * 0.72) },
          { translateY: upTo(Math.abs(side) * drop) },
          { rotate },
        ];
        return (
          <Animated.View key={side} style={[styles.card, size, { transform }]}>
            <DishArt {...art} style={styles.art} />
          </Animated.View>
        );
      })}
    </View>
  );
}

const EDGE = 4;

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    position: 'absolute',
    borderWidth: EDGE,
    borderRadius: radii.card + EDGE,
    borderColor: colors.white,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  art: { borderRadius: radii.card },
}));
