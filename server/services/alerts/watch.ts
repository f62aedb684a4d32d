import { createAlertEngine, type AlertEngine } from '@domain/alerts/engine';
import type { AlertEvent } from '@domain/alerts/lifecycle';
import { createMemory, type WellMemory } from '@domain/alerts/memory';
import { advanceAlert, openAlert } from '@domain/alerts/record';
import type { AlertSetup } from '@domain/alerts/setup';
import { HOLD_MS } from '@domain/alerts/signals';
import { MINUTE_MS, SECOND_MS } from '@domain/dates';
import { STALE_AFTER_MS } from '@domain/freshness';
import { NO_SETUP } from '@domain/protocol/live';
import type { Reading } from '@domain/readings';
import { UNSETTLED, withState, type Alert } from '@domain/records/alerts';
import { isPaused, wasPaused } from '@domain/records/monitoring';
import { isMonitored } from '@domain/records/wells';
import type { Context } from '../../context';
import { listReadings } from '../../db/readings';
import { findRecord, listRecords } from '../../db/records';
import type { WellLease, WellWorker } from '../leases';
import { followSetup } from '../limits';
import { createBacklogReview } from './backlog';
import { createAlertKeeper } from './keeper';
import { loadAlertSettings, touchesAlertSettings } from './settings';

/** Enough to fill the anomaly window and to know what the pumps were doing. */
const WARM_UP_MS = 12 * MINUTE_MS;
const MEMORY_SAVE_MS = 5 * MINUTE_MS;
const TICK_MS = SECOND_MS / 4;

async function loadPast(
  { db, now }: Context,
  { orgId, wellId }: WellLease,
): Promise<{ memory: WellMemory; alerts: Alert[]; readings: Reading[] }> {
  const row = await db
    .selectFrom('alertMemories')
    .selectAll()
    .where('wellId', '=', wellId)
    .executeTakeFirst();
  const unsettled = await listRecords(db, orgId, 'alert', { wellId, group: UNSETTLED });
  return {
    memory: row ? (JSON.parse(row.memory) as WellMemory) : createMemory(),
    alerts: unsettled.filter(({ clearedAt }) => clearedAt === null),
    readings: await listReadings(db, wellId, { from: now() - WARM_UP_MS, to: now() }),
  };
}

/** Runs the alert rules over one well's readings, whether or not anybody is watching it. */
export const watchAlerts: WellWorker = async (ctx, lease) => {
  const { orgId, wellId } = lease;
  const keeper = createAlertKeeper(ctx, lease);
  const reviewBacklog = createBacklogReview(wellId);
  const past = await loadPast(ctx, lease);
  const standing = new Map(past.alerts.map((alert) => [alert.rule, alert]));
  let settings = await loadAlertSettings(ctx, lease);
  let wellSetup = NO_SETUP;
  let setpointPsi: number | null = null;
  let newestTime = past.readings.at(-1)?.time ?? 0;
  let heardAt = ctx.now();
  let saved = { memory: past.memory, at: ctx.now() };
  let areSettingsStale = false;
  let reloading = Promise.resolve();

  function describeSetup(): AlertSetup {
    const { auxFlowGpm = 0, meterZeroGpm = 0 } = settings.adjustment ?? {};
    const { limits, inputs } = wellSetup;
    return { limits, inputs, setpointPsi, auxFlowGpm, meterZeroGpm, sectionTopsFt: settings.sectionTopsFt };
  }

  function startEngine(memory: WellMemory, readings: Reading[]): AlertEngine {
    const started = createAlertEngine(describeSetup(), memory);
    for (const reading of readings) started.prime(reading);
    standing.forEach(started.resume);
    return started;
  }

  let engine = startEngine(past.memory, past.readings);

  function record(event: AlertEvent): void {
    const before = standing.get(event.rule);
    const alert = before ? advanceAlert(before, event) : openAlert(wellId, event);
    if (event.type === 'cleared') standing.delete(event.rule);
    else standing.set(event.rule, alert);
    keeper.keepAlert(alert);
  }

  function saveMemory(isDue: boolean): void {
    const memory = engine.getMemory();
    const hasNewStop =
      memory.meterStops !== saved.memory.meterStops || memory.pitStops !== saved.memory.pitStops;
    if (!isDue && !hasNewStop) return;
    saved = { memory, at: ctx.now() };
    keeper.keepMemory(memory);
  }

  function judgeLive(readings: Reading[], receivedAt: number): void {
    const isJudged = !isPaused(wellSetup.pause, receivedAt);
    for (const reading of readings) {
      // The source's clock was put back, and an engine only goes forward.
      if (reading.time < newestTime - HOLD_MS) {
        engine = startEngine(engine.getMemory(), []);
        newestTime = 0;
      }
      if (reading.time > newestTime) [newestTime, heardAt] = [reading.time, receivedAt];
      if (isJudged) engine.push(reading).forEach(record);
      else engine.prime(reading);
    }
    ctx.bus.publish('detection', { wellId, status: engine.getStatus() });
    saveMemory(receivedAt - saved.at >= MEMORY_SAVE_MS);
  }

  function judgeBacklog(readings: Reading[]): void {
    const wasAdjusted = (settings.adjustment?.setAt ?? Infinity) <= (readings[0]?.time ?? 0);
    const setup = {
      ...describeSetup(),
      setpointPsi: null,
      ...(!wasAdjusted && { auxFlowGpm: 0, meterZeroGpm: 0 }),
    };
    const wasPausedAt = (time: number): boolean => wasPaused(wellSetup.pause, time);
    reviewBacklog(readings, setup, engine.getMemory(), wasPausedAt).forEach(keeper.keepAlert);
  }

  /** With nothing being judged they would never clear, and an old acknowledgement would cover a new event. */
  function closeStanding(): void {
    standing.forEach((alert) => keeper.keepAlert(withState({ ...alert, clearedAt: ctx.now() })));
    standing.clear();
    engine = startEngine(engine.getMemory(), []);
  }

  async function applySettings(): Promise<void> {
    const acceptedAt = settings.adjustment?.baselineAcceptedAt ?? null;
    settings = await loadAlertSettings(ctx, lease);
    engine.configure(describeSetup());
    if ((settings.adjustment?.baselineAcceptedAt ?? null) !== acceptedAt) engine.acceptBaseline();
    if (!settings.hasFeed && standing.size > 0) closeStanding();
    saveMemory(false);
  }

  function reloadSettings(): void {
    areSettingsStale = false;
    reloading = reloading.then(applySettings).catch((err: unknown) => {
      ctx.log.warn({ err, wellId }, "Could not read a well's alert settings; trying again");
      areSettingsStale = true;
    });
  }

  function tick(): void {
    const now = ctx.now();
    if (areSettingsStale) reloadSettings();
    const isOnHold = isPaused(wellSetup.pause, now);
    if (isOnHold && standing.size > 0) closeStanding();
    if (!settings.hasFeed || isOnHold) heardAt = now;
    else if (now - heardAt >= STALE_AFTER_MS) engine.reportSilence(now).forEach(record);
  }

  const stopFollowing = await followSetup(ctx, orgId, wellId, (setup) => {
    wellSetup = setup;
    engine.configure(describeSetup());
  });
  const timer = setInterval(tick, TICK_MS);
  const unsubscribes = [
    ctx.bus.subscribe('readings', (event) => {
      if (event.wellId !== wellId) return;
      if (event.isHistory) judgeBacklog(event.readings);
      else judgeLive(event.readings, event.receivedAt);
    }),
    ctx.bus.subscribe('chokeStatus', (event) => {
      if (event.wellId !== wellId) return;
      setpointPsi = event.status.plc?.activePsi ?? null;
      engine.configure({ setpointPsi });
    }),
    ctx.bus.subscribe('records', (event) => touchesAlertSettings(event, wellId) && reloadSettings()),
    ctx.bus.subscribe('rigSettings', (event) => event.wellId === wellId && reloadSettings()),
    ctx.bus.subscribe('resumed', reloadSettings),
  ];

  return async () => {
    clearInterval(timer);
    for (const unsubscribe of [stopFollowing, ...unsubscribes]) unsubscribe();
    reloadSettings();
    await reloading;
    // A restart or a handover to another node leaves the alerts standing; the end of monitoring does not.
    const well = await findRecord(ctx.db, orgId, 'well', wellId).catch(() => null);
    if (well && !isMonitored(well)) closeStanding();
    saveMemory(true);
    await keeper.close();
  };
};
