import { sortNewestFirst } from '@domain/choke/log';
import { FOLLOW_UP_MS } from '@domain/choke/progress';
import type { ChokeCommand } from '@domain/records/choke';
import type { Context } from '../../context';
import { listRecords } from '../../db/records';
import { LeaseLostError, requireLease, type WellLease } from '../leases';
import { writeRecords } from '../records';
import { createTurns } from './turns';

/** A well's recent commands. Outcomes are known here at once, and reach the database when it will take them. */
export interface Ledger {
  find(commandId: string): ChokeCommand | undefined;
  listRecent(): ChokeCommand[];
  /** For a command that the database already holds. */
  remember(command: ChokeCommand): void;
  record(command: ChokeCommand): void;
  /** Stores what is still unsaved. It never rejects: what fails stays for the next call. */
  flush(): Promise<void>;
}

export async function openLedger(ctx: Context, lease: WellLease): Promise<Ledger> {
  const { orgId, wellId } = lease;
  const takeTurn = createTurns();
  const unsaved = new Map<string, ChokeCommand>();
  const isRecent = ({ state, sentAt }: ChokeCommand): boolean =>
    state === 'pending' || ctx.now() - sentAt <= FOLLOW_UP_MS;
  const stored = sortNewestFirst(await listRecords(ctx.db, orgId, 'chokeCommand', { wellId }));
  const recent = new Map<string, ChokeCommand>(
    stored.filter(isRecent).map((command) => [command.id, command]),
  );

  function remember(command: ChokeCommand): void {
    for (const old of recent.values()) if (!isRecent(old)) recent.delete(old.id);
    recent.set(command.id, command);
  }

  async function save(): Promise<void> {
    const commands = [...unsaved.values()];
    if (commands.length === 0) return;
    await writeRecords(ctx, orgId, async (batch) => {
      await requireLease(batch.db, lease);
      for (const command of commands) {
        // While the database was away, an old id may have been taken for a new one. The first entry stays.
        const isTaken = (await batch.cache.find('chokeCommand', command.id)) !== undefined;
        const first = await batch.get('chokeCommand', command.id);
        const isSame = first?.wellId === wellId && first.sentAt === command.sentAt;
        if (!isTaken || isSame) await batch.put('chokeCommand', command);
      }
    });
    for (const command of commands) if (unsaved.get(command.id) === command) unsaved.delete(command.id);
  }

  function flush(): Promise<void> {
    return takeTurn(save).catch((err: unknown) => {
      // The well's new owner follows the command to its end.
      if (err instanceof LeaseLostError) return;
      ctx.log.warn({ err, wellId }, 'Could not store a choke outcome yet');
    });
  }

  return {
    find: (commandId) => unsaved.get(commandId) ?? recent.get(commandId),
    listRecent: () => [...recent.values()],
    remember,
    record(command) {
      remember(command);
      unsaved.set(command.id, command);
      // After the answer has gone out: SQLite would otherwise hold it up for a disk write.
      setImmediate(flush);
    },
    flush,
  };
}
