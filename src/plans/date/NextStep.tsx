import { directionsUrl, hasBegun, type Group } from '../../../domain';
import { useNewSplit } from '../../bills/useNewSplit';
import { Button } from '../../components';
import { usePlace } from '../../places';
import { useOpenLink } from '../../sharing/useOpenLink';
import { useNow } from '../../store';
import type { PlanDate } from '../useDates';
import { usePlaceVote } from './usePlaceVote';

/** A date's main action: decide where, get there, then pay. */
export function NextStep({ group, date }: { group: Group; date: PlanDate }) {
  const { dinner } = date;
  const now = useNow();
  const newSplit = useNewSplit(group);
  const openLink = useOpenLink();
  const place = usePlace(dinner.placeId).data;
  const { running, canStart, start, open } = usePlaceVote(date);

  if (running) {
    return <Button label="Go to the vote" onPress={() => open(running.id)} />;
  }
  if (hasBegun(dinner, now)) {
    return (
      <Button
        icon="receipt"
        label="Split the bill"
        onPress={() => newSplit(dinner.id)}
      />
    );
  }
  if (dinner.placeId) {
    return (
      <Button
        icon="navigate"
        label="Directions"
        disabled={!place}
        onPress={() => place && openLink(directionsUrl(place))}
      />
    );
  }
  return (
    <Button
      icon="restaurant"
      label="Start place vote"
      disabled={!canStart}
      onPress={start}
    />
  );
}
