import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { createBookmarkRecord } from '../../../__tests__/support/createRecords';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { createFakeWatchDevice } from '../../../dev/fakes/createFakeWatchDevice';
import { selectBookmarks } from '../../../src/bookmarks/bookmarkSelectors';
import { WatchServicesContext } from '../../../src/services/ServicesContext';
import { setSyncStatus } from '../../../src/sync/syncSlice';
import { AccountScreen } from '../src/screens/AccountScreen';
import { findButton, renderWatchApp } from './support/renderWatchApp';
import { submitText } from './support/typeOnKeyboard';
import {
  advanceTime,
  createSeed,
  performAction,
  pressButton,
  queryButton,
  queryHeading,
} from './support/watchActions';

jest.useFakeTimers({ now: new Date(2027, 0, 10, 10, 9) });

const SIGNED_IN = {
  accountStatus: 'signedIn',
  ownerUid: 'owner',
  email: 'me@a.org',
  lastSyncAt: new Date(2027, 0, 10, 9, 41).getTime(),
};
const EXPIRED = { ...SIGNED_IN, accountStatus: 'expired' };
const BOOKMARKS = [createBookmarkRecord('tides')];

const stallLoading = () => new Promise(() => {});
const rejectCredentials = () =>
  Promise.reject({ code: 'auth/invalid-credential' });

/** Renders the screen without the sync engine, which would overwrite `status`. */
async function renderStatus(status) {
  const { store, services } = await createTestStore({
    loadFirebase: stallLoading,
  });
  await createSeed({ bookmarks: BOOKMARKS, syncProgress: SIGNED_IN })(store);
  store.dispatch(setSyncStatus(status));
  const Stack = createStackNavigator();
  render(
    <GestureHandlerRootView>
      <WatchServicesContext
        value={{ ...services, ...createFakeWatchDevice().services }}
      >
        <Provider store={store}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Account" component={AccountScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </Provider>
      </WatchServicesContext>
    </GestureHandlerRootView>,
  );
  await advanceTime(0);
}

async function openAccount(loadFirebase, seed = {}) {
  const app = await renderWatchApp({
    services: { loadFirebase },
    seedStore: createSeed(seed),
  });
  await pressButton('Settings');
  await pressButton(/^Account/);
  return app;
}

async function fillField(name, text) {
  await pressButton(name);
  await submitText(text);
  await advanceTime(300);
}

async function fillSignInForm(loadFirebase) {
  const app = await openAccount(loadFirebase);
  await pressButton('Sign in');
  await fillField(/^Email/, 'me@a.org');
  await fillField(/^Password/, 'secret');
  return app;
}

describe('the sync status', () => {
  it.each([
    ['idle', 'Up to date', false],
    ['syncing', 'Syncing…', false],
    ['offline', 'Offline', true],
    ['error', "Couldn't sync", true],
  ])('shows %s as "%s"', async (status, title, canRetry) => {
    await renderStatus(status);
    expect(queryHeading(title)).toBeOnTheScreen();
    expect(queryButton('Retry') !== null).toBe(canRetry);
  });

  it('shows the last sync time and the unsent change count', async () => {
    await renderStatus('offline');
    expect(
      screen.getByText('Last sync: Today, 09:41\n2 changes waiting'),
    ).toBeOnTheScreen();
  });

  it('offers sign-in without an account', async () => {
    await openAccount(stallLoading);
    expect(queryHeading('Sync off')).toBeOnTheScreen();
    expect(queryButton('Sign in')).toBeOnTheScreen();
  });

  it('offers no sign-in without Firebase settings', async () => {
    await openAccount(null);
    expect(queryHeading('Sync off')).toBeOnTheScreen();
    expect(queryButton('Sign in')).toBeNull();
  });

  it('reconnects on Retry', async () => {
    const loadFirebase = jest.fn().mockRejectedValue(new Error('Load failed'));
    await openAccount(loadFirebase, { syncProgress: SIGNED_IN });
    loadFirebase.mockImplementation(stallLoading);
    await pressButton('Retry');
    expect(queryHeading('Syncing…')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('is disabled until both fields are filled', async () => {
    await openAccount(stallLoading);
    await pressButton('Sign in');
    await fillField(/^Email/, 'me@a.org');
    expect(await findButton('Sign in')).toBeDisabled();
  });

  it('neither shows nor stores the password', async () => {
    const { storage } = await fillSignInForm(rejectCredentials);
    expect(
      screen.queryByText(/secret/, { includeHiddenElements: true }),
    ).toBeNull();
    await pressButton('Sign in');
    expect([...storage.values.values()].join()).not.toContain('secret');
  });

  it('shows progress during the request', async () => {
    await fillSignInForm(stallLoading);
    await pressButton('Sign in');
    expect(screen.getByLabelText('Signing in…')).toBeOnTheScreen();
  });

  it('explains rejected credentials', async () => {
    await fillSignInForm(rejectCredentials);
    await pressButton('Sign in');
    expect(screen.getByText('Wrong email or password.')).toBeOnTheScreen();
  });

  it('returns from a failure to the filled form', async () => {
    const { device } = await fillSignInForm(rejectCredentials);
    await pressButton('Sign in');
    await performAction(device.pressBackButton);
    expect(queryButton('Email, me@a.org')).toBeOnTheScreen();
  });

  it('asks before going back discards the typed credentials', async () => {
    const { device } = await fillSignInForm(stallLoading);
    await performAction(device.pressBackButton);
    expect(queryHeading('Discard your text?')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(queryButton('Email, me@a.org')).toBeOnTheScreen();
  });

  it('prefills the email after a forced sign-out', async () => {
    await openAccount(stallLoading, { syncProgress: EXPIRED });
    await pressButton('Sign in');
    expect(queryButton('Email, me@a.org')).toBeOnTheScreen();
  });

  it('asks before another account replaces the kept data', async () => {
    await openAccount(stallLoading, { syncProgress: EXPIRED });
    await pressButton('Sign in');
    await fillField(/^Email/, 'x');
    await fillField(/^Password/, 'secret');
    await pressButton('Sign in');
    expect(queryHeading('Switch account?')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  const seed = { bookmarks: BOOKMARKS, syncProgress: SIGNED_IN };

  it('warns about unsent changes', async () => {
    await openAccount(stallLoading, seed);
    await pressButton('Sign out');
    expect(
      screen.getByText('2 changes not synced yet will be lost.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 1],
    ['Sign out', 0],
  ])('applies the answer "%s"', async (answer, expectedBookmarkCount) => {
    const { readStoredState } = await openAccount(null, seed);
    await pressButton('Sign out');
    await pressButton(answer);
    expect(selectBookmarks(await readStoredState())).toHaveLength(
      expectedBookmarkCount,
    );
  });
});
