import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { buildApp } from './app';
import { createLocalBus } from './bus/local';
import { createPostgresBus } from './bus/postgres';
import type { Config } from './config';
import type { Context, Stop } from './context';
import { openServingDatabase } from './db/open';
import { watchAlerts } from './services/alerts/watch';
import { watchPlc } from './services/choke/watch';
import { watchFeed } from './services/feed/watch';
import { startSealing } from './services/safety/sealing';
import { superviseWells } from './services/supervisor';

export interface RunningServer {
  url: string;
  ctx: Context;
  app: FastifyInstance;
  close(): Promise<void>;
}

/** The database and the bus without a listener, for commands that act on a server's data. */
export async function openContext(
  config: Config,
  now = Date.now,
): Promise<Context & { close(): Promise<void> }> {
  const log = pino({ level: config.logLevel });
  const db = await openServingDatabase(config);
  const bus = config.databaseUrl ? await createPostgresBus(config.databaseUrl, log) : createLocalBus(log);
  async function close(): Promise<void> {
    await bus.close();
    await db.destroy();
  }
  return { config, db, bus, log, now, close };
}

export async function startServer(config: Config, now = Date.now): Promise<RunningServer> {
  const ctx = await openContext(config, now);
  const stops: Stop[] = [ctx.close];
  async function close(): Promise<void> {
    for (const stop of stops.splice(0).reverse()) await stop();
  }

  try {
    const app = await buildApp(ctx);
    stops.push(() => app.close());
    const url = await app.listen({ host: config.host, port: config.port });
    stops.push(await startSealing(ctx));
    // The feed starts last, so that the others hear its first readings.
    stops.push(await superviseWells(ctx, [watchAlerts, watchPlc, watchFeed]));
    return { url, ctx, app, close };
  } catch (error) {
    await close();
    throw error;
  }
}
