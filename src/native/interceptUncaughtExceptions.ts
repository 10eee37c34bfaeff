import type { AppServices } from '../services/Services';

/** Wraps React Native's global handler, which ends a release build on a fatal exception. */
export function interceptUncaughtExceptions(): AppServices['uncaughtExceptions'] {
  const listeners = new Set<() => void>();
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The default handler still logs an exception that a listener recovers from.
    defaultHandler(error, isFatal && listeners.size === 0);
    if (isFatal) {
      listeners.forEach(listener => listener());
    }
  });
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
