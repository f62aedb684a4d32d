import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { announce, readJson, ROOT, runExpo } from './project.mjs';

const COMMON_SOURCES = ['domain', 'package.json', 'scripts/targets.mjs'];
const COMPRESSIBLE = /\.(js|css|html|ttf|wasm|wav)$/;
/** Within a few percent of the best ratio, at a twentieth of the time. */
const BROTLI_QUALITY = 6;

const TARGETS = {
  cli: {
    title: 'the drillops command',
    output: 'dist/cli.js',
    sources: ['cli', 'server', 'rig'],
    build: buildCli,
  },
  web: {
    title: 'the web app (a minute or two, the first time)',
    output: 'dist/web/index.html',
    sources: [
      'app',
      'src',
      'assets',
      'public',
      'app.config.ts',
      'babel.config.js',
      'metro.config.js',
      'scripts/service-worker.js',
    ],
    build: buildWeb,
  },
};

/** Builds each named target whose sources have changed since it was last built. */
export async function buildIfStale(names = Object.keys(TARGETS)) {
  mkdirSync(inRoot('dist'), { recursive: true });
  for (const name of names) {
    if (!(name in TARGETS))
      throw new Error(`"${name}" is not a target. Use one of: ${Object.keys(TARGETS).join(', ')}.`);
    const { title, output, sources, build } = TARGETS[name];
    const fingerprint = hashFiles(
      [...sources, ...COMMON_SOURCES].flatMap((source) => listFiles(inRoot(source))),
    );
    const stamp = inRoot(`dist/${name}.fingerprint`);
    if (existsSync(inRoot(output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
      continue;

    announce(`Building ${title}`);
    await build();
    writeFileSync(stamp, fingerprint);
  }
}

async function buildCli() {
  // Tests build from several processes at once, and none may start a half-written file.
  const next = inRoot(`dist/cli.${process.pid}.js`);
  await bundle({
    entryPoints: ['cli/main.ts'],
    outfile: next,
    platform: 'node',
    target: 'node20',
    tsconfig: 'tsconfig.server.json',
    external: Object.keys(readJson('package.json').dependencies),
  });
  renameSync(next, inRoot('dist/cli.js'));
}

async function buildWeb() {
  // Built aside and swapped in, so that a running server never hands out half a build.
  const next = inRoot('dist/web.next');
  runExpo(['export', '--platform', 'web', '--output-dir', next]);
  rmSync(path.join(next, 'metadata.json'));

  const precached = listFiles(next).map((file) => ({
    url: `/${path.relative(next, file).replaceAll(path.sep, '/')}`,
    revision: hashFiles([file]),
  }));
  await bundle({
    entryPoints: ['scripts/service-worker.js'],
    outfile: path.join(next, 'service-worker.js'),
    minify: true,
    define: { 'self.PRECACHED': JSON.stringify(precached) },
  });

  for (const file of listFiles(next).filter((name) => COMPRESSIBLE.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
    );
  }
  rmSync(inRoot('dist/web'), { recursive: true, force: true });
  renameSync(next, inRoot('dist/web'));
}

async function bundle(options) {
  // Imported late: this file loads before the packages are installed.
  const esbuild = await import('esbuild');
  await esbuild.build({ absWorkingDir: ROOT, bundle: true, logLevel: 'warning', ...options });
}

function inRoot(name) {
  return path.join(ROOT, name);
}

function listFiles(location) {
  if (!statSync(location).isDirectory()) return /\.test\.tsx?$/.test(location) ? [] : [location];
  return readdirSync(location)
    .sort()
    .flatMap((name) => listFiles(path.join(location, name)));
}

function hashFiles(files) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}
