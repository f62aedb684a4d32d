// npm run test:postgres: the server's tests, and those of several nodes, on a PostgreSQL started for them.
import { startPostgres } from '../tests/support/postgres.js';
import { announce, installIfNeeded, runTool } from './project.mjs';

const SERVER_TESTS = ['server/', 'tests/faults/', 'tests/fleet/'];
const args = process.argv.slice(2);

installIfNeeded();
announce('Starting PostgreSQL');
const postgres = await startPostgres();
process.on('exit', postgres.close).on('SIGINT', () => process.exit(1));
process.env.TEST_POSTGRES_URL = postgres.url;
runTool('jest', 'jest', [...(args.length > 0 ? args : SERVER_TESTS), '--selectProjects', 'node', 'fleet']);
