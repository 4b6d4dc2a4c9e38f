import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Stack, Text, Touchable } from '../../components';
import { FavouriteButton } from '../../favourites/FavouriteButton';
import { spacing } from '../../theme';
import { describePlace, type ShownPlace } from '../placeWords';
import { GoogleCredit } from './GoogleCredit';
import { PlaceFacts } from './PlaceFacts';
import { PlacePhoto } from './PlacePhoto';
import { RatingPill } from './RatingPill';

type Props = {
  place: ShownPlace;
  onPress(): void;
  /** Lines beneath its facts. */
  children?: ReactNode;
  /** What a screen reader says of those lines. */
  spokenNotes?: string[];
  /** A control of its own, at the foot of the card. */
  action?: ReactNode;
};

/** A place led by its photo, with its rating and its heart. */
export function PlaceCard({
  place,
  onPress,
  children,
  spokenNotes = [],
  action,
}: Props) {
  const { placeId, name } = place;
  return (
    <Card role="article" aria-label={name} padding="none" gap="none">
      <Touchable
        label={[name, describePlace(place), ...spokenNotes].join('. ')}
        onPress={() => onPress()}
      >
        <View style={styles.photo}>
          <PlacePhoto place={place} />
          <RatingPill place={place} overPhoto style={styles.rating} />
        </View>
        <Stack gap="xs" style={styles.words}>
          <Stack gap="none">
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <PlaceFacts place={place} withoutRating />
          </Stack>
          {children}
        </Stack>
      </Touchable>
      <Row style={[styles.foot, !action && styles.bareFoot]}>
        <GoogleCredit place={place} grow />
        {action}
      </Row>
      <View style={styles.heart}>
        <FavouriteButton placeId={placeId} name={name} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 160 },
  rating: { position: 'absolute', top: spacing.md, left: spacing.md },
  heart: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  words: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  foot: { paddingHorizontal: spacing.lg },
  bareFoot: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
