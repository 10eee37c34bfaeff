import { flushState } from '../../src/store/createStore';
import { mergeDocuments } from '../../src/sync/mergeDocuments';
import { setCursor } from '../../src/sync/syncSlice';
import { createHistoryRecord } from '../support/createRecords';
import { createTestStore } from '../support/createTestStore';

it('writes a cursor after its records, since a device splits large writes', async () => {
  const { dispatch, services } = await createTestStore();
  const cursor = { seconds: 1, nanoseconds: 0, id: 'a' };

  dispatch(
    mergeDocuments('history', [{ id: 'a', data: createHistoryRecord('a') }]),
  );
  dispatch(setCursor({ tableName: 'history', cursor }));
  await dispatch(flushState());

  const keys = await services.storage.getAllKeys();
  expect(keys.filter(key => key !== 'formatVersion')).toEqual([
    'history/a',
    'syncProgress',
  ]);
});
