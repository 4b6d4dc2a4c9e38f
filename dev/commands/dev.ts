import { HOST, origins, ports } from '../addresses';
import { seedStack } from '../seed';
import { checkFullStackCanStart } from '../stack';
import { command, runTool } from '../stack/command';
import { keepSweeping, startFullStack } from '../stack/fullStack';
import { requireFreePorts } from '../stack/prerequisites';
import { eventually } from '../testing/eventually';

async function runStack() {
  const { google, center } = await startFullStack({
    city: process.env.TALLYFORK_CITY,
    photos: process.env.TALLYFORK_PHOTOS,
    apiKey: process.env.GOOGLE_MAPS_API_KEY,
  });
  await seedStack(google, center);
  await eventually(() => fetch(origins.app));
  console.log(`Tallyfork is ready at ${origins.app}`);
  return keepSweeping();
}

command(async () => {
  await checkFullStackCanStart();
  await requireFreePorts(['app']);
  console.log('Starting the emulators and laying the table…');
  return Promise.race([
    runTool('vite', [`--host=${HOST}`, `--port=${ports.app}`]),
    runStack(),
  ]);
});
