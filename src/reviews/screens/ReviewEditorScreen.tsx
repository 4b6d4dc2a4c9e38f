import { useState } from 'react';
import { Header, Loaded, Screen } from '../../components';
import type { ScreenProps } from '../../types/navigation';
import { ReviewForm } from '../components/ReviewForm';
import { useMyReview } from '../useReviews';

export default function ReviewEditorScreen({
  route,
}: ScreenProps<'ReviewEditor'>) {
  const { placeId, stars } = route.params;
  const mine = useMyReview(placeId);
  // The form opens on what was first heard, and nothing heard later takes it away.
  const [earlier, setEarlier] = useState(mine.data);
  if (earlier === undefined && mine.data !== undefined) {
    setEarlier(mine.data);
  }

  return earlier === undefined ? (
    <Screen header={<Header title="Your review" leave="close" />}>
      <Loaded source={mine} />
    </Screen>
  ) : (
    <ReviewForm placeId={placeId} earlier={earlier} stars={stars} />
  );
}
