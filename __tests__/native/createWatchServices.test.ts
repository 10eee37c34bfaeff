import { BackHandler, DeviceEventEmitter, NativeModules } from 'react-native';
import { WebView } from 'react-native-webview';
import { createTestServices } from '../support/createTestServices';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

const WatchDevice = { isScreenRound: jest.fn(), hasWebView: jest.fn() };
const SystemKeyboard = { isAvailable: jest.fn(), requestText: jest.fn() };
const Complication = { showFavorite: jest.fn(), showGlobe: jest.fn() };
const BrowsingData = { clear: jest.fn() };
Object.assign(NativeModules, {
  WatchDevice,
  SystemKeyboard,
  Complication,
  BrowsingData,
});
const { createWatchServices } = require('../../src/native/createWatchServices');

const createServices = () => createWatchServices(createTestServices());

it.each([
  [true, WebView],
  [false, null],
])('offers the WebView if hasWebView is %s', (hasWebView, expected) => {
  WatchDevice.hasWebView.mockReturnValue(hasWebView);

  expect(createServices().WebView).toBe(expected);
});

it('has no system keyboard without RemoteInput', () => {
  SystemKeyboard.isAvailable.mockReturnValue(false);

  expect(createServices().systemKeyboard).toBeNull();
});

it('requests text through RemoteInput', async () => {
  SystemKeyboard.isAvailable.mockReturnValue(true);
  SystemKeyboard.requestText.mockResolvedValue('tides');

  expect(await createServices().systemKeyboard.requestText('Search')).toBe(
    'tides',
  );
});

it('publishes a favourite to the complication', () => {
  createServices().complication.publish({
    initial: 'T',
    title: 'Tides',
    iconPngBase64: null,
  });

  expect(Complication.showFavorite).toHaveBeenCalledWith('T', 'Tides', null);
});

it('shows the globe for null content', () => {
  createServices().complication.publish(null);

  expect(Complication.showGlobe).toHaveBeenCalled();
});

it('delivers rotary events until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createServices().rotaryInput.subscribe(listener);

  DeviceEventEmitter.emit('rotaryScroll', 24);
  unsubscribe();
  DeviceEventEmitter.emit('rotaryScroll', 48);

  expect(listener.mock.calls).toEqual([[24]]);
});

it("prevents the back button's default action", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  createServices().backButton.subscribe(listener);

  const isHandled = addEventListener.mock.lastCall[1]();

  expect(listener).toHaveBeenCalled();
  expect(isHandled).toBe(true);
});

it('resolves when clearing the browsing data fails', async () => {
  BrowsingData.clear.mockRejectedValue(new Error('WebView is updating'));

  await expect(createServices().clearBrowsingData()).resolves.toBeUndefined();
});
