import type { PlanKey } from '../../../domain';
import {
  EmptyState,
  Header,
  Loaded,
  Screen,
  SkeletonCard,
  type Loadable,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CalendarCard } from '../calendar/CalendarCard';
import { usePlan } from '../usePlan';

/** The screen of a plan that is not there: not yet, or not any more. */
export function AbsentPlan({
  source,
  planKey,
}: {
  source: Loadable<unknown>;
  planKey: PlanKey;
}) {
  const navigation = useAppNavigation();
  const isDeleted = usePlan(planKey).data === null;
  return (
    <Screen header={<Header title="Plan" />}>
      <Loaded
        source={source}
        skeleton={<SkeletonCard height={240} />}
        empty={
          <>
            <EmptyState
              dish="calendar"
              title={
                isDeleted
                  ? 'This plan was deleted'
                  : 'This date is no longer planned'
              }
              hint="Dinners you’ve already had stay in Memory."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
            {isDeleted && <CalendarCard planKey={planKey} plan={null} />}
          </>
        }
      />
    </Screen>
  );
}
