import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { repeats } from '../../domain';
import { statePart } from '../store/statePart';

const copySchema = z.object({
  entryIds: z.array(z.string()),
  /** The plan as it was copied. Null while a copy is under way, and after one that broke off. */
  plan: z
    .object({
      title: z.string(),
      startsAt: z.number(),
      timeZone: z.string(),
      repeat: z.enum(repeats),
      skippedDays: z.array(z.string()),
    })
    .nullable(),
});

export type CalendarCopy = z.infer<typeof copySchema>;

/** What this phone's calendar holds of each plan. */
const calendarCopiesSlice = createSlice({
  name: 'calendarCopies',
  initialState: { byPlan: {} as Record<string, CalendarCopy> },
  reducers: {
    calendarChanged(
      { byPlan },
      {
        payload: { eventId, ...copy },
      }: PayloadAction<CalendarCopy & { eventId: string }>,
    ) {
      if (copy.entryIds.length > 0) {
        byPlan[eventId] = copy;
      } else {
        delete byPlan[eventId];
      }
    },
  },
});

export const { calendarChanged } = calendarCopiesSlice.actions;

export const planState = {
  // The calendar outlasts a sign-out, and so must this, or adding a plan again would double it.
  calendarCopies: statePart(calendarCopiesSlice, {
    per: 'device',
    schema: z.object({ byPlan: z.record(z.string(), copySchema) }),
  }),
};
