import escapeHtml from 'escape-html';
import { KINDS, listParticulars, tabulateHazards } from './body';
import {
  describePerson,
  findWitness,
  isClockInDoubt,
  listSigners,
  type SafetyDocument,
  type Signer,
  type StoredSignature,
} from './document';
import { coversAll, type Site } from './evidence';
import { formatFingerprint } from './hashing';
import { listHistory } from './history';
import { listUnapplied, type StoredRevision } from './lineage';
import type { SafetySeal, SignatureImage } from './parts';
import { STAGES, stageAt, summarizeDocument } from './summary';
import { createWellClock } from './zonedTime';

// The sign-in sheet is HTML because the device's own print engine has fonts for every script.

export interface SheetSource {
  document: SafetyDocument;
  images: readonly SignatureImage[];
  seal: SafetySeal | null;
  site: Site;
  now: number;
}

type FormatTime = (time: number) => string;

const STYLE = `
@page { margin: 14mm; @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt system-ui, sans-serif } }
body { font: 10pt/1.35 system-ui, sans-serif; color: #111; background: #fff; margin: 0; overflow-wrap: anywhere }
header { display: flex; justify-content: space-between; gap: 12pt; border-bottom: 3pt solid #FF6B35; padding-bottom: 4pt }
h1 { font-size: 17pt; margin: 8pt 0 4pt } h2 { font-size: 11pt; margin: 12pt 0 2pt; break-after: avoid }
p { margin: 3pt 0 } bdi { white-space: pre-wrap } small { display: block; color: #444; font-size: 8pt }
table { width: 100%; border-collapse: collapse; table-layout: fixed; margin: 6pt 0 }
th, td { text-align: left; padding: 3pt 6pt 3pt 0; border-bottom: 0.5pt solid #999 }
th { font-size: 8pt; text-transform: uppercase; color: #444 } tr { break-inside: avoid }
img { display: block; height: 54pt } code { font-size: 8pt }
.earlier { break-before: page } .flag { font-weight: 700; color: #B00020 }`;

export function renderSheet(source: SheetSource): string {
  const { document, site, now } = source;
  const formatTime = createWellClock(site.timeZone);
  const { title } = KINDS[document.doc.kind];
  const stage = stageAt(summarizeDocument(document), now);
  const history = listHistory(document).map(({ at, text }) => `<p>${formatTime(at)} · ${typed(text)}</p>`);
  const signedEarlier = document.revisions
    .slice(1)
    .filter(({ id }) => document.signatures.some(({ revisionId }) => revisionId === id));
  const unapplied = listUnapplied(document.revisions);
  const earlier = signedEarlier.map(
    (revision) => `<section class="earlier">
      <p class="flag">${unapplied.includes(revision) ? 'An edit that was not applied' : 'Replaced text'}. These signatures were given for the words on this page only.</p>
      ${renderRevision(source, revision, formatTime)}</section>`,
  );
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <title>${escapeHtml(`${title}: ${document.current.body.topic}`)}</title><style>${STYLE}</style></head><body>
    <header><b>${title} · ${typed(site.wellName)}</b>
    <b class="${stage === 'voided' || stage === 'expired' ? 'flag' : ''}">${STAGES[stage].label.toUpperCase()}</b></header>
    ${renderRevision(source, document.current, formatTime)}
    <h2>History</h2>${history.join('')}
    <h2>Seal</h2><p>${describeSeal(source, formatTime)}</p>
    <small>Document ${escapeHtml(document.doc.id)}. Printed ${formatTime(now)}. Times are in ${escapeHtml(site.timeZone)}.</small>
    ${earlier.join('')}</body></html>`;
}

function renderRevision(source: SheetSource, revision: StoredRevision, formatTime: FormatTime): string {
  const { body } = revision;
  const isCurrent = revision.id === source.document.current.id;
  const signers = listSigners(source.document, revision).filter(
    ({ signature, removal }) => signature ?? (isCurrent && !removal),
  );
  const particulars = listParticulars(body, formatTime).map(
    ([label, value]) => `<b>${label}:</b> ${typed(value)}`,
  );
  const { headings, rows } = tabulateHazards(body);
  const statements = new Set(signers.flatMap(({ signature }) => signature?.statement ?? []));
  const subject = `${typed(body.topic)} · ${formatTime(body.startsAt)} · revision ${revision.number} · ${escapeHtml(revision.bodyHash.slice(0, 16))}…`;
  const signerRows = signers.map((signer) => renderSigner(source, signer, formatTime));
  return `<h1>${typed(body.topic)}</h1><p>${particulars.join(' · ')}</p><p>${typed(body.notes)}</p>
    ${renderTable(
      headings,
      rows.map((row) => row.map(typed)),
    )}
    <p><code>Revision ${revision.number} · SHA-256 ${escapeHtml(revision.bodyHash)}</code></p>
    <h2>${KINDS[body.kind].people}</h2>${[...statements].map((statement) => `<p>“${typed(statement)}”</p>`).join('')}
    ${renderTable(['Name', 'Signature', 'Signed'], signerRows, subject)}`;
}

function renderSigner({ images }: SheetSource, signer: Signer, formatTime: FormatTime): string[] {
  const { signature, removal } = signer;
  const name = `<b>${typed(signature?.printedName ?? signer.name)}</b><small>${typed(describePerson(signer))}</small>`;
  const removed = removal ? `<small class="flag">Removed: ${typed(removal.reason)}</small>` : '';
  if (!signature) return [name, '<span class="flag">Not signed</span>', ''];
  const image = images.find(({ id }) => id === signature.imageId);
  const picture = image
    ? `<img alt="Signature" src="data:image/png;base64,${escapeHtml(image.imagePng)}">`
    : 'The image has not reached this tablet yet';
  return [name + removed, picture, renderSigning(signature, formatTime)];
}

function renderSigning(signature: StoredSignature, formatTime: FormatTime): string {
  const witness = findWitness(signature);
  const receipt =
    signature.version > 0 ? `Received ${formatTime(signature.receivedAt)}` : 'Not yet sent to the server';
  return `${formatTime(signature.signedAt)}
    <small>${witness === null ? 'On their own session' : `Witnessed by ${typed(witness)}`}</small><small>${receipt}</small>
    ${isClockInDoubt(signature) ? `<small class="flag">The tablet's clock was wrong</small>` : ''}`;
}

function describeSeal({ seal, document }: SheetSource, formatTime: FormatTime): string {
  if (!seal || !coversAll(seal, document))
    return 'Not sealed. The server seals a finished document once it has synced.';
  return `Sealed ${formatTime(seal.sealedAt)} with key <code>${formatFingerprint(seal.publicKey)}</code>.
    The proof is the evidence file, which <code>drillops verify</code> checks.`;
}

/** The head repeats on every page, so a `subject` ties a loose page of signatures to its text. */
function renderTable(headings: string[], rows: string[][], subject?: string): string {
  if (rows.length === 0) return '';
  const renderRow = (cells: string[], tag: string): string =>
    `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
  const subjectRow = subject
    ? `<tr><td colspan="${headings.length}"><small>${subject}</small></td></tr>`
    : '';
  return `<table><thead>${subjectRow}${renderRow(headings, 'th')}</thead>${rows.map((row) => renderRow(row, 'td')).join('')}</table>`;
}

/** Typed text stays text, and right-to-left names do not reorder their neighbours. */
function typed(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}
