import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createTestServices } from '../../../../__tests__/support/createTestServices';
import { createFakeWatchDevice } from '../../../../dev/fakes/createFakeWatchDevice';
import type { WatchServices } from '../../../../src/services/Services';
import { createStore, type AppStore } from '../../../../src/store/createStore';
import { App } from '../../App';

interface RenderOptions {
  services?: Partial<WatchServices>;
  screenSize?: { width: number; height: number };
  /** Dispatches to a store whose state the app then loads from storage. */
  seedStore?(store: AppStore): Promise<unknown>;
  /** Opens the app with this deep link. */
  initialUrl?: string;
}

/** Renders the whole watch app on fakes, and resolves once it has started. */
export async function renderWatchApp({
  services: overrides,
  screenSize = { width: 227, height: 227 },
  seedStore,
  initialUrl,
}: RenderOptions = {}) {
  const size = { ...screenSize, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  const device = createFakeWatchDevice({ initialUrl });
  const fakes = createTestServices();
  const services = { ...fakes, ...device.services, ...overrides };
  await seedStore?.(await createStore(services));

  render(<App services={services} />);
  await act(async () => {});
  return {
    ...fakes,
    device,
    services,
    /** The state that a restart would load. */
    readStoredState: async () => (await createStore(services)).getState(),
  };
}

/** Swipes across the most recently rendered screen. */
export async function swipeScreen(direction: 'left' | 'right') {
  const translationX = direction === 'right' ? 100 : -100;
  await act(async () =>
    fireGestureHandler(getByGestureTestId('screen-swipe'), [{ translationX }]),
  );
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
