import { clamp, without } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { BallotCard } from '../../../domain';
import { Text } from '../../components';
import { GoogleCredit } from '../../places';
import { spacing } from '../../theme';
import { RankRow } from './RankRow';

interface Props {
  /** Favourite first. */
  cards: BallotCard[];
  mealAt: number;
  onReorder(placeIds: string[]): void;
  onOpen(placeId: string): void;
}

const idOf = (card: BallotCard) => card.placeId;

/** Its children scroll with it, above the first row. */
export function RankList({
  cards,
  mealAt,
  onReorder,
  onOpen,
  children,
}: PropsWithChildren<Props>) {
  const scroller = useAnimatedRef<Animated.ScrollView>();

  function move(card: BallotCard, toIndex: number) {
    const index = clamp(toIndex, 0, cards.length - 1);
    const order = without(cards, card);
    order.splice(index, 0, card);
    onReorder(order.map(idOf));
    AccessibilityInfo.announceForAccessibility(
      `${card.name} is now number ${index + 1}`,
    );
  }

  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
      {children}
      <Text tone="muted">Drag your favourite to the top.</Text>
      <Sortable.Grid
        data={cards}
        keyExtractor={idOf}
        renderItem={({ item, index }) => (
          <RankRow
            card={item}
            mealAt={mealAt}
            index={index}
            onMove={toIndex => move(item, toIndex)}
            onOpen={() => onOpen(item.placeId)}
          />
        )}
        onDragEnd={({ data }) => onReorder(data.map(idOf))}
        scrollableRef={scroller}
        rowGap={spacing.sm}
        customHandle
        dragActivationDelay={0}
        // Lifting takes two frames, in which a quick thumb would pass the default and drop the row.
        dragActivationFailOffset={Infinity}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={1.03}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={1}
      />
      <GoogleCredit />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
