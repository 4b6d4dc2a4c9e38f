import { directionsUrl } from '../../../domain';
import {
  Button,
  Loaded,
  Notice,
  PhotoScreen,
  Row,
  SkeletonRows,
  Text,
} from '../../components';
import { FavouriteButton } from '../../favourites/FavouriteButton';
import { useOpenLink } from '../../sharing/useOpenLink';
import type { ScreenProps } from '../../types/navigation';
import { IWentButton } from '../../visits/IWentButton';
import { OnTheBallot } from '../../votes/components/OnTheBallot';
import { PlacePhoto } from '../components/PlacePhoto';
import { AboutPlace } from '../detail/AboutPlace';
import { FromMembers } from '../detail/FromMembers';
import { Gallery } from '../detail/Gallery';
import { MyCautions } from '../detail/MyCautions';
import { placeName, usePlace } from '../usePlaces';

export default function PlaceScreen({ route }: ScreenProps<'Place'>) {
  const { placeId, vote } = route.params;
  const openLink = useOpenLink();
  const source = usePlace(placeId);
  const place = source.data;

  const retired = (
    <>
      <Text variant="hero" heading>
        {placeName(source)}
      </Text>
      <Notice message="Google Maps no longer lists this place. What people said of it stays here." />
    </>
  );

  return (
    <PhotoScreen
      key={placeId}
      title={placeName(source)}
      photo={
        place?.photoRefs.length ? (
          <Gallery place={place} />
        ) : (
          <PlacePhoto place={place} placeId={placeId} />
        )
      }
      right={<FavouriteButton placeId={placeId} />}
      footer={
        place && (
          <Row gap="md" align="stretch">
            {!vote && <IWentButton placeId={placeId} />}
            <Button
              grow
              icon="navigate"
              label="Directions"
              onPress={() => openLink(directionsUrl(place))}
            />
          </Row>
        )
      }
    >
      <Loaded
        source={source}
        compact
        skeleton={<SkeletonRows count={2} />}
        empty={retired}
      >
        {loaded => <AboutPlace place={loaded} />}
      </Loaded>
      {vote ? (
        <OnTheBallot voteKey={vote} placeId={placeId} />
      ) : (
        place && <MyCautions place={place} />
      )}
      <FromMembers placeId={placeId} isRetired={place === null} />
    </PhotoScreen>
  );
}
