import {
  BackHandler,
  DeviceEventEmitter,
  Image,
  Linking,
  type NativeEventSubscription,
} from 'react-native';
import { WebView } from 'react-native-webview';
import type {
  AppServices,
  ComplicationContent,
  Unsubscribe,
  WatchServices,
} from '../services/Services';
import NativeBrowsingData from './specs/NativeBrowsingData';
import NativeComplication from './specs/NativeComplication';
import NativeSystemKeyboard from './specs/NativeSystemKeyboard';
import NativeWatchDevice from './specs/NativeWatchDevice';

// Emitted by the watch flavor's MainActivity.kt.
const ROTARY_SCROLL_EVENT = 'rotaryScroll';

export function createWatchServices(
  sharedServices: AppServices,
): WatchServices {
  return {
    ...sharedServices,
    isScreenRound: NativeWatchDevice.isScreenRound(),
    haptics: { playTick: () => NativeWatchDevice.playHapticTick() },
    complication: { publish: publishComplication },
    rotaryInput: {
      subscribe: listener =>
        createUnsubscribe(
          DeviceEventEmitter.addListener(ROTARY_SCROLL_EVENT, listener),
        ),
    },
    backButton: {
      subscribe: listener =>
        createUnsubscribe(
          BackHandler.addEventListener('hardwareBackPress', () => {
            listener();
            return true;
          }),
        ),
    },
    deepLinks: {
      getInitialUrl: () => Linking.getInitialURL(),
      subscribe: listener =>
        createUnsubscribe(
          Linking.addEventListener('url', ({ url }) => listener(url)),
        ),
    },
    systemKeyboard: NativeSystemKeyboard.isAvailable()
      ? { requestText: label => NativeSystemKeyboard.requestText(label) }
      : null,
    WebView: NativeWatchDevice.hasWebView() ? WebView : null,
    PageImage: Image,
    // No caller can act on a failure, and the next start clears the data again.
    clearBrowsingData: () => NativeBrowsingData.clear().catch(() => {}),
    exitApp: () => BackHandler.exitApp(),
  };
}

function publishComplication(content: ComplicationContent | null): void {
  if (content === null) {
    NativeComplication.showGlobe();
  } else {
    const { initial, title, iconPngBase64 } = content;
    NativeComplication.showFavorite(initial, title, iconPngBase64);
  }
}

function createUnsubscribe(subscription: NativeEventSubscription): Unsubscribe {
  return () => subscription.remove();
}
