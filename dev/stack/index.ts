import { origins } from '../addresses';
import { Obstacle } from './command';
import { checkEmulatorsCanStart, startEmulators } from './emulators';
import { keepSweeping, startFullStack } from './fullStack';
import { requireFreePorts } from './prerequisites';

const runningEmulators = (): Promise<string[]> =>
  fetch(`${origins.hub}/emulators`)
    .then(async response => Object.keys(await response.json()))
    .catch(() => []);

export async function checkFullStackCanStart() {
  await checkEmulatorsCanStart();
  await requireFreePorts(['google', 'smtp', 'desk', 'links']);
}

/** Auth and Firestore alone, which is all that server tests need. A stack that is up already is used as it is. */
export async function ensureLightStack() {
  if (!(await runningEmulators()).includes('firestore')) {
    await checkEmulatorsCanStart();
    await startEmulators(['auth', 'firestore']);
  }
}

export async function ensureFullStack() {
  const running = await runningEmulators();
  if (running.includes('functions')) {
    return;
  }
  if (running.includes('firestore')) {
    throw new Obstacle('This needs the full stack: stop the light one first.');
  }
  await checkFullStackCanStart();
  await startFullStack({
    city: process.env.TALLYFORK_CITY,
    photos: process.env.TALLYFORK_PHOTOS,
  });
  keepSweeping();
}
