import { countWords, summariseTotals } from '../../domain';
import { placeTotalsFeed } from '../api/visits';
import {
  Card,
  ListRow,
  Loaded,
  SectionHeader,
  Skeleton,
  Stack,
} from '../components';
import { useFeed } from '../store';
import { radii } from '../theme';
import { TotalsTiles } from './totals/TotalsTiles';

/** How busy, loud and dear everyone found a place. */
export function AfterDinnerTotals({ placeId }: { placeId: string }) {
  const totals = useFeed(placeTotalsFeed(placeId));
  const count = totals.data?.answerCount;
  const noAnswers = (
    <Card padding="md">
      <ListRow
        icon="chatbubble-ellipses"
        title="No answers yet"
        subtitle="Once you’ve been, we’ll ask how busy and loud it was."
      />
    </Card>
  );
  return (
    <Stack gap="sm">
      <SectionHeader
        title="What diners said afterwards"
        aside={count ? countWords(count, 'answer') : undefined}
      />
      <Loaded
        source={totals}
        compact
        skeleton={<Skeleton height={88} radius={radii.card} />}
        empty={noAnswers}
      >
        {loaded =>
          count ? <TotalsTiles {...summariseTotals(loaded)} /> : noAnswers
        }
      </Loaded>
    </Stack>
  );
}
