import type { Command } from 'commander';
import { runLazily } from './process';
import { addDataOptions, addServerOptions } from './serverOptions';

const loadActions = (): Promise<typeof import('./serveActions')> => import('./serveActions');

export function addServeCommands(program: Command): void {
  addServerOptions(program.command('serve'))
    .description("Run your team's server. It starts empty.")
    .action(runLazily(loadActions, 'serve'));

  addDataOptions(program.command('add-organization'))
    .description('Print a one-time code that creates another organization and its admin in the app.')
    .action(runLazily(loadActions, 'addOrganization'));

  addDataOptions(program.command('recover'))
    .description('Print a one-time link that sets a new password, for a locked-out admin or any member.')
    .argument('<email>', "the account's email address")
    .action(runLazily(loadActions, 'recover'));
}
