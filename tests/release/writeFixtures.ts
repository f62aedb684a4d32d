// Works a server and an engineer's tablet until they hold every kind of record, and keeps what they stored.
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { HOUR_MS, MINUTE_MS } from '@domain/dates';
import { ROLES } from '@domain/permissions';
import { pauseIdOf } from '@domain/records/monitoring';
import { ENTITIES } from '@domain/records/registry';
import { concludeDocument, reviseDocument, signRevision, startDocument } from '@domain/safety/actions';
import { loadEvidence, writeEvidence } from '@domain/safety/evidence';
import { saveReadings } from '@/services/feed/stored';
import { createLookup } from '@/services/records/rows';
import { readDocument } from '@/services/safety/documents';
import { connectRig, seedWells } from '../../cli/demo/wells';
import { startRig } from '../../rig';
import { sqliteFileIn } from '../../server/db/open';
import { listStored } from '../support/feed';
import { guest, makeInk, meetingBody, momentOf } from '../support/safety';
import { startTestServer } from '../support/server';
import { connectAs } from '../support/socket';
import { locateDeviceDatabase } from '../support/sqlite';
import { openTablet } from '../support/tablet';
import { waitUntil } from '../support/wait';

async function seedTeam(server) {
  const actors = {};
  for (const role of ROLES) actors[role] = (await server.as(role)).actor;
  return { orgId: server.orgId, actors };
}

async function workTheWell(server, rig, wellId) {
  const operator = await server.as('mpdOperator');
  const socket = await connectAs(server.url, operator);
  await socket.follow(wellId);
  await socket.next('readings');
  socket.unread.length = 0;
  const { status } = await socket.next('chokeStatus', (message) => message.status.plc);
  socket.send({
    type: 'choke',
    wellId,
    commandId: randomUUID(),
    setpointPsi: 350,
    previousPsi: status.plc.activePsi,
    confirmations: ['reviewed'],
    stamp: status.stamp,
  });
  await socket.next('acked');

  await operator.http.put(`/api/wells/${wellId}/flow-adjustment`, { auxFlowGpm: 0, meterZeroGpm: 1 });
  rig.well.injectFault('influx', 200);
  const alert = await waitUntil(async () => (await operator.pull('alert'))[0]);
  const { memberId } = operator;
  const ack = { alertId: alert.id, sounding: alert.sounding, memberId, time: Date.now() };
  await operator.save('alertAck', { id: randomUUID(), wellId, ...ack });
  const pause = { reason: 'Tripping', until: Date.now() + HOUR_MS, pausedBy: memberId };
  await operator.save('monitoringPause', { id: pauseIdOf(wellId), wellId, ...pause });
}

/** A meeting that is signed, edited, signed again and sealed. */
async function sealMeeting(tablet, wellId) {
  const [id, person] = [randomUUID(), guest('Floorhand 1')];
  const steps = [
    (_, moment) => startDocument({ id, wellId }, meetingBody(), [person], moment),
    ({ current }, moment) => signRevision(current, person, makeInk(0), moment),
    ({ current }, moment) => reviseDocument(current, meetingBody({ notes: 'Hold 400 psi.' }), moment),
    ({ current }, moment) => signRevision(current, person, makeInk(1), moment),
    (document, moment) => concludeDocument(document, 'saved', '', moment),
  ];
  for (const step of steps)
    await tablet.records.saveAll(step(await readDocument(tablet.database, id), momentOf(tablet.actor)));
  return waitUntil(() => tablet.sync.request().then(() => loadEvidence(createLookup(tablet.database), id)));
}

/** Leaves one edit under "Not applied" and one in the outbox. */
async function editOffline(tablet, colleague) {
  const [contested, other] = await tablet.records.list('dailyCost');
  const withMud = (report, mud) => ({ ...report, amounts: { ...report.amounts, mud } });
  tablet.link.fault = () => 'down';
  await tablet.records.save('dailyCost', withMud(contested, 1));
  await colleague.save('dailyCost', withMud(contested, 2));
  tablet.link.fault = () => undefined;
  await tablet.sync.request();
  tablet.link.fault = () => 'down';
  await tablet.records.save('dailyCost', withMud(other, 3));
}

export async function writeFixtures(folder) {
  const dataDir = mkdtempSync(join(tmpdir(), 'drillops-fixture-'));
  const server = await startTestServer({ dataDir });
  const rig = await startRig({ historyMs: MINUTE_MS });
  const team = await seedTeam(server);
  const well = await seedWells(server.ctx, team);
  await connectRig(server.ctx, team, well, rig);
  await workTheWell(server, rig, well.id);
  await rig.close();

  const [admin, engineer] = [await server.as('admin'), await server.as('engineer')];
  const tablet = await openTablet(server.url, engineer, { name: 'fixture' });
  const evidence = await sealMeeting(tablet, well.id);
  await editOffline(tablet, admin);
  const readings = await listStored(server.ctx.db, well.id);
  await tablet.database.transaction((sql) => saveReadings(sql, well.id, readings));

  const get = async (path) => (await admin.http.get(path)).data;
  const contents = {
    wellId: well.id,
    server: {
      rows: await admin.pull(),
      readings,
      feed: await get(`/api/wells/${well.id}/feed`),
      plc: await get(`/api/wells/${well.id}/plc`),
      audit: (await get('/api/audit')).events,
    },
    device: {
      member: { email: engineer.email, actor: engineer.actor },
      records: (await Promise.all(ENTITIES.map((entity) => tablet.records.list(entity)))).flat(),
      waiting: await tablet.waiting(),
      notApplied: await tablet.notApplied(),
    },
  };
  await tablet.close();
  await server.close();
  expect(new Set(contents.server.rows.map(({ entity }) => entity))).toEqual(new Set(ENTITIES));

  mkdirSync(folder);
  const pack = (name, content) => writeFileSync(join(folder, `${name}.gz`), gzipSync(content));
  pack('contents.json', JSON.stringify(contents));
  pack('server.sqlite', readFileSync(sqliteFileIn(dataDir)));
  pack('device.sqlite', readFileSync(locateDeviceDatabase('fixture.db')));
  writeFileSync(join(folder, 'meeting.evidence.json'), writeEvidence(evidence));
  rmSync(dataDir, { recursive: true });
}
