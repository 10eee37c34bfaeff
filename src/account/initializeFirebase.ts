import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import type { FirebaseClient } from '../services/Services';

/** `appName` separates the sign-ins of several apps in one JavaScript runtime. */
export function initializeFirebase(
  settings: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(settings, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
  };
}
