import { randomUUID } from 'node:crypto';
import { makeIncident, makeNpt, makeReport, makeSection, makeWell } from '../../tests/support/costs';
import { addTeam, operation, startTestServer } from '../../tests/support/server';

let server;
let engineer;
let well;
let wellId;

beforeAll(async () => {
  server = await startTestServer();
  engineer = await server.as('engineer');
});
afterAll(() => server.close());
beforeEach(async () => {
  wellId = randomUUID();
  well = await engineer.save('well', makeWell({ id: wellId }));
});

const report = (day, depths = [0, 100], fields = {}) =>
  makeReport(day, depths, { rigRate: 4_000_000 }, { wellId, ...fields });
const npt = (day, hours) => makeNpt(day, hours, { id: randomUUID(), wellId });
const section = (topFt, bottomFt) => ({
  ...makeSection('Section', topFt, bottomFt),
  id: randomUUID(),
  wellId,
});

async function attempt(client, entity, record, overrides) {
  const [{ status, message }] = await client.push(operation(entity, record, overrides));
  return `${status}: ${message ?? ''}`;
}

test("crew learn a well's latest date and depth, and nothing of its costs or of other organizations", async () => {
  const crew = await server.as('crew');
  const ask = async (client = crew) => (await client.http.get('/api/progress')).data.wells[wellId];
  expect(await ask()).toBeUndefined();

  await engineer.save('nptEvent', npt(1, 2));
  expect(await ask()).toEqual({ latestDate: report(1).date, depthFt: null });
  const latest = await engineer.save('dailyCost', report(10, [500, 900]));
  await engineer.save('dailyCost', report(9, [0, 500]));
  expect(await ask()).toEqual({ latestDate: latest.date, depthFt: 900 });

  await attempt(engineer, 'dailyCost', latest, { op: 'delete', payload: null });
  expect(await ask()).toEqual({ latestDate: report(9).date, depthFt: 500 });
  await engineer.save('nptEvent', npt(12, 2));
  expect(await ask()).toEqual({ latestDate: report(12).date, depthFt: 500 });
  expect(await ask(await (await addTeam(server, 'elsewhere.test')).as('admin'))).toBeUndefined();
});

describe('the forecast', () => {
  const ask = (client) => client.http.get(`/api/wells/${wellId}/forecast`);

  test('says when there is too little data, and then projects from the synced reports', async () => {
    expect((await ask(engineer)).data.status).toBe('tooLittleData');
    for (const day of [3, 1, 2]) await engineer.save('dailyCost', report(day, [(day - 1) * 500, day * 500]));
    const { data } = await ask(engineer);
    expect(data).toMatchObject({
      status: 'ready',
      spent: 12_000_000,
      reason: expect.stringContaining('8,500 ft remain'),
    });
    expect(data.total).toBeGreaterThan(data.spent);
  });

  test('is not for crew or for another organization', async () => {
    expect((await ask(await server.as('crew'))).status).toBe(403);
    const other = await addTeam(server, 'other.test');
    expect((await ask(await other.as('admin'))).status).toBe(404);
  });
});

describe('cost records', () => {
  test('a report is refused before spud, with falling depth, with a negative amount and on a taken date', async () => {
    await engineer.save('dailyCost', report(1));
    expect(await attempt(engineer, 'dailyCost', report(0))).toMatch(
      /^invalid: .*Book earlier costs on the spud day/,
    );
    expect(await attempt(engineer, 'dailyCost', report(2, [100, 99]))).toMatch(/^invalid: Depth out/);
    expect(await attempt(engineer, 'dailyCost', makeReport(2, [0, 1], { mud: -1 }, { wellId }))).toMatch(
      /Mud cannot be negative/,
    );
    expect(await attempt(engineer, 'dailyCost', report(1, [0, 5], { id: 'second' }))).toMatch(
      /^conflict: .*already has a report/,
    );
  });

  test('NPT may fill a day exactly, and no more', async () => {
    for (const hours of [0.1, 0.2, 23.7]) await engineer.save('nptEvent', npt(2, hours));
    expect(await attempt(engineer, 'nptEvent', npt(2, 0.01))).toMatch(/^conflict: .*24 hours/);
    expect(await attempt(engineer, 'nptEvent', npt(3, 0))).toMatch(/above 0/);
    expect(await attempt(engineer, 'nptEvent', npt(0, 1))).toMatch(/before spud/);
    expect(await attempt(engineer, 'nptEvent', npt(3, 24))).toMatch(/^applied/);
  });

  test('sections may share a boundary but not overlap', async () => {
    await engineer.save('holeSection', section(0, 1000));
    expect(await attempt(engineer, 'holeSection', section(999, 2000))).toMatch(/^conflict: .*overlap/);
    expect(await attempt(engineer, 'holeSection', section(1000, 2000))).toMatch(/^applied/);
  });

  test("booked costs hold a well's currency and keep its spud date from passing them", async () => {
    await engineer.save('dailyCost', report(3));
    expect(await attempt(engineer, 'well', { ...well, currency: 'JPY' })).toMatch(/currency cannot change/);
    expect(await attempt(engineer, 'well', { ...well, spudDate: '2026-03-04' })).toMatch(
      /booked from 3 Mar 2026/,
    );
    expect(await attempt(engineer, 'well', { ...well, spudDate: '2026-03-03' })).toMatch(/^applied/);
  });

  test('only an admin archives a well or brings it back', async () => {
    expect(await attempt(engineer, 'well', { ...well, status: 'archived' })).toMatch(/^forbidden/);
    const archived = await (await server.as('admin')).save('well', { ...well, status: 'archived' });
    expect(await attempt(engineer, 'well', { ...archived, status: 'drilling' })).toMatch(/^forbidden/);
  });
});

describe('incidents', () => {
  const incident = (fields, form300) => makeIncident(randomUUID(), { wellId, ...fields }, form300);
  const listIds = async (client) =>
    (await client.pull('incident')).filter((row) => row.wellId === wellId).map(({ id }) => id);

  test('reporters read and change their own; HSE reads and closes all', async () => {
    const [hse, operator] = [await server.as('hse'), await server.as('mpdOperator')];
    const own = await engineer.save('incident', incident());
    const other = await operator.save('incident', incident());
    expect(await listIds(engineer)).toEqual([own.id]);
    expect(await listIds(hse)).toEqual([own.id, other.id]);
    expect(await attempt(engineer, 'incident', { ...other, description: 'Changed' })).toMatch(/^forbidden/);
    expect(await attempt(engineer, 'incident', { ...own, status: 'closed' })).toMatch(/^forbidden/);
    const closed = await hse.save('incident', { ...own, status: 'closed' });
    expect(await attempt(engineer, 'incident', { ...closed, status: 'open' })).toMatch(/^forbidden/);
    expect(await attempt(hse, 'incident', closed, { op: 'delete', payload: null })).toMatch(
      /cannot be deleted/,
    );
  });

  test('once a case is recordable, its reporter can neither take it out of the log nor change Form 300', async () => {
    const firstAid = await engineer.save('incident', incident({ oshaRecordable: false }));
    const recordable = await engineer.save('incident', { ...firstAid, oshaRecordable: true });
    const own = await engineer.save('incident', { ...recordable, description: 'Needed stitches.' });
    for (const change of [{ oshaRecordable: false }, { form300: { ...own.form300, outcome: 'other' } }]) {
      expect(await attempt(engineer, 'incident', { ...own, ...change })).toMatch(/^forbidden.*OSHA log/);
    }
    const hse = await server.as('hse');
    expect((await hse.save('incident', { ...own, oshaRecordable: false })).oshaRecordable).toBe(false);
  });

  test('a case is classified by its most serious outcome', async () => {
    expect(await attempt(engineer, 'incident', incident({}, { outcome: 'restricted', daysAway: 2 }))).toMatch(
      /Days away from work/,
    );
    expect(
      await attempt(engineer, 'incident', incident({}, { outcome: 'other', daysRestricted: 2 })),
    ).toMatch(/restriction/);
    expect(
      await attempt(engineer, 'incident', incident({ severity: 'fatal' }, { outcome: 'other' })),
    ).toMatch(/Death/);
  });

  test("a privacy case's name is not kept", async () => {
    const saved = await engineer.save(
      'incident',
      incident({}, { employeeName: 'Floorhand 1', isPrivacyCase: true }),
    );
    expect(saved.form300.employeeName).toBe('');
  });
});
