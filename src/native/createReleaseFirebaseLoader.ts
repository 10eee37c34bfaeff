import type { FirebaseOptions } from 'firebase/app';
import { createFirebaseLoader } from '../account/createFirebaseLoader';
import type { Services } from '../services/Services';
import { loadAuthPersistence } from './loadAuthPersistence';

/** Null, which turns sync off, in a build without firebase.config.json. */
export function createReleaseFirebaseLoader(): Services['loadFirebase'] {
  const settings = readFirebaseSettings();
  return settings === null
    ? null
    : createFirebaseLoader({ settings, loadPersistence: loadAuthPersistence });
}

function readFirebaseSettings(): FirebaseOptions | null {
  // Metro treats a `require` inside `try` as an optional dependency.
  try {
    return require('../../firebase.config.json');
  } catch {
    return null;
  }
}
