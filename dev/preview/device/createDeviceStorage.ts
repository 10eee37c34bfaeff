import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../../src/services/Services';
import type { DeviceControls, StorageFailure } from './deviceControls';
import { parameters } from './parameters';

type DeviceStorage = KeyValueStorage &
  Pick<DeviceControls, 'setStorageFailure' | 'readStorage'>;

/** AsyncStorage on IndexedDB, with one database per device and injectable failures. */
export async function createDeviceStorage(
  deviceName: string,
): Promise<DeviceStorage> {
  const storage = createAsyncStorage(deviceName);
  let failure = parameters.storageFailure ?? null;

  if (window.initialStorageEntries !== undefined) {
    if ((await storage.getAllKeys()).length === 0) {
      await storage.setMany(window.initialStorageEntries);
    }
  }

  function runOperation<Result>(
    kind: StorageFailure,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return failure === kind
      ? Promise.reject(new Error(`Injected storage ${kind} failure`))
      : operation();
  }

  return {
    getAllKeys: () => runOperation('read', storage.getAllKeys),
    getMany: keys => runOperation('read', () => storage.getMany(keys)),
    setMany: entries => runOperation('write', () => storage.setMany(entries)),
    removeMany: keys => runOperation('write', () => storage.removeMany(keys)),
    setStorageFailure(value) {
      failure = value;
    },
    readStorage: async () => storage.getMany(await storage.getAllKeys()),
  };
}
