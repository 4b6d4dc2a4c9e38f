import { hash } from 'node:crypto';
import babel from '@babel/core';
import cacache from 'cacache';
import manifest from '../../package.json' with { type: 'json' };

const CACHE = 'node_modules/.cache/worklets';
const version = manifest.dependencies['react-native-worklets'];
const animated =
  /react-native-(reanimated|worklets|gesture-handler|sortables)|'worklet'/;

async function compile(source, filename, key) {
  const { code, map } = await babel.transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    presets: ['@babel/preset-typescript'],
    plugins: ['@babel/plugin-syntax-jsx', 'react-native-worklets/plugin'],
  });
  await cacache.put(CACHE, key, JSON.stringify({ code, map }));
  return { code, map };
}

/** Reanimated needs its Babel plugin in the browser too. That is most of a build's time, so results are kept on disk. */
export const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform(source, id) {
    const [filename] = id.split('?');
    const isAnimated =
      /\.[jt]sx?$/.test(filename) &&
      !filename.includes('/.vite/') &&
      animated.test(filename.includes('node_modules') ? filename : source);
    if (!isAnimated) {
      return null;
    }
    const key = hash(
      'sha256',
      [version, process.env.NODE_ENV, filename, source].join(),
    );
    return cacache.get(CACHE, key).then(
      ({ data }) => JSON.parse(data),
      () => compile(source, filename, key),
    );
  },
};
