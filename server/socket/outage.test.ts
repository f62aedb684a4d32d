import { sql } from 'kysely';
import { SECOND_MS } from '@domain/dates';
import { CLOSE_CODES } from '@domain/protocol/live';
import { startTestServer } from '../../tests/support/server';
import { connectAs } from '../../tests/support/socket';
import { isPostgres } from '../db/open';
import { ACCESS_TOKEN_MS } from '../services/auth/tokens';

let server, member, client, clockShiftMs;

beforeEach(async () => {
  clockShiftMs = 0;
  server = await startTestServer({ now: () => Date.now() + clockShiftMs });
  member = await server.as('mpdOperator');
  client = await connectAs(server.url, member);
});
afterEach(() => server.close());

async function refuseWrites({ db }) {
  if (!isPostgres(db)) return sql`pragma query_only = on`.execute(db);
  await sql`create function full_disk() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger full_disk before update on sessions execute function full_disk()`.execute(db);
}

/** Lets a heartbeat pass just before the token ends, and pings just after. Gives the answer or the close code. */
async function outliveToken() {
  clockShiftMs = ACCESS_TOKEN_MS - 15 * SECOND_MS;
  await client.next('heartbeat');
  await client.next('heartbeat');
  clockShiftMs = ACCESS_TOKEN_MS;
  client.send({ type: 'ping' });
  return Promise.race([client.closed, client.next('heartbeat')]);
}

test('a socket outlives its token while the database cannot renew it', async () => {
  await refuseWrites(server.ctx);
  const refresh = await member.http.post('/auth/refresh', { refreshToken: member.tokens.refreshToken });

  expect(refresh.status).toBe(503);
  expect(await outliveToken()).toMatchObject({ type: 'heartbeat' });
});

test('a socket that could have renewed its token does not outlive it', async () => {
  expect(await outliveToken()).toBe(CLOSE_CODES.unauthorized);
});
