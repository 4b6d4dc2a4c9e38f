import type { Request } from 'express';
import type { z } from 'zod';
import {
  GLANCE_PATH,
  glanceAnswerSchema,
  MINUTE,
  Refusal,
  restingGlances,
  voteKeySchema,
  type Glance,
  type RefusalReason,
} from '../../domain';
import type { Page } from '../core/pages';
import { spendAllowance, type RateLimit } from '../core/rateLimit';
import type { Server } from '../core/server';
import { readGlance } from './readGlance';
import { takeAnswer } from './takeAnswer';
import { holderOf } from './tokens';

export const GLANCES: RateLimit = { max: 300, per: 10 * MINUTE };

const statuses: Partial<Record<RefusalReason, number>> = {
  notFound: 404,
  voteClosed: 409,
  tooOften: 429,
};

type Reply = [status: number, glance: Glance];
type Replier = (
  server: Server,
  uid: string,
  request: Request,
) => Promise<Reply>;

function refusalIn(error: unknown) {
  if (error instanceof Refusal) {
    return error;
  }
  throw error;
}

const refused = ({ reason, message }: Refusal, glance: Glance): Reply => [
  statuses[reason] ?? 400,
  { ...glance, notice: message },
];

function checked<Input>(schema: z.ZodType<Input>, given: unknown) {
  const { data, success } = schema.safeParse(given);
  if (!success) {
    throw new Refusal('badRequest');
  }
  return data;
}

async function admit(
  server: Server,
  request: Request,
  reply: Replier,
): Promise<Reply> {
  const token = request.header('authorization')?.replace(/^Bearer /i, '');
  const uid = token && (await holderOf(server, token));
  if (!uid) {
    return [401, restingGlances.signedOut];
  }
  try {
    await spendAllowance(server, `glance/${uid}`, GLANCES);
    return await reply(server, uid, request);
  } catch (error) {
    return refused(refusalIn(error), restingGlances.offline);
  }
}

/** Whatever the status, the body is a glance, so a surface draws what it gets. */
const glancePage = (method: Page['method'], reply: Replier): Page => ({
  method,
  path: GLANCE_PATH,
  async serve(server, request, response) {
    const [status, glance] = await admit(server, request, reply);
    response.status(status).set('Cache-Control', 'no-store').json(glance);
  },
});

export const endpoint = [
  glancePage('get', async (server, uid, { query }) => {
    const key = query.voteId ? checked(voteKeySchema, query) : undefined;
    return [200, await readGlance(server, uid, key)];
  }),

  glancePage('post', async (server, uid, { body }) => {
    const answer = checked(glanceAnswerSchema, body);
    const refusal = await takeAnswer(server, uid, answer).catch(refusalIn);
    const glance = await readGlance(server, uid, answer);
    return refusal ? refused(refusal, glance) : [200, glance];
  }),
];
