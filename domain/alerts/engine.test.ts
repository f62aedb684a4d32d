import { createReading } from '../readings';
import { createAlertEngine } from './engine';
import { isNews, reviewLog } from './review';

const LIMITS = { revision: 1, maxSurfacePsi: 650, formations: [], shoesFt: [] };
const STEADY = { flowInGpm: 500, flowOutGpm: 500, sppPsi: 2900, sbpPsi: 320 };

/** Rows from `from` up to `to` seconds. */
function rows(from, to, valuesAt = () => ({}), period = 5, base = STEADY) {
  return Array.from({ length: Math.ceil((to - from) / period) }, (_, index) => {
    const second = from + index * period;
    return createReading('well', second * 1000, { ...base, ...valuesAt(second) });
  });
}

const during = (from, to, values) => (second) => (second >= from && second < to ? values : {});
const brief = (events, rule) =>
  events
    .filter((event) => event.rule === rule && event.type !== 'updated')
    .map(({ type, time, severity }) => `${type} ${severity} ${time / 1000}`);

describe('back pressure', () => {
  test('one value above the maximum is critical, the maximum itself is not, and no plan means no alert', () => {
    const log = (sbpPsi) => rows(0, 200, during(100, 105, { sbpPsi }));
    expect(brief(reviewLog(log(651), { limits: LIMITS }), 'highBackPressure')).toEqual([
      'raised critical 100',
      'cleared critical 165',
    ]);
    expect(reviewLog(log(650), { limits: LIMITS })).toEqual([]);
    expect(reviewLog(log(5000))).toEqual([]);
  });

  test('a value that hovers at the maximum is one alert, and losing the channel does not clear it', () => {
    const log = rows(0, 900, (second) => ({ sbpPsi: second > 300 ? null : second % 20 ? 640 : 660 }));
    expect(brief(reviewLog(log, { limits: LIMITS }), 'highBackPressure')).toEqual(['raised critical 0']);
  });

  test('the message follows a pressure that goes on rising, and keeps its peak', () => {
    const log = rows(0, 300, (second) => ({ sbpPsi: [320, 655, 900, 700, 320][Math.floor(second / 60)] }));
    const events = reviewLog(log, { limits: LIMITS }).filter(({ rule }) => rule === 'highBackPressure');
    expect(events.map(({ type, message }) => `${type}: ${message}`)).toEqual([
      'raised: Back pressure reached 655 psi, above the maximum of 650 psi.',
      'updated: Back pressure reached 900 psi, above the maximum of 650 psi.',
    ]);
  });

  test('a bottomhole pressure below the pore pressure is critical once the friction is gone', () => {
    const limits = { ...LIMITS, formations: [{ name: 'Sand', topFt: 0, porePpg: 11, fracPpg: 14 }] };
    const inputs = { mudWeightPpg: 10, tvdFt: 10_000, frictionPsi: 300, frictionFlowGpm: 500 };
    const log = rows(0, 400, during(300, 400, { flowInGpm: 0, flowOutGpm: 0 }));
    const [alert] = reviewLog(log, { limits, inputs }).filter(({ rule }) => rule === 'lowBackPressure');
    expect(alert).toMatchObject({
      severity: 'critical',
      time: 320_000,
      message: expect.stringContaining('200 psi below'),
    });
  });

  test('a pressure that does not follow the setpoint is a warning', () => {
    expect(brief(reviewLog(rows(0, 100), { setpointPsi: 420 }), 'chokeResponse')).toEqual([
      'raised warning 45',
    ]);
    expect(reviewLog(rows(0, 300), { setpointPsi: 330 })).toEqual([]);
  });
});

describe('the flow rule', () => {
  test.each([1, 5, 15, 30])('fires after 30 s above 10 gpm, with a row every %i s', (period) => {
    const log = rows(0, 400, during(300, 400, { flowOutGpm: 510.5 }), period);
    expect(brief(reviewLog(log), 'flowGain')).toEqual(['raised critical 330']);
  });

  test('stays quiet at exactly 10 gpm, and for 25 s', () => {
    expect(brief(reviewLog(rows(0, 400, during(300, 400, { flowOutGpm: 510 }))), 'flowGain')).toEqual([]);
    expect(brief(reviewLog(rows(0, 400, during(300, 330, { flowOutGpm: 530 }))), 'flowGain')).toEqual([]);
  });

  test('fires when the two flows come on separate rows, even out of order', () => {
    const log = rows(0, 400, during(300, 400, { flowOutGpm: 540 })).flatMap(
      ({ time, flowInGpm, flowOutGpm }) => [
        createReading('well', time + 2000, { flowInGpm }),
        createReading('well', time, { flowOutGpm }),
      ],
    );
    expect(brief(reviewLog(log), 'flowGain')).toEqual([expect.stringMatching(/^raised critical 33\d$/)]);
  });

  test('counts an auxiliary pump as flow in, but never a meter zero', () => {
    const log = (auxFlowGpm) => rows(0, 600, () => ({ flowOutGpm: 530, auxFlowGpm }));
    expect(reviewLog(log(30))).toEqual([]);
    expect(reviewLog(log(null), { auxFlowGpm: 30 })).toEqual([]);
    expect(reviewLog(log(null), { meterZeroGpm: 30 }).map(({ rule }) => rule)).toEqual(['flowGain']);
  });

  test('flow-back is a warning while it dies away, and critical once it stops falling', () => {
    const stop = (restGpm) =>
      rows(0, 700, (second) =>
        second < 300 ? {} : { flowInGpm: 0, flowOutGpm: restGpm + 200 * Math.exp((300 - second) / 25) },
      );
    expect(brief(reviewLog(stop(0)), 'flowGain')).toEqual(['raised warning 330', 'cleared warning 435']);
    expect(brief(reviewLog(stop(20)), 'flowGain')[1]).toMatch(/^escalated critical/);
  });

  test.each([1, 5, 10])('a thin, slow tail of flow-back stays a warning, with a row every %i s', (period) => {
    const backGpm = (second) => 150 * Math.exp(-second / 30) + 25 * Math.exp(-second / 170);
    const valuesAt = (second) =>
      second < 300 ? {} : { flowInGpm: 0, sppPsi: 0, flowOutGpm: backGpm(second - 300) };
    const events = reviewLog(rows(0, 900, valuesAt, period)).filter(isNews);
    expect(events).toMatchObject([{ rule: 'flowGain', severity: 'warning' }]);
  });
});

describe('anomalies', () => {
  test('a step stands for as long as it lasts, although its score would fall', () => {
    const log = rows(0, 1500, during(600, 1200, { sppPsi: 3050 }));
    expect(brief(reviewLog(log), 'anomaly')).toEqual(['raised warning 615', 'cleared warning 1260']);
  });

  test.each([
    ['a brief excursion', during(600, 615, { sppPsi: 3300 })],
    ['a move within the noise floor', during(600, 900, { sppPsi: 2940 })],
    ['a pump change', during(600, 900, { sppPsi: 2500, flowInGpm: 460, flowOutGpm: 460 })],
  ])('%s is not an alert', (_, valuesAt) => {
    expect(reviewLog(rows(0, 900, valuesAt))).toEqual([]);
  });
});

describe('the lifecycle', () => {
  const kick = (to) => rows(0, 1800, during(300, to, { flowOutGpm: 542 }));

  test('a gain that keeps growing sounds again, and clears only after the flow has stopped', () => {
    const events = reviewLog(kick(900)).filter(({ rule }) => rule === 'influx');
    const told = events.filter(({ type }) => type !== 'updated');
    expect(told.map(({ type }) => type)).toEqual(['raised', 'renewed', 'renewed', 'cleared']);
    expect(events.at(-1).time).toBeGreaterThan(1_000_000);
    expect(events.at(-1).volumeBbl).toBeCloseTo(10, 0);
  });

  test('a small loss is a warning, and escalates as it adds up', () => {
    const log = rows(0, 2000, during(300, 2000, { flowOutGpm: 488 }));
    expect(brief(reviewLog(log), 'loss').map((line) => line.replace(/ \d+/, ''))).toEqual([
      'raised warning',
      'escalated critical',
    ]);
  });

  test('an engine that resumes an alert neither repeats it nor clears it while the flow goes on', () => {
    const engine = createAlertEngine();
    engine.resume({ rule: 'influx', severity: 'critical', message: '', volumeBbl: 2 });
    const events = rows(0, 900, () => ({ flowOutGpm: 507 })).flatMap(engine.push);
    expect(new Set(events.map(({ type }) => type))).toEqual(new Set(['updated']));
    expect(events.at(-1).volumeBbl).toBeGreaterThan(2.5);
  });

  test('a gap in the rows is a lost feed, and nothing is added up across it', () => {
    const events = reviewLog([...rows(0, 300, during(290, 300, { flowOutGpm: 560 })), ...rows(900, 1000)]);
    expect(events.map(({ rule, type, time }) => `${rule} ${type} ${time / 1000}`)).toEqual([
      'lostFeed raised 325',
      'lostFeed cleared 910',
    ]);
  });

  test('a feed that keeps dropping is one alert, which sounds at each drop', () => {
    const log = rows(0, 1000).filter(({ time }) => time % 100_000 < 50_000);
    const types = reviewLog(log).map(({ type }) => type);
    expect(types.filter((type) => type === 'raised')).toHaveLength(2);
    expect(types.filter((type) => type === 'renewed')).toHaveLength(7);
  });
});

test('a meter that ignores the pumps is doubted until it moves, and still raises its loss and its influx', () => {
  const log = rows(0, 3000, (second) => ({
    flowInGpm: (second >= 60 && second < 600) || second >= 2400 ? 500 : 0,
    flowOutGpm: (second >= 2400 ? 500 : 8) + (second % 10) / 50,
    sppPsi: null,
  }));
  const events = reviewLog(log);
  expect(brief(events, 'sensor').map((line) => line.split(' ')[0])).toEqual(['raised', 'cleared']);
  expect(events.find(({ rule }) => rule === 'sensor').message).toContain('does not follow the pumps');
  expect(events.find(({ rule, type }) => rule === 'sensor' && type === 'cleared').time).toBeGreaterThan(
    2_400_000,
  );
  expect(events.filter(isNews).map(({ rule }) => rule)).toEqual(expect.arrayContaining(['loss', 'influx']));
});

test('one wild value does not become the size of a flow gain', () => {
  const log = rows(0, 400, (second) => ({ flowOutGpm: second < 100 ? 500 : second === 200 ? 790 : 525 }));
  const messages = reviewLog(log).flatMap(({ rule, message }) => (rule === 'flowGain' ? [message] : []));
  expect(messages.at(-1)).toContain('by 25 gpm');
});

describe('with only standpipe pressure, a paddle and pits', () => {
  /** The pumps slow from 500 gpm at 20 minutes. */
  function findLosses({ slowGpm, paddleAt = (gpm) => gpm / 10, lostGpm, lostFrom, transferGpmAt = () => 0 }) {
    let pitBbl = 800;
    const valuesAt = (second) => {
      const gpm = second < 1200 ? 500 : slowGpm;
      const lost = second >= lostFrom ? lostGpm : 0;
      pitBbl += ((transferGpmAt(second) - lost) * 5) / 60 / 42;
      const noise = Math.sin(second) / 20;
      return { sppPsi: (gpm / 10) ** 2 + noise, flowOutPct: paddleAt(gpm - lost) + noise, pitBbl };
    };
    return reviewLog(rows(0, 3000, valuesAt, 5, {})).filter(
      ({ rule, severity }) => rule === 'loss' && severity === 'critical',
    );
  }

  test.each([
    ['long after a slowdown', { slowGpm: 250, lostGpm: 150, lostFrom: 2400 }],
    ['that begins with the slowdown', { slowGpm: 250, lostGpm: 240, lostFrom: 1200 }],
    [
      'behind a paddle that reads low at a slow rate',
      { slowGpm: 250, paddleAt: (gpm) => 50 * (gpm / 500) ** 2.5, lostGpm: 60, lostFrom: 2400 },
    ],
    [
      'after a transfer across a rate change',
      {
        slowGpm: 400,
        lostGpm: 80,
        lostFrom: 2000,
        transferGpmAt: (second) => (second > 1100 && second < 2000 ? 40 : 0),
      },
    ],
  ])('a loss %s is critical within 150 s', (_, well) => {
    const afterSeconds = findLosses(well)[0].time / 1000 - well.lostFrom;
    expect(afterSeconds).toBeGreaterThan(0);
    expect(afterSeconds).toBeLessThanOrEqual(150);
  });
});

test('pipe run into the hole is not a gain', () => {
  const log = rows(0, 600, (second) => ({ flowOutGpm: 8, bitDepthFt: 2000 + second / 6 }), 5, {
    flowInGpm: 0,
    depthFt: 9000,
  });
  expect(reviewLog(log).filter(isNews)).toEqual([]);
});

test('the status says which detections work, and what the others lack', () => {
  const engine = createAlertEngine();
  rows(0, 100, () => ({}), 5, { sppPsi: 2900, flowOutPct: 40, pitBbl: 500 }).forEach(engine.push);
  const notes = Object.fromEntries(
    engine.getStatus().detections.map(({ rule, isActive, note }) => [rule, [isActive, note]]),
  );
  expect(notes).toMatchObject({
    influx: [true, 'From the paddle'],
    pitGain: [true, 'From the pit volume'],
    flowGain: [false, 'Needs flow in and flow out'],
    highBackPressure: [false, 'Needs an approved plan'],
  });
});
