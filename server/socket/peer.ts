import type { Actor, Permission } from '@domain/permissions';
import type { ServerMessage } from '@domain/protocol/live';
import type { Schema } from 'yup';
import type { Stop } from '../context';

/** One signed-in socket. */
export interface Peer {
  actor: Actor;
  /** The wells that it follows. Each has been checked to be its organization's. */
  wells: Set<string>;
  send(message: ServerMessage): void;
  /** Sends a message that was encoded once for many peers. */
  sendEncoded(bytes: Buffer): void;
  /** Closes the socket if it belongs to that session, or to any for null. */
  revoke(sessionId: string | null): void;
}

/** How one type of message is checked and answered. */
export interface Handler<T = unknown> {
  permission: Permission;
  schema: Schema<T>;
  /** An `HttpError` that it throws reaches the sender as a refusal. */
  handle(peer: Peer, message: T): unknown;
  /** The refusal, where the general `refused` will not do. The message may be malformed. */
  refuse?(message: Record<string, unknown>, reason: string): ServerMessage | null;
}

/** One topic's share of the socket, made once for each server node. */
export interface SocketPart {
  handlers: Record<string, Handler>;
  onOpen?(peer: Peer): void;
  onFollow?(peer: Peer, wellId: string): void;
  onClose?(peer: Peer): void;
  stop?: Stop;
}

/** Ties a handler's message type to its schema. */
export function defineHandler<T>(handler: Handler<T>): Handler {
  return handler as Handler;
}

export function encodeMessage(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}
