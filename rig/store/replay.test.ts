import { startReplay } from './replay';

const NOW = Date.UTC(2027, 0);
const RECORDING = [0, 30, 60, 90].map((second) => ({ time: second * 1000, sppPsi: second }));

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test('rows before the start are history, and the rest arrive at their compressed times', () => {
  const played = [];
  const onEnd = jest.fn();
  startReplay(({ time }) => played.push(time - NOW), RECORDING, { speed: 6, fromMs: 30_000, onEnd });
  expect(played).toEqual([-5000, 0]);
  jest.advanceTimersByTime(9000);
  expect(played).toEqual([-5000, 0, 5000]);
  jest.advanceTimersByTime(5000);
  expect([played.at(-1), onEnd.mock.calls.length]).toEqual([10_000, 1]);
});

test('a start after the recording is refused with its span', () => {
  expect(() => startReplay(() => {}, RECORDING, { fromMs: 91_000 })).toThrow('to 1970-01-01T00:01:30.000Z');
});
