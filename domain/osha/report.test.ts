import { parse } from 'csv-parse/sync';
import { makeIncident, WELL_ID } from '../../tests/support/costs';
import { renderReport } from '../reports/document';
import { listLogEntries, totalLog } from './log';
import { buildOshaReport } from './report';

const COMPLETE = { employeeName: 'Floorhand 1', location: 'Rig floor', outcome: 'other', caseType: 'injury' };

function render(incidents, format, hoursWorked = null) {
  const wellNames = new Map([[WELL_ID, 'Test 1-H']]);
  const request = {
    year: 2026,
    establishment: 'Test Co.',
    incidents,
    wellNames,
    averageEmployees: null,
    hoursWorked,
  };
  return renderReport(buildOshaReport(request), format).content;
}

test("the log holds only that year's recordable cases, and 31 December stays in its year", () => {
  const entries = listLogEntries(
    [
      makeIncident('last-day', { date: '2026-12-31' }),
      makeIncident('next-year', { date: '2027-01-01' }),
      makeIncident('first-aid', { oshaRecordable: false }),
      makeIncident('first-day', { date: '2026-01-01' }),
    ],
    2026,
  );
  expect(entries.map(({ incident }) => incident.id)).toEqual(['first-day', 'last-day']);
});

test('days away and restricted stop at 180 together', () => {
  const [entry] = listLogEntries([makeIncident('a', {}, { daysAway: 150, daysRestricted: 90 })], 2026);
  expect([entry.daysAway, entry.daysRestricted]).toEqual([150, 30]);
});

test('G to J add up to M1 to M6, with half-classified cases counted apart', () => {
  const incidents = [
    makeIncident('a', {}, { outcome: 'daysAway', daysAway: 4, caseType: 'injury' }),
    makeIncident('b', {}, { outcome: 'restricted', daysRestricted: 9, caseType: 'skin' }),
    makeIncident('c', {}, { outcome: 'other' }),
  ];
  expect(totalLog(listLogEntries(incidents, 2026))).toEqual({
    byOutcome: { death: 0, daysAway: 1, restricted: 1, other: 0 },
    byType: { injury: 1, skin: 1, respiratory: 0, poisoning: 0, hearing: 0, otherIllness: 0 },
    daysAway: 4,
    daysRestricted: 9,
    unclassified: 1,
  });
});

test('a CSV row has the Form 300 columns, and a privacy case has no name', () => {
  const incident = makeIncident(
    '0000abcd1234',
    { description: '=1+1' },
    { ...COMPLETE, isPrivacyCase: true },
  );
  const row = parse(render([incident], 'csv'), { bom: true }).find(([number]) => number === '2026-ABCD1234');
  expect(row.join('|')).toBe(
    "2026-ABCD1234|privacy case|Floorhand|2026-03-01|Test 1-H, Rig floor|'=1+1||||X|0|0|X|||||",
  );
});

test('incomplete entries are listed with what they lack', () => {
  const text = render([makeIncident('whole', {}, COMPLETE), makeIncident('bare')], 'text');
  expect(text.split('Incomplete entries')[1].trim().split('\n').slice(2)).toEqual([
    '2026-BARE  2026-03-01  name, where it happened, outcome, injury or illness type',
  ]);
});

test('300A writes zeros out, and 22 cases in 645,089 hours give a TRIR of 6.8', () => {
  const incidents = Array.from({ length: 22 }, (_, index) => makeIncident(`case-${index}`, {}, COMPLETE));
  const text = render(incidents, 'text', 645_089);
  expect(text).toMatch(/\(G\) Death +0\n/);
  expect(text).toMatch(/TRIR .* 6\.8\n/);
  expect(render([], 'text')).toMatch(/TRIR .* —\n/);
});

test('DART counts a case by its outcome, also before it has a type', () => {
  const incidents = ['daysAway', 'restricted', 'other', null].map((outcome, index) =>
    makeIncident(`case-${index}`, {}, { outcome }),
  );
  expect(render(incidents, 'text', 200_000)).toMatch(/DART .* 2\.0\n/);
});
