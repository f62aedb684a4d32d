import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { MINUTE_MS, toIso } from '@domain/dates';
import type { Lookup } from '@domain/records/definition';
import { sealKeyOf } from '@domain/records/safety';
import { isReadyToSeal, loadDocument } from '@domain/safety/document';
import { buildManifest, encodeStatement, exportContent } from '@domain/safety/evidence';
import type { SafetySeal } from '@domain/safety/parts';
import type { Context, Stop } from '../../context';
import { createRecordCache } from '../../db/recordCache';
import { listUnsealed, SEALED_ENTITIES, type DocScope } from '../../db/safety';
import { writeRecords } from '../records';
import { loadSealKey, type SealKey } from './sealKey';

/** Picks up what a failed write or a lost event left unsealed. */
const SWEEP_INTERVAL_MS = 10 * MINUTE_MS;

/** Seals each finished document, and again whenever a record joins it. Every node may run this at once. */
export async function startSealing(ctx: Context): Promise<Stop> {
  const key = await loadSealKey(ctx);
  let isStopped = false;
  let queue = Promise.resolve();

  async function sealAll(scope?: DocScope): Promise<void> {
    for (const { orgId, docId } of isStopped ? [] : await listUnsealed(ctx.db, scope)) {
      if (isStopped) return;
      await sealDocument(ctx, key, orgId, docId).catch((err: unknown) =>
        ctx.log.error({ err, docId }, 'A safety document could not be sealed'),
      );
      // Live alerts share this thread.
      await yieldToOthers();
    }
  }

  function enqueue(scope?: DocScope): void {
    queue = queue
      .then(() => sealAll(scope))
      .catch((err: unknown) => ctx.log.error({ err }, 'Could not look for safety documents to seal'));
  }

  const unsubscribes = [
    ctx.bus.subscribe('resumed', () => enqueue()),
    ctx.bus.subscribe('records', ({ orgId, changed }) => {
      const touched = changed.filter(({ entity }) => SEALED_ENTITIES.includes(entity));
      if (touched.length > 0) enqueue({ orgId, recordIds: touched.map(({ id }) => id) });
    }),
  ];
  const timer = setInterval(enqueue, SWEEP_INTERVAL_MS);
  enqueue();

  return async () => {
    isStopped = true;
    clearInterval(timer);
    for (const unsubscribe of unsubscribes) unsubscribe();
    await queue;
  };
}

async function sealDocument(ctx: Context, key: SealKey, orgId: string, docId: string): Promise<void> {
  // Most changes are to drafts, which need not wait for the organization's write lock.
  const glimpse = await loadDocument(createRecordCache(ctx.db, orgId).lookup, docId);
  if (!glimpse || !isReadyToSeal(glimpse)) return;
  await writeRecords(ctx, orgId, async (batch) => {
    const seal = await draftSeal(batch, docId, key, ctx.now());
    if (seal) await batch.put('safetySeal', seal);
  });
}

async function draftSeal(
  lookup: Lookup,
  docId: string,
  key: SealKey,
  now: number,
): Promise<SafetySeal | null> {
  const document = await loadDocument(lookup, docId);
  const well = document && (await lookup.get('well', document.doc.wellId));
  if (!document || !well || !isReadyToSeal(document)) return null;

  const site = { wellName: well.name, timeZone: well.timeZone };
  const manifest = buildManifest(
    exportContent(document, await lookup.inGroup('signatureImage', docId), site),
  );
  if (await lookup.withKey('safetySeal', sealKeyOf(docId, manifest.length))) return null;

  const { publicKey } = key;
  const signature = key.sign(encodeStatement({ sealedAt: toIso(now), publicKey, manifest }));
  return { id: randomUUID(), wellId: well.id, docId, sealedAt: now, ...site, manifest, publicKey, signature };
}
