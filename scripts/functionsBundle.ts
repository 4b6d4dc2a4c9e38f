import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pick } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';
import { dependencies } from '../package.json';

const installedByFirebase = ['firebase-admin', 'firebase-functions'] as const;

/** Writes the manifest of a folder that Firebase can run, and returns how esbuild should fill it. */
export async function prepareFunctionsBundle(entry: string, folder: string) {
  await mkdir(folder, { recursive: true });
  await writeFile(
    join(folder, 'package.json'),
    JSON.stringify({
      name: 'tallyfork-functions',
      private: true,
      main: 'index.js',
      engines: { node: '22' },
      dependencies: pick(dependencies, installedByFirebase),
    }),
  );
  return {
    entryPoints: [entry],
    outfile: join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    // The emulator runs it on the developer's own Node.
    target: 'node20',
    external: [...installedByFirebase],
  } satisfies BuildOptions;
}
