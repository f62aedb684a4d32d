import { randomUUID } from 'node:crypto';
import {
  addPeople,
  concludeDocument,
  removeSigner,
  reviseDocument,
  signRevision,
  startDocument,
} from '@domain/safety/actions';
import { hashBody } from '@domain/safety/body';
import { loadDocument } from '@domain/safety/document';
import {
  asPerson,
  assembleWrites,
  findWrite,
  guest,
  jsaBody,
  makeInk,
  meetingBody,
  momentOf,
  paintCapture,
  permitBody,
  pushWrites,
} from '../../../tests/support/safety';
import { operation, startTestServer, wellFields } from '../../../tests/support/server';
import { createRecordCache } from '../../db/recordCache';

// What the server refuses, whatever a tablet sends.

let server, well, hse, crew, approver, engineer;
let inkCount = 0;
let clockErrorMs = 0;

beforeAll(async () => {
  server = await startTestServer({ now: () => Date.now() + clockErrorMs });
  [hse, crew, approver, engineer] = await Promise.all(
    ['hse', 'crew', 'approver', 'engineer'].map((role) => server.as(role)),
  );
  well = await engineer.save('well', wellFields());
});
afterAll(() => server.close());

/** The outcome of the last write, which is the one that the others lead up to. */
const outcomeOf = async (client, writes) => (await pushWrites(client, writes)).at(-1);
const refusal = (status, message) => ({ status, message: expect.stringMatching(message) });
const draft = (client, body, people = []) =>
  startDocument({ id: randomUUID(), wellId: well.id }, body, people, momentOf(client));

async function start(body, people) {
  const writes = draft(hse, body, people);
  expect(await outcomeOf(hse, writes)).toMatchObject({ status: 'applied' });
  return assembleWrites(writes);
}

function sign(client, { current }, person, { ink = makeInk(inkCount++), ...forged } = {}) {
  const [image, { entity, record }] = signRevision(current, person, ink, momentOf(client));
  return outcomeOf(client, [image, { entity, record: { ...record, ...forged } }]);
}

describe('a signature', () => {
  test("carries the server's time of receipt and the witness's own name", async () => {
    const driller = guest('Driller');
    const before = Date.now();
    const { row } = await sign(engineer, await start(meetingBody(), [driller]), driller, {
      receivedAt: 1,
      signedInName: 'Somebody else',
    });
    expect(row.record).toMatchObject({ signedInId: engineer.memberId, signedInName: 'engineer' });
    expect(row.record.receivedAt).toBeGreaterThanOrEqual(before);
  });

  test('and its text can be neither changed nor deleted', async () => {
    const meeting = await start(meetingBody(), [asPerson(crew)]);
    const { row } = await sign(crew, meeting, asPerson(crew));
    const body = meetingBody({ notes: 'Other words' });
    const results = await hse.push(
      operation('safetyRevision', { ...meeting.current, body, bodyHash: hashBody(body) }),
      operation('safetyRevision', meeting.current, { op: 'delete', payload: null }),
      operation('safetyDoc', meeting.doc, { op: 'delete', payload: null }),
      operation('signature', { ...row.record, signedAt: 0 }),
      operation('signature', row.record, { op: 'delete', payload: null }),
    );
    expect(results.map(({ status }) => status)).toEqual(Array(5).fill('forbidden'));
  });

  test.each([
    ['other text', { bodyHash: hashBody(meetingBody({ notes: 'Other words' })) }, /other text/],
    ['another statement', { statement: 'I agree to nothing.' }, /other text/],
    ['another name', { printedName: 'Toolpusher' }, /not listed/],
    ['another witness', { signedInId: 'somebody' }, /whose session/],
    ['a revision that does not exist', { revisionId: 'none' }, /does not exist/],
    ['an image that was never sent', { imageId: 'none' }, /no image/],
  ])('is refused for %s', async (_, forged, message) => {
    const driller = guest('Driller');
    expect((await sign(hse, await start(meetingBody(), [driller]), driller, forged)).message).toMatch(
      message,
    );
  });

  test('from crew counts only for themselves, and only where they are listed', async () => {
    const driller = guest('Driller');
    const listed = await start(meetingBody(), [asPerson(crew), driller]);
    expect(await sign(crew, listed, driller)).toMatchObject(refusal('forbidden', /only for themselves/));
    expect(await sign(crew, listed, asPerson(crew))).toMatchObject({ status: 'applied' });
    expect(await sign(crew, await start(meetingBody(), [driller]), asPerson(crew))).toMatchObject(
      refusal('forbidden', /not listed/),
    );
  });

  test('cannot reuse a saved image', async () => {
    const driller = guest('Driller');
    const seed = inkCount++;
    await sign(hse, await start(meetingBody(), [driller]), driller, { ink: makeInk(seed) });
    const again = await sign(hse, await start(meetingBody(), [driller]), driller, { ink: makeInk(seed) });
    expect(again).toMatchObject(refusal('conflict', /belongs to another signature/));
  });

  test.each([
    ['one tap', { strokes: [[[300, 150, 0]]] }],
    ['a blank capture', { imagePng: paintCapture([]) }],
  ])('of %s is an empty pad', async (_, flaw) => {
    const driller = guest('Driller');
    const { current } = await start(meetingBody(), [driller]);
    const results = await pushWrites(
      hse,
      signRevision(current, driller, { ...makeInk(inkCount++), ...flaw }, momentOf(hse)),
    );
    expect(results).toMatchObject([refusal('invalid', /pad is empty/), refusal('invalid', /no image/)]);
  });

  test('made offline still arrives after an edit, a removal and a voiding', async () => {
    const meeting = await start(meetingBody(), [guest('Driller')]);
    const moment = momentOf(hse);
    const results = await pushWrites(hse, [
      ...reviseDocument(meeting.current, meetingBody({ notes: 'Other words' }), moment),
      ...removeSigner(meeting, meeting.signers[0], 'Absent', moment),
      ...concludeDocument(meeting, 'voided', 'Job cancelled', moment),
    ]);
    results.push(await sign(engineer, meeting, meeting.signers[0]));
    expect(results.map(({ status }) => status)).toEqual(Array(4).fill('applied'));
  });
});

describe('a document', () => {
  test('is not saved with a signature missing', async () => {
    const meeting = await start(meetingBody(), [guest('Driller'), guest('Cementer')]);
    const save = () => outcomeOf(hse, concludeDocument(meeting, 'saved', '', momentOf(hse)));
    await sign(hse, meeting, meeting.signers[0]);
    expect(await save()).toMatchObject(refusal('conflict', /1 person still has to sign/));
    await sign(hse, meeting, meeting.signers[1]);
    expect(await save()).toMatchObject({ status: 'applied' });
  });

  test('needs a reason to lose an attendee or be voided', async () => {
    const meeting = await start(meetingBody(), [guest('Driller')]);
    const writes = [
      ...removeSigner(meeting, meeting.signers[0], ' ', momentOf(hse)),
      ...concludeDocument(meeting, 'voided', '', momentOf(hse)),
    ];
    expect(await pushWrites(hse, writes)).toMatchObject(
      Array(2).fill(refusal('invalid', /Reason is required/)),
    );
  });

  test('is refused when its hash is not that of its text', async () => {
    const writes = draft(hse, meetingBody());
    findWrite(writes, 'safetyRevision').body.notes = 'Other words';
    expect(await outcomeOf(hse, writes)).toMatchObject(refusal('invalid', /hash does not match/));
  });

  test('is edited only from one of its own revisions, and by a tablet that does not say which', async () => {
    const [{ current }, other] = [await start(meetingBody()), await start(meetingBody())];
    const [{ entity, record }] = reviseDocument(
      current,
      meetingBody({ notes: 'Other words' }),
      momentOf(hse),
    );
    const send = (change) => outcomeOf(hse, [{ entity, record: { ...record, ...change } }]);
    for (const change of [{ parentId: other.current.id }, { number: 1 }, { number: 3 }]) {
      expect(await send(change)).toMatchObject(refusal('invalid', /revision before this one/));
    }
    expect(await send({ parentId: undefined })).toMatchObject({ status: 'applied' });
  });

  test("names a member, as attendee or approver, only by that member's own name", async () => {
    const renamed = asPerson(approver, 'Superintendent');
    for (const writes of [draft(hse, meetingBody(), [renamed]), draft(hse, permitBody(renamed))]) {
      expect(await outcomeOf(hse, writes)).toMatchObject(refusal('invalid', /their own name/));
    }
  });

  test('is written only by the roles for its kind', async () => {
    const statusOf = async (client, writes) => (await pushWrites(client, writes))[0].status;
    const jsa = await start(jsaBody());
    expect([
      await statusOf(engineer, draft(engineer, meetingBody())),
      await statusOf(crew, draft(crew, meetingBody())),
      await statusOf(engineer, draft(engineer, jsaBody())),
      await statusOf(approver, draft(approver, permitBody(asPerson(approver)))),
      await statusOf(
        engineer,
        reviseDocument(jsa.current, jsaBody({ notes: 'Other words' }), momentOf(engineer)),
      ),
      await statusOf(engineer, addPeople(jsa.doc, [guest('Driller')], momentOf(engineer))),
    ]).toEqual(['applied', ...Array(5).fill('forbidden')]);
  });

  test('reaches crew whole once it lists them, however late, and not before', async () => {
    const floorhand = await server.as('crew', 'floorhand');
    const meeting = await start(meetingBody(), [guest('Driller')]);
    await sign(hse, meeting, meeting.signers[0]);
    const pullEntities = async (cursor) => {
      const { data } = await floorhand.http.get('/sync/pull', { params: { cursor } });
      return [
        data.cursor,
        data.rows.map(({ entity }) => entity).filter((entity) => /^(safety|sign|attendee)/.test(entity)),
      ];
    };
    const [cursor, unlisted] = await pullEntities('');
    await pushWrites(hse, addPeople(meeting.doc, [asPerson(floorhand)], momentOf(hse)));
    const [, listed] = await pullEntities(cursor);
    expect(unlisted).toEqual([]);
    expect(listed.sort()).toEqual([
      'attendee',
      'attendee',
      'safetyDoc',
      'safetyRevision',
      'signature',
      'signatureImage',
    ]);
  });
});

test('a permit is signed off by its approver alone, from their own session', async () => {
  const named = asPerson(approver);
  const other = await server.as('approver', 'relief');
  const permit = await start(permitBody(named), [named]);
  for (const client of [hse, other, await server.as('admin')]) {
    expect(await sign(client, permit, named)).toMatchObject(refusal('forbidden', /Only its approver/));
  }
  expect(await sign(other, permit, asPerson(other, 'relief'))).toMatchObject({ status: 'forbidden' });
  expect(await sign(approver, permit, named)).toMatchObject({ status: 'applied' });
});

test("a later edit does not displace the first, although the server's clock was set back between them", async () => {
  const { doc, current } = await start(meetingBody(), []);
  const edit = (client, notes) =>
    outcomeOf(client, reviseDocument(current, meetingBody({ notes }), momentOf(client)));
  clockErrorMs = 60_000;
  await edit(hse, 'Hold 400 psi');
  clockErrorMs = 0;
  expect(await edit(engineer, 'Hold 500 psi')).toMatchObject({ status: 'applied' });
  const document = await loadDocument(createRecordCache(server.ctx.db, server.orgId).lookup, doc.id);
  expect(document.current.body.notes).toBe('Hold 400 psi');
});
