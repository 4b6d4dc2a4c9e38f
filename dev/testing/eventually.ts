import { retry } from 'es-toolkit';
import { SECOND } from '../../domain';

/** Tries a check for 30 seconds, for what arrives through a listener or a trigger. */
export function eventually<Result>(check: () => Result | Promise<Result>) {
  const end = performance.now() + 30 * SECOND;
  return retry(async () => check(), {
    delay: 25,
    shouldRetry: () => performance.now() < end,
  });
}
