import { act, fireEvent, screen } from '@testing-library/react-native';
import { findButton, renderWatchApp } from './renderWatchApp';

export async function pressButton(name: string | RegExp) {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}

/** Starts the app and presses Home's field. */
export async function openKeyboard(
  options?: Parameters<typeof renderWatchApp>[0],
) {
  const app = await renderWatchApp(options);
  await pressButton('Search or address');
  return app;
}

/** What a screen reader announces for the custom keyboard's field. */
export function getFieldLabel(): string {
  return screen.getByTestId('text-entry-field').props['aria-label'];
}
