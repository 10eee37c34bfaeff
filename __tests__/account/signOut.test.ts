import { signOut } from '../../src/account/accountThunks';
import { writeBookmarks } from '../../src/bookmarks/bookmarkThunks';
import { updateSettings } from '../../src/settings/updateSettings';
import { retryFailedWrite } from '../../src/store/createStore';
import { dismissLoginTip } from '../../src/store/deviceSlice';
import { updateProgress } from '../../src/sync/syncSlice';
import { createBookmarkRecord } from '../support/createRecords';
import { createTestStore } from '../support/createTestStore';

async function createSignedInStore() {
  const context = await createTestStore();
  context.dispatch(
    updateProgress({ accountStatus: 'signedIn', ownerUid: 'owner' }),
  );
  await context.dispatch(updateSettings({ keyboard: 'system' }));
  await context.dispatch(
    writeBookmarks([createBookmarkRecord('a'), createBookmarkRecord('b')]),
  );
  return { ...context, storage: context.services.storage };
}

function getKeys(storage) {
  return [...storage.values.keys()];
}

it('removes every record, including one that fails validation', async () => {
  const { dispatch, storage } = await createSignedInStore();
  storage.values.set('history/invalid', '{"url":"https://example.org/"');

  expect(await dispatch(signOut())).toBe('success');

  expect(getKeys(storage)).toEqual(['formatVersion']);
});

it("keeps the device's own state", async () => {
  const { dispatch, loadStoredState } = await createSignedInStore();
  dispatch(dismissLoginTip());

  await dispatch(signOut());

  expect((await loadStoredState()).device.hasSeenLoginTip).toBe(true);
});

it('finishes at the next start when the process ends midway', async () => {
  const { dispatch, storage, loadStoredState } = await createSignedInStore();
  await new Promise(onInterrupted => {
    jest.spyOn(storage, 'removeMany').mockImplementationOnce(([firstKey]) => {
      storage.values.delete(firstKey);
      onInterrupted();
      return new Promise(() => {});
    });
    dispatch(signOut());
  });

  const state = await loadStoredState();

  expect(state.syncProgress.accountStatus).toBe('signedOut');
  expect(getKeys(storage)).toEqual(['formatVersion']);
});

it('works on a full disk', async () => {
  const { dispatch, storage } = await createSignedInStore();
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  expect(await dispatch(signOut())).toBe('success');

  expect(getKeys(storage)).toEqual(['formatVersion']);
});

it('reports a failed removal, which a retry completes', async () => {
  const { dispatch, storage } = await createSignedInStore();
  const removeMany = jest
    .spyOn(storage, 'removeMany')
    .mockRejectedValue(new Error('I/O error'));
  expect(await dispatch(signOut())).toBe('writeFailed');

  removeMany.mockRestore();
  await dispatch(retryFailedWrite());

  expect(getKeys(storage)).toEqual(['formatVersion']);
});
