import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { startTestServer } from '../../tests/support/server';

const PAGE = '<!doctype html><title>DrillOps</title>';
const SCRIPT = 'console.log("app");';

let folder;
let server;
const get = (url, headers) => server.app.inject({ url, headers });

beforeAll(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'drillops-web-'));
  const webDir = path.join(folder, 'web');
  mkdirSync(path.join(webDir, '_expo'), { recursive: true });
  writeFileSync(path.join(folder, 'outside.txt'), 'private');
  writeFileSync(path.join(webDir, 'index.html'), PAGE);
  writeFileSync(path.join(webDir, '_expo/app.js'), SCRIPT);
  writeFileSync(path.join(webDir, '_expo/app.js.br'), brotliCompressSync(SCRIPT));
  server = await startTestServer({ webDir });
});

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test.each(['/', '/sync', '/wells/a.b/live?at=1'])(
  '%s opens the app, isolated and never from a stale cache',
  async (url) => {
    const { body, headers } = await get(url);
    expect(body).toBe(PAGE);
    expect(headers).toMatchObject({
      'cache-control': 'no-cache',
      'cross-origin-opener-policy': 'same-origin',
      'cross-origin-embedder-policy': 'require-corp',
    });
  },
);

test('a bundle goes out compressed to a browser that takes that, and may be kept', async () => {
  const { rawPayload, headers } = await get('/_expo/app.js', { 'accept-encoding': 'gzip, br' });
  expect(rawPayload).toEqual(brotliCompressSync(SCRIPT));
  expect(headers['cache-control']).toContain('immutable');
  expect((await get('/_expo/app.js')).body).toBe(SCRIPT);
});

test.each(['/api/nothing', '/sync/nothing', '/_expo/missing.js'])(
  '%s is not answered with the app, or kept',
  async (url) => {
    const { statusCode, headers } = await get(url);
    expect(statusCode).toBeGreaterThanOrEqual(400);
    expect(headers['cache-control'] ?? '').not.toContain('immutable');
  },
);

test('a path cannot leave the build', async () => {
  expect((await get('/_expo/..%2f..%2foutside.txt')).body).not.toContain('private');
});
