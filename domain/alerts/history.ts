import { writeCsv } from '../csv';
import { toIso } from '../dates';
import type { Alert } from '../records/alerts';

const COLUMNS = ['raised', 'kind', 'rule', 'severity', 'message', 'volumeBbl', 'state'];
const OUTCOME_COLUMNS = ['acknowledged', 'acknowledgedBy', 'cleared', 'foundInBacklog'];

/** Oldest first. */
export function writeAlertsCsv(alerts: readonly Alert[], nameOf: (memberId: string) => string): string {
  const rows = [...alerts]
    .sort((a, b) => a.time - b.time)
    .map(({ time, kind, rule, severity, message, volumeBbl, state, ackAt, ackBy, clearedAt, isBacklog }) => [
      ...[toIso(time), kind, rule, severity, message, volumeBbl, state],
      ackAt === null ? null : toIso(ackAt),
      ackBy === null ? null : nameOf(ackBy),
      clearedAt === null ? null : toIso(clearedAt),
      isBacklog ? 'yes' : 'no',
    ]);
  return writeCsv([[...COLUMNS, ...OUTCOME_COLUMNS], ...rows]);
}
