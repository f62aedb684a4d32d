const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } = require('node:fs');
const { createServer } = require('node:net');
const { tmpdir } = require('node:os');
const path = require('node:path');

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function locate(program) {
  const [version] = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const inDebian = `${DEBIAN_VERSIONS}/${version}/bin/${program}`;
  return existsSync(inDebian) ? inDebian : program;
}

async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback. */
async function startPostgres() {
  const folder = mkdtempSync(path.join(tmpdir(), 'drillops-postgres-'));
  const port = await findFreePort();
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
  if (user) chownSync(folder, user.uid, user.gid);

  const run = (program, ...args) =>
    execFileSync(locate(program), ['-D', 'data', ...args], { ...user, cwd: folder });
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', settings, 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');
  run('initdb', '--username=drillops', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  start();

  function close() {
    if (existsSync(path.join(folder, 'data/postmaster.pid'))) crash();
    rmSync(folder, { recursive: true });
  }
  return { url: `postgres://drillops@127.0.0.1:${port}/postgres`, start, crash, close };
}

module.exports = { startPostgres };
