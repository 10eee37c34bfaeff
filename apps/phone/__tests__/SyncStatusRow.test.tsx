import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { PhoneServicesContext } from '../../../src/services/ServicesContext';
import { setSyncStatus, updateProgress } from '../../../src/sync/syncSlice';
import { SyncStatusRow } from '../src/components/sync/SyncIndicators';
import { createPhoneServices } from './support/renderPhoneApp';

jest.useFakeTimers({ now: new Date('2027-03-01T10:10') });

it.each([
  ['idle', 'signedIn', 'Up to date, Last sync: Today, 10:10'],
  ['syncing', 'signedIn', 'Syncing…, Last sync: Today, 10:10'],
  ['offline', 'signedIn', 'Offline, Last sync: Today, 10:10'],
  ['error', 'signedIn', "Couldn't sync, Last sync: Today, 10:10"],
  ['noAccount', 'signedOut', 'Sync off, Sign in to sync your watch and phone.'],
] as const)(
  'describes status %s',
  async (status, accountStatus, expectedName) => {
    const { store } = await createTestStore();
    store.dispatch(updateProgress({ accountStatus, lastSyncAt: Date.now() }));
    store.dispatch(setSyncStatus(status));
    render(
      <PhoneServicesContext
        value={{ ...createPhoneServices(), loadFirebase: jest.fn() }}
      >
        <Provider store={store}>
          <SyncStatusRow onPress={jest.fn()} />
        </Provider>
      </PhoneServicesContext>,
    );
    expect(screen.getByRole('button')).toHaveAccessibleName(expectedName);
  },
);
