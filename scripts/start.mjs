// npm start [-- options of `drillops demo`]
import { createRequire } from 'node:module';
import path from 'node:path';
import { announce, installIfNeeded, ROOT } from './project.mjs';
import { buildIfStale } from './targets.mjs';

installIfNeeded();
await buildIfStale();
announce('Starting the demo');

// The command runs in this process, so that Ctrl-C and other signals reach it directly.
const command = path.join(ROOT, 'dist/cli.js');
process.argv.splice(1, 1, command, 'demo');
createRequire(import.meta.url)(command);
