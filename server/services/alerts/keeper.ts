import type { WellMemory } from '@domain/alerts/memory';
import { applyAck, type Alert } from '@domain/records/alerts';
import type { Context } from '../../context';
import { requireLease, type WellLease } from '../leases';
import { writeRecords } from '../records';

const RETRY_MS = 1_000;

/** Tells tablets at once and stores afterwards, however long the database refuses. */
export interface AlertKeeper {
  keepAlert(alert: Alert): void;
  keepMemory(memory: WellMemory): void;
  /** Makes one last try. */
  close(): Promise<void>;
}

export function createAlertKeeper(ctx: Context, lease: WellLease): AlertKeeper {
  const { orgId, wellId } = lease;
  const unsaved = new Map<string, Alert>();
  let unsavedMemory: WellMemory | null = null;
  let saving = Promise.resolve();
  let retry: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function save(): Promise<void> {
    const alerts = [...unsaved.values()];
    const memory = unsavedMemory;
    if (alerts.length === 0 && !memory) return;
    await writeRecords(ctx, orgId, async (batch) => {
      await requireLease(batch.db, lease);
      for (const alert of alerts) {
        // Acknowledgements are the tablets' to write, and one may have come before its alert was stored.
        const acks = await batch.inGroup('alertAck', alert.id);
        const own = acks.filter((ack) => ack.wellId === wellId).sort((a, b) => a.updatedAt - b.updatedAt);
        await batch.put('alert', own.reduce(applyAck, alert));
      }
      if (!memory) return;
      const row = { wellId, memory: JSON.stringify(memory) };
      await batch.db
        .insertInto('alertMemories')
        .values(row)
        .onConflict((clash) => clash.column('wellId').doUpdateSet(row))
        .execute();
    });
    for (const alert of alerts) if (unsaved.get(alert.id) === alert) unsaved.delete(alert.id);
    if (unsavedMemory === memory) unsavedMemory = null;
  }

  function saveSoon(): void {
    saving = saving.then(save).catch((err: unknown) => {
      ctx.log.warn({ err, wellId }, "Could not store a well's alerts");
      clearTimeout(retry);
      if (!isClosed) retry = setTimeout(saveSoon, RETRY_MS);
    });
  }

  return {
    keepAlert(alert) {
      ctx.bus.publish('alert', { orgId, alert });
      unsaved.set(alert.id, alert);
      saveSoon();
    },
    keepMemory(memory) {
      unsavedMemory = memory;
      saveSoon();
    },
    close() {
      isClosed = true;
      clearTimeout(retry);
      saveSoon();
      return saving;
    },
  };
}
