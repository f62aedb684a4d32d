import { SECOND_MS } from '@domain/dates';
import { estimateServerTime, type ClockAnchor, type DeviceTime } from '@domain/freshness';
import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  SOCKET_PATH,
  type ClientMessage,
  type MessageOf,
  type ServerMessage,
} from '@domain/protocol/live';
import type { Credentials } from './api';

/** A link that misses three heartbeats, or delivers them this late, is given up. */
const SILENCE_MS = 3 * HEARTBEAT_MS;
const PROBE_MS = 4 * SECOND_MS;
const FIRST_RETRY_MS = 500;
/** Short, because alerts wait on it. */
const LONGEST_RETRY_MS = 10 * SECOND_MS;

/** `open` means that the server has accepted the token and is being heard. */
export type SocketState = 'closed' | 'connecting' | 'open';

interface Link {
  credentials: Credentials;
  socket: WebSocket | null;
  /** The token that the server was last shown. */
  token: string;
  /** While connected it waits for silence, and otherwise for the next try. */
  timer?: ReturnType<typeof setTimeout>;
  failures: number;
  /** How far the server's messages have fallen behind since connecting. */
  lateMs: number;
}

let link: Link | null = null;
let state: SocketState = 'closed';
let anchor: ClockAnchor | null = null;
const stateListeners = new Set<(state: SocketState) => void>();
const messageListeners = new Set<(message: ServerMessage) => void>();

// ─── Using the socket ───

/** Stays connected as one member until the returned function is called. */
export function startSocket(credentials: Credentials): () => void {
  if (link) hangUp(link);
  const started: Link = { credentials, socket: null, token: '', failures: 0, lateMs: 0 };
  link = started;
  connect(started);
  return () => {
    if (link !== started) return;
    link = null;
    hangUp(started);
  };
}

/** Sends at once or not at all. Nothing is ever kept for a later connection. */
export function sendNow(message: ClientMessage): boolean {
  const socket = link?.socket;
  if (state !== 'open' || !socket || socket.readyState !== socket.OPEN) return false;
  socket.send(JSON.stringify(message));
  return true;
}

export function onSocketMessage<T extends ServerMessage['type']>(
  type: T,
  listener: (message: MessageOf<T>) => void,
): () => void {
  const filter = (message: ServerMessage): void => {
    if (message.type === type) listener(message as MessageOf<T>);
  };
  messageListeners.add(filter);
  return () => void messageListeners.delete(filter);
}

export function onSocketState(listener: (state: SocketState) => void): () => void {
  stateListeners.add(listener);
  return () => void stateListeners.delete(listener);
}

export function getSocketState(): SocketState {
  return state;
}

/** For when the network changes or the app wakes: tests an open link, and retries a closed one now. */
export function probeSocket(): void {
  if (!link) return;
  if (sendNow({ type: 'ping' })) expectMessage(link, PROBE_MS);
  else if (!link.socket) connect(link);
}

/** The tablet's own clock serves only until the server has been heard, when nothing is fresh anyway. */
export function getServerTime(): number {
  return Math.round(anchor ? estimateServerTime(anchor, readDeviceTime()) : Date.now());
}

// ─── Keeping it connected ───

function readDeviceTime(): DeviceTime {
  return { monotonicMs: performance.now(), wallMs: Date.now() };
}

function setState(next: SocketState): void {
  if (next === state) return;
  state = next;
  stateListeners.forEach((listener) => listener(next));
}

function connect(current: Link): void {
  const socket = new WebSocket(current.credentials.baseUrl.replace(/^http/, 'ws') + SOCKET_PATH);
  current.socket = socket;
  socket.onopen = () => sayHello(current);
  socket.onmessage = ({ data }) => receive(current, data);
  // Every error is followed by a close, which is where it is handled.
  socket.onerror = () => {};
  socket.onclose = ({ code }) => {
    retryLater(current);
    if (code === CLOSE_CODES.unauthorized) void renewToken(current);
  };
  expectMessage(current, SILENCE_MS);
  setState('connecting');
}

function sayHello(current: Link): void {
  current.token = current.credentials.getAccessToken();
  current.socket?.send(JSON.stringify({ type: 'hello', token: current.token } satisfies ClientMessage));
}

function hangUp(current: Link): void {
  clearTimeout(current.timer);
  const { socket } = current;
  current.socket = null;
  if (socket) {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }
  setState('closed');
}

function retryLater(current: Link): void {
  hangUp(current);
  const ceilingMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** current.failures++);
  // Spread out, so that a restarted server is not met by every tablet at once.
  current.timer = setTimeout(() => connect(current), ceilingMs * (0.5 + Math.random() / 2));
}

function expectMessage(current: Link, withinMs: number): void {
  clearTimeout(current.timer);
  current.timer = setTimeout(() => retryLater(current), withinMs);
}

async function renewToken(current: Link): Promise<void> {
  try {
    await current.credentials.renewAccessToken(current.token);
  } catch {
    // A refusal ends the session, which stops the socket. Otherwise the next 'unauthorized' tries again.
    return;
  }
  if (link === current && state === 'open') sayHello(current);
}

function receive(current: Link, data: string): void {
  let message: ServerMessage;
  try {
    message = JSON.parse(data);
  } catch {
    return retryLater(current);
  }
  if (message.type === 'ready' || message.type === 'heartbeat') setClock(current, message.serverTime);
  // Messages that crawl through a choked link would pass for current ones.
  if (current.lateMs > SILENCE_MS) return retryLater(current);
  expectMessage(current, SILENCE_MS);

  if (message.type === 'ready') {
    current.failures = 0;
    setState('open');
  }
  if (message.type === 'tokenExpiring') void renewToken(current);
  messageListeners.forEach((listener) => listener(message));
}

function setClock(current: Link, serverTime: number): void {
  const device = readDeviceTime();
  current.lateMs =
    anchor && state === 'open'
      ? Math.max(0, current.lateMs + device.monotonicMs - anchor.monotonicMs - (serverTime - anchor.serverTime))
      : 0;
  anchor = { ...device, serverTime };
}
