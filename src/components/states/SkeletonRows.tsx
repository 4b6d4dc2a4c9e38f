import { range } from 'es-toolkit';
import { radii } from '../../theme';
import { Card } from '../basics/Card';
import { Row } from '../basics/Row';
import { Stack } from '../basics/Stack';
import { Skeleton } from './Skeleton';

/** Stands in for a list of rows. */
export function SkeletonRows({ count = 3 }: { count?: number }) {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {range(count).map(row => (
        <Card key={row}>
          <Row gap="md">
            <Skeleton width={44} height={44} radius={radii.control} />
            <Stack gap="sm" grow>
              <Skeleton width={row % 2 ? '50%' : '70%'} />
              <Skeleton width="35%" height={10} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
