import { definitionOf, ENTITIES } from '@domain/records/registry';
import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance } from 'fastify';
import { Schema } from 'yup';
import { version } from '../../package.json';

/** Describes the routes added after it, from the schemas and permissions that guard them. */
export async function openApiRoutes(app: FastifyInstance): Promise<void> {
  const records = Object.fromEntries(
    ENTITIES.map((entity) => [entity, convertSchema(definitionOf(entity).schema) as object]),
  );

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'drillops',
        version,
        description: 'The component schemas are the records that sync carries.',
      },
      components: { schemas: records, securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema = {}, url, route }) {
      const permission = route.config?.permission;
      const parts = Object.entries(schema).map(([key, part]) => [
        key,
        part instanceof Schema ? convertSchema(part) : part,
      ]);
      const access =
        permission === 'public'
          ? {}
          : { description: `Permission: ${permission}.`, security: [{ accessToken: [] }] };
      return { url, schema: { ...Object.fromEntries(parts), ...access, hide: !schema.summary } };
    },
  });

  app.get(
    '/api/openapi.json',
    { config: { permission: 'public' }, schema: { summary: 'This document' } },
    () => app.swagger(),
  );
}
