import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST, ports, type PortName } from '../addresses';
import { Obstacle } from './command';

function findProgram(names: string[], whenMissing: string) {
  const path = names
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) {
    throw new Obstacle(whenMissing);
  }
  return path;
}

export const findFirebase = () =>
  findProgram(
    ['firebase'],
    'The Firebase CLI is missing: npm install -g firebase-tools@14.27',
  );

export const findJava = () =>
  findProgram(
    ['java'],
    'Java is missing: the Firestore emulator needs Java 17 or later.',
  );

export const findChromium = () =>
  findProgram(
    process.env.TALLYFORK_CHROMIUM
      ? [process.env.TALLYFORK_CHROMIUM]
      : [
          'chromium-headless-shell',
          'chromium',
          'chromium-browser',
          'google-chrome',
        ],
    'Chromium is missing: put it on PATH, or set TALLYFORK_CHROMIUM to its path.',
  );

export async function requireFreePorts(names: PortName[]) {
  for (const name of names) {
    const probe = createServer().listen(ports[name], HOST);
    await once(probe, 'listening').catch(() => {
      throw new Obstacle(
        `Port ${ports[name]} (${name}) is busy: stop what uses it, or move every port with TALLYFORK_PORT_OFFSET.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
