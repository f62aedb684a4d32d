import { execFile, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { toIso } from '@domain/dates';
import { CHANNELS } from '@domain/readings';
import { startWitsmlStore } from '../../rig/store';
import { chooseVersion, readCapabilities } from '../../server/witsml/client';
import { readLogFile } from '../../server/witsml/logFile';
import * as queries from '../../server/witsml/queries';
import { parseXml } from '../../server/witsml/xml';
import { readWholeLog } from '../support/witsml';

const inData = (...path) => join(process.env.FIELD_DATA_DIR, 'witsml', ...path);
const readData = (...path) => readFileSync(inData(...path), 'utf8');
const EXPECTED = JSON.parse(readData('logs/expected.json'));
const TIME_LOGS = readdirSync(inData('logs')).filter(
  (name) => name.endsWith('.xml') && !name.includes('depth'),
);

describe('recorded logs', () => {
  test.each(Object.entries(EXPECTED))('%s gives the figures of a separate parser', async (name, expected) => {
    const { readings, warnings } = await readLogFile(inData('logs', name));
    const peak = readings.reduce((best, reading) => (reading.sppPsi > best.sppPsi ? reading : best));
    expect(warnings).toEqual([]);
    expect({
      rows: readings.length,
      first: toIso(readings[0].time),
      last: toIso(readings.at(-1).time),
      maxSppPsi: Number(peak.sppPsi.toFixed(1)),
      maxSppAt: toIso(peak.time),
      maxFlowInGpm: Number(Math.max(...readings.map(({ flowInGpm }) => flowInGpm)).toFixed(1)),
    }).toEqual(expected);
  });

  test('a 1.3.1 log with nulls and no standpipe pressure', async () => {
    const { readings, mapping } = await readLogFile(inData('logs/wellstorm_time_10s.xml'));
    expect(Object.keys(mapping)).toEqual(['depthFt', 'flowInGpm', 'mudWeightPpg']);
    expect(readings[0]).toMatchObject({
      time: Date.parse('2008-02-07T10:29:29Z'),
      depthFt: 3000,
      sppPsi: null,
    });
    expect([readings.length, readings.filter(({ depthFt }) => depthFt === null).length]).toEqual([443, 2]);
  });

  test('curves whose units do not fit are refused, and the rest are read', async () => {
    const { mapping, warnings } = await readLogFile(inData('logs/drillflow_1411_time_wrong_units.xml'));
    expect(Object.keys(mapping)).toEqual(['bitDepthFt', 'tvdFt', 'mudWeightPpg']);
    expect(warnings).toEqual([
      expect.stringContaining('SPPA is in galUS/min'),
      expect.stringContaining('MFOP is in galUS/min'),
    ]);
  });

  test.each([
    ['data', 10],
    ['data_single_row', 1],
    ['empty_column', 10],
    ['no_data', 0],
    ['no_data_value', 0],
  ])('the reply "%s" has %i readings', async (name, count) => {
    const { readings } = await readLogFile(inData(`replies/log_reply_${name}.xml`));
    expect(readings).toHaveLength(count);
    expect(readings.slice(0, 1)).toMatchObject(
      count ? [{ time: Date.parse('2020-06-30T09:44:33Z'), depthFt: 347.7628 }] : [],
    );
  });

  test.each([
    ['logs/energistics_depth_1311.xml', 'indexed by measured depth'],
    ['logs/energistics_depth_1411.xml', 'indexed by measured depth'],
    ['replies/log_reply_insufficient_column.xml', '2 columns in its mnemonicList but 3'],
    ['replies/log_reply_insufficient_data.xml', '2 columns in its mnemonicList but 3'],
    ['replies/log_reply_no_column.xml', 'no mnemonicList'],
    ['replies/capServer141.xml', 'not a WITSML log'],
    ['replies/drillflow_GetVersion.xml', 'holds no log'],
  ])('%s is refused', async (path, reason) => {
    await expect(readLogFile(inData(path))).rejects.toThrow(reason);
  });

  test("other stores' versions and capabilities are understood", () => {
    expect(chooseVersion(parseXml(readData('replies/drillflow_GetVersion.xml'), 'The reply'))).toBe(
      '1.4.1.1',
    );
    expect(readCapabilities(readData('replies/capServer141.xml'))).toMatchObject({
      maxRows: 1000,
      maxCells: 10_000,
    });
    expect(readCapabilities(readData('replies/capServer131.xml'))).toMatchObject({ maxRows: Infinity });
  });
});

/** Loads a log's own cells into the stand-in, without the parser under test. */
async function serveLog(name, quirks) {
  const xml = readData('logs', name);
  const all = (tag, text = xml) =>
    [...text.matchAll(new RegExp(`<${tag}(?: [^>]*)?>(.*?)</${tag}>`, 'gs'))].map(([, content]) => content);
  const infos = all('logCurveInfo');
  const names = all('mnemonicList')[0]?.split(',') ?? infos.map((info) => all('mnemonic', info)[0]);
  const units = all('unitList')[0]?.split(',') ?? infos.map((info) => all('unit', info)[0] ?? '');
  const store = await startWitsmlStore({
    quirks,
    curves: names.map((mnemonic, index) => ({ mnemonic, unit: units[index] })).slice(1),
  });
  for (const [stamp, ...cells] of all('data').map((row) => row.split(',')))
    store.appendRow({ time: Date.parse(stamp), stamp, cells });
  return store;
}

describe.each(['1.4.1.1', '1.3.1.1'])('SOAP paging in %s', (version) => {
  test.each(TIME_LOGS)('%s gives the same readings as its file', async (name) => {
    const { readings, mapping } = await readLogFile(inData('logs', name), { wellId: 'well' });
    const store = await serveLog(name, { versions: [version], maxRows: Math.ceil(readings.length / 9) + 2 });
    const paged = await readWholeLog({ ...store.feed, mapping }).finally(store.close);
    const withValues = readings.filter((reading) => CHANNELS.some((channel) => reading[channel] !== null));
    expect(JSON.stringify(paged)).toBe(JSON.stringify(withValues));
  });
});

describe('the official schemas', () => {
  const READ_SCHEMAS = 'schemas/1.4.1.1/witsml_v1.4.1.1_data/generated_read_schemas';
  const validate = (xml, schema) =>
    spawnSync('xmllint', ['--noout', '--nonet', '--schema', inData(schema), '-'], {
      input: xml,
      encoding: 'utf8',
    }).stderr;
  const log = { wellUid: 'w&1', wellboreUid: 'b', logUid: 'l' };
  const listQueries = (version) => [
    queries.queryWells(version),
    queries.queryWellbores(version, 'w'),
    queries.queryLogs(version, 'w', 'b'),
    queries.queryHeader(version, log),
    queries.queryRows(version, log, {
      mnemonics: ['Time', 'SPPA'],
      start: toIso(0),
      end: toIso(1000),
      maxRows: 9,
    }),
  ];

  test.each(listQueries('1.4.1.1'))('1.4.1.1 query %# is valid', ({ type, xml }) => {
    expect(validate(xml, `${READ_SCHEMAS}/obj_${type}.xsd`)).toContain('- validates');
  });

  test.each([
    ['1.4.1.1', 'api141'],
    ['1.3.1.1', 'api131'],
  ])("the client's capabilities are valid in %s", (version, folder) => {
    expect(
      validate(queries.writeClientCapabilities(version), `schemas/${folder}/obj_capClient.xsd`),
    ).toContain('- validates');
  });

  test('zeep reads the stand-in from the WSDL, and its documents are valid', async () => {
    const script = `
import json, sys, requests, zeep
wsdl, url, user, password, calls = sys.argv[1:]
session = requests.Session()
session.auth, session.trust_env = (user, password), False
client = zeep.Client(wsdl, transport=zeep.Transport(session=session))
store = client.create_service('{http://www.witsml.org/wsdl/120}StoreSoapBinding', url)
print(json.dumps([zeep.helpers.serialize_object(store[name](*args)) for name, *args in json.loads(calls)]))`;
    const getAll = (type, namespace, version) => [
      'WMLS_GetFromStore',
      type,
      `<${type}s xmlns="http://www.witsml.org/schemas/${namespace}" version="${version}"><${type}/></${type}s>`,
      'returnElements=all',
      '',
    ];
    const SCHEMAS = 'schemas/1.4.1.1/witsml_v1.4.1.1_data/xsd_schemas';
    const documents = [
      ...['well', 'wellbore', 'log'].flatMap((type) => [
        [getAll(type, '1series', '1.4.1.1'), `${SCHEMAS}/obj_${type}.xsd`],
        [getAll(type, '131', '1.3.1.1'), `schemas/1.3.1.1/obj_${type}.xsd`],
      ]),
      [['WMLS_GetCap', 'dataVersion=1.4.1.1'], 'schemas/api141/obj_capServer.xsd'],
      [['WMLS_GetCap', 'dataVersion=1.3.1.1'], 'schemas/api131/obj_capServer.xsd'],
    ];
    const calls = [['WMLS_GetVersion'], ['WMLS_GetBaseMsg', 1], ...documents.map(([call]) => call)];
    const store = await startWitsmlStore();
    store.append({ time: 0, sppPsi: 1000 });
    const { url, username, password } = store.feed;
    const args = ['-c', script, inData('schemas/WMLS.WSDL'), url, username, password, JSON.stringify(calls)];
    const { stdout } = await promisify(execFile)('/usr/bin/python3', args).finally(store.close);
    const [versions, message, ...replies] = JSON.parse(stdout);

    expect([versions, message]).toEqual(['1.3.1.1,1.4.1.1', 'Function completed successfully']);
    expect(replies[4].XMLout).toContain('<data>1970-01-01T00:00:00.000Z,6894.757293</data>');
    for (const [index, { XMLout, CapabilitiesOut }] of replies.entries()) {
      expect(validate(XMLout ?? CapabilitiesOut, documents[index][1])).toContain('- validates');
    }
  });
});
