import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
} from 'fastify';
import { ValidationError, type Schema } from 'yup';
import type { Context } from './context';
import { HttpError, isStorageFailure } from './errors';
import { alertRoutes } from './routes/alerts';
import { auditRoutes } from './routes/audit';
import { authRoutes } from './routes/auth';
import { chokeRoutes } from './routes/choke';
import { costRoutes } from './routes/costs';
import { feedRoutes } from './routes/feeds';
import { guardRoutes } from './routes/guard';
import { healthRoutes } from './routes/health';
import { metricsRoutes } from './routes/metrics';
import { openApiRoutes } from './routes/openapi';
import { planRoutes } from './routes/plans';
import { safetyRoutes } from './routes/safety';
import { syncRoutes } from './routes/sync';
import { teamRoutes } from './routes/team';
import { webRoutes } from './routes/web';
import { socketRoutes } from './socket';

const ROUTES: ((app: FastifyInstance, ctx: Context) => unknown)[] = [
  openApiRoutes,
  metricsRoutes,
  healthRoutes,
  authRoutes,
  teamRoutes,
  auditRoutes,
  syncRoutes,
  feedRoutes,
  alertRoutes,
  chokeRoutes,
  safetyRoutes,
  costRoutes,
  planRoutes,
  socketRoutes,
  webRoutes,
];

/** Builds the HTTP application without listening. */
export async function buildApp(ctx: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: ctx.config.trustProxy ?? false,
    routerOptions: { maxParamLength: 200 },
    ...(ctx.config.tls && { https: ctx.config.tls }),
  });

  // A body is JSON and is never cast. A query or a path is text, so it has to be.
  app.setValidatorCompiler<Schema>(({ schema, httpPart }) => (data: unknown) => {
    try {
      return { value: schema.validateSync(data, { strict: httpPart === 'body' }) as unknown };
    } catch (error) {
      if (ValidationError.isError(error))
        return { error: new HttpError(400, 'invalid', error.message.slice(0, 500)) };
      throw error;
    }
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, code, message } = explainError(error, request.routeOptions.bodyLimit);
    if (statusCode >= 500)
      request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    return reply.code(statusCode).send({ code, message });
  });

  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1, chunkSize: 512 * 1024 },
    globalDecompression: false,
  });
  // The browser build sends a content policy of its own.
  await app.register(helmet, { contentSecurityPolicy: false, hsts: { includeSubDomains: false } });
  await guardRoutes(app, ctx);
  for (const addRoutes of ROUTES) await addRoutes(app, ctx);
  return app;
}

function explainError(error: FastifyError, bodyLimit: number): HttpError {
  const { statusCode = 500, code, message } = error;
  if (error instanceof HttpError) return error;
  if (statusCode === 413)
    return new HttpError(413, 'tooLarge', `A request can be at most ${bodyLimit / 1024} kB.`);
  if (statusCode < 500) return new HttpError(statusCode, code ?? 'invalid', message);
  if (isStorageFailure(error)) {
    return new HttpError(
      503,
      'storageUnavailable',
      "The server's database is full or out of reach. Try again later.",
    );
  }
  return new HttpError(
    500,
    'serverFault',
    'The server failed. Try again, and tell whoever runs it if it keeps failing.',
  );
}
