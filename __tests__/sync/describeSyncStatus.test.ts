import { describeSyncStatus } from '../../src/sync/describeSyncStatus';

const SUMMARY = {
  status: 'idle',
  accountStatus: 'signedIn',
  lastSyncAt: null,
  unsentChangeCount: 0,
};

it.each([
  ['idle', 'signedIn', 'Up to date', false],
  ['syncing', 'signedIn', 'Syncing…', false],
  ['offline', 'signedIn', 'Offline', true],
  ['error', 'signedIn', "Couldn't sync", true],
  ['error', 'deleting', "Couldn't sync", false],
  ['noAccount', 'signedOut', 'Sync off', false],
])('describes %s while %s', (status, accountStatus, title, canRetry) => {
  expect(
    describeSyncStatus({ ...SUMMARY, status, accountStatus }, true),
  ).toMatchObject({ title, canRetry });
});

it.each([
  [
    { lastSyncAt: new Date(2020, 2, 4, 9, 5).getTime() },
    ['Last sync: 4 March 2020, 09:05'],
  ],
  [{ unsentChangeCount: 1 }, ['Not synced yet', '1 change waiting']],
  [
    { accountStatus: 'expired', unsentChangeCount: 2 },
    ['You were signed out. Sign in again.', '2 changes waiting'],
  ],
])('gives the details of %j', (overrides, expectedDetails) => {
  expect(
    describeSyncStatus({ ...SUMMARY, ...overrides }, true).details,
  ).toEqual(expectedDetails);
});

it('suggests no sign-in in a build without Firebase settings', () => {
  const summary = {
    ...SUMMARY,
    status: 'noAccount',
    accountStatus: 'signedOut',
  };

  expect(describeSyncStatus(summary, false).details).toEqual([
    'Your data stays on this device.',
  ]);
});
