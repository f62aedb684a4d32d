import axios from 'axios';
import { feedSchemas } from '@domain/protocol/feeds';
import { toPlcSettings } from '../../../cli/rig';
import { startRig } from '../../../rig';
import { buildApp } from '../../../server/app';
import { holdMeeting, guest, momentOf, pushWrites } from '../../support/safety';
import { addTeam, PASSWORD, signIn, startTestServer } from '../../support/server';
import { waitUntil } from '../../support/wait';
import {
  ADMIN,
  ADMIN_AND_ENGINEER,
  ALL_BUT_CREW,
  EVERYONE,
  findRolesThat,
  NOBODY,
  OPERATOR,
} from './expectations';
import { makeWorld, storeWorld } from './world';

/** These answer without a session. Each has another key, such as a password, a code or a first message. */
const OPEN_ROUTES = [
  'GET /health',
  'GET /ready',
  'GET /metrics',
  'GET /api/openapi.json',
  'GET /socket',
  'GET /auth/status',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/setup',
  'POST /auth/link',
  'POST /auth/accept',
  'POST /auth/reset',
];

let server;
let outsiders;
let rig;
let ours;

const WELL = '/api/wells/:wellId';
const feedPart = (schema) => () => feedSchemas[schema].cast(rig.store.feed, { stripUnknown: true });
const plcSettings = () => toPlcSettings(rig.plc);

/** Run in this order. `id` fills the path's parameter, which is otherwise the well. */
const ROUTES = {
  'POST /auth/password': { roles: EVERYONE, body: () => ({ currentPassword: PASSWORD, password: PASSWORD }) },
  'POST /auth/extend': { roles: EVERYONE, body: () => ({ password: PASSWORD }) },
  'POST /auth/logout': { roles: EVERYONE, isOnNewDevice: true },
  'POST /sync/push': { roles: EVERYONE, body: () => ({ operations: [] }) },
  'GET /sync/pull': { roles: EVERYONE },
  'GET /sync/pull/:entity/:id': { roles: EVERYONE },
  'POST /sync/logs': { roles: EVERYONE, body: () => ({ logs: [] }) },
  'GET /sync/logs': { roles: EVERYONE },
  'GET /api/team': { roles: ADMIN },
  'POST /api/team/invites': { roles: ADMIN, body: () => ({ email: 'new@rig.test', role: 'crew' }) },
  'DELETE /api/team/invites/:id': { roles: ADMIN, id: () => ours.inviteId },
  'POST /api/team/members/:id/reset': { roles: ADMIN, id: () => ours.memberId },
  'DELETE /api/team/devices/:id': { roles: ADMIN, id: () => ours.deviceId },
  'PATCH /api/team/members/:id': { roles: ADMIN, id: () => ours.memberId, body: () => ({ role: 'hse' }) },
  'POST /api/team/review': { roles: ADMIN },
  'PUT /api/subscription': { roles: ADMIN, body: () => ({ tier: 'team', isLapsed: false }) },
  'GET /api/audit': { roles: ADMIN },
  'GET /api/audit.csv': { roles: ADMIN },
  'GET /api/safety/:docId/evidence': { roles: ALL_BUT_CREW, id: () => ours.docId },
  'GET /api/alerts/:alertId/explanation': { roles: EVERYONE, id: () => ours.alertId },
  'POST /wells/:id/estimate': { roles: ALL_BUT_CREW, mayLackData: true },
  'GET /api/progress': { roles: EVERYONE },
  [`GET ${WELL}/forecast`]: { roles: ALL_BUT_CREW },
  [`GET ${WELL}/readings.csv`]: {
    roles: EVERYONE,
    query: () => ({ from: Date.now() - 1000, to: Date.now() }),
  },
  [`PUT ${WELL}/flow-adjustment`]: { roles: OPERATOR, body: () => ({ auxFlowGpm: 0, meterZeroGpm: 0 }) },
  [`POST ${WELL}/flow-baseline`]: { roles: OPERATOR, mayLackData: true },
  [`POST ${WELL}/feed/test`]: { roles: ADMIN_AND_ENGINEER, body: feedPart('login') },
  [`POST ${WELL}/feed/wellbores`]: { roles: ADMIN_AND_ENGINEER, body: feedPart('well') },
  [`POST ${WELL}/feed/logs`]: { roles: ADMIN_AND_ENGINEER, body: feedPart('wellbore') },
  [`POST ${WELL}/feed/preview`]: { roles: ADMIN_AND_ENGINEER, body: feedPart('log') },
  [`PUT ${WELL}/feed`]: { roles: ADMIN_AND_ENGINEER, body: () => rig.store.feed },
  [`GET ${WELL}/feed`]: { roles: ADMIN_AND_ENGINEER },
  [`DELETE ${WELL}/feed`]: { roles: ADMIN_AND_ENGINEER },
  [`POST ${WELL}/plc/test`]: { roles: ADMIN_AND_ENGINEER, body: plcSettings },
  [`PUT ${WELL}/plc`]: { roles: ADMIN_AND_ENGINEER, body: plcSettings },
  [`GET ${WELL}/plc`]: { roles: ADMIN_AND_ENGINEER },
  [`POST ${WELL}/plc/arm`]: { roles: ADMIN_AND_ENGINEER, body: describeArming },
  [`DELETE ${WELL}/plc/arm`]: { roles: ADMIN_AND_ENGINEER },
  [`DELETE ${WELL}/plc`]: { roles: ADMIN_AND_ENGINEER, prepare: savePlc },
};

async function savePlc() {
  await (await server.as('admin')).http.put(`/api/wells/${ours.wellId}/plc`, plcSettings());
}

async function describeArming() {
  const { revision } = await server.ctx.db.selectFrom('plcs').select('revision').executeTakeFirstOrThrow();
  const { memberId } = await server.as('mpdOperator');
  return { operatorIds: [memberId], panelPsi: rig.plc.getState().activePsi, revision };
}

beforeAll(async () => {
  [server, rig] = await Promise.all([startTestServer(), startRig({ historyMs: 10_000 })]);
  outsiders = await addTeam(server, 'elsewhere.test');
  await Promise.all(EVERYONE.flatMap((role) => [server.as(role), outsiders.as(role)]));

  const [admin, { memberId }] = await Promise.all([server.as('admin'), server.as('crew', 'bystander')]);
  const { well, alert, dailyCost } = makeWorld(admin);
  await storeWorld(server, { well, alert, dailyCost }, admin);
  await pushWrites(
    admin,
    holdMeeting({ wellId: well.id, people: [guest('Driller')], moment: momentOf(admin) }),
  );
  const { docId } = await waitUntil(async () => (await admin.pull('safetySeal'))[0]);
  await admin.http.post('/api/team/invites', { email: 'pending@rig.test', role: 'crew' });
  const { invites, devices } = (await admin.http.get('/api/team')).data;
  const deviceId = devices.find((device) => device.memberId === memberId).id;
  ours = { wellId: well.id, alertId: alert.id, docId, memberId, inviteId: invites[0].id, deviceId };
});
afterAll(async () => {
  await server.close();
  await rig.close();
});

/** Fastify prints its routes as a tree, four columns to a level. */
function listRoutes(app) {
  const parts = [];
  return app
    .printRoutes({ commonPrefix: false })
    .trimEnd()
    .split('\n')
    .flatMap((line) => {
      const [, indent, part, methods = ''] = /^(.*)── (\S+)(?: \((.*)\))?$/.exec(line);
      parts.splice((indent.length - 1) / 4, Infinity, part);
      return methods
        .split(', ')
        .flatMap((method) => (method && method !== 'HEAD' ? [`${method} ${parts.join('')}`] : []));
    });
}

test('every route has its expectations here', () => {
  expect(listRoutes(server.app).sort()).toEqual([...OPEN_ROUTES, ...Object.keys(ROUTES)].sort());
});

test.each(Object.entries(ROUTES))(
  '%s',
  async (route, { roles, id, body, query, prepare, isOnNewDevice, mayLackData }) => {
    const [method, pattern] = route.split(' ');
    const url = pattern.replace(':entity', 'well').replace(/:\w+/, id?.() ?? ours.wellId);
    const send = async (http) =>
      http.request({
        method,
        url,
        params: query?.(),
        data: method === 'GET' ? undefined : ((await body?.()) ?? {}),
      });
    const sendAs = async (member) =>
      send((isOnNewDevice ? await signIn(server.url, member.email) : member).http);

    const signedOut = await send(axios.create({ baseURL: server.url, proxy: false, validateStatus: null }));
    expect(signedOut.status).toBe(401);

    const intruders = await findRolesThat(async (role) => {
      const { status, data } = await sendAs(await outsiders.as(role));
      const text = JSON.stringify(data);
      const sawOurs = [ours.wellId, ours.memberId, 'bystander'].some((secret) => text.includes(secret));
      const namesOurs = url !== pattern && !route.includes('/sync/');
      return sawOurs || (namesOurs && status !== (roles.includes(role) ? 404 : 403));
    });
    expect(intruders).toEqual(NOBODY);

    const allowed = await findRolesThat(async (role) => {
      await prepare?.();
      const { status, data } = await sendAs(await server.as(role));
      const expected = [200, 204, 403, ...(mayLackData ? [409, 422] : [])];
      if (!expected.includes(status)) throw new Error(`${role} got ${status}: ${data.message}`);
      return status !== 403;
    });
    expect(allowed).toEqual(roles);
  },
);

test('a route that states no permission is denied even to an admin, and the denial is audited', async () => {
  const admin = await server.as('admin');
  const app = await buildApp(server.ctx);
  app.get('/api/forgotten', () => 'open');
  const headers = { authorization: `Bearer ${admin.tokens.accessToken}` };
  const { statusCode } = await app.inject({ url: '/api/forgotten', headers });
  await app.close();

  expect(statusCode).toBe(403);
  const { data } = await admin.http.get('/api/audit', {
    params: { topic: 'access', memberId: admin.memberId },
  });
  expect(data.events[0].detail).toContain('GET /api/forgotten');
});
