import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChokeStatus, Person } from '@domain/choke/status';
import type { ChokeAnswer } from '@domain/protocol/choke';
import type { ChokeCommand } from '@domain/records/choke';

export interface WellChoke {
  /** Null unless the server has given one in the last few seconds. */
  status: ChokeStatus | null;
  isUnconnected: boolean;
  /** This tablet's newest command, or the well's if that came later. */
  command: ChokeCommand | null;
  /** The newest command that a status has named. */
  announcedId: string | null;
  controlRefusal: string | null;
  /** Who took control from this member, until they dismiss the notice. */
  takenBy: Person | null;
}

export const UNKNOWN_CHOKE: WellChoke = {
  status: null,
  isUnconnected: false,
  command: null,
  announcedId: null,
  controlRefusal: null,
  takenBy: null,
};

type ChokeState = Record<string, WellChoke>;

function at(state: ChokeState, wellId: string): WellChoke {
  return (state[wellId] ??= { ...UNKNOWN_CHOKE });
}

/** The server's word replaces the tablet's, except that nothing goes back to pending. */
function showAnnounced(choke: WellChoke, announced: ChokeCommand): void {
  const shown = choke.command;
  if (shown?.id === announced.id) {
    if (announced.state !== 'pending') choke.command = announced;
  } else if (announced.id !== choke.announcedId && shown?.state !== 'pending') {
    choke.command = announced;
  }
  choke.announcedId = announced.id;
}

export const chokeSlice = createSlice({
  name: 'choke',
  initialState: {} as ChokeState,
  reducers: {
    statusArrived(state, { payload: status }: PayloadAction<ChokeStatus>) {
      const choke = Object.assign(at(state, status.wellId), { status, isUnconnected: false });
      if (status.lastCommand) showAnnounced(choke, status.lastCommand);
    },
    statusExpired(state, { payload: wellId }: PayloadAction<string>) {
      at(state, wellId).status = null;
    },
    plcMissing(state, { payload: wellId }: PayloadAction<string>) {
      Object.assign(at(state, wellId), { status: null, isUnconnected: true });
    },
    commandSent(state, { payload: command }: PayloadAction<ChokeCommand>) {
      at(state, command.wellId).command = command;
    },
    commandAnswered(state, { payload: { wellId, commandId, type, reason } }: PayloadAction<ChokeAnswer>) {
      const command = state[wellId]?.command;
      if (command?.id !== commandId || command.state === 'acked' || type === 'pending') return;
      Object.assign(command, { state: type, reason });
    },
    commandUnanswered(state, { payload: { wellId, id } }: PayloadAction<ChokeCommand>) {
      const command = state[wellId]?.command;
      if (command?.id === id && command.state === 'pending') command.state = 'timedOut';
    },
    controlAnswered(state, { payload }: PayloadAction<{ wellId: string; reason: string | null }>) {
      at(state, payload.wellId).controlRefusal = payload.reason;
    },
    takeoverNoted(state, { payload }: PayloadAction<{ wellId: string; by: Person | null }>) {
      at(state, payload.wellId).takenBy = payload.by;
    },
    chokesForgotten: () => ({}),
  },
});

export const chokeActions = chokeSlice.actions;
