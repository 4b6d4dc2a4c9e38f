import { writeFile } from 'node:fs/promises';
import { version } from '../../package.json';
import { copyDocuments } from '../sample/documents';
import { fillPhone } from '../sample/fillPhone';
import { fillServer } from '../sample/fillServer';
import type { Sample } from '../sample/Sample';
import { ensureLightStack } from '../stack';
import { atEnd, command, runTool } from '../stack/command';
import { inProject } from '../stack/folders';
import { startTestServer } from '../testing';

/** Places are the bulk of a sample, so its town has few. */
const PLACES = 3;

command(async ([name = version]) => {
  await ensureLightStack();
  const server = await startTestServer({
    services: { sendPush: async () => 'sent' },
  });
  atEnd(server.close);
  const { town } = server.googleStandIn;
  const few = town.listingsAround(server.center).slice(0, PLACES);
  town.listingsAround = () => few;

  const scene = await fillServer(server);
  const spareCounters = await server.db.rateLimits().offset(1).get();
  await Promise.all(spareCounters.docs.map(({ ref }) => ref.delete()));
  const sample: Sample = {
    takenAt: Date.now(),
    userId: scene.maya.uid,
    phone: await fillPhone(server, scene),
    firestore: await copyDocuments(server),
  };

  const file = inProject('__tests__', 'stored', 'samples', `${name}.ts`);
  await writeFile(
    file,
    `// Made by \`npm run sample\`. Users hold data like this, so it is never edited.
import type { Sample } from '../../../dev/sample/Sample';

export default ${JSON.stringify(sample)} satisfies Sample;`,
    { flag: 'wx' },
  );
  return runTool('prettier', ['--write', file]);
});
