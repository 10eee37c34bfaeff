import type { KeyValueStorage } from '../services/Services';
import {
  getRecordKey,
  REMOVAL_MARKER_KEY,
  TABLE_NAMES,
  type ValueName,
} from './storageFormat';

/**
 * Removes the sync progress and every record, including those that fail
 * validation. If it is interrupted, the marker makes the next start repeat it.
 */
export async function removeAccountKeys(
  storage: KeyValueStorage,
): Promise<void> {
  await storage.setMany({ [REMOVAL_MARKER_KEY]: 'true' }).catch(() => {
    // A full disk must not prevent the removal, which frees space.
  });
  const prefixes = TABLE_NAMES.map(name => getRecordKey(name, ''));
  const recordKeys = (await storage.getAllKeys()).filter(key =>
    prefixes.some(prefix => key.startsWith(prefix)),
  );
  await storage.removeMany(recordKeys);
  await storage.removeMany([
    'syncProgress' satisfies ValueName,
    REMOVAL_MARKER_KEY,
  ]);
}
