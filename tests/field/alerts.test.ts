import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createReading } from '@domain/readings';
import {
  countPerHour,
  countWorstTenMinutes,
  findAlerts,
  KICK_ONSET,
  loadDrillingLog,
  measureStepsCaught,
} from '../../bench/alerts/field';

const DATA_DIR = process.env.FIELD_DATA_DIR;

test.each(['volve_drilling_a', 'volve_drilling_b'])(
  '%s stays quiet, yet shows most 150 psi steps',
  async (name) => {
    const readings = await loadDrillingLog(DATA_DIR, name);
    const alerts = findAlerts(readings);
    expect(countPerHour(alerts, readings)).toBeLessThanOrEqual(0.5);
    expect(countWorstTenMinutes(alerts)).toBeLessThanOrEqual(3);
    expect(measureStepsCaught(readings, 2, 100)).toBeGreaterThanOrEqual(0.7);
  },
);

test('a week with a useless flow meter is no flood', async () => {
  const alerts = findAlerts(await loadDrillingLog(DATA_DIR, 'volve_no_returns'));
  expect(alerts.filter(({ rule }) => rule === 'sensor')).toHaveLength(1);
  expect(countWorstTenMinutes(alerts)).toBeLessThanOrEqual(3);
});

test('drillops alerts finds the DataDRILL kick within 10 s, and nothing before it', async () => {
  const file = join(DATA_DIR, 'drilling', 'datadrill_kick.csv');
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'cli/main.ts',
    'alerts',
    file,
  ]);
  const first = JSON.parse(stdout.split('\n')[0]);
  expect(Object.keys(first)).toEqual(['time', 'kind', 'rule', 'severity', 'message']);
  expect(first).toMatchObject({ rule: 'influx', severity: 'critical' });
  expect(Date.parse(first.time)).toBeGreaterThanOrEqual(KICK_ONSET);
  expect(Date.parse(first.time)).toBeLessThanOrEqual(KICK_ONSET + 10_000);
});

test('the same kick is found from a paddle and standpipe pressure alone', async () => {
  const readings = (await loadDrillingLog(DATA_DIR, 'datadrill_kick')).map(({ time, sppPsi, flowOutGpm }) =>
    createReading('well', time, { sppPsi, flowOutPct: Math.min(100, flowOutGpm / 12) }),
  );
  const alerts = findAlerts(readings);
  const critical = alerts.find(({ severity }) => severity === 'critical');
  expect(alerts[0].time).toBeGreaterThanOrEqual(KICK_ONSET);
  expect(critical.rule).toBe('influx');
  expect(critical.time).toBeLessThanOrEqual(KICK_ONSET + 30_000);
});
