import { retrySync } from '../../src/account/accountThunks';
import { addBookmark } from '../../src/bookmarks/bookmarkThunks';
import { getRetryDelay } from '../../src/sync/getRetryDelay';
import { STALL_TIMEOUT_MS, startSync } from '../../src/sync/startSync';
import { selectSyncStatus } from '../../src/sync/syncSelectors';
import { updateProgress } from '../../src/sync/syncSlice';
import { createPage, MINUTE_MS } from '../support/createRecords';
import { createTestStore } from '../support/createTestStore';

const SIGNED_IN = { accountStatus: 'signedIn', ownerUid: 'owner' };
const UNAVAILABLE = { code: 'unavailable' };

async function startTestSync({
  progress = SIGNED_IN,
  isOnline = true,
  loadFirebase = jest.fn().mockRejectedValue(UNAVAILABLE),
} = {}) {
  const context = await createTestStore({ loadFirebase });
  const { setOnline } = context.services.connectivity;
  setOnline(isOnline);
  context.dispatch(updateProgress(progress));
  const stop = startSync(context.store, context.services);
  return { ...context, loadFirebase, setOnline, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['no account', { progress: {} }, 'noAccount'],
  [
    'an expired sign-in',
    { progress: { ...SIGNED_IN, accountStatus: 'expired' } },
    'noAccount',
  ],
  [
    'an unfinished deletion',
    { progress: { ...SIGNED_IN, accountStatus: 'deleting' } },
    'error',
  ],
  ['no network', { isOnline: false }, 'offline'],
])('does not load Firebase with %s', async (_, options, expectedStatus) => {
  const { dispatch, select, loadFirebase } = await startTestSync(options);

  await dispatch(addBookmark(createPage('tides')));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(loadFirebase).not.toHaveBeenCalled();
  expect(select(selectSyncStatus)).toBe(expectedStatus);
});

it('reports noAccount in a build without Firebase settings', async () => {
  const { select } = await startTestSync({ loadFirebase: null });

  expect(select(selectSyncStatus)).toBe('noAccount');
});

it('evaluates no Firebase module when the runtime and account actions load', () => {
  jest.isolateModules(() => {
    for (const name of [
      'firebase/app',
      'firebase/auth',
      'firebase/firestore',
    ]) {
      jest.doMock(name, () => {
        throw new Error(`${name} was evaluated`);
      });
    }

    expect(() => {
      require('../../src/startRuntime');
      require('../../src/account/accountThunks');
      require('../../src/account/createFirebaseLoader');
    }).not.toThrow();
  });
});

it.each([
  [UNAVAILABLE, 'offline'],
  [{ code: 'permission-denied' }, 'error'],
])('reports the failure %j as %s', async (error, expectedStatus) => {
  const { select } = await startTestSync({
    loadFirebase: () => Promise.reject(error),
  });

  await jest.advanceTimersByTimeAsync(1000);

  expect(select(selectSyncStatus)).toBe(expectedStatus);
});

it('reports a stalled connection as offline', async () => {
  const { select } = await startTestSync({
    loadFirebase: () => new Promise(() => {}),
  });
  expect(select(selectSyncStatus)).toBe('syncing');

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(select(selectSyncStatus)).toBe('offline');
});

it('doubles the retry delay up to five minutes', () => {
  expect([0, 1, 2, 2000].map(getRetryDelay)).toEqual([
    1000,
    2000,
    4000,
    5 * MINUTE_MS,
  ]);
});

describe('after a minute of failures', () => {
  async function startFailing() {
    const context = await startTestSync();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return context;
  }

  it('has backed off', async () => {
    const { loadFirebase } = await startFailing();

    expect(loadFirebase).toHaveBeenCalledTimes(6);
  });

  it.each([
    ['Retry', ({ dispatch }) => dispatch(retrySync()), 1],
    [
      'a new connection',
      ({ setOnline }) => [false, true].forEach(setOnline),
      1,
    ],
    ['a repeated connectivity event', ({ setOnline }) => setOnline(true), 0],
  ])('handles %s', async (_, trigger, expectedAttemptCount) => {
    const context = await startFailing();
    context.loadFirebase.mockClear();

    trigger(context);
    await jest.advanceTimersByTimeAsync(1);

    expect(context.loadFirebase).toHaveBeenCalledTimes(expectedAttemptCount);
  });

  it('makes no attempt once stopped', async () => {
    const { stop, loadFirebase } = await startFailing();
    loadFirebase.mockClear();

    stop();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(loadFirebase).not.toHaveBeenCalled();
  });
});
