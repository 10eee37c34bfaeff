import type { Locator } from '@playwright/test';
import { getKeyLabels } from '../../__tests__/support/getKeyLabels';
import type { Device } from './Device';

/** Excludes the quick keys, some of which share a label with a key. */
export function getKey(watch: Device, label: string): Locator {
  return watch.page
    .getByTestId('keys')
    .getByRole('button', { name: label, exact: true });
}

export function getField(watch: Device): Locator {
  return watch.page.getByTestId('text-entry-field').last();
}

/** Taps the centre of each key of the open custom keyboard. */
export async function typeOnKeyboard(
  watch: Device,
  text: string,
): Promise<void> {
  for (const label of getKeyLabels(text)) {
    await watch.tap(getKey(watch, label));
  }
}

/** Types `text`, then taps Go or Done. */
export async function submitText(watch: Device, text: string): Promise<void> {
  await typeOnKeyboard(watch, text);
  await watch.tapButton(/^(Go|Done)$/);
}

/** Taps Home's field, and waits for the end of the transition. */
export async function openKeyboard(watch: Device): Promise<void> {
  await watch.tapButton('Search or address');
  await getKey(watch, 'p').tap({ trial: true });
}
