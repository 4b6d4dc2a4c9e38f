import {
  Card,
  EmptyState,
  Loaded,
  Screen,
  SkeletonCard,
} from '../../components';
import { usePaidFeature } from '../../premium/usePaidFeature';
import type { GroupTabProps } from '../components/ForOneGroup';
import { useFreshAnswer } from '../useFreshAnswer';
import { CuisineChart } from './CuisineChart';
import { SpendChart } from './SpendChart';

function sourceWords(voteCount: number) {
  const votes = voteCount === 1 ? 'one vote' : `${voteCount} votes`;
  return `From everyone’s preferences${voteCount > 0 ? ` and ${votes}` : ''}.`;
}

export function InsightsTab({ group, groupPicker }: GroupTabProps) {
  const { isUnlocked, unlockThen } = usePaidFeature('insights', group);
  const insights = useFreshAnswer(
    'readInsights',
    isUnlocked ? { groupId: group.id } : undefined,
  );

  return (
    <Screen onRefresh={insights.retry}>
      {groupPicker}
      {isUnlocked ? (
        <Loaded source={insights} skeleton={<SkeletonCard />}>
          {({ cuisines, spending, voteCount }) => (
            <>
              <CuisineChart
                cuisines={cuisines}
                memberCount={group.memberIds.length}
                note={
                  cuisines.length > 0
                    ? sourceWords(voteCount)
                    : 'Hold a vote, and your favourites will show here.'
                }
              />
              {spending.map(each => (
                <SpendChart key={each.currency} {...each} />
              ))}
              {spending.length === 0 && (
                <Card>
                  <EmptyState
                    compact
                    dish="receipt"
                    title="No average spend yet"
                    hint="Say what it cost after your next dinner, and it will show here."
                  />
                </Card>
              )}
            </>
          )}
        </Loaded>
      ) : (
        <EmptyState
          dish="chart"
          title="See what this group likes"
          hint="Insights open when someone in it has Premium, or the group has Group Premium."
          action={{
            label: 'Unlock insights',
            variant: 'gradient',
            onPress: () => unlockThen(),
          }}
        />
      )}
    </Screen>
  );
}
