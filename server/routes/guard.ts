import type { FastifyInstance, FastifyRequest } from 'fastify';
import { can, describeRefusal, type Actor, type Permission } from '@domain/permissions';
import type { Context } from '../context';
import { HttpError } from '../errors';
import { auditDenial } from '../services/auditTrail';
import { authenticate, type Caller } from '../services/sessions';
import { refuseWhileLapsed } from '../services/subscription';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that states none is denied to everyone. */
    permission?: Permission | 'signedIn' | 'public';
    /** The route creates or edits something, which a lapsed subscription forbids. */
    needsSubscription?: boolean;
  }
  interface FastifyRequest {
    actor: Actor;
    caller: Caller;
  }
}

/** Checks every request before its body is read. Must come before the routes. */
export async function guardRoutes(app: FastifyInstance, ctx: Context): Promise<void> {
  app.decorateRequest('actor');
  app.decorateRequest('caller');

  app.addHook('onRequest', async (request, reply) => {
    const { permission, needsSubscription } = request.routeOptions.config;
    if (request.is404 || permission === 'public') return;
    // An office computer's browser cache would otherwise outlast the sign-out.
    reply.header('cache-control', 'no-store');

    request.caller = await requireCaller(ctx, request);
    request.actor = request.caller.actor;
    const refusal = findRefusal(request.actor, permission);
    if (refusal !== null) {
      await auditDenial(ctx, request.actor, `${request.method} ${request.routeOptions.url}: ${refusal}`);
      throw new HttpError(403, 'forbidden', refusal);
    }
    if (needsSubscription) await refuseWhileLapsed(ctx, request.actor.orgId);
  });
}

async function requireCaller(ctx: Context, request: FastifyRequest): Promise<Caller> {
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const caller = token === undefined ? null : await authenticate(ctx, token);
  if (!caller) throw new HttpError(401, 'unauthenticated', 'Sign in to continue.');
  return caller;
}

function findRefusal({ role }: Actor, permission: Permission | 'signedIn' | undefined): string | null {
  if (permission === undefined) return 'This route states no permission, so nobody may use it.';
  return permission === 'signedIn' || can(role, permission) ? null : describeRefusal(role, permission);
}
