import { definitionOf, ENTITIES } from '@domain/records/registry';
import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance } from 'fastify';
import { Schema } from 'yup';
import { version } from '../../package.json';

declare module 'fastify' {
  interface FastifySchema {
    /** Shown in the API document, and not enforced. */
    described?: { body?: Schema; reply: Schema };
  }
}

interface Choice {
  type?: string | string[];
  enum?: unknown[];
}

/** For the schema of a route that answers 204. */
export const NO_CONTENT = { response: { 204: { description: 'Done', type: 'null' } } };

/** The converter leaves null out of a nullable choice. */
function toJsonSchema(schema: Schema): object {
  return JSON.parse(JSON.stringify(convertSchema(schema)), (_key, part: Choice | null) =>
    part?.enum && part.type?.includes('null') ? { ...part, enum: [...new Set([...part.enum, null])] } : part,
  ) as object;
}

/** Describes the routes added after it, from the schemas and permissions that guard them. */
export async function openApiRoutes(app: FastifyInstance): Promise<void> {
  const records = Object.fromEntries(
    ENTITIES.map((entity) => [entity, toJsonSchema(definitionOf(entity).schema)]),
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
    transform({ schema: { described, ...schema } = {}, url, route }) {
      const permission = route.config?.permission;
      const parts = Object.entries(schema).map(([key, part]) => [
        key,
        part instanceof Schema ? toJsonSchema(part) : part,
      ]);
      if (described?.body) parts.push(['body', toJsonSchema(described.body)]);
      if (described) parts.push(['response', { 200: toJsonSchema(described.reply) }]);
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
