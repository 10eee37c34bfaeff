import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { ComponentType, RefAttributes } from 'react';
import type { ImageProps } from 'react-native';
import type { WebView, WebViewProps } from 'react-native-webview';
import type { HttpClient } from './HttpClient';

export type Unsubscribe = () => void;

/**
 * The subset of AsyncStorage in use. `setMany` and `removeMany` are atomic up
 * to 999 keys, and run larger calls as ordered batches.
 */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
}

/** What both apps need from the device. */
export interface Services {
  storage: KeyValueStorage;
  connectivity: Connectivity;
  http: HttpClient;
  createId(): string;
  /**
   * Evaluates and initializes Firebase on the first call, and resolves to the
   * same client afterwards. Null in a build without Firebase settings.
   */
  loadFirebase: (() => Promise<FirebaseClient>) | null;
}

/** What the apps' roots need in addition. */
export interface AppServices extends Services {
  /**
   * Exceptions from event handlers and timers, which React does not catch.
   * Without a subscriber, they end the process.
   */
  uncaughtExceptions: { subscribe(listener: () => void): Unsubscribe };
}

export interface ComplicationContent {
  /** The top favourite's initial. */
  initial: string;
  title: string;
  iconPngBase64: string | null;
}

export interface SystemKeyboard {
  /** Resolves to the entered text, or to null when the user cancels. */
  requestText(label: string): Promise<string | null>;
}

export type WebViewComponent = ComponentType<
  WebViewProps & RefAttributes<WebView>
>;

export interface WatchServices extends AppServices {
  isScreenRound: boolean;
  haptics: { playTick(): void };
  /** Null content shows the globe. */
  complication: { publish(content: ComplicationContent | null): void };
  /** `distance` is in dp, and positive toward the end of the content. */
  rotaryInput: { subscribe(listener: (distance: number) => void): Unsubscribe };
  /** While subscribed, the system's default back behaviour is suppressed. */
  backButton: { subscribe(listener: () => void): Unsubscribe };
  deepLinks: {
    getInitialUrl(): Promise<string | null>;
    subscribe(listener: (url: string) => void): Unsubscribe;
  };
  /** Wear OS RemoteInput. Null where the app must show a `TextInput`. */
  systemKeyboard: SystemKeyboard | null;
  /** Null on a device without a WebView, where mounting one crashes. */
  WebView: WebViewComponent | null;
  /** Draws an image of a page, within the browsing session's cookie jar. */
  PageImage: ComponentType<ImageProps>;
  /** Never rejects. */
  clearBrowsingData(): Promise<void>;
  exitApp(): void;
}

export interface PickedFile {
  /** Null when the file's provider reports no size. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface PhoneServices extends AppServices {
  files: {
    /** Resolves to null when the user cancels. */
    pickFile(): Promise<PickedFile | null>;
    /** Resolves to false when the user cancels. */
    saveHtmlFile(fileName: string, html: string): Promise<boolean>;
  };
  openInBrowser(url: string): Promise<void>;
}
