import { useEffect, useState } from 'react';
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { radii, useTheme } from '../../theme';

type Props = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

const PULSE_MS = 1400;

/** A grey shape that pulses where content is about to be. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.thumb,
  style,
}: Props) {
  const { colors } = useTheme();
  const still = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (still) {
      return;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_MS,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, still]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.45, 1],
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        {
          width,
          height,
          opacity,
          borderRadius: radius,
          backgroundColor: colors.track,
        },
        style,
      ]}
    />
  );
}
