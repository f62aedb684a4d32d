import { randomBytes, randomUUID } from 'node:crypto';
import { concludeDocument, signRevision, startDocument } from '@domain/safety/actions';
import { writeRecords } from '../../../server/services/records';
import { makeIncident, makeNpt, makeReport, makeSection } from '../../support/costs';
import { asPerson, assembleWrites, findWrite, makeInk, meetingBody, momentOf } from '../../support/safety';
import { wellFields } from '../../support/server';

/** A new well with one valid record of every kind, by entity, as `member` would write them. */
export function makeWorld(member, { body = meetingBody(), inkSeed = null } = {}) {
  const well = wellFields();
  const wellId = well.id;
  const { memberId, orgId } = member;
  const now = Date.now();
  const part = () => ({ id: randomUUID(), wellId });

  const moment = momentOf(member);
  const person = asPerson(member);
  const started = startDocument(part(), body, [person], moment);
  const signed = signRevision(findWrite(started, 'safetyRevision'), person, makeInk(inkSeed ?? 0), moment);
  const voided = concludeDocument(assembleWrites(started), 'voided', 'Wrong well', moment);
  const safety = Object.fromEntries(
    [...started, ...signed, ...voided].map(({ entity, record }) => [entity, record]),
  );
  // An image serves one signature only, and painting a new one for every world would be slow.
  if (inkSeed === null) safety.signature.imageHash = randomBytes(32).toString('hex');

  const alert = {
    ...part(),
    time: now,
    kind: 'lostFeed',
    rule: 'lostFeed',
    severity: 'critical',
    message: 'No readings',
    state: 'open',
    volumeBbl: null,
    sounding: 1,
    ackBy: null,
    ackAt: null,
    clearedAt: null,
    isBacklog: false,
  };
  return {
    organization: { id: randomUUID(), name: 'Other', planTier: 'team', seatLimit: 99, lapsedAt: null },
    member: {
      id: randomUUID(),
      orgId,
      authSubject: memberId,
      displayName: 'Driller',
      role: 'admin',
      isActive: false,
    },
    well,
    holeSection: { ...makeSection('Surface', 0, 2000, 100), ...part() },
    categoryBudget: { id: `${wellId}:mud`, wellId, category: 'mud', amount: 100 },
    dailyCost: makeReport(1, [0, 100], { mud: 100 }, part()),
    nptEvent: makeNpt(1, 2, part()),
    wellPlan: {
      ...part(),
      revision: 1,
      status: 'draft',
      formations: [],
      casings: [],
      mudProgram: [],
      maxSurfacePsi: null,
      aiEstimate: null,
      authorIds: [],
      approverId: null,
      decisionComment: '',
    },
    planDecision: {
      ...part(),
      revision: 1,
      decision: 'approved',
      comment: '',
      decidedBy: memberId,
      decidedAt: now,
      oldMaxPsi: null,
      newMaxPsi: 800,
    },
    monitoringPause: { id: `pause:${wellId}`, wellId, reason: 'Rig move', until: now, pausedBy: memberId },
    wellInputs: {
      id: `inputs:${wellId}`,
      wellId,
      mudWeightPpg: 10,
      tvdFt: 9000,
      frictionPsi: null,
      frictionFlowGpm: null,
    },
    alert,
    alertAck: { ...part(), alertId: alert.id, sounding: 1, memberId, time: now },
    flowAdjustment: {
      id: `flow:${wellId}`,
      wellId,
      auxFlowGpm: 0,
      meterZeroGpm: 0,
      setAt: now,
      baselineAcceptedAt: null,
    },
    chokeCommand: {
      ...part(),
      setpointPsi: 300,
      previousPsi: 250,
      confirmations: [],
      sentBy: memberId,
      sentByName: 'Operator',
      sentAt: now,
      state: 'acked',
      reason: null,
      answeredAt: now,
      plcPsi: 300,
      lateAnswer: null,
      reachedAt: null,
    },
    operatorList: { id: `operators:${wellId}`, wellId, memberIds: [] },
    ...safety,
    safetySeal: {
      ...part(),
      docId: safety.safetyDoc.id,
      sealedAt: now,
      wellName: well.name,
      timeZone: well.timeZone,
      manifest: [],
      publicKey: 'key',
      signature: 'seal',
    },
    incident: makeIncident(randomUUID(), { wellId }),
  };
}

/** Stores a world past the permission checks, as made by `author`, and returns the server's copies. */
export function storeWorld(server, world, author, { except = null } = {}) {
  return writeRecords(server.ctx, author.orgId, async (batch) => {
    const stored = {};
    for (const [entity, record] of Object.entries(world)) {
      stored[entity] = entity === except ? record : await batch.put(entity, record, author.memberId);
    }
    return stored;
  });
}
