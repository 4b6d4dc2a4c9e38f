import { z } from 'zod';
import {
  choiceSchema,
  favouriteChangeSchema,
  groupKeySchema,
  idSchema,
  voteKeySchema,
} from '../../../domain';
import { answerParcelSchema, deliverAnswer } from '../../api/answers';
import { sendBallot } from '../../api/ballots';
import { sendMessage } from '../../api/chat';
import { sendFavourite } from '../../api/favourites';
import type { Backend } from '../../services';

export const messageParcelSchema = groupKeySchema.extend({
  kind: z.literal('message'),
  messageId: idSchema,
  body: z.string(),
  writtenAt: z.number(),
});

export type MessageParcel = z.infer<typeof messageParcelSchema>;

export const parcelSchema = z.discriminatedUnion('kind', [
  voteKeySchema.extend({
    kind: z.literal('ballot'),
    choice: choiceSchema,
    castAt: z.number(),
  }),
  messageParcelSchema,
  favouriteChangeSchema.extend({ kind: z.literal('favourite') }),
  ...answerParcelSchema.options,
]);

export type Parcel = z.infer<typeof parcelSchema>;

/** Every kind is safe to send twice, since a reply can be lost. */
export function deliver(
  backend: Backend,
  userId: string,
  parcel: Parcel,
): Promise<void> {
  switch (parcel.kind) {
    case 'ballot':
      return sendBallot(backend, userId, parcel);
    case 'message':
      return sendMessage(backend, userId, parcel);
    case 'favourite':
      return sendFavourite(backend, userId, parcel);
    case 'rsvp':
    case 'pollAnswer':
      return deliverAnswer(backend, userId, parcel);
  }
}
