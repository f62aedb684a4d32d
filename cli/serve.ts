import type { Command } from 'commander';
import { toIso } from '@domain/dates';
import { buildLink } from '@domain/protocol/auth';
import type { Context } from '../server/context';
import { issueCode, type IssuedCode } from '../server/services/auth/codes';
import { needsSetup } from '../server/services/auth/enrolment';
import { recoverAccount } from '../server/services/links';
import { openContext, startServer } from '../server/start';
import { runUntilStopped } from './process';
import {
  addDataOptions,
  addServerOptions,
  readDataConfig,
  readServerConfig,
  type DataOptions,
  type ServerOptions,
} from './serverOptions';

export function addServeCommands(program: Command): void {
  const serveCommand = program.command('serve').description("Run your team's server. It starts empty.");
  addServerOptions(serveCommand).action(serve);

  const addCommand = program
    .command('add-organization')
    .description('Print a one-time code that creates another organization and its admin in the app.');
  addDataOptions(addCommand).action((options: DataOptions) =>
    withServerData(options, async (ctx) => {
      printSetupCode(await issueCode(ctx.db, ctx.now(), { purpose: 'setup' }), ctx.config.publicUrl);
    }),
  );

  const recoverCommand = program
    .command('recover')
    .description('Print a one-time link that sets a new password, for a locked-out admin or any member.')
    .argument('<email>', "the account's email address");
  addDataOptions(recoverCommand).action((email: string, options: DataOptions) =>
    withServerData(options, async (ctx) => {
      const { code, expiresAt } = await recoverAccount(ctx, email);
      console.log(
        `Open this link on your server to set a new password. It works once, until ${toIso(expiresAt)}.`,
      );
      console.log(`\n  ${buildLink(ctx.config.publicUrl ?? '', code)}\n`);
    }),
  );
}

async function serve(options: ServerOptions): Promise<void> {
  const { ctx, url, close } = await startServer(readServerConfig(options));
  // Listen for Ctrl-C before saying anything, so that whoever reads the first line can stop the server cleanly.
  const stopped = runUntilStopped(close);
  console.log(`drillops is listening on ${url}`);
  if (ctx.config.rigHosts.length === 0) {
    console.log('No feed or PLC can be connected until its host is allowed with --rig-hosts.');
  }
  if (await needsSetup(ctx.db)) {
    printSetupCode(await issueCode(ctx.db, ctx.now(), { purpose: 'setup' }), ctx.config.publicUrl ?? url);
  }
  await stopped;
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
