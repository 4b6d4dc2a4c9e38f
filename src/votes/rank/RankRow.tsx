import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import type { BallotCard } from '../../../domain';
import {
  Icon,
  IconButton,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { Cautions, describePlace, PlaceFacts } from '../../places';
import { hoursWords } from '../../places/hoursWords';
import { useNow } from '../../store';
import { makeStyles, radii, spacing, touchSize } from '../../theme';
import { spokenActions } from '../components/spokenActions';
import { RankedPhoto } from './RankedPhoto';

const NARROW_SCREEN = 360;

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
  const photoSize = useWindowDimensions().width < NARROW_SCREEN ? 44 : 60;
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
        <Row gap="md" align="start">
          <RankedPhoto place={card} position={index + 1} size={photoSize} />
          <Stack gap="xxs" grow>
            <Text variant="title" numberOfLines={3}>
              {card.name}
            </Text>
            <PlaceFacts place={card} variant="caption" />
            <Text variant="caption" tone="muted">
              <Text tone={hours.tone} bold>
                {hours.lead}
              </Text>{' '}
              · {card.reason}
            </Text>
          </Stack>
        </Row>
        <Cautions cautions={card.cautions} />
      </Touchable>
      <View style={styles.controls}>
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
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.outline, glow]} />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  row: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  place: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  // One above the other, so that they leave a name most of the row.
  controls: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  handle: {
    flexGrow: 1,
    minHeight: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
