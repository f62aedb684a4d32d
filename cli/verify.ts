import { readFile, stat } from 'node:fs/promises';
import { InvalidArgumentError, type Command } from 'commander';
import type { Entry, Evidence } from '@domain/safety/evidence';
import { formatFingerprint, parseFingerprint } from '@domain/safety/hashing';
import { findChanges, parseEvidence } from '@domain/safety/verify';
import { checkSeal } from '../server/services/safety/sealKey';

const MAX_FILE_MB = 64;

export function addVerifyCommand(program: Command): void {
  program
    .command('verify')
    .description('check a safety evidence file, with no server; exits 1 if anything in it was changed')
    .argument('<file>', 'an .evidence.json file exported from the app')
    .option('--key <fingerprint>', 'insist on the sealing key that the app shows', readKeyOption)
    .action(async (file: string, { key }: { key?: string }) => {
      const { isGenuine, lines } = judgeEvidence(await readEvidence(file), key ?? null);
      console.log(lines.map(makePrintable).join('\n'));
      if (!isGenuine) process.exitCode = 1;
    });
}

function readKeyOption(text: string): string {
  const digits = parseFingerprint(text);
  if (digits === null)
    throw new InvalidArgumentError('Give all 32 digits of the fingerprint that the app shows.');
  return digits;
}

async function readEvidence(file: string): Promise<Evidence> {
  try {
    if ((await stat(file)).size > MAX_FILE_MB * 2 ** 20)
      throw new Error(`It is larger than ${MAX_FILE_MB} MB.`);
    return parseEvidence(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
  } catch (error) {
    const cause = makePrintable((error as Error).message).replace(/\.?$/, '.');
    throw new Error(`Cannot verify ${file}. ${cause} Use the UTF-8 file as the app exported it.`, {
      cause: error,
    });
  }
}

function judgeEvidence(
  evidence: Evidence,
  expectedKey: string | null,
): { isGenuine: boolean; lines: string[] } {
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
  return [
    `Document ${document.id}: ${document.kind} on ${document.wellName}, ${document.state}`,
    ...revisions.flatMap(({ id, number, body, bodyHash }) => [
      `Revision ${number}${id === document.currentRevisionId ? '' : ' (replaced)'}: ${(body as Entry).topic}`,
      `  SHA-256 ${bodyHash}`,
      ...signatures.filter(({ revisionId }) => revisionId === id).map(describeSignature),
    ]),
  ];
}

/** A name in the file must not be able to move the cursor or forge a line of the verdict. */
function makePrintable(line: string): string {
  return line.replace(/[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu, ' ');
}
