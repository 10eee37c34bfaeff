import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { createSharedServices } from '../src/native/createSharedServices';
import type { Services } from '../src/services/Services';

/**
 * Registers both roots under the names that the native projects request. Each
 * app is required on demand, so the watch evaluates no phone code and the phone
 * never looks up the watch's native modules.
 */
export function registerApps(loadFirebase: Services['loadFirebase']): void {
  registerRoot('PortholeWatch', () => {
    const { App }: typeof import('./watch/App') = require('./watch/App');
    const native: typeof import('../src/native/createWatchServices') = require('../src/native/createWatchServices');
    const services = native.createWatchServices(
      createSharedServices(loadFirebase),
    );
    return () => <App services={services} />;
  });
  registerRoot('PortholePhone', () => {
    const { App }: typeof import('./phone/App') = require('./phone/App');
    const native: typeof import('../src/native/createPhoneServices') = require('../src/native/createPhoneServices');
    const services = native.createPhoneServices(
      createSharedServices(loadFirebase),
    );
    return () => <App services={services} />;
  });
}

function registerRoot(name: string, createRoot: () => ComponentType): void {
  // Android asks again for each new activity, in the same JavaScript runtime.
  let root: ComponentType | undefined;
  AppRegistry.registerComponent(name, () => (root ??= createRoot()));
}
