import { ensureFullStack, ensureLightStack } from '../stack';
import { command, untilInterrupted } from '../stack/command';

command(async args => {
  await (args.includes('--light') ? ensureLightStack() : ensureFullStack());
  console.log(`The stack is up, as process ${process.pid}. Tests will use it.`);
  return untilInterrupted();
});
