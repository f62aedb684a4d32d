import { DAY_MS, MINUTE_MS } from '@domain/dates';
import { PASSWORD, startTestServer, wellFields } from '../../../tests/support/server';
import { startLink } from '../../../tests/support/tablet';
import { waitUntil } from '../../../tests/support/wait';

const mockKeychain = { items: new Map(), isLocked: false };
jest.mock('expo-secure-store', () => {
  const use = (work) => async (key, value) => {
    if (mockKeychain.isLocked) throw new Error('User interaction is not allowed');
    return work(key, value);
  };
  return {
    getItemAsync: use((key) => mockKeychain.items.get(key) ?? null),
    setItemAsync: use((key, value) => void mockKeychain.items.set(key, value)),
    deleteItemAsync: use((key) => void mockKeychain.items.delete(key)),
  };
});
jest.mock('expo-constants', () => ({ deviceName: 'Rig floor tablet' }));

/** The first holds the database files. The others hold no state, and are slow to load. */
const KEPT_MODULES = [
  '../../../tests/support/device/nativeSqlite',
  'axios',
  'yup',
  '@domain/records/registry',
].map((name) => [name, jest.requireActual(name)]);

let server;
let link;
let app;
let serverSkewMs;

/** A fresh copy of the app's modules over the same keychain and databases, as after a restart. */
async function launch() {
  await app?.closeWorkspace();
  jest.resetModules();
  for (const [name, module] of KEPT_MODULES) jest.doMock(name, () => module);
  app = { ...(await import('.')), ...(await import('../api')), ...(await import('../workspace')) };
  app.subscribeToSession((state) => (app.state = state));
  await app.restoreSession();
}

async function signInAs(role) {
  const member = await server.as(role);
  await app.signIn(link.url, { email: member.email, password: PASSWORD });
  return member;
}

const goOffline = () => (link.fault = () => 'down');
const goOnline = () => (link.fault = () => undefined);
const expireTokens = () => (serverSkewMs += 20 * MINUTE_MS);
const countWaiting = async () => (await app.getWorkspace().database.all('select id from outbox')).length;
const queueWell = () => app.getWorkspace().records.save('well', wellFields());

beforeEach(async () => {
  serverSkewMs = 0;
  Object.assign(mockKeychain, { items: new Map(), isLocked: false });
  server = await startTestServer({ now: () => Date.now() + serverSkewMs });
  link = await startLink(server.url);
  await launch();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await app.closeWorkspace();
  link.close();
  await server.close();
});

describe('renewing tokens', () => {
  test('push, pull and the socket meeting a 401 at once cause one refresh', async () => {
    await signInAs('engineer');
    const refusedToken = app.getAccessToken();
    const paths = [];
    link.fault = ({ path }) => void paths.push(path);
    expireTokens();

    await Promise.all([
      app.api.post('/sync/push', { operations: [] }),
      app.api.get('/sync/pull'),
      app.renewAccessToken(refusedToken),
    ]);
    expect(await app.renewAccessToken(refusedToken)).toBe(app.getAccessToken());
    expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['is lost', 'loseReply'],
    ['is a Wi-Fi login page', { status: 200, text: '<html>Log in</html>' }],
    ["is a proxy's own 401", { status: 401, text: 'Authorization required' }],
    ['is a 503', { status: 503, text: '' }],
  ])('nobody is signed out when the reply to a refresh %s', async (_name, fault) => {
    await signInAs('engineer');
    expireTokens();
    link.fault = ({ path }) => (path === '/auth/refresh' ? fault : undefined);
    await expect(app.api.get('/sync/pull')).rejects.toThrow();
    expect(app.state.status).toBe('signedIn');

    goOnline();
    await launch();
    expect((await app.api.get('/sync/pull')).status).toBe(200);
  });

  test('a refused refresh returns to sign-in and keeps the outbox', async () => {
    await signInAs('engineer');
    await queueWell();
    await server.ctx.db.deleteFrom('sessions').execute();
    await expect(app.api.get('/sync/pull')).rejects.toThrow(/session has ended/);
    expect(app.state).toMatchObject({ status: 'signedOut', notice: expect.stringMatching(/kept/) });

    await signInAs('engineer');
    expect(await countWaiting()).toBe(1);
  });

  test('a new role reopens the workspace in that role', async () => {
    const { memberId } = await signInAs('engineer');
    await (await server.as('admin')).http.patch(`/api/team/members/${memberId}`, { role: 'crew' });
    await app.getWorkspace().sync.request();
    await waitUntil(() => app.state.session?.actor.role === 'crew');
    expect(app.getWorkspace().actor.role).toBe('crew');
  });
});

describe('the cached session', () => {
  test('opens with no network', async () => {
    await signInAs('hse');
    goOffline();
    await launch();
    expect(app.state.session.member).toMatchObject({ role: 'hse', email: 'hse@rig.test' });
  });

  test('is neither ended nor wiped by secure storage that throws, at the start or at a refresh', async () => {
    await signInAs('engineer');
    await queueWell();
    mockKeychain.isLocked = true;
    expireTokens();
    expect((await app.api.get('/sync/pull')).status).toBe(200);

    await launch();
    expect(app.state).toMatchObject({ status: 'unavailable', message: expect.stringMatching(/Unlock/) });
    mockKeychain.isLocked = false;
    await app.restoreSession();
    expect(await countWaiting()).toBe(1);
    expect((await app.api.get('/sync/pull')).status).toBe(200);
  });

  test('locks after 30 days without the server, and its data waits for the next sign-in', async () => {
    await signInAs('engineer');
    await queueWell();
    const signedInAt = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(signedInAt + 29 * DAY_MS);
    await launch();
    expect(app.state.status).toBe('signedIn');

    clock.mockReturnValue(signedInAt + 31 * DAY_MS);
    await app.endSessionIfIdle();
    expect(app.state.notice).toMatch(/30 days/);
    await signInAs('engineer');
    expect(await countWaiting()).toBe(1);
  });
});

describe('a shared tablet', () => {
  test("one member's database that will not open says why, and lets the next member in", async () => {
    await signInAs('crew');
    await app.getWorkspace().database.run('pragma user_version = 999');
    await launch();
    expect(app.state).toEqual({ status: 'unavailable', message: expect.stringMatching(/Update the app/) });
    await app.abandonSession();
    await signInAs('hse');
    expect(app.state.session.actor.role).toBe('hse');
  });

  test("one member's queued work and client never serve the next", async () => {
    const engineer = await signInAs('engineer');
    const well = await queueWell();
    const engineersApi = app.getMemberApi(engineer.memberId);
    goOffline();
    await app.signOut();
    expect([...mockKeychain.items.values()].join()).not.toContain('Token');

    goOnline();
    const admin = await signInAs('admin');
    await app.getWorkspace().sync.request();
    await expect(engineersApi.get('/sync/pull')).rejects.toThrow(/signed out/);
    expect(await admin.pull('well')).toEqual([]);

    await app.signOut();
    await signInAs('engineer');
    await app.getWorkspace().sync.request();
    expect(await admin.pull('well')).toMatchObject([{ id: well.id, createdBy: engineer.memberId }]);
  });

  test("a PIN unlocks its owner's session offline, and nobody else's", async () => {
    const members = [];
    for (const [role, pin] of [
      ['crew', '2468'],
      ['mpdOperator', '1357'],
    ]) {
      members.push(await signInAs(role));
      await app.setPin(pin);
      await app.lockSession();
    }
    goOffline();
    await launch();
    expect(app.state.status).toBe('signedOut');
    expect((await app.listLockedMembers()).map(({ role }) => role)).toEqual(['crew', 'mpdOperator']);

    await expect(app.unlockSession(members[1].memberId, '2468')).rejects.toThrow('4 tries left');
    await app.unlockSession(members[1].memberId, '1357');
    expect(app.state.session.actor).toEqual(members[1].actor);
  });

  test('five wrong PINs, restarts included, leave only the password', async () => {
    const { memberId } = await signInAs('crew');
    await app.setPin('2468');
    await app.lockSession();
    for (const message of ['4 tries', '3 tries', '2 tries', '1 try', 'Too many']) {
      await expect(app.unlockSession(memberId, '0000')).rejects.toThrow(message);
      await launch();
    }
    await expect(app.unlockSession(memberId, '2468')).rejects.toThrow(/Sign in again/);
    expect(await app.listLockedMembers()).toEqual([]);
  });
});
