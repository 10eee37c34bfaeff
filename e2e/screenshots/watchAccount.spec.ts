import {
  CHUNK_URLS,
  createAccountOptions,
  startInFlightMode,
} from '../support/deviceStates';
import { test } from '../support/fixtures';
import { submitText } from '../support/typeOnKeyboard';
import {
  createAccount,
  openWatchAccount,
  submitWatchSignIn,
  SYSTEM_KEYBOARD,
} from '../sync/accountActions';

test('sign-in', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch({ preparePage: startInFlightMode });
  await openWatchAccount(watch);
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
  await openWatchAccount(watch);
  await captureScreenshot(watch, 'account-offline');
  await watch.page.route(CHUNK_URLS, () => {});
  await watch.setFlightMode(false);
  await captureScreenshot(watch, 'account-syncing');
  await watch.tapButton('Sign out');
  await captureScreenshot(watch, 'sign-out');
});

test('sync error', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch(createAccountOptions('signedIn'));
  await openWatchAccount(watch);
  await watch.page.route(CHUNK_URLS, route => route.abort());
  await watch.setFlightMode(false);
  await captureScreenshot(watch, 'account-error');
});

test('expired sign-in', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch(createAccountOptions('expired'));
  await openWatchAccount(watch);
  await captureScreenshot(watch, 'account-expired');
  await watch.tapButton('Sign in');
  await watch.tapButton(/^Email/);
  await submitText(watch, 'x');
  await watch.tapButton(/^Password/);
  await submitText(watch, 'tide');
  await watch.tapButton('Sign in');
  await captureScreenshot(watch, 'sign-in-other-account');
});

test('no Firebase settings', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch({ hasFirebase: false });
  await openWatchAccount(watch);
  await captureScreenshot(watch, 'account-unavailable');
});

// Only a server confirms a sync. `npm run screenshots:synced` starts the emulators.
if (process.env.FIRESTORE_EMULATOR_HOST) {
  test('synced', async ({ openWatch, captureScreenshot }) => {
    const watch = await openWatch(SYSTEM_KEYBOARD);
    await openWatchAccount(watch);
    await submitWatchSignIn(watch, await createAccount());
    await captureScreenshot(watch, 'account-up-to-date');
    await watch.tapButton('Sign out');
    await captureScreenshot(watch, 'sign-out-up-to-date');
  });
}
