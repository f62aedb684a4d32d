import { lag } from '@domain/alerts/filters';
import { keepEngine } from './keptEngine';

const PIPE_GAL_PER_FT = 0.8;

/** A rig with both flow meters, a paddle and pits, whose stops have each drained 5 bbl. */
export function startMeteredRig({ stops = 4, lacks = {} } = {}) {
  const { push, restartServer } = keepEngine();
  let [time, pumpedGpm, pitBbl, bitDepthFt, emptyGal] = [0, 500, 800, 8500, 0];

  /**
   * Returns the critical events, each with the volume that had flowed by then. `misread` returns the values
   * that arrive in place of the true ones, or null for no row.
   */
  function run(seconds, { gpm = 500, influxGpm = 0, lowerFtPerMinAt = () => 0, misread = () => ({}) } = {}) {
    const events = [];
    for (let second = 0; second < seconds; second += 5) {
      time += 5000;
      pumpedGpm = lag(pumpedGpm, gpm, 5, 25);
      bitDepthFt += lowerFtPerMinAt(second) / 12;
      const risingGpm = pumpedGpm + influxGpm + lowerFtPerMinAt(second) * PIPE_GAL_PER_FT;
      const returnsGpm = Math.max(0, risingGpm - emptyGal * 12);
      emptyGal += (returnsGpm - risingGpm) / 12;
      pitBbl += (returnsGpm - gpm) / 12 / 42;
      const flowOutGpm = returnsGpm + Math.sin(time) / 2;
      const flows = { flowInGpm: gpm && gpm + Math.cos(time) / 2, flowOutGpm, flowOutPct: flowOutGpm / 10 };
      const values = { ...flows, pitBbl, bitDepthFt, depthFt: 9000, mudWeightPpg: 11, ...lacks };
      const wrong = misread(values);
      if (!wrong) continue;
      events.push(...push(time, { ...values, ...wrong }, (influxGpm * second) / 60 / 42));
    }
    return events;
  }

  for (let count = 0; count < stops; count++) {
    run(900);
    run(400, { gpm: 0 });
  }
  run(900);
  return { run, restartServer };
}
