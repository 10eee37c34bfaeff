import {
  selectHistory,
  selectUnprunedHistory,
} from '../../src/history/historySelectors';
import {
  clearHistory,
  deleteHistoryEntry,
  recordVisit,
  restoreHistoryEntry,
  writeHistory,
} from '../../src/history/historyThunks';
import { updateSettings } from '../../src/settings/updateSettings';
import { createPageFields } from '../../src/store/recordFields';
import { createTestStore } from '../support/createTestStore';

const START_TIME = Date.UTC(2027, 0, 10, 12);
const TIDES = { url: 'https://tides.example/', title: 'Tides' };
const NEWS = { url: 'https://news.example/', title: 'News' };

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

async function createStoreWithFullHistory() {
  const context = await createTestStore();
  const entries = Array.from({ length: 1000 }, (_, index) => ({
    id: `entry-${index}`,
    ...createPageFields({ url: `https://a.example/${index}`, title: 'A' }),
    visitedAt: index,
    updatedAt: index,
  }));
  await context.dispatch(writeHistory(entries));
  return context;
}

it('lists visits newest first', async () => {
  const { dispatch, select } = await createTestStore();
  await dispatch(recordVisit(TIDES));
  jest.advanceTimersByTime(1);
  await dispatch(recordVisit(NEWS));
  expect(select(selectHistory)).toMatchObject([NEWS, TIDES]);
});

it('records nothing while history is off', async () => {
  const { dispatch, select } = await createTestStore();
  await dispatch(updateSettings({ historyEnabled: false }));
  await dispatch(recordVisit(TIDES));
  expect(select(selectHistory)).toEqual([]);
});

it.each([
  [60_000, [START_TIME + 60_000]],
  [60_001, [START_TIME + 60_001, START_TIME]],
])(
  'gives a repeat visit after %d ms the times %j',
  async (delay, visitTimes) => {
    const { dispatch, select } = await createTestStore();
    await dispatch(recordVisit(TIDES));
    await dispatch(recordVisit(NEWS));
    jest.advanceTimersByTime(delay);
    await dispatch(recordVisit(TIDES));
    const entries = select(selectHistory).filter(
      entry => entry.url === TIDES.url,
    );
    expect(entries.map(entry => entry.visitedAt)).toEqual(visitTimes);
  },
);

it('keeps 1,000 entries', async () => {
  const { dispatch, select } = await createStoreWithFullHistory();
  await dispatch(recordVisit(TIDES));
  expect(select(selectUnprunedHistory)).toHaveLength(1000);
});

it('prunes the oldest entry with an automatic write', async () => {
  const { dispatch, store } = await createStoreWithFullHistory();
  await dispatch(recordVisit(TIDES));
  expect(store.getState().history.get('entry-0').record).toMatchObject({
    deleted: true,
    url: '',
    updatedAt: 1,
  });
});

it('writes under 5 KB for a visit to a full history', async () => {
  const { dispatch, services } = await createStoreWithFullHistory();
  const setMany = jest.spyOn(services.storage, 'setMany');
  await dispatch(recordVisit(TIDES));
  expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(5000);
});

it('deletes one entry', async () => {
  const { dispatch, select } = await createTestStore();
  await dispatch(recordVisit(TIDES));
  const [entry] = select(selectHistory);
  await dispatch(recordVisit(NEWS));
  await dispatch(deleteHistoryEntry(entry.id));
  expect(select(selectHistory)).toMatchObject([NEWS]);
});

it('restores a deleted entry as a later version', async () => {
  const { dispatch, select } = await createTestStore();
  await dispatch(recordVisit(TIDES));
  const [entry] = select(selectHistory);
  await dispatch(deleteHistoryEntry(entry.id));
  await dispatch(restoreHistoryEntry(entry));
  expect(select(selectHistory)).toEqual([
    { ...entry, updatedAt: START_TIME + 2 },
  ]);
});

it('leaves no visited URL in storage after Clear all', async () => {
  const { dispatch, services } = await createTestStore();
  await dispatch(recordVisit(TIDES));
  await dispatch(clearHistory());
  expect([...services.storage.values].join()).not.toMatch(/tides/i);
});
