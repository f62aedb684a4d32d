import { buildLedger, isBudgeted, type Ledger } from '@domain/costs/ledger';
import { orderSectionSteps, type WellSetup } from '@domain/drafts/wells';
import { pickFields } from '@domain/records/decide';
import type { BaseFields, RecordRef, Write } from '@domain/records/definition';
import type { Entity, Stored } from '@domain/records/registry';
import type { Sql } from '../database/queue';
import { selectJson } from '../records/rows';
import type { RecordStore } from '../records/store';

const PARTS = ['holeSection', 'categoryBudget', 'dailyCost', 'nptEvent'] as const;
export const LEDGER_ENTITIES = ['well', ...PARTS] as const;

// One statement, since each waits its turn in the queue and costs milliseconds in a browser.
const LEDGER_ROWS = `
  select '[' || json_quote(entity) || ',' || body || ']' as json from (
    select entity, body from records where entity = 'well' and id = ?
    union all
    select entity, body from records where entity in (${PARTS.map((part) => `'${part}'`).join(', ')}) and well_id = ?)`;

/** Null when this tablet does not have the well, or has it without its money. */
export async function loadLedger(sql: Sql, wellId: string): Promise<Ledger | null> {
  const rows = await selectJson<[Entity, unknown]>(sql, LEDGER_ROWS, wellId, wellId);
  const list = <E extends Entity>(wanted: E): Stored<E>[] =>
    rows.filter(([entity]) => entity === wanted).map(([, record]) => record as Stored<E>);
  const [well] = list('well');
  if (!well || !isBudgeted(well)) return null;
  return buildLedger({
    well,
    sections: list('holeSection'),
    budgets: list('categoryBudget'),
    reports: list('dailyCost'),
    nptEvents: list('nptEvent'),
  });
}

/** Each keeps the version that the form opened with, by which the store refuses a stale edit. */
function findChanged<T extends BaseFields>(entity: Entity, opened: T[], edited: T[]): T[] {
  const describe = (record: T): string => JSON.stringify(pickFields(entity, record));
  return edited.flatMap((record) => {
    const before = opened.find(({ id }) => id === record.id);
    return before && describe(before) === describe(record) ? [] : [{ ...before, ...record }];
  });
}

function findRemoved(entity: Entity, opened: BaseFields[], edited: BaseFields[]): RecordRef[] {
  return opened
    .filter(({ id }) => !edited.some((record) => record.id === id))
    .map(({ id }) => ({ entity, id }));
}

/** Saves only what the form changed, so that it cannot undo somebody else's edit to the rest. */
export function saveWellSetup(
  records: Pick<RecordStore, 'saveAll'>,
  opened: WellSetup | null,
  edited: WellSetup,
): Promise<void> {
  const { sections = [], budgets = [] } = opened ?? {};
  const keptSections = sections.filter(({ id }) => edited.sections.some((section) => section.id === id));
  const order = orderSectionSteps(keptSections, findChanged('holeSection', sections, edited.sections));
  const writes: Write[] = [
    ...findChanged('well', opened ? [opened.well] : [], [edited.well]).map(
      (record) => ({ entity: 'well', record }) as const,
    ),
    ...order.flatMap(({ op, section }) =>
      op === 'upsert' ? [{ entity: 'holeSection', record: section } as const] : [],
    ),
    ...findChanged('categoryBudget', budgets, edited.budgets).map(
      (record) => ({ entity: 'categoryBudget', record }) as const,
    ),
  ];
  return records.saveAll(writes, [
    ...findRemoved('holeSection', sections, edited.sections),
    ...order.flatMap(({ op, section }) =>
      op === 'delete' ? [{ entity: 'holeSection', id: section.id } as const] : [],
    ),
    ...findRemoved('categoryBudget', budgets, edited.budgets),
  ]);
}
