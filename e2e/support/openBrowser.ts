import { expect, type Locator } from '@playwright/test';
import type { DeviceOptions, Watch } from './fixtures';

type OpenWatch = (options?: DeviceOptions) => Promise<Watch>;

/** Opens the watch app and enters `address` on the system keyboard, which takes one step. */
export async function openBrowser(
  openWatch: OpenWatch,
  address: string,
  options: DeviceOptions = {},
): Promise<Watch> {
  const watch = await openWatch({
    hasSystemKeyboard: true,
    ...options,
    settings: { keyboard: 'system', ...options.settings },
  });
  await enterAddress(watch, address);
  return watch;
}

/** Starts on Home. */
export async function enterAddress(
  watch: Watch,
  address: string,
): Promise<void> {
  await watch.tapButton('Search or address');
  await watch.submitSystemKeyboard(address);
}

export function getLink(watch: Watch, name: string): Locator {
  return watch.page.getByRole('link', { name, exact: true });
}

export function getHeading(watch: Watch, name: string): Locator {
  return watch.page.getByRole('heading', { name, exact: true });
}

export async function openSheet(watch: Watch): Promise<void> {
  await watch.tapButton(/page actions$/);
}

export async function tapSheetButton(
  watch: Watch,
  name: string | RegExp,
): Promise<void> {
  await openSheet(watch);
  await watch.tapButton(name);
}

/** Turns the crown until the virtualized list has mounted `target`. */
export async function scrollUntilMounted(
  watch: Watch,
  target: Locator,
): Promise<void> {
  await expect(async () => {
    if (!(await target.isVisible())) {
      await watch.rotateCrown(150);
    }
    await expect(target).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}
