import { once } from 'es-toolkit';
import execa from 'execa';

/** Something the developer can put right, told in one line with no stack trace. */
export class Obstacle extends Error {}

const cleanUps: (() => unknown)[] = [];

/** Runs when the command ends, however it ends. The last thing started is stopped first. */
export const atEnd = (cleanUp: () => unknown) => cleanUps.unshift(cleanUp);

const end = once(async (exitCode: number) => {
  for (const cleanUp of cleanUps) {
    await Promise.resolve().then(cleanUp).catch(console.error);
  }
  process.exit(exitCode);
});

export function fail(error: unknown) {
  console.error(error instanceof Obstacle ? error.message : error);
  return end(1);
}

/** Runs the body of an npm script, which resolves with whether it succeeded. */
export function command(run: (args: string[]) => Promise<boolean>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => end(130));
  }
  process.once('uncaughtException', fail);
  run(process.argv.slice(2)).then(passed => end(passed ? 0 : 1), fail);
}

export const untilInterrupted = () => new Promise<never>(() => {});

/** Runs one of the project's tools in this terminal, and says whether it succeeded. */
export async function runTool(
  tool: string,
  args: string[],
  env: Record<string, string> = {},
) {
  const { failed } = await execa(tool, args, {
    env,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  return !failed;
}
