import { expect, test } from '../support/fixtures';
import { openBrowser } from '../support/openBrowser';

const SITE_NAMES = ['tides', 'transit', 'news', 'recipes', 'scores', 'weather'];

for (const name of SITE_NAMES) {
  test(`${name}.example`, async ({ openWatch, captureScreenshot }) => {
    const watch = await openBrowser(openWatch, `${name}.example`);
    await expect(watch.page.getByRole('heading').first()).toBeVisible();
    await captureScreenshot(watch, `site-${name}`);
    await watch.rotateCrown(220);
    await captureScreenshot(watch, `site-${name}-scrolled`);
  });
}
