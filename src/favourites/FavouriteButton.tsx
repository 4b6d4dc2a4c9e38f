export function FavouriteButton(_props: { placeId: string }) {
  return null;
}
