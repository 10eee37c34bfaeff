import fc from 'fast-check';
import { compareIds } from '../../src/store/createRecordSlice';
import { createRecordSorter } from '../../src/store/createRecordSorter';
import { RecordTable } from '../../src/store/RecordTable';
import { getStoredRecords } from '../support/getStoredRecords';

const compareRanks = (a, b) => a.rank - b.rank || compareIds(a, b);

it('matches a full sort after any sequence of edits', () => {
  const records = fc.record({
    id: fc.nat(60).map(String),
    rank: fc.nat(9),
    deleted: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(fc.array(records, { maxLength: 80, size: 'max' })),
      edits => {
        const sortRecords = createRecordSorter(compareRanks);
        let table = new RecordTable();
        for (const edit of edits) {
          table = table.withEntries(
            edit.map(record => [record.id, { record }]),
          );
          const liveRecords = Object.values(getStoredRecords(table))
            .map(({ record }) => record)
            .filter(record => !record.deleted);
          expect(sortRecords(table)).toEqual(liveRecords.sort(compareRanks));
        }
      },
    ),
    { seed: 1 },
  );
});

it('returns the same list when only the sync state changed', () => {
  const record = { id: 'a', rank: 1, deleted: false };
  const sortRecords = createRecordSorter(compareRanks);
  const records = sortRecords(
    new RecordTable().withEntries([['a', { record, isQueued: true }]]),
  );
  expect(
    sortRecords(
      new RecordTable().withEntries([['a', { record, isQueued: false }]]),
    ),
  ).toBe(records);
});
