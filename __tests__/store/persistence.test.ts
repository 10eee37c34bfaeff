import { selectBookmarks } from '../../src/bookmarks/bookmarkSelectors';
import {
  addBookmark,
  toggleFavorite,
} from '../../src/bookmarks/bookmarkThunks';
import { selectSettings } from '../../src/settings/settingsSelectors';
import { updateSettings } from '../../src/settings/updateSettings';
import { createStore, retryFailedWrite } from '../../src/store/createStore';
import { NewerFormatError } from '../../src/store/readState';
import { selectHasWriteFailed } from '../../src/store/storageSlice';
import { createTestServices } from '../support/createTestServices';
import { createTestStore } from '../support/createTestStore';

const TIDES = { url: 'https://tides.example/', title: 'Tides' };
const NEWS = { url: 'https://news.example/', title: 'News' };

function failWrites(storage) {
  return jest
    .spyOn(storage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));
}

it('has stored a bookmark by the time it reports success', async () => {
  const { dispatch, loadStoredState } = await createTestStore();
  await dispatch(addBookmark(TIDES));
  expect(selectBookmarks(await loadStoredState())).toMatchObject([TIDES]);
});

it('keeps settings across a restart', async () => {
  const { dispatch, loadStoredState } = await createTestStore();
  await dispatch(updateSettings({ keyboard: 'system', textScale: 1.2 }));
  expect(selectSettings(await loadStoredState())).toMatchObject({
    keyboard: 'system',
    textScale: 1.2,
  });
});

it('writes only the edited record', async () => {
  const { dispatch, select, services } = await createTestStore();
  await dispatch(addBookmark(TIDES));
  await dispatch(addBookmark(NEWS));
  const [{ id }] = select(selectBookmarks);
  const setMany = jest.spyOn(services.storage, 'setMany');

  await dispatch(toggleFavorite(id));

  const writtenKeys = setMany.mock.calls.flatMap(([entries]) =>
    Object.keys(entries),
  );
  expect(writtenKeys).toEqual([`bookmarks/${id}`, 'formatVersion']);
});

describe.each([
  ['malformed JSON', '{"record":'],
  ['an invalid record', '{"record":{"id":"broken"}}'],
])('a stored value with %s', (_description, value) => {
  async function loadStoreWithBrokenValue() {
    const { dispatch, services } = await createTestStore();
    await dispatch(addBookmark(TIDES));
    services.storage.values.set('bookmarks/broken', value);
    return createTestStore({ storage: services.storage });
  }

  it('does not stop the other records from loading', async () => {
    const { select } = await loadStoreWithBrokenValue();
    expect(select(selectBookmarks)).toMatchObject([TIDES]);
  });

  it('stays in storage through later edits', async () => {
    const { dispatch, services } = await loadStoreWithBrokenValue();
    await dispatch(addBookmark(NEWS));
    expect(services.storage.values.get('bookmarks/broken')).toBe(value);
  });
});

it("keeps the records' owner when a stored cursor is invalid", async () => {
  const { select, services, loadStoredState } = await createTestStore();
  const progress = select(state => state.syncProgress);
  const cursors = { ...progress.cursors, history: 'invalid' };
  services.storage.values.set(
    'syncProgress',
    JSON.stringify({ ...progress, ownerUid: 'owner', cursors }),
  );
  expect((await loadStoredState()).syncProgress.ownerUid).toBe('owner');
});

it('creates no store when storage cannot be read', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.storage, 'getMany')
    .mockRejectedValue(new Error('Locked'));
  await expect(createStore(services)).rejects.toThrow('Locked');
});

it('refuses storage in a newer format', async () => {
  const services = createTestServices();
  services.storage.values.set('formatVersion', '2');
  await expect(createStore(services)).rejects.toThrow(NewerFormatError);
});

it('reports a failed write to the caller', async () => {
  const { dispatch, services } = await createTestStore();
  failWrites(services.storage);
  expect(await dispatch(addBookmark(TIDES))).toBe('writeFailed');
});

it('flags a failed write in the state', async () => {
  const { dispatch, select, services } = await createTestStore();
  failWrites(services.storage);
  await dispatch(addBookmark(TIDES));
  expect(select(selectHasWriteFailed)).toBe(true);
});

it('stores the failed change on retry', async () => {
  const { dispatch, services, loadStoredState } = await createTestStore();
  const failure = failWrites(services.storage);
  await dispatch(addBookmark(TIDES));
  await dispatch(retryFailedWrite());
  failure.mockRestore();

  await dispatch(retryFailedWrite());

  expect(selectBookmarks(await loadStoredState())).toMatchObject([TIDES]);
});
