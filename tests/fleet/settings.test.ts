import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { buildCommand, spawnServer } from '../support/serve';
import { waitUntil } from '../support/wait';

beforeAll(buildCommand);

async function createDatabase(options = '') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new Client(process.env.TEST_POSTGRES_URL);
  await admin.connect();
  await admin.query(`create database ${name} ${options}`);
  await admin.query(`create role ${name} login`);
  await admin.end();
  return { name, url: new URL(name, process.env.TEST_POSTGRES_URL) };
}

test('a user that may create no tables is told to own the database', async () => {
  const { name, url } = await createDatabase();
  url.username = name;
  await expect(spawnServer({ databaseUrl: url.href })).rejects.toThrow("the database's owner");
});

test('a database that cannot hold the log of a choke command is named at the start', async () => {
  const { url } = await createDatabase("encoding 'LATIN1' locale 'C' template template0");
  const server = await spawnServer({ databaseUrl: url.href });
  await waitUntil(() => server.readOutput().includes('Setup code')).finally(server.close);
  expect(server.readOutput()).toMatch(/LATIN1.*UTF8/);
});
