import {
  lackOfSupport,
  refusals,
  type Group,
  type Vote,
  type VoteResult,
} from '../../../domain';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  Notice,
  PhotoScreen,
  SectionHeader,
} from '../../components';
import { Cautions, GoogleCredit, placeName, PlacePhoto } from '../../places';
import { AddToPlanButton } from '../../plans/AddToPlanButton';
import { TooLateNotice } from '../components/TooLateNotice';
import { Standings } from '../results/Standings';
import { useOpenPlace } from '../useOpenPlace';
import { Celebration } from './Celebration';
import { BillButton, BillRow } from './DinnerBill';
import { OnMyWay } from './OnMyWay';
import { RunnerUp } from './RunnerUp';
import { SettleOffer } from './SettleOffer';
import { useWinner } from './useWinner';
import { WinnerCard } from './WinnerCard';

interface Props {
  vote: Vote;
  result: VoteResult;
  winnerId: string;
  group: Group;
  tooLate: string | undefined;
  sawItClose: boolean;
}

export function WinnerView({
  vote,
  result,
  winnerId,
  group,
  tooLate,
  sawItClose,
}: Props) {
  const winner = useWinner(vote, group, winnerId);
  const openPlace = useOpenPlace(vote);
  const place = winner.place.data;
  const name = placeName(winner.place);

  return (
    <>
      <PhotoScreen
        poster
        title={name}
        photo={<PlacePhoto place={place} placeId={winnerId} />}
        leave="close"
        right={
          place && (
            <IconButton
              variant="floating"
              icon="share-outline"
              label="Share"
              onPress={() => winner.share(place)}
            />
          )
        }
        footer={
          winner.isPaying ? (
            <BillButton group={group} dinnerId={vote.dinnerId} />
          ) : (
            place && (
              <Button
                icon="navigate"
                label="Directions"
                onPress={() => winner.getDirections(place)}
              />
            )
          )
        }
      >
        <WinnerCard
          vote={vote}
          result={result}
          place={winner.place}
          supporters={winner.supporters}
        />
        {tooLate ? <TooLateNotice message={tooLate} /> : null}
        {winner.hasPlanChanged && (
          <Notice tone="warning" message={refusals.voteSuperseded} />
        )}
        {lackOfSupport(vote, result) &&
        !winner.isOver &&
        !winner.hasPlanChanged ? (
          <Notice
            message="Not what you’re all hungry for?"
            action={{ label: 'Start a new vote', onPress: winner.voteAgain }}
          />
        ) : null}
        {winner.settleBy !== undefined && (
          <SettleOffer
            vote={vote}
            group={group}
            result={result}
            winner={name}
            endsAt={winner.settleBy}
          />
        )}
        <OnMyWay vote={vote} group={group} winner={winner}>
          <AddToPlanButton vote={vote} placeId={winnerId} />
        </OnMyWay>
        {place && (
          <Card padding="md" gap="sm">
            <ListRow
              icon="location"
              title={place.address || name}
              subtitle="Photos, hours and reviews"
              chevron
              onPress={() => openPlace(winnerId)}
            />
            {'cautions' in place && <Cautions cautions={place.cautions} />}
          </Card>
        )}
        {winner.runnerUpId ? (
          <RunnerUp
            vote={vote}
            winnerId={winnerId}
            winner={name}
            placeId={winner.runnerUpId}
          />
        ) : null}
        {/* Looking for the bill costs a read, and there is none yet when the vote has only just closed. */}
        {winner.isOn && !winner.isPaying && !sawItClose && (
          <BillRow group={group} dinnerId={vote.dinnerId} />
        )}
        {result.ballotCount > 0 && (
          <>
            <SectionHeader title="Final standings" />
            <Standings vote={vote} count={result} preview={3} />
          </>
        )}
        <GoogleCredit place={place} />
      </PhotoScreen>
      <Celebration voteId={vote.id} closedAt={result.closedAt} />
    </>
  );
}
