import { expect, test } from '../support/fixtures';
import {
  enterAddress,
  getHeading,
  getLink,
  openBrowser,
  scrollUntilMounted,
  tapSheetButton,
} from '../support/openBrowser';
import { submitText } from '../support/typeOnKeyboard';
import { SEARCH_PROVIDERS } from '../../src/url/searchProviders';

const ARTICLE_TITLE = 'Why tides come twice a day';

test('a typed address loads and leaves one history row', async ({
  openWatch,
  network,
}) => {
  const watch = await openWatch({ hasSeenLoginTip: false });
  await watch.tapButton('Search or address');
  await submitText(watch, 'example.org');
  await expect(getHeading(watch, ARTICLE_TITLE)).toBeVisible();
  expect(network.getRequestedUrls()[0]).toBe('https://example.org/');

  await tapSheetButton(watch, 'Close');
  await watch.tapButton('History');
  await expect(watch.getButton(/\d\d:\d\d/)).toHaveText([
    new RegExp(ARTICLE_TITLE),
  ]);
});

test('a search uses the chosen provider', async ({ openWatch, network }) => {
  const provider = SEARCH_PROVIDERS[2];
  const searchUrl = provider.queryTemplate.replace('{q}', 'rain%20boots');
  network.servePage(searchUrl, '<h1>Results</h1>');
  const watch = await openWatch({
    settings: { searchProviderId: provider.id },
  });
  await watch.tapButton('Search or address');
  await submitText(watch, 'rain boots');
  await expect(getHeading(watch, 'Results')).toBeVisible();
  expect(network.getRequestedUrls()[0]).toBe(searchUrl);
});

test('swipes go back and forward', async ({ openWatch }) => {
  const watch = await openBrowser(openWatch, 'example.org');
  await watch.tap(getLink(watch, 'Moon'));
  await expect(getHeading(watch, 'The Moon')).toBeVisible();
  await watch.swipe('right');
  await expect(getHeading(watch, ARTICLE_TITLE)).toBeVisible();
  await watch.swipe('left');
  await expect(getHeading(watch, 'The Moon')).toBeVisible();
});

test('a cookie is gone after Close', async ({ openWatch }) => {
  const watch = await openBrowser(openWatch, 'cookie.example');
  await watch.tapButton('Sign in');
  await expect(watch.getText('You are signed in')).toBeVisible();
  await tapSheetButton(watch, 'Close');
  await enterAddress(watch, 'cookie.example');
  await expect(watch.getText('You are signed out')).toBeVisible();
});

test('a form posts what was entered and chosen', async ({
  openWatch,
  network,
}) => {
  const watch = await openBrowser(openWatch, 'form.example');
  await watch.tapButton('Name');
  await watch.submitSystemKeyboard('Ada');
  await watch.tapButton(/^Sailing/);
  await watch.tap(watch.page.getByRole('radio', { name: '12:15' }));
  await scrollUntilMounted(watch, watch.getButton('Book'));
  await watch.tap(watch.page.getByRole('checkbox', { name: 'Bicycle' }));
  await watch.tapButton('Book');
  await expect(getHeading(watch, 'Ferry booked')).toBeVisible();
  expect(network.requests.flatMap(({ formBody }) => formBody ?? [])).toEqual([
    'Route=North+Harbour&Name=Ada&Sailing=12%3A15&Ticket=Single&Bicycle=Yes',
  ]);
});

test('reader mode toggles without requesting the page again', async ({
  openWatch,
  network,
}) => {
  const paragraph = `<p>${'The Moon pulls on the ocean, and the water follows it. '.repeat(8)}</p>`;
  network.servePage(
    'https://news.example/tides',
    `<title>Tides</title><meta name="author" content="Harbour Office"><nav><a href="/">Home</a></nav><article><h1>Tides</h1>${paragraph.repeat(5)}</article>`,
  );
  const watch = await openBrowser(openWatch, 'news.example/tides');
  await expect(watch.getButton('Menu')).toBeVisible();
  await tapSheetButton(watch, 'Reader mode');
  await expect(watch.getText('Harbour Office')).toBeVisible();
  await tapSheetButton(watch, 'Full page');
  await expect(watch.getButton('Menu')).toBeVisible();
  expect(
    network.getRequestedUrls().filter(url => url.endsWith('/tides')),
  ).toHaveLength(1);
});
