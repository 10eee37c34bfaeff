import type { User } from 'firebase/auth';
import type { FirebaseClient } from '../services/Services';
import { HISTORY_CLEAR_ID } from '../settings/settingsSlice';
import type { AppThunk } from '../store/createStore';
import { dropRecordsWhere, isTombstone } from '../store/dropRecordsWhere';
import { TABLE_NAMES } from '../store/storageFormat';
import { removeAccountData, updateProgress } from '../sync/syncSlice';
import {
  classifyAccountError,
  type AccountError,
} from './classifyAccountError';

export { retrySync } from '../sync/syncSlice';

/** `strings.account.errors` has the text of each error. */
export type AccountResult = 'success' | AccountError;

export interface Credentials {
  email: string;
  password: string;
}

type AccountThunk = AppThunk<Promise<AccountResult>>;

export function signIn({ email, password }: Credentials): AccountThunk {
  return dispatch =>
    dispatch(
      callFirebase(async ({ auth }) => {
        const { signInWithEmailAndPassword } = await import('./authCalls');
        const { user } = await signInWithEmailAndPassword(
          auth,
          email.trim(),
          password,
        );
        return dispatch(assignOwner(user));
      }),
    );
}

export function createAccount({ email, password }: Credentials): AccountThunk {
  return dispatch =>
    dispatch(
      callFirebase(async ({ auth }) => {
        const { createUserWithEmailAndPassword } = await import('./authCalls');
        const { user } = await createUserWithEmailAndPassword(
          auth,
          email.trim(),
          password,
        );
        return dispatch(assignOwner(user));
      }),
    );
}

/** Succeeds for an unknown `email` too, so as not to reveal who has an account. */
export function resetPassword(email: string): AccountThunk {
  return async dispatch => {
    const result = await dispatch(
      callFirebase(async ({ auth }) => {
        const { sendPasswordResetEmail } = await import('./authCalls');
        await sendPasswordResetEmail(auth, email.trim());
        return 'success';
      }),
    );
    return result === 'invalidCredentials' ? 'success' : result;
  };
}

/** Removes the account's data from this device, unsent changes included. Works offline. */
export function signOut(): AccountThunk {
  return async (dispatch, _getState, { services, persistState }) => {
    dispatch(removeAccountData());
    try {
      const client = await services.loadFirebase?.();
      await client?.auth.signOut();
    } catch {
      // Firebase failed to update the storage that holds its token.
      return 'writeFailed';
    }
    return (await persistState()) ? 'success' : 'writeFailed';
  };
}

/** Deletes the documents, the user and the local data. A repeat resumes an interrupted deletion. */
export function deleteAccount(password: string): AccountThunk {
  return async dispatch => {
    const result = await dispatch(
      callFirebase(async client => {
        const { deleteRemoteAccount } = await import('./deleteRemoteAccount');
        const isDeleted = await dispatch(deleteRemoteAccount(client, password));
        return isDeleted ? dispatch(signOut()) : 'sessionExpired';
      }),
    );
    if (result === 'sessionExpired') {
      dispatch(updateProgress({ accountStatus: 'expired' }));
    }
    return result === 'invalidCredentials' ? 'wrongPassword' : result;
  };
}

function callFirebase(
  operation: (client: FirebaseClient) => Promise<AccountResult>,
): AccountThunk {
  return async (_dispatch, _getState, { services }) => {
    if (services.loadFirebase === null) {
      return 'unknown';
    }
    if (!services.connectivity.isOnline()) {
      return 'offline';
    }
    try {
      return await operation(await services.loadFirebase());
    } catch (error) {
      return classifyAccountError(error);
    }
  };
}

function assignOwner({ uid, email }: User): AccountThunk {
  return async (dispatch, getState, { persistState }) => {
    const { ownerUid } = getState().syncProgress;
    if (ownerUid === null) {
      dispatch(dropLocalDeletions());
    } else if (ownerUid !== uid) {
      dispatch(removeAccountData());
    }
    dispatch(
      updateProgress({ accountStatus: 'signedIn', ownerUid: uid, email }),
    );
    // The sign-in holds even if this write fails, which the store reports itself.
    await persistState();
    return 'success';
  };
}

/** Deletions made without an account, above all a Clear all, must not reach one. */
function dropLocalDeletions(): AppThunk {
  return dispatch => {
    for (const tableName of TABLE_NAMES) {
      dispatch(
        dropRecordsWhere(
          tableName,
          ({ record }, id) => isTombstone(record) || id === HISTORY_CLEAR_ID,
        ),
      );
    }
  };
}
