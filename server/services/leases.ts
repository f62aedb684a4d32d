import { sql, type RawBuilder } from 'kysely';
import type { Context, Stop } from '../context';
import { isPostgres } from '../db/open';
import type { Database } from '../db/schema';

export const LEASE_MS = 8000;

/** One node's right to a well's feed and PLC. The token fences off a holder that was frozen and replaced. */
export interface WellLease {
  orgId: string;
  wellId: string;
  token: number;
}

/** Runs on the one node that holds a well's lease, until the function that it returns is called. */
export type WellWorker = (ctx: Context, lease: WellLease) => Promise<Stop>;

/** Nodes' clocks may differ, so leases go by the database's. */
function databaseNow(db: Database, plusMs = 0): RawBuilder<number> {
  const seconds = isPostgres(db) ? sql`extract(epoch from clock_timestamp())` : sql`unixepoch('subsec')`;
  return sql<number>`cast(${seconds} * 1000 as bigint) + ${sql.lit(plusMs)}`;
}

/** Whoever meets this no longer speaks for the well: its new owner does. */
export class LeaseLostError extends Error {}

/**
 * Throws once the lease has been released or taken. One that ran out during a stall, and that nobody took,
 * still holds. In a transaction, nobody can take the well until that ends.
 */
export async function requireLease(db: Database, { wellId, token }: WellLease): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('leases')
    .set({ expiresAt: databaseNow(db, LEASE_MS) })
    .where('wellId', '=', wellId)
    .where('token', '=', token)
    .where('nodeId', '!=', '')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new LeaseLostError('Another server node has taken over this well.');
}

/** Returns the new token, or null while another node holds the well. */
export async function takeLease(db: Database, nodeId: string, wellId: string): Promise<number | null> {
  const expiresAt = databaseNow(db, LEASE_MS);
  const lease = await db
    .insertInto('leases')
    .values({ wellId, nodeId, token: 1, expiresAt })
    .onConflict((clash) =>
      clash
        .column('wellId')
        .doUpdateSet((row) => ({ nodeId, expiresAt, token: row('leases.token', '+', 1) }))
        .where('leases.expiresAt', '<=', databaseNow(db)),
    )
    .returning('token')
    .executeTakeFirst();
  return lease?.token ?? null;
}

export async function releaseLease(db: Database, { wellId, token }: WellLease): Promise<void> {
  await db
    .updateTable('leases')
    .set({ nodeId: '', expiresAt: 0 })
    .where('wellId', '=', wellId)
    .where('token', '=', token)
    .execute();
}

export interface Fleet {
  nodeCount: number;
  /** Each leased well's holder. */
  holders: Map<string, string>;
}

/** Extends this node's presence and those of its leases that nobody has taken, and reports who holds what. */
export function renewLeases(database: Database, nodeId: string, wellIds: string[]): Promise<Fleet> {
  return database.transaction().execute(async (db) => {
    const expiresAt = databaseNow(db, LEASE_MS);
    await db
      .insertInto('nodes')
      .values({ id: nodeId, expiresAt })
      .onConflict((clash) => clash.column('id').doUpdateSet({ expiresAt }))
      .execute();
    if (wellIds.length > 0) {
      await db
        .updateTable('leases')
        .set({ expiresAt })
        .where('nodeId', '=', nodeId)
        .where('wellId', 'in', wellIds)
        .execute();
    }
    const leases = await db
      .selectFrom('leases')
      .selectAll()
      .where('expiresAt', '>', databaseNow(db))
      .execute();
    return {
      nodeCount: await countNodes(db),
      holders: new Map(leases.map((lease) => [lease.wellId, lease.nodeId])),
    };
  });
}

/** How many servers are running on this database. */
export async function countNodes(db: Database): Promise<number> {
  return (await db.selectFrom('nodes').select('id').where('expiresAt', '>', databaseNow(db)).execute())
    .length;
}

/** Removes this node, and any that died without saying so. */
export async function leaveFleet(db: Database, nodeId: string): Promise<void> {
  await db
    .deleteFrom('nodes')
    .where((node) => node.or([node('id', '=', nodeId), node('expiresAt', '<', databaseNow(db))]))
    .execute();
}
