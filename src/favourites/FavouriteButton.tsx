import { IconButton } from '../components';
import { useFavourite } from './useFavourite';

type Props = {
  placeId: string;
  /** Tells one heart from the next, in a list that is read aloud. */
  name?: string;
};

/** The heart that floats over a place's photo. Offline, one that the phone has never heard about is half full. */
export function FavouriteButton({ placeId, name }: Props) {
  const { isFavourite, isUnknown, toggle } = useFavourite(placeId);
  const heart = isFavourite ? 'heart' : 'heart-outline';
  return (
    <IconButton
      role="checkbox"
      aria-checked={isUnknown ? 'mixed' : isFavourite}
      label={name ? `Favourite: ${name}` : 'Favourite'}
      variant="floating"
      icon={isUnknown ? 'heart-half' : heart}
      tone={isFavourite ? 'accent' : 'onWhite'}
      onPress={toggle}
    />
  );
}
