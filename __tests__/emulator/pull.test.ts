import { setTimeout as sleep } from 'node:timers/promises';
import { Timestamp } from 'firebase/firestore';
import {
  addBookmark,
  deleteBookmark,
  toggleFavorite,
  writeBookmarks,
} from '../../src/bookmarks/bookmarkThunks';
import { writeHistory } from '../../src/history/historyThunks';
import { indexById } from '../../src/store/createRecordSlice';
import { MAX_RESULT_COUNT } from '../../src/sync/listenToChanges';
import { PULL_PAGE_SIZE, pullAllRecords } from '../../src/sync/pull';
import { selectLastSyncAt } from '../../src/sync/syncSelectors';
import { updateProgress } from '../../src/sync/syncSlice';
import {
  createBookmarkRecord,
  createHistoryRecords,
  createPage,
  DAY_MS,
  getTitles,
  MINUTE_MS,
} from '../support/createRecords';
import { createTestStore } from '../support/createTestStore';
import { getStoredRecords } from '../support/getStoredRecords';
import {
  dispatchWithSkew,
  startAccount,
  startDevicePair,
  startSignedInDevice,
  waitForStatus,
  waitForSync,
} from './support/devices';
import { waitUntil } from './support/waitUntil';

function setLastSyncAge(device, dayCount) {
  device.dispatch(
    updateProgress({ lastSyncAt: Date.now() - dayCount * DAY_MS }),
  );
}

describe('pull', () => {
  it('gives a new device every record', async () => {
    const { credentials, server } = await startAccount();
    await server.write('bookmarks', { a: createBookmarkRecord('a') });
    await server.write('history', indexById(createHistoryRecords(3)));

    const watch = await startSignedInDevice(credentials);

    expect(getTitles(watch.getBookmarks())).toEqual(['a']);
    expect(watch.getHistory()).toHaveLength(3);
    expect(watch.select(selectLastSyncAt)).not.toBeNull();
  });

  it('comes before the push, so a superseded change is never sent', async () => {
    const { phone, watch } = await startDevicePair();
    await phone.dispatch(writeBookmarks([createBookmarkRecord('a')]));
    await waitForSync(phone, watch);
    watch.setOnline(false);
    await watch.dispatch(toggleFavorite('a'));
    await dispatchWithSkew(phone, MINUTE_MS, deleteBookmark('a'));
    await waitForSync(phone);

    watch.setOnline(true);
    await waitForSync(phone, watch);

    expect(watch.proxy.countOccurrences('requests', 'isFavorite')).toBe(0);
  });

  it('misses no write while a full listener restarts', async () => {
    const { phone, watch } = await startDevicePair();
    const entries = createHistoryRecords(MAX_RESULT_COUNT * 3);

    for (const entry of entries) {
      await phone.dispatch(writeHistory([entry]));
      await sleep(10);
    }
    await waitForSync(phone, watch);

    expect(watch.getHistory()).toHaveLength(entries.length);
  });

  it('downloads only changed documents after a restart', async () => {
    const { phone, watch } = await startDevicePair();
    await phone.dispatch(writeHistory(createHistoryRecords(20, 'old')));
    await waitForSync(phone, watch);
    watch.setOnline(false);
    await phone.dispatch(writeHistory(createHistoryRecords(2, 'new')));
    await waitForSync(phone);

    await watch.restart();
    watch.proxy.resetCounts();
    watch.setOnline(true);
    await waitForSync(phone, watch);

    expect(watch.proxy.countOccurrences('responses', 'visitedAt')).toBe(2);
  });

  it('downloads no unchanged document after more commits than the cursor lists', async () => {
    const { phone, server } = await startAccount();
    const entries = createHistoryRecords(12).map(entry => ({
      ...entry,
      serverUpdatedAt: Timestamp.fromMillis(entry.visitedAt),
    }));
    await server.write('history', indexById(entries));
    await waitUntil(() => expect(phone.getHistory()).toHaveLength(12));
    phone.proxy.resetCounts();

    await phone.restart();
    await waitForSync(phone);

    expect(phone.proxy.countOccurrences('responses', 'visitedAt')).toBe(0);
  });

  it('downloads a write that commits after one with a later timestamp', async () => {
    const { phone, server } = await startAccount();
    await server.write('bookmarks', { a: createBookmarkRecord('a') });
    await waitUntil(() => expect(phone.getBookmarks()).toHaveLength(1));
    phone.setOnline(false);
    const serverUpdatedAt = Timestamp.fromMillis(Date.now() - MINUTE_MS);
    await server.write('bookmarks', {
      b: createBookmarkRecord('b', { serverUpdatedAt }),
    });

    phone.setOnline(true);
    await waitForSync(phone);

    expect(getTitles(phone.getBookmarks())).toEqual(['a', 'b']);
  });

  it('does not count an unconfirmed write as a sync', async () => {
    const { phone } = await startAccount();
    const lastSyncAt = phone.select(selectLastSyncAt);
    phone.proxy.pause('responses');

    await phone.dispatch(addBookmark(createPage('tides')));
    await waitForStatus(phone, 'syncing');
    await sleep(100);

    expect(phone.select(selectLastSyncAt)).toBe(lastSyncAt);
  });

  it('downloads again the records that never reached storage', async () => {
    const { phone, watch } = await startDevicePair();
    const setMany = jest
      .spyOn(watch.services.storage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));
    await phone.dispatch(addBookmark(createPage('tides')));
    await waitForSync(phone, watch);
    watch.setOnline(false);
    await watch.restart();
    expect(watch.getBookmarks()).toEqual([]);

    setMany.mockRestore();
    watch.setOnline(true);
    await waitForSync(phone, watch);

    expect(getTitles(watch.getBookmarks())).toEqual(['tides']);
  });

  it('skips malformed documents and keeps syncing', async () => {
    const { credentials, phone, server } = await startAccount();
    await server.write('settings', { main: { keyboard: 7 }, unknown: {} });
    await server.write('bookmarks', {
      empty: {},
      script: createBookmarkRecord('script', { url: 'data:text/html,x' }),
      time: createBookmarkRecord('time', {
        updatedAt: 'now',
        serverUpdatedAt: 'now',
      }),
      valid: createBookmarkRecord('valid'),
    });
    const watch = await startSignedInDevice(credentials);
    await waitForSync(phone, watch);

    await watch.dispatch(addBookmark(createPage('later')));
    await waitForSync(phone, watch);

    expect(getTitles(phone.getBookmarks())).toEqual(['valid', 'later']);
  });
});

describe('full pull of two pages', () => {
  async function pullTwoPages() {
    const { phone, server } = await startAccount();
    const entries = createHistoryRecords(PULL_PAGE_SIZE + 1);
    await server.write('history', indexById(entries));
    const { auth, firestore } = await phone.services.loadFirebase();
    const connection = {
      store: (await createTestStore()).store,
      firestore,
      uid: auth.currentUser.uid,
      signal: new AbortController().signal,
      reportStatus: jest.fn(),
    };
    await pullAllRecords(connection);
    return connection;
  }

  it('reads both, although their documents share a timestamp', async () => {
    const { store } = await pullTwoPages();

    expect(
      Object.keys(getStoredRecords(store.getState().history)),
    ).toHaveLength(PULL_PAGE_SIZE + 1);
  });

  it('reports progress between them, so a slow link is not shown as offline', async () => {
    const { reportStatus } = await pullTwoPages();

    expect(reportStatus.mock.calls).toEqual([['syncing']]);
  });
});

describe('expired cursor', () => {
  /** The watch, offline, has an edit of a bookmark that the server has since purged. */
  async function startWithPurgedRecord() {
    const { phone: watch, server } = await startAccount();
    await watch.dispatch(
      writeBookmarks([
        createBookmarkRecord('kept'),
        createBookmarkRecord('purged'),
      ]),
    );
    await waitForSync(watch);
    watch.setOnline(false);
    await server.delete('bookmarks', 'purged');
    await watch.dispatch(toggleFavorite('purged'));
    return { watch, server };
  }

  it('drops a purged record and its queued edit after 25 days', async () => {
    const { watch, server } = await startWithPurgedRecord();
    setLastSyncAge(watch, 25);

    watch.setOnline(true);
    await waitForSync(watch);

    expect(getTitles(watch.getBookmarks())).toEqual(['kept']);
    expect(Object.keys(await server.read('bookmarks'))).toEqual(['kept']);
  });

  it('keeps a record that the server never held', async () => {
    const { watch } = await startWithPurgedRecord();
    await watch.dispatch(addBookmark(createPage('unsent')));
    setLastSyncAge(watch, 25);

    watch.setOnline(true);
    await waitForSync(watch);

    expect(getTitles(watch.getBookmarks())).toEqual(['kept', 'unsent']);
  });

  it('still uses the cursor after 24 days', async () => {
    const { phone, watch } = await startDevicePair();
    await phone.dispatch(addBookmark(createPage('tides')));
    await waitForSync(phone, watch);
    watch.setOnline(false);
    setLastSyncAge(watch, 24);
    watch.proxy.resetCounts();

    watch.setOnline(true);
    await waitForSync(watch);

    expect(watch.proxy.countOccurrences('responses', 'isFavorite')).toBe(0);
  });

  it('applies to a listener that outlived the cursor', async () => {
    const { phone, watch, server } = await startDevicePair();
    await phone.dispatch(writeBookmarks([createBookmarkRecord('purged')]));
    await waitForSync(phone, watch);
    await watch.restart();
    await waitForSync(watch);
    await server.delete('bookmarks', 'purged');
    setLastSyncAge(watch, 31);

    await phone.dispatch(addBookmark(createPage('new')));

    await waitUntil(() =>
      expect(getTitles(watch.getBookmarks())).toEqual(['new']),
    );
  });
});
