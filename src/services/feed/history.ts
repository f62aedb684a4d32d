import { HOUR_MS } from '@domain/dates';
import { SLOT_MS, unpackReading, type LiveRequest, type MessageOf } from '@domain/protocol/live';
import type { Reading } from '@domain/readings';
import type { Sql } from '../database/queue';
import { onSocketMessage, onSocketState, sendNow } from '../socket';
import { countSlots, findNewestTime, loadReadings } from './stored';

/** Short enough that reading one does not hold up the screen. */
const STRETCH_MS = 3 * HOUR_MS;

/** Takes rows that are in time order. Returning false ends the reading. */
type Deliver = (readings: Reading[]) => boolean | Promise<boolean>;

/** Reads what the tablet holds of a well, the newest stretch first. */
export async function readStoredHistory(sql: Sql, wellId: string, deliver: Deliver): Promise<void> {
  let newest = await findNewestTime(sql, wellId, Number.MAX_SAFE_INTEGER);
  while (newest !== null) {
    const from = newest - STRETCH_MS;
    if (!(await deliver(await loadReadings(sql, wellId, { from, to: newest + 1 })))) return;
    newest = await findNewestTime(sql, wellId, from);
  }
}

/**
 * Fetches each slot in which the server has more rows than the tablet, newest first. Comparing counts
 * needs no memory of earlier tries, and finds every kind of hole: time spent offline, an interrupted
 * fetch, or a gap that the server filled later. It ends quietly if the link drops.
 */
export async function fetchMissingHistory(sql: Sql, wellId: string, deliver: Deliver): Promise<void> {
  const reply = await ask({ type: 'countHistory', wellId }, 'historyCounts', () => true);
  if (!reply) return;
  const held = new Map(await countSlots(sql, wellId));
  const lacking = reply.counts.filter(([start, rows]) => rows > (held.get(start) ?? 0));

  for (const [start] of lacking.reverse()) {
    for (let from: number | null = start; from !== null;) {
      const request: LiveRequest<'getHistory'> = { type: 'getHistory', wellId, from, to: start + SLOT_MS };
      const page = await ask(request, 'history', (message) => message.from === request.from);
      if (!page || !(await deliver(page.rows.map((row) => unpackReading(wellId, row))))) return;
      from = page.next;
    }
  }
}

/** Null when the request could not be sent, was refused, or lost its connection. */
function ask<T extends 'historyCounts' | 'history'>(
  request: LiveRequest<'countHistory' | 'getHistory'>,
  replyType: T,
  isReply: (message: MessageOf<T>) => boolean,
): Promise<MessageOf<T> | null> {
  return new Promise((resolve) => {
    const isOurs = (message: { wellId: string | null }): boolean => message.wellId === request.wellId;
    const unsubscribes = [
      onSocketMessage(replyType, (message) => {
        if (isOurs(message as MessageOf<'history'>) && isReply(message)) finish(message);
      }),
      onSocketMessage(
        'refused',
        (message) => isOurs(message) && message.request === request.type && finish(null),
      ),
      onSocketState(() => finish(null)),
    ];
    function finish(reply: MessageOf<T> | null): void {
      for (const unsubscribe of unsubscribes) unsubscribe();
      resolve(reply);
    }
    if (!sendNow(request)) finish(null);
  });
}
