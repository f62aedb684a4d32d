import { ENTITIES } from '@domain/records/registry';
import { asPerson, jsaBody, permitBody } from '../../support/safety';
import { addTeam, operation, startTestServer } from '../../support/server';
import { openTablet } from '../../support/tablet';
import {
  ADMIN,
  ADMIN_AND_ENGINEER,
  ADMIN_AND_HSE,
  ALL_BUT_CREW,
  APPROVER,
  COST_KEEPERS,
  EVERYONE,
  findRolesThat,
  NOBODY,
  OPERATOR,
  OPERATOR_AND_ENGINEER,
  PLAN_WRITERS,
} from './expectations';
import { makeWorld, storeWorld } from './world';

/** Who can read, change and delete another member's record, and create one. A document lists its creator only. */
const RECORDS = {
  organization: { read: EVERYONE },
  member: { read: EVERYONE },
  well: { read: EVERYONE, create: ADMIN_AND_ENGINEER, change: ADMIN_AND_ENGINEER },
  holeSection: {
    read: ALL_BUT_CREW,
    create: ADMIN_AND_ENGINEER,
    change: ADMIN_AND_ENGINEER,
    remove: ADMIN_AND_ENGINEER,
  },
  categoryBudget: {
    read: ALL_BUT_CREW,
    create: ADMIN_AND_ENGINEER,
    change: ADMIN_AND_ENGINEER,
    remove: ADMIN_AND_ENGINEER,
  },
  dailyCost: { read: ALL_BUT_CREW, create: COST_KEEPERS, change: COST_KEEPERS, remove: COST_KEEPERS },
  nptEvent: { read: ALL_BUT_CREW, create: COST_KEEPERS, change: COST_KEEPERS, remove: COST_KEEPERS },
  wellPlan: { read: ALL_BUT_CREW, create: PLAN_WRITERS, change: PLAN_WRITERS },
  planDecision: { read: ALL_BUT_CREW },
  monitoringPause: { read: EVERYONE, create: OPERATOR_AND_ENGINEER, change: OPERATOR_AND_ENGINEER },
  wellInputs: { read: EVERYONE, create: OPERATOR_AND_ENGINEER, change: OPERATOR_AND_ENGINEER },
  alert: { read: EVERYONE },
  alertAck: { read: EVERYONE, create: OPERATOR },
  flowAdjustment: { read: EVERYONE },
  chokeCommand: { read: EVERYONE },
  operatorList: { read: EVERYONE },
  safetyDoc: { read: ALL_BUT_CREW, create: ALL_BUT_CREW },
  safetyRevision: { read: ALL_BUT_CREW, create: ALL_BUT_CREW },
  attendee: { read: ALL_BUT_CREW, create: ALL_BUT_CREW },
  signatureImage: { read: ALL_BUT_CREW, create: EVERYONE },
  signature: { read: ALL_BUT_CREW, create: EVERYONE },
  safetyEvent: { read: ALL_BUT_CREW, create: ALL_BUT_CREW },
  safetySeal: { read: ALL_BUT_CREW },
  incident: { read: ADMIN_AND_HSE, create: ALL_BUT_CREW, change: ADMIN_AND_HSE },
};

let server;
let outsiders;
let author;

beforeAll(async () => {
  server = await startTestServer();
  outsiders = await addTeam(server, 'elsewhere.test');
  author = await server.as('admin', 'author');
  await Promise.all(EVERYONE.flatMap((role) => [server.as(role), outsiders.as(role)]));
});
afterAll(() => server.close());

/** A record with only what it cannot exist without, which keeps hundreds of attempts quick. */
function narrowTo(entity, world) {
  const docId = entity === 'safetyDoc' ? null : world[entity].docId;
  const isNeeded = ([kind, record]) =>
    kind === entity || kind === 'well' || (docId && [record.id, record.docId].includes(docId));
  return Object.fromEntries(Object.entries(world).filter(isNeeded));
}

const storeAuthors = async (entity) =>
  (await storeWorld(server, narrowTo(entity, makeWorld(author)), author))[entity];
const deletion = (entity, record) => operation(entity, record, { op: 'delete', payload: null });

/** A refusal has to be about the role. Any other would mean that the attempt itself was faulty. */
async function isApplied(member, attempt) {
  const [{ status, message }] = await member.push(attempt);
  if (status !== 'applied') expect({ status, message }).toMatchObject({ status: 'forbidden' });
  return status === 'applied';
}

function findRolesThatCreate(entity, optionsFor = () => ({})) {
  return findRolesThat(async (role) => {
    const member = await server.as(role);
    const world = makeWorld(member, optionsFor(member));
    await storeWorld(server, narrowTo(entity, world), member, { except: entity });
    return isApplied(member, operation(entity, world[entity]));
  });
}

function findRolesThatApply(entity, toOperation) {
  return findRolesThat(async (role) =>
    isApplied(await server.as(role), await toOperation(await storeAuthors(entity))),
  );
}

let inksUsed = 0;
const takeInk = () => ({ inkSeed: ++inksUsed });

test('every kind of record has its expectations here', () => {
  expect(Object.keys(RECORDS).sort()).toEqual([...ENTITIES].sort());
});

describe.each(Object.entries(RECORDS))(
  '%s',
  (entity, { read, create = NOBODY, change = NOBODY, remove = NOBODY }) => {
    test('is read, alone or in the reply to a stale push, by the right roles', async () => {
      const record = await storeAuthors(entity);
      const readers = await findRolesThat(async (role) => {
        const { data } = await (await server.as(role)).http.get(`/sync/pull/${entity}/${record.id}`);
        return JSON.stringify(data).includes('"updatedAt"');
      });
      const shownTo = await findRolesThat(async (role) => {
        const [{ row }] = await (await server.as(role)).push(operation(entity, record, { baseVersion: 0 }));
        return Boolean(row?.record);
      });
      expect({ readers, shownTo }).toEqual({ readers: read, shownTo: read });
    });

    test('is created, changed and deleted by the right roles', async () => {
      expect({
        create: await findRolesThatCreate(entity, entity === 'signature' ? takeInk : undefined),
        change: await findRolesThatApply(entity, (record) => operation(entity, record)),
        remove: await findRolesThatApply(entity, (record) => deletion(entity, record)),
      }).toEqual({ create, change, remove });
    });

    test('is out of reach of every role in another organization', async () => {
      const record = await storeAuthors(entity);
      const intruders = await findRolesThat(async (role) => {
        const outsider = await outsiders.as(role);
        const attempts = [
          operation(entity, record),
          operation(entity, record, { baseVersion: 0 }),
          deletion(entity, record),
        ];
        if (record.wellId)
          attempts.push(operation(entity, { ...record, id: `new-${record.id}`, version: 0 }));
        const results = await outsider.push(...attempts);
        const { data } = await outsider.http.get(`/sync/pull/${entity}/${record.id}`);
        const wrote = results.some(({ status, version }) => status === 'applied' && version > 0);
        return wrote || results.some(({ row }) => row) || JSON.stringify(data).includes('"updatedAt"');
      });
      expect(intruders).toEqual(NOBODY);
      const { data } = await author.http.get(`/sync/pull/${entity}/${record.id}`);
      expect(JSON.stringify(data)).toContain(JSON.stringify(record));
    });
  },
);

describe('changes that need more than the right to write', () => {
  test('archiving a well', async () => {
    const archive = (well) => operation('well', { ...well, status: 'archived' });
    expect(await findRolesThatApply('well', archive)).toEqual(ADMIN);
  });

  test.each(['approved', 'rejected'])('marking a plan %s', async (status) => {
    const decide = async (wellPlan) => {
      const submitted = { wellPlan: { ...wellPlan, status: 'submitted', maxSurfacePsi: 800 } };
      const stored = await storeWorld(server, submitted, author);
      return operation('wellPlan', { ...stored.wellPlan, status, decisionComment: 'Checked' });
    };
    expect(await findRolesThatApply('wellPlan', decide)).toEqual(APPROVER);
  });

  test.each(['safetyDoc', 'safetyRevision'])('writing the %s of a JSA or a permit', async (entity) => {
    const approver = asPerson(await server.as('approver'));
    for (const body of [jsaBody(), permitBody(approver)]) {
      expect(await findRolesThatCreate(entity, () => ({ body }))).toEqual(ADMIN_AND_HSE);
    }
  });

  test('signing off a permit that names one as its approver', async () => {
    const asApprover = (member) => ({ body: permitBody(asPerson(member)), ...takeInk() });
    expect(await findRolesThatCreate('signature', asApprover)).toEqual(APPROVER);
  });

  test('the server sets authorship and organization, whatever the payload says', async () => {
    const [controller, outsider] = await Promise.all([server.as('costController'), outsiders.as('admin')]);
    const { dailyCost } = await storeWorld(server, makeWorld(author), author, { except: 'dailyCost' });
    const forged = { enteredBy: author.memberId, createdBy: author.memberId, orgId: outsider.orgId };
    const saved = await controller.save('dailyCost', { ...dailyCost, ...forged });
    expect(saved).toMatchObject({ enteredBy: controller.memberId, createdBy: controller.memberId });
    expect(await outsider.pull('dailyCost')).toEqual([]);
  });
});

describe('a first pull', () => {
  test("holds each role's records, and none of another organization's", async () => {
    const world = await storeWorld(server, makeWorld(author), author);
    for (const role of EVERYONE) {
      const rows = await (await server.as(role)).pull();
      const pulled = Object.keys(RECORDS).filter((kind) =>
        rows.some((row) => row.entity === kind && row.id === world[kind].id),
      );
      expect(pulled).toEqual(Object.keys(RECORDS).filter((kind) => RECORDS[kind].read.includes(role)));
      expect(JSON.stringify(await (await outsiders.as(role)).pull())).not.toContain(world.well.id);
    }
  });

  test("leaves no money, plan or incident in a crew member's reply or database", async () => {
    const crew = await server.as('crew');
    const { well, safetyDoc } = await storeWorld(server, makeWorld(crew), crew);
    const tablet = await openTablet(server.url, crew);
    const tables = await tablet.database.all("select name from sqlite_master where type = 'table'");
    const stored = await Promise.all(tables.map(({ name }) => tablet.database.all(`select * from ${name}`)));
    await tablet.close();

    for (const text of [JSON.stringify(await crew.pull()), JSON.stringify(stored)]) {
      expect(text).toContain(well.id);
      expect(text).toContain(safetyDoc.id);
      expect(text).not.toMatch(
        /afeTotal\W+500000000|afeAmount|amount|"cost\b|dailyCost|wellPlan|planDecision|incident|tongs/,
      );
    }
  });
});
