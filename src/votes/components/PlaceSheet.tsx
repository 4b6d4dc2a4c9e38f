import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Vote } from '../../../domain';
import { Loaded, Sheet, Stack } from '../../components';
import {
  FactLine,
  GoogleCredit,
  PlaceFacts,
  placeName,
  PlacePhoto,
  RatingPill,
} from '../../places';
import { radii, spacing } from '../../theme';
import { useVotePlace } from '../useVotePlace';
import { CardNotes } from './CardNotes';
import { PlaceLinks } from './PlaceLinks';

interface Props {
  vote: Vote;
  placeId?: string;
  visible: boolean;
  onClose(): void;
}

/** The place outlasts the closing, so that the sheet does not empty as it slides away. */
export function usePlaceSheet() {
  const [shown, setShown] = useState<Pick<Props, 'placeId' | 'visible'>>({
    visible: false,
  });
  return {
    openPlace: (placeId: string) => setShown({ placeId, visible: true }),
    sheet: { ...shown, onClose: () => setShown({ ...shown, visible: false }) },
  };
}

/** More about a place on the ballot. Nothing in it casts a vote. */
export function PlaceSheet({
  vote,
  placeId,
  children,
  ...sheet
}: PropsWithChildren<Props>) {
  const source = useVotePlace(vote, placeId);
  return (
    <Sheet title={placeName(source)} {...sheet}>
      {children}
      <Loaded source={source} compact>
        {place => (
          <>
            <View style={styles.photo}>
              <PlacePhoto place={place} radius={radii.card} />
              <RatingPill place={place} overPhoto style={styles.rating} />
            </View>
            <PlaceFacts
              place={place}
              variant="title"
              tone="ink"
              withoutRating
            />
            <Stack gap="sm">
              <CardNotes place={place} mealAt={vote.mealAt} />
              {place.address ? (
                <FactLine icon="location" tone="muted">
                  {place.address}
                </FactLine>
              ) : null}
            </Stack>
            <PlaceLinks place={place} />
            <GoogleCredit place={place} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.8 },
  rating: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
