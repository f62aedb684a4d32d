import { DAY_MS } from '@domain/dates';
import { createApi } from '@/services/api';
import { createSync } from '@/services/sync/runner';
import { writeRecords } from '../../server/services/records';
import { makeNpt } from '../support/costs';
import { wellFields } from '../support/server';
import { onPush, useSyncScene, withMud } from '../support/syncing';
import { waitUntil } from '../support/wait';

const scene = useSyncScene();
const mudOf = (reports) => reports.map(({ amounts }) => amounts.mud);

/** Three pages of a pull. */
async function addLongEvents() {
  const events = Array.from({ length: 300 }, (_, day) =>
    makeNpt(day + 1, 1, { wellId: scene.well.id, description: 'x'.repeat(19_000) }),
  );
  await writeRecords(scene.server.ctx, scene.server.orgId, async (batch) => {
    for (const event of events) await batch.put('nptEvent', event);
  });
}

describe('a bad link', () => {
  test('a record edited again while its push is under way lands, with no conflict', async () => {
    const tablet = await scene.tablet();
    const saved = await tablet.records.save('dailyCost', scene.report(1, 100));
    tablet.link.fault = async () => {
      tablet.link.fault = () => {};
      await tablet.records.save('dailyCost', withMud(saved, 200));
    };
    await tablet.sync.run('full');

    expect(mudOf(await scene.office.pull('dailyCost'))).toEqual([200]);
    expect(mudOf(await tablet.records.list('dailyCost'))).toEqual([200]);
    expect((await tablet.history())[0]).toMatchObject({ pushed: 2, conflicts: 0, result: 'ok' });
  });

  test('a 503 after reconnecting is retried unasked, and the dot is not green meanwhile', async () => {
    const tablet = await scene.tablet();
    await tablet.records.save('dailyCost', scene.report(1));
    const phases = [];
    tablet.sync.subscribe(({ phase }) => phases.at(-1) !== phase && phases.push(phase));
    tablet.link.fault = () => {
      tablet.link.fault = () => {};
      return { status: 503 };
    };
    tablet.sync.start();

    await waitUntil(() => phases.length > 3 && phases.at(-1) === 'online');
    expect(phases.slice(phases.indexOf('syncing'))).toEqual(['syncing', 'offline', 'syncing', 'online']);
    expect(await scene.office.pull('dailyCost')).toHaveLength(1);
  });

  test.each([
    ['a Wi-Fi login page', { status: 200, text: '<html>Log in to RigNet</html>' }],
    ['a dead link', 'down'],
    ['a 403', { status: 403 }],
  ])('%s keeps the outbox and is logged as failed', async (_, fault) => {
    const tablet = await scene.tablet();
    await tablet.records.save('dailyCost', scene.report(1));
    tablet.link.fault = () => fault;
    await tablet.sync.run('full');

    expect(tablet.sync.getStatus()).toMatchObject({ phase: 'offline', waiting: 1 });
    expect((await tablet.history())[0]).toMatchObject({ pushed: 0, result: 'failed' });
  });

  test.each(['push', 'pull'])(
    'a lost reply is settled by the next %s, once and with no conflict',
    async (mode) => {
      const tablet = await scene.tablet();
      await tablet.records.save('dailyCost', scene.report(1));
      tablet.link.fault = onPush('loseReply');
      await tablet.sync.request();
      tablet.link.fault = () => {};
      await tablet.sync.run(mode);

      expect(await scene.office.pull('dailyCost')).toMatchObject([{ version: 1 }]);
      expect((await tablet.history())[0]).toMatchObject({ pushed: 1, conflicts: 0 });
      expect(await tablet.waiting()).toEqual([]);
    },
  );

  test('one operation that always fails stays queued while the rest sync', async () => {
    const tablet = await scene.tablet();
    const reports = [1, 2, 3, 4, 5].map((day) => scene.report(day));
    await tablet.records.saveAll(reports.map((record) => ({ entity: 'dailyCost', record })));
    tablet.link.fault = ({ body }) => body.includes(reports[1].id) && { status: 500 };
    await tablet.sync.run('full');

    expect(await scene.office.pull('dailyCost')).toHaveLength(4);
    expect(await tablet.waiting()).toMatchObject([{ recordId: reports[1].id }]);
    expect((await tablet.history())[0]).toMatchObject({ pushed: 4, result: 'partial' });
  });

  test('an app that dies halfway through a pull skips no row, and a save meanwhile commits', async () => {
    const tablet = await scene.tablet();
    await addLongEvents();
    let pulls = 0;
    tablet.link.fault = ({ path }) => path.startsWith('/sync/pull') && ++pulls > 1 && 'down';
    await tablet.sync.request();
    expect((await tablet.records.list('nptEvent')).length).toBeGreaterThan(0);
    expect((await tablet.records.list('nptEvent')).length).toBeLessThan(300);

    await tablet.restart();
    tablet.link.fault = () => {};
    const saves = [1, 2, 3].map((day) => tablet.records.save('dailyCost', scene.report(day)));
    await Promise.all([tablet.sync.run('pull'), ...saves]);
    expect(await tablet.records.list('nptEvent')).toHaveLength(300);
    expect(await tablet.waiting()).toHaveLength(3);
  });

  test('a long pull that nobody asked for turns the dot amber and counts what has come', async () => {
    const tablet = await scene.tablet();
    await addLongEvents();
    const statuses = [];
    tablet.sync.subscribe((status) => statuses.push(status));
    await tablet.sync.request();

    const [first, second, last] = statuses;
    expect(statuses.map(({ phase }) => phase)).toEqual(['syncing', 'syncing', 'online']);
    expect(first.received).toBeGreaterThan(0);
    expect(second.received).toBeGreaterThan(first.received);
    expect(last.received).toBe(0);
  });

  test('a tablet whose clock is a day out learns by how much, and remembers', async () => {
    const tablet = await scene.tablet('engineer', { now: () => Date.now() + DAY_MS });
    await tablet.restart();
    expect(tablet.sync.getStatus().clockSkewMs / DAY_MS).toBeCloseTo(1, 2);
  });
});

describe('conflicts', () => {
  test('the server wins, and the losing input can be applied again', async () => {
    const stored = await scene.office.save('dailyCost', scene.report(1, 100));
    const tablet = await scene.tablet();
    await tablet.records.save('dailyCost', withMud(stored, 200));
    await scene.office.save('dailyCost', withMud(stored, 300));
    await tablet.sync.run('pull');

    expect(mudOf(await tablet.records.list('dailyCost'))).toEqual([300]);
    expect((await tablet.history())[0]).toMatchObject({
      conflicts: 1,
      detail: expect.stringContaining('overrode your edit'),
    });

    await tablet.records.applyAgain((await tablet.notApplied())[0]);
    await tablet.sync.request();
    expect(mudOf(await scene.office.pull('dailyCost'))).toEqual([200]);
    expect(await tablet.notApplied()).toEqual([]);
  });

  test.each(['full', 'pull'])('two reports for one day are never summed (%s)', async (mode) => {
    const tablet = await scene.tablet();
    await tablet.records.save('dailyCost', scene.report(1, 200));
    await scene.office.save('dailyCost', scene.report(1, 300));
    await tablet.sync.run(mode);

    expect(mudOf(await tablet.records.list('dailyCost'))).toEqual([300]);
    expect(await tablet.notApplied()).toMatchObject([{ payload: { amounts: { mud: 200 } } }]);
    expect((await tablet.history())[0].conflicts).toBe(1);
  });

  test.each(['before', 'after'])(
    'a report whose reply was lost stays when its next edit takes a day that was booked %s it',
    async (order) => {
      const tablet = await scene.tablet();
      const theirs = scene.report(2, 300);
      const mine = await tablet.records.save('dailyCost', scene.report(1, 200));
      if (order === 'before') await scene.office.save('dailyCost', theirs);
      tablet.link.fault = onPush('loseReply');
      await tablet.sync.run('push');
      if (order === 'after') await scene.office.save('dailyCost', theirs);
      await tablet.records.save('dailyCost', { ...mine, date: theirs.date });
      tablet.link.fault = () => {};
      await tablet.sync.run('pull');
      await tablet.sync.run('full');

      expect(mudOf(await tablet.records.list('dailyCost')).sort()).toEqual([200, 300]);
      expect(await tablet.notApplied()).toContainEqual(
        expect.objectContaining({ payload: expect.objectContaining({ date: theirs.date }) }),
      );
    },
  );

  test("a cost queued before its well's currency changed is not read in the new one", async () => {
    const tablet = await scene.tablet();
    await tablet.records.save('dailyCost', scene.report(1));
    await scene.office.save('well', { ...scene.well, currency: 'JPY' });
    await tablet.sync.request();

    expect(await scene.office.pull('dailyCost')).toEqual([]);
    expect(await tablet.notApplied()).toMatchObject([{ reason: expect.stringContaining('entered in USD') }]);
  });

  test('NPT that merges to more than 24 hours is a conflict', async () => {
    const tablet = await scene.tablet();
    await tablet.records.save('nptEvent', makeNpt(1, 14, { wellId: scene.well.id }));
    await scene.office.save('nptEvent', makeNpt(1, 12, { wellId: scene.well.id }));
    await tablet.sync.request();

    expect(await tablet.records.list('nptEvent')).toMatchObject([{ hours: 12 }]);
    expect(await tablet.notApplied()).toMatchObject([{ reason: expect.stringContaining('24 hours') }]);
  });

  test("a form opened before somebody else's change does not overwrite it", async () => {
    const opened = await scene.office.save('dailyCost', scene.report(1, 100));
    const tablet = await scene.tablet();
    await scene.office.save('dailyCost', withMud(opened, 300));
    await tablet.sync.request();

    await expect(tablet.records.save('dailyCost', withMud(opened, 200))).rejects.toThrow(
      'Someone else changed',
    );
  });

  test('create, sync, delete, sync: it stays deleted on every tablet', async () => {
    const [tablet, other] = [await scene.tablet(), await scene.tablet()];
    const { id } = await tablet.records.save('dailyCost', scene.report(1));
    for (const { sync } of [tablet, other]) await sync.request();
    await tablet.records.remove('dailyCost', id);
    for (const { sync } of [tablet, other, tablet]) await sync.request();

    for (const { records } of [tablet, other]) expect(await records.list('dailyCost')).toEqual([]);
    expect(await scene.office.pull('dailyCost')).toEqual([]);
  });

  test('samples never sync, and a real report takes its date from one', async () => {
    const tablet = await scene.tablet();
    for (const day of [1, 2])
      await tablet.records.save('dailyCost', scene.report(day, 1, { isSample: true }));
    await scene.office.save('dailyCost', scene.report(1, 300));
    await tablet.sync.request();

    expect(mudOf(await tablet.records.list('dailyCost')).sort()).toEqual([1, 300]);
    expect(await scene.office.pull('dailyCost')).toHaveLength(1);
  });
});

describe('runs and their history', () => {
  test('Full sync adds to a recent automatic run, an idle automatic run leaves no row, and the server keeps the rows', async () => {
    const tablet = await scene.tablet();
    await tablet.sync.run('pull');
    await tablet.records.save('dailyCost', scene.report(1));
    await tablet.sync.request();
    await tablet.sync.request();
    await tablet.sync.run('full');

    const history = await tablet.history();
    expect(history).toMatchObject([
      { mode: 'full', pushed: 1, pulled: 0, result: 'ok' },
      { mode: 'pull' },
      { mode: 'full' },
    ]);
    expect((await tablet.api.get('/sync/logs')).data.logs).toEqual(expect.arrayContaining(history));
  });

  test('single push and pull act on one record', async () => {
    const stored = [
      await scene.office.save('dailyCost', scene.report(1)),
      await scene.office.save('dailyCost', scene.report(2)),
    ];
    const tablet = await scene.tablet();
    for (const report of stored) await scene.office.save('dailyCost', withMud(report, 300));
    await tablet.records.save('dailyCost', scene.report(3, 400));
    const { id } = await tablet.records.save('dailyCost', scene.report(4, 500));
    await tablet.sync.runSingle('push', { entity: 'dailyCost', id });
    expect((await tablet.history())[0]).toMatchObject({ mode: 'single', pushed: 1, result: 'ok' });
    expect(await tablet.waiting()).toHaveLength(1);
    await tablet.sync.runSingle('pull', { entity: 'dailyCost', id: stored[0].id });

    expect(mudOf(await scene.office.pull('dailyCost'))).toEqual([300, 300, 500]);
    expect(mudOf(await tablet.records.list('dailyCost')).sort()).toEqual([100, 300, 400, 500]);
  });

  test('a single push that needs an earlier change stays queued', async () => {
    const tablet = await scene.tablet();
    const well = await tablet.records.save('well', wellFields());
    const { id } = await tablet.records.save('dailyCost', scene.report(1, 100, { wellId: well.id }));
    await tablet.sync.runSingle('push', { entity: 'dailyCost', id });
    expect(await tablet.waiting()).toHaveLength(2);

    await tablet.sync.request();
    expect(await scene.office.pull('dailyCost')).toHaveLength(1);
  });
});

describe('members', () => {
  test("one member's queued work is never credited to the next, and never dropped", async () => {
    const tablet = await scene.tablet('engineer');
    await tablet.records.save('dailyCost', scene.report(1));
    const api = createApi({ baseUrl: scene.server.url, tokens: scene.office.tokens });
    await (await createSync({ ...tablet, api, createId: () => 'log', now: Date.now })).request();
    expect(await scene.office.pull('dailyCost')).toEqual([]);

    await tablet.signIn();
    await tablet.sync.request();
    expect(await scene.office.pull('dailyCost')).toMatchObject([{ enteredBy: tablet.actor.memberId }]);
  });

  test('a demotion drops what the new role may not see, and marks queued work as failed', async () => {
    await scene.office.save('dailyCost', scene.report(1));
    const tablet = await scene.tablet('engineer');
    await tablet.records.save('dailyCost', scene.report(2));
    const { ctx, orgId } = scene.server;
    await writeRecords(ctx, orgId, async (batch) =>
      batch.put('member', { ...(await batch.get('member', tablet.actor.memberId)), role: 'crew' }),
    );
    tablet.actor = { ...tablet.actor, role: 'crew' };
    await tablet.signIn();
    await tablet.sync.request();

    expect(await tablet.records.list('dailyCost')).toEqual([]);
    expect(await tablet.records.list('well')).toMatchObject([{ afeTotal: null }]);
    expect(await tablet.notApplied()).toHaveLength(1);
    expect((await tablet.history())[0]).toMatchObject({
      result: 'partial',
      detail: expect.stringContaining('failed'),
    });
  });
});
