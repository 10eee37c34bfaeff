import { screen } from '@testing-library/react-native';
import { renderWatchApp } from './renderWatchApp';
import { pressButton } from './watchActions';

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
