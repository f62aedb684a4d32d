import { STALE_AFTER_MS } from '../freshness';
import type { Reading } from '../readings';
import { createAlertEngine } from './engine';
import type { AlertEvent } from './lifecycle';
import type { AlertSetup } from './setup';

/** Runs the rules over a recorded log, oldest row first. A gap in it counts as a lost feed. */
export function reviewLog(readings: Iterable<Reading>, setup: Partial<AlertSetup> = {}): AlertEvent[] {
  const engine = createAlertEngine(setup);
  const events: AlertEvent[] = [];
  let lastTime = Infinity;
  for (const reading of readings) {
    if (reading.time - lastTime > STALE_AFTER_MS)
      events.push(...engine.reportSilence(lastTime + STALE_AFTER_MS));
    events.push(...engine.push(reading));
    lastTime = reading.time;
  }
  return events;
}

export function isNews({ type }: AlertEvent): boolean {
  return type === 'raised' || type === 'escalated';
}
