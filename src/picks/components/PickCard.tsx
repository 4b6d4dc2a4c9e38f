import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BallotCard } from '../../../domain';
import { Appear, Card, Row, Stack, Text, Touchable } from '../../components';
import { FavouriteButton } from '../../favourites/FavouriteButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  Cautions,
  describePlace,
  FactLine,
  GoogleCredit,
  OpenStatus,
  PlaceFacts,
  PlacePhoto,
  placesLearned,
  RatingPill,
} from '../../places';
import { useAppDispatch } from '../../store';
import { spacing } from '../../theme';

type Props = {
  card: BallotCard;
  mealAt?: number;
  onOpen?(): void;
  /** A control of its own, at the foot of the card. */
  action?: ReactNode;
};

const PHOTO_HEIGHT = 160;

export function PickCard({ card, mealAt, onOpen, action }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { placeId, name, reason, cautions } = card;
  const spoken = [
    name,
    describePlace(card),
    reason,
    ...cautions.map(({ text }) => text),
  ];

  function open() {
    dispatch(placesLearned([omit(card, ['distanceKm', 'reason', 'cautions'])]));
    navigation.navigate('Place', { placeId });
    onOpen?.();
  }

  return (
    <Appear role="article" aria-label={name}>
      <Card padding="none" gap="none">
        <Touchable label={spoken.join('. ')} onPress={open}>
          <View style={styles.photo}>
            <PlacePhoto place={card} />
            <RatingPill place={card} overPhoto style={styles.rating} />
          </View>
          <Stack gap="xs" style={styles.words}>
            <Stack gap="none">
              <Text variant="heading" numberOfLines={2}>
                {name}
              </Text>
              <PlaceFacts place={card} withoutRating />
            </Stack>
            <FactLine icon="sparkles" tone="action">
              {reason}
            </FactLine>
            <OpenStatus place={card} at={mealAt} />
            <Cautions cautions={cautions} />
          </Stack>
        </Touchable>
        <Row style={[styles.foot, !action && styles.bareFoot]}>
          <GoogleCredit place={card} grow />
          {action}
        </Row>
        <View style={styles.heart}>
          <FavouriteButton placeId={placeId} />
        </View>
      </Card>
    </Appear>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT },
  rating: { position: 'absolute', top: spacing.md, left: spacing.md },
  heart: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  words: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  foot: { paddingHorizontal: spacing.lg },
  bareFoot: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
