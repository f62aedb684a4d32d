import { parse } from 'csv-parse/sync';
import { dollars, makeLedger, makeNpt, makeReport, makeSection, makeWell } from '../../tests/support/costs';
import { buildCostReport } from './costReport';
import { renderReport } from './document';

const TITLES = [
  'Well summary',
  'AFE comparison',
  'Daily breakdown',
  'Cost per foot by section',
  'NPT summary',
  'Cumulative curves',
  'Variance analysis',
];
const LEDGER = makeLedger({
  well: makeWell({ name: '@Mesa, "14"' }),
  sections: [makeSection('Surface', 0, 2000, dollars(400_000))],
  reports: [
    makeReport(
      1,
      [1000, 1500],
      { rigRate: dollars(40_000), mud: dollars(10_000.25) },
      { sectionId: 'Surface' },
    ),
  ],
  nptEvents: [makeNpt(1, 2.5, { description: '=1+1' })],
});

const render = (ledger, format) => renderReport(buildCostReport(ledger, '2026-04-01'), format);
const readCsv = (ledger) => parse(render(ledger, 'csv').content, { bom: true });

test.each(['csv', 'text'])('a %s report has all seven sections, also for a well with no costs', (format) => {
  for (const ledger of [LEDGER, makeLedger()]) {
    const { content } = render(ledger, format);
    expect(content.split(/,*\r?\n/).filter((line) => TITLES.includes(line))).toEqual(TITLES);
    expect(content).not.toMatch(/NaN|Infinity|undefined|null/);
  }
});

test('in CSV a variance of -99 is a number and a description of =1+1 is text', () => {
  const rows = readCsv(LEDGER);
  expect(rows.findLast(([scope]) => scope === 'Well').slice(0, 6)).toEqual([
    'Well',
    `'@Mesa, "14"`,
    '5000000',
    '50000.25',
    '-4949999.75',
    '-99',
  ]);
  expect(rows.find(([category]) => category === 'Equipment').slice(1, 5)).toEqual([
    '2026-03-01',
    '2.5',
    '0',
    "'=1+1",
  ]);
});

test('formatted text aligns figures, and shows a dash for a division by zero', () => {
  expect(render(LEDGER, 'text')).toMatchObject({
    name: expect.stringMatching(/\.txt$/),
    mimeType: 'text/plain',
  });
  expect(render(LEDGER, 'text').content).toContain(
    [
      'Section     Days  Footage (ft)       Cost  Cost per foot',
      'Surface        1         500.0  50,000.25         100.00',
    ].join('\n'),
  );
  expect(render(makeLedger(), 'text').content).toMatch(/Cost per foot +—/);
});

test('a currency without minor units is written in whole units', () => {
  const ledger = makeLedger({
    well: makeWell({ currency: 'JPY' }),
    reports: [makeReport(1, [0, 10], { mud: 1234 })],
  });
  expect(readCsv(ledger).find(([item]) => item === 'Total cost')[1]).toBe('1234');
});

test('sample rows are labelled', () => {
  const ledger = makeLedger({
    reports: [makeReport(1, [0, 10], {}, { isSample: true }), makeReport(2, [10, 20], {})],
  });
  const rows = readCsv(ledger);
  expect(rows[2][0]).toContain('Includes sample data');
  expect(rows.map((row) => row.at(-1)).filter(Boolean)).toEqual(['Source', 'Sample', 'Entered']);
});
