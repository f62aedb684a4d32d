import type { FastifyInstance } from 'fastify';
import {
  idParamsSchema as params,
  inviteSchema,
  memberChangeSchema,
  subscriptionSchema,
  type InviteRequest,
  type MemberChange,
  type Subscription,
} from '@domain/protocol/team';
import type { Context } from '../context';
import { cancelInvite, inviteMember, issueReset } from '../services/links';
import { signOutDevice } from '../services/sessions';
import { setSubscription } from '../services/subscription';
import { changeMember, confirmMemberReview, readTeam } from '../services/team';
import { NO_CONTENT } from './openapi';

interface ById {
  Params: { id: string };
}

// Taking access away, and renewing, have to work after a lapse. Only inviting stops.
const config = { permission: 'manageTeam' } as const;

export function teamRoutes(app: FastifyInstance, ctx: Context): void {
  app.get(
    '/api/team',
    { config, schema: { summary: 'List members, invites, devices and seats' } },
    (request) => readTeam(ctx, request.caller),
  );

  app.post<{ Body: InviteRequest }>(
    '/api/team/invites',
    {
      config: { ...config, needsSubscription: true },
      schema: { summary: 'Invite someone, replacing any earlier invite to that address', body: inviteSchema },
    },
    ({ actor, body }) => inviteMember(ctx, actor, body),
  );

  app.delete<ById>(
    '/api/team/invites/:id',
    { config, schema: { ...NO_CONTENT, summary: 'Cancel an invite', params } },
    async (request, reply) => {
      await cancelInvite(ctx, request.actor, request.params.id);
      return reply.code(204).send();
    },
  );

  app.patch<ById & { Body: MemberChange }>(
    '/api/team/members/:id',
    {
      config,
      schema: { summary: 'Change a role, deactivate or reactivate', params, body: memberChangeSchema },
    },
    (request) => changeMember(ctx, request.actor, request.params.id, request.body),
  );

  app.post<ById>(
    '/api/team/members/:id/reset',
    { config, schema: { summary: 'Issue a password reset link', params } },
    (request) => issueReset(ctx, request.actor, request.params.id),
  );

  app.delete<ById>(
    '/api/team/devices/:id',
    { config, schema: { ...NO_CONTENT, summary: 'Sign a device out', params } },
    async (request, reply) => {
      await signOutDevice(ctx, request.actor, request.params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/api/team/review',
    { config, schema: { ...NO_CONTENT, summary: 'Confirm that the members were reviewed after a restore' } },
    async ({ actor }, reply) => {
      await confirmMemberReview(ctx, actor);
      return reply.code(204).send();
    },
  );

  app.put<{ Body: Subscription }>(
    '/api/subscription',
    { config, schema: { summary: 'Report the tier and whether it has lapsed', body: subscriptionSchema } },
    ({ actor, body }) => setSubscription(ctx, actor, body),
  );
}
