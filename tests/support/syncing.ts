import { randomUUID } from 'node:crypto';
import { makeReport } from './costs';
import { startTestServer, wellFields } from './server';
import { openTablet } from './tablet';

/** Gives each test of a file a server with one well, and closes whatever the test opened. */
export function useSyncScene(configure = () => ({})) {
  const opened = [];
  const scene = {
    keep: (closable) => (opened.push(closable), closable),
    tablet: async (role = 'engineer', options) =>
      scene.keep(await openTablet(scene.server.url, await scene.server.as(role), options)),
    report: (day, mud = 100, fields = {}) =>
      makeReport(day, [0, 100], { mud }, { id: randomUUID(), wellId: scene.well.id, ...fields }),
  };

  beforeEach(async () => {
    scene.server = scene.keep(await startTestServer(configure()));
    scene.office = await scene.server.as('admin');
    scene.well = await scene.office.save('well', wellFields());
  });
  afterEach(async () => {
    for (const closable of opened.splice(0).reverse()) await closable.close();
  });
  return scene;
}

export function withMud(report, mud) {
  return { ...report, amounts: { ...report.amounts, mud } };
}

export const onPush =
  (fault) =>
  ({ path }) =>
    path === '/sync/push' ? fault : undefined;
