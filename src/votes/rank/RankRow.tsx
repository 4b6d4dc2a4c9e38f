import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import type { BallotCard } from '../../../domain';
import {
  Gradient,
  Icon,
  IconButton,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { Cautions, describePlace, PlaceFacts, PlacePhoto } from '../../places';
import { hoursWords } from '../../places/hoursWords';
import { useNow } from '../../store';
import { makeStyles, radii, spacing, touchSize } from '../../theme';
import { spokenActions } from '../components/spokenActions';

interface Props {
  card: BallotCard;
  mealAt: number;
  /** From 0, the favourite. */
  index: number;
  onMove(toIndex: number): void;
  onOpen(): void;
}

export function RankRow({ card, mealAt, index, onMove, onOpen }: Props) {
  const styles = useStyles();
  const { activationAnimationProgress: lift } = useItemContext();
  const tilt = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-lift.get()}deg` }],
  }));
  const glow = useAnimatedStyle(() => ({ opacity: lift.get() }));
  const hours = hoursWords(card, Math.max(mealAt, useNow()));
  const isFirst = index === 0;
  const moveUp = {
    label: `Move ${card.name} up`,
    onPress: () => onMove(index - 1),
  };
  const moveDown = {
    label: `Move ${card.name} down`,
    onPress: () => onMove(index + 1),
  };

  return (
    <Animated.View style={[styles.row, tilt]}>
      <Row gap="none">
        <Touchable
          label={[
            `${index + 1}. ${card.name}`,
            describePlace(card),
            hours.lead + (hours.rest ?? ''),
            card.reason,
            ...card.cautions.map(({ text }) => text),
          ].join(', ')}
          onPress={onOpen}
          style={styles.place}
          {...spokenActions({
            moveUp,
            moveDown,
            moveToTop: {
              label: 'Make it my favourite',
              onPress: () => onMove(0),
            },
          })}
        >
          <View>
            <PlacePhoto place={card} size={56} />
            <View style={styles.position}>
              {isFirst && <Gradient />}
              <Text
                variant="tag"
                bold
                tone={isFirst ? 'white' : 'action'}
                allowFontScaling={false}
              >
                {index + 1}
              </Text>
            </View>
          </View>
          <Stack gap="xxs" grow>
            <Text variant="title" numberOfLines={2}>
              {card.name}
            </Text>
            <PlaceFacts place={card} variant="caption" />
          </Stack>
        </Touchable>
        <IconButton
          icon={isFirst ? 'chevron-down' : 'chevron-up'}
          tone="action"
          {...(isFirst ? moveDown : moveUp)}
        />
        <Sortable.Handle style={styles.handle}>
          <View testID={`drag ${card.name}`}>
            <Icon name="reorder-three" size={26} tone="muted" />
          </View>
        </Sortable.Handle>
      </Row>
      <Stack aria-hidden gap="xs" style={styles.notes}>
        <Text variant="caption" tone="muted">
          <Text tone={hours.tone} bold>
            {hours.lead}
          </Text>
          {hours.rest} · {card.reason}
        </Text>
        <Cautions cautions={card.cautions} />
      </Stack>
      <Animated.View style={[StyleSheet.absoluteFill, styles.outline, glow]} />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  row: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  position: {
    position: 'absolute',
    top: -spacing.sm,
    left: -spacing.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  handle: {
    width: touchSize,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  notes: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    marginTop: -spacing.xs,
  },
  outline: {
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
