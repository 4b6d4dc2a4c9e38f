import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import { createFunctions } from '../../functions/createFunctions';
import type { GoogleSettings } from '../../functions/google/client';
import { outlastLockTimeouts } from './outlastLockTimeouts';
import { sharedClock } from './sharedClock';
import { stackServices } from './stackServices';

const functions = createFunctions(() => {
  const stack: { clockFile: string; google: GoogleSettings } = JSON.parse(
    String(process.env.TALLYFORK_STACK),
  );
  return {
    ...stackServices(stack.google),
    firebase: outlastLockTimeouts(initializeApp()),
    now: sharedClock(stack.clockFile).now,
  };
});

module.exports = {
  ...functions,
  // The emulator never fires a schedule, so the stack calls this instead.
  tick: onRequest(async (_request, response) => {
    await functions.sweep.run({ scheduleTime: new Date().toISOString() });
    response.end();
  }),
};
