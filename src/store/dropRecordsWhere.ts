import type { StoredRecord } from './RecordTable';
import type { AppThunk } from './createStore';
import { getTableActions, selectTable } from './recordTables';
import type { TableName } from './storageFormat';
import type { Versioned } from './versioning';

/** Drops the matching records from this device only, without a tombstone. */
export function dropRecordsWhere(
  tableName: TableName,
  isMatch: (storedRecord: StoredRecord<Versioned>, id: string) => boolean,
): AppThunk {
  return (dispatch, getState) => {
    const ids: string[] = [];
    selectTable(getState(), tableName).forEach((storedRecord, id) => {
      if (isMatch(storedRecord, id)) {
        ids.push(id);
      }
    });
    if (ids.length > 0) {
      dispatch(getTableActions(tableName).dropRecords(ids));
    }
  };
}

export function isTombstone(record: Versioned): boolean {
  return 'deleted' in record && record.deleted === true;
}
