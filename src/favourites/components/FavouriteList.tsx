import { EmptyState, SkeletonCard } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlacePages } from '../../places/components/PlacePages';
import { useFavourites } from '../useFavourites';
import { FavouriteCard } from './FavouriteCard';

export function FavouriteList() {
  const navigation = useAppNavigation();
  return (
    <PlacePages
      source={useFavourites()}
      renderItem={({ item }) => <FavouriteCard placeId={item.id} />}
      skeleton={<SkeletonCard />}
      empty={
        <EmptyState
          dish="heart"
          title="No favourites yet"
          hint="Tap the heart on a place you love. It waits here, ready for your next vote."
          action={{
            label: 'See tonight’s picks',
            onPress: () => navigation.navigate('Tonight'),
          }}
        />
      }
    />
  );
}
