import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomBytes } from 'react-native-quick-crypto';
import { v4 as createUuid } from 'uuid';
import type { AppServices, Services } from '../services/Services';
import { createConnectivity } from './createConnectivity';
import { createHttpClient } from './createHttpClient';
import { createStorage } from './createStorage';
import { interceptUncaughtExceptions } from './interceptUncaughtExceptions';

const UUID_BYTE_COUNT = 16;

export function createSharedServices(
  loadFirebase: Services['loadFirebase'],
): AppServices {
  return {
    storage: createStorage(createAsyncStorage('porthole')),
    connectivity: createConnectivity(),
    http: createHttpClient(),
    // Hermes has no global `crypto` for uuid to use.
    createId: () => createUuid({ random: randomBytes(UUID_BYTE_COUNT) }),
    loadFirebase,
    uncaughtExceptions: interceptUncaughtExceptions(),
  };
}
