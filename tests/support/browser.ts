import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { signIn as signInOverHttp } from './server';

export { expect };
export const DEMO_PASSWORD = 'rotating control device';
export const SIZES = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

const COMMAND = path.join(__dirname, '../../dist/cli.js');
const ADDRESS_LINES = {
  url: 'App',
  rigUrl: 'Rig controls',
  storeUrl: 'WITSML store',
  plcAddress: 'Choke PLC',
};

export function emailOf(role) {
  return `${role.toLowerCase()}@demo.test`;
}

/** Runs the built `drillops demo` on free ports, and resolves once it has printed its addresses. */
export async function startDemo({ args = [], dataDir, port = 0, command = COMMAND }) {
  const env = {
    ...process.env,
    PORT: String(port),
    DRILLOPS_DATA_DIR: dataDir,
    DRILLOPS_DEMO_PASSWORD: DEMO_PASSWORD,
  };
  const child = spawn(process.execPath, [command, 'demo', ...args], { env, cwd: dataDir });
  const exited = once(child, 'exit');
  let output = '';

  const addresses = await new Promise((resolve, reject) => {
    function read(chunk) {
      output += chunk;
      const found = Object.entries(ADDRESS_LINES).map(([key, label]) => [
        key,
        new RegExp(`^\\s*${label}: +(\\S+).*\\n`, 'm').exec(output)?.[1],
      ]);
      if (found.every(([, address]) => address)) resolve(Object.fromEntries(found));
    }
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(`The demo ended early:\n${output}`)), reject);
  });

  return {
    ...addresses,
    dataDir,
    readOutput: () => output,
    /** A role's HTTP client, with the `http`, `save`, `push` and `pull` of tests/support/server.ts. */
    as: (role) => signInOverHttp(addresses.url, emailOf(role), DEMO_PASSWORD),
    async stop() {
      child.kill();
      await exited;
    },
  };
}

/** Signs in through the form and waits for the Well List. */
export async function signIn(page, role) {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(emailOf(role));
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Wells', exact: true })).toBeVisible();
}

/** Opens a well from the Well List, and one of its tabs. */
export async function openWell(page, name, tab) {
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('tablist', { name: 'Parts of this well' }).getByRole('tab', { name: tab }).click();
}

/** Screens lower in the stack stay in the page, hidden, and would match `page.getByText` too. */
export function shown(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

/**
 * Every test gets a demo of its own, and fails if its pages throw.
 * Options: `test.use({ demoArgs: '--empty' })`, or `{ demoArgs: { replay: file, speed: 6 } }`.
 */
export const test = base.extend({
  demoArgs: ['', { option: true }],

  demo: async ({ demoArgs }, use, testInfo) => {
    const dataDir = mkdtempSync(path.join(tmpdir(), 'drillops-demo-'));
    const args =
      typeof demoArgs === 'string'
        ? demoArgs.split(' ').filter(Boolean)
        : Object.entries(demoArgs).map(([name, value]) =>
            value === true ? `--${name}` : `--${name}=${value}`,
          );
    const demo = await startDemo({ args, dataDir });
    await use(demo);
    await demo.stop();
    if (testInfo.status !== testInfo.expectedStatus)
      await testInfo.attach('demo output', { body: demo.readOutput() });
    rmSync(dataDir, { recursive: true, force: true });
  },

  baseURL: ({ demo }, use) => use(demo.url),

  context: async ({ context }, use) => {
    const errors = watchErrors(context);
    await use(context);
    expect(errors).toEqual([]);
  },

  /** Another tablet, with its own storage, signed in as a role: `const page = await tablet('approver')`. */
  tablet: async ({ browser, demo }, use) => {
    const opened = [];
    await use(async (role, options = {}) => {
      const context = await browser.newContext({ baseURL: demo.url, ...options });
      opened.push({ context, errors: watchErrors(context) });
      const page = await context.newPage();
      await signIn(page, role);
      return page;
    });
    for (const { context } of opened) await context.close();
    expect(opened.flatMap(({ errors }) => errors)).toEqual([]);
  },
});

function watchErrors(context) {
  const errors = [];
  context.on('weberror', (event) => errors.push(event.error().stack));
  return errors;
}
