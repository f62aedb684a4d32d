import { forecastFinalCost, type Forecast } from '@domain/costs/forecast';
import { buildLedger, type BudgetedWell } from '@domain/costs/ledger';
import * as field from '@domain/records/fields';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { listRecords } from '../db/records';
import { createProgressReader } from '../services/progress';
import { requireWell } from '../services/records';

export function costRoutes(app: FastifyInstance, ctx: Context): void {
  const { db } = ctx;
  const readProgress = createProgressReader(ctx);

  app.get(
    '/api/progress',
    {
      config: { permission: 'viewWells' },
      schema: { summary: "Each well's latest report date and depth, without its costs" },
    },
    async ({ actor }) => ({ wells: await readProgress(actor.orgId) }),
  );

  app.get<{ Params: { wellId: string } }>(
    '/api/wells/:wellId/forecast',
    {
      config: { permission: 'viewMoney' },
      schema: { summary: "Project a well's final cost", params: field.shape({ wellId: field.id() }) },
    },
    async ({ actor: { orgId }, params: { wellId } }): Promise<Forecast> =>
      forecastFinalCost(
        buildLedger({
          well: (await requireWell(db, orgId, wellId)) as BudgetedWell,
          sections: await listRecords(db, orgId, 'holeSection', { wellId }),
          budgets: [],
          reports: await listRecords(db, orgId, 'dailyCost', { wellId }),
          nptEvents: await listRecords(db, orgId, 'nptEvent', { wellId }),
        }),
      ),
  );
}
