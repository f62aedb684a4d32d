import { randomUUID } from 'node:crypto';
import { createSampleRows } from '@domain/costs/sample';
import { summarizeCosts } from '@domain/costs/totals';
import { makeLedger, makeNpt, makeReport, makeSection, makeWell } from '../../../tests/support/costs';
import { startTestServer } from '../../../tests/support/server';
import { openTablet } from '../../../tests/support/tablet';
import { loadLedger, saveWellSetup } from './ledger';
import { selectWellTotals } from './totals';

let server;
let engineer;
let tablet;
let wellId;

const open = () => loadLedger(tablet.database, wellId);
const section = (name, topFt, bottomFt) => ({
  ...makeSection(name, topFt, bottomFt),
  id: `${wellId}-${name}`,
  wellId,
});

beforeAll(async () => {
  server = await startTestServer();
  engineer = await server.as('engineer');
  tablet = await openTablet(server.url, engineer);
});
afterAll(async () => {
  await tablet.close();
  await server.close();
});
beforeEach(async () => {
  wellId = randomUUID();
  const sections = [section('A', 0, 1000), section('B', 1000, 2000)];
  await saveWellSetup(tablet.records, null, { well: makeWell({ id: wellId }), sections, budgets: [] });
  await tablet.sync.run('full');
});

test("a card's SQL totals agree with the dashboard's", async () => {
  expect(await selectWellTotals(tablet.database, wellId)).toEqual({
    spent: 0,
    latestDate: null,
    depthFt: null,
    hasSamples: false,
  });
  const { reports } = createSampleRows(makeLedger({ well: makeWell({ id: wellId }) }), {
    memberId: 'm',
    createId: randomUUID,
  });
  await tablet.records.saveAll(reports.map((record) => ({ entity: 'dailyCost', record })));
  await tablet.records.save('dailyCost', makeReport(25, [10, 20], { fuel: 1 }, { wellId }));
  await tablet.records.save('dailyCost', makeReport(3, [0, 9000], { bits: 99 }, { wellId }));
  await tablet.records.save('nptEvent', makeNpt(30, 1, { wellId, cost: 500 }));
  const { totalCost, reportDays } = summarizeCosts(await open());
  expect(reportDays).toBe(21);
  expect(await selectWellTotals(tablet.database, wellId)).toEqual({
    spent: totalCost,
    latestDate: '2026-03-30',
    depthFt: 20,
    hasSamples: true,
  });
});

test.each([
  [
    'move their boundary down',
    [
      ['A', 0, 1500],
      ['B', 1500, 2000],
    ],
  ],
  [
    'swap places',
    [
      ['B', 0, 1000],
      ['A', 1000, 2000],
    ],
  ],
  [
    'give way to a new one',
    [
      ['C', 0, 1200],
      ['B', 1200, 2000],
    ],
  ],
])('sections that %s reach the server', async (_, layout) => {
  const opened = await open();
  await saveWellSetup(tablet.records, opened, { ...opened, sections: layout.map((row) => section(...row)) });
  await tablet.sync.run('full');
  expect(await tablet.notApplied()).toEqual([]);
  const saved = (await engineer.pull('holeSection'))
    .filter((row) => row.wellId === wellId)
    .sort((a, b) => a.topFt - b.topFt);
  expect(saved.map(({ name, topFt, bottomFt }) => [name, topFt, bottomFt])).toEqual(layout);
});

test('an edit leaves alone what it did not change, and is refused where somebody else changed the same record', async () => {
  const opened = await open();
  await engineer.save('well', { ...opened.well, rig: 'Rig 9' });
  await tablet.sync.run('full');
  await saveWellSetup(tablet.records, opened, { ...opened, sections: [] });
  expect(await open()).toMatchObject({ well: { rig: 'Rig 9' }, sections: [] });
  const renamed = { ...opened, well: makeWell({ id: wellId, name: 'Renamed' }) };
  await expect(saveWellSetup(tablet.records, opened, renamed)).rejects.toThrow('Someone else changed this');
});
