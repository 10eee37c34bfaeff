import {
  addBookmark,
  deleteBookmark,
  toggleFavorite,
  writeBookmarks,
} from '../../src/bookmarks/bookmarkThunks';
import { writeHistory } from '../../src/history/historyThunks';
import { indexById } from '../../src/store/createRecordSlice';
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
import {
  dispatchWithSkew,
  startAccount,
  startDevicePair,
  startSignedInDevice,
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
