import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FeedState } from '@domain/freshness';
import type { WellSummary } from '@domain/protocol/live';
import type { FeedView } from '@/services/feed';
import type { SocketState } from '@/services/socket';

interface LiveState {
  socket: SocketState;
  /** The followed wells. Their readings are too many for this store, and stay in the feed service. */
  feeds: Record<string, FeedView>;
  summaries: Record<string, FeedState>;
}

const initialState: LiveState = { socket: 'closed', feeds: {}, summaries: {} };

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    socketChanged(state, { payload }: PayloadAction<SocketState>) {
      state.socket = payload;
    },
    feedChanged(
      state,
      { payload: { wellId, view } }: PayloadAction<{ wellId: string; view: FeedView | null }>,
    ) {
      if (view) state.feeds[wellId] = view;
      else delete state.feeds[wellId];
    },
    summariesReceived(state, { payload }: PayloadAction<WellSummary[]>) {
      for (const { wellId, feed } of payload) state.summaries[wellId] = feed;
    },
    liveStopped: () => initialState,
  },
});

export const { socketChanged, feedChanged, summariesReceived, liveStopped } = liveSlice.actions;
