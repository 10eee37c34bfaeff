import { selectBookmarks } from '../../src/bookmarks/bookmarkSelectors';
import { writeBookmarks } from '../../src/bookmarks/bookmarkThunks';
import { selectUnprunedHistory } from '../../src/history/historySelectors';
import { historySlice } from '../../src/history/historySlice';
import { writeHistory } from '../../src/history/historyThunks';
import { MAINTENANCE_DELAY_MS, startRuntime } from '../../src/startRuntime';
import { TOMBSTONE_VALUES } from '../../src/store/recordFields';
import {
  purgeLocalTombstones,
  runMaintenance,
} from '../../src/sync/maintenance';
import { setPullCompleted, updateProgress } from '../../src/sync/syncSlice';
import {
  createBookmarkRecord,
  createHistoryRecord,
  createHistoryRecords,
  DAY_MS,
} from '../support/createRecords';
import { createTestStore } from '../support/createTestStore';
import { getStoredRecords } from '../support/getStoredRecords';

const url = 'https://example.org/';

afterEach(() => jest.useRealTimers());

it.each([
  ['without an account', null, false, 1000],
  ['before a completed pull', 'owner', false, 1002],
  ['after a completed pull', 'owner', true, 1000],
])(
  'handles excess history %s',
  async (_, ownerUid, hasCompletedPull, expectedCount) => {
    const { dispatch, select } = await createTestStore();
    dispatch(updateProgress({ ownerUid }));
    dispatch(setPullCompleted(hasCompletedPull));
    await dispatch(writeHistory(createHistoryRecords(1002)));

    dispatch(runMaintenance());

    expect(select(selectUnprunedHistory)).toHaveLength(expectedCount);
  },
);

it('keeps the duplicate with the lowest createdAt, then id', async () => {
  const { dispatch, select } = await createTestStore();
  await dispatch(
    writeBookmarks([
      createBookmarkRecord('a', { url, createdAt: 2 }),
      createBookmarkRecord('c', { url, createdAt: 1 }),
      createBookmarkRecord('b', { url, createdAt: 1 }),
      createBookmarkRecord('other'),
    ]),
  );

  dispatch(runMaintenance());

  expect(select(selectBookmarks).map(({ id }) => id)).toEqual(['b', 'other']);
});

it('merges duplicates with the previous updatedAt plus one', async () => {
  const { dispatch, select } = await createTestStore();
  await dispatch(
    writeBookmarks([
      createBookmarkRecord('a', { url, createdAt: 1, updatedAt: 10 }),
      createBookmarkRecord('b', { url, updatedAt: 20, isFavorite: true }),
    ]),
  );

  dispatch(runMaintenance());

  expect(getStoredRecords(select(state => state.bookmarks))).toMatchObject({
    a: { record: { isFavorite: true, updatedAt: 11 } },
    b: { record: { ...TOMBSTONE_VALUES, updatedAt: 21 } },
  });
});

describe('purgeLocalTombstones', () => {
  function putEntry({ ageDays = 31, isQueued = false, isLive = false }) {
    const record = createHistoryRecord('a', {
      ...(isLive ? {} : TOMBSTONE_VALUES),
      updatedAt: Date.now() - ageDays * DAY_MS,
    });
    return historySlice.putRecords({
      a: { record, isQueued, isAcknowledged: !isQueued },
    });
  }

  it.each([
    ['an old acknowledged tombstone', 'owner', {}, []],
    ['an old tombstone without an account', null, { isQueued: true }, []],
    ['an old unsent tombstone', 'owner', { isQueued: true }, ['a']],
    ['a recent tombstone', 'owner', { ageDays: 29 }, ['a']],
    ['an old live record', 'owner', { isLive: true }, ['a']],
  ])('handles %s', async (_, ownerUid, entry, expectedIds) => {
    const { dispatch, select } = await createTestStore();
    dispatch(updateProgress({ ownerUid }));
    dispatch(putEntry(entry));

    dispatch(purgeLocalTombstones());

    expect(
      Object.keys(getStoredRecords(select(state => state.history))),
    ).toEqual(expectedIds);
  });

  it('runs after start-up', async () => {
    jest.useFakeTimers();
    const { store, stop } = await startRuntime(
      (await createTestStore()).services,
    );
    store.dispatch(putEntry({}));

    await jest.advanceTimersByTimeAsync(MAINTENANCE_DELAY_MS);
    stop();

    expect(getStoredRecords(store.getState().history)).toEqual({});
  });
});
