import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { hasWriteFailed: false },
  reducers: {
    setWriteFailed(state, action: PayloadAction<boolean>) {
      state.hasWriteFailed = action.payload;
    },
  },
  selectors: { selectHasWriteFailed: state => state.hasWriteFailed },
});

export const { setWriteFailed } = storageSlice.actions;
export const { selectHasWriteFailed } = storageSlice.selectors;
