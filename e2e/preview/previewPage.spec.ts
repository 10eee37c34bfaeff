import type { FrameLocator, Locator, Page } from '@playwright/test';
import { expect, test as baseTest } from '../support/fixtures';

interface Preview {
  page: Page;
  watchScreen: FrameLocator;
  watchPanel: Locator;
}

const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ createPage }, provide) => {
    const viewport = { width: 1366, height: 820 };
    const page = await createPage({ viewport, hasTouch: false });
    await page.goto('/');
    await provide({
      page,
      watchScreen: page.getByTitle('Watch screen').contentFrame(),
      watchPanel: page.getByRole('region', { name: 'Watch' }),
    });
  },
});

test('the complication on the watch face opens the app', async ({
  preview: { watchScreen, watchPanel },
}) => {
  const field = watchScreen.getByRole('button', { name: 'Search or address' });
  await expect(field).toBeVisible();
  await watchPanel.getByRole('button', { name: 'Crown' }).click();

  await watchScreen.getByRole('button', { name: /^Complication/ }).click();

  await expect(watchScreen.getByRole('region')).toBeHidden();
  await expect(field).toBeVisible();
});

test('a mouse drag over a row goes back without pressing the row', async ({
  preview: { page, watchScreen },
}) => {
  await watchScreen.getByRole('button', { name: 'Settings' }).click();
  const row = watchScreen.getByRole('switch', { name: 'Save history' });
  await row.hover({ position: { x: 40, y: 20 } });
  const box = (await row.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 30, box.y + 20, { steps: 8 });
  await page.mouse.up();

  await watchScreen.getByRole('button', { name: 'Settings' }).click();
  await expect(row).toBeChecked();
});

test("the watch's flight mode switch takes it offline", async ({
  preview: { watchScreen, watchPanel },
}) => {
  await watchScreen.getByRole('button', { name: 'Search or address' }).click();
  await watchScreen.getByRole('button', { name: 'q', exact: true }).click();

  await watchPanel.getByRole('switch', { name: 'Flight mode' }).check();

  await watchScreen.getByRole('button', { name: 'Go', exact: true }).click();
  await expect(watchScreen.getByText("You're offline")).toBeVisible();
});
