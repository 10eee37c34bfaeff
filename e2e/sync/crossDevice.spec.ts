import {
  createBookmarkFile,
  createPages,
  getRow,
  openSection,
} from '../phone/phoneActions';
import {
  expect,
  test as baseTest,
  type Phone,
  type Watch,
} from '../support/fixtures';
import {
  addBookmarkOnPhone,
  createAccount,
  signInOnPhone,
  signInOnWatch,
  SYSTEM_KEYBOARD,
} from './accountActions';

const VISIT = { url: 'https://tides.example/', title: 'Tide times' };

/** Both devices are signed in to one account, whose only record is `VISIT`. */
const test = baseTest.extend<{ devices: { watch: Watch; phone: Phone } }>({
  devices: async ({ openWatch, openPhone }, provide) => {
    const credentials = await createAccount();
    const watch = await openWatch({ ...SYSTEM_KEYBOARD, history: [VISIT] });
    await signInOnWatch(watch, credentials);
    const phone = await openPhone();
    await signInOnPhone(phone, credentials);
    await provide({ watch, phone });
  },
});

test('a history entry bookmarked on the watch appears on the phone', async ({
  devices: { watch, phone },
}) => {
  await watch.tapButton('History');
  await watch.swipe('left', watch.getButton(/^Tide times/));
  await watch.tapButton('Bookmark');

  await expect(getRow(phone, 'Tide times')).toBeVisible();
});

test('a bookmark added in flight mode reaches the watch once the phone is online', async ({
  devices: { watch, phone },
}) => {
  await watch.tapButton('Bookmarks');
  await phone.setFlightMode(true);
  await addBookmarkOnPhone(phone, 'Morning news', 'news.example');
  await expect(getRow(phone, 'Morning news')).toBeVisible();
  await expect(phone.getButton('Sync status: Offline')).toBeVisible();
  await expect(watch.getButton(/^Morning news/)).toBeHidden();

  await phone.setFlightMode(false);

  await expect(watch.getButton(/^Morning news/)).toBeVisible();
});

test('both devices still sync after a restart', async ({
  devices: { watch, phone },
}) => {
  await watch.restart();
  await phone.restart();

  await addBookmarkOnPhone(phone, 'Morning news', 'news.example');

  await watch.tapButton('Bookmarks');
  await expect(watch.getButton(/^Morning news/)).toBeVisible();
});

test('a search provider chosen on the phone appears on the watch', async ({
  devices: { watch, phone },
}) => {
  await openSection(phone, 'Settings');
  await phone.tapButton(/^Search with/);
  await phone.tap(phone.page.getByRole('radio', { name: 'Bing' }));

  await expect(watch.getButton('Search with Bing')).toBeVisible();
});

test('a change that follows a large import reaches the watch', async ({
  devices: { watch, phone },
}) => {
  await phone.tapButton('Import bookmarks');
  await phone.pickFile(
    phone.getButton('Choose file'),
    createBookmarkFile(createPages(100)),
  );
  await phone.tapButton('View bookmarks');
  await watch.tapButton('Bookmarks');
  await expect(watch.getButton(/^Page 1\b/)).toBeVisible();

  await phone.swipe('left', getRow(phone, 'Page 1'));

  await expect(watch.getButton(/^Page 1\b/)).toBeHidden();
});
