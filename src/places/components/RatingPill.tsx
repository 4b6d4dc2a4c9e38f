import type { StyleProp, ViewStyle } from 'react-native';
import type { Place } from '../../../domain';
import { Pill } from '../../components';
import { ratingWords } from '../placeWords';

type Props = {
  place: Place;
  overPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** "★ 4.6 (812)", or nothing for a place that nobody has rated. */
export function RatingPill({ place, overPhoto, style }: Props) {
  if (place.rating === undefined) {
    return null;
  }
  const count = place.ratingCount?.toLocaleString('en');
  return (
    <Pill
      accessible
      role="img"
      aria-label={ratingWords(place) + (count ? ` by ${count}` : '')}
      label={place.rating.toFixed(1) + (count ? ` (${count})` : '')}
      icon="star"
      tone={overPhoto ? 'overPhoto' : 'warning'}
      iconTone={overPhoto ? 'starOnPhoto' : 'star'}
      style={style}
    />
  );
}
