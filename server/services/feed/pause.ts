import { setTimeout as sleep } from 'node:timers/promises';

/** Waits, but no longer than until the feed is stopped. */
export async function pause(ms: number, stopped: AbortSignal): Promise<void> {
  await sleep(Math.max(ms, 0), null, { signal: stopped }).catch(() => null);
}
