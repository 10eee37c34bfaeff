import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createStorage } from '../../src/native/createStorage';

const SQLITE_MAX_VARIABLE_COUNT = 999;

/** Rejects large calls as AsyncStorage does on Android 11. */
function createLimitedDatabase() {
  const database = createMemoryStorage();
  function checkKeyCount(keys) {
    if (keys.length > SQLITE_MAX_VARIABLE_COUNT) {
      throw new Error('too many SQL variables');
    }
  }
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      checkKeyCount(keys);
      return database.getMany(keys);
    },
    setMany: jest.fn(async entries => {
      checkKeyCount(Object.keys(entries));
      return database.setMany(entries);
    }),
    async removeMany(keys) {
      checkKeyCount(keys);
      return database.removeMany(keys);
    },
  };
}

function createEntries(count) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`key${index}`, `${index}`]),
  );
}

it.each([0, 999, 1_000, 10_000])('reads back %i entries', async count => {
  const storage = createStorage(createLimitedDatabase());
  const entries = createEntries(count);

  await storage.setMany(entries);

  expect(await storage.getMany(Object.keys(entries))).toEqual(entries);
});

it('removes 10,000 keys', async () => {
  const storage = createStorage(createLimitedDatabase());
  await storage.setMany(createEntries(10_000));

  await storage.removeMany(await storage.getAllKeys());

  expect(await storage.getAllKeys()).toEqual([]);
});

it('writes 999 entries in one transaction', async () => {
  const database = createLimitedDatabase();

  await createStorage(database).setMany(createEntries(999));

  expect(database.setMany).toHaveBeenCalledTimes(1);
});

it('writes no later entry after a batch fails', async () => {
  const database = createLimitedDatabase();
  database.setMany.mockRejectedValueOnce(new Error('disk full'));

  const write = createStorage(database).setMany(createEntries(2_000));

  await expect(write).rejects.toThrow('disk full');
  expect(await database.getAllKeys()).toEqual([]);
});
