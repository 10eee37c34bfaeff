function formatChangeCount(count: number): string {
  return count === 1 ? '1 change' : `${count} changes`;
}

/** Account and sync text that both apps show. */
export const account = {
  title: 'Account',
  sync: 'Sync',
  email: 'Email',
  password: 'Password',
  signIn: 'Sign in',
  signInAgain: 'Sign in again',
  signOut: 'Sign out',
  createAccount: 'Create account',
  forgotPassword: 'Forgot password?',
  resetPassword: 'Reset password',
  sendResetLink: 'Send reset link',
  describeResetLink: (email: string): string =>
    `If ${email} has an account, a reset link is on its way.`,
  describePasswordRule: (minLength: number): string =>
    `Use at least ${minLength} characters.`,
  signOutQuestion: 'Sign out?',
  signOutMessage:
    'Your bookmarks and history leave this device and stay in your account.',
  describeUnsentWarning: (count: number): string =>
    `${formatChangeCount(count)} not synced yet will be lost.`,
  otherAccountWarning:
    'Signing in to a different account removes the bookmarks and history on this device.',
  deleteAccount: 'Delete account',
  finishDeletion: 'Finish deleting account',
  deleteAccountMessage:
    "This permanently deletes your account with its bookmarks, history and settings. It can't be undone.",
  accountDeleted: 'Account deleted',
  errors: {
    emailRequired: 'Enter your email.',
    invalidEmail: "That email doesn't look right.",
    passwordRequired: 'Enter your password.',
    weakPassword: 'Choose a longer, stronger password.',
    invalidCredentials: 'Wrong email or password.',
    wrongPassword: 'Wrong password.',
    emailInUse: 'That email already has an account. Sign in instead.',
    userDisabled: 'This account has been disabled.',
    tooManyRequests: 'Too many tries. Try again later.',
    sessionExpired: 'You were signed out. Sign in again.',
    offline: "Can't connect. Check your connection and try again.",
    writeFailed: "Couldn't remove your data from this device.",
    unknown: 'Something went wrong. Try again.',
  },
  statusTitles: {
    idle: 'Up to date',
    syncing: 'Syncing…',
    offline: 'Offline',
    error: "Couldn't sync",
    noAccount: 'Sync off',
  },
  /** Why nothing syncs, by account status. */
  statusDetails: {
    unavailable: 'Your data stays on this device.',
    signedOut: 'Sign in to sync your watch and phone.',
    expired: 'You were signed out. Sign in again.',
    deleting: 'This account is being deleted.',
  },
  neverSynced: 'Not synced yet',
  describeLastSync: (day: string, time: string): string =>
    `Last sync: ${day}, ${time}`,
  describeUnsentChanges: (count: number): string =>
    `${formatChangeCount(count)} waiting`,
};
