import { checkMapping, listMapped } from '@domain/channels';
import { MAX_LAG_MS } from '@domain/freshness';
import type { Actor } from '@domain/permissions';
import { DEFAULT_POLL_SECONDS, type FeedSettings, type FeedView } from '@domain/protocol/feeds';
import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { recordAudit } from '../audit';
import { requireWell } from '../records';
import { encryptPassword } from './passwords';
import { findFeed, visitStore } from './stores';

type Member = Pick<Actor, 'orgId' | 'memberId'>;

export async function getFeed(ctx: Context, orgId: string, wellId: string): Promise<FeedView | null> {
  await requireWell(ctx.db, orgId, wellId);
  return (await findFeed(ctx.db, { orgId, wellId }))?.view ?? null;
}

function describeFeed({ url, logName, mapping, pollSeconds, clockOffsetSeconds }: FeedView): string {
  const channels = listMapped(mapping).map(([channel, { mnemonic }]) => `${channel}=${mnemonic}`);
  return `"${logName}" at ${new URL(url).host}, every ${pollSeconds} s, clock offset ${clockOffsetSeconds} s: ${channels.join(' ')}`;
}

/** Saves a feed only after the store has confirmed the log, and every mapped curve and its unit. */
export async function saveFeed(
  ctx: Context,
  { orgId, memberId }: Member,
  wellId: string,
  settings: FeedSettings,
): Promise<FeedView> {
  const { url, username, wellUid, wellboreUid, logUid, mapping } = settings;
  const { pollSeconds = DEFAULT_POLL_SECONDS, clockOffsetSeconds = 0 } = settings;
  const { header, password } = await visitStore(ctx, { orgId, wellId }, settings, async (client, used) => ({
    header: await client.getHeader(settings),
    password: await encryptPassword(ctx, wellId, used),
  }));
  const faults = Object.values(checkMapping(header.curves, mapping));
  if (faults.length > 0) throw new HttpError(422, 'mappingRefused', faults.join(' '));

  const at = ctx.now();
  const log = { wellUid, wellboreUid, logUid, logName: header.name };
  const view: FeedView = { url, username, ...log, mapping, pollSeconds, clockOffsetSeconds, savedAt: at };
  const row = { settings: JSON.stringify(view), password };
  await ctx.db.transaction().execute(async (db) => {
    const before = await findFeed(db, { orgId, wellId });
    if (before && before.view.clockOffsetSeconds !== clockOffsetSeconds) {
      // Rows that a fast clock put in the future would mix with the real ones of that time.
      await db
        .deleteFrom('readings')
        .where('wellId', '=', wellId)
        .where('time', '>', at + MAX_LAG_MS)
        .execute();
    }
    await db
      .insertInto('feeds')
      .values({ wellId, orgId, ...row })
      .onConflict((clash) => clash.column('wellId').doUpdateSet(row))
      .execute();
    await recordAudit(db, { orgId, memberId, wellId, at, action: 'feed.saved', detail: describeFeed(view) });
  });
  ctx.bus.publish('rigSettings', { wellId, part: 'feed' });
  return view;
}

/** The readings stay. */
export async function removeFeed(ctx: Context, { orgId, memberId }: Member, wellId: string): Promise<void> {
  const view = await getFeed(ctx, orgId, wellId);
  if (!view) return;
  await ctx.db.transaction().execute(async (db) => {
    await db.deleteFrom('feeds').where('wellId', '=', wellId).execute();
    await recordAudit(db, {
      orgId,
      memberId,
      wellId,
      at: ctx.now(),
      action: 'feed.removed',
      detail: describeFeed(view),
    });
  });
  ctx.bus.publish('rigSettings', { wellId, part: 'feed' });
}
