import { MINUTE_MS, SECOND_MS } from '@domain/dates';
import type { WellSimulator } from './model';
import type { Sample } from './store';

const TICK_MS = 100;
/** The simulated past has a connection this often, and the last one this long ago. */
const CONNECTION_GAP_MS = 20 * MINUTE_MS;
/** After a longer stall, such as a laptop's sleep, the log has a gap rather than a burst of made-up rows. */
const MAX_CATCH_UP_MS = 10 * MINUTE_MS;

export interface DrillingOptions {
  historyMs: number;
  sampleMs: number;
  onSample: (sample: Sample) => void;
}

/** Runs the well through its past, then keeps it in step with the clock. Returns a function that stops it. */
export function keepDrilling(
  well: WellSimulator,
  { historyMs, sampleMs, onSample }: DrillingOptions,
): () => void {
  const startedAt = Date.now();
  let time = startedAt - historyMs - sampleMs;

  function catchUp(): void {
    for (const now = Date.now(); time + sampleMs <= now;) {
      time += sampleMs;
      const ageMs = startedAt - time;
      if (ageMs >= CONNECTION_GAP_MS && ageMs < historyMs && ageMs % CONNECTION_GAP_MS < sampleMs)
        well.startConnection();
      well.advance(sampleMs / SECOND_MS);
      onSample({ time, ...well.sample() });
    }
  }

  catchUp();
  const timer = setInterval(() => {
    if (Date.now() - time > MAX_CATCH_UP_MS) time = Date.now() - sampleMs;
    catchUp();
  }, TICK_MS);
  return () => clearInterval(timer);
}
