// npm run build [-- cli | web]. Also npm's `prepare` step, so that a tarball or a git install has dist/.
import { installIfNeeded } from './project.mjs';
import { buildIfStale } from './targets.mjs';

const names = process.argv.slice(2);

// `npm ci` only readies a checkout: whatever is run next builds the part that it needs.
if (process.env.npm_command !== 'ci') {
  installIfNeeded();
  await buildIfStale(names.length > 0 ? names : undefined);
}
