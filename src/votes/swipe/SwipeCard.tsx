import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { BallotCard } from '../../../domain';
import { IconButton } from '../../components';
import { makeStyles, radii, spacing } from '../../theme';
import { spokenActions } from '../components/spokenActions';
import { CardFace } from './CardFace';
import { Stamp } from './Stamp';
import { useSwipeMotion } from './useSwipeMotion';

interface Props {
  card: BallotCard;
  mealAt: number;
  answer: boolean | undefined;
  depth: number;
  onAnswer(isYes: boolean): void;
  onUndo(): void;
  onOpen(): void;
}

export function SwipeCard({
  card,
  mealAt,
  answer,
  depth,
  onAnswer,
  onUndo,
  onOpen,
}: Props) {
  const styles = useStyles();
  const { gesture, x, style } = useSwipeMotion({
    answer,
    depth,
    onAnswer,
    onTap: onOpen,
  });
  const isOnTop = depth === 0;
  return (
    <Animated.View
      aria-hidden={!isOnTop}
      style={[
        StyleSheet.absoluteFill,
        styles.card,
        !isOnTop && styles.outOfReach,
        style,
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="article"
          style={styles.face}
          {...spokenActions({
            activate: { label: 'More about this place', onPress: onOpen },
            yes: { label: 'Yes', onPress: () => onAnswer(true) },
            no: { label: 'No', onPress: () => onAnswer(false) },
            undo: { label: 'Undo', onPress: onUndo },
          })}
        >
          <CardFace card={card} mealAt={mealAt} />
        </View>
      </GestureDetector>
      <IconButton
        icon="information-circle-outline"
        label={`More about ${card.name}`}
        tone="muted"
        onPress={onOpen}
        disabled={!isOnTop}
        style={styles.more}
      />
      <Stamp answer="yes" cardX={x} />
      <Stamp answer="no" cardX={x} />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ shadows }) => ({
  card: {
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
    transformOrigin: 'bottom',
  },
  outOfReach: { pointerEvents: 'none' },
  face: { flex: 1 },
  more: { position: 'absolute', right: spacing.xs, bottom: spacing.xxs },
}));
