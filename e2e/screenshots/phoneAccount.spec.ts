import { getInput, openSection } from '../phone/phoneActions';
import { CHUNK_URLS, createAccountOptions } from '../support/deviceStates';
import { test } from '../support/fixtures';
import { createAccount, signInOnPhone } from '../sync/accountActions';

test('signed out', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone({ hasFirebase: true });
  await phone.setFlightMode(true);
  await phone.tapButton(/^Sync status/);
  await captureScreenshot(phone, 'phone-account-signed-out');
  await phone.tapButton('Create account');
  await captureScreenshot(phone, 'phone-create-account');
  await phone.tapButton('Back');
  await phone.tapButton('Sign in');
  await getInput(phone, 'Email').fill('demo@example.org');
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
  const phone = await openPhone(createAccountOptions('signedIn'));
  await captureScreenshot(phone, 'phone-bookmarks-offline');
  await phone.tapButton(/^Sync status/);
  await captureScreenshot(phone, 'phone-account-offline');
  await phone.tapButton('Sign out');
  await captureScreenshot(phone, 'phone-sign-out');
  await phone.tapButton('Cancel');
  await phone.tapButton('Delete account');
  await captureScreenshot(phone, 'phone-delete-account');
});

test('syncing', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone(createAccountOptions('signedIn'));
  await openSection(phone, 'Settings');
  await phone.page.route(CHUNK_URLS, () => {});
  await phone.setFlightMode(false);
  await captureScreenshot(phone, 'phone-settings-syncing');
  await phone.tapButton(/^Syncing/);
  await captureScreenshot(phone, 'phone-account-syncing');
});

test('sync error', async ({ openPhone, captureScreenshot }) => {
  const phone = await openPhone(createAccountOptions('signedIn'));
  await phone.getText('Tide times').waitFor();
  await phone.page.route(CHUNK_URLS, route => route.abort());
  await phone.setFlightMode(false);
  await captureScreenshot(phone, 'phone-bookmarks-sync-error');
  await phone.tapButton(/^Sync status/);
  await captureScreenshot(phone, 'phone-account-sync-error');
});

for (const accountStatus of ['expired', 'deleting'] as const) {
  test(`${accountStatus} account`, async ({ openPhone, captureScreenshot }) => {
    const phone = await openPhone(createAccountOptions(accountStatus));
    await captureScreenshot(phone, `phone-bookmarks-${accountStatus}`);
    await phone.tapButton('Account');
    await captureScreenshot(phone, `phone-account-${accountStatus}`);
  });
}

// Only a server confirms a sync. `npm run screenshots:synced` starts the emulators.
if (process.env.FIRESTORE_EMULATOR_HOST) {
  test('synced', async ({ openPhone, captureScreenshot }) => {
    const phone = await openPhone();
    await signInOnPhone(phone, await createAccount());
    await openSection(phone, 'Settings');
    await captureScreenshot(phone, 'phone-settings-up-to-date');
    await phone.tapButton(/^Up to date/);
    await captureScreenshot(phone, 'phone-account-up-to-date');
  });
}
