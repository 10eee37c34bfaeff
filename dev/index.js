// The entry of debug builds: the real device services, with Firebase on the
// local emulators.
import { registerApps } from '../apps/registerApps';
import { loadAuthPersistence } from '../src/native/loadAuthPersistence';
import { createEmulatorLoader } from './firebase/createEmulatorLoader';

registerApps(
  createEmulatorLoader({
    appName: 'emulator',
    loadPersistence: loadAuthPersistence,
  }),
);
