import { receiptSchema, Refusal } from '../../domain';
import type { Page } from '../core/pages';
import type { Server } from '../core/server';
import { applyStatement } from './applyStatement';
import { readReceipt } from './readReceipt';

async function applyNotice(server: Server, body: unknown) {
  const { data } = receiptSchema.safeParse(body);
  if (!data) {
    throw new Refusal('badRequest');
  }
  const statement = await readReceipt(server, data.receipt);
  await applyStatement(server, statement, async known => {
    // A notice may overtake the buyer's own receipt. Refused, it is sent again.
    if (!known) {
      throw new Refusal('notFound');
    }
    return known.userId;
  });
}

/** Where a store reports renewals and lapses, which also happen while the app is closed. */
export const storeNotices: Page = {
  method: 'post',
  path: '/billing/notices',
  async serve(server, request, response) {
    try {
      await applyNotice(server, request.body);
      response.sendStatus(200);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      response.status(400).json({ reason: error.reason });
    }
  },
};
