import { mkdir, readFile, stat } from 'node:fs/promises';
import { relative } from 'node:path';
import { build } from 'esbuild';
import execa from 'execa';
import { command, Obstacle } from '../dev/stack/command';
import { inProject } from '../dev/stack/folders';
import { findLeaks, type Bundle } from './findLeaks';
import { prepareFunctionsBundle } from './functionsBundle';

type Built = Promise<Bundle & { file: string }>;

const inRelease = (...path: string[]) => inProject('build/release', ...path);

const hermesc = inProject(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const runQuietly = (tool: string, args: string[]) =>
  execa(tool, args, { preferLocal: true }).catch(({ stderr, message }) => {
    throw new Obstacle(stderr || message);
  });

async function bundleApp(platform: string): Built {
  const script = inRelease(`${platform}.js`);
  const file = inRelease(`${platform}.hbc`);
  await runQuietly('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
  ]);
  await runQuietly(hermesc, ['-O', '-w', '-emit-binary', '-out', file, script]);
  const { sources } = JSON.parse(await readFile(`${script}.map`, 'utf8'));
  return {
    runsOn: 'phone',
    file,
    sources,
    code: await readFile(script, 'utf8'),
  };
}

async function bundleFunctions(): Built {
  const options = await prepareFunctionsBundle(
    inProject('functions/index.ts'),
    inRelease('functions'),
  );
  const { metafile } = await build({ ...options, metafile: true });
  return {
    runsOn: 'server',
    file: options.outfile,
    sources: Object.keys(metafile.inputs),
    code: await readFile(options.outfile, 'utf8'),
  };
}

const bundlers: Record<string, (name: string) => Built> = {
  functions: bundleFunctions,
  ios: bundleApp,
  android: bundleApp,
};

async function release(name: string) {
  const bundle = await bundlers[name]?.(name);
  if (!bundle) {
    throw new Obstacle(`The bundles are: ${Object.keys(bundlers).join(', ')}.`);
  }
  const leaks = findLeaks(bundle, process.env.GOOGLE_MAPS_API_KEY);
  if (leaks.length > 0) {
    throw new Obstacle(`The ${name} bundle holds ${leaks.join(', ')}.`);
  }
  const { size } = await stat(bundle.file);
  console.log(`${relative('.', bundle.file)}: ${(size / 1e6).toFixed(1)} MB`);
}

command(async names => {
  await mkdir(inRelease(), { recursive: true });
  await Promise.all(
    (names.length > 0 ? names : Object.keys(bundlers)).map(release),
  );
  return true;
});
