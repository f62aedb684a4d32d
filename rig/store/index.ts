import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { answerCall, type Parts } from './calls';
import {
  insertRow,
  RIG_CURVES,
  RIG_MAPPING,
  toRow,
  type Sample,
  type StoreCurve,
  type StoreRow,
} from './log';
import { TIME_LOG, WELL, WELLBORE, type StoreState } from './objects';
import type { StoreQuirks } from './quirks';
import { child, element, readXml, type Node } from './xml';

export type { Sample, StoreQuirks };

export interface StoreOptions {
  /** Any free port by default. The store listens on loopback only. */
  port?: number;
  username?: string;
  /** Generated when not given. */
  password?: string;
  quirks?: StoreQuirks;
  /** Another log's curves, to fill with `appendRow`, in place of the simulated rig's. */
  curves?: StoreCurve[];
  tls?: { key: string; cert: string };
}

export interface WitsmlStore {
  url: string;
  /** Everything that connecting a well to this store takes. */
  feed: {
    url: string;
    username: string;
    password: string;
    wellUid: string;
    wellboreUid: string;
    logUid: string;
    mapping: typeof RIG_MAPPING;
  };
  /** Adds a row from values in field units. The log holds them in its own mixed units. */
  append(sample: Sample): void;
  appendRow(row: StoreRow): void;
  /** A paused store answers 503, like a stopped gateway. The rig goes on logging behind it. */
  setPaused(isPaused: boolean): void;
  setQuirks(quirks: StoreQuirks): void;
  close(): Promise<void>;
}

const MESSAGE_NAMESPACE = 'http://www.witsml.org/message/120';
const MAX_REQUEST_BYTES = 2 ** 20;
const MIN_GZIP_LENGTH = 4096;

function writeEnvelope(body: string): string {
  return `<?xml version="1.0" encoding="utf-8"?><soap:Envelope xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/"><soap:Body>${body}</soap:Body></soap:Envelope>`;
}

function writeFault(reason: string): string {
  return writeEnvelope(
    `<soap:Fault>${element('faultcode', 'soap:Client')}${element('faultstring', reason)}</soap:Fault>`,
  );
}

function writeReply(call: string, parts: Parts, isUnusual: boolean): string {
  const content = Object.entries(parts).map(([name, value]) => {
    if (!isUnusual) return element(name, value);
    return name === 'Result' ? element('return', value) : `<${name}><![CDATA[${value}]]></${name}>`;
  });
  return writeEnvelope(
    `<m:${call}Response xmlns:m="${MESSAGE_NAMESPACE}">${content.join('')}</m:${call}Response>`,
  );
}

function readCall(request: IncomingMessage, body: string): Node {
  const call = child(readXml(body), 'Body')?.children[0];
  if (call?.namespace !== MESSAGE_NAMESPACE)
    throw new Error(`The operation must be in ${MESSAGE_NAMESPACE}.`);
  if (request.headers.soapaction !== `"http://www.witsml.org/action/120/Store.${call.name}"`) {
    throw new Error('The SOAPAction header does not name the operation.');
  }
  return call;
}

async function answer(state: StoreState, request: IncomingMessage): Promise<[status: number, xml: string]> {
  try {
    const call = readCall(request, await readText(request));
    const parts = answerCall(state, call, Boolean(request.headers['user-agent']));
    if (!parts) throw new Error(`This store does not offer ${call.name}.`);
    return [200, writeReply(call.name, parts, state.quirks.unusualEnvelope ?? false)];
  } catch (error) {
    return [500, writeFault((error as Error).message)];
  }
}

/** A read-only WITSML 1.4.1.1 and 1.3.1.1 store with one well, one wellbore and one growing time log. */
export async function startWitsmlStore(options: StoreOptions = {}): Promise<WitsmlStore> {
  const { port = 0, username = 'rig', password = randomBytes(12).toString('base64url'), tls } = options;
  const state: StoreState = {
    curves: options.curves ?? RIG_CURVES,
    rows: [],
    quirks: options.quirks ?? {},
    dataReplyCount: 0,
  };
  const authorization = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
  let isPaused = false;

  const serve = async (request: IncomingMessage, response: ServerResponse): Promise<unknown> => {
    if (isPaused) return response.writeHead(503).end();
    if (request.headers.authorization !== authorization) {
      return response.writeHead(401, { 'www-authenticate': 'Basic realm="WITSML"' }).end();
    }
    if (request.method !== 'POST') return response.writeHead(405, { allow: 'POST' }).end();
    if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) return response.writeHead(413).end();
    const [status, xml] = await answer(state, request);
    const isGzipped = xml.length > MIN_GZIP_LENGTH && /gzip/.test(request.headers['accept-encoding'] ?? '');
    response.writeHead(status, {
      'content-type': 'text/xml; charset=utf-8',
      ...(isGzipped && { 'content-encoding': 'gzip' }),
    });
    return response.end(isGzipped ? gzipSync(xml) : xml);
  };
  const server = tls ? createTlsServer(tls, serve) : createServer(serve);
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const url = `${tls ? 'https' : 'http'}://127.0.0.1:${(server.address() as AddressInfo).port}/witsml/store`;
  const uids = { wellUid: WELL.uid, wellboreUid: WELLBORE.uid, logUid: TIME_LOG.uid };
  return {
    url,
    feed: { url, username, password, ...uids, mapping: RIG_MAPPING },
    append: (sample) => insertRow(state.rows, toRow(sample)),
    appendRow: (row) => insertRow(state.rows, row),
    setPaused: (next) => void (isPaused = next),
    setQuirks: (quirks) => void (state.quirks = quirks),
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
