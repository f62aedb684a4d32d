import { lag } from '@domain/alerts/filters';
import { keepEngine } from './keptEngine';

/** A rig with standpipe pressure, a paddle and pits, whose stops have each drained 8.4 bbl. */
export function learnStops(leftPsiAt, stops = 4, zeroPct = 0) {
  const { push, restartServer, getStatus } = keepEngine();
  let [time, returnsGpm, pitBbl, bitDepthFt] = [0, 500, 800, 9000];

  /** Returns the critical events, each with the volume that had flowed by then. */
  function run(seconds, gpm, psiAt, influxGpm = 0, liftFt = 0, transferGpm = 0) {
    const events = [];
    for (let second = 0; second < seconds; second += 5) {
      time += 5000;
      returnsGpm = lag(returnsGpm, gpm + influxGpm, 5, 45);
      pitBbl += ((returnsGpm + transferGpm - gpm) * 5) / 60 / 42;
      bitDepthFt -= (liftFt * 5) / seconds;
      const noise = Math.sin(time) / 20;
      const values = { sppPsi: psiAt(second) + noise, flowOutPct: zeroPct + returnsGpm / 10 + noise, pitBbl };
      events.push(...push(time, { ...values, depthFt: 9000, bitDepthFt }, (influxGpm * second) / 60 / 42));
    }
    return events;
  }

  const drill = () => run(900, 500, () => 2500);
  for (let count = 0; count < stops; count++) {
    drill();
    run(400, 0, leftPsiAt);
  }
  drill();
  return {
    run,
    restartServer,
    getStatus,
    stop: (psiAt, influxGpm) => run(1500, 0, psiAt, influxGpm),
  };
}
