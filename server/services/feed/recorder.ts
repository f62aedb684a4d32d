import { SECOND_MS } from '@domain/dates';
import type { Reading } from '@domain/readings';
import type { Context } from '../../context';
import { pageReadings } from '../../db/readings';
import type { Mark } from '../../witsml/logReader';
import { writeInBatch } from './batches';
import { pause } from './pause';
import type { WellOfOrg } from './stores';

const RETRY_MS = SECOND_MS;
/** An hour at one row a second. Beyond it the store is the buffer: the rows become a gap to read again. */
const MAX_UNSAVED_ROWS = 3600;

export interface Gap {
  from: Mark;
  to: Mark;
}

/** A stretch between two stored rows in which the store had none when it was read. */
export interface Silence {
  from: number;
  to: number;
  foundAt: number;
  /** When to ask the store about it again. */
  dueAt: number;
}

/** Everything before `cursor` is stored, or lies in a gap. It is saved with the rows that make it true. */
export interface Progress {
  cursor: Mark | null;
  /** Oldest first. */
  gaps: Gap[];
  /** The silences that may yet be filled, among the rows up to `surveyedTo`. */
  watch?: { surveyedTo: number; silences: Silence[] };
}

export interface Recorder {
  /** Change it only together with recording the rows that it speaks of. */
  progress: Progress;
  /** Publishes at once and stores soon, however long the database refuses. */
  recordLive(readings: Reading[]): void;
  /** Stores, then publishes, so that whoever hears of backlog can read it. */
  recordHistory(readings: Reading[]): void;
  /** Resolves once all that was recorded is stored, or after one last try when the feed stops. */
  flush(): Promise<void>;
  pageStored(from: number, to: number): AsyncGenerator<Reading[]>;
  listStored(from: number, to: number): Promise<Reading[]>;
}

async function loadProgress({ db, now }: Context, wellId: string, source: string): Promise<Progress> {
  const saved = await db
    .selectFrom('feedProgress')
    .selectAll()
    .where('wellId', '=', wellId)
    .executeTakeFirst();
  const progress = saved?.source === source ? (JSON.parse(saved.progress) as Progress) : null;
  if (progress && (progress.cursor?.time ?? 0) <= now()) return progress;
  // Another log, another clock or a cursor in the future goes on from the newest row that is not ahead.
  const { newest } = await db
    .selectFrom('readings')
    .select(({ fn }) => fn.max('time').as('newest'))
    .where('wellId', '=', wellId)
    .where('time', '<=', now())
    .executeTakeFirstOrThrow();
  return {
    cursor: newest === null ? null : { time: Math.min(newest + 1, now()) },
    gaps: progress?.gaps ?? [],
  };
}

/** `source` names the log and clock that the progress is counted in. */
export async function openRecorder(
  ctx: Context,
  { orgId, wellId }: WellOfOrg,
  source: string,
  stopped: AbortSignal,
): Promise<Recorder> {
  const progress = await loadProgress(ctx, wellId, source);
  let unsaved = new Map<number, Reading>();
  let unpublished: Reading[] = [];
  let isDirty = false;
  let saving: Promise<void> | null = null;

  function publish(readings: Reading[], isHistory: boolean): void {
    if (readings.length > 0)
      ctx.bus.publish('readings', { orgId, wellId, readings, isHistory, receivedAt: ctx.now() });
  }

  function shedExcess(): void {
    if (unsaved.size <= MAX_UNSAVED_ROWS) return;
    const times = [...unsaved.keys()].sort((a, b) => a - b);
    progress.gaps.push({ from: { time: times[0] ?? 0 }, to: { time: (times.at(-1) ?? 0) + 1 } });
    [unsaved, unpublished] = [new Map(), []];
  }

  async function saveOnce(): Promise<void> {
    const [rows, history] = [unsaved, unpublished];
    [unsaved, unpublished, isDirty] = [new Map(), [], false];
    try {
      await writeInBatch(ctx.db, {
        readings: [...rows.values()],
        progress: { wellId, source, progress: JSON.stringify(progress) },
      });
    } catch (error) {
      [unsaved, unpublished, isDirty] = [new Map([...rows, ...unsaved]), [...history, ...unpublished], true];
      shedExcess();
      throw error;
    }
    publish(
      history.sort((a, b) => a.time - b.time),
      true,
    );
  }

  async function saveAll(): Promise<void> {
    let hasFailed = false;
    while (isDirty) {
      try {
        await saveOnce();
      } catch (err) {
        if (!hasFailed)
          ctx.log.warn({ err, wellId }, 'Could not store readings; keeping them and trying again');
        hasFailed = true;
        // The saved progress does not cover them, so the next owner reads them from the store.
        if (stopped.aborted) break;
        await pause(RETRY_MS, stopped);
      }
    }
    saving = null;
  }

  function keep(readings: Reading[]): void {
    for (const reading of readings) unsaved.set(reading.time, reading);
    isDirty = true;
    // Starting after this tick lets everything that one poll records share a write.
    saving ??= Promise.resolve().then(saveAll);
  }

  const pageStored: Recorder['pageStored'] = (from, to) => pageReadings(ctx.db, wellId, { from, to });

  return {
    progress,
    pageStored,
    recordLive(readings) {
      publish(readings, false);
      keep(readings);
    },
    recordHistory(readings) {
      unpublished = unpublished.concat(readings);
      keep(readings);
    },
    flush: async () => void (await saving),
    async listStored(from, to) {
      const stored: Reading[] = [];
      for await (const page of pageStored(from, to)) stored.push(...page);
      return stored;
    },
  };
}
