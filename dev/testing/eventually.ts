import { retry } from 'es-toolkit';

/**
 * Tries a check until it passes, for what arrives through a listener or a trigger. It allows 100 seconds:
 * now and then the emulator garbles a frame, and the SDK waits up to 90 before it listens again.
 */
export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  retry(async () => check(), { retries: 4000, delay: 25 });
