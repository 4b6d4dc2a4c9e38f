const { availableParallelism } = require('node:os');

const serverTests = '\\.server\\.test\\.ts$';

const everywhere = { modulePathIgnorePatterns: ['<rootDir>/build/'] };

// Stripping types is all that Node needs, and is several times quicker than the app's preset.
const inNode = {
  ...everywhere,
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

module.exports = {
  // The Firestore emulator can hold a lock for 30 seconds.
  testTimeout: 60_000,
  // Server tests mostly wait for the emulator, so even two cores take two workers.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      ...inNode,
      displayName: 'domain',
      testMatch: [
        '<rootDir>/{domain,functions,dev,scripts,bench,__tests__}/**/*.test.ts',
      ],
      testPathIgnorePatterns: [serverTests],
    },
    {
      ...everywhere,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [serverTests],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      // Jest's resolver trips on this package's './*/*' export.
      moduleNameMapper: {
        '^chrono-node/en$': require.resolve('chrono-node/en'),
      },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|react-redux|immer|standard-navigation|@?firebase|@lobehub))',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    },
    {
      ...inNode,
      displayName: 'server',
      testRegex: serverTests,
      resolver: '<rootDir>/jest.server.resolver.js',
      setupFilesAfterEnv: ['<rootDir>/jest.server.setup.js'],
    },
  ],
};
