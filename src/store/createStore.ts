import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { readState } from './readState';
import { rootReducer, type RootState } from './rootReducer';
import { setWriteFailed } from './storageSlice';
import { writeState } from './writeState';

export type { RootState };

export interface ThunkContext {
  services: Services;
  /** Resolves to true once the current state is in storage, or to false on failure. */
  persistState(): Promise<boolean>;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/**
 * Loads the store and persists each later change. It rejects when storage
 * cannot be read, so an empty state never overwrites stored data.
 */
export async function createStore(services: Services): Promise<AppStore> {
  const context: ThunkContext = { services, persistState };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await readState(services.storage),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let storedState = store.getState();
  let lastWrite = Promise.resolve(true);

  // `storedState` advances only on success, so the next write retries a failure.
  async function writeChanges(): Promise<boolean> {
    const state = store.getState();
    let isStored = true;
    try {
      await writeState(services.storage, storedState, state);
      storedState = state;
    } catch {
      isStored = false;
    }
    if (store.getState().storage.hasWriteFailed === isStored) {
      store.dispatch(setWriteFailed(!isStored));
    }
    return isStored;
  }

  function persistState(): Promise<boolean> {
    lastWrite = lastWrite.then(writeChanges);
    return lastWrite;
  }

  store.subscribe(persistState);
  return store;
}

/** Resolves to whether the current state reached storage. */
export function flushState(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistState }) => persistState();
}

/** A flush also writes whatever an earlier write failed to. */
export const retryFailedWrite = flushState;
