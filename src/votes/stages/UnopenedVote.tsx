import { ActivityIndicator } from 'react-native';
import {
  type BallotFailure,
  type Group,
  BUILD_TIME_LIMIT,
  refusals,
  type Vote,
} from '../../../domain';
import { EmptyState, Header, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTheme } from '../../theme';
import { useHasPassed } from '../../time';

const causes: Record<BallotFailure['cause'], string> = {
  noMatch: 'Nothing nearby fits all of them.',
  googleUnavailable: refusals.googleUnavailable,
  tookTooLong: 'The search took too long.',
};

/** A vote whose ballot is being built, or could not be. */
export function UnopenedVote({ vote, group }: { vote: Vote; group: Group }) {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isOverdue = useHasPassed(vote.createdAt + BUILD_TIME_LIMIT);
  const cause = vote.failure?.cause ?? 'tookTooLong';
  return (
    <Screen header={<Header title={group.name} />}>
      {vote.status === 'building' && !isOverdue ? (
        <EmptyState
          dish="search"
          title="Finding your places"
          hint="We’re picking a ballot with something for everyone."
        >
          <ActivityIndicator
            aria-label="Building the ballot"
            color={colors.brand}
          />
        </EmptyState>
      ) : (
        <EmptyState
          dish="plate"
          title={refusals.noPlacesMatch}
          hint={causes[cause]}
          action={{
            label: cause === 'noMatch' ? 'Change the filters' : 'Retry',
            onPress: () => navigation.replace('NewVote', { groupId: group.id }),
          }}
        />
      )}
    </Screen>
  );
}
