import {
  test as baseTest,
  expect,
  type BrowserContextOptions,
  type CDPSession,
  type Page,
} from '@playwright/test';
import {
  getDevicePath,
  type DeviceName,
  type DeviceParameters,
} from '../../dev/preview/device/deviceControls';
import {
  PHONE_SCREENS,
  WATCH_SCREENS,
  type PhoneScreenName,
  type WatchScreenName,
} from '../../dev/preview/screenSizes';
import { previewHost } from '../../dev/server/environment';
import { createStorageEntries, type Seed } from './createStorageEntries';
import { Phone, Watch, type Device } from './Device';
import { Network } from './Network';

export { expect };
export type { Device, Phone, Watch };

/** Set by a Playwright project or by `test.use`. */
export interface DeviceDefaults {
  watchScreen: WatchScreenName;
  phoneScreen: PhoneScreenName;
  fontScale: number;
}

export interface DeviceOptions extends Seed, Omit<DeviceParameters, 'shape'> {
  /** Runs before the app loads, for example to call `page.clock.install`. */
  preparePage?(page: Page): Promise<unknown>;
}

interface Fixtures {
  network: Network;
  /** Uncaught exceptions. The test fails unless this is empty at its end. */
  pageErrors: Error[];
  createPage(options: BrowserContextOptions): Promise<Page>;
  openWatch(options?: DeviceOptions): Promise<Watch>;
  openPhone(options?: DeviceOptions): Promise<Phone>;
  /** Writes `build/screenshots/<project name>/<name>.png`. */
  captureScreenshot(device: Device, name: string): Promise<void>;
}

const TRANSITION_DURATION_MS = 400;

export const test = baseTest.extend<Fixtures & DeviceDefaults>({
  watchScreen: ['round192', { option: true }],
  phoneScreen: ['medium', { option: true }],
  fontScale: [1, { option: true }],

  network: async ({}, provide) => {
    const network = new Network();
    await provide(network);
    const externalUrls = network.directUrls.filter(
      url => new URL(url).hostname !== previewHost,
    );
    expect(externalUrls, 'requests outside loopback').toEqual([]);
  },

  pageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    const stacks = errors.map(error => error.stack || error.message);
    expect(stacks, 'uncaught page errors').toEqual([]);
  },

  createPage: async ({ browser, network, pageErrors }, provide) => {
    const pages: Page[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      await network.observeContext(context);
      await context.addInitScript(recordOpenedUrls);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
  },

  openWatch: async ({ createPage, watchScreen, fontScale }, provide) => {
    const { shape, ...viewport } = WATCH_SCREENS[watchScreen];
    await provide(async options => {
      const page = await createPage({ viewport });
      await loadDevice(page, 'watch', { shape, fontScale, ...options });
      return new Watch(page, await createSession(page));
    });
  },

  openPhone: async ({ createPage, phoneScreen, fontScale }, provide) => {
    await provide(async options => {
      const page = await createPage({ viewport: PHONE_SCREENS[phoneScreen] });
      await loadDevice(page, 'phone', { fontScale, ...options });
      return new Phone(page, await createSession(page));
    });
  },

  captureScreenshot: async ({}, provide, { project }) => {
    await provide(async ({ page }, name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: `build/screenshots/${project.name}/${name}.png`,
      });
    });
  },
});

/** Runs in the page. A real new tab would leave loopback. */
function recordOpenedUrls(): void {
  window.openedUrls = [];
  window.open = url => {
    window.openedUrls.push(String(url));
    return null;
  };
}

function createSession(page: Page): Promise<CDPSession> {
  return page.context().newCDPSession(page);
}

async function loadDevice(
  page: Page,
  deviceName: DeviceName,
  options: DeviceOptions & DeviceParameters,
): Promise<void> {
  const {
    bookmarks,
    history,
    settings,
    hasSeenLoginTip,
    storageEntries,
    preparePage,
    ...parameters
  } = options;
  const seed = {
    bookmarks,
    history,
    settings,
    hasSeenLoginTip,
    storageEntries,
  };
  await page.addInitScript(entries => {
    window.initialStorageEntries = entries;
  }, createStorageEntries(seed));
  await preparePage?.(page);
  await page.goto(getDevicePath(deviceName, parameters));
  await page.locator('#app').waitFor({ state: 'attached' });
}
