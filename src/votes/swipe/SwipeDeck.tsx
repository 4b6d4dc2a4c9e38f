import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BallotCard } from '../../../domain';
import { IconButton, Row, useAnnouncement } from '../../components';
import { spacing } from '../../theme';
import { ProgressTicks } from './ProgressTicks';
import { SwipeCard } from './SwipeCard';
import { useIsShortScreen } from './useIsShortScreen';

/** Those behind are still flying off or may be undone; those ahead are loading their photos. */
const CARDS_EITHER_SIDE = 2;
const SHORTEST_CARD = 250;

interface Props {
  cards: BallotCard[];
  top: BallotCard;
  swipes: Record<string, boolean>;
  mealAt: number;
  onAnswer(placeId: string, isYes: boolean): void;
  onUndo(): void;
  onOpen(placeId: string): void;
}

export function SwipeDeck({
  cards,
  top,
  swipes,
  mealAt,
  onAnswer,
  onUndo,
  onOpen,
}: Props) {
  const { fontScale } = useWindowDimensions();
  const buttonSize = useIsShortScreen() ? 52 : 68;
  const topIndex = cards.indexOf(top);
  const backToFront = cards
    .map((card, index) => ({ card, depth: index - topIndex }))
    .filter(({ depth }) => Math.abs(depth) <= CARDS_EITHER_SIDE)
    .reverse();
  useAnnouncement(`${top.name}, ${topIndex + 1} of ${cards.length}`);

  return (
    <>
      <ProgressTicks position={topIndex + 1} count={cards.length} />
      <View style={[styles.pile, { minHeight: SHORTEST_CARD * fontScale }]}>
        {backToFront.map(({ card, depth }) => (
          <SwipeCard
            key={card.placeId}
            card={card}
            mealAt={mealAt}
            depth={depth}
            answer={swipes[card.placeId]}
            onAnswer={isYes => onAnswer(card.placeId, isYes)}
            onUndo={onUndo}
            onOpen={() => onOpen(card.placeId)}
          />
        ))}
      </View>
      <Row justify="center" gap="xxl">
        <IconButton
          icon="close"
          label={`No to ${top.name}`}
          variant="raised"
          tone="error"
          size={buttonSize}
          onPress={() => onAnswer(top.placeId, false)}
        />
        <IconButton
          icon="arrow-undo"
          label="Undo"
          variant="raised"
          tone="muted"
          size={48}
          disabled={topIndex === 0}
          onPress={onUndo}
        />
        <IconButton
          icon="heart"
          label={`Yes to ${top.name}`}
          variant="gradient"
          size={buttonSize}
          onPress={() => onAnswer(top.placeId, true)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pile: {
    flex: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    marginBottom: spacing.md,
    zIndex: 1,
  },
});
