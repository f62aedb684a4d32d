import type { OperationResult, SyncRow } from '@domain/protocol/sync';
import { checkWriter, pickFields } from '@domain/records/decide';
import type { Actor } from '@domain/permissions';
import type { RecordRef } from '@domain/records/definition';
import { definitionOf, describeRecord, keysOf, type Entity } from '@domain/records/registry';
import type { Sql } from '../database/queue';
import {
  addNotApplied,
  refOf,
  removeWaiting,
  turnDown,
  type NotApplied,
  type Waiting,
} from '../records/outbox';
import { dropRows, putRows, refKey, type HeldRow, type LocalRow } from '../records/rows';
import type { Tally } from './tally';

const OVERRIDDEN = 'It was changed on the server first.';
const LOST = 'The server went back to a backup that lacks this change.';

/** Takes the server's word into the tablet's records, whether it came from a push, a pull or the socket. */
export interface Merge {
  takeResult(result: OperationResult): void;
  /** `epoch` is when the server's data began, which matters for a row that a restore put in doubt. */
  takeRow(row: SyncRow, epoch?: number): void;
  /** The server, restored from a backup, does not have this record at all. */
  takeLoss(row: HeldRow): void;
  /** Writes what was decided, and returns the kinds of record that changed. */
  finish(sql: Sql): Promise<Set<Entity>>;
}

/** Read `stored` and `waiting`, and finish the merge, in one transaction. */
export function beginMerge(
  stored: ReadonlyMap<string, HeldRow>,
  waiting: Waiting[],
  actor: Actor,
  tally: Tally,
): Merge {
  const held = new Map(stored);
  const operations = new Map<string, Waiting>();
  const edits = new Map<string, Waiting[]>();
  const editsByNaturalKey = new Map<string, RecordRef>();
  for (const operation of waiting) {
    const ref = refOf(operation);
    operations.set(operation.id, operation);
    edits.set(refKey(ref), [...(edits.get(refKey(ref)) ?? []), operation]);
    if (operation.naturalKey) editsByNaturalKey.set(`${ref.entity} ${operation.naturalKey}`, ref);
  }

  const kept = new Map<string, LocalRow>();
  const dropped = new Map<string, RecordRef>();
  const accepted: string[] = [];
  const turnedDown: [string, string][] = [];
  const lost: Omit<NotApplied, 'id'>[] = [];

  function keep({ entity, id, version, record }: SyncRow, isForeign: boolean): void {
    const key = refKey({ entity, id });
    const foreignVersion = isForeign ? version : Math.min(held.get(key)?.foreignVersion ?? 0, version);
    const row = { entity, id, version, foreignVersion, record, isDoubted: false };
    held.set(key, row);
    kept.set(key, row);
    dropped.delete(key);
  }

  function accept(operation: Waiting, version: number, row: SyncRow | null): void {
    const ref = refOf(operation);
    const later = edits.get(refKey(ref))?.slice(1) ?? [];
    edits.set(refKey(ref), later);
    accepted.push(operation.id);
    tally.pushed++;

    if (later.length > 0) {
      // The later edits stay on screen, and now build on the version that this one made.
      const record = held.get(refKey(ref))?.record ?? null;
      keep({ ...ref, version, opId: null, record: record && { ...record, version } }, false);
    } else if (row) {
      if (row.version > version) countReplacement(row);
      keep(row, row.version > version);
    } else dropped.set(refKey(ref), ref);
  }

  /** Later edits of a record build on its first, so they go with it. */
  function reject(
    ref: RecordRef,
    status: OperationResult['status'],
    reason: string,
    row: SyncRow | null,
  ): void {
    const rejected = edits.get(refKey(ref)) ?? [];
    if (!rejected[0]) return;
    edits.delete(refKey(ref));
    for (const { id } of rejected) turnedDown.push([id, reason]);
    if (status === 'conflict') tally.conflicts++;
    else tally.failed += rejected.length;
    tally.notes.push(
      `${rejected[0].title}: ${status === 'conflict' ? 'the server overrode your edit' : 'failed'}. ${reason}`,
    );
    if (row) keep(row, row.version !== held.get(refKey(ref))?.version);
    else dropped.set(refKey(ref), ref);
  }

  function countReplacement({ entity, record }: SyncRow): void {
    if (definitionOf(entity).urgent) return;
    tally.conflicts++;
    tally.notes.push(
      `${describeRecord(entity, record)}: ${record ? "replaced by the server's newer copy" : 'deleted on the server'}.`,
    );
  }

  function offerBack({ entity, id, record }: HeldRow, serverCopy: SyncRow['record']): void {
    if (checkWriter(entity, { actor })) return;
    const title = describeRecord(entity, record ?? serverCopy);
    const payload = record && {
      ...pickFields(entity, definitionOf(entity).whenLost?.(record, serverCopy) ?? record),
    };
    lost.push({
      entity,
      recordId: id,
      title,
      payload,
      reason: LOST,
      createdAt: (record ?? serverCopy)?.updatedAt ?? 0,
    });
    tally.notes.push(`${title}: ${LOST}`);
  }

  /** Two tablets made a record for one key, such as a report for one day. Showing both would sum them. */
  function rejectRival({ entity, record }: SyncRow): void {
    if (editsByNaturalKey.size === 0) return;
    const rival = editsByNaturalKey.get(`${entity} ${keysOf(entity, record).naturalKey}`);
    const reason = definitionOf(entity).naturalKey?.takenMessage;
    // One that the server has must stay, since no pull would bring it again. Its push will be refused.
    const isUnsent = rival && !held.get(refKey(rival))?.version;
    if (isUnsent && reason) reject(rival, 'conflict', reason, null);
  }

  const merge: Merge = {
    takeResult({ id, status, version = 0, message = '', row }) {
      const operation = operations.get(id);
      // The socket may have settled it before the reply came. The row still counts, as no pull may bring it.
      if (!operation) return void (row && merge.takeRow(row));
      if (status === 'applied') accept(operation, version, row);
      else reject(refOf(operation), status, message, row);
    },

    takeRow(row, epoch = 0) {
      const local = held.get(refKey(row));
      const [edit] = edits.get(refKey(row)) ?? [];
      if (local && !local.isDoubted && row.version <= local.version) return;
      if (edit && edit.id === row.opId) return accept(edit, row.version, row);

      if (edit) {
        // A write since the restore can have the number of the version that was edited, and other content.
        const isFromBackup = row.record !== null && row.record.updatedAt < epoch;
        if (isFromBackup && row.version === local?.version)
          return keep({ ...row, record: local.record }, false);
        reject(row, 'conflict', local?.isDoubted ? LOST : OVERRIDDEN, row);
      } else if (local?.isDoubted) {
        if (JSON.stringify(row.record) === JSON.stringify(local.record)) return keep(row, false);
        const wasMerelyBehind = row.version > local.version && (row.record?.updatedAt ?? 0) < epoch;
        if (!wasMerelyBehind) offerBack(local, row.record);
        keep(row, true);
      } else {
        if (local?.record) countReplacement(row);
        keep(row, true);
      }
      if (!definitionOf(row.entity).urgent && (row.record || local?.record)) tally.pulled++;
      rejectRival(row);
    },

    takeLoss(row) {
      if (edits.has(refKey(row))) return reject(row, 'conflict', LOST, null);
      if (row.record) offerBack(row, null);
      dropped.set(refKey(row), row);
    },

    async finish(sql) {
      await putRows(sql, [...kept.values()], stored);
      await dropRows(sql, [...dropped.values()]);
      await removeWaiting(sql, accepted);
      await addNotApplied(sql, lost);
      await turnDown(sql, turnedDown);
      return new Set([...kept.values(), ...dropped.values()].map(({ entity }) => entity));
    },
  };
  return merge;
}
