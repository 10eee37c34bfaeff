import type { KeyValueStorage } from '../services/Services';
import { removeAccountData } from '../sync/syncSlice';
import { rootReducer, type RootState } from './rootReducer';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getRecordKey,
  TABLE_NAMES,
  VALUE_NAMES,
  type ValueName,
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
 * Lists the keys, to include records that failed validation. One atomic removal
 * never leaves records without their owner, or cursors without their records.
 */
async function removeAccountKeys(storage: KeyValueStorage): Promise<void> {
  const prefixes = TABLE_NAMES.map(name => getRecordKey(name, ''));
  const recordKeys = (await storage.getAllKeys()).filter(key =>
    prefixes.some(prefix => key.startsWith(prefix)),
  );
  await storage.removeMany([...recordKeys, 'syncProgress' satisfies ValueName]);
}

/** Removals go first, so that a cursor is never stored beside records that it excludes. */
async function writeDifferences(
  storage: KeyValueStorage,
  storedState: RootState,
  state: RootState,
): Promise<void> {
  const changedEntries: Record<string, string> = {};
  const removedKeys: string[] = [];

  for (const name of VALUE_NAMES) {
    if (state[name] !== storedState[name]) {
      changedEntries[name] = JSON.stringify(state[name]);
    }
  }
  for (const name of TABLE_NAMES) {
    const table = state[name];
    const storedTable = storedState[name];
    if (table === storedTable) {
      continue;
    }
    for (const id of Object.keys(table)) {
      if (table[id] !== storedTable[id]) {
        changedEntries[getRecordKey(name, id)] = JSON.stringify(table[id]);
      }
    }
    for (const id of Object.keys(storedTable)) {
      if (table[id] === undefined) {
        removedKeys.push(getRecordKey(name, id));
      }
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
