import { HEARTBEAT_MS, liveSchemas, type WellSummary } from '@domain/protocol/live';
import type { Context } from '../context';
import { listRecords } from '../db/records';
import { broadcast, createPeerIndex } from './audience';
import type { FeedStates } from './feedStates';
import { defineHandler, type Peer, type SocketPart } from './peer';

/** Depth and back pressure of all of an organization's wells, for tablets that show the Well List. */
export function attachSummaries(ctx: Context, feeds: FeedStates): SocketPart {
  const watchers = createPeerIndex();
  const changedByOrg = new Map<string, Set<string>>();

  function summarize(wellId: string): WellSummary {
    const { latest, ...times } = feeds.get(wellId);
    return { wellId, feed: { ...times, latest: { depthFt: latest.depthFt, sbpPsi: latest.sbpPsi } } };
  }

  async function watch(peer: Peer): Promise<void> {
    watchers.add(peer.actor.orgId, peer);
    const wells = await listRecords(ctx.db, peer.actor.orgId, 'well');
    const wellIds = wells.filter(({ status }) => status !== 'archived').map(({ id }) => id);
    for (const wellId of wellIds) await feeds.restore(wellId);
    peer.send({
      type: 'summaries',
      wells: wellIds.map(summarize).filter(({ feed }) => feed.rowTime !== null),
    });
  }

  const unwatch = (peer: Peer): void => watchers.delete(peer.actor.orgId, peer);

  const unsubscribe = ctx.bus.subscribe('readings', ({ orgId, wellId, isHistory }) => {
    if (isHistory || watchers.get(orgId).size === 0) return;
    changedByOrg.set(orgId, (changedByOrg.get(orgId) ?? new Set<string>()).add(wellId));
  });
  const timer = setInterval(() => {
    for (const [orgId, wellIds] of changedByOrg) {
      broadcast(watchers.get(orgId), { type: 'summaries', wells: [...wellIds].map(summarize) });
    }
    changedByOrg.clear();
  }, HEARTBEAT_MS);

  return {
    handlers: {
      watchSummaries: defineHandler({
        permission: 'viewWells',
        schema: liveSchemas.watchSummaries,
        handle: (peer, { isOn }) => (isOn ? watch(peer) : unwatch(peer)),
      }),
    },
    onClose: unwatch,
    stop() {
      unsubscribe();
      clearInterval(timer);
    },
  };
}
