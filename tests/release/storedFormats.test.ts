import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { findProblems, pickFields } from '@domain/records/decide';
import { definitionOf, ENTITIES } from '@domain/records/registry';
import { findChanges, parseEvidence } from '@domain/safety/verify';
import { openLocalDatabase } from '@/services/database/open';
import { listNotApplied, listWaiting } from '@/services/records/outbox';
import { selectRecords } from '@/services/records/rows';
import { version } from '../../package.json';
import { DEFAULT_CONFIG } from '../../server/config';
import { sqliteFileIn } from '../../server/db/open';
import { checkSeal } from '../../server/services/safety/sealKey';
import { startServer } from '../../server/start';
import { loadReadings } from '../../src/services/feed/stored';
import { listStored } from '../support/feed';
import { signIn } from '../support/server';
import { locateDeviceDatabase } from '../support/sqlite';
import { openTablet } from '../support/tablet';
import { writeFixtures } from './writeFixtures';

// A folder for each release: a server and an engineer's tablet as it left them, and what they held.
// A new version's is written by the first run outside CI. Commit it, and never rewrite it.
const FIXTURES = join(__dirname, '../fixtures');
const RELEASES = [...new Set([...readdirSync(FIXTURES).filter((name) => /^\d/.test(name)), version])];

beforeAll(async () => {
  if (!process.env.CI && !existsSync(join(FIXTURES, version))) await writeFixtures(join(FIXTURES, version));
});

describe.each(RELEASES)('written by %s', (release) => {
  const read = (name) => readFileSync(join(FIXTURES, release, name));
  const unpack = (name) => gunzipSync(read(`${name}.gz`));
  let dataDir, held, server;

  beforeEach(async () => {
    held = JSON.parse(unpack('contents.json').toString());
    dataDir = mkdtempSync(join(tmpdir(), 'drillops-fixture-'));
    writeFileSync(sqliteFileIn(dataDir), unpack('server.sqlite'));
    server = await startServer({ ...DEFAULT_CONFIG, port: 0, dataDir, logLevel: 'silent' });
  });
  afterEach(async () => {
    await server.close();
    rmSync(dataDir, { recursive: true });
  });

  test('the server database opens whole', async () => {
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
    expect((await admin.http.get('/api/audit')).data.events).toEqual(
      expect.arrayContaining(held.server.audit),
    );
  });

  test('the device database opens whole, and its outbox still sends', async () => {
    writeFileSync(locateDeviceDatabase(`${release}.db`), unpack('device.sqlite'));
    const database = await openLocalDatabase(release);
    const records = (await Promise.all(ENTITIES.map((entity) => selectRecords(database, entity)))).flat();

    for (const record of held.device.records) expect(records).toContainEqual(expect.objectContaining(record));
    expect(await listWaiting(database)).toMatchObject(held.device.waiting);
    expect(await listNotApplied(database)).toMatchObject(held.device.notApplied);
    expect(await loadReadings(database, held.wellId, { from: 0, to: Number.MAX_SAFE_INTEGER })).toMatchObject(
      held.server.readings,
    );
    await database.close();

    const tablet = await openTablet(server.url, held.device.member, { name: release });
    const [newest] = await tablet.history();
    await tablet.close();
    expect(newest).toMatchObject({ pushed: held.device.waiting.length, conflicts: 0, result: 'ok' });
  });

  test('the evidence file verifies', () => {
    expect(findChanges(parseEvidence(read('meeting.evidence.json').toString()), checkSeal)).toEqual([]);
  });
});
