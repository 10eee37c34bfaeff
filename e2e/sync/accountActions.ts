import { seedAccount } from '../../dev/firebase/seedAccount';
import type { Credentials } from '../../src/account/accountThunks';
import { getInput } from '../phone/phoneActions';
import { expect, type Phone, type Watch } from '../support/fixtures';
import { submitText } from '../support/typeOnKeyboard';

/** With this seed, the watch takes an e-mail address in one step. */
export const SYSTEM_KEYBOARD = { settings: { keyboard: 'system' } } as const;

export function createCredentials(): Credentials {
  const email = `${crypto.randomUUID().slice(0, 8)}@example.org`;
  return { email, password: 'porthole' };
}

/** Creates an empty account that no other test uses. */
export async function createAccount(): Promise<Credentials> {
  const credentials = createCredentials();
  await seedAccount({ credentials, bookmarks: [], history: [] });
  return credentials;
}

export async function openWatchAccount(watch: Watch): Promise<void> {
  await watch.tapButton('Settings');
  await watch.tapButton(/^Account/);
}

export async function returnToHome(watch: Watch): Promise<void> {
  await watch.pressBackButton();
  await expect(watch.getButton(/^Account/)).toBeVisible();
  await watch.pressBackButton();
}

/** Starts and ends on the Account screen, and needs `SYSTEM_KEYBOARD`. */
export async function submitWatchSignIn(
  watch: Watch,
  { email, password }: Credentials,
): Promise<void> {
  await watch.tapButton('Sign in');
  await watch.tapButton(/^Email/);
  await watch.submitSystemKeyboard(email);
  await watch.tapButton(/^Password/);
  await submitText(watch, password);
  await watch.tapButton('Sign in');
  await expect(watch.getText('Up to date')).toBeVisible();
}

/** Starts and ends on Home, and needs `SYSTEM_KEYBOARD`. */
export async function signInOnWatch(
  watch: Watch,
  credentials: Credentials,
): Promise<void> {
  await openWatchAccount(watch);
  await submitWatchSignIn(watch, credentials);
  await returnToHome(watch);
}

/** Starts on Bookmarks. */
export async function submitPhoneForm(
  phone: Phone,
  formName: 'Sign in' | 'Create account',
  { email, password }: Credentials,
): Promise<void> {
  await phone.tapButton(/^Sync status/);
  await phone.tapButton(formName);
  await getInput(phone, 'Email').fill(email);
  await getInput(phone, 'Password').fill(password);
  await phone.tapButton(formName);
}

/** Starts and ends on Bookmarks. */
export async function signInOnPhone(
  phone: Phone,
  credentials: Credentials,
): Promise<void> {
  await submitPhoneForm(phone, 'Sign in', credentials);
  await expect(phone.getButton('Sign out')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton('Sync status: Up to date')).toBeVisible();
}

export async function addBookmarkOnPhone(
  phone: Phone,
  title: string,
  address: string,
): Promise<void> {
  await phone.tapButton('Add bookmark');
  await getInput(phone, 'Title').fill(title);
  await getInput(phone, 'Address').fill(address);
  await phone.tapButton('Save');
}
