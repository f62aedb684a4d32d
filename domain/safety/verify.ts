import * as yup from 'yup';
import { findProblems } from '../records/decide';
import {
  describeEntry,
  encodeStatement,
  EVIDENCE_FORMAT,
  EVIDENCE_SECTIONS,
  EVIDENCE_VERSION,
  listEntries,
  type Evidence,
  type Section,
} from './evidence';
import type { ManifestEntry } from './parts';

/** Ed25519 is the platform's job. Key and signature are in hexadecimal. */
export type CheckSeal = (message: Uint8Array, signature: string, publicKey: string) => boolean;

const FIELD_NAMES: Record<string, string> = {
  imagePng: 'image',
  printedName: 'printed name',
  signedAt: 'time of signing',
  receivedAt: 'time of receipt',
  signedInName: 'witness',
  'body.startsAt': 'time',
  'body.endsAt': 'end of validity',
  'body.hazards': 'hazards and controls',
};

const STRING_BRACE_OR_COLON = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}:]/g;

const entrySchema = yup.object({ id: yup.string().required() }).required();
const entriesSchema = yup.array(entrySchema).required();

function hex(digits: number): yup.StringSchema {
  const message = `\${path} must be ${digits} lower-case hexadecimal digits`;
  return yup
    .string()
    .required()
    .matches(new RegExp(`^[0-9a-f]{${digits}}$`), message);
}

const evidenceSchema = yup
  .object({
    format: yup.string(),
    formatVersion: yup.number(),
    document: entrySchema,
    revisions: entriesSchema,
    attendees: entriesSchema,
    signatures: entriesSchema,
    events: entriesSchema,
    seal: yup
      .object({
        sealedAt: yup.string().required(),
        publicKey: hex(64),
        signature: hex(128),
        manifest: yup.array(entrySchema.shape({ fields: yup.object().required() })).required(),
      })
      .noUnknown('${unknown} was added to the seal')
      .required(),
  })
  .noUnknown('${unknown} was added to the file');

/** Throws, saying why, when the text is no evidence file at all. A damaged one is for `findChanges`. */
export function parseEvidence(text: string): Evidence {
  let file: Partial<Evidence> | null;
  try {
    file = JSON.parse(text, refuseOverflow) as Partial<Evidence> | null;
  } catch (error) {
    throw new Error(`It is not JSON (${(error as Error).message}).`, { cause: error });
  }
  if (file?.format !== EVIDENCE_FORMAT) throw new Error('It is not a drillops evidence file.');
  if (file.formatVersion !== EVIDENCE_VERSION) {
    const found = JSON.stringify(file.formatVersion ?? null);
    throw new Error(`Its formatVersion is ${found}, and this release reads ${EVIDENCE_VERSION}.`);
  }
  const repeated = findRepeatedKey(text);
  if (repeated !== null) throw new Error(`It has the key ${JSON.stringify(repeated)} twice in one object.`);
  return file as Evidence;
}

/** A number such as 1e999 reads as Infinity, which hashes as null does. */
function refuseOverflow(key: string, value: unknown): unknown {
  if (value === Infinity || value === -Infinity) throw new Error(`${key} is too large a number`);
  return value;
}

/** In valid JSON. `JSON.parse` keeps the last of two equal keys, while a reader may believe the first. */
function findRepeatedKey(json: string): string | null {
  const openObjects: Set<string>[] = [];
  let previous = '';
  for (const [token] of json.matchAll(STRING_BRACE_OR_COLON)) {
    if (token === '{') openObjects.push(new Set());
    if (token === '}') openObjects.pop();
    if (token === ':') {
      const key = JSON.parse(previous) as string;
      if (openObjects.at(-1)?.has(key)) return key;
      openObjects.at(-1)?.add(key);
    }
    previous = token;
  }
  return null;
}

/** Every difference between a file and what was sealed, in words. None means that it is intact. */
export function findChanges(evidence: Evidence, checkSeal: CheckSeal): string[] {
  const damage = findProblems(evidenceSchema, evidence);
  if (damage.length > 0) return damage.map(({ message }) => `The layout was changed: ${message}`);
  const { seal } = evidence;
  if (!checkSeal(encodeStatement(seal), seal.signature, seal.publicKey)) {
    return ["The seal was changed: its time, key, list of hashes or signature is not the server's."];
  }
  return EVIDENCE_SECTIONS.flatMap((section) => compareSection(evidence, section));
}

function compareSection(evidence: Evidence, section: Section): string[] {
  const sealed = evidence.seal.manifest.filter((entry) => entry.section === section);
  const unmatched = listEntries(evidence, section).map((entry) => describeEntry(section, entry));
  const isInOrder = sealed.every(({ id }, index) => unmatched[index]?.id === id);
  const changes = sealed.flatMap((expected) => {
    const index = unmatched.findIndex(({ id }) => id === expected.id);
    const [found] = index < 0 ? [] : unmatched.splice(index, 1);
    if (!found) return [`${expected.label} was removed.`];
    return found.sha256 === expected.sha256 ? [] : [describeChange(expected, found)];
  });
  changes.push(...unmatched.map(({ label }) => `${label} was added.`));
  return changes.length > 0 || isInOrder ? changes : [`The ${section} were put in another order.`];
}

function describeChange(expected: ManifestEntry, found: ManifestEntry): string {
  const keys = Object.keys({ ...expected.fields, ...found.fields });
  const names = keys
    .filter((key) => expected.fields[key] !== found.fields[key])
    .map((key) => (Object.hasOwn(FIELD_NAMES, key) ? FIELD_NAMES[key] : spellOut(key)));
  return `${expected.label} was changed${names.length > 0 ? `: ${names.join(', ')}` : ''}.`;
}

function spellOut(key: string): string {
  return key.replace(/^body\./, '').replace(/(?<=[a-z])[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}
