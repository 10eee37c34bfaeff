import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  outputDirectory,
  pageNames,
  previewOrigin,
} from './dev/server/environment';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel warn';

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!path) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  testIgnore: ['screenshots/**', 'timing/**'],
  outputDir: `${outputDirectory}/test-results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewOrigin,
    actionTimeout: 15_000,
    hasTouch: true,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
        '--no-proxy-server',
        // No host name resolves, so a test cannot leave loopback.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
    url: `${previewOrigin}/${pageNames[0]}.html`,
    env: { PREVIEW_INTERNET: 'off', VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
    timeout: 180_000,
  },
});
