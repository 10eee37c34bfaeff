import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { timeSchema } from '../store/recordFields';

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'error' | 'noAccount';

export const syncProgressSchema = z.object({
  /** The account that the stored records belong to. */
  ownerUid: z.string().nullable(),
  lastSyncAt: timeSchema.nullable(),
});

const initialProgress: z.infer<typeof syncProgressSchema> = {
  ownerUid: null,
  lastSyncAt: null,
};

/** Persisted with the records. */
export const syncProgressSlice = createSlice({
  name: 'syncProgress',
  initialState: initialProgress,
  reducers: {},
});

interface SyncSession {
  status: SyncStatus;
  hasCompletedPull: boolean;
}

const initialSession: SyncSession = {
  status: 'noAccount',
  hasCompletedPull: false,
};

/** Held in memory only. */
export const syncSessionSlice = createSlice({
  name: 'syncSession',
  initialState: initialSession,
  reducers: {},
});
