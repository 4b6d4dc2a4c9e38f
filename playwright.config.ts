import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { SECOND } from './domain';
import { chromiumOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/journeys',
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  expect: { timeout: 20 * SECOND },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 30 * SECOND,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts', timeout: 180 * SECOND },
    {
      name: 'screens',
      testMatch: '*.screens.ts',
      timeout: 360 * SECOND,
      use: {
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
});
