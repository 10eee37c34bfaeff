import type { KeyValueStorage } from '../services/Services';
import { removeAccountData } from '../sync/syncSlice';
import { selectTable } from './recordTables';
import { removeAccountKeys } from './removeAccountKeys';
import { rootReducer, type RootState } from './rootReducer';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getRecordKey,
  TABLE_NAMES,
  VALUE_NAMES,
} from './storageFormat';

/** Brings storage from `storedState` to `state`. */
export async function writeState(
  storage: KeyValueStorage,
  storedState: RootState,
  state: RootState,
): Promise<void> {
  const storedOwnerUid = storedState.syncProgress.ownerUid;
  if (
    storedOwnerUid === null ||
    storedOwnerUid === state.syncProgress.ownerUid
  ) {
    return writeDifferences(storage, storedState, state);
  }
  await removeAccountKeys(storage);
  const emptyState = rootReducer(storedState, removeAccountData());
  return writeDifferences(storage, emptyState, state);
}

/**
 * A device splits a large write into ordered batches. Removals and records go
 * first, so that an interruption never stores a cursor without its records.
 */
async function writeDifferences(
  storage: KeyValueStorage,
  storedState: RootState,
  state: RootState,
): Promise<void> {
  const changedEntries: Record<string, string> = {};
  const removedKeys: string[] = [];

  for (const name of TABLE_NAMES) {
    const storedTable = selectTable(storedState, name);
    for (const { id, current } of selectTable(state, name).getChanges(
      storedTable,
    )) {
      if (current === undefined) {
        removedKeys.push(getRecordKey(name, id));
      } else {
        changedEntries[getRecordKey(name, id)] = JSON.stringify(current);
      }
    }
  }
  for (const name of VALUE_NAMES) {
    if (state[name] !== storedState[name]) {
      changedEntries[name] = JSON.stringify(state[name]);
    }
  }

  if (removedKeys.length > 0) {
    await storage.removeMany(removedKeys);
  }
  if (Object.keys(changedEntries).length > 0) {
    changedEntries[FORMAT_VERSION_KEY] = String(FORMAT_VERSION);
    await storage.setMany(changedEntries);
  }
}
