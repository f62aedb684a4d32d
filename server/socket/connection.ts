import { MINUTE_MS, SECOND_MS } from '@domain/dates';
import { CLOSE_CODES, HEARTBEAT_MS, helloSchema } from '@domain/protocol/live';
import type { RawData, WebSocket } from 'ws';
import type { Context } from '../context';
import { authenticate, isRefreshImpossible, isStillAllowed, type Caller } from '../services/sessions';
import type { Audience } from './audience';
import type { Dispatch } from './dispatch';
import { encodeMessage, type Peer, type SocketPart } from './peer';

const HELLO_WITHIN_MS = 10 * SECOND_MS;
const RENEW_AHEAD_MS = MINUTE_MS;
/** Longer than a heartbeat and the wait for a silent database together. */
const REPRIEVE_MS = 30 * SECOND_MS;
/** A tablet this far behind is dropped. It reconnects and fetches what it missed at its own pace. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
const BEATS_PER_PING = 3;
const BEATS_PER_RECHECK = 6;
const MAX_MESSAGES_PER_BEAT = 1_000;
const MAX_MESSAGES_AT_ONCE = 64;

export interface Hub {
  audience: Audience;
  parts: SocketPart[];
  dispatch: Dispatch;
}

/** One socket's life: sign-in, heartbeats, token renewal, and the limits that keep it from harming others. */
export function serveSocket(ctx: Context, { audience, parts, dispatch }: Hub, socket: WebSocket): void {
  let signedIn: { peer: Peer; caller: Caller } | null = null;
  let expiresAt = ctx.now() + HELLO_WITHIN_MS;
  let beats = 0;
  let isPongDue = false;
  let messagesThisBeat = 0;
  let messagesInHand = 0;
  // A timer for each socket spreads the heartbeats out, where one for all would delay readings.
  const heartbeat = setInterval(beat, HEARTBEAT_MS);

  function sendEncoded(bytes: Buffer): void {
    if (socket.readyState !== socket.OPEN) return;
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(bytes, { binary: false });
  }

  function join(caller: Caller): void {
    const peer: Peer = {
      actor: caller.actor,
      wells: new Set(),
      sendEncoded,
      send: (message) => sendEncoded(encodeMessage(message)),
      revoke(sessionId) {
        if (sessionId === null || sessionId === caller.sessionId) close('unauthorized');
      },
    };
    signedIn = { peer, caller };
    audience.byOrg.add(peer.actor.orgId, peer);
    audience.byMember.add(peer.actor.memberId, peer);
    peer.send({ type: 'ready', serverTime: ctx.now() });
    for (const part of parts) part.onOpen?.(peer);
  }

  function leave(): void {
    clearInterval(heartbeat);
    if (!signedIn) return;
    const { peer } = signedIn;
    signedIn = null;
    audience.byOrg.delete(peer.actor.orgId, peer);
    audience.byMember.delete(peer.actor.memberId, peer);
    for (const part of parts) part.onClose?.(peer);
  }

  function close(reason: keyof typeof CLOSE_CODES): void {
    socket.close(CLOSE_CODES[reason], reason);
    leave();
  }

  function beat(): void {
    messagesThisBeat = 0;
    const now = ctx.now();
    if (now >= expiresAt) return close('unauthorized');
    if (++beats % BEATS_PER_PING === 0) {
      if (isPongDue) return socket.terminate();
      isPongDue = true;
      socket.ping();
    }
    if (beats % BEATS_PER_RECHECK === 0) void recheck();
    signedIn?.peer.send({ type: 'heartbeat', serverTime: now });
    if (expiresAt - now < RENEW_AHEAD_MS) signedIn?.peer.send({ type: 'tokenExpiring' });
    if (expiresAt - now < REPRIEVE_MS) void reprieve();
  }

  /** No token can be renewed while the database is full or out of reach, and alerts must not end with it. */
  async function reprieve(): Promise<void> {
    if (signedIn && (await isRefreshImpossible(ctx, signedIn.caller)))
      expiresAt = Math.max(expiresAt, ctx.now() + REPRIEVE_MS);
  }

  async function greet(token: string): Promise<void> {
    try {
      const caller = await authenticate(ctx, token);
      if (socket.readyState !== socket.OPEN) return;
      if (!caller || (signedIn && signedIn.caller.sessionId !== caller.sessionId))
        return close('unauthorized');
      expiresAt = caller.expiresAt;
      if (!signedIn) join(caller);
      // A revocation announced while the token was being checked found no socket to close.
      await recheck();
    } catch (err) {
      ctx.log.warn({ err }, "Could not check a socket's token");
      if (!signedIn) close('serverFault');
    }
  }

  /** Catches what the bus cannot carry, such as a session ended from the command line. */
  async function recheck(): Promise<void> {
    // While the database is out of reach, live data keeps flowing to those already let in.
    if (signedIn && !(await isStillAllowed(ctx, signedIn.caller).catch(() => true))) close('unauthorized');
  }

  async function receive(data: RawData): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    if (++messagesThisBeat > MAX_MESSAGES_PER_BEAT || messagesInHand >= MAX_MESSAGES_AT_ONCE) {
      return close('tooManyMessages');
    }
    const message = parseObject(data);
    if (!message) return close('badMessage');

    // Messages do not wait for each other: a choke command must not queue behind a page of history.
    messagesInHand++;
    if (message.type === 'hello' && helloSchema.isValidSync(message, { strict: true }))
      await greet(message.token);
    else if (signedIn && ctx.now() < expiresAt) await dispatch(signedIn.peer, message);
    else close('unauthorized');
    messagesInHand--;
  }

  socket.on('message', (data) => void receive(data));
  socket.on('pong', () => (isPongDue = false));
  socket.on('close', leave);
}

function parseObject(data: RawData): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(data.toString());
    return typeof value === 'object' ? (value as Record<string, unknown> | null) : null;
  } catch {
    return null;
  }
}
