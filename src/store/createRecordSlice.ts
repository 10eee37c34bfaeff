import {
  createAction,
  type ActionCreatorWithPayload,
  type Reducer,
} from '@reduxjs/toolkit';

/** A record with its sync state. Both are stored under one key, so atomically. */
export interface StoredRecord<Value> {
  record: Value;
  /** Whether this version is in the push queue. */
  isQueued: boolean;
  /** Whether the server has ever held a version of this record. */
  isAcknowledged: boolean;
}

/** Stored records by id. A Map of thousands copies and iterates faster than an object. */
export type RecordTable<Value> = ReadonlyMap<string, StoredRecord<Value>>;

export interface RecordSlice<Value> {
  reducer: Reducer<RecordTable<Value>>;
  /** Local writes, by id. Each is added to the push queue. */
  editRecords: ActionCreatorWithPayload<Record<string, Value>>;
  /** Replaces records together with their sync state. */
  putRecords: ActionCreatorWithPayload<Record<string, StoredRecord<Value>>>;
  /** Drops records by id, without a tombstone. */
  dropRecords: ActionCreatorWithPayload<string[]>;
}

/**
 * The reducer copies the table itself, because Immer's drafting and freezing
 * would visit each of its thousands of records.
 */
export function createRecordSlice<Value>(name: string): RecordSlice<Value> {
  const editRecords = createAction<Record<string, Value>>(`${name}/edit`);
  const putRecords = createAction<Record<string, StoredRecord<Value>>>(
    `${name}/put`,
  );
  const dropRecords = createAction<string[]>(`${name}/drop`);

  const reducer: Reducer<RecordTable<Value>> = (table = new Map(), action) => {
    if (editRecords.match(action)) {
      const nextTable = new Map(table);
      for (const [id, record] of Object.entries(action.payload)) {
        const isAcknowledged = table.get(id)?.isAcknowledged ?? false;
        nextTable.set(id, { record, isQueued: true, isAcknowledged });
      }
      return nextTable;
    }
    if (putRecords.match(action)) {
      const nextTable = new Map(table);
      for (const [id, storedRecord] of Object.entries(action.payload)) {
        nextTable.set(id, storedRecord);
      }
      return nextTable;
    }
    if (dropRecords.match(action)) {
      const nextTable = new Map(table);
      action.payload.forEach(id => nextTable.delete(id));
      return nextTable;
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
