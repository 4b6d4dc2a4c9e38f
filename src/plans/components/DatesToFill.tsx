import type { Vote } from '../../../domain';
import {
  Divider,
  EmptyState,
  Loaded,
  Notice,
  SkeletonRows,
  Stack,
  Text,
} from '../../components';
import { GoogleCredit } from '../../places';
import { useAction } from '../../store';
import { dateKeyOf, type PlanDate } from '../planDate';
import { useComingDates } from '../useComingDates';
import { DateRow } from './DateRow';
import { LaterDatesButton } from './LaterDatesButton';

type Props = { vote: Vote; placeId: string; onAdded(date: PlanDate): void };

/** The coming dates, any one of which can be given a vote's winner. */
export function DatesToFill({ vote, placeId, onAdded }: Props) {
  const coming = useComingDates(vote.groupId);
  const adding = useAction('setDatePlace');

  async function addTo(date: PlanDate) {
    const { problem } = await adding.run({
      ...dateKeyOf(date),
      placeId,
      voteId: vote.id,
    });
    if (!problem) {
      onAdded(date);
    }
  }

  return (
    <Loaded
      compact
      source={{
        ...coming,
        data: coming.data?.filter(({ dinner }) => !dinner.isSkipped),
      }}
      empty={
        <EmptyState
          compact
          dish="calendar"
          title="Nothing planned yet"
          hint="Pick a date, and everyone can say whether they’re going."
        />
      }
    >
      {dates =>
        adding.isBusy ? (
          <SkeletonRows count={dates.length} />
        ) : (
          <>
            {adding.problem ? (
              <Notice tone="error" message={adding.problem.message} />
            ) : (
              <Text tone="muted">
                Pick a date. It becomes the place for that date alone.
              </Text>
            )}
            {dates.map(date => (
              <Stack key={date.dinner.id}>
                <Divider />
                <DateRow date={date} onPress={() => addTo(date)} />
              </Stack>
            ))}
            <LaterDatesButton source={coming} />
            {dates.some(({ dinner }) => dinner.placeId) && <GoogleCredit />}
          </>
        )
      }
    </Loaded>
  );
}
