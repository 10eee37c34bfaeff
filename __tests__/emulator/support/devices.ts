import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { deleteApp, getApps } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createEmulatorLoader } from '../../../dev/firebase/createEmulatorLoader';
import { startFirestoreProxy } from '../../../dev/firebase/startFirestoreProxy';
import {
  createAccount,
  retrySync,
  signIn,
} from '../../../src/account/accountThunks';
import { selectBookmarks } from '../../../src/bookmarks/bookmarkSelectors';
import { selectHistory } from '../../../src/history/historySelectors';
import { startRuntime } from '../../../src/startRuntime';
import { flushState } from '../../../src/store/createStore';
import { TABLE_NAMES } from '../../../src/store/storageFormat';
import {
  selectSyncStatus,
  selectUnsentChangeCount,
} from '../../../src/sync/syncSelectors';
import { createTestServices } from '../../support/createTestServices';
import { addCleanup } from './cleanups';
import { getServer, HOSTS } from './server';
import { waitUntil } from './waitUntil';
import { getStoredRecords } from '../../support/getStoredRecords';

export function createCredentials() {
  return { email: `${randomUUID()}@example.org`, password: 'test password' };
}

/** The app's real runtime, with its own storage, Firebase app and network link. */
export async function startDevice() {
  const appName = randomUUID();
  const proxy = await startFirestoreProxy(HOSTS.firestore);
  const services = createTestServices();
  const { values } = services.storage;
  const persistence = getReactNativePersistence({
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  });
  let runtime;

  async function start() {
    services.loadFirebase = createEmulatorLoader({
      appName,
      hosts: { ...HOSTS, firestore: proxy.host },
      loadPersistence: async () => persistence,
    });
    runtime = await startRuntime(services);
  }

  async function stop() {
    runtime.stop();
    await runtime.store.dispatch(flushState());
    await Promise.all(
      getApps()
        .filter(({ name }) => name === appName)
        .map(deleteApp),
    );
  }

  await start();
  addCleanup(() => stop().finally(proxy.close));
  return {
    services,
    proxy,
    setOnline: services.connectivity.setOnline,
    dispatch: action => runtime.store.dispatch(action),
    select: selector => selector(runtime.store.getState()),
    getBookmarks: () => selectBookmarks(runtime.store.getState()),
    getHistory: () => selectHistory(runtime.store.getState()),
    /** Loses everything but storage, the SDK's pending writes included. */
    async restart() {
      await stop();
      await start();
      // Skips the start-up delay.
      runtime.store.dispatch(retrySync());
    },
  };
}

export async function startSignedInDevice(credentials) {
  const device = await startDevice();
  expect(await device.dispatch(signIn(credentials))).toBe('success');
  await waitForStatus(device, 'idle');
  return device;
}

/** A new account, with its first device. */
export async function startAccount() {
  const credentials = createCredentials();
  const phone = await startDevice();
  expect(await phone.dispatch(createAccount(credentials))).toBe('success');
  await waitForStatus(phone, 'idle');
  const uid = phone.select(state => state.syncProgress.ownerUid);
  return { credentials, phone, server: getServer(uid) };
}

export async function startDevicePair() {
  const account = await startAccount();
  return { ...account, watch: await startSignedInDevice(account.credentials) };
}

export function waitForStatus(device, status) {
  return waitUntil(() => expect(device.select(selectSyncStatus)).toBe(status));
}

/** Every record of a device, tombstones included, by `<table name>/<id>`. */
export function getRecords(device) {
  return Object.fromEntries(
    TABLE_NAMES.flatMap(name =>
      Object.entries(getStoredRecords(device.select(state => state[name]))).map(
        ([id, { record }]) => [`${name}/${id}`, record],
      ),
    ),
  );
}

/** Waits until all `devices` have empty queues and equal records. */
export function waitForSync(...devices) {
  return waitUntil(() => {
    for (const device of devices) {
      expect(device.select(selectSyncStatus)).toBe('idle');
      expect(device.select(selectUnsentChangeCount)).toBe(0);
    }
    for (const device of devices.slice(1)) {
      // A failing `toEqual` would format a diff of every record on each poll.
      expect(
        isDeepStrictEqual(getRecords(device), getRecords(devices[0])),
      ).toBe(true);
    }
  });
}

/** Dispatches `action` on a clock that is `offsetMs` ahead. */
export function dispatchWithSkew(device, offsetMs, action) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + offsetMs);
  try {
    return device.dispatch(action);
  } finally {
    clock.mockRestore();
  }
}
