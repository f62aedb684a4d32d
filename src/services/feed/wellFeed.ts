import debounce from 'lodash.debounce';
import { addReadings, createTrace, pruneTrace, type Trace } from '@domain/chart/trace';
import { SECOND_MS } from '@domain/dates';
import { advanceFeed, EMPTY_FEED, restoreFeed, type FeedState } from '@domain/freshness';
import type { FeedSource, MessageOf, WellSetup } from '@domain/protocol/live';
import type { Reading } from '@domain/readings';
import type { Sql } from '../database/queue';
import { sendNow } from '../socket';
import { fetchMissingHistory, readStoredHistory } from './history';
import { loadSetup, saveReadings, saveSetup } from './stored';

/** The server announces a gap's filling page by page, and one fetch can serve many pages. */
const BACKLOG_SETTLE_MS = SECOND_MS;
/** History comes in many pages, and drawing after each would slow its arrival. */
const HISTORY_REDRAW_MS = 400;
const FOLLOW_RETRY_MS = 3 * SECOND_MS;
const RESTORED_ROWS = 100;

/** What the tablet knows of one well's feed. */
export interface FeedView {
  feed: FeedState;
  /** Null until the server or the tablet's own store has said. */
  setup: WellSetup | null;
  /** Null until the server has said. */
  source: FeedSource | null;
  isLoading: boolean;
  /** Why the server would not stream this well. */
  refusal: string | null;
  /** True while readings reach the screen but cannot be kept. */
  hasStorageFailed: boolean;
}

export const UNKNOWN_FEED: FeedView = {
  feed: EMPTY_FEED,
  setup: null,
  source: null,
  isLoading: true,
  refusal: null,
  hasStorageFailed: false,
};

export const WELL_MESSAGES = ['following', 'readings', 'setup', 'source', 'backlog', 'refused'] as const;

export interface WellFeed {
  getView(): FeedView;
  /** A new object after each change, for React. The samples inside are shared. */
  getTrace(): Trace;
  /** Asks the server to stream the well, as each new connection must. */
  follow(): void;
  receive(message: MessageOf<(typeof WELL_MESSAGES)[number]>): void;
  prune(before: number): void;
  close(): void;
}

/** Live rows, stored rows and fetched history all join one trace, which drops repeats. */
export function openWellFeed(sql: Sql, wellId: string, onChange: (view: FeedView) => void): WellFeed {
  let view = UNKNOWN_FEED;
  let trace = createTrace();
  let isOpen = true;
  let followTimer: ReturnType<typeof setTimeout> | undefined;
  let backlogTimer: ReturnType<typeof setTimeout> | undefined;

  function update(change: Partial<FeedView>): void {
    view = { ...view, ...change };
    if (isOpen) onChange(view);
  }

  function redraw(change: Partial<FeedView> = {}): void {
    trace = { ...trace };
    update(change);
  }

  const redrawSoon = debounce(redraw, HISTORY_REDRAW_MS, { leading: true, maxWait: HISTORY_REDRAW_MS });

  function drawHistory(readings: Reading[]): boolean {
    addReadings(trace, readings);
    const { arrivedAt, rowTime } = view.feed;
    const isNewest = arrivedAt === null && (readings[readings.length - 1]?.time ?? 0) > (rowTime ?? 0);
    if (isNewest) update({ feed: restoreFeed(readings.slice(-RESTORED_ROWS)) });
    redrawSoon();
    return isOpen;
  }

  /** The screen never waits for the store, nor fails with it. */
  async function tryStore(work: Promise<unknown>): Promise<void> {
    const hasStorageFailed = await work.then(
      () => false,
      () => true,
    );
    if (hasStorageFailed !== view.hasStorageFailed) update({ hasStorageFailed });
  }

  let unsaved: Reading[] = [];
  let isSaving = false;

  /** One write at a time. A write for each row would pile up on a slow disk, and hold up an acknowledgement. */
  async function saveLive(readings: Reading[]): Promise<void> {
    unsaved = unsaved.concat(readings);
    if (isSaving) return;
    isSaving = true;
    while (unsaved.length > 0) await tryStore(saveReadings(sql, wellId, unsaved.splice(0)));
    isSaving = false;
  }

  async function readStored(): Promise<void> {
    const setup = await loadSetup(sql, wellId);
    update({ setup: view.setup ?? setup });
    await readStoredHistory(sql, wellId, drawHistory);
  }

  // Fetches take turns, after the tablet's own store has been read.
  let catchingUp = tryStore(readStored()).then(() => redraw({ isLoading: false }));
  let isCatchUpWaiting = false;

  function catchUp(): void {
    if (isCatchUpWaiting) return;
    isCatchUpWaiting = true;
    catchingUp = catchingUp.then(async () => {
      isCatchUpWaiting = false;
      if (!isOpen) return;
      // Pages are drawn as they come, and stored behind that one at a time, so other writes get their turn.
      let storing = Promise.resolve();
      await fetchMissingHistory(sql, wellId, (readings) => {
        storing = storing.then(() => tryStore(saveReadings(sql, wellId, readings)));
        return drawHistory(readings);
      }).catch(() => update({ hasStorageFailed: true }));
      await storing;
    });
  }

  function catchUpSoon(): void {
    backlogTimer ??= setTimeout(() => {
      backlogTimer = undefined;
      catchUp();
    }, BACKLOG_SETTLE_MS);
  }

  function follow(): void {
    clearTimeout(followTimer);
    sendNow({ type: 'follow', wellId });
  }

  function applySetup(setup: WellSetup): void {
    update({ setup });
    void tryStore(saveSetup(sql, wellId, setup));
  }

  const receive: WellFeed['receive'] = (message) => {
    switch (message.type) {
      case 'following':
        update({
          feed: message.feed.rowTime === null ? view.feed : message.feed,
          source: message.source,
          refusal: null,
        });
        applySetup(message.setup);
        catchUp();
        // Rows announced just before the follow may not have been in the server's store yet.
        return catchUpSoon();
      case 'readings':
        addReadings(trace, message.readings);
        redraw({ feed: advanceFeed(view.feed, message.readings, message.receivedAt) });
        return void saveLive(message.readings);
      case 'setup':
        return applySetup(message.setup);
      case 'source':
        return update({ source: message.source });
      case 'backlog':
        return catchUpSoon();
      case 'refused':
        if (message.request !== 'follow') return;
        // A well made on this tablet is unknown to the server until the outbox has been sent.
        update({ refusal: message.message });
        clearTimeout(followTimer);
        followTimer = setTimeout(follow, FOLLOW_RETRY_MS);
    }
  };

  follow();
  return {
    getView: () => view,
    getTrace: () => trace,
    follow,
    receive,
    prune: (before) => pruneTrace(trace, before),
    close() {
      isOpen = false;
      redrawSoon.cancel();
      clearTimeout(followTimer);
      clearTimeout(backlogTimer);
      sendNow({ type: 'unfollow', wellId });
    },
  };
}
