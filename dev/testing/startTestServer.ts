import { readFileSync } from 'node:fs';
import express from 'express';
import type { Mail } from '../../functions/accounts/services';
import type { ServerServices } from '../../functions/core/server';
import { createSite } from '../../functions/core/site';
import { pages } from '../../functions/features';
import { createGoogleClient } from '../../functions/google/client';
import { origins } from '../addresses';
import { googleAt } from '../functions/googleAt';
import { startGoogleStandIn } from '../google';
import { inProject } from '../stack/folders';
import { serve } from '../stack/serve';
import { callableRoute } from './callable';
import { openServer } from './openServer';
import { freshId } from './people';

interface TestServerOptions {
  google?: Parameters<typeof startGoogleStandIn>[0];
  /** In place of firestore.rules. */
  rules?: string;
  services?: Partial<ServerServices>;
}

async function loadRules(
  projectId: string,
  content = readFileSync(inProject('firestore.rules'), 'utf8'),
) {
  const response = await fetch(
    `${origins.firestore}/emulator/v1/projects/${projectId}:securityRules`,
    {
      method: 'PUT',
      body: JSON.stringify({ rules: { files: [{ content }] } }),
    },
  );
  const report = await response.text();
  if (!response.ok) {
    throw new Error(report);
  }
}

/** A server with a database, a clock, a Google and a mailbox of its own. Its triggers run only when fired. */
export async function startTestServer(options: TestServerOptions = {}) {
  const projectId = `demo-${freshId()}`;
  await loadRules(projectId, options.rules);
  const googleStandIn = await startGoogleStandIn({
    now: (): number => server.now(),
    ...options.google,
  });
  const routes = express();
  const { origin, close: stopServing } = await serve(routes);
  const mail: Mail[] = [];

  const server = openServer(
    { projectId, functionsUrl: origin, linkOrigin: origin },
    {
      google: createGoogleClient(googleAt(googleStandIn)),
      sendMail: async sent => mail.push(sent),
      ...options.services,
    },
  );
  routes.use('/api', callableRoute(server));
  // Cloud Functions parses a body before the site sees it.
  routes.use(express.json(), express.urlencoded(), createSite(server, pages));

  return {
    ...server,
    origin,
    center: googleStandIn.town.center,
    googleStandIn,
    mail,
    mailTo: async (email: string) => mail.filter(({ to }) => to === email),
    async close() {
      stopServing();
      await server.close();
      await googleStandIn.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
