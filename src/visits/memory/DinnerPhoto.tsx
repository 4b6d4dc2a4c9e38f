import { compact, mean } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Pill, Scrim, Skeleton, Text, Touchable } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  GoogleCredit,
  placeName,
  PlacePhoto,
  RETIRED_NOTE,
  usePlace,
} from '../../places';
import { spacing } from '../../theme';

export const PHOTO_HEIGHT = 208;

type Props = {
  placeId: string;
  /** From each member who has reviewed it. */
  stars: number[];
};

export function DinnerPhoto({ placeId, stars }: Props) {
  const navigation = useAppNavigation();
  const place = usePlace(placeId);
  if (place.status === 'loading') {
    return <Skeleton height={PHOTO_HEIGHT} radius={0} />;
  }
  const rating = stars.length > 0 && `${mean(stars).toFixed(1)} from us`;
  const note = place.data === null && RETIRED_NOTE;
  return (
    <Touchable
      label={compact([
        placeName(place),
        note,
        rating && `rated ${rating}`,
      ]).join(', ')}
      onPress={() => navigation.navigate('Place', { placeId })}
      style={styles.photo}
    >
      <PlacePhoto place={place.data} placeId={placeId} />
      <Scrim>
        <Text variant="section" tone="white" numberOfLines={2}>
          {placeName(place)}
        </Text>
        {note ? (
          <Text variant="caption" tone="white">
            {note}
          </Text>
        ) : (
          <GoogleCredit place={place.data} tone="white" numberOfLines={1} />
        )}
      </Scrim>
      {rating && (
        <Pill
          label={rating}
          icon="star"
          tone="overPhoto"
          iconTone="starOnPhoto"
          style={styles.rating}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT },
  rating: { position: 'absolute', top: spacing.md, left: spacing.md },
});
