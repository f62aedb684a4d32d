import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SECOND_MS } from '@domain/dates';
import { STALE_AFTER_MS } from '@domain/freshness';
import { ROLES } from '@domain/permissions';
import { connectRig, seedWells } from '../../cli/demo/wells';
import { startRig } from '../../rig';
import { openDatabase } from '../../server/db/open';
import { moveDatabase, using } from '../../server/services/backup';
import { listStored } from '../support/feed';
import { startPostgres } from '../support/postgres';
import { buildCommand, prepareDatabase, spawnServer } from '../support/serve';
import { operation, signIn, wellFields } from '../support/server';
import { connectAs } from '../support/socket';
import { waitUntil } from '../support/wait';

const HANDOVER_LIMIT_MS = 15 * SECOND_MS;
jest.setTimeout(120 * SECOND_MS);
beforeAll(buildCommand);

const opened = [];
const keep = (closable) => (opened.push(closable), closable);
afterEach(async () => {
  for (const closable of opened.splice(0).reverse()) await closable.close();
});

/** Two nodes on a database moved over from SQLite. The first owns the well; the operator is on the second. */
async function startFleet() {
  const dataDir = mkdtempSync(join(tmpdir(), 'drillops-fleet-'));
  keep({ close: () => rmSync(dataDir, { recursive: true }) });
  const postgres = keep(await startPostgres());
  const rig = keep(await startRig());
  const location = { databaseUrl: postgres.url };

  let well;
  const members = await prepareDatabase({ dataDir }, ROLES, async (ctx, prepared) => {
    const actors = Object.fromEntries(ROLES.map((role) => [role, prepared[role].actor]));
    const team = { orgId: actors.admin.orgId, actors };
    well = await seedWells(ctx, team);
    await connectRig(ctx, team, well, rig);
  });
  const db = await openDatabase(location);
  keep({ close: () => db.destroy() });
  await using(openDatabase({ dataDir }), (source) => moveDatabase(source, db));

  const owner = keep(await spawnServer(location));
  const other = keep(await spawnServer(location));
  const socket = await connectAs(other.url, await signIn(other.url, members.mpdOperator.email));
  keep({ close: () => socket.socket.terminate() });
  await socket.follow(well.id);

  /** Waits for a status that allows a command, and returns the message to send. */
  async function prepareCommand(setpointPsi) {
    socket.unread.length = 0;
    const { status } = await socket.next('chokeStatus', ({ status }) => status.plc && status.sbpPsi !== null);
    const previousPsi = status.plc.activePsi;
    return {
      type: 'choke',
      wellId: well.id,
      commandId: randomUUID(),
      setpointPsi,
      previousPsi,
      confirmations: ['reviewed'],
      stamp: status.stamp,
    };
  }

  function askOutcome(message) {
    socket.unread.length = 0;
    socket.send(message);
    const isOutcome = ({ type, commandId }) => commandId === message.commandId && type !== 'pending';
    return waitUntil(() => socket.unread.find(isOutcome));
  }

  async function expectUnbrokenReadings() {
    const since = Date.now();
    const readings = await waitUntil(async () => {
      const stored = await listStored(db, well.id);
      return (
        stored.at(-1)?.time > since &&
        stored.at(-1).time - stored[0].time === (stored.length - 1) * SECOND_MS &&
        stored
      );
    });
    expect(new Set(readings.slice(1).map(({ time }, index) => time - readings[index].time))).toEqual(
      new Set([SECOND_MS]),
    );
  }

  const listWrites = () => rig.plc.listWrites().map(({ setpointPsi }) => setpointPsi);
  return {
    postgres,
    rig,
    members,
    owner,
    other,
    socket,
    prepareCommand,
    askOutcome,
    listWrites,
    expectUnbrokenReadings,
  };
}

test.each(['SIGKILL', 'SIGSTOP'])(
  'after %s of its owner a well moves, with no reading lost and no command written twice',
  async (signal) => {
    const { owner, other, socket, prepareCommand, askOutcome, listWrites, expectUnbrokenReadings } =
      await startFleet();
    const first = await prepareCommand(330);
    expect(await askOutcome(first)).toMatchObject({ type: 'acked' });
    expect(other.readOutput()).not.toContain('Monitoring a well');

    const stranded = await prepareCommand(340);
    owner.child.kill(signal);
    socket.send(stranded);
    await waitUntil(
      () => other.readOutput().includes('Monitoring a well'),
      'the handover',
      HANDOVER_LIMIT_MS,
    );
    if (owner.child.kill('SIGCONT')) await waitUntil(() => owner.readOutput().includes('Gave a well up'));

    await askOutcome(first);
    expect(await askOutcome(stranded)).toMatchObject({ type: 'rejected' });
    expect(await askOutcome(await prepareCommand(350))).toMatchObject({ type: 'acked' });
    await expectUnbrokenReadings();
    expect(listWrites()).toEqual([330, 350]);
  },
);

test('an owner that wakes from a long freeze sends no false alert and no reading again', async () => {
  const { owner, socket } = await startFleet();
  await socket.next('readings');
  owner.child.kill('SIGSTOP');
  const frozenAt = Date.now();
  await socket.next('readings', ({ receivedAt }) => receivedAt > frozenAt + STALE_AFTER_MS);

  socket.unread.length = 0;
  const wokenAt = Date.now();
  owner.child.kill('SIGCONT');
  await waitUntil(() => owner.readOutput().includes('Gave a well up'));
  await socket.next('readings', ({ receivedAt }) => receivedAt > wokenAt + 3 * SECOND_MS);

  const listSent = (kind) => socket.unread.filter(({ type }) => type === kind).flatMap((sent) => sent[kind]);
  expect(listSent('alert')).toEqual([]);
  expect(listSent('readings').filter(({ time }) => time < wokenAt - 10 * SECOND_MS)).toEqual([]);
});

test('while PostgreSQL is down live data flows and writes are refused; its restart loses no acknowledged write', async () => {
  const { postgres, members, owner, other, expectUnbrokenReadings } = await startFleet();
  const admin = await signIn(owner.url, members.admin.email);
  const watcher = await connectAs(owner.url, admin);
  keep({ close: () => watcher.socket.terminate() });
  await watcher.follow('mesa-14-2h');
  const saved = [];
  for (let count = 0; count < 20; count++) saved.push((await admin.save('well', wellFields())).id);

  postgres.crash();
  const crashedAt = Date.now();
  const refused = await admin.http.post('/sync/push', { operations: [operation('well', wellFields())] });
  expect([refused.status, refused.data.code]).toEqual([503, 'storageUnavailable']);
  expect((await fetch(`${other.url}/ready`)).status).toBe(503);
  await watcher.next('readings', ({ receivedAt }) => receivedAt > crashedAt + 6 * SECOND_MS);

  postgres.start();
  await waitUntil(async () => (await fetch(`${owner.url}/ready`)).ok);
  expect((await admin.pull('well')).map(({ id }) => id)).toEqual(expect.arrayContaining(saved));
  await expectUnbrokenReadings();
});

test('a session ended on one node closes its socket on the other', async () => {
  const { members, owner, socket } = await startFleet();
  const admin = await signIn(owner.url, members.admin.email);
  const { status } = await admin.http.patch(`/api/team/members/${members.mpdOperator.actor.memberId}`, {
    isActive: false,
  });

  expect(status).toBeLessThan(300);
  expect(await socket.closed).toBeGreaterThan(4000);
});
