import { bookmarksSlice } from '../bookmarks/bookmarksSlice';
import { historySlice } from '../history/historySlice';
import { settingsSlice } from '../settings/settingsSlice';
import type { RecordSlice } from './createRecordSlice';
import type { RootState } from './createStore';
import type { RecordTable } from './RecordTable';
import type { TableName } from './storageFormat';
import type { Versioned } from './versioning';

// For generic code that needs only the `updatedAt` of a table's records.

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
