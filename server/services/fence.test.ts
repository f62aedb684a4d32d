import { pino } from 'pino';
import { createLocalBus } from '../bus/local';
import { createFence } from './fence';

afterEach(() => jest.restoreAllMocks());

test('after a freeze, wells that are still held are heard in order once a review ends, even in failure', async () => {
  const bus = createLocalBus(pino({ level: 'silent' }));
  const fence = createFence(bus, 6000);
  const [kept, lost] = [fence.guard(() => false), fence.guard(() => true)];
  const heard = [];
  bus.subscribe('alert', (alert) => heard.push(alert));
  kept.subscribe('readings', () => kept.publish('alert', 'cleared'));

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 7000);
  kept.publish('readings', []);
  kept.publish('alert', 'opened');
  lost.publish('alert', 'stale');
  expect(heard).toEqual([]);

  await expect(fence.openAfter(() => Promise.reject(new Error('no database')))).rejects.toThrow();
  kept.publish('alert', 'later');
  expect(heard).toEqual(['opened', 'cleared', 'later']);
});
