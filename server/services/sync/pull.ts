import type { Actor } from '@domain/permissions';
import type { PullReply, SyncRow } from '@domain/protocol/sync';
import type { Lookup } from '@domain/records/definition';
import { ENTITIES, type Entity } from '@domain/records/registry';
import { accessTo, viewRecord } from '@domain/records/visibility';
import type { Context } from '../../context';
import { createRecordCache, type CachedRecord } from '../../db/recordCache';
import { toSyncRow, type SentColumns } from '../../db/records';
import { HttpError } from '../../errors';
import { createPacer } from './pacer';

const MAX_PAGE_CHARS = 2_000_000;
const ROWS_PER_QUERY = 1000;
const MAX_QUERIES_PER_PAGE = 5;

/** A cursor holds only while the database and the member's role are those that it was made for. */
const CURSOR = /^(\d{1,15})\.(\w+)\.(\d{1,15})$/;

/** A row as one member may see it, or null when they may not know of it. */
export async function viewSyncRow(row: SyncRow, actor: Actor, lookup: Lookup): Promise<SyncRow | null> {
  if (accessTo(row.entity, actor.role) === 'none') return null;
  if (!row.record) return row;
  const record = await viewRecord(row.entity, row.record, actor, lookup);
  return record && { ...row, record };
}

export async function viewRow(
  { row, record }: CachedRecord,
  actor: Actor,
  lookup: Lookup,
): Promise<SyncRow | null> {
  const { entity, id, version, opId, orgId } = row;
  return orgId === actor.orgId ? viewSyncRow({ entity, id, version, opId, record }, actor, lookup) : null;
}

export async function pullRecord(
  ctx: Context,
  actor: Actor,
  entity: Entity,
  id: string,
): Promise<SyncRow | null> {
  const cache = createRecordCache(ctx.db, actor.orgId);
  const cached = await cache.find(entity, id);
  return cached ? viewRow(cached, actor, cache.lookup) : null;
}

/** One page of changes after a cursor, as the JSON text of a `PullReply`. */
export async function pullPage(ctx: Context, actor: Actor, cursor: string): Promise<string> {
  const sequence = ctx.db.selectFrom('sequences').select(['epoch', 'seq']).where('orgId', '=', actor.orgId);
  const { epoch, seq: newestSeq } = await sequence.executeTakeFirstOrThrow();
  let { seq, reset } = readCursor(cursor, epoch, newestSeq, actor);

  const access = new Map(ENTITIES.map((entity) => [entity, accessTo(entity, actor.role)]));
  const { lookup } = createRecordCache(ctx.db, actor.orgId);
  const giveWay = createPacer();
  const texts: string[] = [];
  let chars = 0;

  for (
    let queries = 0;
    queries < MAX_QUERIES_PER_PAGE && seq < newestSeq && chars < MAX_PAGE_CHARS;
    queries++
  ) {
    await giveWay();
    const rows = await ctx.db
      .selectFrom('records')
      .select(['entity', 'id', 'version', 'opId', 'body', 'seq'])
      .where('orgId', '=', actor.orgId)
      .where('seq', '>', seq)
      // A later row could be judged by what `lookup` read before it was written, and be passed over for good.
      .where('seq', '<=', newestSeq)
      .orderBy('seq')
      .limit(ROWS_PER_QUERY)
      .execute();
    if (rows.length === 0) seq = newestSeq;
    for (const row of rows) {
      if (chars >= MAX_PAGE_CHARS) break;
      seq = row.seq;
      const reach = access.get(row.entity);
      if (reach === 'none') continue;
      if (reach === 'some') await giveWay();
      const text =
        reach === 'all' ? spliceRow(row) : JSON.stringify(await viewSyncRow(toSyncRow(row), actor, lookup));
      if (text === 'null') continue;
      texts.push(text);
      chars += text.length;
    }
  }

  const rest: Omit<PullReply, 'rows'> = {
    cursor: writeCursor(epoch, seq, actor),
    // A record edited meanwhile has moved past this page. After a restore, a tablet drops what it was not sent.
    hasMore: seq < (await sequence.executeTakeFirstOrThrow()).seq,
    reset,
    epoch,
    serverTime: ctx.now(),
  };
  return `{"rows":[${texts.join(',')}],${JSON.stringify(rest).slice(1)}`;
}

export function writeCursor(epoch: number, seq: number, { role }: Actor): string {
  return `${epoch}.${role}.${seq}`;
}

export function readCursor(
  cursor: string,
  epoch: number,
  newestSeq: number,
  actor: Actor,
): { seq: number; reset: PullReply['reset'] } {
  if (cursor === '') return { seq: 0, reset: null };
  const [, cursorEpoch, role, seq] = CURSOR.exec(cursor) ?? [];
  if (!seq)
    throw new HttpError(
      400,
      'invalid',
      'That is not a cursor from this server. Leave it empty to start over.',
    );
  if (Number(cursorEpoch) !== epoch || Number(seq) > newestSeq) return { seq: 0, reset: 'restored' };
  if (role !== actor.role) return { seq: 0, reset: 'roleChanged' };
  return { seq: Number(seq), reset: null };
}

/** Most rows go out as stored, without being parsed. Ids hold no character that JSON escapes. */
function spliceRow({ entity, id, version, opId, body }: SentColumns): string {
  return `{"entity":"${entity}","id":"${id}","version":${version},"opId":${JSON.stringify(opId)},"record":${body}}`;
}
