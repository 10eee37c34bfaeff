import { randomUUID } from 'node:crypto';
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
    ...overrides,
  };
}
