import { createAlertEngine, type AlertEngine } from '@domain/alerts/engine';
import type { WellMemory } from '@domain/alerts/memory';
import { advanceAlert, openAlert } from '@domain/alerts/record';
import type { Rule } from '@domain/alerts/rules';
import type { AlertSetup } from '@domain/alerts/setup';
import { HOLD_MS } from '@domain/alerts/signals';
import type { Reading } from '@domain/readings';
import { withState, type Alert } from '@domain/records/alerts';

type Review = (
  readings: readonly Reading[],
  setup: Partial<AlertSetup>,
  memory: WellMemory,
  wasPausedAt: (time: number) => boolean,
) => Alert[];

/** Judges rows that filled a gap, on an engine of their own. Its alerts are over, so none of them stands. */
export function createBacklogReview(wellId: string): Review {
  const open = new Map<Rule, Alert>();
  let engine: AlertEngine | null = null;
  let lastTime = 0;

  return (readings, setup, memory, wasPausedAt) => {
    const found = new Map<string, Alert>();
    const note = (alert: Alert): unknown =>
      found.set(alert.id, withState({ ...alert, clearedAt: alert.clearedAt ?? lastTime }));

    for (const reading of readings) {
      // As on the live feed, a pause ends its alerts, and its rows are learned from but not judged.
      const isPaused = wasPausedAt(reading.time);
      if (!engine || Math.abs(reading.time - lastTime) > HOLD_MS || (isPaused && open.size > 0)) {
        open.forEach(note);
        open.clear();
        engine = createAlertEngine(setup, memory);
      }
      lastTime = reading.time;
      if (isPaused) {
        engine.prime(reading);
        continue;
      }
      for (const event of engine.push(reading)) {
        const standing = open.get(event.rule);
        // Nobody heard it at the time, so there is nothing to sound again.
        const alert = standing
          ? { ...advanceAlert(standing, event), sounding: 1 }
          : openAlert(wellId, event, true);
        note(alert);
        if (event.type === 'cleared') open.delete(event.rule);
        else open.set(event.rule, alert);
      }
    }
    open.forEach(note);
    return [...found.values()];
  };
}
