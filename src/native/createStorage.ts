import type { KeyValueStorage } from '../services/Services';
import { splitIntoBatches } from '../store/splitIntoBatches';

/**
 * AsyncStorage binds every key of a call to one SQL statement, also in
 * `setMany`, which reads the entries back. Before Android 12, SQLite accepts at
 * most 999 variables in a statement.
 */
const MAX_KEYS_PER_CALL = 999;

/** Splits large calls. Each batch is one transaction, and they run in order. */
export function createStorage(database: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const batches = splitIntoBatches(keys, MAX_KEYS_PER_CALL);
      const results = await Promise.all(
        batches.map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...results);
    },
    async setMany(entries) {
      const pairs = Object.entries(entries);
      for (const batch of splitIntoBatches(pairs, MAX_KEYS_PER_CALL)) {
        await database.setMany(Object.fromEntries(batch));
      }
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
        await database.removeMany(batch);
      }
    },
  };
}
