import type { SyncRow } from '@domain/protocol/sync';
import { accessTo } from '@domain/records/visibility';
import type { RecordsEvent } from '../bus/events';
import type { Context } from '../context';
import { createRecordCache } from '../db/recordCache';
import { viewSyncRow } from '../services/sync/pull';
import { broadcast, type Audience } from './audience';
import type { Peer, SocketPart } from './peer';

/** Each notice makes every tablet pull, so a burst of writes becomes one. */
const NOTICE_DELAY_MS = 200;

/** Tells tablets when to pull, and hands them at once the rows that cannot wait for a pull. */
export function attachRecords(ctx: Context, { byOrg }: Audience): SocketPart {
  const notices = new Map<string, NodeJS.Timeout>();

  function noticeChange(orgId: string): void {
    if (notices.has(orgId)) return;
    const notify = (): void => {
      notices.delete(orgId);
      broadcast(byOrg.get(orgId), { type: 'changed' });
    };
    notices.set(orgId, setTimeout(notify, NOTICE_DELAY_MS));
  }

  async function sendUrgentRows({ orgId, urgentRows }: RecordsEvent): Promise<void> {
    const entities = [...new Set(urgentRows.map(({ entity }) => entity))];
    const readsAll = ({ actor }: Peer): boolean =>
      entities.every((entity) => accessTo(entity, actor.role) === 'all');
    const peers = [...byOrg.get(orgId)];
    broadcast(peers.filter(readsAll), { type: 'rows', rows: urgentRows });

    const { lookup } = createRecordCache(ctx.db, orgId);
    for (const peer of peers.filter((peer) => !readsAll(peer))) {
      const rows: SyncRow[] = [];
      for (const row of urgentRows) {
        const visible = await viewSyncRow(row, peer.actor, lookup);
        if (visible) rows.push(visible);
      }
      if (rows.length > 0) peer.send({ type: 'rows', rows });
    }
  }

  const unsubscribe = ctx.bus.subscribe('records', async (event) => {
    noticeChange(event.orgId);
    if (event.urgentRows.length > 0) await sendUrgentRows(event);
  });

  return {
    handlers: {},
    stop() {
      unsubscribe();
      notices.forEach((timer) => clearTimeout(timer));
    },
  };
}
