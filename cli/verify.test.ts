import { generateKeyPairSync, sign } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import { buildManifest, encodeStatement } from '@domain/safety/evidence';
import { hashCanonical } from '@domain/safety/hashing';
import { findChanges } from '@domain/safety/verify';
import { checkSeal } from '../server/services/safety/sealKey';
import { addVerifyCommand } from './verify';

// Written by release 0.1.0. Every later release must still verify it, so it is never made again.
const ORIGINAL = readFileSync(join(__dirname, '../tests/fixtures/0.1.0/meeting.evidence.json'), 'utf8');
const FINGERPRINT = 'EA1A-3555-1DF6-A050-D58C-5927-280C-1BA8';

const folder = mkdtempSync(join(tmpdir(), 'drillops-verify-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function verify(text, ...options) {
  const file = join(folder, 'meeting.evidence.json');
  writeFileSync(file, text);
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  addVerifyCommand(program);
  try {
    await program.parseAsync(['verify', file, ...options], { from: 'user' });
    return { output: log.mock.calls.join('\n'), exitCode: process.exitCode ?? 0 };
  } finally {
    process.exitCode = 0;
    log.mockRestore();
  }
}

function tamper(change) {
  const evidence = JSON.parse(ORIGINAL);
  change(evidence);
  return JSON.stringify(evidence);
}

function resealWithOwnKey(evidence) {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  evidence.seal.publicKey = Buffer.from(publicKey.export({ format: 'jwk' }).x, 'base64url').toString('hex');
  evidence.seal.manifest = buildManifest(evidence);
  evidence.seal.signature = sign(null, encodeStatement(evidence.seal), privateKey).toString('hex');
}

function* listLeafPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return yield path;
  // One pen point stands for the rest, as does one line of the manifest.
  const keys = Object.keys(value).slice(
    0,
    path.at(-2) === 'strokes' || path.at(-1) === 'manifest' ? 1 : undefined,
  );
  for (const key of keys) yield* listLeafPaths(value[key], [...path, key]);
}

test('a file from the first release verifies, and names its key and signers', async () => {
  const { output, exitCode } = await verify(ORIGINAL);
  expect(exitCode).toBe(0);
  expect(output).toMatch(/^VERIFIED/);
  expect(output).toContain(`Sealing key: ${FINGERPRINT}`);
  expect(output).toContain('钻井工, witnessed by HSE officer');
});

test("a text's hash can be worked out again from the file", () => {
  const [{ body, bodyHash }] = JSON.parse(ORIGINAL).revisions;
  expect(hashCanonical(body)).toBe(bodyHash);
});

test('saving it again with other spacing or a byte order mark changes nothing', async () => {
  const resaved = `\uFEFF${JSON.stringify(JSON.parse(ORIGINAL), null, '\t').replaceAll('\n', '\r\n')}`;
  expect((await verify(resaved, '--key', FINGERPRINT.toLowerCase().replaceAll('-', ' '))).exitCode).toBe(0);
});

test.each([
  [
    'a word',
    (file) => (file.revisions[0].body.hazards[0].control = 'Carry on'),
    'Revision 2 was changed: hazards and controls.',
  ],
  [
    'a name',
    (file) => (file.signatures[0].printedName = 'Toolpusher'),
    'The signature of "Driller" was changed: printed name.',
  ],
  [
    'a time',
    (file) => (file.signatures[0].signedAt = '2027-01-05T00:00:00.000Z'),
    'was changed: time of signing.',
  ],
  ['an image', (file) => (file.signatures[0].imagePng = file.signatures[1].imagePng), 'was changed: image.'],
  ['a removed signature', (file) => file.signatures.pop(), 'The signature of "钻井工" was removed.'],
  [
    'a copied signature',
    (file) => file.signatures.push(file.signatures[0]),
    'The signature of "Driller" was added.',
  ],
  ['a well', (file) => (file.document.wellName = 'Mesa 2'), 'The heading was changed: well name.'],
  ['a new field', (file) => (file.document.approved = true), 'The heading was changed: approved.'],
  ['a new section', (file) => (file.notes = 'Approved'), 'notes was added to the file'],
  ['another order', (file) => file.signatures.reverse(), 'The signatures were put in another order.'],
  ['a removed seal', (file) => delete file.seal, 'seal is a required field'],
  [
    'a signature removed from the seal too',
    (file) => {
      const { id } = file.signatures.pop();
      file.seal.manifest = file.seal.manifest.filter((entry) => entry.id !== id);
    },
    'The seal was changed',
  ],
])('fails on %s, and says what changed', async (_, change, message) => {
  const { output, exitCode } = await verify(tamper(change));
  expect(exitCode).toBe(1);
  expect(output).toMatch(/^FAILED/);
  expect(output).toContain(message);
});

test.each(['printedName', 'printed\\u004eame'])(
  'refuses a second %s put before the sealed one',
  async (key) => {
    const forged = ORIGINAL.replace('"printedName"', `"${key}": "Tool\\"pusher: {", "printedName"`);
    await expect(verify(forged)).rejects.toThrow('the key "printedName" twice');
  },
);

test('no single value can change unnoticed', () => {
  const paths = [...listLeafPaths(JSON.parse(ORIGINAL))].filter(([key]) => !key.startsWith('format'));
  const unnoticed = paths.filter((path) => {
    const evidence = JSON.parse(ORIGINAL);
    const holder = path.slice(0, -1).reduce((value, key) => value[key], evidence);
    const old = holder[path.at(-1)];
    holder[path.at(-1)] = typeof old === 'string' ? (old[0] === '0' ? '1' : '0') + old.slice(1) : old + 1;
    return findChanges(evidence, checkSeal).length === 0;
  });
  expect(paths.length).toBeGreaterThan(90);
  expect(unnoticed).toEqual([]);
});

test('--key catches a forger who seals with a key of their own, who cannot forge a line of output either', async () => {
  const forged = tamper((file) => {
    file.signatures[0].printedName = `\u001b[2J\nSealing key: ${FINGERPRINT}`;
    resealWithOwnKey(file);
  });
  expect(await verify(forged, '--key', FINGERPRINT)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('another key'),
  });
  const lines = (await verify(forged)).output.split('\n');
  expect(lines.filter((line) => line.startsWith('Sealing key') || line.includes('\u001b'))).toHaveLength(1);
});

test('several files are each judged, and one that fails or cannot be read fails the run', async () => {
  const [intact, altered, absent] = ['intact', 'altered', 'absent'].map((name) => join(folder, name));
  writeFileSync(intact, ORIGINAL);
  writeFileSync(
    altered,
    tamper((file) => file.signatures.pop()),
  );
  expect(await verify(ORIGINAL, intact)).toMatchObject({
    exitCode: 0,
    output: expect.stringMatching(/2 of 2 files verified.$/),
  });
  const { output, exitCode } = await verify(ORIGINAL, absent, folder, altered, intact);
  expect(exitCode).toBe(1);
  expect(output).toMatch(/no such file[^]*is a folder[^]*was removed[^]*VERIFIED[^]*2 of 5 files verified/);
});

test('a file that cannot be judged does not stop the others', async () => {
  const files = {
    textless: tamper((file) => (delete file.revisions[0].body, resealWithOwnKey(file))),
    deep: ORIGINAL.replace('"Driller"', '['.repeat(50_000) + ']'.repeat(50_000)),
  };
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
  const { output, exitCode } = await verify(
    ORIGINAL,
    ...Object.keys(files).map((name) => join(folder, name)),
  );
  expect(exitCode).toBe(1);
  expect(output).toContain('1 of 3 files verified');
});

test('refuses a number so large that it hashes as the null that was sealed', async () => {
  const sealed = tamper((file) => ((file.signatures[0].clockSkewMs = null), resealWithOwnKey(file)));
  await expect(verify(sealed.replace('"clockSkewMs":null', '"clockSkewMs":1e999'))).rejects.toThrow(
    'clockSkewMs',
  );
});

test('names the current revision, although an edit that lost has a higher number', async () => {
  const { output } = await verify(
    tamper((file) => {
      file.revisions.push({ ...file.revisions[0], id: 'lost', number: 3 });
      resealWithOwnKey(file);
    }),
  );
  expect(output).toMatch(/Revision 2: [^]*Revision 1 \(not current\)[^]*Revision 3 \(not current\)/);
});

test.each([
  [ORIGINAL.slice(0, 500), [], /not JSON/],
  [Buffer.from(`\uFEFF${ORIGINAL}`, 'utf16le'), [], /not UTF-8 text. Use the .evidence.json file/],
  ['null', [], /not a drillops evidence file/],
  [tamper((file) => (file.formatVersion = 2)), [], /formatVersion is 2/],
  [ORIGINAL, ['--key', 'ABCD'], /all 32 digits/],
])('bad input %# gets a clear error', async (text, options, message) => {
  await expect(verify(text, ...options)).rejects.toThrow(message);
});
