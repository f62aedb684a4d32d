import { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { auditQuerySchema, type AuditQuery } from '@domain/protocol/audit';
import type { Context } from '../context';
import { readAuditPage, writeAuditCsv } from '../services/auditTrail';

const config = { permission: 'readAudit' } as const;

export function auditRoutes(app: FastifyInstance, ctx: Context): void {
  app.get<{ Querystring: AuditQuery }>(
    '/api/audit',
    { config, schema: { summary: 'Read the audit trail, newest first', querystring: auditQuerySchema } },
    ({ actor, query }) => readAuditPage(ctx.db, actor.orgId, query),
  );

  app.get<{ Querystring: AuditQuery }>(
    '/api/audit.csv',
    { config, schema: { summary: 'Export the audit trail', querystring: auditQuerySchema } },
    ({ actor, query }, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="audit-trail.csv"')
        .send(Readable.from(writeAuditCsv(ctx.db, actor.orgId, query))),
  );
}
