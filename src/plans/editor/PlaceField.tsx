import { Card, IconButton, ListRow } from '../../components';
import { GoogleCredit, PlaceRow, useOwnPlaces } from '../../places';

export function PlaceField({ placeId }: { placeId: string | null }) {
  const { pick, set } = useOwnPlaces(1);
  return (
    <Card gap="sm">
      {placeId ? (
        <>
          <PlaceRow
            place={placeId}
            overline="Place"
            photoSize={52}
            onPress={pick}
            accessory={
              <IconButton
                icon="close"
                label="Remove the place"
                onPress={() => set([])}
              />
            }
          />
          <GoogleCredit />
        </>
      ) : (
        <ListRow
          icon="search"
          title="Add a place"
          subtitle="Or vote on one later"
          chevron
          onPress={pick}
        />
      )}
    </Card>
  );
}
