import { useEffect } from 'react';
import { findBlocker, findFeedProblem, NOT_MONITORED, type Change } from '@domain/choke/checks';
import { draftCommand } from '@domain/choke/progress';
import { COMMAND_TIMEOUT_MS, STATUS_LIFE_MS, type ChokeStatus } from '@domain/choke/status';
import { judgeFeed, readFreshValue } from '@domain/freshness';
import type { ChokeRequest, ControlRequest } from '@domain/protocol/choke';
import { COMMAND_STATES, type Confirmation } from '@domain/records/choke';
import { isMonitored } from '@domain/records/wells';
import { createId } from '@/services/ids';
import { getServerTime, onSocketMessage, sendNow } from '@/services/socket';
import { store, useAppDispatch, useAppSelector } from '@/store';
import { chokeActions, UNKNOWN_CHOKE, type WellChoke } from '@/store/choke';
import { useFeedFact } from './feed';
import { useRecord } from './records';
import { useSession } from './session';
import { useIsSocketOpen } from './socket';

const OFFLINE = "This tablet is offline, and setpoints are never queued. Use the rig's HMI.";

/** Keeps the store in step with what the server says about chokes. Mounted once, while signed in. */
export function useChokeLink(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const expiries = new Map<string, ReturnType<typeof setTimeout>>();
    const unsubscribes = [
      onSocketMessage('chokeStatus', ({ status }) => {
        const expire = (): unknown => dispatch(chokeActions.statusExpired(status.wellId));
        clearTimeout(expiries.get(status.wellId));
        expiries.set(status.wellId, setTimeout(expire, STATUS_LIFE_MS));
        dispatch(chokeActions.statusArrived(status));
      }),
      onSocketMessage('chokeUnconnected', ({ wellId }) => dispatch(chokeActions.plcMissing(wellId))),
      onSocketMessage('controlRefused', (refusal) => dispatch(chokeActions.controlAnswered(refusal))),
      onSocketMessage('controlTaken', (takeover) => dispatch(chokeActions.takeoverNoted(takeover))),
      ...COMMAND_STATES.map((type) =>
        onSocketMessage(type, (answer) => dispatch(chokeActions.commandAnswered(answer))),
      ),
    ];
    return () => {
      for (const unsubscribe of unsubscribes) unsubscribe();
      for (const timer of expiries.values()) clearTimeout(timer);
      dispatch(chokeActions.chokesForgotten());
    };
  }, [dispatch]);
}

export interface Choke extends WellChoke {
  wellName: string;
  /** Why no setpoint can be sent now, or null if one can. */
  blocker: string | null;
  send(change: Change, confirmations: Confirmation[]): void;
  requestControl(action: ControlRequest['action'], fromMemberId?: string): void;
}

/** For a well that is being followed. */
export function useChoke(wellId: string): Choke {
  const dispatch = useAppDispatch();
  const { actor } = useSession();
  const { data: well } = useRecord('well', wellId);
  const isOnline = useIsSocketOpen();
  const feedProblem = useFeedFact(wellId, ({ feed }, now) =>
    findFeedProblem({ feed: judgeFeed(feed, now).status, sbpPsi: readFreshValue(feed, 'sbpPsi', now) }),
  );
  const choke = useAppSelector((state) => state.choke[wellId]) ?? UNKNOWN_CHOKE;
  const status = isOnline ? choke.status : null;

  function explain(current: ChokeStatus | null): string | null {
    if (!isOnline) return OFFLINE;
    if (well && !isMonitored(well)) return NOT_MONITORED;
    if (choke.isUnconnected)
      return 'No PLC is connected to this well. An engineer or admin connects one under Choke PLC.';
    if (!current) return "Waiting for word from the PLC. Use the rig's HMI if this lasts.";
    if (choke.command?.state === 'pending') return 'Waiting for the PLC to answer.';
    // The server's feed can be fresh while what reaches this tablet is not.
    return findBlocker(current, actor) ?? feedProblem;
  }

  function send(change: Change, confirmations: Confirmation[]): void {
    // Read from the store, since a second tap can come before the next render.
    if (!status || store.getState().choke[wellId]?.command?.state === 'pending') return;
    const request: ChokeRequest = {
      type: 'choke',
      wellId,
      commandId: createId(),
      ...change,
      confirmations,
      stamp: status.stamp,
    };
    const command = draftCommand(request, actor.memberId, getServerTime());
    const isSent = sendNow(request);
    dispatch(chokeActions.commandSent(isSent ? command : { ...command, state: 'rejected', reason: OFFLINE }));
    if (isSent) setTimeout(() => dispatch(chokeActions.commandUnanswered(command)), COMMAND_TIMEOUT_MS);
  }

  function requestControl(action: ControlRequest['action'], fromMemberId: string | null = null): void {
    const isSent =
      status !== null && sendNow({ type: 'chokeControl', wellId, action, fromMemberId, stamp: status.stamp });
    dispatch(chokeActions.controlAnswered({ wellId, reason: isSent ? null : OFFLINE }));
    dispatch(chokeActions.takeoverNoted({ wellId, by: null }));
  }

  return {
    ...choke,
    status,
    wellName: well?.name ?? '',
    blocker: explain(status),
    send,
    requestControl,
  };
}
