import { readFile, stat } from 'node:fs/promises';
import { InvalidArgumentError, type Command } from 'commander';
import type { Entry, Evidence } from '@domain/safety/evidence';
import { formatFingerprint, parseFingerprint } from '@domain/safety/hashing';
import { findChanges, parseEvidence } from '@domain/safety/verify';
import { checkSeal } from '../server/services/safety/sealKey';

const MAX_FILE_MB = 64;
const USE_EXPORT =
  'Use the .evidence.json file as the app exported it, not the PDF or a copy saved by another program.';
const READ_FAILURES: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'It is a folder. Name the files in it.',
  ERR_ENCODING_INVALID_ENCODED_DATA: `It is not UTF-8 text. ${USE_EXPORT}`,
};

interface Verdict {
  isGenuine: boolean;
  lines: string[];
}

export function addVerifyCommand(program: Command): void {
  program
    .command('verify')
    .description('Check safety evidence files, with no server. Exits 1 if anything in one was changed.')
    .argument('<file...>', '.evidence.json files exported from the app')
    .option('--key <fingerprint>', 'insist on the sealing key that the app shows', readKeyOption)
    .action(async (files: [string, ...string[]], { key = null }: { key?: string | null }) => {
      const { isGenuine, lines } =
        files.length === 1 ? await judgeFile(files[0], key) : await judgeAll(files, key);
      console.log(lines.map(makePrintable).join('\n'));
      if (!isGenuine) process.exitCode = 1;
    });
}

/** A file that cannot be read fails, and does not stop the rest. */
async function judgeAll(files: readonly string[], expectedKey: string | null): Promise<Verdict> {
  const lines: string[] = [];
  const failed: string[] = [];
  for (const file of files) {
    const verdict = await judgeFile(file, expectedKey).catch(({ message }: Error) => ({
      isGenuine: false,
      lines: [`FAILED: ${message}`],
    }));
    if (!verdict.isGenuine) failed.push(file);
    lines.push(`== ${file}`, ...verdict.lines, '');
  }
  lines.push(`${files.length - failed.length} of ${files.length} files verified.`);
  return { isGenuine: failed.length === 0, lines: [...lines, ...failed.map((file) => `  Failed: ${file}`)] };
}

function readKeyOption(text: string): string {
  const digits = parseFingerprint(text);
  if (digits === null)
    throw new InvalidArgumentError('Give all 32 digits of the fingerprint that the app shows.');
  return digits;
}

async function judgeFile(file: string, expectedKey: string | null): Promise<Verdict> {
  try {
    if ((await stat(file)).size > MAX_FILE_MB * 2 ** 20)
      throw new Error(`It is larger than ${MAX_FILE_MB} MB.`);
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
    return judgeEvidence(parseEvidence(text), expectedKey);
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    const cause = READ_FAILURES[code] ?? `${makePrintable(message).replace(/\.?$/, '.')} ${USE_EXPORT}`;
    throw new Error(`Cannot verify ${file}. ${cause}`, { cause: error });
  }
}

function judgeEvidence(evidence: Evidence, expectedKey: string | null): Verdict {
  const changes = findChanges(evidence, checkSeal);
  if (changes.length > 0) {
    const lines = ['FAILED: this file is not what was sealed.', ...changes.map((change) => `  ${change}`)];
    return { isGenuine: false, lines };
  }
  const fingerprint = formatFingerprint(evidence.seal.publicKey);
  const keyLine = `Sealing key: ${fingerprint}`;
  if (expectedKey !== null && parseFingerprint(fingerprint) !== expectedKey) {
    return { isGenuine: false, lines: ['FAILED: this file was sealed with another key.', keyLine] };
  }
  const trust =
    expectedKey === null
      ? 'Anyone can make a key. Compare this one with the fingerprint that the app shows, or pass --key.'
      : 'This is the key that you gave.';
  const verdict = `VERIFIED: nothing has changed since it was sealed at ${evidence.seal.sealedAt}.`;
  return { isGenuine: true, lines: [verdict, keyLine, trust, '', ...describeContent(evidence)] };
}

function describeContent({ document, revisions, signatures }: Evidence): string[] {
  const describeSignature = ({ printedName, signedAt, personId, signedInId, signedInName }: Entry): string =>
    `  ${signedAt}  ${printedName}${personId === signedInId ? '' : `, witnessed by ${signedInName}`}`;
  const describeFate = ({ id }: Entry): string => (id === document.currentRevisionId ? '' : ' (not current)');
  return [
    `Document ${document.id}: ${document.kind} on ${document.wellName}, ${document.state}`,
    ...revisions.flatMap((revision) => [
      `Revision ${revision.number}${describeFate(revision)}: ${(revision.body as Entry).topic}`,
      `  SHA-256 ${revision.bodyHash}`,
      ...signatures.filter(({ revisionId }) => revisionId === revision.id).map(describeSignature),
    ]),
  ];
}

/** A name in the file must not be able to move the cursor or forge a line of the verdict. */
function makePrintable(line: string): string {
  return line.replace(/[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu, ' ');
}
