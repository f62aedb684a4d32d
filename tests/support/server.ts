import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { Client } from 'pg';
import { ROLES } from '../../domain/permissions';
import { DEFAULT_CONFIG } from '../../server/config';
import { createMember, createOrganization } from '../../server/services/accounts';
import { startServer } from '../../server/start';

export const PASSWORD = 'rotating control device';

/** `npm run test:postgres` sets this, and every test server then gets a database of its own there. */
const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

export async function createTestDatabase() {
  if (!POSTGRES_URL) return null;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new Client(POSTGRES_URL);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(name, POSTGRES_URL).href;
}

export function wellFields(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Mesa 14-2H',
    field: 'Red Mesa',
    rig: 'Rig 27',
    spudDate: '2026-01-01',
    plannedTdFt: 17_000,
    afeTotal: 500_000_000,
    currency: 'USD',
    timeZone: 'America/Chicago',
    status: 'drilling',
    ...overrides,
  };
}

export function operation(entity, record, overrides = {}) {
  return {
    id: randomUUID(),
    entity,
    recordId: record.id,
    op: 'upsert',
    payload: record,
    baseVersion: record.version ?? 0,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Signs in over HTTP. `http` never throws on a status. */
export async function signIn(url, email, password = PASSWORD) {
  const options = { baseURL: url, adapter: 'http', proxy: false };
  const { data: tokens } = await axios.post('/auth/login', { email, password }, options);
  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  const http = axios.create({ ...options, headers, validateStatus: null });

  async function push(...operations) {
    const { status, data } = await http.post('/sync/push', { operations });
    if (status !== 200) throw new Error(`Push answered ${status}: ${data.message}`);
    return data.results;
  }

  return {
    email,
    tokens,
    http,
    push,
    /** Pushes one record, which must be applied, and returns the server's copy. */
    async save(entity, record) {
      const [result] = await push(operation(entity, record));
      if (result.status !== 'applied') throw new Error(`${entity} was ${result.status}: ${result.message}`);
      return result.row.record;
    },
    /** Every record of one kind, or every row, that a first pull gives. */
    async pull(entity) {
      const rows = [];
      for (let page = { cursor: '', hasMore: true }; page.hasMore; rows.push(...page.rows)) {
        page = (await http.get('/sync/pull', { params: { cursor: page.cursor } })).data;
      }
      return entity
        ? rows.filter((row) => row.entity === entity && row.record).map((row) => row.record)
        : rows;
    },
  };
}

/** An organization whose members are made and signed in on first use: `await team.as('engineer')`. */
export async function addTeam(server, domain = 'rig.test') {
  const orgId = await createOrganization(server.ctx, { name: 'Test Drilling' });
  const clients = new Map();

  async function join(role, name) {
    const email = `${name.toLowerCase()}@${domain}`;
    const actor = await createMember(server.ctx, {
      orgId,
      email,
      password: PASSWORD,
      displayName: name,
      role,
    });
    return { ...actor, actor, ...(await signIn(server.url, email)) };
  }

  return {
    orgId,
    /** A second name gives a second member of the same role. */
    as(role, name = role) {
      if (!ROLES.includes(role)) throw new Error(`No such role: ${role}`);
      if (!clients.has(name)) clients.set(name, join(role, name));
      return clients.get(name);
    },
  };
}

/** The real server on a free loopback port and an empty database, with one organization. */
export async function startTestServer({ now = Date.now, ...config } = {}) {
  const databaseUrl = config.dataDir ? null : (config.databaseUrl ?? (await createTestDatabase()));
  const logLevel = process.env.LOG_LEVEL ?? 'silent';
  const defaults = { ...DEFAULT_CONFIG, port: 0, rigHosts: ['127.0.0.1'], logLevel };
  const server = await startServer({ ...defaults, ...config, databaseUrl }, now);
  return { ...server, ...(await addTeam(server)) };
}
