import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Persistence } from 'firebase/auth';

/** Keeps the sign-in across restarts, in a database of its own. */
export async function loadAuthPersistence(): Promise<Persistence> {
  const { getReactNativePersistence } = await import('firebase/auth');
  return getReactNativePersistence(createAsyncStorage('firebase-auth'));
}
