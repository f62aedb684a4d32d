import type { Cell } from '@domain/csv';
import { dateIn } from '@domain/dates';
import { listAttendance, writeAttendanceCsv, type AttendanceQuery } from '@domain/safety/attendance';
import type { SafetyDocument } from '@domain/safety/document';
import { findNewestSeal, loadEvidence, writeEvidence, type Site } from '@domain/safety/evidence';
import { renderSheet } from '@domain/safety/sheet';
import { createMatcher, startsInRange } from '@domain/safety/summary';
import { sharePdf } from '../printing';
import { createLookup } from '../records/rows';
import { shareFile } from '../sharing';
import { getWorkspace, type Workspace } from '../workspace';
import { listSummaries, readManyDocuments } from './documents';

// Each of these is made from the tablet's own records, so it works offline and after a lapse.

export async function shareSheet(document: SafetyDocument): Promise<void> {
  const { records } = getWorkspace();
  const group = document.doc.id;
  const site = await readSite(document);
  const images = await records.list('signatureImage', { group });
  const seal = findNewestSeal(await records.list('safetySeal', { group }));
  const html = renderSheet({ document, images, seal, site, now: Date.now() });
  await sharePdf({ name: `${nameFile(document, site)}.pdf`, html });
}

export async function shareEvidence(document: SafetyDocument): Promise<void> {
  const evidence = await loadEvidence(createLookup(getWorkspace().database), document.doc.id);
  if (!evidence)
    throw new Error('Part of the sealed document has yet to reach this tablet. Sync, then try again.');
  const name = `${nameFile(document, await readSite(document))}.evidence.json`;
  await shareFile({ name, mimeType: 'application/json', content: writeEvidence(evidence) });
}

/** A null well means all of them. */
export async function readAttendance(
  { database, records }: Workspace,
  wellId: string | null,
  query: AttendanceQuery,
): Promise<Cell[][]> {
  const sites = new Map((await records.list('well')).map((well) => [well.id, toSite(well)]));
  const matches = createMatcher(query.person);
  const likely = (await listSummaries(database, wellId === null ? 'all' : { wellId })).filter((summary) => {
    const site = sites.get(summary.wellId);
    return site && matches(summary.searchText) && startsInRange(summary.startsAt, query, site.timeZone);
  });
  const documents = await readManyDocuments(
    database,
    likely.map(({ id }) => id),
  );
  const placed = documents.flatMap((document) => {
    const site = sites.get(document.doc.wellId);
    return site ? [{ document, site }] : [];
  });
  return listAttendance(placed, query);
}

export function shareAttendance(rows: readonly Cell[][], { from, to }: AttendanceQuery): Promise<void> {
  const name = ['attendance', from && `from ${from}`, to && `to ${to}`].filter(Boolean).join(' ');
  return shareFile({ name: `${name}.csv`, mimeType: 'text/csv', content: writeAttendanceCsv(rows) });
}

async function readSite({ doc }: SafetyDocument): Promise<Site> {
  const well = await getWorkspace().records.get('well', doc.wellId);
  if (!well) throw new Error('This document’s well is not on the tablet. Sync, then try again.');
  return toSite(well);
}

function toSite({ name, timeZone }: { name: string; timeZone: string }): Site {
  return { wellName: name, timeZone };
}

function nameFile({ current: { body } }: SafetyDocument, site: Site): string {
  // Short enough that sharing never has to cut into ".evidence.json".
  const topic = [...body.topic].slice(0, 60).join('');
  return `${dateIn(body.startsAt, site.timeZone)} ${body.kind} ${topic}`;
}
