import { origins } from '../addresses';
import { checkEmulatorsCanStart, startEmulators } from './emulators';

const runningEmulators = (): Promise<string[]> =>
  fetch(`${origins.hub}/emulators`)
    .then(async response => Object.keys(await response.json()))
    .catch(() => []);

/** Auth and Firestore alone, which is all that server tests need. */
export async function startLightStack() {
  await checkEmulatorsCanStart();
  await startEmulators(['auth', 'firestore']);
}

export async function ensureLightStack() {
  if (!(await runningEmulators()).includes('firestore')) {
    await startLightStack();
  }
}
