import type { RecordTable } from './createRecordSlice';

type Live<Value> = Extract<Value, { deleted: false }>;

/** The records of `table` that are not tombstones. */
export function getLiveRecords<Value extends { deleted: boolean }>(
  table: RecordTable<Value>,
): Live<Value>[] {
  return Object.values(table)
    .map(({ record }) => record)
    .filter((record): record is Live<Value> => !record.deleted);
}
