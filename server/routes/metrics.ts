import { createHash, timingSafeEqual } from 'node:crypto';
import type {} from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context';
import { HttpError } from '../errors';

const digest = (text = ''): Buffer => createHash('sha256').update(text).digest();

/** Prometheus metrics, for whoever holds the metrics token. Without one, none are gathered. */
export function metricsRoutes(app: FastifyInstance, ctx: Context): void {
  const { metricsToken } = ctx.config;
  const registry = metricsToken ? gatherMetrics(app, ctx) : null;

  app.get(
    '/metrics',
    { config: { permission: 'public' }, schema: { summary: 'Prometheus metrics' } },
    (request, reply) => {
      if (!registry)
        throw new HttpError(404, 'notFound', 'Start the server with --metrics-token to publish metrics.');
      if (!timingSafeEqual(digest(request.headers.authorization), digest(`Bearer ${metricsToken}`))) {
        throw new HttpError(401, 'unauthenticated', 'Send the metrics token as a bearer token.');
      }
      reply.type(registry.contentType);
      return registry.metrics();
    },
  );
}

function gatherMetrics(app: FastifyInstance, { bus }: Context): Registry {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    name: 'drillops_request_seconds',
    help: 'Time to answer an HTTP request.',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    requests.observe({ method, route: routeOptions.url ?? 'other', status: statusCode }, elapsedTime / 1000);
  });

  const readings = new Counter({
    name: 'drillops_readings_total',
    help: 'Live readings from all nodes.',
    registers,
  });
  const newest = new Gauge({
    name: 'drillops_newest_reading_timestamp_seconds',
    help: "The time of each well's newest live reading.",
    labelNames: ['well'],
    registers,
  });
  bus.subscribe('readings', (event) => {
    const last = event.readings.at(-1);
    if (!last || event.isHistory) return;
    readings.inc(event.readings.length);
    newest.set({ well: event.wellId }, last.time / 1000);
  });

  const changes = new Counter({
    name: 'drillops_record_changes_total',
    help: 'Records written on all nodes, alerts and choke commands included.',
    labelNames: ['entity'],
    registers,
  });
  bus.subscribe('records', ({ changed }) => changed.forEach(({ entity }) => changes.inc({ entity })));

  new Gauge({
    name: 'drillops_sockets',
    help: 'Sockets open on this node.',
    registers,
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
  return registry;
}
