import { openAlert } from '@domain/alerts/record';
import { draftCommand } from '@domain/choke/progress';
import { openLocalDatabase } from '../database/open';
import { putRows } from '../records/rows';
import { loadAlertsSince, loadCommandsSince } from './events';

const toRow = (entity) => (record) => ({ entity, id: record.id, version: 1, foreignVersion: 1, record });
const listIds = (records) => records.map(({ id }) => id).sort();

test("only the well's own alerts and commands since a time are read, an old alert that stands among them", async () => {
  const database = await openLocalDatabase('events');
  const old = openAlert('well', {
    rule: 'loss',
    time: 10,
    severity: 'warning',
    message: '',
    volumeBbl: null,
  });
  const alerts = [
    { ...old, id: 'standing' },
    { ...old, id: 'over', clearedAt: 99 },
    { ...old, id: 'lasted', clearedAt: 100 },
    { ...old, id: 'elsewhere', wellId: 'other' },
  ];
  const commands = [99, 100].map((time) =>
    draftCommand({ commandId: `at ${time}`, wellId: 'well' }, 'me', time),
  );
  await putRows(database, [...alerts.map(toRow('alert')), ...commands.map(toRow('chokeCommand'))], new Map());

  expect(listIds(await loadAlertsSince(database, 'well', 100))).toEqual(['lasted', 'standing']);
  expect(listIds(await loadCommandsSince(database, 'well', 100))).toEqual(['at 100']);
});
