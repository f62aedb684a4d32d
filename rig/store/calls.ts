import { findLogs, findWellbores, findWells, type Found, type Query, type StoreState } from './objects';
import { DEFAULT_MAX_ROWS, listVersions, NAMESPACES, type WitsmlVersion } from './quirks';
import { childText, element, readXml, type Node } from './xml';

/** The parts of a reply, by name and in order. */
export type Parts = Record<string, string | number>;

const MESSAGES: Record<number, string> = {
  1: 'Function completed successfully',
  2: 'Partial success: some growing data-object data-nodes were not returned',
  [-204]: 'No object matches the query',
  [-205]: 'The result is too large',
  [-403]: 'The query must declare the data namespace as its default',
  [-409]: 'The query is not a valid document',
  [-423]: 'The store does not support the requested dataVersion',
  [-424]: 'OptionsIn must give a dataVersion',
  [-466]: 'CapabilitiesIn does not conform to the API schema',
  [-468]: 'The query must give a version that the store supports',
  [-472]: 'The request must have a User-Agent',
  [-486]: 'WMLtypeIn does not name a supported data-object that matches the query',
};

function readOptions(call: Node): Map<string, string> {
  const pairs = childText(call, 'OptionsIn').split(';');
  return new Map(pairs.map((pair) => pair.split('=') as [string, string]));
}

function tryReadXml(xml: string): Node | null {
  try {
    return readXml(xml);
  } catch {
    return null;
  }
}

function fail(code: number, part: string, message = MESSAGES[code] ?? ''): Parts {
  return { Result: code, [part]: '', SuppMsgOut: message };
}

function writeCapabilities(version: WitsmlVersion, maxRows: number): string {
  const isCurrent = version === '1.4.1.1';
  const apiVersion = version.slice(0, -2);
  const limits = isCurrent ? ` maxDataNodes="${maxRows}" maxDataPoints="1000000"` : '';
  return [
    `<capServers xmlns="${NAMESPACES[version].api}" version="${apiVersion}"><capServer apiVers="${apiVersion}">`,
    element('name', 'Simulated rig store'),
    element('vendor', 'drillops'),
    element('schemaVersion', version),
    isCurrent
      ? `${element('changeDetectionPeriod', 1)}<growingTimeoutPeriod dataObject="log">60</growingTimeoutPeriod>`
      : '',
    `<function name="${isCurrent ? 'WMLS_' : ''}GetFromStore">`,
    `<dataObject>well</dataObject><dataObject>wellbore</dataObject><dataObject${limits}>log</dataObject>`,
    '</function></capServer></capServers>',
  ].join('');
}

function getCap({ quirks }: StoreState, call: Node): Parts {
  const asked = readOptions(call).get('dataVersion');
  const version = listVersions(quirks).find((each) => each === asked);
  if (!version) return fail(asked ? -423 : -424, 'CapabilitiesOut');
  return {
    Result: 1,
    CapabilitiesOut: writeCapabilities(version, quirks.maxRows ?? DEFAULT_MAX_ROWS),
    SuppMsgOut: '',
  };
}

const FINDERS = new Map<string, (state: StoreState, query: Query) => Found>([
  ['well', (_, query) => findWells(query)],
  ['wellbore', (_, query) => findWellbores(query)],
  ['log', findLogs],
]);

/** As strict as the strictest real store, so that a client which passes here passes there. */
function getFromStore(state: StoreState, call: Node): Parts {
  const { quirks } = state;
  if (quirks.failure) return fail(quirks.failure.code, 'XMLout', quirks.failure.message);
  const root = tryReadXml(childText(call, 'QueryIn'));
  const object = root?.children[0];
  if (!root || !object) return fail(-409, 'XMLout');
  const version = listVersions(quirks).find((each) => each === root.attributes.version);
  if (!version) return fail(-468, 'XMLout');
  if (root.prefix !== '' || root.namespace !== NAMESPACES[version].data) return fail(-403, 'XMLout');
  const capabilities = childText(call, 'CapabilitiesIn');
  if (capabilities && tryReadXml(capabilities)?.namespace !== NAMESPACES[version].api)
    return fail(-466, 'XMLout');
  const type = childText(call, 'WMLtypeIn');
  const find = FINDERS.get(type);
  if (!find || root.name !== `${type}s`) return fail(-486, 'XMLout');

  const { xml, isCut } = find(state, { version, object, options: readOptions(call) });
  if (isCut && quirks.refusesLargeReplies) return fail(-205, 'XMLout');
  if (xml === '' && version === '1.3.1.1') return fail(-204, 'XMLout');
  const document = `<${root.name} xmlns="${root.namespace}" version="${version}">${xml}</${root.name}>`;
  return {
    Result: isCut && version === '1.4.1.1' ? 2 : 1,
    XMLout: quirks.malformedReplies && type === 'log' ? document.slice(0, -20) : document,
    SuppMsgOut: '',
  };
}

/** Null for a call that the store does not offer: it is read-only. */
export function answerCall(state: StoreState, call: Node, hasUserAgent: boolean): Parts | null {
  switch (call.name) {
    case 'WMLS_GetVersion':
      return { Result: listVersions(state.quirks).join(',') };
    case 'WMLS_GetBaseMsg':
      return { Result: MESSAGES[Number(childText(call, 'ReturnValueIn'))] ?? '' };
    case 'WMLS_GetCap':
      return getCap(state, call);
    case 'WMLS_GetFromStore':
      return hasUserAgent ? getFromStore(state, call) : fail(-472, 'XMLout');
    default:
      return null;
  }
}
