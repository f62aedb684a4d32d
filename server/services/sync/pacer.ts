import { setImmediate } from 'node:timers/promises';

const TURN_MS = 20;

/**
 * SQLite answers without ever leaving the event loop, so a long request would hold up live readings and
 * alerts. Await the returned function often: it gives way once this request has had its turn.
 */
export function createPacer(): () => Promise<void> {
  let turnEndsAt = performance.now() + TURN_MS;
  return async () => {
    if (performance.now() < turnEndsAt) return;
    await setImmediate();
    turnEndsAt = performance.now() + TURN_MS;
  };
}
