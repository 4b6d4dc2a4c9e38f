import { Button } from '../../components';
import type { FeedSource } from '../../store';

export function LaterDatesButton({ source }: { source: FeedSource<unknown> }) {
  return (
    source.hasMore && (
      <Button
        variant="link"
        label="Show later dates"
        onPress={source.loadMore}
      />
    )
  );
}
