import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import type { Schema } from 'yup';
import {
  acceptInviteSchema,
  changePasswordSchema,
  codeSchema,
  extendSessionSchema,
  refreshSchema,
  resetPasswordSchema,
  setupSchema,
  signInSchema,
  type AcceptInviteRequest,
  type ChangePasswordRequest,
  type ExtendSessionRequest,
  type ResetPasswordRequest,
  type ServerStatus,
  type SetupRequest,
  type SignInRequest,
} from '@domain/protocol/auth';
import type { Context } from '../context';
import {
  acceptInvite,
  changePassword,
  describeLink,
  needsSetup,
  resetPassword,
  setUpOrganization,
} from '../services/auth/enrolment';
import { extendSession, refreshSession, signIn, signOutDevice } from '../services/sessions';
import { NO_CONTENT } from './openapi';

/** Anyone can send these, so they are kept small. */
const MAX_BODY_BYTES = 8 * 1024;

function openToAll(summary: string, body: Schema): RouteShorthandOptions {
  return { config: { permission: 'public' }, bodyLimit: MAX_BODY_BYTES, schema: { summary, body } };
}

export function authRoutes(app: FastifyInstance, ctx: Context): void {
  app.get(
    '/auth/status',
    {
      config: { permission: 'public' },
      schema: { summary: 'Say whether the server awaits its first admin' },
    },
    async (): Promise<ServerStatus> => ({
      needsSetup: await needsSetup(ctx.db),
      simulated: ctx.config.simulated,
    }),
  );

  app.post<{ Body: SignInRequest }>('/auth/login', openToAll('Sign in', signInSchema), ({ body, ip }) =>
    signIn(ctx, body, ip),
  );

  app.post<{ Body: { refreshToken: string } }>(
    '/auth/refresh',
    openToAll('Exchange a refresh token for new tokens', refreshSchema),
    ({ body, ip }) => refreshSession(ctx, body.refreshToken, ip),
  );

  app.post<{ Body: SetupRequest }>(
    '/auth/setup',
    openToAll('Create an organization and its admin with a setup code', setupSchema),
    ({ body, ip }) => setUpOrganization(ctx, body, ip),
  );

  app.post<{ Body: { code: string } }>(
    '/auth/link',
    openToAll('Say what an invite or reset code is for', codeSchema),
    ({ body }) => describeLink(ctx, body.code),
  );

  app.post<{ Body: AcceptInviteRequest }>(
    '/auth/accept',
    openToAll('Accept an invite', acceptInviteSchema),
    ({ body, ip }) => acceptInvite(ctx, body, ip),
  );

  app.post<{ Body: ResetPasswordRequest }>(
    '/auth/reset',
    openToAll('Set a password with a reset code', resetPasswordSchema),
    ({ body, ip }) => resetPassword(ctx, body, ip),
  );

  app.post<{ Body: ChangePasswordRequest }>(
    '/auth/password',
    {
      config: { permission: 'signedIn' },
      schema: {
        ...NO_CONTENT,
        summary: "Change one's password and sign out one's other devices",
        body: changePasswordSchema,
      },
    },
    async ({ caller, body, ip }, reply) => {
      await changePassword(ctx, caller, body, ip);
      return reply.code(204).send();
    },
  );

  app.post<{ Body: ExtendSessionRequest }>(
    '/auth/extend',
    {
      config: { permission: 'signedIn' },
      schema: {
        ...NO_CONTENT,
        summary: "Start this session's 90 days again, with one's password",
        body: extendSessionSchema,
      },
    },
    async ({ caller, body, ip }, reply) => {
      await extendSession(ctx, caller, body.password, ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/logout',
    { config: { permission: 'signedIn' }, schema: { ...NO_CONTENT, summary: 'End this session' } },
    async ({ caller }, reply) => {
      await signOutDevice(ctx, caller.actor, caller.sessionId);
      return reply.code(204).send();
    },
  );
}
