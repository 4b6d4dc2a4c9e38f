import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import moment from 'moment-timezone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  HOUR,
  occurrencesFrom,
  planDayAt,
  planFormSchema,
  type Plan,
  type PlanFields,
} from '../../../domain';
import { createPlan, editPlan } from '../../api/plans';
import { toast } from '../../components';
import { answerQueued } from '../../groups/answers';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import {
  useAction,
  useAppDispatch,
  useNow,
  useRequest,
  useUserId,
} from '../../store';
import { suggestMealTime } from '../../time/mealTimes';
import type { PlanRoutes } from '../routes';

/** A series is shown at its next date. */
const fieldsOf = (plan: Plan, now: number): PlanFields => ({
  title: plan.title,
  startsAt: occurrencesFrom(plan, now, 1)[0] ?? plan.startsAt,
  repeat: plan.repeat,
});

export function usePlanForm(params: PlanRoutes['PlanEditor'], plan?: Plan) {
  const { groupId, title = 'Dinner', ownPlaceIds } = params;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const authorId = useUserId();
  const now = useNow();
  const creating = useRequest(createPlan);
  const editing = useRequest(editPlan);
  const placing = useAction('setDatePlace');
  const [eventId] = useState(() => params.eventId ?? nanoid());
  const [timeZone] = useState(() => plan?.timeZone ?? moment.tz.guess(true));
  const form = useForm<PlanFields>({
    resolver: zodResolver(planFormSchema(now)),
    defaultValues: plan
      ? fieldsOf(plan, now)
      : {
          title,
          startsAt: params.startsAt ?? suggestMealTime(now + HOUR),
          repeat: 'none',
        },
  });

  const firstPlaceId = params.placeId ?? plan?.placeId ?? null;
  const placeId = ownPlaceIds ? (ownPlaceIds[0] ?? null) : firstPlaceId;
  const hasNewPlace = placeId !== firstPlaceId;
  const { isDirty, dirtyFields } = form.formState;
  const guard = useLeaveGuard(isDirty || hasNewPlace);

  async function create(fields: PlanFields) {
    const made = {
      ...fields,
      id: eventId,
      groupId,
      authorId,
      timeZone,
      placeId,
    };
    if (!(await creating.run(made)).problem) {
      const day = planDayAt(made, made.startsAt);
      dispatch(
        answerQueued({ kind: 'rsvp', groupId, eventId, day, answer: 'going' }),
      );
      guard.leave(() => navigation.replace('Plan', { groupId, eventId }));
    }
  }

  async function edit(edited: Plan, fields: PlanFields) {
    const date = { groupId, eventId, day: planDayAt(edited, fields.startsAt) };
    if ((await editing.run(edited, { ...fields, placeId })).problem) {
      return;
    }
    // A single dinner has one place, so a new one also replaces its vote's winner.
    const isReplacing = edited.repeat === 'none' && hasNewPlace;
    if (
      isReplacing &&
      (await placing.run({ ...date, placeId: null })).problem
    ) {
      return;
    }
    toast('Plan saved');
    guard.leave(() =>
      dirtyFields.startsAt || dirtyFields.repeat
        ? navigation.popTo('Plan', date)
        : navigation.goBack(),
    );
  }

  const save = form.handleSubmit(fields =>
    plan ? edit(plan, fields) : create(fields),
  );

  return {
    control: form.control,
    timeZone,
    placeId,
    leaveDialog: guard.dialog,
    problem: creating.problem ?? editing.problem ?? placing.problem,
    save: () => save(),
  };
}
