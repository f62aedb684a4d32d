import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const ROOT = path.join(__dirname, '../..');
/** An install may compile SQLite, and one from git also builds the app. */
const INSTALL_MS = 30 * 60_000;

const SOURCES = {
  tarball: (folder) =>
    path.join(folder, npm(ROOT, 'pack', '--pack-destination', folder).trim().split('\n').pop()),
  'git URL': () => `git+${pathToFileURL(ROOT)}`,
};

function npm(cwd, ...args) {
  return execFileSync('npm', [...args, '--loglevel=error'], { cwd, encoding: 'utf8', stdio: 'pipe' });
}

/** Runs the installed command until `check` is done with the address that it printed. */
async function whileRunning(folder, command, check) {
  const env = { PATH: process.env.PATH, PORT: '0', DRILLOPS_DATA_DIR: path.join(folder, command) };
  const child = spawn(path.join(folder, 'node_modules/.bin/drillops'), [command], { cwd: folder, env });
  const exited = once(child, 'exit');
  let output = '';
  try {
    const url = await new Promise((resolve, reject) => {
      child.stderr.on('data', (chunk) => (output += chunk));
      child.stdout.on('data', (chunk) => {
        output += chunk;
        // The demo prints the rig's addresses too.
        const [, address] = /^(?!.*(?:WITSML|Rig controls)).*(http:\/\/127\.0\.0\.1:\d+)/m.exec(output) ?? [];
        if (address) resolve(address);
      });
      exited.then(() => reject(new Error(output)), reject);
    });
    await check(url);
  } finally {
    child.kill();
    await exited;
  }
}

test.each(Object.keys(SOURCES))(
  'an install from a %s runs the demo and the server outside the checkout',
  async (source) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'drillops-install-'));
    try {
      writeFileSync(path.join(folder, 'package.json'), '{}');
      npm(folder, 'install', '--no-audit', '--no-fund', SOURCES[source](folder));

      for (const command of ['demo', 'serve']) {
        await whileRunning(folder, command, async (url) => {
          expect((await fetch(`${url}/health`)).status).toBe(200);

          // The service worker lists every file of the app, so this finds any that packing left out.
          const worker = await (await fetch(`${url}/service-worker.js`)).text();
          const files = Array.from(worker.matchAll(/url:"(\/[^"]+)"/g), ([, file]) => file);
          expect(files).toContainEqual(expect.stringMatching(/\.wasm$/));
          for (const file of files)
            expect([file, (await fetch(url + file, { method: 'HEAD' })).status]).toEqual([file, 200]);
        });
      }
    } finally {
      rmSync(folder, { recursive: true, force: true });
    }
  },
  INSTALL_MS,
);
