import { plcSettingsSchema, type PlcSettings } from '@domain/choke/plcSettings';
import { armRequestSchema, type ArmRequest } from '@domain/protocol/choke';
import * as field from '@domain/records/fields';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import {
  armPlc,
  disarmPlc,
  getPlcConnection,
  removePlc,
  savePlc,
  testPlc,
} from '../services/choke/connections';
import { NO_CONTENT } from './openapi';

const PATH = '/api/wells/:wellId/plc';
const params = field.shape({ wellId: field.id() });
const config = { permission: 'connectRig' } as const;
/** Disarming and removing are left out: making a well safer must work after a lapse too. */
const editing = { ...config, needsSubscription: true };

interface WellRoute<Body = unknown> {
  Params: { wellId: string };
  Body: Body;
}

/** Connecting a PLC. No route writes to one: setpoints travel only on the socket. */
export function chokeRoutes(app: FastifyInstance, ctx: Context): void {
  app.get<WellRoute>(
    PATH,
    { config, schema: { summary: "Read a well's PLC settings", params } },
    async ({ actor, params: { wellId } }) => ({ plc: await getPlcConnection(ctx, actor.orgId, wellId) }),
  );

  app.put<WellRoute<PlcSettings>>(
    PATH,
    {
      config: editing,
      schema: { summary: 'Save PLC settings; a change disarms it', params, body: plcSettingsSchema },
    },
    async ({ actor, params: { wellId }, body }) => ({ plc: await savePlc(ctx, actor, wellId, body) }),
  );

  app.delete<WellRoute>(
    PATH,
    { config, schema: { ...NO_CONTENT, summary: "Remove a well's PLC", params } },
    async ({ actor, params: { wellId } }, reply) => reply.code(204).send(await removePlc(ctx, actor, wellId)),
  );

  app.post<WellRoute<PlcSettings>>(
    `${PATH}/test`,
    { config, schema: { summary: 'Read a PLC once with these settings', params, body: plcSettingsSchema } },
    async ({ actor, params: { wellId }, body }) => ({
      reading: await testPlc(ctx, actor.orgId, wellId, body),
    }),
  );

  app.post<WellRoute<ArmRequest>>(
    `${PATH}/arm`,
    {
      config: editing,
      schema: {
        ...NO_CONTENT,
        summary: "Arm choke control and name the well's operators",
        params,
        body: armRequestSchema,
      },
    },
    async ({ actor, params: { wellId }, body }, reply) =>
      reply.code(204).send(await armPlc(ctx, actor, wellId, body)),
  );

  app.delete<WellRoute>(
    `${PATH}/arm`,
    { config, schema: { ...NO_CONTENT, summary: 'Disarm choke control', params } },
    async ({ actor, params: { wellId } }, reply) => reply.code(204).send(await disarmPlc(ctx, actor, wellId)),
  );
}
