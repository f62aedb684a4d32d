import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '@domain/random';
import { buildCommand, prepareDatabase, spawnServer } from '../support/serve';
import { createTestDatabase, operation, signIn, wellFields } from '../support/server';

const KILLS = 30;

test('killing the server 30 times in mid-push loses no acknowledged operation', async () => {
  buildCommand();
  const location = {
    dataDir: mkdtempSync(join(tmpdir(), 'drillops-kill-')),
    databaseUrl: await createTestDatabase(),
  };
  const { admin } = await prepareDatabase(location, ['admin']);
  const random = createRandom(7);
  const acknowledged = [];
  const newBatch = () => Array.from({ length: 50 }, () => operation('well', wellFields()));
  let batch = newBatch();

  /** As a tablet does, it sends the same batch until that is answered. */
  async function pushBatch(client) {
    const results = await client.push(...batch);
    acknowledged.push(...results.map(({ row }) => row.id));
    batch = newBatch();
  }

  let server;
  try {
    for (let kill = 0; kill < KILLS; kill++) {
      server = await spawnServer(location);
      const client = await signIn(server.url, admin.email);
      await pushBatch(client);
      const pushing = (async () => {
        for (;;) await pushBatch(client);
      })().catch((error) => error);
      await sleep(random() * 60);
      await server.kill();
      expect((await pushing).message).toMatch(/ECONN|socket hang up|abort|EPIPE|end of file/);
    }

    server = await spawnServer(location);
    const client = await signIn(server.url, admin.email);
    await pushBatch(client);
    const wells = await client.pull('well');
    expect(wells.map(({ id }) => id)).toEqual(acknowledged);
    expect(wells.every(({ version }) => version === 1)).toBe(true);
    expect(await server.kill('SIGTERM')).toBe(0);
  } finally {
    await server?.kill();
    rmSync(location.dataDir, { recursive: true });
  }
}, 300_000);
