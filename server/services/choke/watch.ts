import { STATUS_INTERVAL_MS } from '@domain/choke/status';
import { advanceFeed, restoreFeed } from '@domain/freshness';
import type { Context } from '../../context';
import { listNewestReadings } from '../../db/readings';
import { createRecordCache } from '../../db/recordCache';
import type { WellLease, WellWorker } from '../leases';
import { readAuthority, touchesAuthority, type Authority } from './authority';
import { submitCommand } from './commands';
import { openGateway } from './connections';
import { changeControl, lapseControl } from './control';
import { adoptLastCommand, followLastCommand, publishStatus, type Desk } from './desk';
import { openLedger } from './ledger';
import { keepReading } from './link';
import { createStamps } from './stamps';
import { createTurns } from './turns';

/** An hour at one row a second. */
const RESTORED_ROWS = 3600;

function loadAuthority(ctx: Context, lease: WellLease): Promise<Authority> {
  return readAuthority(ctx.db, createRecordCache(ctx.db, lease.orgId).lookup, lease);
}

function review(desk: Desk, publish: 'always' | 'ifChanged'): void {
  followLastCommand(desk);
  lapseControl(desk);
  publishStatus(desk, publish);
}

/** Opens, replaces or closes the link, so that it matches the saved settings. */
function relink(desk: Desk): void {
  const { plc } = desk.authority;
  if (desk.isStopped || desk.link?.revision === plc?.revision) return;
  desk.link?.close();
  // Whatever other registers show says nothing about a write made through the old ones.
  if (desk.last) desk.last.write = null;
  desk.link = plc && {
    ...keepReading(openGateway(desk.ctx, plc), desk.ctx.now, () => review(desk, 'ifChanged')),
    revision: plc.revision,
  };
}

/** Loads take turns, so that an older answer never replaces a newer one. */
function reloadAuthority(desk: Desk): void {
  const { ctx, lease } = desk;
  desk.authorityLoaded = desk.authorityLoaded.then(async () => {
    try {
      desk.authority = await loadAuthority(ctx, lease);
    } catch (err) {
      ctx.log.warn({ err, wellId: lease.wellId }, "Could not read a well's choke settings; trying again");
      return false;
    }
    relink(desk);
    review(desk, 'ifChanged');
    return true;
  });
}

function listen(desk: Desk): (() => void)[] {
  const { ctx, lease } = desk;
  const { bus } = ctx;
  return [
    bus.subscribe('chokeRequest', ({ actor, request }) => {
      if (request.wellId !== lease.wellId || actor.orgId !== lease.orgId) return;
      lapseControl(desk);
      return request.type === 'choke'
        ? submitCommand(desk, actor, request)
        : changeControl(desk, actor, request);
    }),
    bus.subscribe('readings', ({ wellId, readings, isHistory, receivedAt }) => {
      if (wellId !== lease.wellId || isHistory) return;
      desk.feed = advanceFeed(desk.feed, readings, receivedAt);
      if (desk.link) review(desk, 'ifChanged');
    }),
    bus.subscribe('operatorsPresent', ({ memberIds }) => {
      lapseControl(desk);
      if (desk.control && memberIds.includes(desk.control.memberId)) desk.holderSeenAt = ctx.now();
    }),
    bus.subscribe('chokeStatusWanted', ({ wellId }) => wellId === lease.wellId && review(desk, 'always')),
    bus.subscribe(
      'rigSettings',
      ({ wellId, part }) => wellId === lease.wellId && part === 'plc' && reloadAuthority(desk),
    ),
    bus.subscribe('records', (event) => desk.link && touchesAuthority(event, lease) && reloadAuthority(desk)),
    bus.subscribe('resumed', () => reloadAuthority(desk)),
  ];
}

/** Keeps reading a well's PLC, tells tablets what it shows, and carries out their commands. */
export const watchPlc: WellWorker = async (ctx, lease) => {
  const authority = await loadAuthority(ctx, lease);
  const desk: Desk = {
    ctx,
    lease,
    ledger: await openLedger(ctx, lease),
    stamps: createStamps(ctx.now),
    takeTurn: createTurns(),
    authority,
    authorityLoaded: Promise.resolve(true),
    link: null,
    // The window check needs the last mud weight and vertical depth, which many rigs send rarely.
    feed: restoreFeed(await listNewestReadings(ctx.db, lease.wellId, RESTORED_ROWS)),
    control: authority.plc?.control ?? null,
    holderSeenAt: ctx.now(),
    arrivingIds: new Set(),
    last: null,
    publishedKey: '',
    isStopped: false,
  };
  relink(desk);
  adoptLastCommand(desk);
  const unsubscribes = listen(desk);
  // Something may have changed between the first load and the subscriptions.
  reloadAuthority(desk);

  const timer = setInterval(() => {
    review(desk, 'always');
    void desk.ledger.flush();
    void desk.authorityLoaded.then((isLoaded) => isLoaded || desk.isStopped || reloadAuthority(desk));
  }, STATUS_INTERVAL_MS);

  return async () => {
    desk.isStopped = true;
    clearInterval(timer);
    for (const unsubscribe of unsubscribes) unsubscribe();
    desk.link?.close();
    await desk.takeTurn(() => desk.authorityLoaded);
    await desk.ledger.flush();
  };
};
