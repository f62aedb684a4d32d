import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { writeCsv, writeCsvRows } from '@domain/csv';
import { toIso } from '@domain/dates';
import type { Actor } from '@domain/permissions';
import type { AuditPage, AuditQuery } from '@domain/protocol/audit';
import type { Context } from '../context';
import { listRecords } from '../db/records';
import type { Database } from '../db/schema';
import { recordAudit } from './audit';

const PAGE_SIZE = 100;
const EXPORT_PAGE_SIZE = 1000;

/** A denial stands even when the database cannot record it. */
export async function auditDenial(ctx: Context, actor: Actor, detail: string): Promise<void> {
  try {
    await recordAudit(ctx.db, { ...actor, at: ctx.now(), action: 'access.denied', detail });
  } catch (err) {
    ctx.log.error({ err, memberId: actor.memberId, detail }, 'A denial could not be audited');
  }
}

export async function readAuditPage(
  db: Database,
  orgId: string,
  { topic, memberId, wellId, from, to, cursor }: AuditQuery,
  size = PAGE_SIZE,
): Promise<AuditPage> {
  let query = db
    .selectFrom('audit')
    .select(['id', 'at', 'memberId', 'action', 'wellId', 'detail'])
    .where('orgId', '=', orgId);
  if (topic !== undefined) query = query.where('action', 'like', `${topic}.%`);
  if (memberId !== undefined) query = query.where('memberId', '=', memberId);
  if (wellId !== undefined) query = query.where('wellId', '=', wellId);
  if (from !== undefined) query = query.where('at', '>=', from);
  if (to !== undefined) query = query.where('at', '<', to);
  if (cursor !== undefined) {
    const [at, id] = cursor.split(':');
    query = query.where(sql<boolean>`(at, id) < (${Number(at)}, ${id})`);
  }

  const rows = await query
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(size + 1)
    .execute();
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { events: rows.slice(0, size), next: last ? `${last.at}:${last.id}` : null };
}

export async function* writeAuditCsv(db: Database, orgId: string, query: AuditQuery): AsyncGenerator<string> {
  const members = new Map((await listRecords(db, orgId, 'member')).map((one) => [one.id, one.displayName]));
  const wells = new Map((await listRecords(db, orgId, 'well')).map((well) => [well.id, well.name]));
  yield writeCsv([['Time (UTC)', 'Member', 'Member id', 'Action', 'Well', 'Detail']]);

  let { cursor } = query;
  do {
    const { events, next } = await readAuditPage(db, orgId, { ...query, cursor }, EXPORT_PAGE_SIZE);
    yield writeCsvRows(
      events.map(({ at, memberId, action, wellId, detail }) => [
        toIso(at),
        memberId === null ? 'Server' : (members.get(memberId) ?? null),
        memberId,
        action,
        wellId && (wells.get(wellId) ?? wellId),
        detail,
      ]),
    );
    cursor = next ?? undefined;
    // SQLite answers without yielding, and live alerts share this event loop.
    await setImmediate();
  } while (cursor !== undefined);
}
