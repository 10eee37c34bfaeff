import { defineConfig } from '@playwright/test';
import type { DeviceDefaults } from './e2e/support/fixtures';
import baseConfig from './playwright.config';

const WATCH_SCREEN_NAMES = ['round192', 'round227', 'rectangular'] as const;
const PHONE_SCREEN_NAMES = ['small', 'large'] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const FONT_SCALES = [1, 1.3];

/** Every other scenario file captures the watch. */
const PHONE_SCENARIOS = /screenshots\/phone[^/]*\.spec\.ts$/;

const watchProjects = WATCH_SCREEN_NAMES.map(watchScreen => ({
  name: `watch-${watchScreen}`,
  testIgnore: PHONE_SCENARIOS,
  use: { watchScreen },
}));

const phoneProjects = PHONE_SCREEN_NAMES.flatMap(phoneScreen =>
  COLOR_SCHEMES.map(colorScheme => ({
    name: `phone-${phoneScreen}-${colorScheme}`,
    testMatch: PHONE_SCENARIOS,
    use: { phoneScreen, colorScheme },
  })),
);

export default defineConfig<DeviceDefaults>({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testIgnore: [],
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [...watchProjects, ...phoneProjects].flatMap(project =>
    FONT_SCALES.map(fontScale => ({
      ...project,
      name: fontScale === 1 ? project.name : `${project.name}-large-text`,
      use: { ...project.use, fontScale },
    })),
  ),
});
