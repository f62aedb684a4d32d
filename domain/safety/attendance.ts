import { writeCsv, type Cell } from '../csv';
import { dateIn, toIso } from '../dates';
import { KINDS } from './body';
import { findWitness, isClockInDoubt, listSigners, type SafetyDocument, type Signer } from './document';
import type { Site } from './evidence';
import { createMatcher, foldForSearch, startsInRange, type DateRange } from './summary';

export interface AttendanceQuery extends DateRange {
  /** Words of a name or company. Empty means everyone. */
  person: string;
}

export const ATTENDANCE_HEADINGS = [
  'Name',
  'Member or guest',
  'Company',
  'Job',
  'Date',
  'Well',
  'Kind',
  'Topic',
  'Revision',
  'Attendance',
  'Signed at',
  'Received at',
  'Witnessed by',
  'Clock in doubt',
  'Document',
  'Text SHA-256',
];

/** One row for each person on each document, by person and then by date. */
export function listAttendance(
  documents: readonly { document: SafetyDocument; site: Site }[],
  query: AttendanceQuery,
): Cell[][] {
  const matches = createMatcher(query.person);
  const found = documents
    .filter(({ document, site }) => startsInRange(document.current.body.startsAt, query, site.timeZone))
    .sort((a, b) => a.document.current.body.startsAt - b.document.current.body.startsAt)
    .flatMap(({ document, site }) =>
      listSigners(document, document.current).map((signer) => ({
        document,
        site,
        signer,
        key: foldForSearch(signer.name),
      })),
    )
    .filter(({ key, signer }) => matches(`${key}\n${foldForSearch(signer.company)}`));
  found.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  return found.map(({ document, site, signer }) => toRow(document, site, signer));
}

export function writeAttendanceCsv(rows: readonly Cell[][]): string {
  return writeCsv([ATTENDANCE_HEADINGS, ...rows]);
}

function toRow(document: SafetyDocument, site: Site, signer: Signer): Cell[] {
  const { body, number, bodyHash } = document.current;
  const { signature } = signer;
  return [
    signer.name,
    signer.isGuest ? 'Guest' : 'Member',
    signer.company,
    signer.job,
    dateIn(body.startsAt, site.timeZone),
    site.wellName,
    KINDS[body.kind].title,
    body.topic,
    number,
    describeAttendance(document, signer),
    signature && toIso(signature.signedAt),
    signature && signature.version > 0 ? toIso(signature.receivedAt) : null,
    signature && findWitness(signature),
    signature && isClockInDoubt(signature) ? 'Yes' : null,
    document.doc.id,
    bodyHash,
  ];
}

function describeAttendance({ progress, signatures }: SafetyDocument, signer: Signer): string {
  if (progress === 'voided') return 'Document void';
  if (signer.removal) return `Removed: ${signer.removal.reason}`;
  if (signer.signature) return 'Signed';
  return signatures.some(({ personId }) => personId === signer.personId)
    ? 'Signed earlier text only'
    : 'Not signed';
}
