import { randomUUID } from 'node:crypto';
import UPNG from 'upng-js';
import { concludeDocument, signRevision, startDocument } from '../../domain/safety/actions';
import { assembleDocument } from '../../domain/safety/document';
import { IMAGE_HEIGHT, IMAGE_WIDTH, shrinkCapture } from '../../domain/safety/image';
import { operation } from './server';

export const STARTS_AT = Date.parse('2027-01-06T11:45:00Z');

export function meetingBody(words = {}) {
  return {
    kind: 'meeting',
    topic: 'Changing the RCD element',
    startsAt: STARTS_AT,
    place: 'Rig floor',
    leader: 'HSE officer',
    notes: 'Hold 350 psi below the annular.',
    hazards: [{ hazard: 'Trapped pressure', control: 'Bleed off and confirm 0 psi' }],
    ...words,
  };
}

export function jsaBody(words = {}) {
  const hazards = [
    { step: 'Isolate the choke', hazard: 'Lost back pressure', control: 'Line up the second' },
  ];
  return meetingBody({ kind: 'jsa', topic: 'Replacing a choke trim', hazards, ...words });
}

export function permitBody(approver, words = {}) {
  return meetingBody({
    kind: 'permit',
    topic: 'Welding a flowline support',
    permitType: 'hotWork',
    endsAt: STARTS_AT + 12 * 3_600_000,
    approverId: approver.personId,
    approverName: approver.name,
    ...words,
  });
}

export function guest(name, company = 'Service company') {
  return { personId: randomUUID(), isGuest: true, name, company, job: '' };
}

/** A member from `server.as(role)` as someone who can be listed. */
export function asPerson({ memberId, role, tokens }, name = tokens.member.displayName) {
  return { personId: memberId, isGuest: false, name, company: '', job: role };
}

export function momentOf({ memberId }, overrides = {}) {
  return { now: Date.now(), clockSkewMs: 0, memberId, newId: randomUUID, ...overrides };
}

/** Loops like handwriting, in the pad's units. No two seeds give the same line. */
export function scribble(seed, points = 120) {
  return Array.from({ length: points }, (_, index) => {
    const turn = (index / points) * 40;
    const x = 60 + turn * 11 + 22 * Math.cos(turn + seed);
    const y = 150 + (45 + (seed % 37)) * Math.sin(turn * 0.9 + seed / 7);
    return [Math.round(x), Math.round(y), index * 12];
  });
}

/** What a tablet's screen capture would be: strokes in colour on white, at a pixel density. */
export function paintCapture(strokes, { density = 1, paper = 255, alpha = 255 } = {}) {
  const [width, height] = [IMAGE_WIDTH * density, IMAGE_HEIGHT * density];
  const pixels = new Uint32Array(width * height).fill(alpha * 2 ** 24 + paper * 0x010101);
  for (const stroke of strokes) {
    stroke.forEach(([x, y], index) => {
      const [toX, toY] = stroke[index + 1] ?? [x, y];
      for (let along = 0; along <= 1; along += 0.04) {
        const [left, top] = [x + (toX - x) * along, y + (toY - y) * along].map((at) =>
          Math.round(at * density),
        );
        for (let row = top; row < top + 3 * density; row++) {
          pixels.fill(0xff101010, row * width + left, row * width + left + 3 * density);
        }
      }
    });
  }
  return Buffer.from(UPNG.encode([pixels.buffer], width, height, 0)).toString('base64');
}

const pictures = [];

/** The pictures are slow to paint, so a file's tests share them. One organization can use each seed once. */
export function makeInk(seed) {
  const strokes = [scribble(seed)];
  pictures[seed] ??= shrinkCapture(paintCapture(strokes));
  return { signatureId: randomUUID(), strokes, imagePng: pictures[seed] };
}

export function findWrite(writes, entity) {
  return writes.find((write) => write.entity === entity).record;
}

export function pushWrites(client, writes) {
  return client.push(...writes.map(({ entity, record }) => operation(entity, record)));
}

/** A document as a tablet would hold it once the server had accepted these writes in this order. */
export function assembleWrites(writes) {
  const stored = (entity) =>
    writes.flatMap((write) =>
      write.entity === entity ? [{ version: 1, createdBy: null, ...write.record }] : [],
    );
  return assembleDocument({
    doc: stored('safetyDoc')[0],
    revisions: stored('safetyRevision'),
    attendees: stored('attendee'),
    signatures: stored('signature'),
    events: stored('safetyEvent'),
  });
}

/** Every record of a meeting that all these people signed and that was then saved. */
export function holdMeeting({ wellId, people, moment, body = meetingBody(), inkOf = makeInk }) {
  const started = startDocument({ id: moment.newId(), wellId }, body, people, moment);
  const revision = findWrite(started, 'safetyRevision');
  const signed = people.flatMap((person, index) =>
    signRevision(revision, person, inkOf(index), { ...moment, now: moment.now + index }),
  );
  return [...started, ...signed, ...concludeDocument(assembleWrites(started), 'saved', '', moment)];
}
