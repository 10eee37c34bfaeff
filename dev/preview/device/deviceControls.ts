/** The interface between a device page and its host: the preview or a test. */

export type DeviceName = 'watch' | 'phone';
export type StorageFailure = 'read' | 'write';

/** The query parameters of `watch.html` and `phone.html`. The viewport sets the size. */
export interface DeviceParameters {
  shape?: 'round' | 'rectangular';
  fontScale?: number;
  hasScreenReader?: boolean;
  hasFirebase?: boolean;
  hasSystemKeyboard?: boolean;
  storageFailure?: StorageFailure;
}

export interface DeviceControls {
  setFlightMode(isOn: boolean): void;
  setStorageFailure(failure: StorageFailure | null): void;
  readStorage(): Promise<Record<string, string | null>>;
  pressBackButton(): void;
}

export interface WatchControls {
  /** `distance` is in dp, and positive toward the end of the content. */
  rotateCrown(distance: number): void;
  /** Switches between the watch face and the app, which keeps running. */
  pressCrown(): void;
  showWatchFace(): void;
  getHapticTickCount(): number;
}

declare global {
  interface Window {
    device: DeviceControls;
    watch: WatchControls;
    /** Written to an empty storage before the app starts. */
    initialStorageEntries?: Record<string, string>;
  }
}

export function getDevicePath(
  deviceName: DeviceName,
  parameters: DeviceParameters,
): string {
  const entries = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return `/${deviceName}.html?${new URLSearchParams(entries)}`;
}
