import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Persisted state of this device that never syncs. */
export const deviceStateSchema = z.object({ hasSeenLoginTip: z.boolean() });

const initialState: z.infer<typeof deviceStateSchema> = {
  hasSeenLoginTip: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    dismissLoginTip(state) {
      state.hasSeenLoginTip = true;
    },
  },
  selectors: { selectHasSeenLoginTip: state => state.hasSeenLoginTip },
});

export const { dismissLoginTip } = deviceSlice.actions;
export const { selectHasSeenLoginTip } = deviceSlice.selectors;
