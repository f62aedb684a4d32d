import { findDesignProblems } from '@domain/plans/design';
import * as field from '@domain/records/fields';
import { designSchema, type Design } from '@domain/records/plans';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../errors';
import { estimatePlan } from '../services/estimate';

/** A tablet sends the design on its screen, which may not have synced yet. Without one, the newest plan serves. */
const bodySchema = field.shape({ design: designSchema.optional() }).nullable().optional();

export function planRoutes(app: FastifyInstance, { db }: Context): void {
  app.post<{ Params: { id: string }; Body: { design?: Design } | null }>(
    '/wells/:id/estimate',
    {
      config: { permission: 'viewPlans' },
      schema: {
        summary: "Estimate a planned well's cost and risks",
        params: field.shape({ id: field.id() }),
        body: bodySchema,
      },
    },
    ({ actor, params, body }) => {
      const [problem] = body?.design ? findDesignProblems(body.design) : [];
      if (problem) throw new HttpError(400, 'invalid', problem.message);
      return estimatePlan(db, actor.orgId, params.id, body?.design);
    },
  );
}
