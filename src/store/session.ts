import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Organization } from '@domain/records/team';
import type { SessionState } from '@/services/auth';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'opening' } as SessionState,
  reducers: {
    sessionChanged: (_state, { payload }: PayloadAction<SessionState>) => payload,
    /** The synced record is newer than the copy that came with the tokens. */
    organizationSynced(state, { payload }: PayloadAction<Organization>) {
      if (state.status === 'signedIn') state.session.organization = payload;
    },
  },
});

export const { sessionChanged, organizationSynced } = sessionSlice.actions;
