import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { toPlcSettings } from '../../cli/rig';
import { createReading } from '../../domain/readings';
import { startPlc } from '../../rig/plc';
import { armPlc, savePlc } from '../../server/services/choke/connections';
import { writeRecords } from '../../server/services/records';
import { startServer } from '../../server/start';
import { startTestServer, wellFields } from './server';

export async function until(find, timeoutMs = 20_000) {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(3)) {
    const found = await find();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${find}`);
}

export function startTestPlc(options = {}) {
  return startPlc({ valve: { setSetpoint() {}, getPositionPct: () => 38 }, setpointPsi: 320, ...options });
}

export function approvedPlan(wellId, revision, maxSurfacePsi) {
  return {
    id: randomUUID(),
    wellId,
    revision,
    status: 'approved',
    // At 10,000 ft of 10 ppg mud and no friction, back pressures from 52 to 624 psi are inside the window.
    formations: [{ name: 'Shale', topFt: 0, porePpg: 10.1, fracPpg: 11.2 }],
    casings: [],
    mudProgram: [],
    maxSurfacePsi,
    aiEstimate: null,
    authorIds: [],
    approverId: null,
    decisionComment: '',
  };
}

/**
 * A real server with one armed well, its two operators and the stand-in PLC, all on a clock that can jump.
 * Requests and readings go onto the bus, as they would from a socket or a feed on another node.
 */
export async function startChokeScene({ hasPlan = true, lateAckMs } = {}) {
  const statuses = [];
  let skewMs = 0;
  const now = () => Date.now() + skewMs;
  const dataDir = process.env.TEST_POSTGRES_URL ? null : mkdtempSync(join(tmpdir(), 'drillops-choke-'));
  const team = await startTestServer({ now, dataDir });
  /** Who had control, by the newest status, as each write reached the PLC. */
  const holders = [];
  const plc = await startTestPlc({
    now,
    lateAckMs,
    onWrite: () => holders.push(statuses.at(-1)?.control?.memberId),
  });
  const [engineer, day, night] = await Promise.all([
    team.as('engineer'),
    team.as('mpdOperator', 'Day'),
    team.as('mpdOperator', 'Night'),
  ]);
  const wellId = (await engineer.save('well', wellFields())).id;
  const notices = [];
  let server = team;
  let revisions = 0;

  function listen() {
    server.ctx.bus.subscribe('chokeNotice', ({ memberId, notice }) => notices.push({ memberId, ...notice }));
    server.ctx.bus.subscribe('chokeStatus', ({ status }) => statuses.push(status));
  }

  const scene = {
    team,
    plc,
    engineer,
    day,
    night,
    wellId,
    notices,
    holders,
    now,
    get ctx() {
      return server.ctx;
    },
    put: (entity, record) => writeRecords(server.ctx, team.orgId, (batch) => batch.put(entity, record)),
    change: (entity, id, fields) =>
      writeRecords(server.ctx, team.orgId, async (batch) =>
        batch.put(entity, { ...(await batch.get(entity, id)), ...fields }),
      ),
    approvePlan: (maxPsi) => scene.put('wellPlan', approvedPlan(wellId, ++revisions, maxPsi)),
    feed(values = {}, lagMs = 0) {
      const usual = { sbpPsi: 320, depthFt: 10_000, tvdFt: 10_000, mudWeightPpg: 10, flowInGpm: 0 };
      // A row counts as new only if its time is.
      skewMs += 1;
      const readings = [createReading(wellId, now() - lagMs, { ...usual, ...values })];
      server.ctx.bus.publish('readings', {
        orgId: team.orgId,
        wellId,
        readings,
        isHistory: false,
        receivedAt: now(),
      });
    },
    jump: (ms) => void (skewMs += ms),
    /** The status that a tablet would be given now. */
    look() {
      server.ctx.bus.publish('chokeStatusWanted', { wellId });
      return statuses.at(-1);
    },
    waitForStatus: (matches) => until(() => scene.look() && matches(statuses.at(-1)) && statuses.at(-1)),
    request(setpointPsi, overrides = {}) {
      const { stamp, plc: reading } = scene.look();
      const previousPsi = reading?.activePsi ?? 0;
      return {
        type: 'choke',
        wellId,
        commandId: randomUUID(),
        setpointPsi,
        previousPsi,
        confirmations: ['reviewed'],
        stamp,
        ...overrides,
      };
    },
    controlRequest(action) {
      const { stamp, control } = scene.look();
      return { type: 'chokeControl', wellId, action, fromMemberId: control?.memberId ?? null, stamp };
    },
    deliver: ({ actor }, request) => server.ctx.bus.publish('chokeRequest', { actor, request }),
    /** Delivers a command and waits for its answer. */
    send(member, request) {
      const from = notices.length;
      scene.deliver(member, request);
      return until(() =>
        notices
          .slice(from)
          .find(({ commandId, type }) => commandId === request.commandId && type !== 'pending'),
      );
    },
    stop: () => server.close(),
    async restart() {
      await server.close();
      server = await startServer(server.ctx.config, now);
      const old = statuses.at(-1);
      listen();
      await scene.waitForStatus((status) => status !== old && (status.plc || status.plcProblem));
      scene.feed();
    },
    async close() {
      await server.close();
      await plc.close();
      if (dataDir) rmSync(dataDir, { recursive: true, force: true });
    },
  };

  listen();
  if (hasPlan) await scene.approvePlan(650);
  await scene.put('wellInputs', {
    id: `inputs:${wellId}`,
    wellId,
    mudWeightPpg: null,
    tvdFt: null,
    frictionPsi: 0,
    frictionFlowGpm: 500,
  });
  // A clock that jumps in the middle of a read would look like a stopped heartbeat.
  const settings = toPlcSettings(plc);
  const map = { ...settings.map, heartbeat: null };
  const { revision } = await savePlc(team.ctx, engineer.actor, wellId, { ...settings, map });
  await armPlc(team.ctx, engineer.actor, wellId, {
    operatorIds: [day.memberId, night.memberId],
    panelPsi: 320,
    revision,
  });
  await scene.waitForStatus((status) => status.isArmed && status.plc);
  scene.feed();
  return scene;
}
