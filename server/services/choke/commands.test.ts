import { sql } from 'kysely';
import { createReading } from '@domain/readings';
import { startChokeScene, until } from '../../../tests/support/choke';
import { operation } from '../../../tests/support/server';
import { connectAs } from '../../../tests/support/socket';
import { storeReadings } from '../../db/readings';
import { listRecords } from '../../db/records';

let scene;
const written = () => scene.plc.listWrites().map(({ setpointPsi }) => setpointPsi);
const send = (psi, overrides) => scene.send(scene.day, scene.request(psi, overrides));
const logged = (matches) =>
  until(async () => (await listRecords(scene.ctx.db, scene.team.orgId, 'chokeCommand')).find(matches));
const rejected = (reason) =>
  expect.objectContaining({ type: 'rejected', reason: expect.stringMatching(reason) });

afterEach(() => scene.close());

test('a setpoint from the socket is written once, acked, logged and followed until it is reached', async () => {
  scene = await startChokeScene();
  const tablet = await connectAs(scene.team.url, scene.day);
  await tablet.follow(scene.wellId);
  const { status } = await tablet.next('chokeStatus');
  const request = scene.request(420, { stamp: status.stamp });
  tablet.send(request);
  tablet.send(request);
  await tablet.next('acked');
  expect(await scene.send(scene.day, { ...request, setpointPsi: 100 })).toMatchObject({ type: 'acked' });
  expect(written()).toEqual([420]);

  scene.feed({ sbpPsi: 380 });
  expect(scene.look().lastCommand.reachedAt).toBeNull();
  scene.feed({ sbpPsi: 415 });
  const entry = await logged(({ reachedAt }) => reachedAt);
  expect(entry).toMatchObject({ state: 'acked', previousPsi: 320, plcPsi: 420, sentBy: scene.day.memberId });
  const [edit] = await scene.day.push(operation('chokeCommand', { ...entry, setpointPsi: 1 }));
  expect(edit.status).not.toBe('applied');
});

test('the socket rejects other roles, unnamed operators and malformed commands', async () => {
  scene = await startChokeScene();
  const cases = [
    [scene.engineer, {}, /role/],
    [await scene.team.as('mpdOperator', 'Relief'), {}, /named operators/],
    [scene.day, { setpointPsi: '400' }, /must be a number/],
    [scene.day, { stamp: undefined }, /stamp/],
  ];
  for (const [member, overrides, reason] of cases) {
    const tablet = await connectAs(scene.team.url, member);
    await tablet.follow(scene.wellId);
    tablet.send(scene.request(400, overrides));
    expect(await tablet.next('rejected')).toEqual(rejected(reason));
  }
  expect(written()).toEqual([]);
});

test('the server checks range, old value, age and confirmations for itself', async () => {
  scene = await startChokeScene();
  expect(await send(650.1)).toEqual(rejected(/maximum of 650/));
  expect(await send(-1)).toEqual(rejected(/between 0/));
  expect(await send(320)).toEqual(rejected(/already 320/));
  expect(await send(400, { previousPsi: 300 })).toEqual(rejected(/changed from 300 to 320/));
  expect(await send(400, { confirmations: [] })).toEqual(rejected(/not confirmed/));
  expect(await send(400, { stamp: 'made-up' })).toEqual(rejected(/too long/));
  expect(await send(521)).toEqual(rejected(/change of 201 psi/));
  expect(await send(630, { confirmations: ['reviewed', 'largeChange'] })).toEqual(rejected(/fracture/));
  const old = scene.request(400);
  scene.jump(7_000);
  expect(await scene.send(scene.day, old)).toEqual(rejected(/too long/));
  expect(written()).toEqual([]);

  expect(await send(520)).toMatchObject({ type: 'acked' });
  expect(await send(521)).toEqual(rejected(/add up to 201 psi/));
  scene.jump(60_000);
  scene.feed();
  expect(await send(521)).toMatchObject({ type: 'acked' });
});

test('each reason to disable the panel also refuses a command', async () => {
  scene = await startChokeScene({ hasPlan: false });
  const { wellId, day, team } = scene;
  expect(await send(400)).toEqual(rejected(/no approved plan/));
  await scene.approvePlan(650);

  scene.jump(70_000);
  expect(await send(400)).toEqual(rejected(/stale/));
  scene.feed({}, 65_000);
  expect(await send(400)).toEqual(rejected(/delayed/));
  scene.jump(31_000);
  scene.feed({ sbpPsi: null });
  expect(await send(400)).toEqual(rejected(/no fresh back pressure/));
  scene.feed();

  const pause = { id: `pause:${wellId}`, wellId, reason: 'Tripping', pausedBy: day.memberId };
  await scene.put('monitoringPause', { ...pause, until: scene.now() + 60_000 });
  expect(await send(400)).toEqual(rejected(/paused/));
  await scene.put('monitoringPause', { ...pause, until: 0 });

  await scene.change('organization', team.orgId, { lapsedAt: scene.now() });
  expect(await send(400)).toEqual(rejected(/lapsed. Use the rig's HMI/));
  await scene.change('organization', team.orgId, { lapsedAt: null });

  await scene.engineer.http.delete(`/api/wells/${wellId}/plc/arm`);
  expect(await send(400)).toEqual(rejected(/not armed/));
  expect(written()).toEqual([]);
});

test("the rig's own panel wins, even when it acts after the last poll", async () => {
  scene = await startChokeScene();
  const request = scene.request(400);
  scene.plc.setPanelSetpoint(250);
  expect(await scene.send(scene.day, request)).toEqual(rejected(/changed from 320 to 250/));
  scene.plc.setLocal(true);
  expect(await send(300)).toEqual(rejected(/local mode/));
  expect(written()).toEqual([]);
});

test('a refusal by the PLC is told apart from the code that an earlier one left', async () => {
  scene = await startChokeScene();
  scene.plc.setBehaviour('refuse');
  expect(await send(400)).toEqual(rejected(/code 3/));
  expect(await send(410)).toEqual(rejected(/code 3/));
  scene.plc.setBehaviour('apply');
  const answer = send(420);
  // Looking at every turn of the event loop catches the moment between the write and the next read.
  const isSettled = ({ lastCommand }) => lastCommand.setpointPsi === 420 && lastCommand.state !== 'pending';
  while (!isSettled(scene.look())) await new Promise(setImmediate);
  expect(await answer).toMatchObject({ type: 'acked' });
});

test('with no ack it blocks other commands, times out, and keeps a late answer beside that', async () => {
  scene = await startChokeScene({ lateAckMs: 600_000 });
  scene.plc.setBehaviour('late');
  const answer = send(400);
  await until(() => written().length);
  expect(await send(410)).toEqual(rejected(/Another command/));
  scene.jump(10_000);
  expect(await answer).toMatchObject({ type: 'timedOut' });

  scene.plc.setPanelSetpoint(400);
  const entry = await logged(({ lateAnswer }) => lateAnswer);
  expect(entry).toMatchObject({ state: 'timedOut', plcPsi: 320, lateAnswer: { answer: 'applied' } });
  expect(written()).toEqual([400]);
});

test('a write whose reply is lost is not sent again, and the read-back decides', async () => {
  scene = await startChokeScene();
  scene.plc.setBehaviour('loseReply');
  expect(await send(400)).toMatchObject({ type: 'acked' });
  expect(written()).toEqual([400]);
});

test('nothing is written after a restart, and control survives it', async () => {
  scene = await startChokeScene();
  scene.plc.setBehaviour('withhold');
  const [first, held] = [scene.request(400), scene.request(410)];
  scene.deliver(scene.day, first);
  await until(() => written().length);
  await scene.restart();
  scene.plc.setBehaviour('apply');

  expect(await scene.send(scene.day, held)).toEqual(rejected(/too long/));
  scene.jump(10_000);
  expect(await scene.send(scene.day, first)).toMatchObject({ type: 'timedOut' });
  expect(scene.look().control.name).toBe('Day');
  expect(written()).toEqual([400]);
});

test('a database that refuses the claim means no write, and the refusal is logged once it is back', async () => {
  scene = await startChokeScene();
  await sql`alter table audit rename to audit_away`.execute(scene.ctx.db);
  const request = scene.request(400);
  expect(await scene.send(scene.day, request)).toEqual(rejected(/could not log/));
  await sql`alter table audit_away rename to audit`.execute(scene.ctx.db);

  expect(await scene.send(scene.day, request)).toEqual(rejected(/could not log/));
  expect(await logged(({ id }) => id === request.commandId)).toMatchObject({ state: 'rejected' });
  expect(written()).toEqual([]);
});

test('a node that cannot prove that it owns a command neither writes it nor answers for it', async () => {
  scene = await startChokeScene();
  const { db } = scene.ctx;
  await sql`alter table records rename to records_away`.execute(db);
  const foreign = scene.request(400, { stamp: 'from-another-node' });
  scene.deliver(scene.day, foreign);
  // A change of control takes its turn after the command, so its refusal shows that the command is over.
  scene.deliver(scene.day, scene.controlRequest('take'));
  await until(() => scene.notices.find(({ type }) => type === 'controlRefused'));
  await sql`alter table records_away rename to records`.execute(db);

  const orphan = scene.request(420);
  await sql`update leases set token = token + 1`.execute(db);
  scene.deliver(scene.day, orphan);
  await scene.stop();
  const ids = [foreign.commandId, orphan.commandId];
  expect(scene.notices.filter(({ commandId }) => ids.includes(commandId))).toEqual([]);
  expect(written()).toEqual([]);
});

test('a lease that ran out during a stall, and that nobody took, still carries a command', async () => {
  scene = await startChokeScene();
  await sql`update leases set "expiresAt" = 1`.execute(scene.ctx.db);
  expect(await send(400)).toMatchObject({ type: 'acked' });
  expect(written()).toEqual([400]);
});

test('control is taken by the first command, taken over explicitly, and lapses after a minute away', async () => {
  scene = await startChokeScene();
  const { day, night } = scene;
  await send(340);
  expect(await scene.send(night, scene.request(360))).toEqual(rejected(/Day has control/));
  scene.deliver(night, scene.controlRequest('take'));
  await until(() => scene.notices.find(({ type }) => type === 'controlRefused'));

  scene.deliver(night, scene.controlRequest('takeOver'));
  const told = await until(() => scene.notices.find(({ type }) => type === 'controlTaken'));
  expect(told).toMatchObject({ memberId: day.memberId, by: { name: 'Night' } });
  expect(await send(360)).toEqual(rejected(/Night has control/));

  scene.jump(40_000);
  (await connectAs(scene.team.url, night)).socket.close();
  scene.jump(40_000);
  expect(scene.look().control.name).toBe('Night');
  await until(() => (scene.jump(30_000), scene.look().control === null));
  expect(written()).toEqual([340]);
});

test('a row measured before a command does not show that its pressure was reached', async () => {
  scene = await startChokeScene();
  scene.jump(20_000);
  await send(420);
  scene.feed({ sbpPsi: 420 }, 15_000);
  expect(scene.look()).toMatchObject({ sbpPsi: 420, lastCommand: { state: 'acked', reachedAt: null } });
});

test('the window is checked after a restart, on a mud weight and depth that come rarely', async () => {
  scene = await startChokeScene();
  const time = scene.now() - 600_000;
  await storeReadings(scene.ctx.db, [createReading(scene.wellId, time, { mudWeightPpg: 10, tvdFt: 10_000 })]);
  const { feed } = scene;
  scene.feed = () => feed({ mudWeightPpg: null, tvdFt: null });
  await scene.restart();

  expect(scene.look().bottomhole).toMatchObject({ staleFrom: time });
  expect(await send(630, { confirmations: ['reviewed', 'largeChange'] })).toEqual(rejected(/fracture/));
});
