import Fastify from 'fastify';
import { sql } from 'kysely';
import { useSyncScene } from '../../tests/support/syncing';
import { operation, PASSWORD, wellFields } from '../../tests/support/server';
import { isPostgres } from '../db/open';

const scene = useSyncScene(() => ({ metricsToken: 'scrape' }));
const get = (path, token) =>
  fetch(scene.server.url + path, { headers: { authorization: `Bearer ${token}` } });

test('metrics need their own token, and count what the server did', async () => {
  expect((await get('/metrics', scene.office.tokens.accessToken)).status).toBe(401);
  const metrics = await (await get('/metrics', 'scrape')).text();
  expect(metrics).toContain('drillops_record_changes_total{entity="well"} 1');
  expect(metrics).toContain(
    'drillops_request_seconds_count{method="POST",route="/sync/push",status="200"} 1',
  );
});

test('the API document holds the routes, their bodies and the records', async () => {
  const { paths, components } = await (await get('/api/openapi.json')).json();
  const login = paths['/auth/login'].post.requestBody.content['application/json'].schema;

  expect(login.required).toEqual(expect.arrayContaining(['email', 'password']));
  expect(paths['/sync/pull'].get).toMatchObject({
    parameters: [{ name: 'cursor' }],
    security: [{ accessToken: [] }],
  });
  expect(components.schemas.well.properties.status.enum).toContain('drilling');
});

test('the API document describes sync as it is, and a reply without content', async () => {
  const { paths } = await (await get('/api/openapi.json')).json();
  const schemaOf = ({ content }) => content['application/json'].schema;
  const { http } = scene.office;
  const checker = Fastify({
    ajv: { customOptions: { coerceTypes: false, useDefaults: false, strict: false } },
  });
  checker.post('/', { schema: { body: {} } }, () => null);
  await checker.ready();
  function findErrors(part, data) {
    const validate = checker.validatorCompiler({ schema: schemaOf(part) });
    expect(Object.keys(schemaOf(part).properties)).toEqual(expect.arrayContaining(Object.keys(data)));
    return validate(data) ? [] : validate.errors;
  }

  const push = paths['/sync/push'].post;
  const operations = [operation('well', wellFields()), operation('well', wellFields({ name: '' }))];
  const { data: pushed } = await http.post('/sync/push', { cursor: '', operations });
  expect(pushed).toHaveProperty('covers');
  expect(findErrors(push.requestBody, { cursor: '', operations })).toEqual([]);
  expect(findErrors(push.requestBody, { operations: [{}] })).not.toEqual([]);
  expect(findErrors(push.responses[200], pushed)).toEqual([]);
  expect(findErrors(paths['/sync/pull'].get.responses[200], (await http.get('/sync/pull')).data)).toEqual([]);

  const { status } = await http.post('/auth/extend', { password: PASSWORD });
  expect(Object.keys(paths['/auth/extend'].post.responses)).toEqual([String(status)]);
});

// SQLite ends the whole transaction when one row does not fit, and only the statement when many do not.
test.each([1, 200])(
  'a full database refuses a push of %i clearly, and still answers reads',
  async (length) => {
    const { db } = scene.server.ctx;
    if (isPostgres(db)) {
      await sql`create function full_disk() returns trigger language plpgsql as 'begin raise disk_full; end'`.execute(
        db,
      );
      await sql`create trigger full_disk before insert on records execute function full_disk()`.execute(db);
    } else await sql`pragma max_page_count = 1`.execute(db);

    function push() {
      const operations = Array.from({ length }, () => operation('well', wellFields()));
      return scene.office.http.post('/sync/push', { operations });
    }
    let reply;
    let wellCount = 1;
    while ((reply = await push()).status === 200) wellCount += length;

    expect([reply.status, reply.data.message]).toEqual([
      503,
      expect.stringContaining('full or out of reach'),
    ]);
    expect(await scene.office.pull('well')).toHaveLength(wellCount);
    expect((await get('/ready')).status).toBe(200);
  },
);
