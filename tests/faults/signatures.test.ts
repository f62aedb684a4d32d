import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@domain/dates';
import {
  addPeople,
  concludeDocument,
  reviseDocument,
  signRevision,
  startDocument,
} from '@domain/safety/actions';
import { isClockInDoubt, listSigners } from '@domain/safety/document';
import { loadEvidence } from '@domain/safety/evidence';
import { findChanges } from '@domain/safety/verify';
import { createLookup } from '@/services/records/rows';
import { listSummaries, readDocument } from '@/services/safety/documents';
import { dismissLostEdit, listOwnLostEdits } from '@/services/safety/lostEdits';
import { checkSeal } from '../../server/services/safety/sealKey';
import { guest, holdMeeting, makeInk, meetingBody, momentOf } from '../support/safety';
import { useSyncScene } from '../support/syncing';
import { waitUntil } from '../support/wait';

const scene = useSyncScene();
let docId, inkCount;

beforeEach(() => {
  docId = randomUUID();
  inkCount = 0;
});

const read = (tablet) => readDocument(tablet.database, docId);
const act = async (tablet, build) =>
  tablet.records.saveAll(build(await read(tablet), momentOf(tablet.actor)));
const start = (tablet, people = []) =>
  act(tablet, (_, moment) =>
    startDocument({ id: docId, wellId: scene.well.id }, meetingBody(), people, moment),
  );
const sign = (tablet, person) =>
  act(tablet, ({ current }, moment) => signRevision(current, person, makeInk(inkCount++), moment));
const edit = (tablet, notes) =>
  act(tablet, ({ current }, moment) => reviseDocument(current, meetingBody({ notes }), moment));

/** Each signer's name with the words that their signature stands under. */
function listSignedWords(document) {
  const signed = (revision) => listSigners(document, revision).filter(({ signature }) => signature);
  return Object.fromEntries(
    document.revisions.flatMap((revision) => signed(revision).map(({ name }) => [name, revision.body.notes])),
  );
}

const readLostNotes = async (tablet) =>
  (await listOwnLostEdits(tablet)).map(({ revision }) => revision.body.notes);

async function addGuest(tablet, name) {
  const person = guest(name);
  await act(tablet, ({ doc }, moment) => addPeople(doc, [person], moment));
  return person;
}

async function collect(tablet, crew, count) {
  const seen = {};
  for (let number = 1; number <= count; number++) {
    const person = await addGuest(tablet, `${crew} ${number}`);
    await sign(tablet, person);
    seen[person.name] = (await read(tablet)).current.body.notes;
  }
  return seen;
}

async function goOfflineTogether() {
  const tablets = [await scene.tablet('hse'), await scene.tablet('engineer')];
  await start(tablets[0]);
  for (const tablet of tablets) await tablet.sync.request();
  for (const tablet of tablets) tablet.link.fault = () => 'down';
  return tablets;
}

async function reconnect(first, second) {
  for (const tablet of [first, second, first]) {
    tablet.link.fault = () => undefined;
    await tablet.sync.request();
    expect([await tablet.waiting(), await tablet.notApplied()]).toEqual([[], []]);
  }
}

describe.each([
  ['first', [0, 1]],
  ['second', [1, 0]],
])('two offline tablets, the %s syncing first', (_, order) => {
  test('both show 14 after collecting seven each', async () => {
    const tablets = await goOfflineTogether();
    await collect(tablets[0], 'Floor', 7);
    await collect(tablets[1], 'Pits', 7);
    expect(await listSummaries(tablets[0].database, 'all')).toMatchObject([{ signedCount: 7 }]);
    await reconnect(...order.map((index) => tablets[index]));
    for (const { database } of tablets) {
      expect(await listSummaries(database, 'all')).toMatchObject([{ signerCount: 14, signedCount: 14 }]);
    }
  });

  test('lose and move no signature when both also edited the text', async () => {
    const tablets = await goOfflineTogether();
    const seen = await collect(tablets[0], 'Early', 3);
    await edit(tablets[0], 'Edit 0');
    await edit(tablets[1], 'Edit 1');
    Object.assign(seen, await collect(tablets[0], 'Floor', 4), await collect(tablets[1], 'Pits', 7));
    await reconnect(...order.map((index) => tablets[index]));

    expect(Object.keys(seen)).toHaveLength(14);
    for (const tablet of tablets) {
      const document = await read(tablet);
      expect(listSignedWords(document)).toEqual(seen);
      expect(document.current.body.notes).toBe(`Edit ${order[0]}`);
    }
  });

  /** The winner edits once and has it signed. The loser edits twice, and has only the second signed. */
  async function editApart() {
    const tablets = await goOfflineTogether();
    const [winner, loser] = order.map((index) => tablets[index]);
    await edit(winner, 'Hold 400 psi');
    await collect(winner, 'Floor', 1);
    await act(winner, (document, moment) => concludeDocument(document, 'saved', '', moment));
    await edit(loser, 'Hold 500');
    await edit(loser, 'Hold 500 psi');
    await sign(loser, await addGuest(loser, 'Pits 1'));
    await reconnect(winner, loser);
    return [winner, loser];
  }

  test('keep the edit that arrived first over a longer run of edits, and tell only the author who lost', async () => {
    const [winner, loser] = await editApart();
    for (const tablet of [winner, loser]) {
      const document = await read(tablet);
      expect(document.current.body.notes).toBe('Hold 400 psi');
      expect(listSignedWords(document)).toEqual({ 'Floor 1': 'Hold 400 psi', 'Pits 1': 'Hold 500 psi' });
    }
    expect([await readLostNotes(winner), await readLostNotes(loser)]).toEqual([[], ['Hold 500 psi']]);

    await sign(
      winner,
      (await read(winner)).signers.find(({ signature }) => !signature),
    );
    const evidence = await waitUntil(async () => {
      await winner.sync.request();
      const found = await loadEvidence(createLookup(winner.database), docId);
      return found?.signatures.length === 3 && found;
    });
    expect(evidence.document.currentRevisionId).toBe((await read(loser)).current.id);
    expect(findChanges(evidence, checkSeal)).toEqual([]);
  });

  test('let the author who lost apply their edit again', async () => {
    const [winner, loser] = await editApart();
    await edit(loser, 'Hold 500 psi');
    await reconnect(loser, winner);
    for (const tablet of [winner, loser]) {
      expect(await read(tablet)).toMatchObject({
        progress: 'draft',
        current: { body: { notes: 'Hold 500 psi' } },
      });
      expect(await readLostNotes(tablet)).toEqual([]);
    }
  });

  test('go on telling the author who lost, through a restart and later edits, until they dismiss it', async () => {
    const [winner, loser] = await editApart();
    await edit(winner, 'Hold 450 psi');
    await loser.restart();
    await reconnect(winner, loser);
    const [{ document, revision }] = await listOwnLostEdits(loser);
    expect([document.current.body.notes, revision.body.notes]).toEqual(['Hold 450 psi', 'Hold 500 psi']);
    await dismissLostEdit(loser, revision.id);
    expect(await readLostNotes(loser)).toEqual([]);
  });
});

test('closing the app after 13 of 14 signatures loses none, and the tablet then exports the evidence', async () => {
  const tablet = await scene.tablet('hse');
  tablet.link.fault = () => 'down';
  const people = Array.from({ length: 14 }, (_, index) => guest(`Floorhand ${index + 1}`));
  await start(tablet, people);
  for (const person of people.slice(0, 13)) await sign(tablet, person);
  await tablet.restart();
  expect(await listSummaries(tablet.database, 'all')).toMatchObject([{ signedCount: 13, progress: 'draft' }]);

  await sign(tablet, people[13]);
  await act(tablet, (document, moment) => concludeDocument(document, 'saved', '', moment));
  tablet.link.fault = () => undefined;
  const evidence = await waitUntil(async () => {
    await tablet.sync.request();
    return loadEvidence(createLookup(tablet.database), docId);
  });
  expect(evidence.signatures).toHaveLength(14);
  expect(findChanges(evidence, checkSeal)).toEqual([]);
});

test('a week of signatures is queued, then a restart: all are there', async () => {
  const tablet = await scene.tablet('hse');
  tablet.link.fault = () => 'down';
  const people = ['Driller', 'Derrickhand', 'Floorhand'].map((name) => guest(name));
  for (let day = 7; day > 0; day--) {
    const moment = momentOf(tablet.actor, { now: Date.now() - day * DAY_MS });
    await tablet.records.saveAll(
      holdMeeting({ wellId: scene.well.id, people, moment, inkOf: () => makeInk(inkCount++) }),
    );
  }
  await tablet.restart();
  tablet.link.fault = () => undefined;
  await tablet.sync.request();
  const received = await scene.office.pull('signature');
  expect(received).toHaveLength(21);
  expect(received.filter(isClockInDoubt)).toEqual([]);
});

test("a signature from a tablet whose clock is a day ahead is kept, and flagged by the server's time", async () => {
  const tablet = await scene.tablet('hse');
  const driller = guest('Driller');
  await start(tablet, [driller]);
  const wrongClock = { now: Date.now() + DAY_MS, clockSkewMs: null };
  await act(tablet, ({ current }, moment) =>
    signRevision(current, driller, makeInk(0), { ...moment, ...wrongClock }),
  );
  await tablet.sync.request();
  expect((await read(tablet)).signatures.map(isClockInDoubt)).toEqual([true]);
});
