import { MINUTE_MS } from '@domain/dates';
import { createReading } from '@domain/readings';
import { WitsmlError } from '../../witsml/errors';
import { createBackfill } from './backfill';

test('a slice that cannot be read waits behind the rest of its gap', async () => {
  const recorded = [];
  const gaps = [{ from: { time: 0 }, to: { time: 40 * MINUTE_MS } }];
  const recorder = {
    progress: { gaps },
    flush: async () => {},
    listStored: async () => [],
    recordHistory: (rows) => recorded.push(...rows),
  };
  const reader = {
    async *readPages({ time }) {
      if (time === 0) throw new WitsmlError('unreadable', 'malformed');
      yield { readings: [createReading('well', time, { sppPsi: 1 })] };
    },
  };
  const fillSlice = createBackfill(recorder, new AbortController().signal);

  await expect(fillSlice(reader)).rejects.toThrow('malformed');
  await fillSlice(reader);
  await fillSlice(reader);

  expect(recorded.map(({ time }) => time / MINUTE_MS)).toEqual([15, 30]);
  expect(gaps).toEqual([{ from: { time: 0 }, to: { time: 15 * MINUTE_MS } }]);
});
