import { signIn } from '../../src/account/accountThunks';
import {
  validateEmail,
  validateNewPassword,
  validatePassword,
} from '../../src/account/validateCredentials';
import { createTestStore } from '../support/createTestStore';

const CREDENTIALS = { email: 'a@example.org', password: 'password' };

it.each([
  [' a+b@mail.example.org ', null],
  [' ', 'Enter your email.'],
  ['a@example', "That email doesn't look right."],
  ['a b@example.org', "That email doesn't look right."],
  ['a@example..org', "That email doesn't look right."],
])('validates the email %j', (email, expectedMessage) => {
  expect(validateEmail(email)).toBe(expectedMessage);
});

it.each([
  ['', 'Enter your password.'],
  ['short', null],
])('validates the existing password %j', (password, expectedMessage) => {
  expect(validatePassword(password)).toBe(expectedMessage);
});

it.each([
  ['1234567', 'Use at least 8 characters.'],
  ['12345678', null],
])('validates the new password %j', (password, expectedMessage) => {
  expect(validateNewPassword(password)).toBe(expectedMessage);
});

it.each([
  [{ code: 'auth/invalid-credential' }, 'invalidCredentials'],
  [{ code: 'auth/too-many-requests' }, 'tooManyRequests'],
  [{ code: 'auth/network-request-failed' }, 'offline'],
  [new Error('No code'), 'unknown'],
])('reports the failure %j as %s', async (error, expectedResult) => {
  const { dispatch } = await createTestStore({
    loadFirebase: () => Promise.reject(error),
  });

  expect(await dispatch(signIn(CREDENTIALS))).toBe(expectedResult);
});

it('does not attempt a sign-in without a network', async () => {
  const { dispatch, services } = await createTestStore({
    loadFirebase: jest.fn(),
  });
  services.connectivity.setOnline(false);

  expect(await dispatch(signIn(CREDENTIALS))).toBe('offline');
  expect(services.loadFirebase).not.toHaveBeenCalled();
});
