import { flowAdjustmentRequestSchema, type FlowAdjustmentRequest } from '@domain/protocol/alerts';
import * as field from '@domain/records/fields';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { acceptBaseline, adjustFlow } from '../services/alerts/adjustments';
import { loadExplanation } from '../services/alerts/explanations';

const params = field.shape({ wellId: field.id() });
const config = { permission: 'acknowledgeAlerts' } as const;

/** Alerts and acknowledgements themselves are records, and travel by sync and the socket. */
export function alertRoutes(app: FastifyInstance, ctx: Context): void {
  app.get<{ Params: { alertId: string } }>(
    '/api/alerts/:alertId/explanation',
    {
      config: { permission: 'viewWells' },
      schema: { summary: "Rank an alert's likely causes", params: field.shape({ alertId: field.id() }) },
    },
    ({ actor, params: { alertId } }) => loadExplanation(ctx, actor.orgId, alertId),
  );

  app.put<{ Params: { wellId: string }; Body: FlowAdjustmentRequest }>(
    '/api/wells/:wellId/flow-adjustment',
    {
      config,
      schema: {
        summary: 'Set the auxiliary flow and the meter zero',
        params,
        body: flowAdjustmentRequestSchema,
      },
    },
    ({ actor, params: { wellId }, body }) => adjustFlow(ctx, actor, wellId, body),
  );

  app.post<{ Params: { wellId: string } }>(
    '/api/wells/:wellId/flow-baseline',
    { config, schema: { summary: 'Accept the recent pump stops as normal flow-back', params } },
    ({ actor, params: { wellId } }) => acceptBaseline(ctx, actor, wellId),
  );
}
