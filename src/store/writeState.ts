import type { KeyValueStorage } from '../services/Services';
import type { RootState } from './rootReducer';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getRecordKey,
  TABLE_NAMES,
  VALUE_NAMES,
} from './storageFormat';

/**
 * Writes what differs between `storedState` and `state`. Removals go first, so
 * that a new `ownerUid` or cursor is never stored beside records it excludes.
 */
export async function writeState(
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
