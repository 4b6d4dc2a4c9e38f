import { command, runTool } from '../stack/command';
import { prepareForBrowser } from '../stack/preview';

command(async args => {
  await prepareForBrowser();
  return runTool('playwright', ['test', '--project=screens', ...args]);
});
