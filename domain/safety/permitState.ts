import { formatInstant, HOUR_MS, MINUTE_MS } from '../dates';
import type { SafetyDocument } from './document';
import { stageAt, summarizeDocument } from './summary';

/** What a permit's state means for the work. Null for other documents, and once it has ended. */
export function explainPermitState(document: SafetyDocument, now: number): string | null {
  const { body } = document.current;
  if (body.kind !== 'permit') return null;
  switch (stageAt(summarizeDocument(document), now)) {
    case 'active':
      return `Work may go ahead for ${formatRemaining(body.endsAt - now)}.`;
    case 'expired':
      return 'This permit has expired. No work may go on until it is extended and signed off.';
    case 'pending':
      return document.progress === 'approved'
        ? `Signed off. Work may not start before ${formatInstant(body.startsAt)}.`
        : `No work may go on until ${body.approverName} signs this off.`;
    default:
      return null;
  }
}

/** Rounded down, so that it never promises time that is not there. */
function formatRemaining(spanMs: number): string {
  const hours = Math.floor(spanMs / HOUR_MS);
  const minutes = Math.floor((spanMs % HOUR_MS) / MINUTE_MS);
  if (hours > 0) return `another ${hours} h ${minutes} min`;
  return minutes > 0 ? `another ${minutes} min` : 'less than a minute';
}
