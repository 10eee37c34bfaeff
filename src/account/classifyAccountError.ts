import type { strings } from '../localization/strings';
import { getErrorCode } from '../sync/getErrorCode';

export type AccountError = keyof typeof strings.account.errors;

const ERRORS_BY_CODE = new Map<string | null, AccountError>([
  ['auth/missing-email', 'emailRequired'],
  ['auth/invalid-email', 'invalidEmail'],
  ['auth/missing-password', 'passwordRequired'],
  ['auth/weak-password', 'weakPassword'],
  ['auth/password-does-not-meet-requirements', 'weakPassword'],
  ['auth/invalid-credential', 'invalidCredentials'],
  ['auth/user-not-found', 'invalidCredentials'],
  ['auth/wrong-password', 'invalidCredentials'],
  ['auth/email-already-in-use', 'emailInUse'],
  ['auth/user-disabled', 'userDisabled'],
  ['auth/too-many-requests', 'tooManyRequests'],
  ['auth/user-mismatch', 'sessionExpired'],
  ['auth/user-token-expired', 'sessionExpired'],
  ['auth/network-request-failed', 'offline'],
  ['auth/timeout', 'offline'],
  ['deadline-exceeded', 'offline'],
  ['unavailable', 'offline'],
]);

export function classifyAccountError(error: unknown): AccountError {
  return ERRORS_BY_CODE.get(getErrorCode(error)) ?? 'unknown';
}
