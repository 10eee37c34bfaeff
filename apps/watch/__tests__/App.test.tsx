import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { selectSettings } from '../../../src/settings/settingsSelectors';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
} from '../../../src/store/storageFormat';
import { renderWatchApp, swipeScreen } from './support/renderWatchApp';
import {
  advanceTime,
  performAction,
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
} from './support/watchActions';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

describe('start-up', () => {
  it('clears the browsing data of the previous process', async () => {
    const { device } = await renderWatchApp();
    expect(device.countEvents('browsingDataCleared')).toBe(1);
  });

  it('shows progress while the store loads', async () => {
    const storage = {
      ...createMemoryStorage(),
      getAllKeys: () => new Promise(() => {}),
    };
    await renderWatchApp({ services: { storage } });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('recovers from a failed read on Retry', async () => {
    const storage = createMemoryStorage();
    jest
      .spyOn(storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('Database locked'));
    await renderWatchApp({ services: { storage } });
    expect(queryHeading("Couldn't open your data")).toBeOnTheScreen();
    await pressButton('Retry');
    expect(queryButton('Search or address')).toBeOnTheScreen();
  });

  it('exits from the recovery screen on a right swipe', async () => {
    const storage = createMemoryStorage();
    jest
      .spyOn(storage, 'getAllKeys')
      .mockRejectedValue(new Error('Database locked'));
    const { device } = await renderWatchApp({ services: { storage } });
    await swipeScreen('right');
    await advanceTime(0);
    expect(device.countEvents('appExited')).toBe(1);
  });

  it('asks for an update when the data has a newer format', async () => {
    const storage = createMemoryStorage();
    storage.values.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1));
    await renderWatchApp({ services: { storage } });
    expect(queryHeading('Update Porthole')).toBeOnTheScreen();
  });
});

describe('a rendering exception', () => {
  it('shows the recovery screen, whose Retry returns to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { services } = await renderWatchApp();
    jest.spyOn(services.rotaryInput, 'subscribe').mockImplementationOnce(() => {
      throw new Error('Subscription failed');
    });
    await pressButton('Settings');
    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
    await pressButton('Retry');
    expect(queryButton('Search or address')).toBeOnTheScreen();
  });
});

describe('an uncaught exception', () => {
  it('shows the recovery screen', async () => {
    const { uncaughtExceptions } = await renderWatchApp();
    await performAction(uncaughtExceptions.emit);
    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('keeps a change that has not reached storage', async () => {
    const { storage, uncaughtExceptions } = await renderWatchApp();
    jest.spyOn(storage, 'setMany').mockReturnValue(new Promise(() => {}));
    await pressButton(/^Search with/);
    await pressControl('radio', 'Bing');
    await performAction(uncaughtExceptions.emit);
    await pressButton('Retry');
    expect(queryButton('Search with Bing')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function failSettingsWrite() {
    const app = await renderWatchApp();
    await pressButton('Settings');
    const setMany = jest
      .spyOn(app.storage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));
    await pressControl('switch', 'Save history');
    return { ...app, setMany };
  }

  it('is stored on Retry', async () => {
    const { setMany, readStoredState } = await failSettingsWrite();
    setMany.mockRestore();
    await pressButton('Retry');
    expect(screen.getByText('Changes saved')).toBeOnTheScreen();
    expect(selectSettings(await readStoredState()).historyEnabled).toBe(false);
  });

  it('is reported again when Retry fails', async () => {
    await failSettingsWrite();
    await pressButton('Retry');
    expect(
      screen.getByText("Couldn't save. Free some space."),
    ).toBeOnTheScreen();
  });

  it('stays listed in Settings after its toast has expired', async () => {
    await failSettingsWrite();
    await advanceTime(10_000);
    expect(queryButton('Not saved, Tap to retry')).toBeOnTheScreen();
  });
});

describe.each([
  ['the back button', device => performAction(device.pressBackButton)],
  ['a right swipe', () => swipeScreen('right').then(() => advanceTime(300))],
])('%s', (_description, goBack) => {
  it('exits the app from Home', async () => {
    const { device } = await renderWatchApp();
    await goBack(device);
    expect(device.countEvents('appExited')).toBe(1);
  });

  it('pops exactly one screen', async () => {
    const { device } = await renderWatchApp();
    await pressButton('Settings');
    await pressButton(/^Keyboard/);
    await goBack(device);
    expect(queryHeading('Settings')).toBeOnTheScreen();
    expect(device.countEvents('appExited')).toBe(0);
  });
});
