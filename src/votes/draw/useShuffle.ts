import { useEffect, useEffectEvent, useState } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Draw } from '../../../domain';

const SHUFFLE_MS = 3400;
const STILL_PAUSE_MS = 1200;
const LINGER_MS = 2000;
const FEWEST_PASSES = 9;

/** Turns the ring of candidates until the drawn one is in front. It depends on the stored draw alone, so every phone plays the same. */
export function useShuffle({ candidates, placeId }: Draw, onDone: () => void) {
  const isStill = useReducedMotion();
  const turn = useSharedValue(0.5);
  const [hasLanded, setLanded] = useState(false);
  const finish = useEffectEvent(onDone);
  const laps = Math.ceil(FEWEST_PASSES / candidates.length);
  const lastTurn = laps * candidates.length + candidates.indexOf(placeId);

  useEffect(() => {
    const duration = isStill ? STILL_PAUSE_MS : SHUFFLE_MS;
    if (!isStill) {
      turn.set(
        withTiming(lastTurn, {
          duration,
          easing: Easing.bezier(0.3, 0, 0.3, 1),
        }),
      );
    }
    const timers = [
      setTimeout(() => {
        turn.set(withTiming(lastTurn));
        setLanded(true);
      }, duration),
      setTimeout(() => finish(), duration + LINGER_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [isStill, lastTurn, turn]);

  return { turn, hasLanded };
}
