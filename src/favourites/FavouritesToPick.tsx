import type { ReactNode } from 'react';
import type { Place } from '../../domain';
import { Button, Card, Loaded, SectionHeader } from '../components';
import { PlaceRow, usePlaces } from '../places';
import { useFavourites } from './useFavourites';

type Props = { empty: ReactNode; children(place: Place): ReactNode };

/** My favourites, for a screen that picks places. One that cannot be loaded says why, and cannot be picked. */
export function FavouritesToPick({ empty, children }: Props) {
  const favourites = useFavourites();
  const placeIds = favourites.data?.map(({ id }) => id) ?? [];
  const placeOf = usePlaces(placeIds);

  function rowFor(placeId: string) {
    const place = placeOf(placeId).data;
    return place ? (
      children(place)
    ) : (
      <Card key={placeId} padding="md">
        <PlaceRow place={placeId} />
      </Card>
    );
  }

  return (
    <Loaded source={favourites} empty={empty}>
      {() => (
        <>
          <SectionHeader title="Your favourites" />
          {placeIds.map(rowFor)}
          {favourites.hasMore && (
            <Button
              variant="link"
              label="More favourites"
              onPress={favourites.loadMore}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
