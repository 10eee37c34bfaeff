import { randomUUID } from 'node:crypto';
import { createEmitter } from '../../dev/fakes/createEmitter';
import { createFakeConnectivity } from '../../dev/fakes/createFakeConnectivity';
import { createFakeHttpClient } from '../../dev/fakes/createFakeHttpClient';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';

export function createTestServices(overrides = {}) {
  return {
    storage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    http: createFakeHttpClient(),
    createId: randomUUID,
    loadFirebase: null,
    uncaughtExceptions: createEmitter<void>(),
    ...overrides,
  };
}
