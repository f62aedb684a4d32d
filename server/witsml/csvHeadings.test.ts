import { readLogText } from './logFile';

const NOON = '2026-01-02T12:00:00Z';
const LATER = '2026-01-02T12:00:05Z';

describe("a heading's zone", () => {
  test.each([
    'Time UTC (-06:00)',
    'Time (UTC offset -6)',
    'Time (UTC offset: -06:00)',
    'Time (UTC\u20116)',
    'Time (UTC—6)',
  ])('%s is six hours behind', (heading) => {
    const { readings } = readLogText(`${heading},sppPsi\n2026-01-02 06:00,1`);
    expect(readings[0].time).toBe(Date.parse(NOON));
  });

  test.each(['Time (Etc/GMT+6),sppPsi', 'Time (UTC+2),SPP\nUTC,psi'])('%j settles nothing', (header) => {
    expect(() => readLogText(`${header}\n2026-01-02 06:00,1`)).toThrow('--utc-offset');
  });
});

describe('a line of units', () => {
  test.each([
    ['Depth (bit),Depth (TVD)', 'ft,ft', { depthFt: null, bitDepthFt: 1, tvdFt: 2 }],
    ['True Vertical Depth (TVD),Depth (hole)', 'ft,ft', { tvdFt: 1, depthFt: 2 }],
    ['SBP (setpoint),SBP (actual)', 'psi,psi', { sbpPsi: 2 }],
    ['Pit Volume (trip),Pit Volume (active)', 'bbl,bbl', { pitBbl: 2 }],
    ['SPP (psi),DMEA', '-,ft', { sppPsi: 1, depthFt: 2 }],
  ])('under %s', (names, units, values) => {
    expect(readLogText(`Time,${names}\n,${units}\n${NOON},1,2`).readings).toMatchObject([values]);
  });
});

describe('files joined end to end', () => {
  const join = (first, second) => `${first}\n${NOON},1,2\nDate,Jan 2\n${second}\n${LATER},3,4`;

  test.each(['Time,SPP (psi),SBP (psi)', 'Time,SPP,SBP\n,psi,psi'])('are read under %j', (header) => {
    expect(readLogText(join(header, header)).readings).toMatchObject([{ sppPsi: 1 }, { sppPsi: 3 }]);
  });

  test.each([
    ['Time,SPP (psi),SBP (psi)', 'Time,SBP (psi),SPP (psi)', 4],
    ['Time,SPP (psi),SBP (psi)', 'Time,SPP (kPa),SBP (kPa)', 4],
    ['Time,SPP,SBP\n,psi,psi', 'Time,SPP,SBP\n,kPa,kPa', 6],
  ])('are refused when %j becomes %j', (first, second, line) => {
    expect(() => readLogText(join(first, second))).toThrow(`Line ${line} changes the columns or their units`);
  });
});
