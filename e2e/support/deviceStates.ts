import type { Page } from '@playwright/test';
import type { RootState } from '../../src/store/createStore';
import type { AccountStatus } from '../../src/sync/syncSlice';
import { expect, type Device, type DeviceOptions } from './fixtures';

/** Firebase loads lazily from here, so a route on it stalls or fails sync. */
export const CHUNK_URLS = '**/assets/*.js';

/** Starts in flight mode, because Firebase would find no user and expire the sign-in. */
export function createAccountOptions(
  accountStatus: AccountStatus,
): DeviceOptions {
  const syncProgress: RootState['syncProgress'] = {
    accountStatus,
    ownerUid: 'owner',
    email: 'demo@example.org',
    lastSyncAt: Date.now(),
    cursors: { bookmarks: null, history: null, settings: null },
    appliedClearVersion: null,
  };
  return {
    bookmarks: [{ url: 'https://tides.example/', title: 'Tide times' }],
    storageEntries: { syncProgress: JSON.stringify(syncProgress) },
    preparePage: startInFlightMode,
  };
}

export function startInFlightMode(page: Page): Promise<unknown> {
  return page.addInitScript(() => {
    sessionStorage.setItem('watch/flightMode', 'true');
    sessionStorage.setItem('phone/flightMode', 'true');
  });
}

export function stallStorageReads(page: Page): Promise<unknown> {
  return page.addInitScript(() => {
    Object.assign(IDBObjectStore.prototype, {
      get: () => new Promise(() => {}),
    });
  });
}

/** Throws from a timer, and removes that exception from the test's `pageErrors`. */
export async function throwUncaughtException(
  device: Device,
  pageErrors: Error[],
): Promise<void> {
  await device.page.evaluate(() => {
    setTimeout(() => {
      throw new Error('Timer callback failed');
    });
  });
  await expect.poll(() => pageErrors.length).toBe(1);
  pageErrors.pop();
  await expect(device.getText('Something went wrong')).toBeVisible();
}
