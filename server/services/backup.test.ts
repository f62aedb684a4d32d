import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createReading } from '@domain/readings';
import { listStored } from '../../tests/support/feed';
import { startTestServer, wellFields } from '../../tests/support/server';
import { openDatabase } from '../db/open';
import { storeReadings } from '../db/readings';
import { restoreBackup, using, writeBackup } from './backup';

test('every reading and record comes back from a backup exactly', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'drillops-backup-'));
  const server = await startTestServer({ dataDir: join(folder, 'data') });
  const listRecords = (db) => db.selectFrom('records').selectAll().orderBy('entity').orderBy('id').execute();
  try {
    const engineer = await server.as('engineer');
    const well = await engineer.save('well', { ...wellFields(), name: 'Ægir "14\\2" 🛢' });
    const readings = Array.from({ length: 2500 }, (_, index) =>
      createReading(well.id, Date.UTC(2026, 0) + index, { sppPsi: 3000 + index / 7, sbpPsi: 0 }),
    );
    await storeReadings(server.ctx.db, readings);
    const records = await listRecords(server.ctx.db);
    await writeBackup(server.ctx.db, join(folder, 'backup'));
    await storeReadings(server.ctx.db, [createReading(well.id, 1, { sppPsi: 1 })]);
    await server.close();

    await using(openDatabase(server.ctx.config), async (db) => {
      await restoreBackup(db, join(folder, 'backup'), join(folder, 'replaced'), Date.now());
      expect(await listStored(db, well.id)).toEqual(readings);
      expect(await listRecords(db)).toEqual(records);
    });
    expect(readdirSync(folder).filter((name) => name !== 'data')).toEqual(['backup', 'replaced']);
  } finally {
    await server.close();
    rmSync(folder, { recursive: true });
  }
});
