const ban = (message, ...group) => ({ group, message });

const devTooling = ban(
  'Nothing that ships imports development tooling.',
  '**/dev/**',
  '**/e2e/**',
  '**/bench/**',
  '**/scripts/**',
);
const firebase = ban(
  'The app talks to Firebase through src/api.',
  'firebase/*',
  '@firebase/*',
);
const serverCode = ban(
  'Server code stays on the server.',
  '**/../functions/**',
  './functions/**',
  'firebase-admin',
  'firebase-functions',
  'node:*',
);
const nativeServices = ban(
  'Only an entry point imports native services; use useServices().',
  '**/services/native',
);
const react = ban(
  'This layer also runs without a screen.',
  'react',
  'react-*',
  '@react-*/*',
);
const appCode = ban('Only the app imports src/.', '**/src/**');
const appCodeButBrand = ban(
  'Of the app, the web pages share only the colours and the mark.',
  '**/src/*',
  '!**/src/theme',
  '**/src/theme/*',
  '!**/src/theme/colors',
  '!**/src/theme/gradients',
  '!**/src/components',
  '**/src/components/*/*',
  '!**/src/components/art/markShape',
);
const layersAbove = ban(
  'Imports run from screens to hooks to src/api, never back.',
  '**/store',
  '**/components',
  '**/screens',
  '**/navigation',
);

const tests = ['*.test.ts', '*.test.tsx', '**/testing/**'];

const layer = (files, ...bans) => ({
  files,
  excludedFiles: tests,
  rules: {
    'no-restricted-imports': ['error', { patterns: [devTooling, ...bans] }],
    'no-restricted-globals': [
      'error',
      { name: '__DEV__', message: 'Hand it in from an entry point.' },
    ],
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-non-null-assertion': 'error',
  },
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['build', 'coverage', 'ios', 'android', 'vendor'],
  // Where two layers match a file, the later one holds.
  overrides: [
    layer(['./index.js'], serverCode),
    layer(['./App.tsx', 'src/**'], serverCode, nativeServices, firebase),
    layer(['src/api/**'], serverCode, nativeServices, react, layersAbove),
    layer(['src/services/**'], serverCode),
    layer(['functions/**'], appCodeButBrand, react, firebase),
    layer(['domain/**'], appCode, react, firebase, serverCode),
    {
      files: ['domain/**'],
      excludedFiles: tests,
      rules: {
        'no-restricted-properties': [
          'error',
          { object: 'Date', property: 'now', message: 'Take the time in.' },
          { object: 'Math', property: 'random', message: 'Take chance in.' },
        ],
      },
    },
    { files: ['*.mjs'], parser: '@typescript-eslint/parser' },
  ],
};
