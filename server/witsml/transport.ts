import { rootCertificates } from 'node:tls';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { Agent, request } from 'undici';
import { SECOND_MS } from '@domain/dates';
import { version } from '../../package.json';
import { quote, WitsmlError } from './errors';
import { escapeXml, findDescendant, parseXml, type XmlElement } from './xml';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_REPLY_MB = 32;
const MAX_REPLY_BYTES = MAX_REPLY_MB * 2 ** 20;
const CERTIFICATE_CODES = /CERT|SELF_SIGNED|UNABLE_TO_(VERIFY|GET_ISSUER)/;

export interface StoreAccess {
  url: string;
  username: string;
  password: string;
  /** PEM certificates to trust beside the system's. */
  ca?: string | null;
  timeoutMs?: number;
}

export interface Transport {
  /** Makes one SOAP call, and returns the reply's body. */
  call(operation: string, parameters?: Record<string, string>): Promise<XmlElement>;
  /** Also ends calls that are under way. */
  close(): Promise<void>;
}

function writeEnvelope(operation: string, parameters: Record<string, string>): string {
  const parts = Object.entries(parameters).map(
    ([name, value]) => `<${name} xsi:type="xsd:string">${escapeXml(value)}</${name}>`,
  );
  return (
    '<?xml version="1.0" encoding="utf-8"?><soap:Envelope xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/"' +
    ' xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xmlns:xsd="http://www.w3.org/2001/XMLSchema">' +
    '<soap:Body soap:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">' +
    `<m:${operation} xmlns:m="http://www.witsml.org/message/120">${parts.join('')}</m:${operation}>` +
    '</soap:Body></soap:Envelope>'
  );
}

function explainFailure(
  { code = '', name, message }: NodeJS.ErrnoException,
  host: string,
  timeoutMs: number,
): WitsmlError {
  if (code === 'UND_ERR_RES_EXCEEDED_MAX_SIZE' || code === 'ERR_BUFFER_TOO_LARGE') {
    return new WitsmlError('tooLarge', `The store's reply is larger than ${MAX_REPLY_MB} MB.`);
  }
  if (CERTIFICATE_CODES.test(code)) {
    return new WitsmlError(
      'certificate',
      `The certificate of ${host} is not trusted: ${quote(message)}. If a private CA issued it, whoever runs the server can add that CA with DRILLOPS_RIG_CA.`,
    );
  }
  if (name === 'TimeoutError' || /TIME(D_?)?OUT/.test(code)) {
    return new WitsmlError(
      'timeout',
      `${host} did not answer within ${timeoutMs / SECOND_MS} s. Check the link to the rig.`,
    );
  }
  if (/^ERR_SSL|^EPROTO$/.test(code)) {
    return new WitsmlError(
      'unreachable',
      `${host} did not agree to a secure connection. Check the port, and whether the address should start with http://.`,
    );
  }
  if (/^(ENOTFOUND|EAI_AGAIN)$/.test(code))
    return new WitsmlError('unreachable', `The server cannot find ${host}. Check the name.`);
  if (code === 'ECONNREFUSED') {
    return new WitsmlError(
      'unreachable',
      `${host} refused the connection. Check the port, and that the store is running.`,
    );
  }
  return new WitsmlError('unreachable', `The connection to ${host} failed: ${quote(message)}.`);
}

function explainStatus(status: number, location: unknown): WitsmlError {
  if (status === 401) return new WitsmlError('credentials', 'The store refused the user name or password.');
  if (status === 403)
    return new WitsmlError(
      'credentials',
      'The store does not let this user in (HTTP 403). Ask its owner for read access.',
    );
  if (status >= 300 && status < 400) {
    return new WitsmlError(
      'refused',
      `The store redirects to ${quote(String(location))}. Redirects are not followed: if that address is right, enter it.`,
    );
  }
  if (status === 404 || status === 405) {
    return new WitsmlError(
      'refused',
      `There is no WITSML store at this address (HTTP ${status}). Check the path after the host name.`,
    );
  }
  return new WitsmlError('unreachable', `The store is not serving requests (HTTP ${status}).`);
}

/** SOAP reports its faults with status 500, so that status has a body worth reading too. */
function readEnvelope(status: number, text: string): XmlElement {
  if (!/<([\w.-]+:)?Envelope[\s>]/.test(text)) {
    if (status !== 200) throw explainStatus(status, null);
    throw new WitsmlError(
      'unreadable',
      "The address answers, but not with SOAP. It may be a web page or a sign-in portal: ask for the store's WITSML address.",
    );
  }
  const envelope = parseXml(text, "The store's reply");
  const fault = findDescendant(envelope, 'Fault');
  if (!fault) return envelope;
  const reason = findDescendant(fault, 'faultstring') ?? findDescendant(fault, 'Text');
  throw new WitsmlError('refused', `The store answered with a fault: ${quote(reason?.text ?? '')}`);
}

/** Certificates are always checked, and redirects are never followed. */
export function openTransport({
  url,
  username,
  password,
  ca,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: StoreAccess): Transport {
  const dispatcher = new Agent({
    maxResponseSize: MAX_REPLY_BYTES,
    keepAliveTimeout: 20 * SECOND_MS,
    connect: { rejectUnauthorized: true, timeout: timeoutMs, ...(ca && { ca: [...rootCertificates, ca] }) },
  });
  const headers = {
    'content-type': 'text/xml; charset=utf-8',
    'accept-encoding': 'gzip',
    'user-agent': `drillops/${version}`,
    authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
  };

  async function post(operation: string, body: string): Promise<[status: number, text: string]> {
    const reply = await request(url, {
      dispatcher,
      method: 'POST',
      headers: { ...headers, SOAPAction: `"http://www.witsml.org/action/120/Store.${operation}"` },
      body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (reply.statusCode !== 200 && reply.statusCode !== 500) {
      await reply.body.dump();
      throw explainStatus(reply.statusCode, reply.headers.location);
    }
    const sent = await reply.body.bytes();
    const isGzipped = /gzip/i.test(String(reply.headers['content-encoding']));
    const bytes = isGzipped ? await promisify(gunzip)(sent, { maxOutputLength: MAX_REPLY_BYTES }) : sent;
    return [reply.statusCode, new TextDecoder().decode(bytes)];
  }

  return {
    async call(operation, parameters = {}) {
      const reply = await post(operation, writeEnvelope(operation, parameters)).catch((error: Error) => {
        throw error instanceof WitsmlError ? error : explainFailure(error, new URL(url).host, timeoutMs);
      });
      return readEnvelope(...reply);
    },
    close: () => dispatcher.destroy(),
  };
}
