import { bookmarksSlice } from '../bookmarks/bookmarksSlice';
import { historySlice } from '../history/historySlice';
import { settingsSlice } from '../settings/settingsSlice';
import type { RecordSlice, RecordTable } from './createRecordSlice';
import type { RootState } from './createStore';
import type { TableName } from './storageFormat';
import type { Versioned } from './versioning';

// These two serve code that treats all tables alike, by their records' versions.

export function selectTable(
  state: RootState,
  tableName: TableName,
): RecordTable<Versioned> {
  return state[tableName];
}

/** The caller must pass the actions only records of the table `tableName`. */
export function getTableActions(
  tableName: TableName,
): Pick<RecordSlice<Versioned>, 'putRecords' | 'dropRecords'> {
  const slices = {
    bookmarks: bookmarksSlice,
    history: historySlice,
    settings: settingsSlice,
  };
  return slices[tableName] as unknown as RecordSlice<Versioned>;
}
