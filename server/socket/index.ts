import { SOCKET_PATH } from '@domain/protocol/live';
import websocket from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../errors';
import { attachAlerts } from './alerts';
import { createAudience } from './audience';
import { attachChoke } from './choke';
import { serveSocket } from './connection';
import { createDispatcher } from './dispatch';
import { createFeedStates } from './feedStates';
import { attachFollowing } from './following';
import { attachHistory } from './history';
import type { SocketPart } from './peer';
import { attachRecords } from './records';
import { attachSummaries } from './summaries';

/** The largest message that a tablet has reason to send is its token. */
const MAX_MESSAGE_BYTES = 8 * 1024;

export async function socketRoutes(app: FastifyInstance, ctx: Context): Promise<void> {
  const audience = createAudience();
  const feeds = createFeedStates(ctx);
  const parts: SocketPart[] = [
    attachRecords(ctx, audience),
    attachFollowing(ctx, audience, feeds, (peer, wellId) =>
      parts.forEach((part) => part.onFollow?.(peer, wellId)),
    ),
    attachHistory(ctx),
    attachSummaries(ctx, feeds),
    attachChoke(ctx, audience),
    attachAlerts(ctx, audience),
  ];
  const hub = { audience, parts, dispatch: createDispatcher(ctx, parts) };

  const stopRevoking = ctx.bus.subscribe('revoked', ({ memberId, sessionId }) => {
    for (const peer of audience.byMember.get(memberId)) peer.revoke(sessionId);
  });
  // This node has missed events. On reconnecting, tablets show their tokens again and fetch what they lack.
  const stopRechecking = ctx.bus.subscribe('resumed', () => {
    for (const socket of app.websocketServer.clients) socket.close();
  });

  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A polite close would wait on every tablet that has dropped off the network.
    preClose(done) {
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close(() => done());
    },
  });
  app.addHook('onClose', async () => {
    stopRevoking();
    stopRechecking();
    feeds.stop();
    for (const part of parts) await part.stop?.();
  });

  app.get(
    SOCKET_PATH,
    {
      websocket: true,
      config: { permission: 'public' },
      schema: { summary: 'The WebSocket for readings, alerts and choke commands' },
      preValidation: async (request) => requireOwnOrigin(ctx, request),
    },
    (socket) => serveSocket(ctx, hub, socket),
  );
}

/** Browsers let any page open a socket to any server. A tablet sends the server's own origin, or none. */
function requireOwnOrigin({ config }: Context, { headers: { origin }, host }: FastifyRequest): void {
  if (origin === undefined) return;
  const ownHosts = [host, config.publicUrl && new URL(config.publicUrl).host];
  if (URL.canParse(origin) && ownHosts.includes(new URL(origin).host)) return;
  throw new HttpError(403, 'foreignOrigin', 'Open the app from this server, or set DRILLOPS_PUBLIC_URL.');
}
