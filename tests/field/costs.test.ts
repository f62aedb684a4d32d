import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { forecastFinalCost } from '@domain/costs/forecast';
import { summarizeCosts } from '@domain/costs/totals';
import { buildOshaReport } from '@domain/osha/report';
import { renderReport } from '@domain/reports/document';
import { loadLedger } from '@/services/costs/ledger';
import { dollars, makeIncident, makeNpt, makeReport, makeWell } from '../support/costs';
import { startTestServer } from '../support/server';
import { openTablet } from '../support/tablet';

const FEET_A_METRE = 1 / 0.3048;

let server;
let writer;
let reader;

beforeAll(async () => {
  server = await startTestServer();
  writer = await openTablet(server.url, await server.as('admin'));
  reader = await openTablet(server.url, await server.as('hse'));
});
afterAll(async () => {
  await writer.close();
  await reader.close();
  await server.close();
});

function readRows(path) {
  return parse(readFileSync(join(process.env.FIELD_DATA_DIR, path)), { columns: true });
}

/** Enters a well's records on one tablet, under the product's rules, and syncs them to another. */
async function enterWell(fields, entity, records) {
  const { id: wellId } = await writer.records.save('well', makeWell({ ...fields, id: randomUUID() }));
  await writer.records.saveAll(
    records.map((record) => ({ entity, record: { ...record, id: randomUUID(), wellId } })),
  );
  await writer.sync.run('full');
  await reader.sync.run('full');
  expect(await writer.notApplied()).toEqual([]);
  return loadLedger(reader.database, wellId);
}

describe('New Crown 1', () => {
  let ledger;
  beforeAll(async () => {
    let depthFt = 0;
    const reports = readRows('cost/new_crown_1_daily_cost.csv').map(({ date, depth_at_0600_m, daily_cost }) =>
      makeReport(
        1,
        [depthFt, (depthFt = depth_at_0600_m * FEET_A_METRE)],
        { other: dollars(daily_cost) },
        { date },
      ),
    );
    ledger = await enterWell({ spudDate: reports[0].date, plannedTdFt: depthFt }, 'dailyCost', reports);
  });

  test('totals 2,389,248, which is 758.59 a foot', () => {
    const { totalCost, costPerFt, daysOnWell } = summarizeCosts(ledger);
    expect([totalCost, Math.round(costPerFt), daysOnWell]).toEqual([dollars(2_389_248), dollars(758.59), 20]);
  });

  test('is forecast with the errors that docs/costs.md gives', () => {
    const finalCost = summarizeCosts(ledger).totalCost;
    const toErrorPct = (cost) => Math.round((cost / finalCost - 1) * 100);
    const rows = [5, 10, 15].map((days) => {
      const soFar = { ...ledger, reports: ledger.reports.slice(0, days) };
      const { total, p10, p90 } = forecastFinalCost(soFar);
      const { costPerFt, averageDailyCost } = summarizeCosts(soFar);
      const lines = [costPerFt * ledger.well.plannedTdFt, averageDailyCost * ledger.reports.length];
      return [days, ...[total, p10, p90, ...lines].map(toErrorPct)].join(' ');
    });
    // Days known, then the errors of the forecast, its P10 and P90, and straight lines by depth and by days.
    expect(rows).toEqual(['5 83 -17 523 325 113', '10 8 -16 77 24 41', '15 -6 -10 1 -15 14']);
  });
});

test("FORGE 16A's footage sums to 10,987 ft", async () => {
  let depthFt = 0;
  const reports = readRows('cost/forge_16a_days_vs_depth.csv').map(({ report_date: date, footage_24h_ft }) =>
    makeReport(1, [depthFt, (depthFt += Number(footage_24h_ft))], {}, { date }),
  );
  const ledger = await enterWell({ spudDate: reports[0].date }, 'dailyCost', reports);
  expect(summarizeCosts(ledger)).toMatchObject({ reportDays: 75, footageFt: 10_987 });
});

test.each([
  ['15/9-F-4', 537.25],
  ['15/9-F-10', 132],
  ['15/9-F-12', 280],
])("Volve %s's NPT sums to %d hours, days of exactly 24 included", async (name, hours) => {
  const events = readRows('cost/volve_npt_events.csv')
    .filter(({ wellbore }) => wellbore === name)
    .map((row) => makeNpt(1, Number(row.hours), { date: row.report_date, description: row.activity }));
  const ledger = await enterWell({ name, spudDate: '2007-01-01' }, 'nptEvent', events);
  expect(summarizeCosts(ledger).nptHours).toBeCloseTo(hours, 2);
});

test("138 OSHA narratives survive entry, sync and export, each in its own year's log", async () => {
  const rows = readRows('safety/osha_severe_injuries_naics213111.csv');
  const cases = rows.map(({ year_month, narrative, hospitalized }) =>
    makeIncident(
      '',
      { date: `${year_month}-15`, severity: 'severe', description: narrative },
      { outcome: hospitalized > 0 ? 'daysAway' : 'other', caseType: 'injury' },
    ),
  );
  await enterWell({}, 'incident', [
    ...cases,
    { ...cases[0], oshaRecordable: false, description: 'First aid only' },
  ]);
  const incidents = await reader.records.list('incident');

  let exported = 0;
  for (const year of new Set(rows.map(({ year_month }) => Number(year_month.slice(0, 4))))) {
    const narratives = rows
      .filter(({ year_month }) => year_month.startsWith(year))
      .map(({ narrative }) => narrative);
    const document = buildOshaReport({
      year,
      incidents,
      establishment: 'All',
      wellNames: new Map(),
      averageEmployees: null,
      hoursWorked: null,
    });
    const sheet = parse(renderReport(document, 'csv').content, { bom: true });
    const logged = sheet
      .filter(([caseNumber, , , date]) => caseNumber.startsWith(`${year}-`) && date)
      .map((row) => row[5]);
    expect(logged.sort()).toEqual(narratives.sort());
    const text = renderReport(document, 'text').content;
    expect(narratives.filter((narrative) => !text.includes(narrative))).toEqual([]);
    const addUp = (pattern) =>
      sheet.filter(([item]) => pattern.test(item)).reduce((total, [, count]) => total + Number(count), 0);
    expect([addUp(/^\([G-J]\)/), addUp(/^\(M\d\)/)]).toEqual([narratives.length, narratives.length]);
    exported += logged.length;
  }
  expect(exported).toBe(138);
});
