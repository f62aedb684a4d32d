import {
  HISTORY_MS,
  liveSchemas,
  MAX_PAGE_ROWS,
  packReading,
  SLOT_MS,
  slotOf,
  type SlotCount,
} from '@domain/protocol/live';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { Context } from '../context';
import { listReadings } from '../db/readings';
import { HttpError } from '../errors';
import { defineHandler, type Peer, type SocketPart } from './peer';

/** A tablet asks for each page itself, so a slow link is never sent more than it can take. */
export function attachHistory(ctx: Context): SocketPart {
  async function countSlots(wellId: string): Promise<SlotCount[]> {
    const now = ctx.now();
    const counts: SlotCount[] = [];
    for (let start = slotOf(now - HISTORY_MS); start <= now; start += SLOT_MS) {
      const { rows } = await ctx.db
        .selectFrom('readings')
        .select(({ fn }) => fn.countAll().as('rows'))
        .where('wellId', '=', wellId)
        .where('time', '>=', start)
        .where('time', '<', start + SLOT_MS)
        .executeTakeFirstOrThrow();
      if (Number(rows) > 0) counts.push([start, Number(rows)]);
      // SQLite answers on the event loop, which live readings share.
      await yieldToOthers();
    }
    return counts;
  }

  return {
    handlers: {
      countHistory: defineHandler({
        permission: 'viewWells',
        schema: liveSchemas.countHistory,
        async handle(peer, { wellId }) {
          requireFollowed(peer, wellId);
          peer.send({ type: 'historyCounts', wellId, counts: await countSlots(wellId) });
        },
      }),
      getHistory: defineHandler({
        permission: 'viewWells',
        schema: liveSchemas.getHistory,
        async handle(peer, { wellId, from, to }) {
          requireFollowed(peer, wellId);
          const readings = await listReadings(ctx.db, wellId, { from, to, limit: MAX_PAGE_ROWS + 1 });
          const rows = readings.slice(0, MAX_PAGE_ROWS).map(packReading);
          peer.send({ type: 'history', wellId, from, rows, next: readings[MAX_PAGE_ROWS]?.time ?? null });
        },
      }),
    },
  };
}

function requireFollowed({ wells }: Peer, wellId: string): void {
  if (!wells.has(wellId))
    throw new HttpError(409, 'notFollowing', 'Follow a well before asking for its history.');
}
