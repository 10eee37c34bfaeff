import { RecordTable } from './RecordTable';

/** Above this many changes, one sort is faster than splicing each. */
const MAX_SPLICE_COUNT = 16;

type TableWithTombstones<Value> = RecordTable<Value | { deleted: true }>;

/**
 * Returns a function that lists a table's live records in order. It starts from
 * its previous result, so an edit moves one record instead of sorting all.
 */
export function createRecordSorter<Value extends { deleted: false }>(
  compare: (a: Value, b: Value) => number,
): (table: TableWithTombstones<Value>) => Value[] {
  let previousTable: TableWithTombstones<Value> = new RecordTable();
  let sortedRecords: Value[] = [];

  return table => {
    const removedRecords: Value[] = [];
    const addedRecords: Value[] = [];
    for (const { previous, current } of table.getChanges(previousTable)) {
      if (previous?.record === current?.record) {
        continue;
      }
      if (previous?.record.deleted === false) {
        removedRecords.push(previous.record);
      }
      if (current?.record.deleted === false) {
        addedRecords.push(current.record);
      }
    }
    previousTable = table;

    const changeCount = removedRecords.length + addedRecords.length;
    if (changeCount > MAX_SPLICE_COUNT) {
      const removedSet = new Set(removedRecords);
      sortedRecords = sortedRecords
        .filter(record => !removedSet.has(record))
        .concat(addedRecords)
        .sort(compare);
    } else if (changeCount > 0) {
      sortedRecords = sortedRecords.slice();
      for (const record of removedRecords) {
        sortedRecords.splice(sortedRecords.indexOf(record), 1);
      }
      for (const record of addedRecords) {
        insertSorted(sortedRecords, record, compare);
      }
    }
    return sortedRecords;
  };
}

function insertSorted<Value>(
  values: Value[],
  value: Value,
  compare: (a: Value, b: Value) => number,
): void {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(values[middle], value) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  values.splice(low, 0, value);
}
