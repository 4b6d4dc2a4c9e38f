import { memo, useState } from 'react';
import { Card, SkeletonCard } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { OpenStatus, placeName, PlaceRow, usePlace } from '../../places';
import { PlaceCard } from '../../places/components/PlaceCard';
import { FavouriteButton } from '../FavouriteButton';

export const FavouriteCard = memo(({ placeId }: { placeId: string }) => {
  const navigation = useAppNavigation();
  const source = usePlace(placeId);
  const open = () => navigation.navigate('Place', { placeId });
  // The row asks again whenever it mounts, so it must not give way to the skeleton.
  const [isFirstLoad, setFirstLoad] = useState(true);
  if (isFirstLoad && source.status !== 'loading') {
    setFirstLoad(false);
  }

  if (source.data) {
    return (
      <PlaceCard place={source.data} onPress={open}>
        <OpenStatus place={source.data} />
      </PlaceCard>
    );
  }
  return isFirstLoad ? (
    <SkeletonCard />
  ) : (
    <Card padding="md">
      <PlaceRow
        place={placeId}
        onPress={open}
        accessory={
          <FavouriteButton placeId={placeId} name={placeName(source)} />
        }
      />
    </Card>
  );
});
