import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CLOSE_CODES, MAX_FOLLOWED_WELLS } from '@domain/protocol/live';
import { createReading } from '@domain/readings';
import { addTeam, operation, startTestServer, wellFields } from '../../tests/support/server';
import { connectAs, openSocket } from '../../tests/support/socket';
import { writeRecords } from '../services/records';

let server, engineer, well;
let clockShiftMs = 0;

beforeAll(async () => {
  server = await startTestServer({ now: () => Date.now() + clockShiftMs });
  engineer = await server.as('engineer');
});
beforeEach(async () => {
  clockShiftMs = 0;
  well = await engineer.save('well', wellFields());
});
afterAll(() => server.close());

function publish(readings, isHistory = false) {
  const event = { orgId: server.orgId, wellId: well.id, readings, isHistory, receivedAt: Date.now() };
  server.ctx.bus.publish('readings', event);
}

/** Everything sent to the client before this call has arrived once it resolves. */
async function drain(client) {
  client.socket.ping();
  await once(client.socket, 'pong');
}

describe('signing in', () => {
  test.each([
    ['a wrong token', { type: 'hello', token: 'not a token' }, CLOSE_CODES.unauthorized],
    ['a request before hello', { type: 'ping' }, CLOSE_CODES.unauthorized],
    ['JSON that is not an object', null, CLOSE_CODES.badMessage],
  ])('%s closes the socket', async (_, message, code) => {
    const client = await openSocket(server.url);
    client.send(message);
    expect(await client.closed).toBe(code);
    expect(client.unread).toEqual([]);
  });

  test("only the server's own pages may connect", async () => {
    await expect(openSocket(server.url, { origin: 'http://127.0.0.1:1' })).rejects.toThrow('403');
    const client = await openSocket(server.url, { origin: server.url });
    expect(client.socket.readyState).toBe(client.socket.OPEN);
  });

  test("ending a session closes that session's sockets only", async () => {
    const member = await server.as('crew', 'leaving');
    const client = await connectAs(server.url, member);
    server.ctx.bus.publish('revoked', { memberId: member.memberId, sessionId: randomUUID() });
    await client.follow(well.id);
    server.ctx.bus.publish('revoked', { memberId: member.memberId, sessionId: null });
    expect(await client.closed).toBe(CLOSE_CODES.unauthorized);
  });

  test('a socket closes when its token expires, unless it has shown a renewed one', async () => {
    const member = await server.as('crew', 'renewing');
    const [renewing, idle] = [await connectAs(server.url, member), await connectAs(server.url, member)];
    clockShiftMs = 14 * 60_000 + 10_000;
    await renewing.next('tokenExpiring');
    const { data } = await member.http.post('/auth/refresh', { refreshToken: member.tokens.refreshToken });
    renewing.send({ type: 'hello', token: data.accessToken });
    await renewing.follow(well.id);

    clockShiftMs = 16 * 60_000;
    idle.send({ type: 'ping' });
    expect(await idle.closed).toBe(CLOSE_CODES.unauthorized);
    expect((await renewing.follow(well.id)).wellId).toBe(well.id);
  });
});

describe('following a well', () => {
  test('a follower gets the latest values, then each live row until it unfollows', async () => {
    const client = await connectAs(server.url, await server.as('crew'));
    const time = Date.now();
    publish([createReading(well.id, time, { sbpPsi: 320 })]);
    const { feed, source } = await client.follow(well.id);
    expect(feed).toMatchObject({ rowTime: time, latest: { sbpPsi: { value: 320 } } });
    expect(source).toEqual({ isConnected: false, error: null });

    const reading = createReading(well.id, time + 1_000, { sbpPsi: 0 });
    publish([reading]);
    expect((await client.next('readings')).readings).toEqual([reading]);

    client.send({ type: 'unfollow', wellId: well.id });
    await drain(client);
    publish([createReading(well.id, time + 2_000)]);
    await drain(client);
    expect(client.unread.map(({ type }) => type)).not.toContain('readings');
  });

  test('backlog is announced, and never makes a feed fresh', async () => {
    const client = await connectAs(server.url, engineer);
    await client.follow(well.id);
    publish([createReading(well.id, Date.now(), { sbpPsi: 320 })], true);
    await client.next('backlog');
    expect((await client.follow(well.id)).feed.arrivedAt).toBeNull();
  });

  test("another organization's well is refused, and nothing of it is sent", async () => {
    const outsider = await connectAs(server.url, await (await addTeam(server, 'other.test')).as('admin'));
    outsider.send({ type: 'watchSummaries', isOn: true });
    publish([createReading(well.id, Date.now(), { sbpPsi: 320 })]);
    outsider.send({ type: 'follow', wellId: well.id });
    expect((await outsider.next('refused')).message).toMatch(/does not have this well/);
    outsider.send({ type: 'getHistory', wellId: well.id, from: 0, to: Date.now() });
    expect((await outsider.next('refused')).request).toBe('getHistory');
    expect((await outsider.next('summaries')).wells).toEqual([]);
  });

  test('an unknown, malformed or forbidden message is refused, and the socket stays open', async () => {
    const client = await connectAs(server.url, await server.as('crew'));
    client.send({ type: 'constructor' });
    expect((await client.next('refused')).message).toMatch(/does not know that message/);
    client.send({ type: 'follow', wellId: 7 });
    expect((await client.next('refused')).request).toBe('follow');
    client.send({ type: 'choke', wellId: well.id, commandId: 'c1', setpointPsi: 300 });
    expect(await client.next('rejected')).toMatchObject({
      commandId: 'c1',
      reason: expect.stringMatching(/Crew/),
    });
  });

  test('a tablet cannot follow more than the stated number of wells', async () => {
    const wells = Array.from({ length: MAX_FOLLOWED_WELLS }, () => wellFields());
    await engineer.push(...wells.map((fields) => operation('well', fields)));
    const client = await connectAs(server.url, engineer);
    for (const { id } of wells) await client.follow(id);
    client.send({ type: 'follow', wellId: well.id });
    expect((await client.next('refused')).message).toMatch(/at most 20 wells/);
  });

  test('a socket that stops reading is dropped, and the others miss nothing', async () => {
    const [stalled, healthy] = [await connectAs(server.url, engineer), await connectAs(server.url, engineer)];
    await stalled.follow(well.id);
    await healthy.follow(well.id);
    stalled.socket.pause();
    const batch = Array.from({ length: 1_000 }, (_, index) => createReading(well.id, index));
    const { clients } = server.app.websocketServer;
    const connected = clients.size;
    for (let sent = 0; clients.size === connected && sent < 500; sent++) {
      publish(batch);
      expect((await healthy.next('readings')).readings).toHaveLength(batch.length);
    }
    stalled.socket.resume();
    expect(await stalled.closed).toBe(1006);
  });

  test('the Well List gets depth and back pressure, and nothing else, as they change', async () => {
    const client = await connectAs(server.url, engineer);
    client.send({ type: 'watchSummaries', isOn: true });
    await client.next('summaries');
    publish([createReading(well.id, Date.now(), { depthFt: 11_246, sbpPsi: 320, sppPsi: 2_900 })]);
    const [{ wellId, feed }] = (await client.next('summaries')).wells;
    expect(wellId).toBe(well.id);
    expect(Object.keys(feed.latest)).toEqual(['depthFt', 'sbpPsi']);
  });
});

describe('limits, inputs and pauses', () => {
  function putPlan(revision, status, maxSurfacePsi) {
    const plan = planFields({ wellId: well.id, revision, status, maxSurfacePsi });
    return writeRecords(server.ctx, server.orgId, (batch) => batch.put('wellPlan', plan));
  }

  test('crew get the limits of the newest approved plan with the feed, and a notice to pull', async () => {
    await putPlan(1, 'approved', 650);
    await putPlan(3, 'submitted', 900);
    const client = await connectAs(server.url, await server.as('crew'));
    const { setup } = await client.follow(well.id);
    expect(setup.limits).toMatchObject({ revision: 1, maxSurfacePsi: 650 });
    expect(Object.keys(setup.limits).sort()).toEqual(['formations', 'maxSurfacePsi', 'revision', 'shoesFt']);

    await putPlan(2, 'approved', 500);
    expect((await client.next('setup')).setup.limits.maxSurfacePsi).toBe(500);
    expect(await client.next('changed')).toEqual({ type: 'changed' });
  });

  test('a pause needs the role, a reason and an end within a day, and is logged', async () => {
    const client = await connectAs(server.url, engineer);
    await client.follow(well.id);
    const pause = {
      id: `pause:${well.id}`,
      wellId: well.id,
      reason: 'Rig move',
      until: Date.now() + 3_600_000,
      pausedBy: 'x',
    };
    const statusOf = async (member, change) =>
      (await member.push(operation('monitoringPause', { ...pause, ...change })))[0].status;
    expect(await statusOf(await server.as('hse'), {})).toBe('forbidden');
    expect(await statusOf(engineer, { reason: ' ' })).toBe('invalid');
    expect(await statusOf(engineer, { until: Date.now() + 25 * 3_600_000 })).toBe('invalid');
    expect(await statusOf(engineer, {})).toBe('applied');

    expect((await client.next('setup')).setup.pause).toMatchObject({
      reason: 'Rig move',
      pausedBy: engineer.memberId,
    });
    const logged = await server.ctx.db
      .selectFrom('audit')
      .select('detail')
      .where('action', '=', 'monitoring.paused')
      .execute();
    expect(logged).toEqual([{ detail: expect.stringContaining('Rig move') }]);
  });

  test('typed friction needs its pump rate', async () => {
    const inputs = {
      id: `inputs:${well.id}`,
      wellId: well.id,
      mudWeightPpg: 10,
      tvdFt: null,
      frictionPsi: 400,
    };
    const [refused] = await engineer.push(operation('wellInputs', { ...inputs, frictionFlowGpm: null }));
    expect(refused.message).toMatch(/pump rate/);
    await engineer.save('wellInputs', { ...inputs, frictionFlowGpm: 500 });
    const { setup } = await (await connectAs(server.url, engineer)).follow(well.id);
    expect(setup.inputs).toMatchObject({ mudWeightPpg: 10, frictionPsi: 400, frictionFlowGpm: 500 });
  });
});

function planFields(fields) {
  const formations = [{ name: 'Shale', topFt: 0, porePpg: 9, fracPpg: 14 }];
  const rest = { casings: [], mudProgram: [], aiEstimate: null, authorIds: [], approverId: null };
  return { id: randomUUID(), formations, decisionComment: '', ...rest, ...fields };
}
