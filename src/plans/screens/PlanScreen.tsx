import { isDinnerOver } from '../../../domain';
import { Screen } from '../../components';
import { useGroup } from '../../groups/useGroup';
import { GoogleCredit } from '../../places';
import { gather, useNow } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { CalendarCard } from '../calendar/CalendarCard';
import { AbsentPlan } from '../components/AbsentPlan';
import { CalledOff } from '../date/CalledOff';
import { DateHero } from '../date/DateHero';
import { DatePlaceCard } from '../date/DatePlaceCard';
import { GuestsCard } from '../date/GuestsCard';
import { NextStep } from '../date/NextStep';
import { useDate } from '../useDate';

export default function PlanScreen({ route: { params } }: ScreenProps<'Plan'>) {
  const now = useNow();
  const source = gather({
    group: useGroup(params.groupId),
    date: useDate(params),
  });
  if (!source.data) {
    return <AbsentPlan source={source} planKey={params} />;
  }

  const { group, date } = source.data;
  const hero = <DateHero group={group} date={date} />;
  return date.dinner.isSkipped ? (
    <Screen hero={hero}>
      <CalledOff group={group} date={date} />
      <CalendarCard planKey={params} plan={date.plan} />
    </Screen>
  ) : (
    <Screen hero={hero} footer={<NextStep group={group} date={date} />}>
      <DatePlaceCard date={date} />
      <GuestsCard group={group} date={date} />
      {!isDinnerOver(date.dinner, now) && (
        <CalendarCard planKey={params} plan={date.plan} />
      )}
      {date.dinner.placeId && <GoogleCredit align="center" />}
    </Screen>
  );
}
