#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../package.json';
import { addAlertsCommand } from './alerts';
import { addBackupCommands } from './backup';
import { addDemoCommand } from './demo';
import { explainFailure } from './failures';
import { addReadingsCommand } from './readings';
import { addRigCommand } from './rig';
import { addServeCommands } from './serve';
import { addVerifyCommand } from './verify';

const program = new Command('drillops')
  .description('Managed pressure drilling monitoring, choke control, safety records and well costs.')
  .version(version)
  .showHelpAfterError('Add --help to see the options.');

for (const addCommands of [
  addDemoCommand,
  addServeCommands,
  addBackupCommands,
  addRigCommand,
  addReadingsCommand,
  addAlertsCommand,
  addVerifyCommand,
]) {
  addCommands(program);
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

program.parseAsync().catch((error: Error) => {
  console.error(`drillops: ${explainFailure(error)}`);
  process.exit(1);
});
