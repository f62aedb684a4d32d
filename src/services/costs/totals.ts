import type { WellProgress } from '@domain/costs/totals';
import { COST_CATEGORIES } from '@domain/records/costs';
import type { Sql } from '../database/queue';

/** What a well's card shows of its costs. */
export interface WellTotals extends WellProgress {
  spent: number;
  hasSamples: boolean;
}

const DAILY_TOTAL = COST_CATEGORIES.map((category) => `(body ->> '$.amounts.${category}')`).join(' + ');

// Beside a lone max(), SQLite takes a bare column, here the depth, from the row that holds the maximum.
const TOTALS = `
  select entity, total(${DAILY_TOTAL}) as spent, max(body ->> 'date') as latestDate,
    body ->> 'depthEndFt' as depthFt, total(body ->> 'isSample') as samples
  from records where entity in ('dailyCost', 'nptEvent') and well_id = ? group by entity`;

interface TotalsRow extends Omit<WellTotals, 'hasSamples'> {
  entity: 'dailyCost' | 'nptEvent';
  samples: number;
}

/** Totals in SQL, for one well, so that a list of hundreds reads only the wells that are in view. */
export async function selectWellTotals(sql: Sql, wellId: string): Promise<WellTotals> {
  const rows = await sql.all<TotalsRow>(TOTALS, wellId);
  const reports = rows.find(({ entity }) => entity === 'dailyCost');
  return {
    spent: reports?.spent ?? 0,
    latestDate:
      rows
        .map(({ latestDate }) => latestDate)
        .sort()
        .at(-1) ?? null,
    depthFt: reports?.depthFt ?? null,
    hasSamples: rows.some(({ samples }) => samples > 0),
  };
}
