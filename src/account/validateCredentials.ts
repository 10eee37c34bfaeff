import { strings } from '../localization/strings';

export const MIN_PASSWORD_LENGTH = 8;

// Each validator returns the message to show, or null for valid input.

export function validateEmail(email: string): string | null {
  const { emailRequired, invalidEmail } = strings.account.errors;
  const trimmedEmail = email.trim();
  if (trimmedEmail === '') {
    return emailRequired;
  }
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(trimmedEmail)
    ? null
    : invalidEmail;
}

/** Checks no length, because Firebase's reset page accepts shorter passwords. */
export function validatePassword(password: string): string | null {
  return password === '' ? strings.account.errors.passwordRequired : null;
}

export function validateNewPassword(password: string): string | null {
  return password.length < MIN_PASSWORD_LENGTH
    ? strings.account.describePasswordRule(MIN_PASSWORD_LENGTH)
    : null;
}
