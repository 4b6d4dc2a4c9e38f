import type { Vote } from '../../../domain';
import { AskFirst, Card, ListRow } from '../../components';
import { placeName, PlacePhoto } from '../../places';
import { useAction } from '../../store';
import { useVotePlace } from '../useVotePlace';
import { voteKeyOf } from '../voteKeyOf';

interface Props {
  vote: Vote;
  winnerId: string;
  winner: string;
  placeId: string;
}

export function RunnerUp({ vote, winnerId, winner, placeId }: Props) {
  const place = useVotePlace(vote, placeId);
  const name = placeName(place);
  const switching = useAction('switchToRunnerUp');
  return (
    <AskFirst
      request={() =>
        switching.run({ ...voteKeyOf(vote), fromPlaceId: winnerId })
      }
      dish="pin"
      title={`Switch to ${name}?`}
      message={`We’ll tell everyone that ${winner} has no table. You can’t switch back.`}
      confirmLabel="Switch"
    >
      {ask => (
        <Card padding="md">
          <ListRow
            leading={
              <PlacePhoto place={place.data} placeId={placeId} size={44} />
            }
            overline="No table? Runner-up"
            title={name}
            chevron
            onPress={ask}
          />
        </Card>
      )}
    </AskFirst>
  );
}
