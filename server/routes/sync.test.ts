import { MAX_PUSH_BYTES, MAX_PUSH_OPERATIONS } from '@domain/protocol/sync';
import { addTeam, operation } from '../../tests/support/server';
import { useSyncScene, withMud } from '../../tests/support/syncing';

const scene = useSyncScene();

test('an invalid operation is refused with its reason while the others land', async () => {
  const results = await scene.office.push(
    operation('dailyCost', scene.report(1)),
    operation('dailyCost', scene.report(2, -5)),
    operation('dailyCost', scene.report(3, '100')),
    operation('dailyCost', scene.report(4, 1, { date: '2026-02-30' })),
    operation('dailyCost', scene.report(5, 1, { wellId: 'elsewhere' })),
    operation('well', { ...scene.well, name: 'x'.repeat(201) }),
    operation('toString', { id: 'a' }),
    null,
    operation('dailyCost', scene.report(6)),
  );

  expect(results.map(({ status, message }) => message ?? status)).toEqual([
    'applied',
    'Mud cannot be negative.',
    'Mud must be a number.',
    'Date must be a real date.',
    'Its well does not exist.',
    'Name can have at most 200 characters.',
    expect.stringContaining('does not understand'),
    expect.stringContaining('does not understand'),
    'applied',
  ]);
  expect(await scene.office.pull('dailyCost')).toHaveLength(2);
});

test('a repeated operation changes nothing, even after a later edit', async () => {
  const creation = operation('dailyCost', scene.report(1, 100));
  const [first] = await scene.office.push(creation, creation);
  await scene.office.save('dailyCost', withMud(first.row.record, 200));

  expect(await scene.office.push(creation)).toMatchObject([
    { status: 'applied', version: 1, row: { version: 2 } },
  ]);
  expect(await scene.office.pull('dailyCost')).toMatchObject([{ version: 2, amounts: { mud: 200 } }]);
});

test('two reports can swap their dates in one push', async () => {
  const [a, b] = [
    await scene.office.save('dailyCost', scene.report(1)),
    await scene.office.save('dailyCost', scene.report(2)),
  ];
  const results = await scene.office.push(
    operation('dailyCost', { ...a, date: '2026-06-01' }),
    operation('dailyCost', { ...b, date: a.date }),
    operation('dailyCost', { ...a, date: b.date, version: 2 }),
  );
  expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'applied']);
});

test('the server sets authorship and version, and drops unknown fields', async () => {
  const claims = { enteredBy: 'someone', createdBy: 'someone', updatedAt: 1, extra: true };
  const saved = await scene.office.save('dailyCost', scene.report(1, 100, claims));

  expect(saved).toMatchObject({
    enteredBy: scene.office.memberId,
    createdBy: scene.office.memberId,
    version: 1,
  });
  expect(saved).not.toHaveProperty('extra');
});

test('another organization can neither read a well nor take its id', async () => {
  const stranger = await (await addTeam(scene.server, 'other.test')).as('admin');

  expect(await stranger.push(operation('well', scene.well))).toMatchObject([
    { status: 'forbidden', row: null },
  ]);
  expect((await stranger.http.get(`/sync/pull/well/${scene.well.id}`)).data).toEqual({ row: null });
  expect(await stranger.pull('well')).toEqual([]);
});

test('a push past a limit, and a made-up cursor, are refused with the reason', async () => {
  const { http } = scene.office;
  const tooMany = await http.post('/sync/push', { operations: Array(MAX_PUSH_OPERATIONS + 1).fill({}) });
  const headers = { authorization: `Bearer ${scene.office.tokens.accessToken}` };
  const payload = { operations: ['x'.repeat(MAX_PUSH_BYTES)] };
  const tooLarge = await scene.server.app.inject({ method: 'POST', url: '/sync/push', headers, payload });

  expect([tooMany.status, tooMany.data.message]).toEqual([400, expect.stringContaining('at most 1000')]);
  expect([tooLarge.statusCode, tooLarge.json().message]).toEqual([413, expect.stringContaining('8192 kB')]);
  expect((await http.get('/sync/pull?cursor=yesterday')).status).toBe(400);
});

test('concurrent pushes never make a pull skip a record', async () => {
  const seen = new Set();
  let cursor = '';
  async function pullOnce() {
    const { data } = await scene.office.http.get('/sync/pull', { params: { cursor } });
    for (const { entity, id } of data.rows) if (entity === 'dailyCost') seen.add(id);
    cursor = data.cursor;
  }

  let isPushing = true;
  const writers = Array.from({ length: 8 }, async (_, writer) => {
    for (let day = 1; day <= 20; day++) await scene.office.save('dailyCost', scene.report(writer * 20 + day));
  });
  const pushing = Promise.all(writers).finally(() => (isPushing = false));
  while (isPushing) await pullOnce();
  await pushing;
  await pullOnce();

  expect(seen.size).toBe(160);
});
