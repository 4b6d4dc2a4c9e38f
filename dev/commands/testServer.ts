import { emulatorEnv } from '../addresses';
import { ensureLightStack } from '../stack';
import { command, runTool } from '../stack/command';

command(async args => {
  await ensureLightStack();
  return runTool('jest', [...args, '--selectProjects', 'server'], emulatorEnv);
});
