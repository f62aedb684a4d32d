import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createRandom } from '@domain/random';
import { RecordError } from '@/services/records/write';
import { startServer } from '../../server/start';
import { signIn } from '../support/server';
import { useSyncScene, withMud } from '../support/syncing';

const STEPS = 150;
const folders = [];
const scene = useSyncScene(() => {
  folders.push(mkdtempSync(join(tmpdir(), 'drillops-converge-')));
  return process.env.TEST_POSTGRES_URL ? {} : { dataDir: folders.at(-1) };
});
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

test.each([1, 2, 3, 4])('three tablets converge and every input is accounted for (seed %i)', async (seed) => {
  const random = createRandom(seed);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const tablets = [
    await scene.tablet('engineer'),
    await scene.tablet('costController'),
    await scene.tablet('admin'),
  ];
  let { server } = scene;
  /** Each queued operation's id, with the mud amount that marks it, or its record for a delete. */
  const inputs = new Map();

  async function write(tablet, change) {
    const before = new Set((await tablet.waiting()).map(({ id }) => id));
    const mark = await change().catch((error) => expect(error).toBeInstanceOf(RecordError));
    for (const { id } of await tablet.waiting()) if (!before.has(id)) inputs.set(id, { tablet, mark });
  }

  const actions = {
    create: (tablet, step) =>
      write(tablet, () =>
        tablet.records.save('dailyCost', scene.report(pick([1, 2, 3, 4, 5, 6]), step)).then(() => step),
      ),
    async edit(tablet, step) {
      const report = pick(
        (await tablet.records.list('dailyCost')).sort((a, b) => a.date.localeCompare(b.date)),
      );
      if (!report) return;
      const date = random() < 0.3 ? scene.report(pick([1, 2, 3, 4, 5, 6])).date : report.date;
      await write(tablet, () =>
        tablet.records.save('dailyCost', { ...withMud(report, step), date }).then(() => step),
      );
    },
    async remove(tablet) {
      const report = pick(
        (await tablet.records.list('dailyCost')).sort((a, b) => a.date.localeCompare(b.date)),
      );
      if (report)
        await write(tablet, () => tablet.records.remove('dailyCost', report.id).then(() => report.id));
    },
    async sync(tablet) {
      const faults = [0, 1, 2, 3].map(() => pick([null, null, null, 'down', 'loseReply', 'repeat']));
      tablet.link.fault = () => faults.shift();
      await tablet.sync.run(pick(['full', 'full', 'push', 'pull']));
    },
    syncTogether: () => Promise.all(tablets.map(({ sync }) => sync.request())),
    restartTablet: (tablet) => tablet.restart(),
    async restartServer() {
      await server.close();
      server = scene.keep(await startServer(server.ctx.config));
      for (const { link } of tablets) link.target = server.url;
    },
  };
  const weights = {
    create: 8,
    edit: 12,
    remove: 4,
    sync: 12,
    syncTogether: 2,
    restartTablet: 2,
    restartServer: 1,
  };
  const deck = Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(actions[name]));
  for (let step = 1; step <= STEPS; step++) await pick(deck)(pick(tablets), step);

  for (const { link } of tablets) link.fault = () => {};
  for (const { sync } of [...tablets, ...tablets]) await sync.request();

  const onServer = byId(await (await signIn(server.url, scene.office.email)).pull('dailyCost'));
  expect(new Set(onServer.map(({ date }) => date)).size).toBe(onServer.length);
  for (const tablet of tablets) {
    expect(await tablet.waiting()).toEqual([]);
    expect(byId(await tablet.records.list('dailyCost'))).toEqual(onServer);
  }

  const applied = new Set(
    (await server.ctx.db.selectFrom('appliedOperations').select('id').execute()).map(({ id }) => id),
  );
  const unapplied = [...inputs].filter(([id]) => !applied.has(id));
  expect(unapplied.length).toBeGreaterThan(0);
  expect(unapplied.length).toBeLessThan(inputs.size);
  for (const [, { tablet, mark }] of unapplied) {
    expect(
      (await tablet.notApplied()).map(({ payload, recordId }) => payload?.amounts.mud ?? recordId),
    ).toContain(mark);
  }
});
