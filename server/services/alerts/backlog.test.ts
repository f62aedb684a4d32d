import { createReading } from '@domain/readings';
import { pauseIdOf } from '@domain/records/monitoring';
import { KICK, openStoredWell, openWell, STEADY } from '../../../tests/support/watchedWell';

test('backlog gives alerts at the time of the event, once, and leaves the live state alone', async () => {
  const well = await openWell();
  const from = well.now() - 3_600_000;
  const backlog = Array.from({ length: 24 }, (_, row) =>
    createReading(well.wellId, from + row * 5000, { ...STEADY, ...KICK }),
  );
  well.publish(backlog, true);
  well.publish(backlog, true);
  expect(await well.alert('flowGain')).toMatchObject({
    time: from + 30_000,
    isBacklog: true,
    state: 'cleared',
  });

  well.feed(60, KICK);
  expect((await well.alert('flowGain', ({ isBacklog }) => !isBacklog)).state).toBe('open');
  expect(await well.listAlerts()).toHaveLength(4);
});

test('backlog is not judged for the time of any pause, even one resumed early, and is judged after it', async () => {
  const well = await openStoredWell();
  const { wellId, engineer } = well;
  const from = well.now();
  let pause = { id: pauseIdOf(wellId), wellId, reason: 'Test', pausedBy: 'x' };
  for (const [lengthMs, waitSeconds] of [
    [3_600_000, 120],
    [0, 0],
    [120_000, 120],
    [3_600_000, 60],
    [0, 0],
  ]) {
    const change = { until: well.now() + lengthMs, periods: [{ from: 0, until: 9e12 }] };
    pause = await engineer.save('monitoringPause', { ...pause, ...change });
    well.wait(waitSeconds);
  }
  await well.restart();

  const backlog = Array.from({ length: 80 }, (_, row) =>
    createReading(wellId, from + row * 5000, { ...STEADY, ...KICK }),
  );
  well.publish(backlog, true);
  expect(await well.alert('flowGain')).toMatchObject({ time: from + 300_000, isBacklog: true });
  expect((await well.listAlerts()).filter(({ time }) => time < from + 300_000)).toEqual([]);
});
