import {
  BUILD_TIME_LIMIT,
  refusals,
  type Group,
  type Vote,
} from '../../../domain';
import { EmptyState, Header, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNow } from '../../store';
import { useHasPassed } from '../../time';
import { BuildingBallot } from '../start/components/BuildingBallot';
import { secondTry } from '../start/secondTry';
import { causeWords } from '../start/setbackWords';
import { useNeedsWords } from '../start/useNeedsWords';

/** A vote whose ballot is being built, or could not be. */
export function UnopenedVote({ vote, group }: { vote: Vote; group: Group }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const needs = useNeedsWords(group.id);
  const isOverdue = useHasPassed(vote.createdAt + BUILD_TIME_LIMIT);
  if (vote.status === 'building' && !isOverdue) {
    return <BuildingBallot filters={vote.filters} needs={needs} />;
  }

  const failure = vote.failure ?? { cause: 'tookTooLong' };
  return (
    <Screen header={<Header title={group.name} />}>
      <EmptyState
        dish="plate"
        title={refusals.noPlacesMatch}
        hint={causeWords(failure)}
        action={{
          label: failure.cause === 'noMatch' ? 'Change the filters' : 'Retry',
          onPress: () => navigation.replace('NewVote', secondTry(vote, now)),
        }}
      />
    </Screen>
  );
}
