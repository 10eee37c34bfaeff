import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import { timeSchema } from '../store/recordFields';

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'error' | 'noAccount';

/**
 * `expired`: Firebase ended the sign-in, and the records await the same user.
 * `deleting`: the account's deletion has begun, on this device or another.
 */
const accountStatusSchema = z.enum([
  'signedOut',
  'signedIn',
  'expired',
  'deleting',
]);

const serverTimeSchema = z.object({ seconds: z.int(), nanoseconds: z.int() });

/**
 * The `serverUpdatedAt` of a collection's latest stored commits, newest first.
 * Null reads everything, which also replaces an invalid stored value.
 */
const cursorSchema = z.array(serverTimeSchema).min(1).nullable().catch(null);

export const syncProgressSchema = z.object({
  accountStatus: accountStatusSchema,
  /** The account that the stored records belong to. */
  ownerUid: z.string().nullable(),
  email: z.string().nullable(),
  /** The time of the last completed pull. Null until the first. */
  lastSyncAt: timeSchema.nullable(),
  cursors: z.object({
    bookmarks: cursorSchema,
    history: cursorSchema,
    settings: cursorSchema,
  }),
  /** The `updatedAt` of the last Clear all that this device has applied. */
  appliedClearVersion: timeSchema.nullable(),
});

export type AccountStatus = z.infer<typeof accountStatusSchema>;
export type ServerTime = z.infer<typeof serverTimeSchema>;
export type Cursor = z.infer<typeof cursorSchema>;
type SyncProgress = z.infer<typeof syncProgressSchema>;

const initialProgress: SyncProgress = {
  accountStatus: 'signedOut',
  ownerUid: null,
  email: null,
  lastSyncAt: null,
  cursors: { bookmarks: null, history: null, settings: null },
  appliedClearVersion: null,
};

/** Persisted with the records. */
export const syncProgressSlice = createSlice({
  name: 'syncProgress',
  initialState: initialProgress,
  reducers: {
    updateProgress(state, action: PayloadAction<Partial<SyncProgress>>) {
      Object.assign(state, action.payload);
    },
    setCursor(
      state,
      action: PayloadAction<{
        tableName: keyof SyncProgress['cursors'];
        cursor: Cursor;
      }>,
    ) {
      state.cursors[action.payload.tableName] = action.payload.cursor;
    },
  },
});

interface SyncSession {
  status: SyncStatus;
  /** Whether the store holds the server's current version of every record. */
  hasCompletedPull: boolean;
  /** Each increment makes sync reconnect at once. */
  retryRequestCount: number;
}

const initialSession: SyncSession = {
  status: 'noAccount',
  hasCompletedPull: false,
  retryRequestCount: 0,
};

/** Held in memory only. */
export const syncSessionSlice = createSlice({
  name: 'syncSession',
  initialState: initialSession,
  reducers: {
    setSyncStatus(state, action: PayloadAction<SyncStatus>) {
      state.status = action.payload;
    },
    setPullCompleted(state, action: PayloadAction<boolean>) {
      state.hasCompletedPull = action.payload;
    },
    retrySync(state) {
      state.retryRequestCount += 1;
    },
  },
});

/** Resets the records and the sync progress, in one state change. */
export const removeAccountData = createAction('account/removeData');

export const { updateProgress, setCursor } = syncProgressSlice.actions;
export const { setSyncStatus, setPullCompleted, retrySync } =
  syncSessionSlice.actions;
