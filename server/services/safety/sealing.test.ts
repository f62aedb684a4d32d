import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addPeople, signRevision } from '@domain/safety/actions';
import { findChanges } from '@domain/safety/verify';
import {
  assembleWrites,
  findWrite,
  guest,
  holdMeeting,
  makeInk,
  momentOf,
  pushWrites,
} from '../../../tests/support/safety';
import { addTeam, operation, signIn, startTestServer, wellFields } from '../../../tests/support/server';
import { waitUntil } from '../../../tests/support/wait';
import { openContext, startServer } from '../../start';
import { pushOperations } from '../sync/push';
import { startSealing } from './sealing';
import { checkSeal } from './sealKey';

const closers = [];
afterEach(async () => {
  for (const close of closers.splice(0).reverse()) await close();
});

async function setUp(config) {
  const server = await startTestServer(config);
  closers.push(server.close);
  const admin = await server.as('admin');
  const well = await admin.save('well', wellFields());
  const hold = (firstInk) =>
    holdMeeting({
      wellId: well.id,
      people: [guest('Driller'), guest('Cementer')],
      moment: momentOf(admin),
      inkOf: (index) => makeInk(firstInk + index),
    });
  return { server, admin, well, hold };
}

const evidencePath = (writes) => `/api/safety/${findWrite(writes, 'safetyDoc').id}/evidence`;

function waitForEvidence(client, writes, signatureCount = 2) {
  return waitUntil(async () => {
    const { data } = await client.http.get(evidencePath(writes));
    return data.signatures?.length === signatureCount && data;
  });
}

test('a finished meeting is sealed, and again after a late arrival, but a draft is not', async () => {
  const { admin, hold } = await setUp();
  const [unsaved, saved] = [hold(0).slice(0, -1), hold(2)];
  await pushWrites(admin, [...unsaved, ...saved]);
  const first = await waitForEvidence(admin, saved);
  expect((await admin.http.get(evidencePath(unsaved))).status).toBe(404);

  const { doc, current } = assembleWrites(saved);
  const late = guest('Floorhand');
  await pushWrites(admin, addPeople(doc, [late], momentOf(admin)));
  expect((await admin.http.get(evidencePath(saved))).data).toEqual(first);
  await pushWrites(admin, signRevision(current, late, makeInk(4), momentOf(admin)));
  const second = await waitForEvidence(admin, saved, 3);
  expect([first, second].map((evidence) => findChanges(evidence, checkSeal))).toEqual([[], []]);
});

test('renaming the well does not break a seal', async () => {
  const { admin, well, hold } = await setUp();
  const writes = hold(0);
  await pushWrites(admin, writes);
  const sealed = await waitForEvidence(admin, writes);
  await admin.save('well', { ...well, name: 'Renamed' });
  expect((await admin.http.get(evidencePath(writes))).data).toEqual(sealed);
});

test('evidence is closed to crew and to other organizations', async () => {
  const { server, admin, hold } = await setUp();
  const writes = hold(0);
  await pushWrites(admin, writes);
  await waitForEvidence(admin, writes);
  const readers = [await server.as('crew'), await (await addTeam(server, 'other.test')).as('admin')];
  const replies = await Promise.all(readers.map(({ http }) => http.get(evidencePath(writes))));
  expect(replies.map(({ status }) => status)).toEqual([403, 404]);
});

test('two nodes make one seal between them', async () => {
  const { server, admin, hold } = await setUp();
  const stopSecond = await startSealing(server.ctx);
  closers.push(stopSecond);
  const writes = hold(0);
  await pushWrites(admin, writes);
  await waitForEvidence(admin, writes);
  await stopSecond();
  expect(await admin.pull('safetySeal')).toHaveLength(1);
});

test('what was finished but not sealed before a restart is sealed after it, with the same key', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'drillops-sealing-'));
  closers.push(() => rmSync(dataDir, { recursive: true }));
  const { server, admin, hold } = await setUp({ dataDir });
  const [before, missed] = [hold(0), hold(2)];
  await pushWrites(admin, before);
  const { seal } = await waitForEvidence(admin, before);
  await server.close();

  const ctx = await openContext(server.ctx.config);
  await pushOperations(
    ctx,
    admin.actor,
    missed.map(({ entity, record }) => operation(entity, record)),
  );
  await ctx.close();

  const restarted = await startServer(server.ctx.config);
  closers.push(restarted.close);
  const client = await signIn(restarted.url, admin.email);
  expect((await waitForEvidence(client, missed)).seal.publicKey).toBe(seal.publicKey);
  expect(await client.pull('safetySeal')).toHaveLength(2);
});
