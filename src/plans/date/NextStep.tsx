import {
  directionsUrl,
  hasBegun,
  isTimeToPay,
  type Group,
} from '../../../domain';
import { Button } from '../../components';
import { usePlace } from '../../places';
import { useOpenLink } from '../../sharing/useOpenLink';
import { useNow } from '../../store';
import { BillButton } from '../../votes/winner/DinnerBill';
import type { PlanDate } from '../planDate';
import { usePlaceVote } from './usePlaceVote';

type Props = { group: Group; date: PlanDate };

/** A date's main action: decide where, get there, then pay. */
export function NextStep({ group, date }: Props) {
  const { dinner } = date;
  const now = useNow();
  const openLink = useOpenLink();
  const place = usePlace(dinner.placeId).data;
  const { running, canStart, start, open } = usePlaceVote(date);

  if (running) {
    return <Button label="Go to the vote" onPress={() => open(running.id)} />;
  }
  if (dinner.placeId ? isTimeToPay(dinner, now) : hasBegun(dinner, now)) {
    return <BillButton group={group} dinnerId={dinner.id} />;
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
