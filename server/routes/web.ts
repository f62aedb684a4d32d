import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../errors';

const API_PATH = /^(api|auth|sync)\//;
/** These have their content's hash in their names. */
const UNCHANGING_FILE = /^(_expo|assets)\//;
const NAMED_FILES = ['service-worker.js', 'favicon.ico'];

const CONTENT_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // expo-sqlite starts its worker through a blob.
  "worker-src 'self' blob:",
  // React Native for the web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const APP_HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  // expo-sqlite's worker shares memory with the page, which a browser allows only to an isolated origin.
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-embedder-policy': 'require-corp',
};

/** Serves the browser build. Any path that is not the API's or a file's is one of the app's own routes. */
export async function webRoutes(app: FastifyInstance, { config }: Context): Promise<void> {
  if (config.webDir === null) return;
  await app.register(fastifyStatic, {
    root: config.webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { permission: 'public' }, schema: { hide: true } },
    (request, reply) => {
      const path = request.params['*'];
      if (API_PATH.test(path)) throw new HttpError(404, 'noSuchRoute', 'The server has no such route.');
      if (UNCHANGING_FILE.test(path)) return sendFile(reply, path, 'public, max-age=31536000, immutable');
      return sendFile(reply, NAMED_FILES.includes(path) ? path : 'index.html', 'no-cache');
    },
  );

  // A file that one node of a fleet lacks during an upgrade must not be remembered as missing.
  app.addHook('onSend', async (_request, reply) => {
    if (reply.statusCode === 404) reply.header('cache-control', 'no-store');
  });
}

function sendFile(reply: FastifyReply, path: string, caching: string): FastifyReply {
  return reply.headers({ ...APP_HEADERS, 'cache-control': caching, vary: 'accept-encoding' }).sendFile(path);
}
