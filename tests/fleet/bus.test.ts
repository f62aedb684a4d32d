import { pino } from 'pino';
import { createPostgresBus } from '../../server/bus/postgres';
import { createTestDatabase } from '../support/server';
import { waitUntil } from '../support/wait';

test('events of any size and script reach the other nodes whole, once and in order', async () => {
  const url = await createTestDatabase();
  const buses = await Promise.all([0, 1, 2].map(() => createPostgresBus(url, pino({ level: 'silent' }))));
  const heard = buses.map((bus) => {
    const events = [];
    bus.subscribe('feedSource', (event) => events.push(event));
    return events;
  });

  const errors = ['', 'same', 'same', 'بئر 井 '.repeat(20_000), 'x'.repeat(100_000)];
  for (const error of errors) {
    for (const wellId of [0, 1]) buses[wellId].publish('feedSource', { wellId, error });
    await new Promise(setImmediate);
  }
  await waitUntil(() => heard.every((events) => events.length >= 2 * errors.length));

  for (const events of heard) {
    for (const sender of [0, 1])
      expect(events.filter(({ wellId }) => wellId === sender).map(({ error }) => error)).toEqual(errors);
  }
  for (const bus of buses) await bus.close();
});
