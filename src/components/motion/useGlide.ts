import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '../../theme';

type Options = {
  from?: number;
  duration?: number;
  delay?: number;
  /** Sizes cannot be animated off the JavaScript thread. */
  drivesLayout?: boolean;
};

/** A value that eases to each new target, or jumps there under Reduce Motion. */
export function useGlide(
  target: number,
  {
    from = target,
    duration = durations.change,
    delay = 0,
    drivesLayout = false,
  }: Options = {},
) {
  const still = useReducedMotion();
  const [value] = useState(() => new Animated.Value(still ? target : from));
  useEffect(() => {
    if (still) {
      value.setValue(target);
      return;
    }
    const glide = Animated.timing(value, {
      toValue: target,
      duration,
      delay,
      easing: Easing.out(Easing.quad),
      useNativeDriver: !drivesLayout,
      isInteraction: false,
    });
    glide.start();
    return () => glide.stop();
  }, [value, target, still, duration, delay, drivesLayout]);
  return value;
}
