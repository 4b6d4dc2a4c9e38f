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

export function failureCodeIn(body: unknown) {
  const error = replies.error.safeParse(body).data?.error;
  return (
    error?.details.find(detail => detail.reason)?.reason ??
    error?.status ??
    'UNREADABLE'
  );
}
