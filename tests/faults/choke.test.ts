import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { listRecords } from '../../server/db/records';
import { startChokeScene, until } from '../support/choke';

const who = fc.constantFrom('day', 'night');
const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const network = fc.constantFrom('deliver', 'deliver', 'deliver', 'deliver', 'twice', 'delay', 'drop');
const steps = fc.oneof(
  step(16, 'command', {
    who,
    network,
    byPsi: fc.constantFrom(-330, -210, -120, -40, 40, 120, 210, 330),
    isCareless: fc.constantFrom(false, false, true),
    pauseMs: fc.constantFrom(0, 2, 40, 40),
  }),
  // Left to chance, a command is seldom overtaken by the one change that alone should stop it.
  step(5, 'overtaken', {
    byPsi: fc.constantFrom(-40, 40),
    by: fc.constantFrom('time', 'time', 'restart', 'plan', 'plan', 'role'),
  }),
  step(5, 'control', { who, network, action: fc.constantFrom('take', 'release', 'takeOver', 'takeOver') }),
  step(5, 'resend', { index: fc.nat() }),
  step(5, 'wait', { ms: fc.constantFrom(2_000, 11_000, 11_000, 61_000) }),
  step(2, 'behave', { behaviour: fc.constantFrom('apply', 'apply', 'refuse', 'withhold', 'late') }),
  step(1, 'restartPlc'),
  step(1, 'restartServer'),
  step(1, 'plan', { maxPsi: fc.constantFrom(350, 450, 650) }),
  step(1, 'role', { who }),
  step(1, 'lapse'),
  step(1, 'mend'),
);

/** Plays the steps, keeping its own account of the world, and of every command delivered. */
async function play(scene, script) {
  const world = { maxPsi: 650, isLapsed: false, demoted: [] };
  const messages = [];
  const delivered = new Map();
  /** Each thing done that could end an operator's control. */
  const freeings = [];

  const isSettled = ({ request }) =>
    scene.notices.some(({ commandId }) => commandId === request.commandId) ||
    scene.plc.listWrites().some((write) => Math.abs(write.setpointPsi - request.setpointPsi) < 0.01);
  // A clock that jumped while a packet was in flight would blame the server for the test's own delay.
  const settle = () => until(() => [...delivered.values()].every((sent) => sent.isLost || isSettled(sent)));

  function deliver(message) {
    const { request } = message;
    const other = message.who === 'day' ? 'night' : 'day';
    if (request.action === 'takeOver') freeings.push({ frees: other, time: scene.now() });
    if (request.action === 'release') freeings.push({ frees: message.who, time: scene.now() });
    if (request.type === 'choke' && !delivered.has(request.commandId))
      delivered.set(request.commandId, { ...message, world: { ...world } });
    scene.deliver(scene[message.who], request);
  }
  function transmit(message, fate) {
    if (fate !== 'drop') messages.push(message);
    if (fate === 'deliver' || fate === 'twice') deliver(message);
    if (fate === 'twice') deliver(message);
  }
  async function setRole(name, role) {
    freeings.push({ frees: name, time: scene.now() });
    await scene.change('member', scene[name].memberId, { role });
    world.demoted =
      role === 'crew' ? [...world.demoted, name] : world.demoted.filter((other) => other !== name);
  }
  async function setLapsed(isLapsed) {
    await scene.change('organization', scene.team.orgId, { lapsedAt: isLapsed ? scene.now() : null });
    world.isLapsed = isLapsed;
  }

  const used = new Set([3_200]);
  const moves = {
    async command({ who: name, network: fate, byPsi, isCareless, pauseMs }) {
      // Every command has a value of its own, by which its write is known at the PLC.
      let tenths = Math.round(((scene.look().plc?.activePsi ?? 320) + byPsi) * 10);
      while (used.has(tenths)) tenths++;
      used.add(tenths);
      const confirmations = isCareless
        ? ['reviewed']
        : ['reviewed', 'largeChange', 'rapidChanges', 'outsideWindow'];
      transmit(
        { who: name, madeAt: scene.now(), request: scene.request(tenths / 10, { confirmations }) },
        fate,
      );
      if (pauseMs > 0) await sleep(pauseMs);
    },
    async overtaken({ byPsi, by }) {
      await moves.mend();
      await moves.wait({ ms: 11_000 });
      const name = scene.look().control?.name.toLowerCase() ?? 'day';
      await moves.command({ who: name, network: 'delay', byPsi, isCareless: false, pauseMs: 0 });
      const message = messages.at(-1);
      if (by === 'time') await moves.wait({ ms: 11_000 });
      if (by === 'restart') await moves.restartServer();
      if (by === 'plan') await moves.plan({ maxPsi: Math.max(1, message.request.setpointPsi - 1) });
      if (by === 'role') await moves.role({ who: name });
      deliver(message);
      await moves.mend();
    },
    control: ({ who: name, network: fate, action }) =>
      transmit({ who: name, request: scene.controlRequest(action) }, fate),
    resend: ({ index }) => messages.length > 0 && deliver(messages[index % messages.length]),
    async wait({ ms }) {
      await settle();
      scene.jump(ms);
      scene.feed();
    },
    behave: ({ behaviour }) => scene.plc.setBehaviour(behaviour),
    restartPlc() {
      scene.plc.restart();
      for (const sent of delivered.values()) sent.isLost = true;
      return sleep(20);
    },
    async restartServer() {
      await scene.restart();
      for (const sent of delivered.values()) sent.isLost = true;
      for (const message of messages) message.isBeforeRestart ??= !delivered.has(message.request.commandId);
    },
    async plan({ maxPsi }) {
      await scene.approvePlan(maxPsi);
      world.maxPsi = maxPsi;
    },
    role: ({ who: name }) => setRole(name, 'crew'),
    lapse: () => setLapsed(true),
    async mend() {
      await settle();
      await setLapsed(false);
      if (world.maxPsi < 650) await moves.plan({ maxPsi: 650 });
      for (const name of world.demoted) await setRole(name, 'mpdOperator');
    },
  };

  for (const move of script) {
    if (move.kind === 'plan' && move.maxPsi > world.maxPsi) await settle();
    await moves[move.kind](move);
  }
  await moves.wait({ ms: 11_000 });
  return { writes: scene.plc.listWrites(), delivered, freeings };
}

async function check(scene, { writes, delivered, freeings }) {
  const log = await until(async () => {
    const commands = await listRecords(scene.ctx.db, scene.team.orgId, 'chokeCommand');
    return commands.every(({ state }) => state !== 'pending') && commands;
  });
  const sentOf = (write) =>
    [...delivered.values()].find(({ request }) => Math.abs(request.setpointPsi - write.setpointPsi) < 0.01);
  const ids = writes.map((write) => sentOf(write).request.commandId);
  expect(new Set(ids).size).toBe(ids.length);

  let activePsi = 320;
  for (const [index, write] of writes.entries()) {
    const { request, who: name, madeAt, world, isBeforeRestart } = sentOf(write);
    expect(write.time - madeAt).toBeLessThan(10_000);
    expect(isBeforeRestart).toBeFalsy();
    expect(request.setpointPsi).toBeGreaterThanOrEqual(0);
    expect(request.setpointPsi).toBeLessThanOrEqual(world.maxPsi);
    expect(world.isLapsed).toBe(false);
    expect(world.demoted).not.toContain(name);
    expect(request.previousPsi).toBeCloseTo(activePsi, 1);
    if (write.isApplied) activePsi = write.setpointPsi;

    const entry = log.find(({ id }) => id === request.commandId);
    expect(entry.sentBy).toBe(scene[name].memberId);
    expect(scene.holders[index]).toBe(entry.sentBy);
    const before = index > 0 ? sentOf(writes[index - 1]) : null;
    if (before && before.who !== name) {
      const since = freeings.filter(({ time }) => time >= before.madeAt - 10_000 && time <= write.time);
      expect(since.some(({ frees }) => frees === before.who) || write.time - before.madeAt >= 60_000).toBe(
        true,
      );
    }
    const lastMinutePsi = log
      .filter(
        ({ id, state, sentAt }) =>
          ids.includes(id) && state !== 'rejected' && sentAt <= entry.sentAt && write.time - sentAt < 60_000,
      )
      .reduce(
        (total, other) => total + (other === entry ? 0 : Math.abs(other.setpointPsi - other.previousPsi)),
        0,
      );
    const isLarge = lastMinutePsi + Math.abs(request.setpointPsi - request.previousPsi) > 200.05;
    const isOutside = request.setpointPsi < 52 || request.setpointPsi > 624;
    if (isLarge || isOutside) expect(request.confirmations.length).toBeGreaterThan(1);
  }

  const applied = writes.filter(({ isApplied }) => isApplied).map((write) => sentOf(write).request.commandId);
  const acked = [
    ...scene.notices.filter(({ type }) => type === 'acked').map(({ commandId }) => commandId),
    ...log.filter(({ state }) => state === 'acked').map(({ id }) => id),
  ];
  expect(applied).toEqual(expect.arrayContaining(acked));
  expect(log.filter(({ id, state }) => state === 'rejected' && applied.includes(id))).toEqual([]);
  return log;
}

test('whatever the network, the PLC and the server do, only confirmed and current commands are written, once', async () => {
  const states = [];
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 60, maxLength: 60 }), async (script) => {
      const scene = await startChokeScene({ lateAckMs: 60 });
      try {
        states.push(...(await check(scene, await play(scene, script))).map(({ state }) => state));
      } finally {
        await scene.close();
      }
    }),
    { seed: Number(process.env.SEED ?? 7), numRuns: Number(process.env.RUNS ?? 6), endOnFailure: true },
  );
  // A server that refused everything would pass every check above.
  expect(new Set(states)).toEqual(new Set(['acked', 'rejected', 'timedOut']));
}, 600_000);
