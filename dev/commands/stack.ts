import { startLightStack } from '../stack';
import { command, untilInterrupted } from '../stack/command';

command(async () => {
  await startLightStack();
  console.log(`The stack is up, as process ${process.pid}. Tests will use it.`);
  return untilInterrupted();
});
