import { createReading } from '@domain/readings';
import { waitUntil } from '../../../tests/support/wait';
import { openLocalDatabase } from '../database/open';
import { loadReadings } from './stored';
import { openWellFeed } from './wellFeed';

test('rows that arrive while the disk is busy wait outside its queue, and are all stored', async () => {
  const database = await openLocalDatabase('busy');
  const feed = openWellFeed(database, 'well', () => {});
  const listStored = () => loadReadings(database, 'well', { from: 0, to: 1000 });

  let free;
  const busy = new Promise((resolve) => (free = resolve));
  void database.transaction(() => busy);
  for (let time = 1; time <= 20; time++) {
    const readings = [createReading('well', time, { sbpPsi: 300 })];
    feed.receive({ type: 'readings', wellId: 'well', readings, receivedAt: time });
  }
  const nextInLine = listStored();
  free();

  expect(await nextInLine).toHaveLength(1);
  await waitUntil(async () => (await listStored()).length === 20);
  feed.close();
});
