import { useState } from 'react';
import type { Review } from '../../domain';
import {
  Button,
  Card,
  IconCircle,
  ListRow,
  Loaded,
  SectionHeader,
  SkeletonRows,
  Stack,
} from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ReviewCard } from './components/ReviewCard';
import { ReviewMenu } from './components/ReviewMenu';
import { useReviews } from './useReviews';

/** What Tallyfork's members wrote of a place. */
export function Reviews({ placeId }: { placeId: string }) {
  const navigation = useAppNavigation();
  const { mine, source, loadMore } = useReviews(placeId);
  const [inMenu, setInMenu] = useState<Review>();
  const write = () => navigation.navigate('ReviewEditor', { placeId });

  const none = (
    <Card padding="md">
      <ListRow
        leading={<IconCircle dish="star" />}
        title="No reviews yet"
        subtitle="Eaten here? Tell the next table what to order."
      />
    </Card>
  );

  return (
    <>
      <Stack gap="sm">
        <SectionHeader
          title="Members’ reviews"
          action={{ label: mine ? 'Edit yours' : 'Write one', onPress: write }}
        />
        <Loaded
          source={source}
          compact
          skeleton={<SkeletonRows count={2} />}
          empty={loadMore ? null : none}
        >
          {reviews => (
            <Stack role="list" aria-label="Reviews">
              {reviews.map(review => (
                <ReviewCard
                  key={review.id}
                  review={review}
                  onMenu={setInMenu}
                />
              ))}
            </Stack>
          )}
        </Loaded>
        {loadMore && (
          <Button variant="link" label="Older reviews" onPress={loadMore} />
        )}
      </Stack>
      <ReviewMenu
        placeId={placeId}
        review={inMenu}
        onEdit={write}
        onClose={() => setInMenu(undefined)}
      />
    </>
  );
}
