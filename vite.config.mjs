import { defineConfig } from 'vite';
import { worklets } from './dev/web/workletsPlugin.mjs';

// Libraries keep their browser builds in .web.js files, and some ship JSX in .js.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: 'dev/web',
  logLevel: 'warn',
  clearScreen: false,
  plugins: [worklets],
  define: {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
    'process.env.TALLYFORK_PORT_OFFSET': JSON.stringify(
      process.env.TALLYFORK_PORT_OFFSET ?? 0,
    ),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  server: {
    strictPort: true,
    warmup: { clientFiles: ['./phone/main.tsx', './panel/main.tsx'] },
  },
  optimizeDeps: {
    entries: ['*.html'],
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      plugins: [worklets],
    },
  },
  build: {
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: 'dev/web/phone.html',
      moduleTypes,
      checks: { pluginTimings: false },
      onLog: (level, log, next) =>
        log.code !== 'MODULE_LEVEL_DIRECTIVE' && next(level, log),
    },
  },
}));
