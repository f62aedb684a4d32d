import { toIso } from '../dates';
import type { Lookup } from '../records/definition';
import { exportBody } from './body';
import { assembleDocument, loadDocument, type SafetyDocument } from './document';
import { encodeCanonical, hashCanonical } from './hashing';
import type { ManifestEntry, SafetySeal, SignatureImage } from './parts';

// Seals made years ago must go on verifying, and tablets rebuild a file from records and its seal.
// So the fields of format 1 are spelled out here, and a change to them needs a new format number.

export const EVIDENCE_FORMAT = 'drillops-evidence';
export const EVIDENCE_VERSION = 1;
export const EVIDENCE_SECTIONS = ['document', 'revisions', 'attendees', 'signatures', 'events'] as const;

const FIELD_HINT_DIGITS = 6;

export type Section = (typeof EVIDENCE_SECTIONS)[number];
export type Entry = { id: string } & Record<string, unknown>;

export interface SealedStatement {
  sealedAt: string;
  publicKey: string;
  manifest: ManifestEntry[];
}

export interface Content extends Record<Exclude<Section, 'document'>, Entry[]> {
  document: Entry;
}

export interface Evidence extends Content {
  format: typeof EVIDENCE_FORMAT;
  formatVersion: typeof EVIDENCE_VERSION;
  seal: SealedStatement & { signature: string };
}

export type Site = Pick<SafetySeal, 'wellName' | 'timeZone'>;

export function exportContent(
  document: SafetyDocument,
  images: readonly SignatureImage[],
  site: Site,
): Content {
  const { doc, current, progress } = document;
  return {
    document: {
      id: doc.id,
      kind: doc.kind,
      wellId: doc.wellId,
      wellName: site.wellName,
      timeZone: site.timeZone,
      state: progress,
      currentRevisionId: current.id,
    },
    revisions: document.revisions.map((revision) => ({
      id: revision.id,
      number: revision.number,
      body: exportBody(revision.body),
      bodyHash: revision.bodyHash,
      writtenBy: revision.writtenByName,
      writtenAt: toIso(revision.writtenAt),
      receivedAt: toIso(revision.receivedAt),
    })),
    attendees: document.attendees.map(({ id, personId, isGuest, name, company, job, addedAt }) => ({
      id,
      personId,
      isGuest,
      name,
      company,
      job,
      addedAt: toIso(addedAt),
    })),
    signatures: document.signatures.map((signature) => {
      const image = images.find(({ id }) => id === signature.imageId);
      return {
        id: signature.id,
        personId: signature.personId,
        printedName: signature.printedName,
        revisionId: signature.revisionId,
        bodyHash: signature.bodyHash,
        statement: signature.statement,
        signedAt: toIso(signature.signedAt),
        clockSkewMs: signature.clockSkewMs,
        receivedAt: toIso(signature.receivedAt),
        signedInId: signature.signedInId,
        signedInName: signature.signedInName,
        imagePng: image?.imagePng ?? null,
        strokes: image?.strokes ?? null,
      };
    }),
    events: document.events.map(({ id, action, subjectId, reason, at, byName }) => ({
      id,
      action,
      subjectId,
      reason,
      at: toIso(at),
      byName,
    })),
  };
}

export function listEntries(content: Content, section: Section): Entry[] {
  return section === 'document' ? [content.document] : content[section];
}

export function buildManifest(content: Content): ManifestEntry[] {
  return EVIDENCE_SECTIONS.flatMap((section) =>
    listEntries(content, section).map((entry) => describeEntry(section, entry)),
  );
}

export function describeEntry(section: Section, entry: Entry): ManifestEntry {
  const { body, ...rest } = entry;
  const words = Object.entries(body ?? {}).map(([key, value]) => [`body.${key}`, value] as const);
  const hints = [...Object.entries(rest), ...words].map(([key, value]) => [
    key,
    hashCanonical(value).slice(0, FIELD_HINT_DIGITS),
  ]);
  return {
    section,
    id: entry.id,
    label: labelEntry(section, entry),
    sha256: hashCanonical(entry),
    fields: Object.fromEntries(hints),
  };
}

/** The bytes that the server's key signs. */
export function encodeStatement({ sealedAt, publicKey, manifest }: SealedStatement): Uint8Array {
  return encodeCanonical({
    format: EVIDENCE_FORMAT,
    formatVersion: EVIDENCE_VERSION,
    sealedAt,
    publicKey,
    manifest,
  });
}

/** Records are only ever added, so the seal that covers the most is the newest. */
export function findNewestSeal<S extends SafetySeal>(seals: readonly S[]): S | null {
  return [...seals].sort((a, b) => b.manifest.length - a.manifest.length)[0] ?? null;
}

export function coversAll(
  seal: SafetySeal,
  { revisions, attendees, signatures, events }: SafetyDocument,
): boolean {
  const isSealed = sealedIn(seal);
  return [...revisions, ...attendees, ...signatures, ...events].every(isSealed);
}

/** The document as it stood at this seal. Null while some of its records have yet to reach the tablet. */
function exportEvidence(
  document: SafetyDocument,
  images: readonly SignatureImage[],
  seal: SafetySeal,
): Evidence | null {
  const isSealed = sealedIn(seal);
  const sealed = assembleDocument({
    doc: document.doc,
    revisions: document.revisions.filter(isSealed),
    attendees: document.attendees.filter(isSealed),
    signatures: document.signatures.filter(isSealed),
    events: document.events.filter(isSealed),
  });
  if (!sealed) return null;
  const content = exportContent(sealed, images, seal);
  const { manifest, publicKey, signature } = seal;
  const hashesOf = (entries: ManifestEntry[]): string => entries.map(({ sha256 }) => sha256).join();
  if (hashesOf(buildManifest(content)) !== hashesOf(manifest)) return null;
  return {
    format: EVIDENCE_FORMAT,
    formatVersion: EVIDENCE_VERSION,
    ...content,
    seal: { sealedAt: toIso(seal.sealedAt), publicKey, manifest, signature },
  };
}

/** Null until the document has a seal. */
export async function loadEvidence(lookup: Lookup, docId: string): Promise<Evidence | null> {
  const seal = findNewestSeal(await lookup.inGroup('safetySeal', docId));
  const document = seal && (await loadDocument(lookup, docId));
  return document && exportEvidence(document, await lookup.inGroup('signatureImage', docId), seal);
}

export function writeEvidence(evidence: Evidence): string {
  // Indented for reading, but with each pen point on one line rather than five.
  const text = JSON.stringify(evidence, null, 2);
  return `${text.replace(/\[\n\s+(\d+),\n\s+(\d+),\n\s+(\d+)\n\s+\]/g, '[$1, $2, $3]')}\n`;
}

function sealedIn({ manifest }: SafetySeal): (part: { id: string }) => boolean {
  const ids = new Set(manifest.map(({ id }) => id));
  return ({ id }) => ids.has(id);
}

function labelEntry(section: Section, entry: Entry): string {
  const show = (key: string): string => JSON.stringify(entry[key] ?? null);
  const labels: Record<Section, string> = {
    document: 'The heading',
    revisions: `Revision ${show('number')}`,
    attendees: `The attendee ${show('name')}`,
    signatures: `The signature of ${show('printedName')}`,
    events: `The ${show('action')} event`,
  };
  return labels[section];
}
