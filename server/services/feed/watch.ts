import { listMapped } from '@domain/channels';
import { MINUTE_MS, SECOND_MS } from '@domain/dates';
import type { Context, Stop } from '../../context';
import { HttpError } from '../../errors';
import { connectStore } from '../../witsml/client';
import { WitsmlError } from '../../witsml/errors';
import { createLogReader, type LogReader } from '../../witsml/logReader';
import type { Transport } from '../../witsml/transport';
import type { WellWorker } from '../leases';
import { createBackfill } from './backfill';
import { decryptPassword } from './passwords';
import { pause } from './pause';
import { createPoller, type Poller } from './polling';
import { openRecorder } from './recorder';
import { createSilenceCheck } from './silences';
import { findFeed, openRigTransport, type SavedFeed, type WellOfOrg } from './stores';

/** Short, because the choke stays disabled until the first poll after an outage. */
const MAX_BACKOFF_MS = 10 * SECOND_MS;
/** Long, because stores lock an account that keeps sending a wrong password. */
const CREDENTIALS_BACKOFF_MS = MINUTE_MS;
/** The cursor trails the present by up to a minute, and a fresh row can lead it by another. */
const KNOWN_SPAN_MS = 3 * MINUTE_MS;
const RELOAD_RETRY_MS = 2 * SECOND_MS;

function findBackoffMs(error: unknown, failureCount: number): number {
  if (error instanceof WitsmlError && error.fault === 'credentials') return CREDENTIALS_BACKOFF_MS;
  // The spread keeps the wells of one store from coming back in step.
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS) * (1 - Math.random() / 5);
}

function describeFailure(error: unknown): string {
  if (error instanceof WitsmlError || error instanceof HttpError) return error.message;
  return 'The server failed while reading the feed. Its log has the cause.';
}

/** Polls one feed, and fills its gaps alongside, until it is stopped. */
async function startFeed(
  ctx: Context,
  well: WellOfOrg,
  { view, encryptedPassword }: SavedFeed,
): Promise<Stop> {
  const { orgId, wellId } = well;
  const stopper = new AbortController();
  const stopped = stopper.signal;
  const source = { ...view, wellId, clockOffsetMs: view.clockOffsetSeconds * SECOND_MS };
  const sourceKey = JSON.stringify([
    view.url,
    view.wellUid,
    view.wellboreUid,
    view.logUid,
    source.clockOffsetMs,
  ]);
  const recorder = await openRecorder(ctx, well, sourceKey, stopped);
  const { cursor, gaps } = recorder.progress;
  const stored = cursor ? await recorder.listStored(cursor.time, cursor.time + KNOWN_SPAN_MS) : [];
  const known = new Map(stored.map((reading) => [reading.time, reading]));
  const mapped = listMapped(view.mapping).map(([channel]) => channel);
  const fillSlice = createBackfill(recorder, stopped);
  const checkSilences = createSilenceCheck(recorder, ctx.now);
  let transport: Transport | undefined;
  let link: { reader: LogReader; poller: Poller } | null = null;
  let filling: Promise<void> | null = null;
  let reported: string | null | undefined;

  function report(error: string | null, err?: unknown): void {
    if (error !== null && error !== reported) ctx.log.warn({ err, wellId }, error);
    // A standing problem is repeated for nodes that have started since.
    if (error !== null || reported !== null) ctx.bus.publish('feedSource', { orgId, wellId, error });
    reported = error;
  }

  async function connect(): Promise<NonNullable<typeof link>> {
    const password = await decryptPassword(ctx, wellId, encryptedPassword);
    stopped.throwIfAborted();
    transport ??= openRigTransport(ctx, { ...view, password });
    const reader = createLogReader(await connectStore(transport), source);
    return { reader, poller: createPoller(reader, recorder, known, mapped, ctx.now) };
  }

  async function fillGaps(): Promise<void> {
    try {
      if (link) await checkSilences(link.reader);
      while (link && gaps.length > 0 && !stopped.aborted) await fillSlice(link.reader);
    } catch (err) {
      if (!stopped.aborted) ctx.log.warn({ err, wellId }, 'Could not fill a gap in the feed; trying again');
      await pause(MAX_BACKOFF_MS, stopped);
    }
  }

  async function pollUntilStopped(): Promise<void> {
    for (let failureCount = 0; !stopped.aborted;) {
      const dueAt = performance.now() + view.pollSeconds * SECOND_MS;
      try {
        link ??= await connect();
        report(await link.poller.poll());
        failureCount = 0;
        filling ??= fillGaps().finally(() => (filling = null));
        await pause(dueAt - performance.now(), stopped);
      } catch (error) {
        if (stopped.aborted) return;
        // The store may come back as another version, or with other curves.
        link = null;
        report(describeFailure(error), error instanceof WitsmlError ? undefined : error);
        await pause(findBackoffMs(error, ++failureCount), stopped);
      }
    }
  }

  const polling = pollUntilStopped();
  return async () => {
    stopper.abort();
    await transport?.close();
    await Promise.all([polling, filling]);
    await recorder.flush();
  };
}

/** Follows a well's WITSML feed, through changes to its settings. */
export const watchFeed: WellWorker = async (ctx, lease) => {
  const { orgId, wellId } = lease;
  const stopper = new AbortController();
  let running: { feed: SavedFeed; stop: Stop } | null = null;

  async function reload(): Promise<void> {
    const feed = await findFeed(ctx.db, lease);
    // Every save encrypts the password anew.
    if (feed?.encryptedPassword === running?.feed.encryptedPassword) return;
    await running?.stop();
    running = null;
    if (feed) running = { feed, stop: await startFeed(ctx, lease, feed) };
    else ctx.bus.publish('feedSource', { orgId, wellId, error: null });
  }

  async function reloadUntilDone(): Promise<void> {
    while (!stopper.signal.aborted) {
      try {
        return await reload();
      } catch (err) {
        ctx.log.warn({ err, wellId }, "Could not load a feed's settings; trying again");
        await pause(RELOAD_RETRY_MS, stopper.signal);
      }
    }
  }

  let queue = reloadUntilDone();
  const requestReload = (): Promise<void> => (queue = queue.then(reloadUntilDone));
  const unsubscribes = [
    ctx.bus.subscribe(
      'rigSettings',
      (event) => event.wellId === wellId && event.part === 'feed' && requestReload(),
    ),
    ctx.bus.subscribe('resumed', requestReload),
  ];

  return async () => {
    stopper.abort();
    for (const unsubscribe of unsubscribes) unsubscribe();
    await queue;
    await running?.stop();
  };
};
