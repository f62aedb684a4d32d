import NetInfo from '@react-native-community/netinfo';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '@domain/dates';
import { getAccessToken, getServerUrl, renewAccessToken } from '@/services/api';
import { onFeedChange, startFeeds } from '@/services/feed';
import { getServerTime, onSocketMessage, onSocketState, probeSocket, startSocket } from '@/services/socket';
import { useAppDispatch, useAppSelector } from '@/store';
import { feedChanged, liveStopped, socketChanged, summariesReceived } from '@/store/live';
import { useWorkspace } from './records';

/** Keeps the signed-in member's socket connected, and the store in step with it. */
export function useSocket(): void {
  const { database } = useWorkspace();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => state === 'active' && probeSocket());
    const stops = [
      onSocketState((state) => dispatch(socketChanged(state))),
      onFeedChange((wellId, view) => dispatch(feedChanged({ wellId, view }))),
      onSocketMessage('summaries', ({ wells }) => dispatch(summariesReceived(wells))),
      startFeeds(database),
      startSocket({ baseUrl: getServerUrl(), getAccessToken, renewAccessToken }),
      NetInfo.addEventListener(probeSocket),
    ];
    return () => {
      appState.remove();
      for (const stop of stops) stop();
      dispatch(liveStopped());
    };
  }, [database, dispatch]);
}

export function useIsSocketOpen(): boolean {
  return useAppSelector((state) => state.live.socket === 'open');
}

// ─── The clock ───

const tickListeners = new Set<() => void>();
let stopTicking: (() => void) | null = null;
let tickedTime: number | null = null;

function tick(): void {
  tickedTime = getServerTime();
  tickListeners.forEach((listener) => listener());
}

function startTicking(): () => void {
  const timer = setInterval(tick, SECOND_MS);
  // The tablet's own clock, which may be far out, must give way before any reading is judged.
  const unsubscribe = onSocketMessage('ready', tick);
  tick();
  return () => {
    clearInterval(timer);
    unsubscribe();
    stopTicking = tickedTime = null;
  };
}

export function subscribeToTicks(listener: () => void): () => void {
  tickListeners.add(listener);
  stopTicking ??= startTicking();
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) stopTicking?.();
  };
}

export function getTickedTime(): number {
  return (tickedTime ??= getServerTime());
}

const ignoreTicks = () => (): void => {};

/** The server's time, once a second. All callers share one tick, so they agree on what is stale. */
export function useServerTime(isTicking = true): number {
  return useSyncExternalStore(isTicking ? subscribeToTicks : ignoreTicks, getTickedTime);
}
