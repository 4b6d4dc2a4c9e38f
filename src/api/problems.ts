import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { Refusal, refusals, type RefusalReason } from '../../domain';

/** A failure, in the words that people read. */
export interface Problem {
  reason: RefusalReason;
  message: string;
}

const reasonsByCode: Record<string, RefusalReason> = {
  'permission-denied': 'notAllowed',
  'not-found': 'notFound',
  'invalid-argument': 'badRequest',
  'functions/unauthenticated': 'signedOut',
  'auth/user-token-expired': 'signedOut',
  'auth/too-many-requests': 'tooOften',
};

export const problemFor = (reason: RefusalReason): Problem => ({
  reason,
  message: refusals[reason],
});

export function problemFrom(error: unknown): Problem {
  if (error instanceof Refusal) {
    return { reason: error.reason, message: error.message };
  }
  if (error instanceof FunctionsError && error.details) {
    return error.details as Problem;
  }
  return problemFor(
    (error instanceof FirebaseError && reasonsByCode[error.code]) ||
      'unreachable',
  );
}

/** Whether the same request could succeed later. */
export const isPassing = ({ reason }: Problem) =>
  reason === 'offline' || reason === 'unreachable';
