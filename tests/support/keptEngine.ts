import { createAlertEngine } from '@domain/alerts/engine';
import { createReading } from '@domain/readings';

const WARM_UP_ROWS = 144;

export const listRules = (events, wanted) =>
  events.flatMap(({ type, rule }) => (type === wanted ? rule : []));

/** An alert engine that is kept, and restarted, as the server does it. */
export function keepEngine() {
  let engine = createAlertEngine();
  const readings = [];
  const latest = new Map();

  return {
    /** Returns the row's critical events, each with `bbl`, the volume that has flowed by then. */
    push(time, values, bbl) {
      readings.push(createReading('well', time, values));
      const events = engine.push(readings.at(-1));
      for (const event of events) latest.set(event.rule, event);
      return events.filter(({ severity }) => severity === 'critical').map((event) => ({ ...event, bbl }));
    },
    restartServer() {
      engine = createAlertEngine({}, engine.getMemory());
      readings.slice(-WARM_UP_ROWS).forEach(engine.prime);
      for (const event of latest.values()) if (event.type !== 'cleared') engine.resume(event);
    },
    getStatus: () => engine.getStatus(),
  };
}
