import type { AccountStatus, SyncProgress } from '../../src/sync/syncSlice';
import { createPages, getInput } from '../phone/phoneActions';
import { test, type DeviceOptions } from '../support/fixtures';

function createAccountOptions(accountStatus: AccountStatus): DeviceOptions {
  const syncProgress: SyncProgress = {
    accountStatus,
    ownerUid: 'owner',
    email: 'sailor@example.org',
    lastSyncAt: Date.now(),
    cursors: { bookmarks: null, history: null, settings: null },
    appliedClearVersion: null,
  };
  return {
    hasFirebase: true,
    bookmarks: createPages(2),
    storageEntries: { syncProgress: JSON.stringify(syncProgress) },
  };
}

test('signed out', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({ hasFirebase: true });
  await phone.setFlightMode(true);
  await phone.tapButton(/^Sync status/);
  await captureScreenshot(phone, 'phone-account-signed-out');
  await phone.tapButton('Create account');
  await captureScreenshot(phone, 'phone-create-account');
  await phone.tapButton('Back');
  await phone.tapButton('Sign in');
  await getInput(phone, 'Email').fill('sailor@example.org');
  await getInput(phone, 'Password').fill('a long password');
  await phone.tapButton('Sign in');
  await captureScreenshot(phone, 'phone-sign-in-error');
  await phone.tapButton('Forgot password?');
  await captureScreenshot(phone, 'phone-reset-password');
  await phone.page.route('**/accounts:sendOobCode*', route =>
    route.fulfill({ json: {} }),
  );
  await phone.setFlightMode(false);
  await phone.tapButton('Send reset link');
  await phone.getButton('Back to sign in').waitFor();
  await captureScreenshot(phone, 'phone-reset-password-sent');
});

test('without Firebase settings', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({ hasFirebase: false });
  await phone.tapButton(/^Sync status/);
  await captureScreenshot(phone, 'phone-account-unavailable');
});

test('signed in', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({
    ...createAccountOptions('signedIn'),
    // Firebase would find no user, so it must not load before flight mode is on.
    preparePage: page => page.clock.pauseAt(Date.now()),
  });
  await phone.setFlightMode(true);
  await phone.page.clock.resume();
  await captureScreenshot(phone, 'phone-bookmarks-offline');
  await phone.tapButton(/^Sync status/);
  await captureScreenshot(phone, 'phone-account-offline');
  await phone.tapButton('Sign out');
  await captureScreenshot(phone, 'phone-sign-out');
  await phone.tapButton('Cancel');
  await phone.tapButton('Delete account');
  await captureScreenshot(phone, 'phone-delete-account');
});

for (const accountStatus of ['expired', 'deleting'] as const) {
  test(`${accountStatus} account`, async ({ openPhone, captureScreenshot }) => {
    const phone = await openPhone(createAccountOptions(accountStatus));
    await captureScreenshot(phone, `phone-bookmarks-${accountStatus}`);
    await phone.tapButton('Account');
    await captureScreenshot(phone, `phone-account-${accountStatus}`);
  });
}
