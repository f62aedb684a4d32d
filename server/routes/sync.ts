import { MAX_PUSH_BYTES, pushSchema, syncLogsSchema, type PushReply } from '@domain/protocol/sync';
import * as field from '@domain/records/fields';
import { ENTITIES } from '@domain/records/registry';
import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import type { Context } from '../context';
import { HttpError } from '../errors';
import { listSyncLogs, saveSyncLogs } from '../services/sync/logs';
import { pullPage, pullRecord } from '../services/sync/pull';
import { pushOperations } from '../services/sync/push';
import { NO_CONTENT } from './openapi';
import { pullDescription, pullOneDescription, pushDescription } from './syncSchemas';

const cursorSchema = yup.object({ cursor: yup.string().max(200).default('') });
const recordSchema = yup.object({ entity: field.choice('Entity', ENTITIES), id: field.id() });

// Every member syncs. What they may read and write is decided record by record, from the registry.
const config = { permission: 'signedIn' } as const;

export function syncRoutes(app: FastifyInstance, ctx: Context): void {
  app.post<{ Body: yup.InferType<typeof pushSchema> }>(
    '/sync/push',
    {
      config,
      bodyLimit: MAX_PUSH_BYTES,
      schema: { summary: 'Apply queued operations', body: pushSchema, described: pushDescription },
    },
    async ({ actor, body }): Promise<PushReply> => {
      if (body.memberId && body.memberId !== actor.memberId) {
        throw new HttpError(
          403,
          'forbidden',
          'These changes were made by another member, who must send them.',
        );
      }
      return pushOperations(ctx, actor, body.operations, body.cursor);
    },
  );

  app.get<{ Querystring: yup.InferType<typeof cursorSchema> }>(
    '/sync/pull',
    {
      config,
      schema: { summary: 'Read one page of changes', querystring: cursorSchema, described: pullDescription },
    },
    async ({ actor, query }, reply) =>
      reply.type('application/json').send(await pullPage(ctx, actor, query.cursor)),
  );

  app.get<{ Params: yup.InferType<typeof recordSchema> }>(
    '/sync/pull/:entity/:id',
    { config, schema: { summary: 'Read one record', params: recordSchema, described: pullOneDescription } },
    async ({ actor, params }) => ({ row: await pullRecord(ctx, actor, params.entity, params.id) }),
  );

  app.post<{ Body: yup.InferType<typeof syncLogsSchema> }>(
    '/sync/logs',
    {
      config,
      bodyLimit: MAX_PUSH_BYTES,
      schema: { ...NO_CONTENT, summary: "Keep a tablet's sync history", body: syncLogsSchema },
    },
    async ({ actor, body }, reply) => {
      await saveSyncLogs(ctx.db, actor, body.logs);
      return reply.code(204).send();
    },
  );

  app.get('/sync/logs', { config, schema: { summary: 'List your sync history' } }, async ({ actor }) => ({
    logs: await listSyncLogs(ctx.db, actor),
  }));
}
