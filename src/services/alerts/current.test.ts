import { advanceAlert, openAlert } from '@domain/alerts/record';
import { isSounding } from '@domain/records/alerts';
import { groupAlerts, mergeAlerts } from './current';

const event = (type, time, rule = 'influx') => ({
  type,
  rule,
  time,
  severity: 'critical',
  message: type,
  volumeBbl: 1,
});
const raised = openAlert('well', event('raised', 1000));
const ack = { id: 'a', wellId: 'well', alertId: raised.id, sounding: 1, memberId: 'operator', time: 2000 };

test('an alert sounds before it is stored, and an unsent acknowledgement quiets it', () => {
  expect(mergeAlerts({ alerts: [], acks: [] }, [raised]).map(isSounding)).toEqual([true]);
  expect(mergeAlerts({ alerts: [], acks: [ack] }, [raised])).toMatchObject([{ state: 'acknowledged' }]);
});

test('a renewed alert sounds again over an acknowledged row', () => {
  const renewed = advanceAlert(raised, event('renewed', 3000));
  expect(mergeAlerts({ alerts: [raised], acks: [ack] }, [renewed]).map(isSounding)).toEqual([true]);
});

test("word of its clearing does not undo the stored row's acknowledgement", () => {
  const stored = { ...raised, ackAt: 2000, ackBy: 'operator' };
  const cleared = advanceAlert(raised, event('cleared', 3000));
  expect(mergeAlerts({ alerts: [stored], acks: [] }, [cleared])).toMatchObject([
    { state: 'cleared', ackAt: 2000 },
  ]);
});

test("the tablet's own alert gives way to the server's, but not to one that cleared before it", () => {
  const own = { ...openAlert('well', event('raised', 5000, 'lostFeed')), id: 'own:1' };
  const servers = openAlert('well', event('raised', 1000, 'lostFeed'));
  const listIds = (alert) => mergeAlerts({ alerts: [alert], acks: [] }, [own]).map(({ id }) => id);

  expect(listIds(servers)).toEqual([servers.id]);
  expect(listIds({ ...servers, clearedAt: 2000 })).toEqual([own.id, servers.id]);
});

test.each([
  ['the flow rule of the same kick', { rule: 'flowGain' }, 1],
  ['its pit gain', { rule: 'pitGain' }, 1],
  ['another kind of trouble', { rule: 'highBackPressure' }, 2],
  ["another well's kick", { rule: 'flowGain', wellId: 'other' }, 2],
  ['a kick that was over before it began', { rule: 'flowGain', time: 100, clearedAt: 900 }, 2],
  ['a second influx', { rule: 'influx' }, 2],
])('an influx and %s', (_, fields, groupCount) => {
  const groups = groupAlerts([raised, { ...raised, id: 'second', time: 5000, ...fields }]);
  expect(groups).toHaveLength(groupCount);
  expect(groups.flat().map(({ id }) => id)).toEqual([raised.id, 'second']);
});
