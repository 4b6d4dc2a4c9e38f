import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cuisinesOf, kindOf, type Place } from '../../../domain';
import { DishArt, dishForCuisine, Photo } from '../../components';
import { useIsOnline } from '../../store';
import { radii } from '../../theme';
import { usePlacePhoto } from '../usePlacePhoto';

type Props = {
  place?: Place | null;
  /** Keeps the artwork's colours steady while the place is unknown. */
  placeId?: string;
  /** Which of its photos. */
  index?: number;
  /** The side of a thumbnail. Without one it fills its parent. */
  size?: number;
  radius?: number;
};

function dishFor(place: Place) {
  const dish = dishForCuisine(kindOf(place));
  return dish === 'plate' ? dishForCuisine(cuisinesOf(place)[0]) : dish;
}

/** A place's photo over its cuisine's artwork. Mounting it may cost a look-up, so mount only what is about to be seen. */
export function PlacePhoto({
  place,
  placeId = place?.placeId,
  index,
  size,
  radius = size ? radii.control : 0,
}: Props) {
  const { url, reportFailure } = usePlacePhoto(place, index);
  const isOnline = useIsOnline();
  // Failing offline says nothing of the address, so the same one is tried afresh on reconnecting.
  const [hasFailedOffline, setFailedOffline] = useState(false);
  const isWaiting = hasFailedOffline && !isOnline;
  return (
    <View
      style={[
        styles.frame,
        size ? { width: size, height: size } : StyleSheet.absoluteFill,
      ]}
    >
      <Photo
        key={String(isWaiting)}
        uri={isWaiting ? null : url}
        onError={() => (isOnline ? reportFailure() : setFailedOffline(true))}
        fallback={
          <DishArt dish={place ? dishFor(place) : 'plate'} seed={placeId} />
        }
        style={{ borderRadius: radius }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });
