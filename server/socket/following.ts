import {
  liveSchemas,
  MAX_FOLLOWED_WELLS,
  NO_SETUP,
  type FeedSource,
  type WellSetup,
} from '@domain/protocol/live';
import type { Context } from '../context';
import { HttpError } from '../errors';
import { followSetup } from '../services/limits';
import { requireWell } from '../services/records';
import type { Audience } from './audience';
import type { FeedStates } from './feedStates';
import { defineHandler, type Peer, type SocketPart } from './peer';

/** What a well's followers on this node share. */
interface Watch {
  /** Those who follow it or have asked to. */
  peers: Set<Peer>;
  setup: WellSetup;
  source: FeedSource;
  /** Gives the function that ends the watch, once its first values are read. */
  started: Promise<() => void>;
}

/** Streams a well's readings, limits and source status to the tablets that follow it. */
export function attachFollowing(
  ctx: Context,
  audience: Audience,
  feeds: FeedStates,
  onFollow: (peer: Peer, wellId: string) => void,
): SocketPart {
  const watches = new Map<string, Watch>();
  /** Includes wells still being checked, so that an unfollow cannot overtake its follow. */
  const wanted = new WeakMap<Peer, Set<string>>();

  function setSource(wellId: string, change: Partial<FeedSource>): void {
    const watch = watches.get(wellId);
    if (!watch) return;
    const source = { ...watch.source, ...change };
    if (source.isConnected === watch.source.isConnected && source.error === watch.source.error) return;
    watch.source = source;
    audience.toWell(wellId, { type: 'source', wellId, source });
  }

  async function readSource(wellId: string): Promise<void> {
    const row = await ctx.db
      .selectFrom('feeds')
      .select('wellId')
      .where('wellId', '=', wellId)
      .executeTakeFirst();
    setSource(wellId, { isConnected: row !== undefined, error: row ? feeds.getSourceError(wellId) : null });
  }

  function startWatch(orgId: string, wellId: string): Watch {
    const watch: Watch = {
      peers: new Set(),
      setup: NO_SETUP,
      source: { isConnected: false, error: null },
      started: readSource(wellId).then(() =>
        followSetup(ctx, orgId, wellId, (setup) => {
          watch.setup = setup;
          audience.toWell(wellId, { type: 'setup', wellId, setup });
        }),
      ),
    };
    watches.set(wellId, watch);
    return watch;
  }

  async function follow(peer: Peer, wellId: string): Promise<void> {
    const wells = wanted.get(peer) ?? new Set();
    if (!wells.has(wellId) && wells.size >= MAX_FOLLOWED_WELLS) {
      throw new HttpError(
        429,
        'tooManyWells',
        `A tablet can follow at most ${MAX_FOLLOWED_WELLS} wells at once.`,
      );
    }
    wanted.set(peer, wells.add(wellId));
    try {
      await requireWell(ctx.db, peer.actor.orgId, wellId);
      await feeds.restore(wellId);
      if (!wells.has(wellId)) return;
      const watch = watches.get(wellId) ?? startWatch(peer.actor.orgId, wellId);
      watch.peers.add(peer);
      await watch.started;
      if (!watch.peers.has(peer)) return;

      peer.wells.add(wellId);
      audience.byWell.add(wellId, peer);
      peer.send({
        type: 'following',
        wellId,
        feed: feeds.get(wellId),
        setup: watch.setup,
        source: watch.source,
      });
      onFollow(peer, wellId);
    } catch (error) {
      unfollow(peer, wellId);
      throw error;
    }
  }

  function unfollow(peer: Peer, wellId: string): void {
    wanted.get(peer)?.delete(wellId);
    peer.wells.delete(wellId);
    audience.byWell.delete(wellId, peer);
    const watch = watches.get(wellId);
    if (!watch?.peers.delete(peer) || watch.peers.size > 0) return;
    watches.delete(wellId);
    // A watch that failed to start has nothing to end, and its followers have been told.
    watch.started.then((stop) => stop()).catch(() => {});
  }

  const unsubscribes = [
    ctx.bus.subscribe('readings', ({ wellId, readings, isHistory, receivedAt }) =>
      audience.toWell(
        wellId,
        isHistory ? { type: 'backlog', wellId } : { type: 'readings', wellId, receivedAt, readings },
      ),
    ),
    ctx.bus.subscribe('feedSource', ({ wellId, error }) => setSource(wellId, { error })),
    ctx.bus.subscribe(
      'rigSettings',
      ({ wellId, part }) => part === 'feed' && watches.has(wellId) && readSource(wellId),
    ),
  ];

  return {
    handlers: {
      ping: defineHandler({
        permission: 'viewWells',
        schema: liveSchemas.ping,
        handle: (peer) => peer.send({ type: 'heartbeat', serverTime: ctx.now() }),
      }),
      follow: defineHandler({
        permission: 'viewWells',
        schema: liveSchemas.follow,
        handle: (peer, { wellId }) => follow(peer, wellId),
      }),
      unfollow: defineHandler({
        permission: 'viewWells',
        schema: liveSchemas.unfollow,
        handle: (peer, { wellId }) => unfollow(peer, wellId),
      }),
    },
    onClose: (peer) => wanted.get(peer)?.forEach((wellId) => unfollow(peer, wellId)),
    stop: () => unsubscribes.forEach((unsubscribe) => unsubscribe()),
  };
}
