import {
  createAction,
  type ActionCreatorWithPayload,
  type Reducer,
} from '@reduxjs/toolkit';
import { RecordTable, type StoredRecord } from './RecordTable';

export interface RecordSlice<Value> {
  reducer: Reducer<RecordTable<Value>>;
  /** Local writes, by id. Each is added to the push queue. */
  editRecords: ActionCreatorWithPayload<Record<string, Value>>;
  /** Replaces records together with their sync state. */
  putRecords: ActionCreatorWithPayload<Record<string, StoredRecord<Value>>>;
  /** Drops records by id, without a tombstone. */
  dropRecords: ActionCreatorWithPayload<string[]>;
}

export function createRecordSlice<Value>(name: string): RecordSlice<Value> {
  const editRecords = createAction<Record<string, Value>>(`${name}/edit`);
  const putRecords = createAction<Record<string, StoredRecord<Value>>>(
    `${name}/put`,
  );
  const dropRecords = createAction<string[]>(`${name}/drop`);

  const reducer: Reducer<RecordTable<Value>> = (
    table = new RecordTable(),
    action,
  ) => {
    if (editRecords.match(action)) {
      return table.withEntries(
        Object.entries(action.payload).map(([id, record]) => {
          const isAcknowledged = table.get(id)?.isAcknowledged ?? false;
          return [id, { record, isQueued: true, isAcknowledged }];
        }),
      );
    }
    if (putRecords.match(action)) {
      return table.withEntries(Object.entries(action.payload));
    }
    if (dropRecords.match(action)) {
      return table.withEntries(action.payload.map(id => [id, undefined]));
    }
    return table;
  };

  return { reducer, editRecords, putRecords, dropRecords };
}

export function indexById<Value extends { id: string }>(
  records: Value[],
): Record<string, Value> {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

/** Orders by code unit, so that every device agrees whatever its locale. */
export function compareIds(a: { id: string }, b: { id: string }): number {
  return a.id < b.id ? -1 : Number(a.id > b.id);
}
