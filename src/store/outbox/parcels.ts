import { z } from 'zod';
import { choiceSchema, voteKeySchema } from '../../../domain';
import { sendBallot } from '../../api/ballots';
import type { Backend } from '../../services';

export const parcelSchema = z.discriminatedUnion('kind', [
  voteKeySchema.extend({
    kind: z.literal('ballot'),
    choice: choiceSchema,
    castAt: z.number(),
  }),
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
  }
}
