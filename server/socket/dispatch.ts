import { can, describeRefusal } from '@domain/permissions';
import { ValidationError } from 'yup';
import type { Context } from '../context';
import { HttpError } from '../errors';
import { auditDenial } from '../services/auditTrail';
import type { Peer, SocketPart } from './peer';

const MAX_ECHO_LENGTH = 200;

export type Dispatch = (peer: Peer, message: Record<string, unknown>) => Promise<void>;

/** No handler runs before its permission and its schema have been checked here. */
export function createDispatcher(ctx: Context, parts: SocketPart[]): Dispatch {
  const handlers = new Map(parts.flatMap((part) => Object.entries(part.handlers)));

  function explain(error: unknown, request: string): string {
    if (error instanceof HttpError) return error.message;
    if (ValidationError.isError(error)) return error.message.slice(0, MAX_ECHO_LENGTH);
    ctx.log.error({ err: error, request }, 'A socket message failed');
    return 'The server failed. Try again, and tell whoever runs it if it keeps failing.';
  }

  return async (peer, message) => {
    const request = readText(message.type) ?? '';
    const handler = handlers.get(request);
    try {
      if (!handler) throw new HttpError(400, 'invalid', 'This server does not know that message. Update it.');
      if (!can(peer.actor.role, handler.permission)) {
        await auditDenial(ctx, peer.actor, `Socket message ${request}`);
        throw new HttpError(403, 'forbidden', describeRefusal(peer.actor.role, handler.permission));
      }
      await handler.handle(peer, handler.schema.validateSync(message, { strict: true }));
    } catch (error) {
      const reason = explain(error, request);
      const wellId = readText(message.wellId);
      peer.send(handler?.refuse?.(message, reason) ?? { type: 'refused', request, wellId, message: reason });
    }
  };
}

function readText(value: unknown): string | null {
  return typeof value === 'string' ? value.slice(0, MAX_ECHO_LENGTH) : null;
}
