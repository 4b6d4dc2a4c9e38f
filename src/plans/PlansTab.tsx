import { useState } from 'react';
import { type Group, MAX_DATES_AHEAD } from '../../domain';
import { Button, EmptyState, Loaded, Screen } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { GoogleCredit, usePlace } from '../places';
import { DateCard } from './components/DateCard';
import { useComingDates } from './useDates';

const DATES_AT_A_TIME = 4;

/** Every plan's coming dates, soonest first. */
export function PlansTab({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  const [perPlan, setPerPlan] = useState(DATES_AT_A_TIME);
  const source = useComingDates(group.id, perPlan);
  const next = source.data?.find(({ dinner }) => !dinner.isSkipped);
  const pictured = usePlace(next?.dinner.placeId).data;

  return (
    <Screen
      footer={
        <Button
          label="Plan a dinner"
          icon="calendar"
          onPress={() =>
            navigation.navigate('PlanEditor', { groupId: group.id })
          }
        />
      }
    >
      <Loaded
        source={source}
        empty={
          <EmptyState
            dish="calendar"
            title="Nothing planned yet"
            hint="Set a date, just once or every week, and vote on the place nearer the time."
          />
        }
      >
        {dates => (
          <>
            {dates.map(date => (
              <DateCard
                key={date.dinner.id}
                group={group}
                date={date}
                isNext={date === next}
              />
            ))}
            {perPlan < MAX_DATES_AHEAD &&
              dates.some(({ plan }) => plan.repeat !== 'none') && (
                <Button
                  variant="link"
                  label="Show later dates"
                  onPress={() => setPerPlan(perPlan + DATES_AT_A_TIME)}
                />
              )}
            {dates.some(({ dinner }) => dinner.placeId) && (
              <GoogleCredit place={pictured} align="center" />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
