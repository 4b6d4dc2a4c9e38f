import { randomInt } from 'node:crypto';
import { invariant } from 'es-toolkit';

/** Each candidate is equally likely: `randomInt` is secure and has no modulo bias. */
export function drawWinner(candidates: string[]) {
  const placeId = candidates[randomInt(candidates.length)];
  invariant(placeId, 'A draw needs a candidate');
  return placeId;
}
