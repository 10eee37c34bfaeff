import {
  addBookmark,
  editBookmark,
  moveBookmark,
  toggleFavorite,
  writeBookmarks,
} from '../../src/bookmarks/bookmarkThunks';
import { SORT_ORDER_GAP } from '../../src/bookmarks/sortOrder';
import { selectUnprunedHistory } from '../../src/history/historySelectors';
import {
  clearHistory,
  deleteHistoryEntry,
  recordVisit,
  writeHistory,
} from '../../src/history/historyThunks';
import { TOMBSTONE_VALUES } from '../../src/store/recordFields';
import { mergeDocuments } from '../../src/sync/mergeDocuments';
import {
  createBookmarkRecord,
  createHistoryRecord,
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
  waitForSync,
} from './support/devices';

async function startPairWithOrder(sortOrders) {
  const pair = await startDevicePair();
  const bookmarks = Object.entries(sortOrders).map(([id, sortOrder]) =>
    createBookmarkRecord(id, { sortOrder }),
  );
  await pair.phone.dispatch(writeBookmarks(bookmarks));
  await waitForSync(pair.phone, pair.watch);
  return pair;
}

describe('tombstone', () => {
  it('leaves nothing of the page on the server', async () => {
    const { phone, server } = await startAccount();
    await phone.dispatch(writeHistory([createHistoryRecord('a')]));
    await waitForSync(phone);

    await phone.dispatch(deleteHistoryEntry('a'));
    await waitForSync(phone);

    expect((await server.read('history')).a).toMatchObject(TOMBSTONE_VALUES);
  });

  it('replaces the entry that a completed pull prunes', async () => {
    const { phone, server } = await startAccount();
    const entries = createHistoryRecords(1000);
    phone.setOnline(false);
    // Stored as already synced, which avoids 1,000 emulator writes.
    phone.dispatch(
      mergeDocuments(
        'history',
        entries.map(data => ({ id: data.id, data })),
      ),
    );
    await phone.dispatch(recordVisit(createPage('newest')));
    expect(phone.select(selectUnprunedHistory)).toHaveLength(1001);

    phone.setOnline(true);
    await waitForSync(phone);

    expect(phone.select(selectUnprunedHistory)).toHaveLength(1000);
    expect((await server.read('history')).visit999).toMatchObject({
      ...TOMBSTONE_VALUES,
      updatedAt: entries[999].updatedAt + 1,
    });
  });
});

describe('Clear all', () => {
  it('removes 1,000 entries from the other device, which writes nothing', async () => {
    const { phone, watch } = await startDevicePair();
    await phone.dispatch(writeHistory(createHistoryRecords(1000)));
    await waitForSync(phone, watch);
    expect(watch.getHistory()).toHaveLength(1000);

    await phone.dispatch(clearHistory());
    await waitForSync(phone, watch);

    expect(watch.getHistory()).toEqual([]);
    expect(watch.proxy.countOccurrences('requests', 'visitedAt')).toBe(0);
  });

  it("covers an offline watch's earlier visits, which never leave it", async () => {
    const { phone, watch } = await startDevicePair();
    watch.setOnline(false);
    await watch.dispatch(
      writeHistory([
        createHistoryRecord('earlier'),
        createHistoryRecord('later', { visitedAt: Date.now() + MINUTE_MS }),
      ]),
    );
    await phone.dispatch(clearHistory());
    await waitForSync(phone);

    watch.setOnline(true);
    await waitForSync(phone, watch);

    expect(getTitles(phone.getHistory())).toEqual(['later']);
    expect(
      watch.proxy.countOccurrences('requests', 'example.org/earlier'),
    ).toBe(0);
  });

  it('made offline covers the visits that the device had not pulled', async () => {
    const { phone, watch } = await startDevicePair();
    phone.setOnline(false);
    await watch.dispatch(writeHistory([createHistoryRecord('earlier')]));
    await waitForSync(watch);
    watch.setOnline(false);
    await phone.dispatch(clearHistory());

    phone.setOnline(true);
    await waitForSync(phone);

    expect(phone.getHistory()).toEqual([]);
  });

  it('from a fast clock keeps the visits made after it arrived', async () => {
    const { phone, watch } = await startDevicePair();
    await dispatchWithSkew(phone, DAY_MS, clearHistory());
    await waitForSync(phone, watch);
    await Promise.all([phone.restart(), watch.restart()]);
    await waitForSync(phone, watch);

    await watch.dispatch(recordVisit(createPage('later')));
    await waitForSync(phone, watch);

    expect(getTitles(phone.getHistory())).toEqual(['later']);
  });
});

describe('order', () => {
  it('writes one document for a drag', async () => {
    const { phone, watch } = await startPairWithOrder({
      a: SORT_ORDER_GAP,
      b: 2 * SORT_ORDER_GAP,
      c: 3 * SORT_ORDER_GAP,
    });
    phone.proxy.resetCounts();

    await phone.dispatch(moveBookmark('c', 1));
    await waitForSync(phone, watch);

    expect(getTitles(watch.getBookmarks())).toEqual([...'acb']);
    expect(
      phone.proxy.countOccurrences('requests', 'https://example.org/'),
    ).toBe(1);
  });

  it('renumbers when a gap is exhausted', async () => {
    const { phone, watch } = await startPairWithOrder({ a: 1, b: 2, c: 3 });

    await phone.dispatch(moveBookmark('c', 1));
    await waitForSync(phone, watch);

    expect(getTitles(watch.getBookmarks())).toEqual([...'acb']);
  });

  it('breaks a tie by id on every device', async () => {
    const { watch } = await startPairWithOrder({ b: 1, a: 1, B: 1 });

    expect(getTitles(watch.getBookmarks())).toEqual([...'Bab']);
  });
});

describe('automatic write', () => {
  it("never beats a user's edit that arrives after it", async () => {
    const { phone, watch } = await startPairWithOrder({ a: 1, b: 2, c: 3 });
    watch.setOnline(false);
    await watch.dispatch(
      editBookmark(watch.getBookmarks()[1], createPage('edited')),
    );
    await phone.dispatch(moveBookmark('c', 1));
    await waitForSync(phone);

    watch.setOnline(true);
    await waitForSync(phone, watch);

    expect(getTitles(phone.getBookmarks())).toContain('edited');
  });
});

describe('duplicate', () => {
  it('leaves the older bookmark, as a favourite if either was', async () => {
    const { phone, watch } = await startDevicePair();
    const { url } = createPage('tides');
    watch.setOnline(false);
    await watch.dispatch(addBookmark({ url, title: 'older' }));
    await dispatchWithSkew(
      phone,
      MINUTE_MS,
      addBookmark({ url, title: 'newer' }),
    );
    await phone.dispatch(toggleFavorite(phone.getBookmarks()[0].id));
    await waitForSync(phone);

    watch.setOnline(true);
    await waitForSync(phone, watch);

    expect(phone.getBookmarks()).toMatchObject([
      { title: 'older', isFavorite: true },
    ]);
  });
});
