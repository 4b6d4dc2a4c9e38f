import { retry } from 'es-toolkit';

/** Tries a check for 20 seconds or more, for what arrives through a listener or a trigger. */
export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  retry(async () => check(), { retries: 800, delay: 25 });
