import { clamp } from 'es-toolkit';
import { Animated, View } from 'react-native';
import { durations, gradients, makeStyles, radii } from '../../theme';
import { Gradient } from '../basics/Gradient';
import { useGlide } from '../motion/useGlide';

type Props = {
  /** From 0 to 1. */
  value: number;
  leading?: boolean;
  /** Without one the bar is silent, for when the figure is written beside it. */
  label?: string;
  height?: number;
};

/** A bar that grows to its value, in the gradient when it leads. */
export function ProgressBar({ value, leading, label, height = 10 }: Props) {
  const styles = useStyles();
  const percent = Math.round(clamp(value || 0, 0, 1) * 100);
  const width = useGlide(percent, {
    from: 0,
    duration: durations.entrance,
    drivesLayout: true,
  }).interpolate({ inputRange: [0, 100], outputRange: ['0%', '100%'] });
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <Animated.View style={[styles.fill, { width }]}>
        {leading && <Gradient colors={gradients.brand} />}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  fill: {
    height: '100%',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.brandSoft,
  },
}));
