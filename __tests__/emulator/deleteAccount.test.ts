import { deleteAccount, signIn } from '../../src/account/accountThunks';
import { PAGE_SIZE } from '../../src/account/deleteRemoteAccount';
import { addBookmark } from '../../src/bookmarks/bookmarkThunks';
import { updateSettings } from '../../src/settings/updateSettings';
import { indexById } from '../../src/store/createRecordSlice';
import { selectAccountStatus } from '../../src/sync/syncSelectors';
import {
  createBookmarkRecord,
  createHistoryRecords,
  createPage,
} from '../support/createRecords';
import {
  getRecords,
  startAccount,
  startDevice,
  startDevicePair,
  waitForStatus,
  waitForSync,
} from './support/devices';
import { waitUntil } from './support/waitUntil';

const MARKER = { accountDeletion: { deleted: true } };

function waitForAccountStatus(device, status) {
  return waitUntil(() =>
    expect(device.select(selectAccountStatus)).toBe(status),
  );
}

describe('account deletion', () => {
  it('leaves only the marker on the server', async () => {
    const { phone, credentials, server } = await startAccount();
    await server.write(
      'history',
      indexById(createHistoryRecords(PAGE_SIZE + 1)),
    );
    await phone.dispatch(addBookmark(createPage('tides')));
    await phone.dispatch(updateSettings({ keyboard: 'system' }));
    await waitForSync(phone);

    expect(await phone.dispatch(deleteAccount(credentials.password))).toBe(
      'success',
    );

    expect(await server.read('bookmarks')).toEqual({});
    expect(await server.read('history')).toEqual({});
    expect(Object.keys(await server.read('settings'))).toEqual([
      'accountDeletion',
    ]);
  });

  it('removes the user and the local data', async () => {
    const { phone, credentials } = await startAccount();
    await phone.dispatch(addBookmark(createPage('tides')));

    await phone.dispatch(deleteAccount(credentials.password));

    expect(getRecords(phone)).toEqual({});
    expect(await phone.dispatch(signIn(credentials))).toBe(
      'invalidCredentials',
    );
  });

  it('changes nothing after a wrong password', async () => {
    const { phone, server } = await startAccount();

    expect(await phone.dispatch(deleteAccount('wrong'))).toBe('wrongPassword');

    expect(phone.select(selectAccountStatus)).toBe('signedIn');
    expect(await server.read('settings')).toEqual({});
  });

  it("rejects the writes of another device's valid token", async () => {
    const { phone, watch, credentials, server } = await startDevicePair();
    watch.proxy.pause('requests');
    watch.proxy.pause('responses');
    await watch.dispatch(addBookmark(createPage('late')));
    await waitForStatus(watch, 'syncing');
    await phone.dispatch(deleteAccount(credentials.password));

    watch.proxy.resume();
    await waitUntil(() =>
      expect(
        watch.proxy.countOccurrences('requests', 'example.org/late'),
      ).toBeGreaterThan(0),
    );
    await waitForAccountStatus(watch, 'deleting');

    expect(await server.read('bookmarks')).toEqual({});
  });

  it('resumes after a restart', async () => {
    const { phone, credentials, server } = await startAccount();
    await server.write('bookmarks', { a: createBookmarkRecord('a') });
    await server.write('settings', MARKER);
    await waitForAccountStatus(phone, 'deleting');
    await phone.restart();

    expect(await phone.dispatch(deleteAccount(credentials.password))).toBe(
      'success',
    );

    expect(await server.read('bookmarks')).toEqual({});
  });

  it('resumes on a device that signs in later', async () => {
    const { credentials, server } = await startAccount();
    await server.write('settings', MARKER);
    const otherPhone = await startDevice();

    await otherPhone.dispatch(signIn(credentials));
    await waitForAccountStatus(otherPhone, 'deleting');

    expect(await otherPhone.dispatch(deleteAccount(credentials.password))).toBe(
      'success',
    );
  });
});
