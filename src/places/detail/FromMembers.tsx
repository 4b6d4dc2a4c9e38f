import { reviewsFeed } from '../../api/reviews';
import { placeTotalsFeed } from '../../api/visits';
import { Notice } from '../../components';
import { Reviews } from '../../reviews/Reviews';
import { useFeed } from '../../store';
import { AfterDinnerTotals } from '../../visits/AfterDinnerTotals';

type Props = { placeId: string; isRetired: boolean };

/** Tallyfork's own part of a place's page. */
export function FromMembers({ placeId, isRetired }: Props) {
  const hasAnswers = Boolean(
    useFeed(placeTotalsFeed(placeId)).data?.answerCount,
  );
  const isOffline = useFeed(reviewsFeed(placeId)).status === 'offline';
  const invitesAnswers = !isRetired && !isOffline;
  return (
    <>
      {(hasAnswers || invitesAnswers) && (
        <AfterDinnerTotals placeId={placeId} />
      )}
      {isOffline ? (
        <Notice
          icon="cloud-offline-outline"
          message="Reviews load when you’re back online."
        />
      ) : (
        <Reviews placeId={placeId} />
      )}
    </>
  );
}
