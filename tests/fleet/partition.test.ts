import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pino } from 'pino';
import { SECOND_MS } from '@domain/dates';
import { createPostgresBus } from '../../server/bus/postgres';
import { countNodes } from '../../server/services/leases';
import { createTestDatabase, operation, startTestServer, wellFields } from '../support/server';
import { waitUntil } from '../support/wait';

const LIMIT_MS = 20 * SECOND_MS;

const opened = [];
const keep = (closable) => (opened.push(closable), closable);
afterEach(() => Promise.all(opened.splice(0).map((closable) => closable.close())));

/** A network to PostgreSQL. Once cut it drops everything without a word, and mending revives no connection. */
async function startNetwork(databaseUrl) {
  const sockets = [];
  let isCut = false;
  const relay = createServer((near) => {
    const far = connect(new URL(databaseUrl).port, '127.0.0.1');
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
    if (!isCut) near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { port: relay.address().port }).href,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.unpipe();
    },
    mend: () => (isCut = false),
    close() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

test('a node whose database falls silent refuses writes, is not ready, and rejoins when it is back', async () => {
  const network = keep(await startNetwork(await createTestDatabase()));
  const server = keep(await startTestServer({ databaseUrl: network.databaseUrl }));
  const { http } = await server.as('engineer');
  http.defaults.timeout = LIMIT_MS;
  const push = () => http.post('/sync/push', { operations: [operation('well', wellFields())] });
  // These leave open connections in the pool.
  await Promise.all(Array.from({ length: 5 }, () => countNodes(server.ctx.db)));
  await server.ctx.db.deleteFrom('nodes').execute();

  network.cut();
  const refusal = { status: 503, data: { code: 'storageUnavailable' } };
  expect(await Promise.all([http.get('/ready'), push()])).toMatchObject([refusal, refusal]);

  network.mend();
  await waitUntil(() => countNodes(server.ctx.db), 'a renewal', LIMIT_MS);
  expect((await push()).status).toBe(200);
});

test('a node that only listens notices that its link fell silent, and hears the others again', async () => {
  const databaseUrl = await createTestDatabase();
  const network = keep(await startNetwork(databaseUrl));
  const log = pino({ level: 'silent' });
  const listener = keep(await createPostgresBus(network.databaseUrl, log));
  const speaker = keep(await createPostgresBus(databaseUrl, log));
  const heard = [];
  listener.subscribe('feedSource', (event) => heard.push(event));
  listener.subscribe('resumed', () => speaker.publish('feedSource', { error: null }));

  network.cut();
  network.mend();
  expect(await waitUntil(() => heard[0], 'an event', LIMIT_MS)).toEqual({ error: null });
});
