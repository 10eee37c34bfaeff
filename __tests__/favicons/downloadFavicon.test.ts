import { createFakeHttpClient } from '../../dev/fakes/createFakeHttpClient';
import { downloadFavicon } from '../../src/favicons/downloadFavicon';
import { createPng } from './iconFixtures';

const PAGE_URL = 'https://example.org/a/b.html';
const DEFAULT_ICON_URL = 'https://example.org/favicon.ico';
const LINKED_ICON_URL = 'https://cdn.example.org/icon.png';

function createSite(iconUrl) {
  const http = createFakeHttpClient();
  http.setHandler(iconUrl, () => ({ bytes: createPng(16, 16) }));
  return {
    http,
    getRequestedUrls: () => http.requests.map(request => request.url),
  };
}

it("prefers the page's icon link", async () => {
  const { http, getRequestedUrls } = createSite(LINKED_ICON_URL);
  await downloadFavicon(http, PAGE_URL, [LINKED_ICON_URL]);
  expect(getRequestedUrls()).toEqual([LINKED_ICON_URL]);
});

it('requests /favicon.ico at the root for a page without an icon link', async () => {
  const { http, getRequestedUrls } = createSite(DEFAULT_ICON_URL);
  await downloadFavicon(http, PAGE_URL, []);
  expect(getRequestedUrls()).toEqual([DEFAULT_ICON_URL]);
});

it('falls through a link that returns an error page', async () => {
  const { http } = createSite(DEFAULT_ICON_URL);
  http.setPage(LINKED_ICON_URL, '<h1>Not found</h1>');
  expect(await downloadFavicon(http, PAGE_URL, [LINKED_ICON_URL])).toMatch(
    /^iVBOR/,
  );
});

it('requests neither SVG links nor other schemes', async () => {
  const { http, getRequestedUrls } = createSite(DEFAULT_ICON_URL);
  await downloadFavicon(http, PAGE_URL, [
    'https://example.org/i.svg?v=2',
    'file:///i.png',
  ]);
  expect(getRequestedUrls()).toEqual([DEFAULT_ICON_URL]);
});

it('reads the root, never the visited URL, when no page was loaded', async () => {
  const { http, getRequestedUrls } = createSite(LINKED_ICON_URL);
  http.setPage(
    'https://example.org/',
    '<link rel="Shortcut Icon" href="//cdn.example.org/icon.png">',
  );
  await downloadFavicon(http, PAGE_URL, undefined);
  expect(getRequestedUrls()).toEqual([
    DEFAULT_ICON_URL,
    'https://example.org/',
    LINKED_ICON_URL,
  ]);
});

it('sends no cookies', async () => {
  const { http } = createSite(LINKED_ICON_URL);
  await downloadFavicon(http, PAGE_URL, undefined);
  expect(http.requests.map(request => request.withCookies)).toEqual([
    false,
    false,
  ]);
});
