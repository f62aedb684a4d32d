import fc from 'fast-check';
import {
  assembleWrites,
  findWrite,
  guest,
  holdMeeting,
  jsaBody,
  makeInk,
  meetingBody,
  momentOf,
  permitBody,
  STARTS_AT,
} from '../../tests/support/safety';
import { DAY_MS, HOUR_MS } from '../dates';
import { listInputs } from '../records/inputs';
import {
  addPeople,
  concludeDocument,
  removeSigner,
  reviseDocument,
  signRevision,
  startDocument,
} from './actions';
import { hashBody } from './body';
import {
  explainBlockedSave,
  findNextSigner,
  isClockInDoubt,
  listSigners,
  listUnsigned,
  listWaiting,
} from './document';
import { blankBody, blankRow, findDraftProblems } from './draft';
import { listHistory } from './history';
import { buildListing, NO_FILTER } from './listing';
import { explainPermitState } from './permitState';
import { stageAt, summarizeDocument } from './summary';
import { STARTER_TOPICS } from './topics';

const DOC = { id: 'doc', wellId: 'well' };
const moment = momentOf({ memberId: 'hse' }, { now: STARTS_AT });
const later = (ms) => ({ ...moment, now: STARTS_AT + ms });
const [driller, cementer, floorhand] = ['Driller', 'Cementer', 'Floorhand'].map((name) => guest(name));
const sign = (writes, person) => signRevision(assembleWrites(writes).current, person, makeInk(0), moment);
const held = () => holdMeeting({ wellId: 'well', people: [driller, cementer], moment });

describe('a meeting', () => {
  test('cannot be saved until everyone has signed', () => {
    const writes = startDocument(DOC, meetingBody(), [driller, cementer], moment);
    writes.push(...sign(writes, driller));
    expect(explainBlockedSave(assembleWrites(writes).signers)).toMatch(/^1 person still has to sign/);
    writes.push(...sign(writes, cementer));
    expect(explainBlockedSave(assembleWrites(writes).signers)).toBeNull();
    expect(explainBlockedSave([])).toMatch(/Add at least one/);
  });

  test('reopens for a late arrival, and closes again with their signature', () => {
    const writes = held();
    writes.push(...addPeople(findWrite(writes, 'safetyDoc'), [floorhand], later(10)));
    expect(assembleWrites(writes).progress).toBe('reopened');
    expect(assembleWrites([...writes, ...sign(writes, floorhand)]).progress).toBe('saved');
  });

  test('lists someone whom two tablets added once, and two guests of one name twice', () => {
    const writes = startDocument(DOC, meetingBody(), [driller, driller, guest('Driller')], moment);
    const document = assembleWrites(writes);
    expect(document.signers.map(({ attendeeIds }) => attendeeIds.length)).toEqual([2, 1]);

    writes.push(...removeSigner(document, document.signers[0], 'Went off tour', moment));
    expect(assembleWrites(writes).removed).toMatchObject([{ removal: { reason: 'Went off tour' } }]);
    expect(assembleWrites([...writes, ...addPeople(DOC, [driller], later(10))]).removed).toEqual([]);
  });

  test('is unsigned after an edit, and keeps the signatures with the old words', () => {
    const writes = held();
    const signed = assembleWrites(writes).current;
    expect(reviseDocument(signed, meetingBody(), moment)).toEqual([]);

    const document = assembleWrites([
      ...writes,
      ...reviseDocument(signed, meetingBody({ notes: 'Hold 400 psi.' }), moment),
    ]);
    expect(document).toMatchObject({ progress: 'draft', current: { number: 2 } });
    expect(listUnsigned(document.signers)).toHaveLength(2);
    expect(listUnsigned(listSigners(document, signed))).toHaveLength(0);
  });

  test('adds up to the same in whatever order its records arrive', () => {
    const writes = held();
    const first = assembleWrites(writes).current;
    writes.push(...reviseDocument(first, meetingBody({ notes: 'Second' }), later(2)));
    writes.push(...reviseDocument(first, meetingBody({ notes: 'First' }), later(1)));
    writes.push(...reviseDocument(writes.at(-2).record, meetingBody({ notes: 'Third' }), later(2)));
    const expected = assembleWrites(writes);
    expect(expected.current.body.notes).toBe('First');
    const orders = fc.shuffledSubarray(writes, { minLength: writes.length });
    fc.assert(
      fc.property(orders, (order) => void expect(assembleWrites(order)).toEqual(expected)),
      { seed: 8, numRuns: 25 },
    );
  });

  test('whose revisions name no parent keeps the order that its seal covers: by number, then by receipt', () => {
    const writes = startDocument(DOC, meetingBody({ notes: '1' }), [], moment);
    const first = assembleWrites(writes).current;
    const add = (notes, ms) => {
      const [write] = reviseDocument(
        { ...first, number: Number(notes[0]) - 1 },
        meetingBody({ notes }),
        later(ms),
      );
      writes.push({ ...write, record: { ...write.record, parentId: undefined } });
    };
    ['2a', '2b', '3b', '3a'].forEach((notes, index) => add(notes, index + 1));
    expect(assembleWrites(writes).revisions.map(({ body }) => body.notes)).toEqual([
      '3b',
      '3a',
      '2a',
      '2b',
      '1',
    ]);
  });

  test("takes no signature in the holder's name while the tablet is passed round", () => {
    const holder = { ...guest('HSE officer'), personId: 'hse', isGuest: false };
    const { signers } = assembleWrites(startDocument(DOC, meetingBody(), [holder, driller], moment));
    const namesWaiting = (isPassedRound) =>
      listWaiting(signers, { memberId: 'hse', role: 'hse' }, isPassedRound).map(({ name }) => name);
    expect(namesWaiting(false)).toEqual(['HSE officer', 'Driller']);
    expect(namesWaiting(true)).toEqual(['Driller']);
  });

  test('passes the pen down the list, and then back to whoever was skipped', () => {
    const { signers } = assembleWrites(
      startDocument(DOC, meetingBody(), [driller, cementer, floorhand], moment),
    );
    expect(findNextSigner(signers, signers, cementer.personId).name).toBe('Floorhand');
    expect(findNextSigner(signers, signers, floorhand.personId).name).toBe('Driller');
    expect(findNextSigner([signers[0]], signers, driller.personId)).toBeNull();
  });
});

describe('a permit', () => {
  const approver = { ...guest('Superintendent'), isGuest: false };
  const stages = (writes) =>
    [-1, 0, 12 * HOUR_MS - 1, 12 * HOUR_MS].map((ms) =>
      stageAt(summarizeDocument(assembleWrites(writes)), STARTS_AT + ms),
    );
  const issued = startDocument(DOC, permitBody(approver), [driller], moment);
  const approved = [...issued, ...sign(issued, approver)];

  test("is active only with its approver's signature and within its window", () => {
    expect(stages([...issued, ...sign(issued, driller)])).toEqual([
      'pending',
      'pending',
      'pending',
      'expired',
    ]);
    expect(stages(approved)).toEqual(['pending', 'active', 'active', 'expired']);
  });

  test('says why work may or may not go on, and who signed it off', () => {
    const explain = (writes, ms) => explainPermitState(assembleWrites(writes), STARTS_AT + ms);
    expect(explain(issued, 0)).toMatch(/until Superintendent signs this off/);
    expect(explain(approved, -1)).toMatch(/^Signed off. Work may not start before/);
    expect(explain(approved, 1)).toBe('Work may go ahead for another 11 h 59 min.');
    expect(explain(approved, 12 * HOUR_MS)).toMatch(/has expired/);
    expect(explain(held(), 0)).toBeNull();
    expect(listHistory(assembleWrites(approved)).at(-1).text).toBe('Superintendent signed off revision 1');
  });

  test('needs a new sign-off once it is extended', () => {
    const longer = permitBody(approver, { endsAt: STARTS_AT + DAY_MS });
    const extended = [...approved, ...reviseDocument(assembleWrites(approved).current, longer, moment)];
    expect(stages(extended)).toEqual(['pending', 'pending', 'pending', 'pending']);
    expect(stages([...extended, ...sign(extended, approver)]).at(-1)).toBe('active');
  });

  test.each(['closedOut', 'voided'])('keeps its text when an edit arrives after it was %s', (action) => {
    const signed = assembleWrites(approved);
    const { current, revisions } = assembleWrites([
      ...approved,
      ...concludeDocument(signed, action, 'Done', moment),
      ...reviseDocument(signed.current, permitBody(approver, { notes: 'Other words' }), later(1)),
    ]);
    expect(current).toEqual(signed.current);
    expect(revisions.map(({ number }) => number)).toEqual([1, 2]);
  });

  test.each(['closedOut', 'voided'])('is never active once %s', (action) => {
    const ended = [...approved, ...concludeDocument(assembleWrites(approved), action, 'Done', moment)];
    expect(new Set(stages(ended))).toEqual(new Set([action]));
  });
});

test("a tablet's clock that is a day out is flagged, and a week offline is not", () => {
  const times = { signedAt: STARTS_AT, receivedAt: STARTS_AT + 7 * DAY_MS, clockSkewMs: 400 };
  expect(isClockInDoubt(times)).toBe(false);
  expect(isClockInDoubt({ ...times, clockSkewMs: -DAY_MS })).toBe(true);
  expect(isClockInDoubt({ ...times, clockSkewMs: null, receivedAt: STARTS_AT - DAY_MS })).toBe(true);
});

test('the hash of a text depends on every word, and not on the order of its fields', () => {
  const body = meetingBody();
  expect(hashBody(Object.fromEntries(Object.entries(body).reverse()))).toBe(hashBody(body));
  expect(hashBody({ ...body, notes: body.notes.replace('350', '351') })).not.toBe(hashBody(body));
});

test('a text that the server refused can be read in the "Not applied" list', () => {
  const revision = findWrite(startDocument(DOC, jsaBody(), [], moment), 'safetyRevision');
  expect(listInputs('safetyRevision', revision, 'USD')).toEqual(
    expect.arrayContaining([
      { label: 'Job', value: 'Replacing a choke trim' },
      { label: 'Hazards 1 · Control', value: 'Line up the second' },
    ]),
  );
});

describe('a draft', () => {
  const problemsOf = (draft) => findDraftProblems(draft).map(({ field }) => field);

  test('may leave rows empty, but not half filled', () => {
    expect(
      problemsOf(meetingBody({ hazards: [blankRow('meeting'), { hazard: 'Gas', control: ' ' }] })),
    ).toEqual(['hazards[1].control']);
  });

  test('of a JSA needs a step, and of a permit an approver and a window', () => {
    expect(problemsOf(jsaBody({ hazards: [blankRow('jsa')] }))).toEqual(['hazards']);
    const permit = { ...blankBody('permit', '', STARTS_AT), topic: 'Welding', endsAt: STARTS_AT };
    expect(problemsOf(permit).sort()).toEqual(['approverId', 'endsAt']);
  });

  test.each(STARTER_TOPICS)('from the starter topic $label is complete', ({ label, ...words }) => {
    expect(problemsOf(meetingBody(words))).toEqual([]);
  });
});

describe('the Safety list', () => {
  const me = { ...guest('Crew'), personId: 'me', isGuest: false };
  const start = (id, body, people) =>
    summarizeDocument(assembleWrites(startDocument({ ...DOC, id }, body, people, moment)));
  const summaries = [
    // 23:30 on 31 December at the well, which is January in UTC.
    start('jsa', jsaBody({ startsAt: Date.parse('2027-01-01T05:30:00Z') }), [guest('Señalero', 'Grúas')]),
    start('mine', meetingBody({ topic: 'Pre-tour', startsAt: STARTS_AT - 30 * DAY_MS }), [me]),
  ];
  const incidents = [
    {
      id: 'slip',
      date: '2027-01-02',
      type: 'nearMiss',
      status: 'open',
      description: 'Slipped on the stairs',
    },
  ];

  test.each([
    [{}, ['mine'], ['slip', 'jsa']],
    [{ kind: 'incident' }, [], ['slip']],
    [{ status: 'draft' }, ['mine'], ['jsa']],
    [{ from: '2026-12-31', to: '2026-12-31' }, [], ['jsa']],
    [{ query: 'senalero CHOKE' }, [], ['jsa']],
    [{ query: 'stairs' }, [], ['slip']],
  ])('filtered by %j', (filter, ...expected) => {
    const viewpoint = { memberId: 'me', timeZone: 'America/Chicago', now: STARTS_AT };
    const { waiting, rest } = buildListing(summaries, incidents, { ...NO_FILTER, ...filter }, viewpoint);
    expect([waiting, rest].map((entries) => entries.map(({ id }) => id))).toEqual(expected);
  });
});
