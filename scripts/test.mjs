// npm test, and npm run test:browser, test:field and test:package. Further arguments go to Jest or Playwright.
import { existsSync } from 'node:fs';
import { announce, installIfNeeded, runTool } from './project.mjs';
import { buildIfStale } from './targets.mjs';

function runJest(projects, args) {
  announce(`Running Jest (${projects.join(', ')})`);
  // The list of projects comes last, where it cannot swallow a path.
  runTool('jest', 'jest', [...args, '--selectProjects', ...projects]);
}

function testCode(args) {
  if (args.length === 0) {
    announce('Linting');
    runTool('eslint', 'eslint', ['--cache', '--max-warnings', '0', '.']);
    announce('Checking types');
    for (const project of ['tsconfig.server.json', 'tsconfig.json'])
      runTool('typescript', 'tsc', ['-p', project]);
  }
  runJest(['node', 'ios', 'android'], args);
}

async function testInBrowser(args) {
  await buildIfStale();
  announce('Running the browser tests');
  runTool('@playwright/test', 'playwright', ['test', ...args]);
}

function testFieldData(args) {
  if (!existsSync(process.env.FIELD_DATA_DIR ?? '')) {
    console.error('Set FIELD_DATA_DIR to the folder of public rig logs and records. See docs/testing.md.');
    process.exit(1);
  }
  runJest(['field'], args);
}

const SUITES = new Map([
  ['browser', testInBrowser],
  ['field', testFieldData],
  ['package', (args) => runJest(['package'], args)],
]);
const [first, ...rest] = process.argv.slice(2);

installIfNeeded();
if (SUITES.has(first)) await SUITES.get(first)(rest);
else testCode(process.argv.slice(2));
