import type { KeyValueStorage } from '../services/Services';
import { parseStoredJson } from './parseStoredJson';
import { RecordTable } from './RecordTable';
import { removeAccountKeys } from './removeAccountKeys';
import type { RootState } from './rootReducer';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getRecordKey,
  REMOVAL_MARKER_KEY,
  TABLE_NAMES,
  TABLE_SCHEMAS,
  VALUE_NAMES,
  VALUE_SCHEMAS,
  type TableName,
} from './storageFormat';

export class NewerFormatError extends Error {}

/** Reads the persisted slices. An invalid value is skipped and left in storage. */
export async function readState(
  storage: KeyValueStorage,
): Promise<Partial<RootState>> {
  const [keys, values] = await Promise.all([
    storage.getAllKeys(),
    storage.getMany([FORMAT_VERSION_KEY, ...VALUE_NAMES]),
  ]);
  const formatVersion = Number(values[FORMAT_VERSION_KEY]);
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored format version ${formatVersion} is above ${FORMAT_VERSION}`,
    );
  }
  if (keys.includes(REMOVAL_MARKER_KEY)) {
    await removeAccountKeys(storage);
    return readState(storage);
  }

  const state: Record<string, unknown> = {};
  for (const name of VALUE_NAMES) {
    state[name] = parseStoredJson<unknown>(values[name], VALUE_SCHEMAS[name]);
  }
  for (const name of TABLE_NAMES) {
    state[name] = await readTable(storage, name, keys);
  }
  return state;
}

async function readTable(
  storage: KeyValueStorage,
  tableName: TableName,
  allKeys: string[],
): Promise<RecordTable<unknown>> {
  const prefix = getRecordKey(tableName, '');
  const keys = allKeys.filter(key => key.startsWith(prefix));
  const values = await storage.getMany(keys);
  return new RecordTable().withEntries(
    keys.map(key => [
      key.slice(prefix.length),
      parseStoredJson(values[key], TABLE_SCHEMAS[tableName]),
    ]),
  );
}
