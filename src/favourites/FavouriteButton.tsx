import { IconButton } from '../components';
import { useFavourite } from './useFavourite';

type Props = {
  placeId: string;
  /** Tells one heart from the next, in a list that is read aloud. */
  name?: string;
};

/** The heart that floats over a place's photo. */
export function FavouriteButton({ placeId, name }: Props) {
  const { isFavourite, toggle } = useFavourite(placeId);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={name ? `Favourite: ${name}` : 'Favourite'}
      variant="floating"
      icon={isFavourite ? 'heart' : 'heart-outline'}
      tone={isFavourite ? 'accent' : 'onWhite'}
      onPress={toggle}
    />
  );
}
