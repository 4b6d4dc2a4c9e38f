import { retry } from 'es-toolkit';
import { SECOND } from '../../domain';

const BETWEEN_TRIES = 25;

/** Tries a check until it passes, for what arrives through a listener or a trigger. */
export const eventually = <Result>(
  check: () => Result | Promise<Result>,
  within = 20 * SECOND,
) =>
  retry(async () => check(), {
    retries: within / BETWEEN_TRIES,
    delay: BETWEEN_TRIES,
  });
