import type { Page } from '@playwright/test';
import type { AccountStatus, SyncProgress } from '../../src/sync/syncSlice';
import { test, type DeviceOptions, type Watch } from '../support/fixtures';
import { submitText } from '../support/typeOnKeyboard';

/** Firebase loads lazily from here, so a route on it stalls or fails sync. */
const CHUNK_URLS = '**/assets/*.js';

function createAccountOptions(accountStatus: AccountStatus): DeviceOptions {
  const syncProgress: SyncProgress = {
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

function startInFlightMode(page: Page): Promise<unknown> {
  return page.addInitScript(() =>
    sessionStorage.setItem('watch/flightMode', 'true'),
  );
}

async function openAccount(watch: Watch): Promise<void> {
  await watch.tapButton('Settings');
  await watch.tapButton(/^Account/);
}

test('sign-in', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch({ preparePage: startInFlightMode });
  await openAccount(watch);
  await captureScreenshot(watch, 'account-signed-out');
  await watch.tapButton('Sign in');
  await captureScreenshot(watch, 'sign-in-empty');
  await watch.tapButton(/^Email/);
  await submitText(watch, 'me@a.example');
  await watch.tapButton(/^Password/);
  await submitText(watch, 'tide');
  await captureScreenshot(watch, 'sign-in-filled');
  await watch.tapButton('Sign in');
  await captureScreenshot(watch, 'sign-in-failed');
  await watch.tapButton('Back');
  await watch.page.route(CHUNK_URLS, () => {});
  await watch.setFlightMode(false);
  await watch.tapButton('Sign in');
  await captureScreenshot(watch, 'sign-in-submitting');
});

test('offline, syncing and sign-out', async ({
  openWatch,
  captureScreenshot,
}) => {
  const watch = await openWatch(createAccountOptions('signedIn'));
  await openAccount(watch);
  await captureScreenshot(watch, 'account-offline');
  await watch.page.route(CHUNK_URLS, () => {});
  await watch.setFlightMode(false);
  await captureScreenshot(watch, 'account-syncing');
  await watch.tapButton('Sign out');
  await captureScreenshot(watch, 'sign-out');
});

test('sync error', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch(createAccountOptions('signedIn'));
  await openAccount(watch);
  await watch.page.route(CHUNK_URLS, route => route.abort());
  await watch.setFlightMode(false);
  await captureScreenshot(watch, 'account-error');
});

test('expired sign-in', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch(createAccountOptions('expired'));
  await openAccount(watch);
  await captureScreenshot(watch, 'account-expired');
  await watch.tapButton('Sign in again');
  await watch.tapButton(/^Email/);
  await submitText(watch, 'x');
  await watch.tapButton(/^Password/);
  await submitText(watch, 'tide');
  await watch.tapButton('Sign in');
  await captureScreenshot(watch, 'sign-in-other-account');
});

test('no Firebase settings', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch({ hasFirebase: false });
  await openAccount(watch);
  await captureScreenshot(watch, 'account-unavailable');
});
