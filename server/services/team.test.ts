import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import axios from 'axios';
import { parse } from 'csv-parse/sync';
import { SMTPServer } from 'smtp-server';
import { DAY_MS } from '@domain/dates';
import { parseLink } from '@domain/protocol/auth';
import { operation, PASSWORD, signIn, startTestServer, wellFields } from '../../tests/support/server';
import { recordAudit } from './audit';

const NEW_PASSWORD = 'annular friction loss';

let server;
let admin;
let anyone;
let skewMs;

async function start(config = {}) {
  skewMs = 0;
  server = await startTestServer({ now: () => Date.now() + skewMs, ...config });
  admin = await server.as('admin');
  anyone = axios.create({ baseURL: server.url, proxy: false, validateStatus: null });
}
afterEach(() => server.close());

const invite = (email, role = 'crew') => admin.http.post('/api/team/invites', { email, role });
const accept = (code) =>
  anyone.post('/auth/accept', { code, displayName: 'Driller', password: NEW_PASSWORD });
const change = (member, body, by = admin) => by.http.patch(`/api/team/members/${member.memberId}`, body);
const readTeam = async () => (await admin.http.get('/api/team')).data;
const subscribe = (tier, isLapsed = false) => admin.http.put('/api/subscription', { tier, isLapsed });
const statusesOf = async (replies) => (await Promise.all(replies)).map(({ status }) => status).sort();

describe('invites', () => {
  test('work once, give the stated role, and are not stored as sent', async () => {
    await start();
    const { data: link } = await invite('Driller@Rig.test', 'hse');
    expect(link).toMatchObject({ email: 'driller@rig.test', mail: 'notConfigured' });
    expect(JSON.stringify(await server.ctx.db.selectFrom('codes').selectAll().execute())).not.toContain(
      link.code,
    );

    expect(await statusesOf([accept(link.code), accept(link.code)])).toEqual([200, 400]);
    const { members, invites } = await readTeam();
    expect(members.find(({ email }) => email === link.email)).toMatchObject({ role: 'hse', isActive: true });
    expect(invites).toEqual([]);
    expect((await invite(link.email)).data.code).toBe('alreadyMember');
  });

  test('stop working when replaced, cancelled or a week old, and cannot serve as another kind of code', async () => {
    await start();
    const replaced = await invite('a@rig.test');
    const cancelled = await invite('a@rig.test');
    await admin.http.delete(`/api/team/invites/${(await readTeam()).invites[0].id}`);
    const { code } = (await invite('b@rig.test')).data;
    expect(await statusesOf([accept(replaced.data.code), accept(cancelled.data.code)])).toEqual([400, 400]);
    expect((await anyone.post('/auth/reset', { code, password: NEW_PASSWORD })).data.code).toBe('badCode');

    skewMs = 7 * DAY_MS + 1;
    expect((await accept(code)).data.message).toMatch(/expired/);
  });

  test('survive a refused password', async () => {
    await start();
    const { code } = (await invite('a@rig.test')).data;
    const weak = await anyone.post('/auth/accept', { code, displayName: 'Driller', password: 'password' });
    expect(weak.data.code).toBe('commonPassword');
    expect((await accept(code)).status).toBe(200);
  });

  test('hold a seat, and only one of those that race gets the last', async () => {
    await start({ teamSeats: 2 });
    expect(await statusesOf(['a', 'b', 'c'].map((name) => invite(`${name}@rig.test`)))).toEqual([
      200, 402, 402,
    ]);
    expect((await invite('d@rig.test')).data).toEqual({
      code: 'seatLimit',
      message: expect.stringContaining('Upgrade'),
    });
    expect((await readTeam()).seatsUsed).toBe(2);
  });

  test('are mailed when SMTP is set, and still handed over when it fails', async () => {
    const mails = [];
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, { envelope }, done) {
        mails.push({ to: envelope.rcptTo[0].address, body: (await text(stream)).replaceAll('=\r\n', '') });
        done();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
    await start({ smtpUrl, mailFrom: 'drillops@rig.test', publicUrl: 'https://rig.test' });

    const { data: link } = await invite('a@rig.test');
    await new Promise((resolve) => smtp.close(resolve));
    expect([link.mail, mails[0].to]).toEqual(['sent', 'a@rig.test']);
    expect(parseLink(mails[0].body)).toEqual({ serverUrl: 'https://rig.test', code: link.code });

    const { data: unsent } = await invite('b@rig.test');
    expect(unsent.mail).toBe('failed');
    expect((await accept(unsent.code)).status).toBe(200);
  });
});

describe('members', () => {
  test('the last admin stays, also when two step down at once', async () => {
    await start();
    expect((await change(admin, { role: 'crew' })).data.code).toBe('lastAdmin');
    expect((await change(admin, { isActive: false })).data.code).toBe('lastAdmin');
    const second = await server.as('admin', 'second');
    const steppingDown = [admin, second].map((one) => change(one, { role: 'crew' }, one));
    expect(await statusesOf(steppingDown)).toEqual([200, 409]);
  });

  test('a new role arrives with the next refresh, and a role given back revives no old token', async () => {
    await start();
    const engineer = await server.as('engineer');
    await change(engineer, { role: 'crew' });
    const { data } = await anyone.post('/auth/refresh', { refreshToken: engineer.tokens.refreshToken });
    expect(data.member.role).toBe('crew');
    await change(engineer, { role: 'engineer' });
    expect((await engineer.http.get('/sync/pull')).status).toBe(401);
  });

  test('deactivation frees a seat and ends sessions and reset links; reactivation needs a seat', async () => {
    await start({ teamSeats: 2 });
    const crew = await server.as('crew');
    const { code } = (await admin.http.post(`/api/team/members/${crew.memberId}/reset`, {})).data;
    await change(crew, { isActive: false });

    expect((await anyone.post('/auth/refresh', { refreshToken: crew.tokens.refreshToken })).status).toBe(401);
    expect((await anyone.post('/auth/login', { email: crew.email, password: PASSWORD })).status).toBe(403);
    expect((await anyone.post('/auth/reset', { code, password: NEW_PASSWORD })).status).toBe(400);
    expect((await invite('next@rig.test')).status).toBe(200);
    expect((await change(crew, { isActive: true })).data.code).toBe('seatLimit');
  });

  test.each([{ role: 'crew' }, { isActive: false }])(
    'reset links and admin invites end when an admin gets %j',
    async (body) => {
      await start();
      const leaving = await server.as('admin', 'leaving');
      const issue = async (path, request) =>
        (await leaving.http.post(`/api/team/${path}`, request)).data.code;
      const code = await issue(`members/${admin.memberId}/reset`, {});
      const asAdmin = await issue('invites', { email: 'a@rig.test', role: 'admin' });
      const asCrew = await issue('invites', { email: 'b@rig.test', role: 'crew' });
      await change(leaving, body);

      expect((await anyone.post('/auth/reset', { code, password: NEW_PASSWORD })).data.code).toBe('badCode');
      expect((await accept(asAdmin)).data.code).toBe('badCode');
      expect((await accept(asCrew)).status).toBe(200);
    },
  );

  test('a reset link lifts a lock-out and signs the old devices out', async () => {
    await start();
    const crew = await server.as('crew');
    const login = (password) => anyone.post('/auth/login', { email: crew.email, password });
    expect(await statusesOf(Array.from({ length: 11 }, () => login('guess')))).toContain(429);

    const { code } = (await admin.http.post(`/api/team/members/${crew.memberId}/reset`, {})).data;
    expect((await anyone.post('/auth/reset', { code, password: NEW_PASSWORD })).status).toBe(200);
    expect((await crew.http.get('/sync/pull')).status).toBe(401);
    expect((await login(NEW_PASSWORD)).status).toBe(200);
  });

  test('an admin signs out one device and leaves the other', async () => {
    await start();
    const lost = await server.as('crew');
    const { id } = (await readTeam()).devices.find(({ memberId }) => memberId === lost.memberId);
    const kept = await signIn(server.url, lost.email);
    await admin.http.delete(`/api/team/devices/${id}`);
    expect(await statusesOf([lost, kept].map(({ http }) => http.get('/sync/pull')))).toEqual([200, 401]);
  });

  test('synced members carry no email address', async () => {
    await start();
    expect(JSON.stringify(await (await server.as('crew')).pull())).not.toContain('@');
  });
});

describe('the subscription', () => {
  test('solo has one seat, and is refused while more are in use', async () => {
    await start();
    expect((await subscribe('solo')).data.seatLimit).toBe(1);
    expect((await invite('a@rig.test')).data.code).toBe('seatLimit');
    await subscribe('team');
    await invite('a@rig.test');
    expect((await subscribe('solo')).data.code).toBe('tooManyMembers');
  });

  test('a lapse stops new work, but not reading, export, deactivating or work queued unaware', async () => {
    await start();
    const crew = await server.as('crew');
    const [{ version: paidVersion }] = await admin.pull('organization');
    const { data: lapsed } = await subscribe('team', true);
    const queue = (overrides) => operation('well', wellFields(), overrides);

    const results = await admin.push(
      queue({ createdAt: lapsed.lapsedAt - 1 }),
      queue({ createdAt: lapsed.lapsedAt + DAY_MS, orgVersion: paidVersion }),
      queue({ orgVersion: lapsed.version }),
      queue({}),
    );
    expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'forbidden', 'forbidden']);
    expect((await invite('a@rig.test')).data.code).toBe('lapsed');
    expect(await admin.pull('well')).toHaveLength(2);
    expect(await statusesOf([admin.http.get('/api/audit.csv'), change(crew, { isActive: false })])).toEqual([
      200, 200,
    ]);

    await subscribe('team');
    expect((await admin.push(queue({})))[0].status).toBe('applied');
  });
});

describe('the audit trail', () => {
  test('says who did what, and holds no password or code', async () => {
    await start();
    const crew = await server.as('crew');
    await crew.http.get('/api/team');
    await anyone.post('/auth/login', { email: crew.email, password: 'a mistyped secret' });
    await change(crew, { role: 'hse' });
    const { code } = (await invite('a@rig.test')).data;

    const { events } = (await admin.http.get('/api/audit')).data;
    const deedsOf = ({ memberId }) =>
      events.filter((event) => event.memberId === memberId).map(({ action }) => action);
    expect(deedsOf(crew).sort()).toEqual([
      'access.denied',
      'session.refused',
      'session.started',
      'team.joined',
    ]);
    expect(deedsOf(admin)).toEqual(expect.arrayContaining(['team.roleChanged', 'team.invited']));
    expect(JSON.stringify(events)).not.toMatch(new RegExp(`mistyped|${code}|${PASSWORD}`));
  });

  test('pages through equal times without loss, filters, and exports text as text', async () => {
    await start();
    await server.ctx.db.transaction().execute(async (db) => {
      for (let n = 0; n < 1100; n++) {
        await recordAudit(db, { ...admin.actor, at: 1000 + (n % 3), action: 'choke.sent', detail: `=${n}` });
      }
    });

    const details = [];
    for (let cursor, isFirst = true; isFirst || cursor; isFirst = false) {
      const { data } = await admin.http.get('/api/audit', { params: { topic: 'choke', cursor } });
      details.push(...data.events.map(({ detail }) => detail));
      cursor = data.next;
    }
    expect([details.length, new Set(details).size]).toEqual([1100, 1100]);

    const exportRows = async (params) =>
      parse((await admin.http.get('/api/audit.csv', { params })).data, { columns: true });
    expect(await exportRows({ topic: 'choke' })).toHaveLength(1100);
    const rows = await exportRows({ from: 1001, to: 1002, memberId: admin.memberId });
    expect(rows).toHaveLength(367);
    expect(rows[0]).toMatchObject({ Member: 'admin', Detail: expect.stringMatching(/^'=\d+$/) });
  });
});
