import { isEqual, pick } from 'es-toolkit';
import { useState } from 'react';
import { calendarEntries, type Plan, type PlanKey } from '../../../domain';
import { toast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector, useNow } from '../../store';
import { calendarChanged, type CalendarCopy } from '../state';
import { replaceEntries } from './replaceEntries';

/** A plan's entries in the phone's calendar. For a deleted plan, `sync` removes them. */
export function useCalendarCopy({ eventId }: PlanKey, plan: Plan | null) {
  const { calendar, links } = useServices();
  const dispatch = useAppDispatch();
  const now = useNow();
  const copy = useAppSelector(state => state.calendarCopies.byPlan[eventId]);
  const [obstacle, setObstacle] = useState<
    'denied' | 'noCalendar' | 'failed'
  >();
  const entries = plan ? calendarEntries(plan, now) : [];

  const remember = (entryIds: string[], copied: CalendarCopy['plan'] = null) =>
    dispatch(calendarChanged({ eventId, entryIds, plan: copied }));

  async function sync() {
    const access = await calendar.requestAccess();
    if (access !== 'granted') {
      return setObstacle(access);
    }
    setObstacle(undefined);
    remember(
      await replaceEntries(calendar, copy?.entryIds ?? [], entries, remember),
      plan &&
        pick(plan, ['title', 'startsAt', 'timeZone', 'repeat', 'skippedDays']),
    );
    toast(copy ? 'Your calendar is up to date' : 'Added to your calendar');
  }

  return {
    entries,
    isAdded: copy !== undefined,
    isCurrent: Boolean(
      copy?.plan && isEqual(calendarEntries(copy.plan, now), entries),
    ),
    obstacle,
    sync: () => sync().catch(() => setObstacle('failed')),
    openSettings: links.openSettings,
  };
}
