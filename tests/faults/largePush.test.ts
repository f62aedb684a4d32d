import { MAX_PUSH_OPERATIONS } from '@domain/protocol/sync';
import { wellFields } from '../support/server';
import { useSyncScene, withMud } from '../support/syncing';

const scene = useSyncScene();
const REPORTS = 2 * MAX_PUSH_OPERATIONS + 50;

/** A new well and three batches of reports that need it. */
async function queueBacklog(tablet) {
  const well = await tablet.records.save('well', wellFields());
  const reports = Array.from({ length: REPORTS }, (_, day) =>
    scene.report(day + 1, 100, { wellId: well.id }),
  );
  await tablet.records.saveAll(reports.map((record) => ({ entity: 'dailyCost', record })));
  return reports;
}

function onNthPush(nth, fault) {
  let pushes = 0;
  return ({ path }) => (path === '/sync/push' && ++pushes === nth ? fault() : undefined);
}

function countPulledRows(tablet) {
  const count = { rows: 0 };
  tablet.api.interceptors.response.use((reply) => {
    count.rows += reply.data?.rows?.length ?? 0;
    return reply;
  });
  return count;
}

describe('a push of several batches', () => {
  test('stops at a lost reply, keeps what was answered, and later applies the rest once', async () => {
    const tablet = await scene.tablet();
    await queueBacklog(tablet);
    tablet.link.fault = onNthPush(2, () => 'loseReply');
    await tablet.sync.run('push');
    expect(await tablet.waiting()).toHaveLength(REPORTS + 1 - MAX_PUSH_OPERATIONS);
    expect(await scene.office.pull('dailyCost')).toHaveLength(2 * MAX_PUSH_OPERATIONS - 1);

    await tablet.sync.run('push');
    const versions = (await scene.office.pull('dailyCost')).map(({ version }) => version);
    expect(versions).toEqual(Array(REPORTS).fill(1));
    expect(await tablet.waiting()).toEqual([]);
    expect(await tablet.notApplied()).toEqual([]);
  });

  test('lands edits made meanwhile to records already sent, packed and still to come', async () => {
    const tablet = await scene.tablet();
    const reports = await queueBacklog(tablet);
    const edited = [0, MAX_PUSH_OPERATIONS, REPORTS - 1].map((index) => withMud(reports[index], 200));
    tablet.link.fault = onNthPush(1, () =>
      tablet.records.saveAll(edited.map((record) => ({ entity: 'dailyCost', record }))),
    );
    await tablet.sync.run('full');

    for (const held of [await scene.office.pull('dailyCost'), await tablet.records.list('dailyCost')])
      expect(held.filter(({ version, amounts }) => version === 2 && amounts.mud === 200)).toHaveLength(3);
    expect((await tablet.history())[0]).toMatchObject({ pushed: REPORTS + 4, conflicts: 0, result: 'ok' });
  });
});

describe('the pull after a push', () => {
  test('does not fetch back what was pushed', async () => {
    const tablet = await scene.tablet();
    await queueBacklog(tablet);
    const pulled = countPulledRows(tablet);
    await tablet.sync.request();

    expect(await scene.office.pull('dailyCost')).toHaveLength(REPORTS);
    expect(pulled.rows).toBe(0);
  });

  test("still brings somebody else's change from between two batches", async () => {
    const tablet = await scene.tablet();
    await queueBacklog(tablet);
    const theirs = scene.report(1, 300);
    tablet.link.fault = onNthPush(2, async () => void (await scene.office.save('dailyCost', theirs)));
    await tablet.sync.request();

    expect(await tablet.records.get('dailyCost', theirs.id)).toMatchObject({ amounts: { mud: 300 } });
  });
});

test('a record whose key was edited is found under the new key only', async () => {
  const tablet = await scene.tablet();
  const report = await tablet.records.save('dailyCost', scene.report(1));
  await tablet.sync.request();
  await scene.office.save('dailyCost', { ...report, version: 1, date: scene.report(2).date });
  await tablet.sync.request();

  await expect(tablet.records.save('dailyCost', scene.report(2))).rejects.toThrow('already has a report');
  await expect(tablet.records.save('dailyCost', scene.report(1))).resolves.toMatchObject({ version: 0 });
});
