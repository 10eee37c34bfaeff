import { Image } from 'react-native';
import type {
  ComplicationContent,
  AppServices,
  WatchServices,
} from '../../src/services/Services';
import { createEmitter, type Emitter } from './createEmitter';

export type WatchDeviceServices = Omit<WatchServices, keyof AppServices>;

/** A call that the app made to the device. */
export type WatchDeviceEvent =
  | { kind: 'hapticTick' | 'browsingDataCleared' | 'appExited' }
  | { kind: 'complicationPublished'; content: ComplicationContent | null };

export interface FakeWatchDevice {
  services: WatchDeviceServices;
  subscribe: Emitter<WatchDeviceEvent>['subscribe'];
  countEvents(kind: WatchDeviceEvent['kind']): number;
  /** Every published complication content, oldest first. */
  getPublishedComplications(): (ComplicationContent | null)[];
  rotateCrown(distance: number): void;
  pressBackButton(): void;
  openDeepLink(url: string): void;
}

interface FakeWatchOptions {
  isScreenRound?: boolean;
  /** The deep link that started the app. */
  initialUrl?: string | null;
}

/** A watch without a WebView or RemoteInput. Override those fields to add them. */
export function createFakeWatchDevice({
  isScreenRound = true,
  initialUrl = null,
}: FakeWatchOptions = {}): FakeWatchDevice {
  const events: WatchDeviceEvent[] = [];
  const deviceEvents = createEmitter<WatchDeviceEvent>();
  const rotations = createEmitter<number>();
  const backPresses = createEmitter<void>();
  const deepLinks = createEmitter<string>();
  deviceEvents.subscribe(event => events.push(event));

  return {
    services: {
      isScreenRound,
      haptics: { playTick: () => deviceEvents.emit({ kind: 'hapticTick' }) },
      complication: {
        publish: content =>
          deviceEvents.emit({ kind: 'complicationPublished', content }),
      },
      rotaryInput: { subscribe: rotations.subscribe },
      backButton: { subscribe: backPresses.subscribe },
      deepLinks: {
        getInitialUrl: async () => initialUrl,
        subscribe: deepLinks.subscribe,
      },
      systemKeyboard: null,
      WebView: null,
      PageImage: Image,
      clearBrowsingData: async () =>
        deviceEvents.emit({ kind: 'browsingDataCleared' }),
      exitApp: () => deviceEvents.emit({ kind: 'appExited' }),
    },
    subscribe: deviceEvents.subscribe,
    countEvents: kind => events.filter(event => event.kind === kind).length,
    getPublishedComplications: () =>
      events.flatMap(event =>
        event.kind === 'complicationPublished' ? [event.content] : [],
      ),
    rotateCrown: rotations.emit,
    pressBackButton: () => backPresses.emit(),
    openDeepLink: deepLinks.emit,
  };
}
