import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { addBookmark } from '../../src/bookmarks/bookmarkThunks';
import { createFaviconCache } from '../../src/favicons/createFaviconCache';
import {
  createFaviconStorage,
  MAX_STORED_ICON_COUNT,
} from '../../src/favicons/createFaviconStorage';
import { clearHistory, recordVisit } from '../../src/history/historyThunks';
import { createTestStore } from '../support/createTestStore';
import { createPng } from './iconFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
const TIDES_URL = 'https://tides.example/';
const NEWS_URL = 'https://news.example/';
const ICONLESS_URL = 'https://iconless.example/';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createCacheContext() {
  const { services, store, dispatch } = await createTestStore();
  for (const url of [TIDES_URL, NEWS_URL]) {
    services.http.setHandler(`${url}favicon.ico`, () => ({
      bytes: createPng(16, 16),
    }));
  }
  await dispatch(addBookmark({ url: TIDES_URL, title: 'Tides' }));
  await dispatch(recordVisit({ url: NEWS_URL, title: 'News' }));
  await dispatch(recordVisit({ url: ICONLESS_URL, title: 'Iconless' }));

  /** Starts a cache, as a new process does, and shows a row for each URL. */
  async function showRows(...urls) {
    const cache = createFaviconCache(services, store);
    urls.forEach(url => cache.subscribe(url, () => {}));
    await jest.runAllTimersAsync();
    return cache;
  }
  return { ...services, dispatch, showRows };
}

it('downloads nothing until a row shows', async () => {
  const { http, showRows } = await createCacheContext();
  await showRows();
  expect(http.requests).toEqual([]);
});

it('downloads once for the rows of one host', async () => {
  const { http, showRows } = await createCacheContext();
  await showRows(TIDES_URL, `${TIDES_URL}today`, `${TIDES_URL}week`);
  expect(http.requests).toHaveLength(1);
});

it('downloads nothing for a host without a record', async () => {
  const { http, showRows } = await createCacheContext();
  await showRows('https://partly-typed.example/');
  expect(http.requests).toEqual([]);
});

it.each([
  [6, 1],
  [8, 2],
])(
  'after %d days, has downloaded the icon %d times',
  async (dayCount, requestCount) => {
    const { http, showRows } = await createCacheContext();
    (await showRows(TIDES_URL)).stop();
    jest.advanceTimersByTime(dayCount * DAY_MS);
    await showRows(TIDES_URL);
    expect(http.requests).toHaveLength(requestCount);
  },
);

it('remembers a failure across a restart', async () => {
  const { http, showRows } = await createCacheContext();
  (await showRows(ICONLESS_URL)).stop();
  const requestCount = http.requests.length;
  await showRows(ICONLESS_URL);
  expect(http.requests).toHaveLength(requestCount);
});

it('downloads a waiting icon when the connection returns', async () => {
  const { connectivity, showRows } = await createCacheContext();
  connectivity.setOnline(false);
  const cache = await showRows(TIDES_URL);
  connectivity.setOnline(true);
  await jest.runAllTimersAsync();
  expect(cache.getIcon(TIDES_URL)).toMatch(/^iVBOR/);
});

it('removes the icons that only history used when history is cleared', async () => {
  const { storage, dispatch, showRows } = await createCacheContext();
  await showRows(TIDES_URL, NEWS_URL, ICONLESS_URL);
  await dispatch(clearHistory());
  await jest.runAllTimersAsync();
  const iconKeys = [...storage.values.keys()].filter(key =>
    key.startsWith('favicon/'),
  );
  expect(iconKeys).toEqual([expect.stringMatching(/tides\.example$/)]);
});

it('keeps the icon of a visible row while many other hosts scroll past', async () => {
  const { showRows } = await createCacheContext();
  const cache = await showRows(TIDES_URL);
  for (let index = 0; index < MAX_STORED_ICON_COUNT; index++) {
    const unsubscribe = cache.subscribe(`https://${index}.example/`, () => {});
    unsubscribe();
  }
  await jest.runAllTimersAsync();
  expect(cache.getIcon(TIDES_URL)).not.toBeNull();
});

it('evicts the oldest icon from a full storage', async () => {
  const iconStorage = createFaviconStorage(createMemoryStorage());
  for (let index = 0; index <= MAX_STORED_ICON_COUNT; index++) {
    await iconStorage.writeIcon(`${index}.example`, {
      pngBase64: 'a',
      fetchedAt: index,
    });
  }
  const icons = [
    await iconStorage.readIcon('0.example'),
    await iconStorage.readIcon('1.example'),
  ];
  expect(icons).toEqual([null, { pngBase64: 'a', fetchedAt: 1 }]);
});
