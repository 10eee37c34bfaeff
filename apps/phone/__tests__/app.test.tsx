import { act, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
} from '../../../src/store/storageFormat';
import { ErrorBoundary } from '../../../src/components/ErrorBoundary';
import { App } from '../App';
import { RecoveryScreen } from '../src/screens/RecoveryScreen';
import {
  createPhoneServices,
  getButton,
  openSection,
  pressButton,
  renderPhoneApp,
} from './support/renderPhoneApp';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

describe('start-up', () => {
  async function startApp(services: ReturnType<typeof createPhoneServices>) {
    render(<App services={services} />);
    await act(async () => {});
  }

  it('shows a loading screen while storage is read', async () => {
    const services = createPhoneServices();
    services.storage.getAllKeys = () => new Promise(() => {});
    await startApp(services);
    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('recovers from a failed read with Retry', async () => {
    const services = createPhoneServices();
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('EIO'));
    await startApp(services);
    expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
    await pressButton('Retry');
    expect(getButton('Add bookmark')).toBeOnTheScreen();
  });

  it('asks for an update when storage has a newer format', async () => {
    const services = createPhoneServices();
    services.storage.values.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1));
    await startApp(services);
    expect(screen.getByText('Update Porthole')).toBeOnTheScreen();
  });
});

it('shows the recovery screen after a rendering exception', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenScreen(): never {
    throw new Error('Rendering failed');
  }
  render(
    <ErrorBoundary
      uncaughtExceptions={createPhoneServices().uncaughtExceptions}
      FailureScreen={RecoveryScreen}
    >
      <BrokenScreen />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Your saved data is safe.')).toBeOnTheScreen();
});

it('shows the recovery screen after an uncaught exception', async () => {
  const { uncaughtExceptions } = await renderPhoneApp();
  act(() => uncaughtExceptions.emit());
  expect(screen.getByText('Your saved data is safe.')).toBeOnTheScreen();
});

describe('drawer', () => {
  /** Android offers a press to the latest listener first. */
  function createBackButton() {
    const listeners = new Set<
      Parameters<typeof BackHandler.addEventListener>[1]
    >();
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_name, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      });
    return async function pressBack() {
      let isConsumed = false;
      await act(async () => {
        isConsumed = [...listeners]
          .reverse()
          .some(listener =>
            listener({ type: 'hardwareBackPress', timeStamp: 0 }),
          );
      });
      return isConsumed;
    };
  }

  it('hides the screen from screen readers and selects the current section', async () => {
    await renderPhoneApp();
    await pressButton('Open menu');
    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
      'Bookmarks',
    );
    expect(screen.queryByLabelText('Add bookmark')).toBeNull();
  });

  it('closes on a press outside it', async () => {
    await renderPhoneApp();
    await pressButton('Open menu');
    await pressButton('Close menu');
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('opens the account screen from its footer', async () => {
    await renderPhoneApp();
    await pressButton('Open menu');
    await pressButton(/^Sync off/);
    expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  });

  it('closes on the back button', async () => {
    const pressBack = createBackButton();
    await renderPhoneApp();
    await pressButton('Open menu');
    expect(await pressBack()).toBe(true);
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('goes back from a section to Bookmarks, then out of the app', async () => {
    const pressBack = createBackButton();
    await renderPhoneApp();
    await openSection('Settings');
    await pressBack();
    expect(getButton('Add bookmark')).toBeOnTheScreen();
    expect(await pressBack()).toBe(false);
  });
});
