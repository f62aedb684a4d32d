import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { draftRevision } from '@domain/plans/approval';
import { budgetIdOf } from '@domain/records/costs';
import { DEMO_DESIGN } from '../../cli/demo/plans';
import { openDatabase } from '../../server/db/open';
import { restoreBackup, using, writeBackup } from '../../server/services/backup';
import { startServer } from '../../server/start';
import { signIn } from '../support/server';
import { useSyncScene, withMud } from '../support/syncing';

const scene = useSyncScene();
let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'drillops-backup-'))));
afterEach(() => rmSync(folder, { recursive: true }));

/** Restores into the test's PostgreSQL database when there is one, and otherwise into a new data folder. */
async function restoreAndStart(file) {
  const config = { ...scene.server.ctx.config, dataDir: join(folder, 'data') };
  await scene.server.close();
  await using(openDatabase(config), (db) => restoreBackup(db, file, join(folder, 'replaced'), Date.now()));
  return scene.keep(await startServer(config));
}

test('after the server goes back to a backup, tablets resync and offer back what it lost', async () => {
  const tablet = await scene.tablet();
  const untouched = await tablet.records.save('dailyCost', scene.report(1, 10));
  const edited = await tablet.records.save('dailyCost', scene.report(2, 20));
  await tablet.sync.request();
  await writeBackup(scene.server.ctx.db, join(folder, 'backup'));

  await tablet.records.save('dailyCost', withMud(edited, 21));
  await tablet.records.save('dailyCost', scene.report(3, 30));
  await tablet.sync.request();
  await tablet.records.save('dailyCost', withMud(untouched, 11));

  const restored = await restoreAndStart(join(folder, 'backup'));
  tablet.link.target = restored.url;
  await tablet.sync.request();
  expect(tablet.sync.getStatus()).toMatchObject({ phase: 'offline', waiting: 1 });

  await tablet.signIn();
  await tablet.sync.request();
  const offered = await tablet.notApplied();
  expect(offered.map(({ payload }) => payload.amounts.mud)).toEqual([21, 30]);

  for (const entry of offered) await tablet.records.applyAgain(entry);
  await tablet.sync.request();
  const reports = await (await signIn(restored.url, scene.office.email)).pull('dailyCost');
  expect(reports.map(({ amounts }) => amounts.mud)).toEqual([11, 21, 30]);
});

describe("an edit queued on a version that the backup lacks does not overwrite somebody's later one", () => {
  async function restoreUnder(tablet) {
    tablet.link.target = (await restoreAndStart(join(folder, 'backup'))).url;
    await tablet.signIn();
    return signIn(tablet.link.target, scene.office.email);
  }

  async function pullFirstPageOnly({ link, sync }) {
    let pages = 0;
    link.fault = ({ path }) => (path.startsWith('/sync/pull') && ++pages > 1 ? 'down' : undefined);
    await sync.run('pull');
    expect(pages).toBe(2);
    link.fault = () => undefined;
  }

  test.each([
    ['in a full sync', 0, () => {}],
    ['when it is pushed alone', 0, ({ sync }, id) => sync.runSingle('push', { entity: 'dailyCost', id })],
    ['after a pull that broke off', 110, pullFirstPageOnly],
  ])('%s', async (_, longRecords, begin) => {
    const stored = await scene.office.save('dailyCost', scene.report(1, 10));
    const tablet = await scene.tablet();
    await writeBackup(scene.server.ctx.db, join(folder, 'backup'));
    const lost = await scene.office.save('dailyCost', withMud(stored, 11));
    await tablet.sync.request();
    await tablet.records.save('dailyCost', withMud(lost, 12));

    const office = await restoreUnder(tablet);
    const delay = { wellId: scene.well.id, date: stored.date, hours: 0.1, cost: 0, category: 'other' };
    for (let count = 0; count < longRecords; count++)
      await office.save('nptEvent', { ...delay, id: `delay-${count}`, description: 'x'.repeat(20_000) });
    await office.save('dailyCost', withMud(stored, 20));
    await begin(tablet, stored.id);
    await tablet.sync.request();

    for (const held of [await office.pull('dailyCost'), await tablet.records.list('dailyCost')])
      expect(held).toMatchObject([{ amounts: { mud: 20 } }]);
    expect(await tablet.notApplied()).toMatchObject([{ payload: { amounts: { mud: 12 } } }]);
  });

  test('when the record was made again under the same id', async () => {
    const budget = { id: budgetIdOf(scene.well.id, 'mud'), wellId: scene.well.id, category: 'mud' };
    await scene.server.as('engineer');
    await writeBackup(scene.server.ctx.db, join(folder, 'backup'));
    const lost = await scene.office.save('categoryBudget', { ...budget, amount: 11 });
    const tablet = await scene.tablet();
    await tablet.records.save('categoryBudget', { ...lost, amount: 12 });

    const office = await restoreUnder(tablet);
    await office.save('categoryBudget', { ...budget, amount: 20 });
    await tablet.sync.request();
    expect(await office.pull('categoryBudget')).toMatchObject([{ amount: 20 }]);
    expect(await tablet.notApplied()).toMatchObject([{ payload: { amount: 12 } }]);
  });
});

test('a submitted plan that the backup lacks comes back as a draft', async () => {
  const tablet = await scene.tablet();
  await writeBackup(scene.server.ctx.db, join(folder, 'backup'));
  const plan = await tablet.records.save('wellPlan', draftRevision('plan', scene.well.id, DEMO_DESIGN, 1));
  await tablet.records.save('wellPlan', { ...plan, status: 'submitted' });
  await tablet.sync.request();

  tablet.link.target = (await restoreAndStart(join(folder, 'backup'))).url;
  await tablet.signIn();
  await tablet.sync.request();
  await tablet.records.applyAgain((await tablet.notApplied())[0]);
  await tablet.sync.request();
  expect(await tablet.records.list('wellPlan')).toMatchObject([
    { ...DEMO_DESIGN, status: 'draft', version: 1 },
  ]);
});

test('a tablet that was merely behind the backup is offered nothing', async () => {
  const stored = await scene.office.save('dailyCost', scene.report(1, 10));
  const tablet = await scene.tablet();
  await scene.office.save('dailyCost', withMud(stored, 11));
  await writeBackup(scene.server.ctx.db, join(folder, 'backup'));

  tablet.link.target = (await restoreAndStart(join(folder, 'backup'))).url;
  await tablet.signIn();
  await tablet.sync.request();
  expect(await tablet.records.list('dailyCost')).toMatchObject([{ amounts: { mud: 11 } }]);
  expect(await tablet.notApplied()).toEqual([]);
});

test('a backup is private and overwrites nothing; a restore refuses a running server and a wrong file', async () => {
  const { db } = scene.server.ctx;
  const [backup, notes, replaced] = ['backup', 'notes.txt', 'replaced'].map((name) => join(folder, name));
  writeFileSync(notes, 'Tour notes, not a database.');
  await writeBackup(db, backup);

  expect(statSync(backup).mode & 0o777).toBe(0o600);
  await expect(writeBackup(db, backup)).rejects.toThrow('already exists');
  await expect(restoreBackup(db, backup, replaced, 0)).rejects.toThrow('A server is running');
  await expect(restoreBackup(db, notes, replaced, 0)).rejects.toThrow('not a drillops backup');
  expect(await scene.office.pull('well')).toHaveLength(1);
});
