import { pick } from 'es-toolkit';
import { z } from 'zod';
import {
  groupKeySchema,
  idSchema,
  planDaySchema,
  rsvpAnswers,
} from '../../domain';
import type { Backend } from '../services';
import { sendRsvp } from './plans';
import { sendAnswer } from './polls';

/** My answer to a date or a poll, as the outbox holds it. */
export const answerParcelSchema = z.discriminatedUnion('kind', [
  groupKeySchema.extend({
    kind: z.literal('rsvp'),
    ...planDaySchema.shape,
    answer: z.enum(rsvpAnswers),
  }),
  groupKeySchema.extend({
    kind: z.literal('pollAnswer'),
    pollId: idSchema,
    option: z.number(),
  }),
]);

export type AnswerParcel = z.infer<typeof answerParcelSchema>;

export const deliverAnswer = (
  backend: Backend,
  userId: string,
  parcel: AnswerParcel,
) =>
  parcel.kind === 'rsvp'
    ? sendRsvp(backend, parcel.groupId, {
        ...pick(parcel, ['eventId', 'day', 'answer']),
        userId,
      })
    : sendAnswer(backend, parcel, userId, parcel.option);
