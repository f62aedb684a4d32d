import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DetectionStatus } from '@domain/alerts/status';
import { withState, type Alert } from '@domain/records/alerts';

interface AlertsState {
  /** The tablet's own alerts, and the server's from when they are heard until their rows are stored. */
  unstored: Record<string, Alert>;
  /** The sounding of each alert that was muted here. A later one sounds again. */
  muted: Record<string, number>;
  /** Wells that this member has chosen not to hear. */
  quietWellIds: string[];
  detection: Record<string, DetectionStatus>;
}

const initialState: AlertsState = { unstored: {}, muted: {}, quietWellIds: [], detection: {} };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertHeard({ unstored }, { payload }: PayloadAction<Alert>) {
      unstored[payload.id] = payload;
    },
    ownAlertChanged({ unstored }, { payload }: PayloadAction<Alert>) {
      const earlier = unstored[payload.id];
      // One that gave way to the server's alert must not come back just to say that it has cleared.
      if (!earlier && payload.clearedAt !== null) return;
      unstored[payload.id] = withState({ ...payload, ackAt: earlier?.ackAt ?? null });
    },
    ownAlertDismissed({ unstored }, { payload: { id, time } }: PayloadAction<{ id: string; time: number }>) {
      const alert = unstored[id];
      if (alert) unstored[id] = withState({ ...alert, ackAt: time });
    },
    alertsForgotten({ unstored }, { payload }: PayloadAction<string[]>) {
      for (const id of payload) delete unstored[id];
    },
    alertsMuted({ muted }, { payload }: PayloadAction<Alert[]>) {
      for (const { id, sounding } of payload) muted[id] = sounding;
    },
    quietWellsChosen(state, { payload }: PayloadAction<string[]>) {
      state.quietWellIds = payload;
    },
    detectionHeard({ detection }, { payload }: PayloadAction<{ wellId: string; status: DetectionStatus }>) {
      detection[payload.wellId] = payload.status;
    },
    alertsReset: () => initialState,
  },
});

export const {
  alertHeard,
  alertsForgotten,
  alertsMuted,
  alertsReset,
  detectionHeard,
  ownAlertChanged,
  ownAlertDismissed,
  quietWellsChosen,
} = alertsSlice.actions;
