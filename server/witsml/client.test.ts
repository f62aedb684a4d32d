import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { CHANNELS, createReading } from '@domain/readings';
import { startWitsmlStore } from '../../rig/store';
import { createCertificate } from '../../tests/support/certificate';
import { readWholeLog } from '../../tests/support/witsml';

const T0 = Date.UTC(2026, 0, 2, 10);
const V131 = { versions: ['1.3.1.1'] };
/** Flow out is absent from the first pages, and back pressure from every other row. */
const READINGS = Array.from({ length: 60 }, (_, row) => {
  const values = Object.fromEntries(CHANNELS.map((channel, index) => [channel, 10 * index + row + 0.25]));
  return createReading('well', T0 + row * 1000, {
    ...values,
    ...(row < 9 && { flowOutGpm: null }),
    ...(row % 2 && { sbpPsi: null }),
  });
});

async function readFrom(options, samples = READINGS, changes = {}) {
  const store = await startWitsmlStore(options);
  for (const sample of samples) store.append(sample);
  return readWholeLog({ ...store.feed, ...changes }).finally(store.close);
}

test.each([
  {},
  V131,
  { maxRows: 3 },
  { ...V131, maxRows: 3 },
  { newestFirst: true, maxRows: 3 },
  { ...V131, newestFirst: true, maxRows: 3 },
  { ...V131, shufflesColumns: true, nullText: 'NaN' },
  { shufflesColumns: true, nullText: '-1' },
  { ignoresRange: true, maxRows: 3 },
  { ...V131, ignoresRange: true },
  { splitsLogData: true, maxRows: 7 },
  { alternatesZones: true, maxRows: 3 },
  { changesIndexCase: true },
  { vendorElements: true },
  { delimiter: ';' },
  { unusualEnvelope: true },
])('a store with the quirks %j gives the same readings', async (quirks) => {
  expect(await readFrom({ quirks })).toEqual(READINGS);
});

test.each([{}, V131])('two rows of one instant merge, also across a page break: %j', async (quirks) => {
  const halves = READINGS.flatMap(({ time, sppPsi, ...rest }) => [
    { time, sppPsi },
    { time, ...rest },
  ]);
  expect(await readFrom({ quirks: { ...quirks, maxRows: 3 } }, halves)).toEqual(READINGS);
});

test.each([
  [{ failure: { code: -485, message: 'Slow down' } }, 'error -485: "Slow down"'],
  [{ failure: { code: -409, message: '' } }, 'error -409: "The query is not a valid document"'],
  [{ malformedReplies: true }, 'malformed XML'],
  [{ logDeleted: true }, 'has no log'],
  [{ ...V131, logDeleted: true }, 'has no log'],
  [{ versions: ['1.2.0'] }, 'speaks WITSML "1.2.0"'],
])('%j is an error, never "no data"', async (quirks, reason) => {
  await expect(readFrom({ quirks })).rejects.toThrow(reason);
});

describe('each failure of the link names its cause', () => {
  const fault =
    '<s:Envelope xmlns:s="urn:s"><s:Body><s:Fault><faultstring>Licence expired</faultstring></s:Fault></s:Body></s:Envelope>';

  test.each(
    [
      ['user name or password', (response) => response.writeHead(401).end()],
      ['Check the path', (response) => response.writeHead(404).end()],
      ['redirects to "/elsewhere"', (response) => response.writeHead(307, { location: '/elsewhere' }).end()],
      ['not with SOAP', (response) => response.end('<!DOCTYPE html><p>Sign in to the Wi-Fi')],
      ['fault: "Licence expired"', (response) => response.writeHead(500).end(fault)],
      [
        'larger than 32 MB',
        (response) =>
          response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(33 * 2 ** 20))),
      ],
      ['did not answer within 0.2 s', (response) => response.write('<'), 200],
      ['failed', (response) => response.destroy()],
    ].map(([reason, answer, timeoutMs]) => ({ reason, answer, timeoutMs })),
  )('$reason', async ({ reason, answer, timeoutMs }) => {
    const paths = [];
    const server = createServer((request, response) => paths.push(request.url) && answer(response));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const feed = {
      url: `http://127.0.0.1:${server.address().port}/store`,
      username: 'a',
      password: 'b',
      timeoutMs,
    };
    await expect(readWholeLog(feed).finally(() => server.close().closeAllConnections())).rejects.toThrow(
      reason,
    );
    expect(paths).not.toContain('/elsewhere');
  });
});

test('a certificate is trusted only once its CA is added', async () => {
  const tls = createCertificate();
  await expect(readFrom({ tls })).rejects.toThrow(/not trusted.*DRILLOPS_RIG_CA/);
  expect(await readFrom({ tls }, READINGS, { ca: tls.cert })).toEqual(READINGS);
});
