import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectBookmarks } from '../../../src/bookmarks/bookmarkSelectors';
import type { FirebaseClient } from '../../../src/services/Services';
import {
  updateProgress,
  type AccountStatus,
} from '../../../src/sync/syncSlice';
import {
  advanceTime,
  confirmDialog,
  enterText,
  getButton,
  NEWS,
  pressButton,
  renderPhoneApp,
  TIDES,
} from './support/renderPhoneApp';

jest.useFakeTimers({ now: new Date('2027-03-01T10:10') });

const EMAIL = 'sailor@example.org';

function createPendingLoader() {
  return jest.fn(() => new Promise<FirebaseClient>(() => {}));
}

function createRejectingLoader(code: string) {
  return jest.fn(() => Promise.reject({ code }));
}

function renderWithAccount(
  accountStatus: AccountStatus,
  loadFirebase: () => Promise<FirebaseClient> = createPendingLoader(),
) {
  const lastSyncAt = Date.parse('2027-03-01T10:08');
  return renderPhoneApp({
    bookmarks: [TIDES, NEWS],
    services: { loadFirebase },
    seedStore: store =>
      store.dispatch(
        updateProgress({
          accountStatus,
          ownerUid: 'owner',
          email: EMAIL,
          lastSyncAt,
        }),
      ),
  });
}

async function openForm(
  name: string,
  loadFirebase: () => Promise<FirebaseClient> = createPendingLoader(),
) {
  await renderPhoneApp({ services: { loadFirebase } });
  await pressButton('Sync status: Sync off');
  await pressButton(name);
}

async function submitCredentials(
  buttonName: string,
  email: string,
  password: string,
) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton(buttonName);
}

describe('sync status', () => {
  it('offers no sign-in without Firebase settings', async () => {
    await renderPhoneApp();
    await pressButton('Sync status: Sync off');
    expect(
      screen.getByText('Your data stays on this device.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Sign in')).toBeNull();
  });

  it('shows the last sync time and the unsent count while syncing', async () => {
    await renderWithAccount('signedIn');
    await pressButton('Sync status: Syncing…');
    expect(
      screen.getByText(/Today, 10:08\s2 changes waiting/),
    ).toBeOnTheScreen();
  });

  it('counts the unsent changes in a strip while offline', async () => {
    const { connectivity } = await renderWithAccount('signedIn');
    await act(async () => connectivity.setOnline(false));
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Offline. 2 changes will sync later.',
    );
  });

  it.each([
    ['the strip', async () => {}],
    ['the account screen', () => pressButton("Sync status: Couldn't sync")],
  ])('reconnects after an error with Retry on %s', async (_name, navigate) => {
    const loadFirebase = createRejectingLoader('permission-denied');
    await renderWithAccount('signedIn', loadFirebase);
    await advanceTime(600);
    await navigate();
    await pressButton('Retry');
    await advanceTime(1);
    expect(loadFirebase).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['expired', 'Sign in again'],
    ['deleting', 'Finish deleting account'],
  ] as const)(
    'leads from the strip of an %s account to "%s"',
    async (accountStatus, expectedButton) => {
      await renderWithAccount(accountStatus);
      await pressButton('Account');
      expect(getButton(expectedButton)).toBeOnTheScreen();
    },
  );
});

describe('forms', () => {
  it.each([
    ['Sign in', '', 'password', 'Enter your email.'],
    ['Sign in', 'sailor', 'password', "That email doesn't look right."],
    ['Sign in', EMAIL, '', 'Enter your password.'],
    ['Create account', EMAIL, 'short', /at least 8 characters/],
  ])(
    '%s refuses email %j with password %j',
    async (name, email, password, expectedError) => {
      const loadFirebase = createPendingLoader();
      await openForm(name, loadFirebase);
      await submitCredentials(name, email, password);
      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
      expect(loadFirebase).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['Sign in', 'auth/invalid-credential', 'Wrong email or password.'],
    ['Create account', 'auth/email-already-in-use', /already has an account/],
  ])('%s explains %s and keeps the text', async (name, code, expectedError) => {
    await openForm(name, createRejectingLoader(code));
    await submitCredentials(name, EMAIL, 'long password');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('sends another request after a refusal', async () => {
    const loadFirebase = createRejectingLoader('auth/invalid-credential');
    await openForm('Sign in', loadFirebase);
    await submitCredentials('Sign in', EMAIL, 'long password');
    await pressButton('Sign in');
    expect(loadFirebase).toHaveBeenCalledTimes(2);
  });

  it('sends no second request while one is pending', async () => {
    const loadFirebase = createPendingLoader();
    await openForm('Sign in', loadFirebase);
    await submitCredentials('Sign in', EMAIL, 'long password');
    await act(async () =>
      fireEvent(screen.getByLabelText('Password'), 'submitEditing'),
    );
    expect(getButton('Sign in')).toBeBusy();
    expect(loadFirebase).toHaveBeenCalledTimes(1);
  });

  it('masks the password until Show password', async () => {
    await openForm('Sign in');
    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  it('confirms a reset link without revealing an unknown email', async () => {
    await openForm('Sign in', createRejectingLoader('auth/user-not-found'));
    await enterText('Email', EMAIL);
    await pressButton('Forgot password?');
    await pressButton('Send reset link');
    expect(
      screen.getByText(
        `If ${EMAIL} has an account, a reset link is on its way.`,
      ),
    ).toBeOnTheScreen();
  });

  it('warns before another account replaces an expired one', async () => {
    await renderWithAccount('expired');
    await pressButton('Account');
    await pressButton('Sign in again');
    expect(screen.queryByRole('alert')).toBeNull();
    await enterText('Email', 'other@example.org');
    expect(screen.getByRole('alert')).toHaveTextContent(/different account/);
  });

  it('reports a wrong password for account deletion', async () => {
    await renderWithAccount(
      'signedIn',
      createRejectingLoader('auth/invalid-credential'),
    );
    await pressButton(/^Sync status/);
    await pressButton('Delete account');
    await enterText('Password', 'wrong password');
    await pressButton('Delete account');
    expect(screen.getByRole('alert')).toHaveTextContent('Wrong password.');
  });
});

describe('sign-out', () => {
  async function openSignOutDialog() {
    const phone = await renderWithAccount(
      'signedIn',
      jest.fn().mockResolvedValue({ auth: { signOut: jest.fn() } }),
    );
    await pressButton(/^Sync status/);
    await pressButton('Sign out');
    return phone;
  }

  it('warns about unsent changes', async () => {
    await openSignOutDialog();
    expect(screen.getByRole('alert')).toHaveTextContent(
      '2 changes not synced yet will be lost.',
    );
  });

  it.each([
    ['Cancel', 2],
    ['Sign out', 0],
  ])('after %s keeps %d bookmarks', async (label, expectedCount) => {
    const { readStoredState } = await openSignOutDialog();
    await confirmDialog(label);
    expect(selectBookmarks(await readStoredState())).toHaveLength(
      expectedCount,
    );
  });
});

it('goes back one screen on a double tap', async () => {
  await openForm('Sign in');
  const backButton = getButton('Back');
  await act(async () => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });
  await advanceTime(1000);
  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});
