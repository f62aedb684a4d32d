import { mkdtempSync, rmSync } from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';
import { Command } from 'commander';
import { DEFAULT_CONFIG } from '../server/config';
import { startServer } from '../server/start';
import { createCertificate } from '../tests/support/certificate';
import { PASSWORD } from '../tests/support/server';
import { addServeCommands } from './serve';
import { addServerOptions, readServerConfig } from './serverOptions';

function configure(...args) {
  const command = addServerOptions(new Command().exitOverride().configureOutput({ writeErr() {} }));
  return readServerConfig(command.parse(args, { from: 'user' }).opts());
}

/** Runs a command and returns the code that it printed. */
async function runForCode(...args) {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  try {
    const program = new Command();
    addServeCommands(program);
    await program.parseAsync(args, { from: 'user' });
    return /(\w{4}-){4}\w{4}/.exec(log.mock.calls.join())[0];
  } finally {
    log.mockRestore();
  }
}

describe('settings', () => {
  test('default to loopback, with no rig host allowed and no proxy believed', () => {
    expect(configure()).toMatchObject({
      host: '127.0.0.1',
      rigHosts: [],
      trustProxy: null,
      simulated: false,
    });
  });

  test.each(['0.0.0.0', '::', '', '127.example.test', '192.0.2.1'])(
    '"%s" needs TLS or a declared proxy',
    (host) => {
      expect(() => configure('--host', host)).toThrow(/in the clear/);
      expect(configure('--host', host, '--trust-proxy', '192.0.2.9').host).toBe(host);
    },
  );

  test.each([
    [['--tls-cert', 'cert.pem'], /together/],
    [['--port', '80a'], /whole number/],
    [['--team-seats', '0'], /whole number/],
    [['--public-url', 'https://rig.test/app'], /no path/],
    [['--smtp-url', 'smtp://127.0.0.1'], /--mail-from and --public-url/],
    [['--feed-key', 'short'], /at least 32/],
  ])('%j is refused', (args, message) => expect(() => configure(...args)).toThrow(message));

  test.each([
    ['--smtp-url', 'smtps://rig:top#secret@127.0.0.1'],
    ['--database-url', 'postgres://rig:top/secret@127.0.0.1/drillops'],
    ['--database-url', 'rig:secret@127.0.0.1/drillops'],
    ['--database-url', 'host=127.0.0.1 password=secret'],
  ])('%s %s is refused without repeating its password', (option, url) => {
    const read = () =>
      configure(option, url, '--mail-from', 'a@rig.test', '--public-url', 'https://rig.test');
    expect(read).toThrow(new RegExp(`${option}.*%23`));
    expect(read).not.toThrow(/secret/);
  });

  test.each(['postgresql://rig:a%23b@127.0.0.1/drillops', 'postgres://rig@/drillops?host=/run/postgresql'])(
    '%s is a database address',
    (url) => expect(configure('--database-url', url).databaseUrl).toBe(url),
  );
});

test('the command line adds an organization and recovers its admin while the server runs', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'drillops-serve-'));
  await expect(runForCode('add-organization', '--data-dir', dataDir)).rejects.toThrow(/no database/);
  const server = await startServer({ ...DEFAULT_CONFIG, port: 0, dataDir, logLevel: 'silent' });
  const http = axios.create({ baseURL: server.url, proxy: false, validateStatus: null });
  const setUp = (code, email) =>
    http.post('/auth/setup', {
      code,
      email,
      organizationName: 'Mesa',
      displayName: 'Manager',
      password: PASSWORD,
    });
  const createCode = () => runForCode('add-organization', '--data-dir', dataDir);

  try {
    expect((await http.get('/auth/status')).data.needsSetup).toBe(true);
    const [leftInLog, first] = [await createCode(), await createCode()];
    expect((await setUp('0000', 'a@rig.test')).data.code).toBe('badCode');
    const { data: grant } = await setUp(first, 'a@rig.test');
    expect(grant.member.role).toBe('admin');
    for (const code of [first, leftInLog])
      expect((await setUp(code, 'b@rig.test')).data.code).toBe('badCode');

    const second = await createCode();
    expect((await setUp(second, 'a@rig.test')).data.code).toBe('emailTaken');
    expect((await setUp(second, 'b@rig.test')).data.organization.id).not.toBe(grant.organization.id);

    const code = await runForCode('recover', 'A@rig.test', '--data-dir', dataDir);
    const reset = await http.post('/auth/reset', { code, password: 'annular friction loss' });
    expect(reset.data.member.id).toBe(grant.member.id);
    await expect(runForCode('recover', 'c@rig.test', '--data-dir', dataDir)).rejects.toThrow(/No account/);
  } finally {
    await server.close();
    rmSync(dataDir, { recursive: true, force: true });
  }
});

test('with a certificate it serves TLS, and tells browsers to insist on it', async () => {
  const tls = createCertificate();
  const server = await startServer({ ...DEFAULT_CONFIG, port: 0, tls, logLevel: 'silent' });
  const httpsAgent = new Agent({ ca: tls.cert });
  const { data, headers } = await axios
    .get(`${server.url}/health`, { httpsAgent, proxy: false })
    .finally(server.close);

  expect(server.url).toMatch(/^https:/);
  expect(data.status).toBe('ok');
  expect(headers).toMatchObject({
    'strict-transport-security': expect.any(String),
    'x-content-type-options': 'nosniff',
  });
});
