import { randomUUID } from 'node:crypto';
import { isMonitored, type Well } from '@domain/records/wells';
import type { Context, Stop } from '../context';
import type { Database } from '../db/schema';
import { createFence } from './fence';
import {
  LEASE_MS,
  leaveFleet,
  releaseLease,
  renewLeases,
  takeLease,
  type WellLease,
  type WellWorker,
} from './leases';

const REVIEW_MS = 2000;

/**
 * Keeps this node running the workers of its share of the monitored wells. While the database is out of
 * reach it carries on with the wells that it has, so that live data and alerts keep flowing.
 */
export async function superviseWells(ctx: Context, workers: WellWorker[]): Promise<Stop> {
  const nodeId = randomUUID();
  const held = new Map<string, { lease: WellLease; stops: Stop[]; isLost: boolean }>();
  const fence = createFence(ctx.bus, LEASE_MS - REVIEW_MS);
  let queue = Promise.resolve();
  let isQueued = false;

  async function adopt(wellId: string, orgId: string): Promise<void> {
    const token = await takeLease(ctx.db, nodeId, wellId);
    if (token === null) return;
    const watch = { lease: { orgId, wellId, token }, stops: [] as Stop[], isLost: false };
    const fenced = { ...ctx, bus: fence.guard(() => watch.isLost) };
    held.set(wellId, watch);
    try {
      for (const worker of workers) watch.stops.unshift(await worker(fenced, watch.lease));
      ctx.log.info({ wellId, token }, 'Monitoring a well');
    } catch (err) {
      ctx.log.error({ err, wellId }, 'Could not start monitoring a well; trying again');
      await giveUp(wellId);
    }
  }

  async function giveUp(wellId: string): Promise<void> {
    const watch = held.get(wellId);
    if (!watch) return;
    held.delete(wellId);
    const report = (err: unknown): void =>
      ctx.log.warn({ err, wellId }, 'Could not hand a well over cleanly');
    for (const stop of watch.stops) await Promise.resolve().then(stop).catch(report);
    await releaseLease(ctx.db, watch.lease).catch(report);
    ctx.log.info({ wellId }, 'Gave a well up');
  }

  async function review(): Promise<void> {
    const { nodeCount, holders } = await renewLeases(ctx.db, nodeId, [...held.keys()]);
    for (const [wellId, watch] of held) watch.isLost = holders.get(wellId) !== nodeId;
    const wanted = await listMonitoredWells(ctx.db);
    const share = Math.ceil(wanted.size / nodeCount);

    for (const [wellId, { isLost }] of [...held]) {
      if (!wanted.has(wellId) || isLost) await giveUp(wellId);
    }
    // Adopting many wells takes a while, and the leases must be renewed in between.
    const deadline = performance.now() + REVIEW_MS;
    for (const [wellId, orgId] of wanted) {
      if (held.size < share && !holders.has(wellId) && performance.now() < deadline)
        await adopt(wellId, orgId);
    }
    // A surplus goes to the other nodes one well at a time.
    const [oldest] = held.keys();
    if (oldest && held.size > share) await giveUp(oldest);
  }

  function requestReview(): Promise<void> {
    fence.noteAwake();
    if (isQueued) return queue;
    isQueued = true;
    queue = queue.then(() => {
      isQueued = false;
      return fence
        .openAfter(review)
        .catch((err: unknown) => ctx.log.warn({ err }, 'Could not renew the leases'));
    });
    return queue;
  }

  const timer = setInterval(requestReview, REVIEW_MS);
  const unsubscribes = [
    ctx.bus.subscribe('rigSettings', requestReview),
    ctx.bus.subscribe(
      'records',
      ({ changed }) => changed.some(({ entity }) => entity === 'well') && requestReview(),
    ),
  ];
  await requestReview();

  return async () => {
    clearInterval(timer);
    for (const unsubscribe of unsubscribes) unsubscribe();
    await queue;
    await Promise.all([...held.keys()].map(giveUp));
    await leaveFleet(ctx.db, nodeId).catch((err: unknown) =>
      ctx.log.warn({ err }, 'Could not leave the fleet'),
    );
  };
}

/** Maps each active well that has a feed or a PLC to its organization. */
async function listMonitoredWells(db: Database): Promise<Map<string, string>> {
  const wells = await db
    .selectFrom('records')
    .select(['id', 'orgId', 'body'])
    .where('entity', '=', 'well')
    .where('id', 'in', db.selectFrom('feeds').select('wellId').union(db.selectFrom('plcs').select('wellId')))
    .execute();
  const monitored = wells.filter(({ body }) => body && isMonitored(JSON.parse(body) as Well));
  return new Map(monitored.map(({ id, orgId }) => [id, orgId]));
}
