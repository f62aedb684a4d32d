import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { readLogFile, readLogText } from './logFile';
import { parseDecimal } from './table';

const T0 = Date.UTC(2026, 0, 2, 10);
const at = (seconds) => new Date(T0 + seconds * 1000).toISOString();
const logs = (content) =>
  `<logs xmlns="http://www.witsml.org/schemas/1series" version="1.4.1.1"><log uidWell="w1" uid="l1">${content}</log></logs>`;
const block = (names, units, ...rows) =>
  `<logData><mnemonicList>${names}</mnemonicList><unitList>${units}</unitList>${rows.map((row) => `<data>${row}</data>`).join('')}</logData>`;
const spp = (...rows) => block('Time,SPPA', 's,psi', ...rows);
/** Seconds after T0, and the channels that have a value. */
const read = (text, options) =>
  readLogText(text, options).readings.map(({ wellId: _, time, ...values }) => [
    (time - T0) / 1000,
    Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)),
  ]);

test('the fast path reads a decimal exactly as Number does', () => {
  const decimals = fc.stringMatching(/^-?\d{1,10}(\.\d{0,9})?$/);
  fc.assert(
    fc.property(decimals, (text) => Object.is(parseDecimal(text), Number(text))),
    { seed: 1, numRuns: 2000 },
  );
  expect(
    ['', '.', '..', '1.2.3', '1 2', 'Infinity'].map(parseDecimal).filter((value) => !Number.isNaN(value)),
  ).toEqual([]);
});

describe('a WITSML log', () => {
  test("a vendor's elements are ignored, whatever they are called", () => {
    const own =
      '<v:logData xmlns:v="urn:v"><data>1</data></v:logData><customData><logData><data>2</data></logData></customData>';
    expect(read(logs(own + spp(`${at(0)},5`)))).toEqual([[0, { sppPsi: 5 }]]);
  });

  test('rows of one instant merge, in any zone, order or block', () => {
    const flow = block('time,MFIA', 'unitless,gpm', `${at(9)},7`, '2026-01-02T11:00:00.0000000+01:00,6');
    expect(read(logs(`<indexCurve>Time</indexCurve>${spp(`${at(0)},5`, `${at(0)},`)}${flow}`))).toEqual([
      [0, { sppPsi: 5, flowInGpm: 6 }],
      [9, { flowInGpm: 7 }],
    ]);
  });

  test('1.3.1.1 columns go by columnIndex, and NaN is null', () => {
    const curves = [
      ['TIME', 's', 1],
      ['SPPA', 'psi', 3],
      ['MFIA', 'gpm', 2],
    ].map(
      ([name, unit, index]) =>
        `<logCurveInfo><mnemonic>${name}</mnemonic><unit>${unit}</unit><columnIndex>${index}</columnIndex></logCurveInfo>`,
    );
    expect(
      read(
        logs(
          `${curves.join('')}<logData><data>${at(0)}, 500, 3000</data><data>${at(1)},NaN,0</data></logData>`,
        ),
      ),
    ).toEqual([
      [0, { sppPsi: 3000, flowInGpm: 500 }],
      [1, { sppPsi: 0 }],
    ]);
  });

  test('declared, undeclared and converted nulls are null, and real negatives are not', () => {
    const curve =
      '<nullValue>7</nullValue><logCurveInfo><mnemonic>CHKP</mnemonic><nullValue>8</nullValue></logCurveInfo>';
    const cells = ['8', '-999.25', '-999250', '-6889586', '3.4028235E38', '7', '-9998.029'];
    const { readings } = readLogText(
      logs(curve + block('Time,CHKP', 's,Pa', ...cells.map((cell, index) => `${at(index)},${cell}`))),
    );
    expect(readings.map(({ sbpPsi }) => sbpPsi)).toEqual([null, null, null, null, null, 0.001, -1.4501]);
  });

  test('each block has its own units, and the delimiter applies to rows', () => {
    const text = logs(
      `<dataDelimiter>|</dataDelimiter>${spp(`${at(0)}|100`)}${block('Time,SPPA', 's,bar', `${at(1)}|100`)}`,
    );
    expect(read(text).map(([, { sppPsi }]) => sppPsi)).toEqual([100, 1450.3774]);
  });

  test('a bad row is named and costs no other', () => {
    const good = [0, 1, 2].map((second) => `${at(second)},5`);
    const { readings, warnings } = readLogText(
      logs(spp(...good, `${at(3)},12,5`, '2026-02-30T00:00:00Z,5', `${at(5)},0x10`)),
    );
    expect(readings.map(({ sppPsi }) => sppPsi)).toEqual([5, 5, 5, null]);
    expect(warnings).toEqual([
      expect.stringMatching(/^Row 4 has 3 cells for 2 columns/),
      expect.stringMatching(/^Row 5 has "2026-02-30/),
      expect.stringMatching(/^Row 6 has "0x10" under SPPA/),
    ]);
  });

  test('the time log is read from a document that also holds a depth log', () => {
    const depth = `<indexType>measured depth</indexType>${block('MD,SPPA', 'm,psi', '1,9')}`;
    expect(read(logs(`${depth}</log><log>${spp(`${at(0)},5`)}`))).toEqual([[0, { sppPsi: 5 }]]);
  });

  test('a chosen curve replaces the suggestion, and gets its unit where the log gives none', () => {
    const text = logs(block('Time,SPPA,P2,MFIA', 's,psi,,gpm', `${at(0)},1,2,3`));
    expect(
      read(text, { map: { sppPsi: { mnemonic: 'p2', unit: 'psi' }, flowInGpm: { mnemonic: '' } } }),
    ).toEqual([[0, { sppPsi: 2 }]]);
    expect(() => read(text, { map: { sppPsi: { mnemonic: 'MFIA' } } })).toThrow(
      'not a known unit of pressure',
    );
  });

  test.each([
    [logs('<name>L</name><indexType>measured depth</indexType>'), 'indexed by measured depth'],
    [logs(block('MD,SPPA', 'm,psi', '499,9')), 'indexed by depth'],
    [logs(spp(`${at(0)},5`)).slice(0, -9), 'malformed XML at line 1'],
    [`<!DOCTYPE logs [<!ENTITY a "b">]>${logs('&a;')}`, 'DTD'],
    ['<a>'.repeat(100_000), 'more than 64 deep'],
    ['<wells/>', 'holds <wells>'],
    [logs(block('Time,SPPA', 's,m,psi', `${at(0)},1,2`)), '2 columns in its mnemonicList but 3'],
    [logs(`<logData><data>${at(0)},1</data></logData>`), 'no mnemonicList'],
    [' \n', 'empty'],
  ])('refusal %#', (text, reason) => {
    expect(() => readLogText(text)).toThrow(reason);
  });
});

describe('a CSV', () => {
  const expected = [[0, { sppPsi: 1234.5 }]];

  test.each([
    `time,sppPsi\n${at(0)},1234.5`,
    `Rig 27 export\r\n\r\n Time ;"SPPA (psi)";\r\n02.01.2026 10:00:00;1.234,5;\r\n;;\r\n`,
    'Date\tTime\tStandpipe Pressure\n\t\t[psi]\n2026/01/02\t10:00:00\t1 234.5',
    'SPP_psi,Timestamp\n"1,234.5","Jan 2, 2026 10:00 AM"',
    'Time (UTC+2),SPPA [psi]\n02-Jan-26 12:00,1.2345e3',
    `sep=;\ntime;spp_psi\n${T0 / 1000};1234,5`,
    'Time,SPPA\nUTC+2,psi\n2026-01-02 12:00:00,1234.5',
    'Date,Time,sppPsi\n(GMT−06:00),hh:mm,\n2026-01-02,04:00,1234.5',
    'Time UTC+5:30,SPPA (psi)\n2026-01-02 15:30,1234.5',
    'Time (+01:00),SPPA (psi)\n,psig\n2026-01-02 11:00,1234.5',
    `Time (CET),SPPA (psi)\n${at(0)},1234.5`,
    `Time (CST),SPPA (psi)\n${Date.parse(at(0)) / 1000},1234.5`,
    'Time (UTC - rig clock),SPPA (psi)\n2026-01-02 10:00,1234.5',
    'Time (00:00-23:59),SPPA (psi)\n2026-01-02 10:00,1234.5',
    `Time (rig (local)),Standpipe Pressure (SPPA),Tank m\n,psi,bbl\n${at(0)},1234.5,7`,
    `"time","sppPsi","Remark"\r\n${at(0)},1234.5,"two\r\nlines"\r\n,,`,
    'time,sppPsi\n46024.4166666667,1234.5',
  ])('%j is read', (text) => {
    expect(read(text)).toEqual(expected);
  });

  test.each([
    ['Time,Flow Out (%),Flow Out (L/min)', '45,0', { flowOutPct: 45, flowOutGpm: 0 }],
    ['Time,Mud Weight (out) (ppg),Mud Weight (in) (ppg)', '11,12', { mudWeightPpg: 12 }],
    ['Time,Mud Weight (out),Mud Weight (in)\n,ppg,ppg', '11,12', { mudWeightPpg: 12 }],
    ['Time,Flow (out) [gpm],SPP (kPa(g))', '5,0', { flowOutGpm: 5, sppPsi: 0 }],
    ['Time,MFOA (gpm),Flow Out (gpm),Flow (gpm)', '5,6,7', { flowOutGpm: 5 }],
    ['Time,Depth (ft),Hole Depth (ft)', '2,1', { depthFt: 1 }],
    ['Time,SPP (psi),SBP (psi),Flow In (gpm)', '-999.2,-999.3,6', { flowInGpm: 6 }],
  ])('%s holding %s', (header, cells, values) => {
    const text = `${header}\n${at(0)},${cells}`;
    expect(read(text)).toEqual([[0, values]]);
    expect(readLogText(text).warnings).toEqual([]);
  });

  test('a column whose name and units line disagree is left out, and the rest are read', () => {
    const { readings, warnings } = readLogText(`Time,SPPA (kPa),DMEA (MD)\n,psi,ft\n${at(0)},1,2`);
    expect(readings).toMatchObject([{ sppPsi: null, depthFt: 2 }]);
    expect(warnings).toEqual([expect.stringContaining('SPPA is in both kPa and psi')]);
  });

  test('a flow out with no unit is warned of once', () => {
    expect(readLogText(`Time,sppPsi,Flow Out\n${at(0)},1,2`).warnings).toEqual([
      expect.stringContaining('flowOutGpm=Flow Out:UNIT'),
    ]);
  });

  test('lines are numbered alike before and after a quoted cell', () => {
    const rows = [`${at(0)},x,"a\r\nb"`, '', `${at(1)},y,`, `${at(2)},1,`];
    expect(readLogText(['time,sppPsi,Remark', ...rows].join('\r\n')).warnings).toEqual([
      expect.stringMatching(/^Line 3 has "x"/),
      expect.stringMatching(/^Line 5 has "y"/),
    ]);
  });

  test('two columns of one name and unit are named, and either can be chosen', () => {
    const text = `Time,SPPA (psi),SPPA (psi)\n${at(0)},5,6`;
    expect(read(text)).toEqual([[0, { sppPsi: 5 }]]);
    expect(readLogText(text).warnings).toEqual([expect.stringContaining('--map "sppPsi=SPPA #2"')]);
    expect(read(text, { map: { sppPsi: { mnemonic: 'SPPA #2' } } })).toEqual([[0, { sppPsi: 6 }]]);
  });

  test.each([
    'Date,Time,sppPsi\n2026-01-02 00:00:00,10:00:00,1\n2026-01-02 00:00:00,10:00:05,2',
    'Time (s),Date,sppPsi\n0,2026-01-02 10:00:00,1\n5,2026-01-02 10:00:05,2',
  ])('a date column with a time of day is read: %j', (text) => {
    expect(read(text).map(([seconds]) => seconds)).toEqual([0, 5]);
  });

  test('an ambiguous date or number is refused until it is settled', () => {
    const dated = 'time,sppPsi\n01/02/2026 10:00,1234.5';
    expect(() => read(dated)).toThrow('--date-order');
    expect(read(dated, { dateOrder: 'mdy' })).toEqual(expected);
    expect(read(`${dated}\n01/13/2026 10:00,1`)[0]).toEqual(expected[0]);
    const marked = `time;sppPsi\n${at(0)};1,234`;
    expect(() => read(marked)).toThrow(/Line 2 has "1,234".*--decimal-mark/);
    expect(read(marked, { decimalMark: 'comma' })).toEqual([[0, { sppPsi: 1.234 }]]);
  });

  test('times without a zone are UTC unless told, and that is said', () => {
    const text = 'time,sppPsi\n2026-01-02 04:00:00,1234.5';
    expect(readLogText(text).warnings).toEqual([expect.stringContaining('taken as UTC')]);
    expect(read(text, { utcOffsetMinutes: -360 })).toEqual(expected);
  });

  test.each([
    [`time,SPPA\n${at(0)},1`, '--map "sppPsi=SPPA:UNIT"'],
    ['Time (CST),sppPsi\n2026-01-02 04:00,1', /"CST".*--utc-offset/],
    ['Time,SPPA\nUTC+5.5,psi\n2026-01-02 04:00,1', /"UTC\+5.5".*--utc-offset/],
    [`time,sppPsi,Remark\n${at(0)},1,"never closed\n${at(1)},2,`, 'malformed CSV'],
    ['depth,sppPsi\n1,2', 'with a time column'],
    ['time,sppPsi\n1,2\n2,3', 'Line 2 has "1" for its time'],
    [`wellId,time,sppPsi\na,${at(0)},1\nb,${at(0)},2`, '2 wells'],
  ])('%j is refused', (text, reason) => {
    expect(() => readLogText(text)).toThrow(reason);
  });
});

test('a file is read with its byte order mark; a UTF-16, oversized or missing one is refused', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'drillops-log-'));
  const path = join(folder, 'tour.csv');
  try {
    writeFileSync(path, `\uFEFFtime,sppPsi\n${at(0)},1`);
    expect((await readLogFile(path)).readings).toMatchObject([{ wellId: 'tour', time: T0, sppPsi: 1 }]);
    writeFileSync(path, `\uFEFFtime,sppPsi\n${at(0)},1`, 'utf16le');
    await expect(readLogFile(path)).rejects.toThrow('not UTF-8');
    await expect(readLogFile(folder)).rejects.toThrow('is a folder');
    truncateSync(path, 101 * 2 ** 20);
    await expect(readLogFile(path)).rejects.toThrow('larger than 100 MB');
    await expect(readLogFile(join(folder, 'none.xml'))).rejects.toThrow('no file');
  } finally {
    rmSync(folder, { recursive: true });
  }
});
