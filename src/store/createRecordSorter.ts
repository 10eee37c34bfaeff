import type { RecordTable } from './createRecordSlice';

/** Above this many changes, one sort is faster than inserting each. */
const MAX_INSERTION_COUNT = 16;

type TableWithTombstones<Value> = RecordTable<Value | { deleted: true }>;

/**
 * Returns a function that lists a table's live records in order. It starts from
 * its previous result, so an edit takes linear time instead of a full sort.
 */
export function createRecordSorter<
  Value extends { id: string; deleted: false },
>(
  compare: (a: Value, b: Value) => number,
): (table: TableWithTombstones<Value>) => Value[] {
  let previousTable: TableWithTombstones<Value> = new Map();
  let previousRecords: Value[] = [];

  return table => {
    const records = previousRecords.filter(
      record => table.get(record.id)?.record === record,
    );
    const changedRecords: Value[] = [];
    table.forEach(({ record }, id) => {
      if (!record.deleted && record !== previousTable.get(id)?.record) {
        changedRecords.push(record);
      }
    });
    previousTable = table;

    if (changedRecords.length > MAX_INSERTION_COUNT) {
      previousRecords = records.concat(changedRecords).sort(compare);
    } else if (
      changedRecords.length > 0 ||
      records.length < previousRecords.length
    ) {
      changedRecords.forEach(record => insertSorted(records, record, compare));
      previousRecords = records;
    }
    return previousRecords;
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
