import {
  addBookmark,
  deleteBookmark,
  editBookmark,
  toggleFavorite,
  writeBookmarks,
} from '../../src/bookmarks/bookmarkThunks';
import { recordVisit } from '../../src/history/historyThunks';
import { selectSettings } from '../../src/settings/settingsSelectors';
import { updateSettings } from '../../src/settings/updateSettings';
import { retryFailedWrite } from '../../src/store/createStore';
import {
  selectSyncStatus,
  selectUnsentChangeCount,
} from '../../src/sync/syncSelectors';
import {
  createBookmarkRecord,
  createPage,
  DAY_MS,
  getTitles,
  MINUTE_MS,
} from '../support/createRecords';
import {
  dispatchWithSkew,
  startAccount,
  startDevicePair,
  waitForStatus,
  waitForSync,
} from './support/devices';
import { waitUntil } from './support/waitUntil';

async function startPairWithBookmark() {
  const pair = await startDevicePair();
  await pair.phone.dispatch(addBookmark(createPage('original')));
  await waitForSync(pair.phone, pair.watch);
  return { ...pair, bookmark: pair.phone.getBookmarks()[0] };
}

describe('local write', () => {
  it('carries a bookmark, a visit and a setting to the other device', async () => {
    const { phone, watch } = await startDevicePair();

    await watch.dispatch(addBookmark(createPage('tides')));
    await watch.dispatch(recordVisit(createPage('news')));
    await watch.dispatch(updateSettings({ textScale: 1.2 }));
    await waitForSync(phone, watch);

    expect(getTitles(phone.getBookmarks())).toEqual(['tides']);
    expect(getTitles(phone.getHistory())).toEqual(['news']);
    expect(phone.select(selectSettings).textScale).toBe(1.2);
  });

  it('queues an offline change until the connection returns', async () => {
    const { phone, watch, server } = await startDevicePair();
    phone.setOnline(false);

    await phone.dispatch(addBookmark(createPage('tides')));
    expect(phone.select(selectSyncStatus)).toBe('offline');
    expect(phone.select(selectUnsentChangeCount)).toBe(1);
    expect(await server.read('bookmarks')).toEqual({});

    phone.setOnline(true);
    await waitForSync(phone, watch);
    expect(getTitles(watch.getBookmarks())).toEqual(['tides']);
  });

  it('pushes a queue that a restart interrupted', async () => {
    const { phone, watch } = await startDevicePair();
    phone.setOnline(false);
    await phone.dispatch(addBookmark(createPage('tides')));

    await phone.restart();
    phone.setOnline(true);
    await waitForSync(phone, watch);

    expect(getTitles(watch.getBookmarks())).toEqual(['tides']);
  });

  it('pushes a change only once it is in storage', async () => {
    const { phone, server } = await startAccount();
    const setMany = jest
      .spyOn(phone.services.storage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));

    await phone.dispatch(addBookmark(createPage('tides')));
    await waitForStatus(phone, 'error');
    expect(await server.read('bookmarks')).toEqual({});

    setMany.mockRestore();
    await phone.dispatch(retryFailedWrite());
    await waitForSync(phone);
    expect(getTitles(Object.values(await server.read('bookmarks')))).toEqual([
      'tides',
    ]);
  });

  it('keeps an edit made while its previous version is in flight', async () => {
    const { phone, watch, bookmark } = await startPairWithBookmark();
    phone.proxy.pause('responses');
    await phone.dispatch(editBookmark(bookmark, createPage('first')));
    await waitUntil(() =>
      expect(getTitles(watch.getBookmarks())).toEqual(['first']),
    );

    await phone.dispatch(editBookmark(bookmark, createPage('second')));
    phone.proxy.resume();
    await waitForSync(phone, watch);

    expect(getTitles(watch.getBookmarks())).toEqual(['second']);
  });

  it('syncs the longest title and URL that the app accepts', async () => {
    const { phone, watch } = await startDevicePair();
    const url = 'https://example.org/'.padEnd(8192, 'a');

    await phone.dispatch(addBookmark({ url, title: '🌊'.repeat(200) }));
    await waitForSync(phone, watch);

    expect(watch.getBookmarks()).toMatchObject([
      { url, title: '🌊'.repeat(120) },
    ]);
  });

  it('reports offline while the server does not answer, then recovers', async () => {
    const { phone } = await startAccount();
    phone.proxy.pause('requests');

    await phone.dispatch(addBookmark(createPage('tides')));
    await waitForStatus(phone, 'offline');

    phone.proxy.resume();
    await waitForSync(phone);
  });
});

describe('conflict', () => {
  it.each([
    ['first', ['watch', 'phone']],
    ['last', ['phone', 'watch']],
  ])('keeps the later edit when it arrives %s', async (_, arrivalOrder) => {
    const pair = await startPairWithBookmark();
    const { phone, watch, bookmark } = pair;
    phone.setOnline(false);
    watch.setOnline(false);
    await phone.dispatch(editBookmark(bookmark, createPage('earlier')));
    await dispatchWithSkew(
      watch,
      MINUTE_MS,
      editBookmark(bookmark, createPage('later')),
    );

    for (const deviceName of arrivalOrder) {
      pair[deviceName].setOnline(true);
      await waitForSync(pair[deviceName]);
    }
    await waitForSync(phone, watch);

    expect(getTitles(phone.getBookmarks())).toEqual(['later']);
  });

  it("keeps the server's copy on a tie", async () => {
    const { phone, watch, bookmark } = await startPairWithBookmark();
    const updatedAt = bookmark.updatedAt + 1;
    watch.setOnline(false);
    await watch.dispatch(
      writeBookmarks([{ ...bookmark, title: 'local', updatedAt }]),
    );
    await phone.dispatch(
      writeBookmarks([{ ...bookmark, title: 'server', updatedAt }]),
    );
    await waitForSync(phone);

    watch.setOnline(true);
    await waitForSync(phone, watch);

    expect(getTitles(watch.getBookmarks())).toEqual(['server']);
  });

  it('accepts an edit from a device whose clock is behind', async () => {
    const { phone, watch, bookmark } = await startPairWithBookmark();

    await dispatchWithSkew(
      watch,
      -DAY_MS,
      editBookmark(bookmark, createPage('edited')),
    );
    await waitForSync(phone, watch);

    expect(phone.getBookmarks()).toMatchObject([
      { title: 'edited', updatedAt: bookmark.updatedAt + 1 },
    ]);
  });
});

describe('stale write', () => {
  it('does not let a replayed edit restore a deleted bookmark', async () => {
    const { phone, watch, server, bookmark } = await startPairWithBookmark();
    watch.proxy.pause('requests');
    watch.proxy.pause('responses');
    await watch.dispatch(toggleFavorite(bookmark.id));
    await waitForStatus(watch, 'syncing');
    await dispatchWithSkew(phone, MINUTE_MS, deleteBookmark(bookmark.id));
    await waitForSync(phone);

    watch.proxy.resume();
    await waitForSync(phone, watch);

    expect(watch.getBookmarks()).toEqual([]);
    expect((await server.read('bookmarks'))[bookmark.id].deleted).toBe(true);
  });

  it("adopts the server's newer record after a refusal", async () => {
    const { phone, server } = await startAccount();
    await phone.dispatch(writeBookmarks([createBookmarkRecord('a')]));
    await waitForSync(phone);
    await phone.restart();
    await waitForSync(phone);
    // Null sorts before the cursor, so only the read after the refusal finds it.
    const newer = createBookmarkRecord('b', {
      title: 'newer',
      updatedAt: Date.now(),
    });
    await server.write('bookmarks', { b: { ...newer, serverUpdatedAt: null } });

    await phone.dispatch(writeBookmarks([createBookmarkRecord('b')]));
    await waitForSync(phone);

    expect(getTitles(phone.getBookmarks())).toEqual(['a', 'newer']);
  });

  async function startWithRefusedRecord() {
    const pair = await startDevicePair();
    // Its `updatedAt` makes the rules refuse, and it is too malformed to adopt.
    await pair.server.write('bookmarks', { c: { updatedAt: Date.now() } });
    await pair.phone.dispatch(
      writeBookmarks([...'abcde'].map(id => createBookmarkRecord(id))),
    );
    await waitForStatus(pair.phone, 'error');
    return pair;
  }

  it('keeps a refused change queued, and pushes the rest of its batch', async () => {
    const { phone, watch } = await startWithRefusedRecord();

    await waitUntil(() =>
      expect(getTitles(watch.getBookmarks())).toEqual([...'abde']),
    );
    expect(phone.select(selectUnsentChangeCount)).toBe(1);
  });

  it('pushes later changes while one is refused', async () => {
    const { phone, watch } = await startWithRefusedRecord();

    await phone.dispatch(addBookmark(createPage('later')));

    await waitUntil(() =>
      expect(getTitles(watch.getBookmarks())).toContain('later'),
    );
  });

  it('retries a refused change by itself', async () => {
    const { phone, watch, server } = await startWithRefusedRecord();

    await server.delete('bookmarks', 'c');
    await waitForSync(phone, watch);

    expect(getTitles(watch.getBookmarks())).toEqual([...'abcde']);
  });
});
