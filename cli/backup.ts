import type { Command } from 'commander';
import { addDataOptions } from './serverOptions';
import { runLazily } from './process';

const loadActions = (): Promise<typeof import('./backupActions')> => import('./backupActions');

export function addBackupCommands(program: Command): void {
  addDataOptions(program.command('backup'))
    .description("Write all of a server's data and keys to one new file. The server may be running.")
    .argument('<file>', 'where to write the backup')
    .action(runLazily(loadActions, 'backUp'));

  addDataOptions(program.command('restore'))
    .description("Replace a stopped server's data with a backup.")
    .argument('<file>', 'a file written by drillops backup')
    .action(runLazily(loadActions, 'restore'));

  addDataOptions(program.command('move-to-postgres'))
    .description("Copy a stopped server's SQLite data into the empty PostgreSQL database at --database-url.")
    .action(runLazily(loadActions, 'moveToPostgres'));
}
