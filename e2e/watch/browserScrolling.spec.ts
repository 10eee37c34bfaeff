import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import {
  getHeading,
  getLink,
  openBrowser,
  scrollUntilMounted,
  tapSheetButton,
} from '../support/openBrowser';

const PAGE_URL = 'https://long.example/';
const ADDRESS_BAR_HEIGHT = 36;
/** High enough that no image, whose size can still change, shows above the link. */
const LINK_TOP = 56;

/** Sections of unequal height, each with an image of undeclared size. */
const LONG_PAGE = `<main><h1>Log</h1><p>Skip to <a href="#day-20">day 20</a> now.</p>${Array.from(
  { length: 30 },
  (_, day) => `<h2 id="day-${day}">Day ${day}</h2>
<p>Open <a href="https://example.org/moon">chart ${day}</a>. ${'Calm sea. '.repeat((day % 5) * 4)}</p>
<img src="https://example.org/sea.png?day=${day}" alt="Sea">`,
).join('')}</main>`;

async function getTop(locator: Locator): Promise<number> {
  return Math.round((await locator.boundingBox())!.y);
}

async function getDistance(locator: Locator, y: number): Promise<number> {
  return Math.abs((await getTop(locator)) - y);
}

test.beforeEach(({ network }) => network.servePage(PAGE_URL, LONG_PAGE));

test('text is readable after one request', async ({ openWatch, network }) => {
  network.servePage(
    /^(?!https:\/\/long\.example\/$)/,
    () => new Promise(() => {}),
  );
  const watch = await openBrowser(openWatch, PAGE_URL);
  await expect(getHeading(watch, 'Log')).toBeInViewport();
  await expect(watch.page.getByRole('progressbar')).toHaveCount(0);
});

test('images load only near the viewport', async ({ openWatch, network }) => {
  const watch = await openBrowser(openWatch, PAGE_URL);
  const getImageUrls = () =>
    network.getRequestedUrls().filter(url => url.includes('sea.png'));
  await expect
    .poll(getImageUrls)
    .toContainEqual(expect.stringMatching(/day=0$/));
  expect(getImageUrls().length).toBeLessThanOrEqual(4);
  await scrollUntilMounted(watch, getHeading(watch, 'Day 6'));
  await expect
    .poll(getImageUrls)
    .toContainEqual(expect.stringMatching(/day=5$/));
});

test('going back restores the scroll position without a request', async ({
  openWatch,
  network,
}) => {
  const watch = await openBrowser(openWatch, PAGE_URL);
  const link = getLink(watch, 'chart 8');
  await scrollUntilMounted(watch, link);
  await expect(async () => {
    await watch.rotateCrown((await getTop(link)) - LINK_TOP);
    expect(await getDistance(link, LINK_TOP)).toBeLessThanOrEqual(1);
  }).toPass();

  await watch.tap(link);
  await expect(getHeading(watch, 'The Moon')).toBeVisible();
  await watch.swipe('right');
  // Rows have fractional offsets, and the browser rounds a scroll position.
  await expect.poll(() => getDistance(link, LINK_TOP)).toBeLessThanOrEqual(2);
  expect(
    network.getRequestedUrls().filter(url => url === PAGE_URL),
  ).toHaveLength(1);
});

test('a fragment link scrolls to its anchor, and a right swipe returns', async ({
  openWatch,
}) => {
  const watch = await openBrowser(openWatch, PAGE_URL);
  await watch.tap(getLink(watch, 'day 20'));
  await expect
    .poll(() => getDistance(getHeading(watch, 'Day 20'), ADDRESS_BAR_HEIGHT))
    .toBeLessThan(12);
  await watch.swipe('right');
  await expect(getHeading(watch, 'Log')).toBeInViewport();
});

test('a long select opens at its selected option', async ({
  openWatch,
  network,
}) => {
  const options = Array.from(
    { length: 5000 },
    (_, index) => `<option${index === 4000 ? ' selected' : ''}>Port ${index}`,
  );
  network.servePage(
    'https://ports.example/',
    `<form><select name="port">${options.join('')}</select></form>`,
  );
  const watch = await openBrowser(openWatch, 'ports.example');
  await watch.tapButton('Choose, Port 4000');
  await expect(
    watch.page.getByRole('radio', { name: 'Port 4000' }),
  ).toBeInViewport();
});

test('reader mode reopens where it was left', async ({ openWatch }) => {
  const watch = await openBrowser(openWatch, 'example.org');
  const title = getHeading(watch, 'Why tides come twice a day');
  await expect(title).toBeInViewport();
  await tapSheetButton(watch, 'Reader mode');
  await expect(watch.page.getByTestId('page-list')).toHaveCount(2);
  await watch.rotateCrown(300);
  await expect(title).not.toBeInViewport();
  await watch.swipe('right');
  await expect(title).toBeInViewport();
  await tapSheetButton(watch, 'Reader mode');
  await expect(watch.page.getByTestId('page-list')).toHaveCount(2);
  await expect(title).not.toBeInViewport();
});
