import { DEFAULT_EMULATOR_HOSTS } from '../../dev/firebase/emulatorSettings';
import { previewOrigin } from '../../dev/server/environment';
import { getRow } from '../phone/phoneActions';
import { expect, test } from '../support/fixtures';
import type { Network } from '../support/Network';
import { openBrowser, tapSheetButton } from '../support/openBrowser';
import { addBookmarkOnPhone, openWatchAccount } from './accountActions';
import { TOUR_SEED, tourPhone, tourWatch } from './screenTours';

const FIREBASE_HOSTS = Object.values(DEFAULT_EMULATOR_HOSTS).sort();
const FAVICON_URL = /^https:\/\/[^/]+\/(favicon\.ico|icon\.png)?$/;
const TOUR_PAGE_URLS = [
  'https://example.org/',
  'https://form.example/',
  'https://html.duckduckgo.com/html/?q=rain%20boots',
  'https://unknown.example/',
];
const ARTICLE_IMAGE_URL = 'https://example.org/bulges.png';

/** The hosts that the browser contacted, apart from the one that serves the apps. */
function getDirectHosts(network: Network): string[] {
  const urls = network.directUrls.filter(url => !url.startsWith(previewOrigin));
  return [...new Set(urls.map(url => new URL(url).host))].sort();
}

/** A favicon request has no cookies and is for a site's icon or root. */
function getNonFaviconUrls(network: Network): string[] {
  return network.requests
    .filter(({ url, cookieJarId }) => cookieJarId || !FAVICON_URL.test(url))
    .map(({ url }) => url);
}

function getRequestedHosts(network: Network): string[] {
  const hosts = network.getRequestedUrls().map(url => new URL(url).host);
  return [...new Set(hosts)];
}

test('the watch requests only pages, their favicons and Firebase', async ({
  openWatch,
  network,
}) => {
  test.slow();
  await tourWatch(await openWatch(TOUR_SEED), async () => {});

  expect(getDirectHosts(network)).toEqual(FIREBASE_HOSTS);
  expect(
    getNonFaviconUrls(network).filter(url => url !== ARTICLE_IMAGE_URL),
  ).toEqual(TOUR_PAGE_URLS);
  const seededHosts = ['tides.example', 'news.example'];
  const visitedHosts = TOUR_PAGE_URLS.map(url => new URL(url).host);
  expect([...seededHosts, ...visitedHosts]).toEqual(
    expect.arrayContaining(getRequestedHosts(network)),
  );
});

test('the phone requests only the favicons of its rows and Firebase', async ({
  openPhone,
  network,
}) => {
  test.slow();
  await tourPhone(await openPhone(TOUR_SEED), async () => {});

  expect(getDirectHosts(network)).toEqual(FIREBASE_HOSTS);
  expect(getNonFaviconUrls(network)).toEqual([]);
  expect(getRequestedHosts(network)).toEqual(['tides.example', 'news.example']);
});

test('without an account, the watch contacts no Firebase host', async ({
  openWatch,
  network,
}) => {
  const watch = await openBrowser(openWatch, 'example.org');
  await expect(watch.getText('Why tides come twice a day')).toBeVisible();
  await tapSheetButton(watch, 'Close');
  await openWatchAccount(watch);
  await watch.tapButton('Sign in');
  await expect(watch.getButton(/^Email/)).toBeVisible();

  expect(getDirectHosts(network)).toEqual([]);
});

test('without an account, the phone contacts no Firebase host', async ({
  openPhone,
  network,
}) => {
  const phone = await openPhone();
  await addBookmarkOnPhone(phone, 'Tide times', 'tides.example');
  await expect(getRow(phone, 'Tide times')).toBeVisible();
  await phone.tapButton('Sync status: Sync off');
  await phone.tapButton('Sign in');
  await expect(phone.getButton('Forgot password?')).toBeVisible();

  expect(getDirectHosts(network)).toEqual([]);
});
