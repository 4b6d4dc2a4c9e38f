import { setTimeout as pause } from 'node:timers/promises';
import cors from 'cors';
import { noop, pick } from 'es-toolkit';
import { context } from 'esbuild';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { SECOND } from '../../domain';
import { googleOrigins } from '../../functions/google/client';
import { prepareFunctionsBundle } from '../../scripts/functionsBundle';
import { origins, ports, stackAddress } from '../addresses';
import type { DeskState } from '../desk';
import { googleAt } from '../functions/googleAt';
import { sharedClock } from '../functions/sharedClock';
import { startGoogleStandIn } from '../google';
import { startEmulators } from './emulators';
import { inProject, inStack } from './folders';
import { startInbox } from './inbox';
import { pushRelay } from './pushRelay';
import { serve } from './serve';

export interface Restaurants {
  /** An OpenStreetMap extract, in place of the sample town. */
  city?: string;
  photos?: string;
  /** Uses Google itself. */
  apiKey?: string;
}

const SWEEP_EVERY = 3 * SECOND;

async function bundleFunctions() {
  const bundle = await context(
    await prepareFunctionsBundle(
      inProject('dev/functions/index.ts'),
      inStack('functions'),
    ),
  );
  await bundle.rebuild();
  await bundle.watch();
}

const serveDesk = (state: DeskState, onChange: () => void) =>
  serve(
    express()
      .use('/pushes', pushRelay())
      .use(cors({ origin: origins.app }), express.json())
      .get('/', (_request, response) => response.json(state))
      .patch('/', (request, response) => {
        Object.assign(state, request.body);
        onChange();
        response.json(state);
      }),
    ports.desk,
  );

/** Stands in for the link domain, which leads to the `site` function. */
const serveLinkHost = () =>
  serve(
    createProxyMiddleware({ target: `${stackAddress.functionsUrl}/site` }),
    ports.links,
  );

/** Emulators with the dev functions, the Google stand-in, the inbox, the link host and the desk. */
export async function startFullStack({
  city,
  photos,
  apiKey,
}: Restaurants = {}) {
  const clockFile = inStack('clock');
  const clock = sharedClock(clockFile);
  const standIn = await startGoogleStandIn({
    port: ports.google,
    city,
    photos,
    now: clock.now,
  });
  const google = apiKey ? { ...googleOrigins, apiKey } : googleAt(standIn);
  await bundleFunctions();

  const state: DeskState = {
    startedAt: Date.now(),
    mail: await startInbox(),
    restaurants: apiKey ? 'google' : city ? 'city' : 'sample',
    center: standIn.town.center,
    googleStandIn: pick(standIn, ['origin', 'apiKey']),
    clockOffset: 0,
    isGoogleFailing: false,
  };
  function applySettings() {
    clock.setOffset(state.clockOffset);
    standIn.setFault(state.isGoogleFailing ? 'unavailable' : null);
  }
  applySettings();

  await Promise.all([
    serveDesk(state, applySettings),
    serveLinkHost(),
    startEmulators(['auth', 'firestore', 'functions'], {
      TALLYFORK_STACK: JSON.stringify({ clockFile, google }),
    }),
  ]);
  return { google, center: state.center };
}

export async function keepSweeping(): Promise<never> {
  for (;;) {
    // A tick is lost whenever the emulator is loading a new bundle.
    await fetch(`${stackAddress.functionsUrl}/tick`).catch(noop);
    await pause(SWEEP_EVERY);
  }
}
