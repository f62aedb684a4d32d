import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { DEFAULT_CONFIG } from '../../server/config';
import { createMember, createOrganization } from '../../server/services/accounts';
import { openContext } from '../../server/start';
import { PASSWORD } from './server';

const ROOT = join(__dirname, '../..');
export const COMMAND = join(ROOT, 'dist/cli.js');

export function buildCommand() {
  execFileSync(process.execPath, [join(ROOT, 'scripts/build.mjs'), 'cli']);
}

/** Puts an organization with one `<role>@rig.test` for each role into a database, then lets `more` add to it. */
export async function prepareDatabase(location, roles, more = async () => {}) {
  const ctx = await openContext({
    ...DEFAULT_CONFIG,
    rigHosts: ['127.0.0.1'],
    logLevel: 'silent',
    ...location,
  });
  const orgId = await createOrganization(ctx, { name: 'Test Drilling' });
  const members = {};
  for (const role of roles) {
    const email = `${role.toLowerCase()}@rig.test`;
    members[role] = {
      email,
      actor: await createMember(ctx, { orgId, email, password: PASSWORD, displayName: role, role }),
    };
  }
  await more(ctx, members);
  await ctx.close();
  return members;
}

/** The built `drillops serve` in a process of its own, on a free port. Call `buildCommand` first. */
export async function spawnServer({ dataDir, databaseUrl }) {
  const location = databaseUrl ? ['--database-url', databaseUrl] : ['--data-dir', dataDir];
  const child = spawn(process.execPath, [
    COMMAND,
    'serve',
    '--port',
    '0',
    '--rig-hosts',
    '127.0.0.1',
    ...location,
  ]);
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        const [, address] = /listening on (\S+)\n/.exec((output += chunk)) ?? [];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(`The server ended early:\n${output}`)));
  });

  async function kill(signal = 'SIGKILL') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, child, kill, close: kill, readOutput: () => output };
}
