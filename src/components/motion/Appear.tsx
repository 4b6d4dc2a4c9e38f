import { Animated, type ViewProps } from 'react-native';
import { durations } from '../../theme';
import { useGlide } from './useGlide';

const starts = {
  rise: { drop: 16, scale: 1 },
  pop: { drop: 0, scale: 0.8 },
  fade: { drop: 0, scale: 1 },
};

type Props = ViewProps & { effect?: keyof typeof starts; delay?: number };

/** Brings its children in once; under Reduce Motion they are simply there. */
export function Appear({ effect = 'rise', delay, style, ...rest }: Props) {
  const opacity = useGlide(1, { from: 0, duration: durations.entrance, delay });
  const between = (from: number, to: number) =>
    opacity.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const { drop, scale } = starts[effect];
  const transform = [
    { translateY: between(drop, 0) },
    { scale: between(scale, 1) },
  ];
  return <Animated.View style={[{ opacity, transform }, style]} {...rest} />;
}
