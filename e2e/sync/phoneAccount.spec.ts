import { getHeading, getInput, getRow } from '../phone/phoneActions';
import { expect, test } from '../support/fixtures';
import {
  createAccount,
  createCredentials,
  signInOnPhone,
  submitPhoneForm,
} from './accountActions';

const bookmarks = [{ url: 'https://tides.example/', title: 'Tide times' }];

test('a new account starts to sync', async ({ openPhone }) => {
  const phone = await openPhone({ bookmarks });

  await submitPhoneForm(phone, 'Create account', createCredentials());

  await expect(getHeading(phone, 'Up to date')).toBeVisible();
});

test('a wrong password is reported', async ({ openPhone }) => {
  const phone = await openPhone();
  const { email } = await createAccount();

  await submitPhoneForm(phone, 'Sign in', { email, password: 'mistyped' });

  await expect(phone.getText('Wrong email or password.')).toBeVisible();
});

test('a password reset is confirmed', async ({ openPhone }) => {
  const phone = await openPhone();
  const { email } = await createAccount();
  await phone.tapButton(/^Sync status/);
  await phone.tapButton('Sign in');
  await phone.tapButton('Forgot password?');

  await getInput(phone, 'Email').fill(email);
  await phone.tapButton('Send reset link');

  await expect(getHeading(phone, 'Check your email')).toBeVisible();
});

test('signing out removes the bookmarks from the phone', async ({
  openPhone,
}) => {
  const phone = await openPhone({ bookmarks });
  await signInOnPhone(phone, await createAccount());
  await expect(getRow(phone, 'Tide times')).toBeVisible();

  await phone.tapButton(/^Sync status/);
  await phone.tapButton('Sign out');
  const dialog = phone.page.getByRole('alertdialog');
  await phone.tap(dialog.getByRole('button', { name: 'Sign out' }));

  await phone.tapButton('Back');
  await expect(getHeading(phone, 'Keep your sites close')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ openPhone }) => {
  const phone = await openPhone({ bookmarks });
  const credentials = await createAccount();
  await signInOnPhone(phone, credentials);

  await phone.tapButton(/^Sync status/);
  await phone.tapButton('Delete account');
  await getInput(phone, 'Password').fill(credentials.password);
  await phone.tapButton('Delete account');

  await expect(getHeading(phone, 'Sync off')).toBeVisible();
  await phone.tapButton('Back');
  await submitPhoneForm(phone, 'Sign in', credentials);
  await expect(phone.getText('Wrong email or password.')).toBeVisible();
});
