import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { findProblems, pickFields } from '@domain/records/decide';
import { definitionOf, ENTITIES } from '@domain/records/registry';
import { openLocalDatabase } from '@/services/database/open';
import { listNotApplied, listWaiting } from '@/services/records/outbox';
import { selectRecords } from '@/services/records/rows';
import { DEFAULT_CONFIG } from '../../server/config';
import { sqliteFileIn } from '../../server/db/open';
import { startServer } from '../../server/start';
import { loadReadings } from '../../src/services/feed/stored';
import { listStored } from '../support/feed';
import { signIn } from '../support/server';
import { locateDeviceDatabase } from '../support/sqlite';
import { openTablet } from '../support/tablet';

// A server and an engineer's tablet as release 0.1.0 left them, and what they held. Never rewrite these files.
const unpack = (name) => gunzipSync(readFileSync(join(__dirname, '../fixtures/0.1.0', `${name}.gz`)));
const held = JSON.parse(unpack('contents.json').toString());

let dataDir;
let server;
beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'drillops-fixture-'));
  writeFileSync(sqliteFileIn(dataDir), unpack('server.sqlite'));
  server = await startServer({ ...DEFAULT_CONFIG, port: 0, dataDir, logLevel: 'silent' });
});
afterEach(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});

test('the server database of 0.1.0 opens whole', async () => {
  const admin = await signIn(server.url, 'admin@rig.test');
  const rows = await admin.pull();

  for (const { entity, record } of held.server.rows) {
    const opened = rows.find((row) => row.entity === entity && row.id === record.id).record;
    expect(opened).toMatchObject(record);
    expect(findProblems(definitionOf(entity).schema, pickFields(entity, opened))).toEqual([]);
  }
  expect(await listStored(server.ctx.db, held.wellId)).toMatchObject(held.server.readings);
  expect((await admin.http.get(`/api/wells/${held.wellId}/feed`)).data).toMatchObject(held.server.feed);
  expect((await admin.http.get(`/api/wells/${held.wellId}/plc`)).data).toMatchObject(held.server.plc);
  expect((await admin.http.get('/api/audit')).data.events).toEqual(expect.arrayContaining(held.server.audit));
});

test('the device database of 0.1.0 opens whole, and its outbox still sends', async () => {
  writeFileSync(locateDeviceDatabase('released.db'), unpack('device.sqlite'));
  const database = await openLocalDatabase('released');
  const records = (await Promise.all(ENTITIES.map((entity) => selectRecords(database, entity)))).flat();

  for (const record of held.device.records) expect(records).toContainEqual(expect.objectContaining(record));
  expect(await listWaiting(database)).toMatchObject(held.device.waiting);
  expect(await listNotApplied(database)).toMatchObject(held.device.notApplied);
  expect(await loadReadings(database, held.wellId, { from: 0, to: Number.MAX_SAFE_INTEGER })).toMatchObject(
    held.server.readings,
  );
  await database.close();

  const tablet = await openTablet(server.url, held.device.member, { name: 'released' });
  const [newest] = await tablet.history();
  await tablet.close();
  expect(newest).toMatchObject({ pushed: held.device.waiting.length, conflicts: 0, result: 'ok' });
});
