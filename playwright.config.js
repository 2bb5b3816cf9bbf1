import { defineConfig } from '@playwright/test';

// These run against the build that `npm test` last exported.
export default defineConfig({
  testDir: '__tests__/acceptance',
  testMatch: '*.spec.js',
  globalSetup: './__tests__/support/emulatorSetup.js',
  outputDir: '.cache/browser-tests',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
});
