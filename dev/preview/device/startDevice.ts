import { AccessibilityInfo } from 'react-native';
import type { AppServices } from '../../../src/services/Services';
import { createEmulatorLoader } from '../../firebase/createEmulatorLoader';
import { createDeviceStorage } from './createDeviceStorage';
import {
  createProxyHttpClient,
  type ProxyHttpClient,
} from './createProxyHttpClient';
import './device.css';
import type { DeviceName } from './deviceControls';
import { installBackButton } from './installBackButton';
import { installDragScrolling } from './installDragScrolling';
import { installFlightMode } from './installFlightMode';
import { installFontScale } from './installFontScale';
import { parameters } from './parameters';

/** Layout is measured once, so these must load before the first render. */
const FONTS = [
  '400 1em Roboto',
  '500 1em Roboto',
  '600 1em Roboto',
  '700 1em Roboto',
  '1em MaterialDesignIcons',
];

/**
 * Makes the page behave like a device, and returns the services of both apps.
 * `onBackPress` gets the presses that no `BackHandler` listener consumes.
 */
export async function startDevice(
  deviceName: DeviceName,
  onBackPress?: () => void,
): Promise<AppServices & { http: ProxyHttpClient }> {
  // react-native-web always reports a screen reader.
  AccessibilityInfo.isScreenReaderEnabled = async () =>
    parameters.hasScreenReader;
  // A long press belongs to the app.
  window.addEventListener('contextmenu', event => event.preventDefault());
  installDragScrolling();
  installFontScale(parameters.fontScale);
  const pressBackButton = installBackButton(onBackPress);
  const { connectivity, setFlightMode } = installFlightMode(deviceName);
  const { setStorageFailure, readStorage, ...storage } =
    await createDeviceStorage(deviceName);
  await Promise.all(FONTS.map(font => document.fonts.load(font)));

  window.device = {
    setFlightMode,
    setStorageFailure,
    readStorage,
    pressBackButton,
  };
  return {
    storage,
    connectivity,
    http: createProxyHttpClient(),
    createId: () => crypto.randomUUID(),
    uncaughtExceptions: {
      subscribe(listener) {
        // Chromium also sends this event, without an error, for a ResizeObserver loop.
        const handleError = ({ error }: ErrorEvent) => error && listener();
        window.addEventListener('error', handleError);
        return () => window.removeEventListener('error', handleError);
      },
    },
    loadFirebase: parameters.hasFirebase
      ? createEmulatorLoader({
          appName: deviceName,
          loadPersistence: async () =>
            (await import('firebase/auth')).browserLocalPersistence,
        })
      : null,
  };
}
