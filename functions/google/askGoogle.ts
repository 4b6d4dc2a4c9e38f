import { logger } from 'firebase-functions';
import type { z } from 'zod';
import { Refusal } from '../../domain';
import { replies } from './replies';

/** Reaches the caller as "Google Maps isn't answering", unless something on the way has a fallback. */
export class GoogleFailure extends Refusal {
  /** Google's most exact word for it, such as `API_KEY_INVALID`, or `NO_ANSWER`. */
  readonly code: string;

  constructor(code: string) {
    super('googleUnavailable');
    this.code = code;
  }
}

/** For `.catch`: a failure with one of these codes, or with any when none is named, becomes undefined. */
export const ignoreFailure =
  (...codes: string[]) =>
  (error: unknown) => {
    if (
      error instanceof GoogleFailure &&
      (codes.length === 0 || codes.includes(error.code))
    ) {
      return undefined;
    }
    throw error;
  };

function codeOf(body: unknown) {
  const error = replies.error.safeParse(body).data?.error;
  return (
    error?.details.find(detail => detail.reason)?.reason ??
    error?.status ??
    'UNREADABLE'
  );
}

export async function askGoogle<Reply>(
  url: string,
  request: RequestInit,
  schema: z.ZodType<Reply>,
) {
  const { ok, body } = await fetch(url, request)
    .then(async response => ({
      ok: response.ok,
      body: (await response.json()) as unknown,
    }))
    // The cause is dropped because it may quote a URL that holds the key.
    .catch(() => Promise.reject(new GoogleFailure('NO_ANSWER')));
  const reply = schema.safeParse(body);
  if (!ok || !reply.success) {
    // Most callers have a fallback, so this is the only trace of a bad key or a spent quota.
    logger.warn(`Google answered ${codeOf(body)}`);
    throw new GoogleFailure(codeOf(body));
  }
  return reply.data;
}
