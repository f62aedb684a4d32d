import { InvalidArgumentError, type Command } from 'commander';
import { isNews, reviewLog } from '@domain/alerts/review';
import { RULES } from '@domain/alerts/rules';
import { toIso } from '@domain/dates';
import { countOf, parseNumber } from '@domain/numbers';
import { addLogOptions, loadLog, type LogFlags } from './logOptions';

function parsePressure(text: string): number {
  const { value, error } = parseNumber(text);
  if (value === undefined || value <= 0)
    throw new InvalidArgumentError(error ?? 'Give a pressure above 0 psi.');
  return value;
}

async function printAlerts(
  path: string,
  { maxSbp, ...flags }: LogFlags & { maxSbp?: number },
): Promise<void> {
  const { readings } = await loadLog(path, flags);
  const limits =
    maxSbp === undefined ? null : { revision: 0, maxSurfacePsi: maxSbp, formations: [], shoesFt: [] };
  const events = reviewLog(readings, { limits }).filter(isNews);
  for (const { time, rule, severity, message } of events) {
    console.log(JSON.stringify({ time: toIso(time), kind: RULES[rule].kind, rule, severity, message }));
  }
  console.error(
    `${countOf(events.length, 'alert')} raised or escalated in ${countOf(readings.length, 'reading')}.`,
  );
}

export function addAlertsCommand(program: Command): void {
  addLogOptions(program.command('alerts'))
    .description(
      'Run the alert rules over a recorded log, and print a JSON line for each alert or escalation.',
    )
    .argument('<file>', 'WITSML 1.4.1.1 or 1.3.1.1 XML, or a CSV with a time column')
    .option('--max-sbp <psi>', 'the maximum back pressure (default: that alert is off)', parsePressure)
    .action(printAlerts);
}
