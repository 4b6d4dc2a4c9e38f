import { Card } from '../basics/Card';
import { Stack } from '../basics/Stack';
import { Skeleton } from './Skeleton';

/** Stands in for a card led by a photo of this height. */
export function SkeletonCard({ height = 160 }: { height?: number }) {
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Loading"
      padding="none"
      gap="none"
    >
      <Skeleton height={height} radius={0} />
      <Stack gap="sm" padding="lg">
        <Skeleton width="60%" height={16} />
        <Skeleton width="40%" height={10} />
      </Stack>
    </Card>
  );
}
