import { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import type { Schema } from 'yup';
import {
  feedSchemas,
  type FeedSettings,
  type LogAddress,
  type StoreLogin,
  type StoreSummary,
} from '@domain/protocol/feeds';
import * as field from '@domain/records/fields';
import type { Context } from '../context';
import type { TimeRange } from '../db/readings';
import { HttpError } from '../errors';
import { writeReadingsCsv } from '../services/feed/export';
import { previewLog } from '../services/feed/preview';
import { getFeed, removeFeed, saveFeed } from '../services/feed/settings';
import { visitStore } from '../services/feed/stores';
import { requireWell } from '../services/records';
import type { StoreClient } from '../witsml/client';
import { NO_CONTENT } from './openapi';

const PATH = '/api/wells/:wellId/feed';
const params = field.shape({ wellId: field.id() });
const reading = { permission: 'connectRig' } as const;
const editing = { ...reading, needsSubscription: true };

interface WellRoute<Body = unknown> {
  Params: { wellId: string };
  Body: Body;
}

export function feedRoutes(app: FastifyInstance, ctx: Context): void {
  app.get<WellRoute>(
    PATH,
    { config: reading, schema: { summary: "Read a well's feed settings, without the password", params } },
    async ({ actor, params: { wellId } }) => ({ feed: await getFeed(ctx, actor.orgId, wellId) }),
  );

  app.put<WellRoute<FeedSettings>>(
    PATH,
    {
      config: editing,
      schema: { summary: 'Check a feed against its store, and save it', params, body: feedSchemas.settings },
    },
    async ({ actor, params: { wellId }, body }) => ({ feed: await saveFeed(ctx, actor, wellId, body) }),
  );

  app.delete<WellRoute>(
    PATH,
    {
      config: editing,
      schema: { ...NO_CONTENT, summary: "Disconnect a well's feed; its readings stay", params },
    },
    async ({ actor, params: { wellId } }, reply) =>
      reply.code(204).send(await removeFeed(ctx, actor, wellId)),
  );

  /** These only read, but are POSTs so that the password stays out of the URL. */
  function addStoreRoute(
    name: string,
    summary: string,
    body: Schema,
    ask: (client: StoreClient, log: LogAddress) => Promise<unknown>,
  ): void {
    app.post<WellRoute<StoreLogin & LogAddress>>(
      `${PATH}/${name}`,
      { config: reading, schema: { summary, params, body } },
      ({ actor: { orgId }, params: { wellId }, body: sent }) =>
        visitStore(ctx, { orgId, wellId }, sent, (client) => ask(client, sent)),
    );
  }

  addStoreRoute(
    'test',
    'Sign in to a WITSML store and list its wells',
    feedSchemas.login,
    async (client): Promise<StoreSummary> => ({
      version: client.version,
      name: client.name,
      wells: await client.listWells(),
    }),
  );
  addStoreRoute(
    'wellbores',
    "List the wellbores of a store's well",
    feedSchemas.well,
    (client, { wellUid }) => client.listWellbores(wellUid),
  );
  addStoreRoute('logs', "List the logs of a store's wellbore", feedSchemas.wellbore, (client, log) =>
    client.listLogs(log.wellUid, log.wellboreUid),
  );
  addStoreRoute(
    'preview',
    "Read a log's curves and latest values, and suggest a mapping",
    feedSchemas.log,
    (client, log) => previewLog(client, log, ctx.now),
  );

  app.get<WellRoute & { Querystring: TimeRange }>(
    '/api/wells/:wellId/readings.csv',
    {
      config: { permission: 'viewWells' },
      schema: {
        summary: 'Export readings from one instant up to another, in epoch milliseconds, as CSV',
        params,
        querystring: feedSchemas.exportRange,
      },
    },
    async ({ actor, params: { wellId }, query }, reply) => {
      await requireWell(ctx.db, actor.orgId, wellId);
      if (query.to <= query.from) throw new HttpError(400, 'invalid', 'The end must be after the start.');
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="readings.csv"')
        .send(Readable.from(writeReadingsCsv(ctx.db, wellId, query), { objectMode: false }));
    },
  );
}
