import { createAlertEngine, type AlertEngine } from '@domain/alerts/engine';
import type { AlertEvent } from '@domain/alerts/lifecycle';
import { advanceAlert, openAlert } from '@domain/alerts/record';
import { SCORE_WINDOW_MS } from '@domain/alerts/zScore';
import { SECOND_MS } from '@domain/dates';
import { STALE_AFTER_MS } from '@domain/freshness';
import type { Reading } from '@domain/readings';
import type { Alert } from '@domain/records/alerts';
import { isPaused } from '@domain/records/monitoring';
import { getFeedView, loadRecentReadings, onFeedChange, onReadings } from '../feed';
import { getServerTime, getSocketState, onSocketMessage } from '../socket';
import { OWN_PREFIX } from './current';

/** While the server is being heard, it gets this long to raise the lost feed for everyone. */
const SERVER_GRACE_MS = 5 * SECOND_MS;

interface Watch {
  engine: Promise<AlertEngine> | null;
  /** When this tablet last heard a row, or began to listen for one. */
  heardAt: number | null;
  standing: Partial<Record<Alert['rule'], Alert>>;
}

/** Scores the followed wells' readings on the device, and notices when they stop reaching it. */
export function startOwnWatch(report: (alert: Alert) => void): () => void {
  const watches = new Map<string, Watch>();

  function take(wellId: string, watch: Watch, event: AlertEvent): void {
    const earlier = watch.standing[event.rule];
    const opened = openAlert(wellId, event);
    const alert = earlier ? advanceAlert(earlier, event) : { ...opened, id: OWN_PREFIX + opened.id };
    watch.standing[event.rule] = alert.clearedAt === null ? alert : undefined;
    report(alert);
  }

  function clear(wellId: string, watch: Watch, alert?: Alert): void {
    if (alert) take(wellId, watch, { ...alert, type: 'cleared', time: getServerTime() });
  }

  async function score(wellId: string, readings: Reading[]): Promise<void> {
    const watch = watches.get(wellId);
    if (!watch || !readings[0]) return;
    const engine = await (watch.engine ??= startEngine(wellId, readings[0].time));
    const isQuiet = isPaused(getFeedView(wellId)?.setup?.pause, getServerTime());
    for (const event of readings.flatMap(engine.push)) {
      const isWanted = watch.standing.anomaly || (event.type === 'raised' && !isQuiet);
      if (event.rule === 'anomaly' && isWanted && watches.get(wellId) === watch) take(wellId, watch, event);
    }
  }

  function checkSilence(watch: Watch, wellId: string): void {
    const now = getServerTime();
    const view = getFeedView(wellId);
    const isExpected = view?.source?.isConnected && !isPaused(view.setup?.pause, now);
    watch.heardAt = isExpected ? Math.max(watch.heardAt ?? now, view.feed.arrivedAt ?? 0) : null;
    const isLinked = getSocketState() === 'open';
    const silentMs = now - (watch.heardAt ?? now);

    if (silentMs < STALE_AFTER_MS) return clear(wellId, watch, watch.standing.lostFeed);
    if (watch.standing.lostFeed || (isLinked && silentMs < STALE_AFTER_MS + SERVER_GRACE_MS)) return;
    const message = `No readings have reached this tablet for 30 s.${isLinked ? '' : ' Its link to the server is down.'}`;
    take(wellId, watch, {
      type: 'raised',
      rule: 'lostFeed',
      time: now,
      severity: 'critical',
      message,
      volumeBbl: null,
    });
  }

  const timer = setInterval(() => watches.forEach(checkSilence), SECOND_MS / 2);
  const unsubscribes = [
    onFeedChange((wellId, view) => {
      const watch = watches.get(wellId);
      if (view && !watch) watches.set(wellId, { engine: null, heardAt: null, standing: {} });
      if (view || !watch) return;
      for (const alert of Object.values(watch.standing)) clear(wellId, watch, alert);
      watches.delete(wellId);
    }),
    onReadings((wellId, readings) => void score(wellId, readings)),
    // A pressure that follows a new setpoint is no anomaly.
    onSocketMessage('chokeStatus', ({ status: { wellId, plc } }) => {
      void watches
        .get(wellId)
        ?.engine?.then((engine) => engine.configure({ setpointPsi: plc?.activePsi ?? null }));
    }),
  ];

  return () => {
    clearInterval(timer);
    for (const unsubscribe of unsubscribes) unsubscribe();
  };
}

async function startEngine(wellId: string, firstLiveTime: number): Promise<AlertEngine> {
  const engine = createAlertEngine();
  // Without the stored rows, the score's window fills from the live ones.
  const earlier = await loadRecentReadings(wellId, firstLiveTime - SCORE_WINDOW_MS).catch(() => []);
  for (const reading of earlier) if (reading.time < firstLiveTime) engine.prime(reading);
  return engine;
}
