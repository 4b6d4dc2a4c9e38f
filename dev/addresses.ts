import { mapValues } from 'es-toolkit';

export const PROJECT_ID = 'demo-tallyfork';
export const HOST = '127.0.0.1';

export const portOffset = Number(process.env.TALLYFORK_PORT_OFFSET ?? 0);

// No two end in the same two digits, so stacks whose offsets are hundreds apart never meet.
export const ports = mapValues(
  {
    app: 5173,
    preview: 5174,
    firestore: 8080,
    auth: 9099,
    functions: 5001,
    hub: 4410,
    logging: 4411,
    websocket: 4412,
    eventarc: 4413,
    tasks: 4414,
    google: 4420,
    smtp: 4425,
    desk: 4430,
    links: 4431,
  },
  port => port + portOffset,
);

export type PortName = keyof typeof ports;

export const origins = mapValues(ports, port => `http://${HOST}:${port}`);

/** What a phone needs in order to find one server. */
export interface ServerAddress {
  projectId: string;
  functionsUrl: string;
  linkOrigin: string;
}

export const stackAddress: ServerAddress = {
  projectId: PROJECT_ID,
  functionsUrl: `${origins.functions}/${PROJECT_ID}/us-central1`,
  linkOrigin: origins.links,
};

/** Points Firebase's server libraries at the emulators, and keeps them from looking for a cloud around them. */
export const emulatorEnv = {
  METADATA_SERVER_DETECTION: 'none',
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
};

/** Where the dev functions leave a phone's pushes, and the phone collects them. */
export const pushesUrl = (token: string) =>
  `${origins.desk}/pushes/${encodeURIComponent(token)}`;
