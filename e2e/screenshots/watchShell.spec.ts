import {
  stallStorageReads,
  throwUncaughtException,
} from '../support/deviceStates';
import { expect, test, type Watch } from '../support/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
const SCROLL_TO_END_DISTANCE = 10_000;

const PAGES = [
  { url: 'https://tides.example/', title: 'Tide times', isFavorite: true },
  {
    url: 'https://transit.example/',
    title: 'Bus departures',
    isFavorite: true,
  },
  { url: 'https://news.example/', title: 'Morning news' },
  {
    url: 'https://subdomain.of.a-long-host-name.example/',
    title: 'A long title that cannot fit on one line of any watch screen',
  },
  {
    url: 'https://arabic.example/',
    title: 'مواقيت المد والجزر في الساحل الشمالي اليوم',
  },
];
const HISTORY = [
  { url: 'https://example.org/', title: 'Why tides come twice a day' },
  {
    url: 'https://html.duckduckgo.com/html/?q=rain%20boots',
    title: 'DuckDuckGo',
  },
  ...PAGES.slice(2).map((page, index) => ({
    ...page,
    visitedAt: Date.now() - (index + 1) * DAY_MS,
  })),
];

/** Waits for the list first, because a list that is still opening ignores the crown. */
async function scrollList(watch: Watch, distance: number): Promise<void> {
  await watch.page.getByTestId('list').last().scrollIntoViewIfNeeded();
  await watch.rotateCrown(distance);
}

test('Home and the provider picker', async ({
  openWatch,
  captureScreenshot,
}) => {
  const watch = await openWatch();
  await expect(watch.getButton('Search or address')).toBeVisible();
  await captureScreenshot(watch, 'home');
  await watch.tapButton(/^Search with/);
  await captureScreenshot(watch, 'providers');
  await scrollList(watch, 770);
  await captureScreenshot(watch, 'providers-need-javascript');
  await scrollList(watch, SCROLL_TO_END_DISTANCE);
  await watch.tap(watch.page.getByRole('radio', { name: 'OpenStreetMap' }));
  await captureScreenshot(watch, 'home-long-provider');
  await watch.tapButton(/^Search with/);
  await captureScreenshot(watch, 'providers-selected');
});

test('empty lists', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch();
  await watch.tapButton('Bookmarks');
  await captureScreenshot(watch, 'bookmarks-empty');
  await watch.pressBackButton();
  await watch.tapButton('History');
  await captureScreenshot(watch, 'history-empty');
});

test('Bookmarks', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch({ bookmarks: PAGES });
  await watch.tapButton('Bookmarks');
  await captureScreenshot(watch, 'bookmarks');
  await watch.swipe('left', watch.getButton(/^Tide times/));
  await captureScreenshot(watch, 'bookmarks-swiped');
  await watch.tapButton('Delete');
  await captureScreenshot(watch, 'bookmarks-undo');
  await watch.tapButton('Undo');
  await scrollList(watch, SCROLL_TO_END_DISTANCE);
  await captureScreenshot(watch, 'bookmarks-end');
});

test('History', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch({ history: HISTORY });
  await watch.tapButton('History');
  await captureScreenshot(watch, 'history');
  await watch.swipe('left', watch.getButton(/^Why tides/));
  await captureScreenshot(watch, 'history-swiped');
  await scrollList(watch, SCROLL_TO_END_DISTANCE);
  await captureScreenshot(watch, 'history-end');
  await watch.tapButton('Clear all');
  await captureScreenshot(watch, 'history-clear');
  await watch.tapButton('Clear all');
  await captureScreenshot(watch, 'history-cleared');
});

test('Settings', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch({
    bookmarks: PAGES,
    settings: { imagesEnabled: false },
  });
  await watch.tapButton('Settings');
  await captureScreenshot(watch, 'settings');
  await scrollList(watch, SCROLL_TO_END_DISTANCE);
  await captureScreenshot(watch, 'settings-end');
  for (const [label, name] of [
    [/^Text size/, 'text-size'],
    [/^Watch face/, 'watch-face'],
    [/^Keyboard/, 'keyboard'],
  ] as const) {
    await watch.tapButton(label);
    await captureScreenshot(watch, `settings-${name}`);
    await watch.pressBackButton();
  }
});

test('failed write', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch();
  await watch.tapButton('Settings');
  await watch.setStorageFailure('write');
  await watch.tap(watch.page.getByRole('switch', { name: 'Save history' }));
  await scrollList(watch, -SCROLL_TO_END_DISTANCE);
  await captureScreenshot(watch, 'write-failed-toast');
  await expect(watch.getButton('Retry')).toBeHidden();
  await captureScreenshot(watch, 'write-failed-settings');
  await watch.pressBackButton();
  await captureScreenshot(watch, 'write-failed-home');
});

test('failed read', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch({ storageFailure: 'read' });
  await expect(watch.getButton('Retry')).toBeVisible();
  await captureScreenshot(watch, 'recovery');
});

test('start-up', async ({ openWatch, captureScreenshot }) => {
  const loadingWatch = await openWatch({ preparePage: stallStorageReads });
  await captureScreenshot(loadingWatch, 'loading');
  const outdatedWatch = await openWatch({
    storageEntries: { formatVersion: '999' },
  });
  await captureScreenshot(outdatedWatch, 'recovery-newer-format');
});

test('uncaught exception', async ({
  openWatch,
  pageErrors,
  captureScreenshot,
}) => {
  const watch = await openWatch();
  await expect(watch.getButton('Search or address')).toBeVisible();
  await throwUncaughtException(watch, pageErrors);
  await captureScreenshot(watch, 'recovery-exception');
});
