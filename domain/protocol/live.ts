import type * as yup from 'yup';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../dates';
import type { FeedState } from '../freshness';
import { NO_INPUTS, type LiveLimits, type TypedInputs } from '../hydraulics';
import { CHANNELS, createReading, type Reading } from '../readings';
import * as field from '../records/fields';
import type { Stored } from '../records/registry';
import type { AlertMessage } from './alerts';
import type { ChokeClientMessage, ChokeServerMessage } from './choke';
import type { SyncRow } from './sync';

export const SOCKET_PATH = '/socket';
/** The server says something at least this often, so that silence means a dead link. */
export const HEARTBEAT_MS = 5 * SECOND_MS;
export const MAX_FOLLOWED_WELLS = 20;

/** How much of a well's past a tablet keeps. */
export const HISTORY_MS = DAY_MS;
/** Server and tablet compare row counts in slots of this length to find what the tablet lacks. */
export const SLOT_MS = 30 * MINUTE_MS;
export const MAX_PAGE_ROWS = 1_000;

export const CLOSE_CODES = {
  badMessage: 4400,
  /** The token is wrong, expired or revoked: renew it once, then connect again. */
  unauthorized: 4401,
  tooManyMessages: 4429,
  serverFault: 1011,
} as const;

// ─── Tablet to server ───

const ofType = <T extends string>(type: T): yup.StringSchema<T> => field.choice('Type', [type]);

/** The first message. The token never goes in the URL, which proxies log. */
export const helloSchema = field.shape({ type: ofType('hello'), token: field.name('Token', 4_096) });

export const liveSchemas = {
  ping: field.shape({ type: ofType('ping') }),
  follow: field.shape({ type: ofType('follow'), wellId: field.id() }),
  unfollow: field.shape({ type: ofType('unfollow'), wellId: field.id() }),
  countHistory: field.shape({ type: ofType('countHistory'), wellId: field.id() }),
  /** One page of rows from `from` up to but not including `to`. */
  getHistory: field.shape({
    type: ofType('getHistory'),
    wellId: field.id(),
    from: field.instant(),
    to: field.instant(),
  }),
  watchSummaries: field.shape({ type: ofType('watchSummaries'), isOn: field.flag() }),
};

type Requests = typeof liveSchemas;
export type LiveRequest<T extends keyof Requests = keyof Requests> = yup.InferType<Requests[T]>;

export type ClientMessage = yup.InferType<typeof helloSchema> | LiveRequest | ChokeClientMessage;

// ─── Server to tablet ───

/** What a well's readings are judged against. It comes with the feed, since crew may not read plans. */
export interface WellSetup {
  limits: LiveLimits | null;
  inputs: TypedInputs;
  /** The latest pause, which may be over: ask `isPaused`. */
  pause: Stored<'monitoringPause'> | null;
}

export const NO_SETUP: WellSetup = { limits: null, inputs: NO_INPUTS, pause: null };

/** The state of the server's link to a well's WITSML store. */
export interface FeedSource {
  isConnected: boolean;
  /** Why the latest poll failed, if it did. */
  error: string | null;
}

/** The start of a slot, and the rows in it. */
export type SlotCount = [slotStart: number, rows: number];

/** A reading's time, then its channels in order: a fifth of the bytes, for a rig's satellite link. */
export type PackedReading = [time: number, ...values: (number | null)[]];

export interface WellSummary {
  wellId: string;
  /** With only the channels that a well's card shows. */
  feed: FeedState;
}

export type LiveMessage =
  | { type: 'ready' | 'heartbeat'; serverTime: number }
  /** Say hello again with a renewed token, and the socket stays open. */
  | { type: 'tokenExpiring' }
  /** Records have changed: pull. */
  | { type: 'changed' }
  | { type: 'rows'; rows: SyncRow[] }
  | { type: 'following'; wellId: string; feed: FeedState; setup: WellSetup; source: FeedSource }
  | { type: 'source'; wellId: string; source: FeedSource }
  | { type: 'setup'; wellId: string; setup: WellSetup }
  /** Live rows, oldest first, and when the server received them. */
  | { type: 'readings'; wellId: string; receivedAt: number; readings: Reading[] }
  /** The server has filled a gap with old rows: count again. */
  | { type: 'backlog'; wellId: string }
  | { type: 'historyCounts'; wellId: string; counts: SlotCount[] }
  /** `next` is where the following page starts, or null after the last. */
  | { type: 'history'; wellId: string; from: number; rows: PackedReading[]; next: number | null }
  | { type: 'summaries'; wells: WellSummary[] }
  | { type: 'refused'; request: string; wellId: string | null; message: string };

export type ServerMessage = LiveMessage | ChokeServerMessage | AlertMessage;
export type MessageOf<T extends ServerMessage['type']> = ServerMessage & { type: T };

export function slotOf(time: number): number {
  return Math.floor(time / SLOT_MS) * SLOT_MS;
}

export function packReading(reading: Reading): PackedReading {
  return [reading.time, ...CHANNELS.map((channel) => reading[channel])];
}

export function unpackReading(wellId: string, packed: PackedReading): Reading {
  const reading = createReading(wellId, packed[0]);
  CHANNELS.forEach((channel, index) => (reading[channel] = packed[index + 1] ?? null));
  return reading;
}
