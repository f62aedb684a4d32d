import { randomUUID } from 'node:crypto';
import { STAMP_LIFE_MS } from '@domain/choke/status';

export const TOO_OLD =
  'It took too long to reach the PLC, so it was not sent. Check the link and review it again.';

export interface Stamps {
  issue(): string;
  isCurrent(stamp: string): boolean;
  /** Issued here, however long ago. No other node can have acted on a request that carries it. */
  isOwn(stamp: string): boolean;
}

/** Stamps live only in this process, so nothing that was sent before a restart or a handover passes after it. */
export function createStamps(now: () => number): Stamps {
  const issuer = randomUUID();
  const issued = new Map<string, { wallMs: number; monotonicMs: number }>();

  /** The wall clock can be set back, and the monotonic one stops while the machine sleeps. */
  function isCurrent(stamp: string): boolean {
    const at = issued.get(stamp);
    return !!at && Math.max(now() - at.wallMs, performance.now() - at.monotonicMs) <= STAMP_LIFE_MS;
  }

  function issue(): string {
    for (const old of issued.keys()) if (!isCurrent(old)) issued.delete(old);
    const stamp = `${issuer}:${randomUUID()}`;
    issued.set(stamp, { wallMs: now(), monotonicMs: performance.now() });
    return stamp;
  }

  return { issue, isCurrent, isOwn: (stamp) => stamp.startsWith(issuer) };
}
