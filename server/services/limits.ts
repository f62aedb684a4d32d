import { findLimits, NO_INPUTS, type LiveLimits } from '@domain/hydraulics';
import type { WellSetup } from '@domain/protocol/live';
import type { Lookup } from '@domain/records/definition';
import { inputsIdOf, pauseIdOf } from '@domain/records/monitoring';
import type { Entity } from '@domain/records/registry';
import type { RecordsEvent } from '../bus/events';
import type { Context } from '../context';
import { createRecordCache } from '../db/recordCache';

const SETUP_ENTITIES: Entity[] = ['wellPlan', 'wellInputs', 'monitoringPause'];
const RETRY_MS = 2_000;

/** Takes a lookup so that it can run inside the caller's transaction. */
export async function readSetup(lookup: Lookup, wellId: string): Promise<WellSetup> {
  const plans = await lookup.inGroup('wellPlan', wellId);
  const inputs = await lookup.get('wellInputs', inputsIdOf(wellId));
  const pause = await lookup.get('monitoringPause', pauseIdOf(wellId));
  return { limits: findLimits(plans), inputs: inputs ?? NO_INPUTS, pause };
}

export function loadSetup(ctx: Context, orgId: string, wellId: string): Promise<WellSetup> {
  return readSetup(createRecordCache(ctx.db, orgId).lookup, wellId);
}

export async function loadLimits(ctx: Context, orgId: string, wellId: string): Promise<LiveLimits | null> {
  return (await loadSetup(ctx, orgId, wellId)).limits;
}

/**
 * Calls the listener with a well's setup before resolving, and again whenever it changes. A pause that
 * runs out is not a change: ask `isPaused` with the time.
 */
export async function followSetup(
  ctx: Context,
  orgId: string,
  wellId: string,
  listener: (setup: WellSetup) => void,
): Promise<() => void> {
  let isStopped = false;
  let retry: NodeJS.Timeout | undefined;
  let delivered: string | null = null;

  async function load(): Promise<void> {
    const setup = await loadSetup(ctx, orgId, wellId);
    const text = JSON.stringify(setup);
    if (isStopped || text === delivered) return;
    delivered = text;
    listener(setup);
  }

  // Loads take turns, so that an older setup never arrives after a newer one.
  let queue = load();
  function reload(): void {
    clearTimeout(retry);
    queue = queue.then(load).catch((err: unknown) => {
      if (isStopped) return;
      ctx.log.warn({ err, wellId }, "Could not read a well's limits; trying again");
      retry = setTimeout(reload, RETRY_MS);
    });
  }

  const touchesSetup = ({ changed }: RecordsEvent): boolean =>
    changed.some((change) => change.wellId === wellId && SETUP_ENTITIES.includes(change.entity));
  const unsubscribes = [
    ctx.bus.subscribe('records', (event) => event.orgId === orgId && touchesSetup(event) && reload()),
    ctx.bus.subscribe('resumed', reload),
  ];
  function stop(): void {
    isStopped = true;
    clearTimeout(retry);
    for (const unsubscribe of unsubscribes) unsubscribe();
  }

  try {
    await queue;
  } catch (error) {
    stop();
    throw error;
  }
  return stop;
}
