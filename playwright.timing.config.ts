import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const launchOptions = baseConfig.use?.launchOptions;

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/timing',
  testIgnore: [],
  timeout: 600_000,
  reporter: 'dot',
  use: {
    ...baseConfig.use,
    launchOptions: {
      ...launchOptions,
      args: [...(launchOptions?.args ?? []), '--js-flags=--jitless'],
    },
  },
});
