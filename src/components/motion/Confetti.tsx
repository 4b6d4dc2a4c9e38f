import { random, range, sample } from 'es-toolkit';
import { useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { confettiColors } from '../../theme';
import { useGlide } from './useGlide';

const PIECES = 56;
const FALL_MS = 3600;

const scatter = () =>
  range(PIECES).map(() => ({
    backgroundColor: sample(confettiColors),
    across: random(0, 1),
    drift: random(-60, 60),
    start: random(-0.25, -0.02),
    end: random(0.2, 0.85),
    spin: random(-900, 900),
  }));

/** One shower of confetti over its parent when it mounts; none under Reduce Motion. */
export function Confetti() {
  const { width, height } = useWindowDimensions();
  const [pieces] = useState(scatter);
  const fall = useGlide(1, { from: 0, duration: FALL_MS });
  const over = (outputRange: number[] | string[]) =>
    fall.interpolate({ inputRange: [0, 1], outputRange });
  const opacity = fall.interpolate({
    inputRange: [0, 0.85, 1],
    outputRange: [1, 1, 0],
  });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      {pieces.map(
        ({ backgroundColor, across, drift, start, end, spin }, index) => {
          const transform = [
            { translateX: over([across * width, across * width + drift]) },
            { translateY: over([start * height, end * height]) },
            { rotate: over(['0deg', `${spin}deg`]) },
          ];
          return (
            <Animated.View
              key={index}
              style={[styles.piece, { backgroundColor, opacity, transform }]}
            />
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
