import { useSyncScene } from '../../../tests/support/syncing';
import { isPostgres } from '../../db/open';
import { writeRecords } from '../records';
import { pullPage } from './pull';

const scene = useSyncScene();

test('a change that commits while a page is being read is left for the next page', async () => {
  const { server, office } = scene;
  const report = scene.report(1);
  let saving;
  const db = server.ctx.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      saving ??= writeRecords(server.ctx, server.orgId, (batch) => batch.put('dailyCost', report));
      // SQLite has one connection, which the page's query still holds: the write is next in line for it.
      if (isPostgres(server.ctx.db)) await saving;
      return result;
    },
  });

  const page = JSON.parse(await pullPage({ ...server.ctx, db }, office.actor, ''));
  await saving;
  expect(page.rows.map(({ id }) => id)).not.toContain(report.id);
  expect(page.hasMore).toBe(true);
  const next = JSON.parse(await pullPage(server.ctx, office.actor, page.cursor));
  expect(next.rows).toMatchObject([{ id: report.id }]);
});
