import { useSyncExternalStore } from 'react';
import type { ComplicationContent } from '../../../src/services/Services';
import { createEmitter } from '../../fakes/createEmitter';

export interface KeyboardRequest {
  label: string;
  resolve(text: string | null): void;
}

/** The state of the simulated operating system. */
interface SystemState {
  appStatus: 'foreground' | 'background' | 'stopped';
  /** The deep link that started the app. */
  initialUrl: string | null;
  complication: ComplicationContent | null;
  keyboardRequest: KeyboardRequest | null;
}

const changes = createEmitter<void>();
let state: SystemState = {
  appStatus: 'foreground',
  initialUrl: null,
  complication: null,
  keyboardRequest: null,
};

export const deepLinks = createEmitter<string>();

export function getSystemState(): SystemState {
  return state;
}

export function updateSystemState(values: Partial<SystemState>): void {
  state = { ...state, ...values };
  changes.emit();
}

export function useSystemState(): SystemState {
  return useSyncExternalStore(changes.subscribe, getSystemState);
}

/** A stopped app gets `url` as its initial URL, and a running app as an event. */
export function openApp(url: string | null): void {
  if (state.appStatus === 'stopped') {
    updateSystemState({ initialUrl: url });
  } else if (url !== null) {
    deepLinks.emit(url);
  }
  updateSystemState({ appStatus: 'foreground' });
}

export function exitApp(): void {
  updateSystemState({ appStatus: 'stopped' });
}

export function showWatchFace(): void {
  state.keyboardRequest?.resolve(null);
  if (state.appStatus === 'foreground') {
    updateSystemState({ appStatus: 'background' });
  }
}

export function pressCrown(): void {
  if (state.appStatus === 'foreground') {
    showWatchFace();
  } else {
    openApp(null);
  }
}

export function requestText(label: string): Promise<string | null> {
  return new Promise<string | null>(resolve =>
    updateSystemState({ keyboardRequest: { label, resolve } }),
  ).finally(() => updateSystemState({ keyboardRequest: null }));
}
