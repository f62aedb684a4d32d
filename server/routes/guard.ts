import type { Actor, Permission } from '@domain/permissions';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

declare module 'fastify' {
  interface FastifyContextConfig {
    permission?: Permission | 'signedIn' | 'public';
  }
  interface FastifyRequest {
    actor: Actor;
  }
}

// SEAM
export async function guardRoutes(app: FastifyInstance, ctx: Context): Promise<void> {}
