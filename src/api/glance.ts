import {
  glanceSchema,
  restingGlances,
  SECOND,
  type Glance,
  type GlanceAnswer,
  type GlancePass,
  type VoteKey,
} from '../../domain';

// Android ends a widget's task after 30 seconds.
const GIVE_UP_AFTER = 20 * SECOND;

async function ask(
  pass: GlancePass | null,
  query: string,
  request?: Pick<RequestInit, 'method' | 'body'>,
): Promise<Glance> {
  if (!pass) {
    return restingGlances.signedOut;
  }
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), GIVE_UP_AFTER);
  try {
    const response = await fetch(pass.endpoint + query, {
      ...request,
      headers: {
        Authorization: `Bearer ${pass.token}`,
        'Content-Type': 'application/json',
      },
      signal: waiting.signal,
    });
    return glanceSchema.parse(await response.json());
  } catch {
    return restingGlances.offline;
  } finally {
    clearTimeout(timer);
  }
}

/** Needs no store and no sign-in, and never rejects: a failure is a glance too. */
export const fetchGlance = (pass: GlancePass | null, vote?: VoteKey) =>
  ask(pass, vote ? `?${new URLSearchParams(vote)}` : '');

/** The same, after an answer. Safe to repeat. */
export const sendAnswer = (pass: GlancePass | null, answer: GlanceAnswer) =>
  ask(pass, '', { method: 'POST', body: JSON.stringify(answer) });
