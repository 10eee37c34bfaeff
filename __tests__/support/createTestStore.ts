import { createStore } from '../../src/store/createStore';
import { createTestServices } from './createTestServices';

export async function createTestStore(overrides = {}) {
  const services = createTestServices(overrides);
  const store = await createStore(services);
  return {
    services,
    store,
    dispatch: store.dispatch,
    select: selector => selector(store.getState()),
    /** The state that a new process would load from the same storage. */
    loadStoredState: async () => (await createStore(services)).getState(),
  };
}
