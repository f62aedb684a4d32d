import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/services/sync/runner';

/** The connection and the outbox run. The outbox's rows stay in SQLite, where they commit with their record. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    syncReported: (_, { payload }: PayloadAction<SyncStatus>) => payload,
  },
});

export const { syncReported } = syncSlice.actions;
