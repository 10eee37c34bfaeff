import type { StoredRecord } from '../store/RecordTable';
import type { AppThunk } from '../store/createStore';
import { getTableActions, selectTable } from '../store/recordTables';
import type { TableName } from '../store/storageFormat';
import type { Versioned } from '../store/versioning';
import { parseRemoteRecord } from './parseRemoteRecord';

/** A version that the server holds, not yet validated. */
export interface RemoteDocument {
  id: string;
  data: Record<string, unknown>;
}

/** Applies the server's versions to one table. Malformed documents are skipped. */
export function mergeDocuments(
  tableName: TableName,
  documents: RemoteDocument[],
): AppThunk {
  return (dispatch, getState) => {
    const table = selectTable(getState(), tableName);
    const changes: Record<string, StoredRecord<Versioned>> = {};
    for (const { id, data } of documents) {
      const local = table.get(id);
      // The echo of this device's own write needs no parsing.
      const remote =
        local && hasSameFields(local.record, data)
          ? local.record
          : parseRemoteRecord(tableName, id, data);
      const merged = remote && mergeRecord(local, remote);
      if (merged && merged !== local) {
        changes[id] = merged;
      }
    }
    if (Object.keys(changes).length > 0) {
      dispatch(getTableActions(tableName).putRecords(changes));
    }
  };
}

/** The later `updatedAt` wins, and `remote` wins a tie. Returns `local` when nothing changes. */
function mergeRecord(
  local: StoredRecord<Versioned> | undefined,
  remote: Versioned,
): StoredRecord<Versioned> {
  if (local && local.record.updatedAt > remote.updatedAt) {
    return local.isAcknowledged ? local : { ...local, isAcknowledged: true };
  }
  if (local?.record === remote && !local.isQueued) {
    return local;
  }
  return { record: remote, isQueued: false, isAcknowledged: true };
}

function hasSameFields(
  record: Versioned,
  data: RemoteDocument['data'],
): boolean {
  return Object.entries(record).every(([name, value]) => data[name] === value);
}
