import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createReading } from '@domain/readings';
import { addWellWithStore } from './feed';
import { waitUntil } from './wait';
import { operation, startTestServer } from './server';
import { listRecords } from '../../server/db/records';

export const STEADY = { flowInGpm: 500, flowOutGpm: 500, sppPsi: 2900, sbpPsi: 320 };
export const KICK = { flowOutGpm: 545 };
const cleanups = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** A watched well on a server whose clock the test moves. Its store stays empty; rows go straight to the bus. */
export async function openWell(config = {}) {
  let time = Date.now();
  const start = () => startTestServer({ now: () => time, ...config });
  const server = await start();
  const { wellId, store, connect, engineer, path } = await addWellWithStore(server);
  const { orgId } = server;
  let node = server;
  cleanups.push(store.close, () => node.close());
  await connect();

  const publish = (readings, isHistory = false) =>
    node.ctx.bus.publish('readings', { orgId, wellId, readings, isHistory, receivedAt: time });

  async function awaitWatcher() {
    let isWatched = false;
    const stop = node.ctx.bus.subscribe('detection', () => (isWatched = true));
    await waitUntil(() => (publish([]), isWatched), 'the watcher');
    stop();
  }
  await awaitWatcher();

  const listAlerts = () => listRecords(node.ctx.db, orgId, 'alert', { wellId });
  return {
    server,
    wellId,
    engineer,
    feedPath: path,
    publish,
    listAlerts,
    now: () => time,
    wait: (seconds) => (time += seconds * 1000),
    feed(seconds, values = {}) {
      return Array.from({ length: seconds / 5 }, () => {
        const reading = createReading(wellId, (time += 5000), { ...STEADY, ...values });
        publish([reading]);
        return reading;
      });
    },
    async alert(rule, matches = () => true) {
      const find = async () => (await listAlerts()).find((alert) => alert.rule === rule && matches(alert));
      await waitUntil(find, `a ${rule} alert`);
      return find();
    },
    ack: ({ id, sounding }) =>
      operation('alertAck', { id: randomUUID(), wellId, alertId: id, sounding, memberId: 'anyone', time }),
    async restart() {
      await node.close();
      node = await start();
      await awaitWatcher();
    },
  };
}

/** The same, with its data on disk so that `restart` keeps it. */
export function openStoredWell() {
  const dataDir = mkdtempSync(join(tmpdir(), 'alerts-'));
  cleanups.push(() => rmSync(dataDir, { recursive: true }));
  return openWell({ dataDir });
}
