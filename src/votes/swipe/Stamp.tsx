import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '../../components';
import { makeStyles, radii, spacing } from '../../theme';
import { COMMIT_DISTANCE } from './answerOnRelease';

interface Props {
  answer: 'yes' | 'no';
  cardX: SharedValue<number>;
}

export function Stamp({ answer, cardX }: Props) {
  const styles = useStyles();
  const side = answer === 'yes' ? 1 : -1;
  const ink = useAnimatedStyle(() => ({
    opacity: interpolate(
      cardX.get() * side,
      [COMMIT_DISTANCE / 6, COMMIT_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));
  return (
    <Animated.View
      aria-hidden
      testID={`${answer}-stamp`}
      style={[styles.stamp, styles[answer], ink]}
    >
      <Text
        variant="display"
        tone="white"
        allowFontScaling={false}
        style={styles.word}
      >
        {answer}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stamp: {
    position: 'absolute',
    top: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
  yes: {
    left: spacing.xxl,
    backgroundColor: colors.yes,
    transform: [{ rotate: '-14deg' }],
  },
  no: {
    right: spacing.xxl,
    backgroundColor: colors.no,
    transform: [{ rotate: '14deg' }],
  },
  word: { letterSpacing: 2, textTransform: 'uppercase' },
}));
