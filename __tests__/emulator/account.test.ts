import { setTimeout as sleep } from 'node:timers/promises';
import { confirmPasswordReset } from 'firebase/auth';
import {
  createAccount,
  resetPassword,
  signIn,
  signOut,
} from '../../src/account/accountThunks';
import { addBookmark } from '../../src/bookmarks/bookmarkThunks';
import { clearHistory, writeHistory } from '../../src/history/historyThunks';
import { selectSettings } from '../../src/settings/settingsSelectors';
import { updateSettings } from '../../src/settings/updateSettings';
import {
  selectAccountEmail,
  selectAccountStatus,
  selectSyncStatus,
  selectUnsentChangeCount,
} from '../../src/sync/syncSelectors';
import {
  createHistoryRecord,
  createPage,
  getTitles,
} from '../support/createRecords';
import {
  createCredentials,
  getRecords,
  startAccount,
  startDevice,
  startDevicePair,
  startSignedInDevice,
  waitForStatus,
  waitForSync,
} from './support/devices';
import { readResetCode } from './support/server';

function getStoredText(device) {
  return [...device.services.storage.values.values()].join();
}

async function changePassword(device, email, password) {
  await device.dispatch(resetPassword(email));
  const { auth } = await device.services.loadFirebase();
  await confirmPasswordReset(auth, await readResetCode(email), password);
}

describe('credentials', () => {
  it.each([
    ['a wrong password', signIn, { password: 'wrong' }, 'invalidCredentials'],
    [
      'an unknown email',
      signIn,
      { email: 'unknown@example.org' },
      'invalidCredentials',
    ],
    ['a malformed email', signIn, { email: 'example.org' }, 'invalidEmail'],
    ['an email in use', createAccount, {}, 'emailInUse'],
    [
      'a short password',
      createAccount,
      { ...createCredentials(), password: 'abc' },
      'weakPassword',
    ],
  ])('reports %s', async (_, createAction, overrides, expectedError) => {
    const { credentials } = await startAccount();
    const watch = await startDevice();

    const result = await watch.dispatch(
      createAction({ ...credentials, ...overrides }),
    );

    expect(result).toBe(expectedError);
    expect(watch.select(selectAccountStatus)).toBe('signedOut');
  });

  it('accepts the password chosen through the reset email', async () => {
    const { email } = (await startAccount()).credentials;
    const watch = await startDevice();

    await changePassword(watch, email, 'new password');

    expect(
      await watch.dispatch(signIn({ email, password: 'new password' })),
    ).toBe('success');
  });

  it('does not reveal that an email has no account', async () => {
    const watch = await startDevice();

    expect(await watch.dispatch(resetPassword('unknown@example.org'))).toBe(
      'success',
    );
  });

  it('never stores the password', async () => {
    const { phone, credentials } = await startAccount();

    expect(getStoredText(phone)).not.toContain(credentials.password);
  });
});

describe('sign-in', () => {
  it('survives a restart', async () => {
    const { phone, credentials } = await startAccount();

    await phone.restart();
    await waitForStatus(phone, 'idle');

    expect(phone.select(selectAccountEmail)).toBe(credentials.email);
  });

  /** Dispatches each device's actions, then signs the watch in to the phone's account. */
  async function signInAfter({ onPhone, onWatch }) {
    const { phone, credentials } = await startAccount();
    const watch = await startDevice();
    await phone.dispatch(onPhone);
    await waitForSync(phone);
    await watch.dispatch(onWatch);
    await watch.dispatch(signIn(credentials));
    await waitForSync(phone, watch);
    return phone;
  }

  it('merges the records made without an account', async () => {
    const phone = await signInAfter({
      onPhone: addBookmark(createPage('phone')),
      onWatch: addBookmark(createPage('watch')),
    });

    expect(getTitles(phone.getBookmarks()).sort()).toEqual(['phone', 'watch']);
  });

  it("does not overwrite the account's settings with defaults", async () => {
    const { phone, credentials, server } = await startAccount();
    await phone.dispatch(updateSettings({ keyboard: 'system' }));
    await waitForSync(phone);
    const documents = await server.read('settings');

    const watch = await startSignedInDevice(credentials);

    expect(watch.select(selectSettings).keyboard).toBe('system');
    expect(await server.read('settings')).toEqual(documents);
  });

  it.each([
    [
      { keyboard: 'system' },
      { textScale: 1.4 },
      { keyboard: 'system', textScale: 1 },
    ],
    [
      { keyboard: 'system' },
      { historyEnabled: false },
      { keyboard: 'system', historyEnabled: false },
    ],
    [
      { historyEnabled: false },
      { historyEnabled: true },
      { historyEnabled: false },
    ],
  ])(
    'merges account settings %j and later local settings %j',
    async (accountSettings, localSettings, expected) => {
      const phone = await signInAfter({
        onPhone: updateSettings(accountSettings),
        onWatch: updateSettings(localSettings),
      });

      expect(phone.select(selectSettings)).toMatchObject(expected);
    },
  );

  it('uploads the local settings to an account that has none', async () => {
    const phone = await signInAfter({
      onPhone: addBookmark(createPage('phone')),
      onWatch: updateSettings({ textScale: 1.4 }),
    });

    expect(phone.select(selectSettings).textScale).toBe(1.4);
  });

  it.each([
    ['onPhone', 'onWatch'],
    ['onWatch', 'onPhone'],
  ])(
    'keeps visits made %s despite an earlier Clear all %s',
    async (visitKey, clearKey) => {
      const phone = await signInAfter({
        [visitKey]: writeHistory([createHistoryRecord('visit')]),
        [clearKey]: clearHistory(),
      });

      expect(getTitles(phone.getHistory())).toEqual(['visit']);
    },
  );
});

describe('voluntary sign-out', () => {
  it('removes records, cursors and the token from the device, but not from the server', async () => {
    const { phone, server } = await startAccount();
    await phone.dispatch(addBookmark(createPage('tides')));
    await waitForSync(phone);

    expect(await phone.dispatch(signOut())).toBe('success');

    expect(phone.select(selectSyncStatus)).toBe('noAccount');
    expect([...phone.services.storage.values.keys()]).toEqual([
      'formatVersion',
    ]);
    expect(Object.keys(await server.read('bookmarks'))).toHaveLength(1);
  });

  it('keeps a write in flight away from the next account', async () => {
    const { phone } = await startAccount();
    const other = await startAccount();
    phone.proxy.pause('requests');
    await phone.dispatch(addBookmark(createPage('private')));
    await waitForStatus(phone, 'syncing');

    await phone.dispatch(signOut());
    await phone.dispatch(signIn(other.credentials));
    phone.proxy.resume();
    await waitForSync(phone);

    expect(getRecords(phone)).toEqual({});
    expect(await other.server.read('bookmarks')).toEqual({});
  });
});

describe('forced sign-out', () => {
  /** The watch has one unsent bookmark when the phone resets the password. */
  async function startExpiredWatch() {
    const { phone, watch, credentials, server } = await startDevicePair();
    const { email } = credentials;
    watch.setOnline(false);
    await watch.dispatch(addBookmark(createPage('unsent')));
    // A reset revokes the tokens issued in an earlier second.
    await sleep(1100);
    await changePassword(phone, email, 'new password');
    await watch.restart();
    watch.setOnline(true);
    await waitForStatus(watch, 'noAccount');
    return { watch, server, credentials: { email, password: 'new password' } };
  }

  it("keeps the queue for the same user's next sign-in", async () => {
    const { watch, server, credentials } = await startExpiredWatch();
    expect(watch.select(selectAccountStatus)).toBe('expired');
    expect(watch.select(selectUnsentChangeCount)).toBe(1);

    await watch.dispatch(signIn(credentials));
    await waitForSync(watch);

    expect(getTitles(Object.values(await server.read('bookmarks')))).toEqual([
      'unsent',
    ]);
  });

  it('gives none of the records to another user', async () => {
    const { watch } = await startExpiredWatch();
    const other = await startAccount();

    await watch.dispatch(signIn(other.credentials));
    await waitForSync(watch);

    expect(getStoredText(watch)).not.toContain('unsent');
    expect(await other.server.read('bookmarks')).toEqual({});
  });
});
