import { CLOSE_CODES } from '@domain/protocol/live';
import { getServerTime, getSocketState, onSocketMessage, probeSocket, sendNow, startSocket } from './socket';

// Time-outs need a clock that the test controls, so here the wire is scripted. The real server meets
// this client in tests/faults/live.test.ts.
let wires, credentials, stop;

class ScriptedSocket {
  OPEN = 1;
  readyState = 1;
  sent = [];
  constructor(url) {
    this.url = url;
    wires.push(this);
  }
  send(text) {
    this.sent.push(JSON.parse(text));
  }
  close() {
    this.readyState = 3;
  }
  deliver(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
  accept(serverTime = Date.now()) {
    this.onopen();
    this.deliver({ type: 'ready', serverTime });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = ScriptedSocket;
  wires = [];
  let token = 'first';
  credentials = {
    baseUrl: 'https://127.0.0.1:4400',
    getAccessToken: () => token,
    renewAccessToken: jest.fn(async () => (token = 'renewed')),
  };
  stop = startSocket(credentials);
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('the token goes in the first message, not in the address', () => {
  wires[0].accept();
  expect(wires[0].url).toBe('wss://127.0.0.1:4400/socket');
  expect(wires[0].sent).toEqual([{ type: 'hello', token: 'first' }]);
});

test('a message that cannot go now never goes', () => {
  expect(sendNow({ type: 'ping' })).toBe(false);
  wires[0].accept();
  wires[0].onclose({ code: 1006 });
  expect(sendNow({ type: 'ping' })).toBe(false);
  jest.advanceTimersToNextTimer();
  wires[1].accept();
  expect(wires.flatMap(({ sent }) => sent.map(({ type }) => type))).toEqual(['hello', 'hello']);
  expect(sendNow({ type: 'ping' })).toBe(true);
});

test('tries come less and less often, but at least every 10 s, and end with the session', () => {
  const waits = Array.from({ length: 9 }, () => {
    const closedAt = Date.now();
    wires.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(Math.min(...waits.slice(5))).toBeGreaterThanOrEqual(4_999);
  expect(Math.max(...waits)).toBeLessThanOrEqual(10_000);
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('a link that falls silent is given up after 15 s, or 4 s after a probe', () => {
  wires[0].accept();
  jest.advanceTimersByTime(14_999);
  expect(getSocketState()).toBe('open');
  jest.advanceTimersByTime(1);
  expect(getSocketState()).toBe('closed');

  probeSocket();
  wires[1].accept();
  probeSocket();
  jest.advanceTimersByTime(4_000);
  expect(getSocketState()).toBe('closed');
});

test('a link that talks but falls ever further behind is given up', () => {
  const start = Date.now();
  wires[0].accept(start);
  const states = [1, 2, 3, 4].map((beat) => {
    jest.advanceTimersByTime(10_000);
    wires[0].deliver({ type: 'heartbeat', serverTime: start + beat * 5_000 });
    return getSocketState();
  });
  expect(states).toEqual(['open', 'open', 'open', 'closed']);
});

test('a refused token is renewed once, and an expiring one without reconnecting', async () => {
  wires[0].onopen();
  wires[0].onclose({ code: CLOSE_CODES.unauthorized });
  await jest.advanceTimersToNextTimerAsync();
  wires[1].accept();
  expect(credentials.renewAccessToken.mock.calls).toEqual([['first']]);
  expect(wires[1].sent).toEqual([{ type: 'hello', token: 'renewed' }]);

  wires[1].deliver({ type: 'tokenExpiring' });
  await jest.advanceTimersByTimeAsync(0);
  expect(wires[1].sent).toHaveLength(2);
  expect(getSocketState()).toBe('open');
});

test("the server's time is kept when the tablet's clock is a day out", () => {
  const serverTime = Date.now() - 86_400_000;
  wires[0].accept(serverTime);
  jest.advanceTimersByTime(3_000);
  expect(getServerTime()).toBe(serverTime + 3_000);
});

test('a listener hears only its type of message, until it unsubscribes', () => {
  const heard = jest.fn();
  const unsubscribe = onSocketMessage('changed', heard);
  wires[0].accept();
  wires[0].deliver({ type: 'changed' });
  unsubscribe();
  wires[0].deliver({ type: 'changed' });
  expect(heard.mock.calls).toEqual([[{ type: 'changed' }]]);
});
