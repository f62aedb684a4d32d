import * as field from '@domain/records/fields';
import { loadEvidence, type Evidence } from '@domain/safety/evidence';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { createRecordCache } from '../db/recordCache';
import { HttpError } from '../errors';

export function safetyRoutes(app: FastifyInstance, { db }: Context): void {
  app.get<{ Params: { docId: string } }>(
    '/api/safety/:docId/evidence',
    {
      config: { permission: 'readAllSafetyDocs' },
      schema: {
        summary: "A safety document's evidence file, as of its newest seal",
        params: field.shape({ docId: field.id() }),
      },
    },
    async ({ actor, params }): Promise<Evidence> => {
      const evidence = await loadEvidence(createRecordCache(db, actor.orgId).lookup, params.docId);
      if (evidence) return evidence;
      throw new HttpError(
        404,
        'notSealed',
        'No sealed document has this id. Finish it and sync, then try again.',
      );
    },
  );
}
