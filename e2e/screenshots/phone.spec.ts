import {
  createBookmarkFile,
  createPages,
  getDragHandle,
  getHeading,
  getInput,
  getRow,
  openSection,
} from '../phone/phoneActions';
import {
  stallStorageReads,
  throwUncaughtException,
} from '../support/deviceStates';
import { expect, test, type Phone } from '../support/fixtures';
import { getPoint } from '../support/Touchscreen';

const DAY_MS = 86_400_000;
const bookmarks = [
  { url: 'https://tides.example', title: 'Tide times', isFavorite: true },
  { url: 'https://transit.example', title: 'Bus departures', isFavorite: true },
  { url: 'https://news.example', title: 'Morning news' },
  { url: 'https://recipes.example', title: 'Ten-minute recipes' },
  { url: 'https://scores.example', title: 'League scores' },
  { url: 'https://weather.example', title: 'Weekend forecast' },
];
const history = [
  { url: 'https://example.org', title: 'Why tides come twice a day' },
  {
    url: 'https://html.duckduckgo.com/html/?q=rain%20boots',
    title: 'rain boots at DuckDuckGo',
  },
  {
    url: 'https://transit.example',
    title: 'Bus departures',
    visitedAt: Date.now() - DAY_MS,
  },
  {
    url: 'https://scores.example/table',
    title: 'League table',
    visitedAt: Date.now() - DAY_MS - 900_000,
  },
  {
    url: 'https://links.example',
    title: 'Places to start',
    visitedAt: Date.now() - 4 * DAY_MS,
  },
];
const unusualPages = [
  {
    url: 'https://timetables.harbour-authority.regional-transport.example',
    title:
      'Ferry timetables, fares and service updates for all harbour crossings',
    isFavorite: true,
  },
  {
    url: 'https://arabic.example',
    title: 'مواعيد المد والجزر في الموانئ لهذا الأسبوع والأسبوع القادم',
  },
  { url: 'https://hebrew.example', title: 'תחזית מזג האוויר' },
  { url: 'https://japanese.example', title: '今日の潮見表' },
];

async function scrollToEnd(phone: Phone): Promise<void> {
  const { width, height } = phone.page.viewportSize()!;
  await phone.page.mouse.move(width / 2, height / 2);
  await phone.page.mouse.wheel(0, 10_000);
}

test('bookmarks and drawer', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({
    bookmarks,
    settings: { complicationTarget: 'topFavorite' },
  });
  await expect(phone.getText('Tide times')).toBeVisible();
  await captureScreenshot(phone, 'phone-bookmarks');

  const handle = await getPoint(getDragHandle(phone, 'Morning news'));
  await phone.touchDown(handle);
  await phone.touchMove({ x: handle.x, y: handle.y + 50 });
  await captureScreenshot(phone, 'phone-bookmarks-drag');
  await phone.touchUp();

  const row = await getPoint(getRow(phone, 'Morning news'));
  await phone.touchDown(row);
  await phone.touchMove({ x: row.x - 130, y: row.y });
  await captureScreenshot(phone, 'phone-bookmarks-swipe');
  await phone.touchMove({ x: 0, y: row.y });
  await phone.touchUp();
  await expect(phone.getButton('Undo')).toBeVisible();
  await captureScreenshot(phone, 'phone-bookmarks-undo');
  await phone.tapButton('Undo');

  await phone.tapButton('Open menu');
  await captureScreenshot(phone, 'phone-drawer');
  await phone.pressBackButton();

  await phone.page.getByRole('searchbox').fill('time');
  await captureScreenshot(phone, 'phone-bookmarks-search');
  await phone.page.getByRole('searchbox').fill('lighthouse');
  await captureScreenshot(phone, 'phone-bookmarks-no-results');
});

test('long and right-to-left titles', async ({
  openPhone,
  captureScreenshot,
}) => {
  const phone = await openPhone({
    bookmarks: unusualPages,
    history: unusualPages,
  });
  await captureScreenshot(phone, 'phone-bookmarks-long-titles');
  await openSection(phone, 'History');
  await captureScreenshot(phone, 'phone-history-long-titles');
});

test('empty lists', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({ settings: { historyEnabled: false } });
  await captureScreenshot(phone, 'phone-bookmarks-empty');
  await openSection(phone, 'History');
  await captureScreenshot(phone, 'phone-history-off');
  await phone.tapButton('Turn on history');
  await captureScreenshot(phone, 'phone-history-empty');
});

test('editor', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({ bookmarks });
  await phone.tapButton('Add bookmark');
  await captureScreenshot(phone, 'phone-editor-new');
  await phone.tapButton('Back');
  await phone.tapButton(/^Tide times/);
  await getInput(phone, 'Address').fill('ftp://tides.example');
  await phone.tapButton('Save');
  await captureScreenshot(phone, 'phone-editor-error');
  await phone.tapButton('Back');
  await captureScreenshot(phone, 'phone-editor-discard');
});

test('history', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({ bookmarks, history });
  await openSection(phone, 'History');
  await captureScreenshot(phone, 'phone-history');
  await phone.tapButton('Clear all');
  await captureScreenshot(phone, 'phone-history-clear');
});

test('settings', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({ hasFirebase: true });
  await openSection(phone, 'Settings');
  await captureScreenshot(phone, 'phone-settings');
  await phone.tap(phone.page.getByRole('radio', { name: 'Top favourite' }));
  await phone.tap(phone.page.getByRole('radio', { name: 'Largest' }));
  await captureScreenshot(phone, 'phone-settings-pages');
  await scrollToEnd(phone);
  await captureScreenshot(phone, 'phone-settings-end');
  await phone.tapButton(/^Search with/);
  await captureScreenshot(phone, 'phone-providers');
  await phone
    .getText('Need JavaScript')
    .evaluate(title => title.scrollIntoView());
  await captureScreenshot(phone, 'phone-providers-javascript');
  await phone.tapButton('Back');
  await phone.tapButton('Privacy');
  await captureScreenshot(phone, 'phone-privacy');
  await scrollToEnd(phone);
  await captureScreenshot(phone, 'phone-privacy-end');
});

test('import', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone();
  await phone.tapButton('Import bookmarks');
  await captureScreenshot(phone, 'phone-import');
  await phone.pickFile(phone.getButton('Choose file'), 'PK\u0003\u0004');
  await captureScreenshot(phone, 'phone-import-refused');
  const pages = [
    ...createPages(1200),
    ...createPages(3),
    { url: 'ftp://files.example', title: 'Files' },
  ];
  await phone.pickFile(
    phone.getButton('Choose another file'),
    createBookmarkFile(pages),
  );
  await expect(getHeading(phone, '1,200 bookmarks added')).toBeVisible();
  await captureScreenshot(phone, 'phone-import-result');
});

test('import progress', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({ preparePage: page => page.clock.install() });
  await phone.tapButton('Import bookmarks');
  await phone.getButton('Choose file').click({ trial: true });
  await phone.page.clock.pauseAt(Date.now() + 60_000);
  await phone.pickFile(
    phone.getButton('Choose file'),
    createBookmarkFile(createPages(5000)),
  );
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot(phone, 'phone-import-progress');
});

test('storage failures', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({ bookmarks, storageFailure: 'read' });
  await captureScreenshot(phone, 'phone-recovery');
  await phone.setStorageFailure('write');
  await phone.tapButton('Retry');
  await phone.tapButton('Add to favourites: Morning news');
  await captureScreenshot(phone, 'phone-write-failed');
});

test('start-up', async ({ openPhone, captureScreenshot }) => {
  const loadingPhone = await openPhone({ preparePage: stallStorageReads });
  await captureScreenshot(loadingPhone, 'phone-loading');
  const outdatedPhone = await openPhone({
    storageEntries: { formatVersion: '999' },
  });
  await captureScreenshot(outdatedPhone, 'phone-recovery-newer-format');
});

test('uncaught exception', async ({
  openPhone,
  pageErrors,
  captureScreenshot,
}) => {
  const phone = await openPhone();
  await expect(phone.getButton('Add bookmark')).toBeVisible();
  await throwUncaughtException(phone, pageErrors);
  await captureScreenshot(phone, 'phone-recovery-exception');
});
