import * as yup from 'yup';
import * as field from '../records/fields';
import type { AnyRecord, Entity } from '../records/registry';

export const MAX_PUSH_OPERATIONS = 1000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
/** One record as JSON. A signature, the largest, takes about 20 kB. */
export const MAX_RECORD_CHARS = 512 * 1024;

/** One queued write. Sending it again returns the first answer. */
export interface Operation {
  id: string;
  entity: Entity;
  recordId: string;
  op: 'upsert' | 'delete';
  payload: object | null;
  /** The server version that the edit started from; 0 for a new record. */
  baseVersion: number;
  createdAt: number;
  /** The version of the organization's record that the tablet held, which tells whether it knew of a lapse. */
  orgVersion?: number;
}

/** The server's copy of a record. */
export interface SyncRow {
  entity: Entity;
  id: string;
  version: number;
  /** The operation that made this version, by which a tablet knows the echo of its own push. */
  opId: string | null;
  /** Null once deleted. */
  record: AnyRecord | null;
}

export interface OperationResult {
  id: string;
  status: 'applied' | 'conflict' | 'invalid' | 'forbidden';
  message?: string;
  /** The version that the operation made, when it was applied. */
  version?: number;
  /** What the server now holds under that id, if anything that the sender may read. */
  row: SyncRow | null;
}

export interface PushReply {
  results: OperationResult[];
  /** Present when the results hold every change between two cursors: a tablet at `from` can skip to `to`. */
  covers?: { from: string; to: string };
}

export interface PullReply {
  rows: SyncRow[];
  cursor: string;
  hasMore: boolean;
  /** Why the rows start again from the beginning, when they do. */
  reset: 'roleChanged' | 'restored' | null;
  /** When the server's data began: at the organization's creation, or its latest restore. */
  epoch: number;
  serverTime: number;
}

/** Operations are checked one by one, so that a malformed one does not stop the others. */
export const pushSchema = field.shape({
  /** Whose outbox this is. The server refuses it under any other member's token. */
  memberId: field.id().optional(),
  /** The sender's pull cursor. The server refuses one from before a restore, which gives versions out again. */
  cursor: yup.string().max(200),
  operations: yup
    .array()
    .required()
    .max(MAX_PUSH_OPERATIONS, `A push can hold at most ${MAX_PUSH_OPERATIONS} operations.`),
});

const count = (label: string): yup.NumberSchema<number> => field.number(label, 0, 1e9).integer();

export const syncLogSchema = field.shape({
  id: field.id(),
  startedAt: field.instant(),
  mode: field.choice('Mode', ['push', 'pull', 'full', 'single'] as const),
  pushed: count('Pushed'),
  pulled: count('Pulled'),
  conflicts: count('Conflicts'),
  result: field.choice('Result', ['ok', 'partial', 'failed'] as const),
  detail: field.text('Detail'),
});
export type SyncLog = yup.InferType<typeof syncLogSchema>;

export const MAX_LOGS_PER_UPLOAD = 100;
export const syncLogsSchema = field.shape({ logs: field.list(syncLogSchema, MAX_LOGS_PER_UPLOAD) });
