import assert from 'node:assert';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import execa from 'execa';
import { HOST, ports, PROJECT_ID, type PortName } from '../addresses';
import { atEnd, fail, Obstacle } from './command';
import { inProject, inStack } from './folders';
import { findFirebase, findJava, requireFreePorts } from './prerequisites';

type Emulator = 'auth' | 'firestore' | 'functions';

const listeners: PortName[] = [
  'firestore',
  'auth',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

const READY = 'All emulators ready';
const WORTH_SHOWING = /"severity":"ERROR"|\bError:|Failed to load/;

export async function checkEmulatorsCanStart() {
  findFirebase();
  findJava();
  await requireFreePorts([...listeners, 'websocket']);
}

async function writeSettings() {
  const at = (name: PortName) => ({ host: HOST, port: ports[name] });
  await mkdir(inStack('configstore'), { recursive: true });
  await writeFile(
    inStack('firebase.json'),
    JSON.stringify({
      firestore: { rules: inProject('firestore.rules') },
      functions: { source: 'functions' },
      emulators: {
        ...Object.fromEntries(listeners.map(name => [name, at(name)])),
        firestore: { ...at('firestore'), websocketPort: ports.websocket },
        ui: { enabled: false },
        singleProjectMode: false,
      },
    }),
  );
  // The CLI fetches a message of the day unless it has a recent one.
  await writeFile(
    inStack('configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

export async function startEmulators(
  emulators: Emulator[],
  functionsEnv: Record<string, string> = {},
) {
  await writeSettings();
  // Hubs of one project find each other through this folder. It also holds sockets, whose paths must be short.
  const scratch = await mkdtemp(join(tmpdir(), 'tallyfork-'));
  atEnd(() => rm(scratch, { recursive: true, force: true }));

  const cli = execa(
    findFirebase(),
    ['emulators:start', '--only', emulators.join(), '--project', PROJECT_ID],
    {
      cwd: inStack(),
      env: {
        ...functionsEnv,
        METADATA_SERVER_DETECTION: 'none',
        // Otherwise the CLI lists the functions through a server on a random port, open to the network.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '90',
        // Java's optimising compiler costs more than a short run wins back.
        JAVA_TOOL_OPTIONS:
          process.env.JAVA_TOOL_OPTIONS ??
          '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
        NO_UPDATE_NOTIFIER: '1',
        XDG_CONFIG_HOME: inStack(),
        TMPDIR: scratch,
      },
      // Out of Ctrl-C's reach: a second signal makes the CLI quit with Java still running.
      detached: true,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    },
  );

  const log = inStack('emulators.log');
  let isWanted = true;
  atEnd(() => {
    isWanted = false;
    cli.kill('SIGINT');
    return cli;
  });
  cli.then(
    () => isWanted && fail(new Obstacle(`The emulators stopped: see ${log}`)),
  );

  const output = cli.all;
  assert(output);
  output.pipe(createWriteStream(log));
  await new Promise<void>(resolve =>
    createInterface(output).on('line', line => {
      if (line.includes(READY)) {
        resolve();
      } else if (WORTH_SHOWING.test(line)) {
        console.error(line);
      }
    }),
  );
}
