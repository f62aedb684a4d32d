import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'drillops-readings-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(content, ...args) {
  const path = join(folder, 'tour');
  writeFileSync(path, content);
  const env = { ...process.env, LC_ALL: 'de_DE.UTF-8', TZ: 'Europe/Berlin' };
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'main.ts'), 'readings', path, ...args],
    { env, encoding: 'utf8' },
  );
}

test("readings go to standard output in time order and the mapping to standard error, whatever the machine's locale", () => {
  const csv = 'Time,SPPA (kPa),P2\n2026-01-02 10:00:05,6894.757,1.5\n2026-01-02 10:00:00,,2';
  const { status, stdout, stderr } = run(csv, '--map', 'sbpPsi=P2:psi');
  expect(status).toBe(0);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { wellId: 'tour', time: '2026-01-02T10:00:00.000Z', sppPsi: null, sbpPsi: 2 },
    { time: '2026-01-02T10:00:05.000Z', sppPsi: 1000, sbpPsi: 1.5, flowInGpm: null },
  ]);
  expect(stderr).toContain('sppPsi=SPPA (kPa)\n  sbpPsi=P2 (psi)');
});

test('a refusal prints its reason and no reading, and fails', () => {
  expect(run('<!DOCTYPE logs><logs/>')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('DTD'),
  });
});
