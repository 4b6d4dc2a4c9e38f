import { Row, Skeleton, Stack } from '../../components';
import { radii, touchSize } from '../../theme';

const bubbles = [
  { side: 'start', width: '60%' },
  { side: 'start', width: '40%' },
  { side: 'end', width: '55%' },
  { side: 'start', width: '70%' },
] as const;

export function ChatSkeleton() {
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label="Loading"
      grow
      justify="end"
      padding="lg"
    >
      {bubbles.map(({ side, width }) => (
        <Row key={width} justify={side}>
          <Skeleton width={width} height={touchSize} radius={radii.card} />
        </Row>
      ))}
    </Stack>
  );
}
