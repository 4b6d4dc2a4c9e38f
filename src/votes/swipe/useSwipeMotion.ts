import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../../theme';
import { answerOnRelease } from './answerOnRelease';

const DRAG_STARTS_AT = 8;
const FULL_TILT_DEGREES = 16;
const GLIDE = { duration: durations.change };
const FADE = { ...GLIDE, reduceMotion: ReduceMotion.Never };
const SNAP_BACK = { duration: durations.change, dampingRatio: 0.7 };

interface Options {
  answer: boolean | undefined;
  /** 0 for the card on top, 1 for the next; below 0 once answered. */
  depth: number;
  onAnswer(isYes: boolean): void;
  onTap(): void;
}

/** A card's drag, flight and return. All of it runs on the UI thread: React hears only of the release. */
export function useSwipeMotion({ answer, depth, onAnswer, onTap }: Options) {
  const { width } = useWindowDimensions();
  const isStill = useReducedMotion();
  const offScreen = width * 1.5;
  const restingX =
    answer === undefined || isStill ? 0 : offScreen * (answer ? 1 : -1);
  const restingSink = depth > 0 ? 1 : 0;
  const restingOpacity =
    depth === 0 || depth === 1 || (depth < 0 && !isStill) ? 1 : 0;

  const x = useSharedValue(restingX);
  const y = useSharedValue(0);
  const sink = useSharedValue(restingSink);
  const opacity = useSharedValue(restingOpacity);

  useEffect(() => {
    x.set(withTiming(restingX, GLIDE));
    y.set(withTiming(0, GLIDE));
  }, [answer, restingX, x, y]);

  useEffect(() => {
    sink.set(withTiming(restingSink, GLIDE));
    opacity.set(withTiming(restingOpacity, FADE));
  }, [opacity, restingOpacity, restingSink, sink]);

  const pan = usePanGesture({
    activeOffsetX: [-DRAG_STARTS_AT, DRAG_STARTS_AT],
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      x.set(translationX);
      y.set(translationY / 3);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const isYes = canceled
        ? undefined
        : answerOnRelease(translationX, velocityX);
      if (isYes === undefined) {
        x.set(withSpring(0, SNAP_BACK));
        y.set(withSpring(0, SNAP_BACK));
        return;
      }
      if (!isStill) {
        x.set(withTiming(isYes ? offScreen : -offScreen, GLIDE));
      }
      scheduleOnRN(onAnswer, isYes);
    },
  });
  const tap = useTapGesture({
    maxDistance: DRAG_STARTS_AT,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onTap);
    },
  });

  const style = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: x.get() },
      { translateY: y.get() + sink.get() * 10 },
      { rotate: `${isStill ? 0 : (x.get() / width) * FULL_TILT_DEGREES}deg` },
      { scale: interpolate(sink.get(), [0, 1], [1, 0.93]) },
    ],
  }));

  return { gesture: useCompetingGestures(pan, tap), x, style };
}
