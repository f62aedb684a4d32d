import { toIso } from '@domain/dates';
import { buildLink } from '@domain/protocol/auth';
import type { Context } from '../server/context';
import { findNarrowEncoding } from '../server/db/open';
import { issueCode, type IssuedCode } from '../server/services/auth/codes';
import { needsSetup } from '../server/services/auth/enrolment';
import { recoverAccount } from '../server/services/links';
import { openContext, startServer } from '../server/start';
import { runUntilStopped } from './process';
import { readDataConfig } from './serverData';
import { readServerConfig, type DataOptions, type ServerOptions } from './serverOptions';

export async function serve(options: ServerOptions): Promise<void> {
  const { ctx, url, close } = await startServer(readServerConfig(options));
  // Listen for Ctrl-C before saying anything, so that whoever reads the first line can stop the server cleanly.
  const stopped = runUntilStopped(close);
  console.log(`drillops is listening on ${url}`);
  if (ctx.config.rigHosts.length === 0) {
    console.log('No feed or PLC can be connected until its host is allowed with --rig-hosts.');
  }
  for (const host of ctx.config.rigHosts.filter((entry) => /[/*]/.test(entry))) {
    console.log(`--rig-hosts has "${host}", which allows nothing. Name each host as host or host:port.`);
  }
  const encoding = await findNarrowEncoding(ctx.db);
  if (encoding) {
    console.log(
      `A ${encoding} database refuses choke commands and some text. Restore a backup into a UTF8 one.`,
    );
  }
  if (await needsSetup(ctx.db)) {
    printSetupCode(await issueCode(ctx.db, ctx.now(), { purpose: 'setup' }), ctx.config.publicUrl ?? url);
  }
  await stopped;
}

export function addOrganization(options: DataOptions): Promise<void> {
  return withServerData(options, async (ctx) => {
    printSetupCode(await issueCode(ctx.db, ctx.now(), { purpose: 'setup' }), ctx.config.publicUrl);
  });
}

export function recover(email: string, options: DataOptions): Promise<void> {
  return withServerData(options, async (ctx) => {
    const { code, expiresAt } = await recoverAccount(ctx, email);
    console.log(
      `Open this link on your server to set a new password. It works once, until ${toIso(expiresAt)}.`,
    );
    console.log(`\n  ${buildLink(ctx.config.publicUrl ?? '', code)}\n`);
  });
}

function printSetupCode({ code, expiresAt }: IssuedCode, serverUrl: string | null): void {
  const place = serverUrl ? `Open ${serverUrl}/setup` : 'In the app, choose "Set up an organization"';
  console.log(`\n${place} and enter this code. It works once, until ${toIso(expiresAt)}.`);
  console.log(`\n  Setup code: ${code}\n`);
}

async function withServerData(options: DataOptions, work: (ctx: Context) => Promise<void>): Promise<void> {
  const ctx = await openContext(readDataConfig(options));
  try {
    await work(ctx);
  } finally {
    await ctx.close();
  }
}
