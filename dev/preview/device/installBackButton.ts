import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Implements Android's `BackHandler`, which react-native-web stubs, and binds
 * it to Escape. Returns the function that presses the button.
 */
export function installBackButton(onUnhandledPress?: () => void): () => void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  function pressBackButton(): void {
    const event = { type: 'hardwareBackPress', timeStamp: performance.now() };
    const newestFirst = [...listeners].reverse();
    if (!newestFirst.some(listener => listener(event))) {
      onUnhandledPress?.();
    }
  }

  window.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
      pressBackButton();
    }
  });
  return pressBackButton;
}
