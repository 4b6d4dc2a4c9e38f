import { z } from 'zod';
import { Refusal, requests, SECOND, type Answer } from '../../domain';
import type { NamedAction } from './feature';
import { spendAllowance } from './rateLimit';
import type { Server } from './server';

export interface IncomingCall {
  data: unknown;
  ip: string;
  token?: { uid: string; auth_time: number; provedAt?: number };
}

const callSchema = z.object({ action: z.string(), input: z.unknown() });

async function identify(
  { db }: Server,
  { audience }: NamedAction,
  { ip, token }: IncomingCall,
) {
  if (!token) {
    throw new Refusal('signedOut');
  }
  const user = (await db.users().doc(token.uid).get()).data();
  const isAdmitted = user
    ? token.auth_time >= user.validAfter
    : audience === 'newcomer';
  if (!isAdmitted) {
    throw new Refusal('signedOut');
  }
  const signedInAt = token.auth_time * SECOND;
  const { uid, provedAt = signedInAt } = token;
  return { ip, uid, signedInAt, provedAt, user };
}

/** The one way in to every action: sign-in, the sign-out cut-off, the schema, then the rate limit. */
export async function answerCall(
  server: Server,
  actions: NamedAction[],
  call: IncomingCall,
): Promise<Answer> {
  const { data } = callSchema.safeParse(call.data);
  const action = actions.find(({ name }) => name === data?.action);
  if (!data || !action) {
    throw new Refusal('badRequest');
  }

  const caller =
    action.audience === 'anyone'
      ? { ip: call.ip }
      : await identify(server, action, call);
  const input = requests[action.name].safeParse(data.input);
  if (!input.success) {
    throw new Refusal('badRequest', input.error.issues[0]?.message);
  }
  if (action.limit) {
    await spendAllowance(
      server,
      `${action.name}/${'uid' in caller ? caller.uid : caller.ip}`,
      action.limit,
    );
  }

  const reply = await action.run(server, input.data, caller);
  return { reply, now: server.now() };
}
