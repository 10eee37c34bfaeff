import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () =>
    require('../../dev/fakes/createMemoryStorage').createMemoryStorage(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-webview', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const rootProviders = Object.fromEntries(registerComponent.mock.calls);

it('registers the roots that the native projects request', () => {
  expect(Object.keys(rootProviders)).toEqual([
    'PortholeWatch',
    'PortholePhone',
  ]);
});

it("starts the phone app without the watch's native modules", async () => {
  const PhoneRoot = rootProviders.PortholePhone();

  render(<PhoneRoot />);

  expect(
    await screen.findByRole('heading', { name: 'Bookmarks' }),
  ).toBeOnTheScreen();
});

it('reuses the root, and so the services, for a new activity', () => {
  expect(rootProviders.PortholePhone()).toBe(rootProviders.PortholePhone());
});
