import axios from 'axios';
import { createSigner } from 'fast-jwt';
import { DAY_MS, MINUTE_MS } from '@domain/dates';
import { PASSWORD, signIn, startTestServer } from '../../tests/support/server';
import { loadSecret } from './secrets';
import { endAllSessions } from './sessions';

let server;
let anyone;
let skewMs;

beforeEach(async () => {
  skewMs = 0;
  // Trusting loopback as a proxy lets a test say which address a request comes from.
  server = await startTestServer({ now: () => Date.now() + skewMs, trustProxy: '127.0.0.1' });
  anyone = axios.create({ baseURL: server.url, proxy: false, validateStatus: null });
});
afterEach(() => server.close());

const login = (email, password, address = '192.0.2.1') =>
  anyone.post('/auth/login', { email, password }, { headers: { 'x-forwarded-for': address } });
const refresh = (refreshToken) => anyone.post('/auth/refresh', { refreshToken });
const statusWith = async (token) =>
  (await anyone.get('/sync/pull', { headers: { authorization: `Bearer ${token}` } })).status;

describe('signing in', () => {
  test('ignores capitals and spaces in the email, and returns the member with the tokens', async () => {
    await server.as('engineer');
    const { data } = await login(' Engineer@Rig.test ', PASSWORD);
    expect(data.member).toMatchObject({ role: 'engineer', email: 'engineer@rig.test' });
    expect(data.organization).toMatchObject({ planTier: 'team', seatLimit: 25, lapsedAt: null });
    expect(await statusWith(data.accessToken)).toBe(200);
  });

  test('answers a wrong password and an unknown account alike', async () => {
    const { email } = await server.as('crew');
    const wrong = await login(email, 'not the password');
    const unknown = await login('nobody@rig.test', PASSWORD);
    expect(wrong.status).toBe(401);
    expect([unknown.status, unknown.data]).toEqual([wrong.status, wrong.data]);
  });

  test.each([[{}], [{ email: 'a@rig.test', password: 7 }], [{ email: ['a@rig.test'], password: 'x' }], [[]]])(
    'refuses the body %j',
    async (body) => expect((await anyone.post('/auth/login', body)).status).toBe(400),
  );
});

describe('limits on guessing', () => {
  test('stop one account at one address, not its neighbours or its owner elsewhere, and lift in time', async () => {
    const [crew, operator] = await Promise.all([server.as('crew'), server.as('mpdOperator')]);
    const guesses = await Promise.all(Array.from({ length: 14 }, (_, n) => login(crew.email, `guess ${n}`)));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);

    expect((await login(crew.email, PASSWORD)).data.message).toMatch(/Try again in 15 min/);
    expect((await login(operator.email, PASSWORD)).status).toBe(200);
    expect((await login(crew.email, PASSWORD, '192.0.2.2')).status).toBe(200);
    skewMs = 16 * MINUTE_MS;
    expect((await login(crew.email, PASSWORD)).status).toBe(200);
  });

  test('stop guesses at one account from many addresses', async () => {
    const { email } = await server.as('admin');
    await Promise.all(Array.from({ length: 50 }, (_, n) => login(email, 'guess', `198.51.100.${n}`)));
    expect((await login(email, 'guess', '198.51.100.99')).status).toBe(429);
  });

  test('give fewer tries to an address that works through many accounts, yet let its members in', async () => {
    const { email } = await server.as('crew');
    await Promise.all(Array.from({ length: 100 }, (_, n) => login(`name${n}@rig.test`, 'guess')));
    const statuses = [];
    for (const guess of ['a', 'b', 'c']) statuses.push((await login('next@rig.test', guess)).status);
    expect(statuses).toEqual([401, 401, 429]);
    expect((await login(email, PASSWORD)).status).toBe(200);
  });
});

describe('access tokens', () => {
  test('expire after fifteen minutes', async () => {
    const { tokens } = await server.as('crew');
    skewMs = 14 * MINUTE_MS;
    expect(await statusWith(tokens.accessToken)).toBe(200);
    skewMs = 16 * MINUTE_MS;
    expect(await statusWith(tokens.accessToken)).toBe(401);
  });

  test('are refused when altered, unsigned, meant for something else, or a refresh token', async () => {
    const { tokens } = await server.as('crew');
    const [header, body, signature] = tokens.accessToken.split('.');
    const claims = JSON.parse(Buffer.from(body, 'base64url').toString());
    const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
    const key = await loadSecret(server.ctx, 'accessToken');
    const sign = (typ, changes) => createSigner({ key, header: { typ } })({ ...claims, ...changes });

    expect(await statusWith(sign('at+jwt', {}))).toBe(200);
    for (const token of [
      `${header}.${encode({ ...claims, role: 'admin' })}.${signature}`,
      `${encode({ alg: 'none', typ: 'at+jwt' })}.${body}.`,
      sign('at+jwt', { aud: 'another service' }),
      sign('JWT', {}),
      tokens.refreshToken,
    ]) {
      expect(await statusWith(token)).toBe(401);
    }
    expect((await refresh(tokens.accessToken)).status).toBe(401);
  });
});

describe('refresh tokens', () => {
  test('rotate, and a retry after a lost reply works however late it comes', async () => {
    const { tokens } = await server.as('crew');
    const lost = await refresh(tokens.refreshToken);
    skewMs = 3 * DAY_MS;
    const retried = await refresh(tokens.refreshToken);
    expect(retried.data.refreshToken).not.toBe(tokens.refreshToken);
    expect(retried.data.refreshToken).toBe(lost.data.refreshToken);
    expect(await statusWith(retried.data.accessToken)).toBe(200);
    expect((await refresh(retried.data.refreshToken)).status).toBe(200);
  });

  test('end the session when one comes back after its successor was used', async () => {
    const { tokens } = await server.as('crew');
    const second = await refresh(tokens.refreshToken);
    const third = await refresh(second.data.refreshToken);
    expect((await refresh(tokens.refreshToken)).data.code).toBe('sessionEnded');
    expect((await refresh(third.data.refreshToken)).status).toBe(401);
    expect(await statusWith(third.data.accessToken)).toBe(401);
  });

  test('cannot be moved on to a later generation by their holder', async () => {
    const { tokens } = await server.as('crew');
    expect((await refresh(tokens.refreshToken.replace('.0.', '.1.'))).status).toBe(401);
  });

  test('end after 30 idle days, and after 90 days however much they are used', async () => {
    const [idle, busy] = await Promise.all([server.as('crew'), server.as('hse')]);
    let { refreshToken } = busy.tokens;
    for (const day of [29, 58, 87]) {
      skewMs = day * DAY_MS;
      ({ refreshToken } = (await refresh(refreshToken)).data);
    }
    expect(refreshToken).toBeDefined();
    expect((await refresh(idle.tokens.refreshToken)).status).toBe(401);
    skewMs = 91 * DAY_MS;
    expect((await refresh(refreshToken)).status).toBe(401);
  });

  test('say when they end, and the right password starts the 90 days again on that device only', async () => {
    const [here, there] = [
      await server.as('hse'),
      await signIn(server.url, (await server.as('hse')).email, PASSWORD),
    ];
    const readEnd = async ({ tokens }) => (await refresh(tokens.refreshToken)).data.endsAt;
    const [firstEnd, otherEnd] = [await readEnd(here), await readEnd(there)];
    expect(Math.round((firstEnd - Date.now()) / DAY_MS)).toBe(90);

    skewMs = 10 * MINUTE_MS;
    expect((await here.http.post('/auth/extend', { password: 'not the one' })).status).toBe(400);
    expect(await readEnd(here)).toBe(firstEnd);
    expect((await here.http.post('/auth/extend', { password: PASSWORD })).status).toBe(204);
    expect(await readEnd(here)).toBeGreaterThanOrEqual(firstEnd + skewMs);
    expect(await readEnd(there)).toBe(otherEnd);
  });
});

describe('ending sessions', () => {
  test('signing out ends that device only', async () => {
    const first = await server.as('crew');
    const second = await signIn(server.url, first.email);
    expect((await first.http.post('/auth/logout', {})).status).toBe(204);
    expect(await statusWith(first.tokens.accessToken)).toBe(401);
    expect((await refresh(first.tokens.refreshToken)).status).toBe(401);
    expect(await statusWith(second.tokens.accessToken)).toBe(200);
  });

  test('a password change needs the old one, refuses a common one, and ends the other devices', async () => {
    const first = await server.as('crew');
    const second = await signIn(server.url, first.email);
    const change = async (currentPassword, password) =>
      first.http.post('/auth/password', { currentPassword, password });

    expect((await change('a wrong guess', 'annular friction loss')).data.code).toBe('wrongPassword');
    expect((await change(PASSWORD, 'Password123')).data.code).toBe('commonPassword');
    expect((await change(PASSWORD, 'short')).data.message).toMatch(/at least 8/);
    expect((await change(PASSWORD, 'annular friction loss')).status).toBe(204);

    expect(await statusWith(first.tokens.accessToken)).toBe(200);
    expect(await statusWith(second.tokens.accessToken)).toBe(401);
    expect((await login(first.email, PASSWORD)).status).toBe(401);
    expect((await login(first.email, 'annular friction loss')).status).toBe(200);
  });

  test('a restore ends every session and asks the admin for a review, once', async () => {
    const before = await server.as('admin');
    await endAllSessions(server.ctx.db);
    expect((await refresh(before.tokens.refreshToken)).status).toBe(401);

    const { http } = await signIn(server.url, before.email);
    expect((await http.get('/api/team')).data.restoredAt).toEqual(expect.any(Number));
    await http.post('/api/team/review', {});
    expect((await http.get('/api/team')).data.restoredAt).toBeNull();
  });
});
