import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients, type GradientStops } from '../../theme';

const ends = {
  across: { x2: '1', y2: '0' },
  diagonal: { x2: '1', y2: '1' },
  down: { x2: '0', y2: '1' },
};

type Props = ViewProps & {
  colors?: GradientStops;
  opacities?: readonly [from: number, to: number];
  direction?: keyof typeof ends;
};

/** A gradient behind its children; with none, it fills its parent. The default carries white text. */
export function Gradient({
  colors = gradients.action,
  opacities = [1, 1],
  direction = 'across',
  style,
  children,
  ...rest
}: Props) {
  const id = useId();
  return (
    <View
      style={[styles.clip, children === undefined && styles.fill, style]}
      {...rest}
    >
      <View aria-hidden style={styles.fill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" {...ends[direction]}>
              <Stop
                offset="0"
                stopColor={colors[0]}
                stopOpacity={opacities[0]}
              />
              <Stop
                offset="1"
                stopColor={colors[1]}
                stopOpacity={opacities[1]}
              />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
