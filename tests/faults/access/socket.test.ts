import { EventEmitter, once } from 'node:events';
import { addTeam, startTestServer, wellFields } from '../../support/server';
import { connectAs, openSocket } from '../../support/socket';
import { EVERYONE, findRolesThat, NOBODY, OPERATOR } from './expectations';

// The real dispatcher, watched: it tells which messages exist, and when one has been dealt with.
const mockDispatcher = Object.assign(new EventEmitter(), { types: [] });
jest.mock('../../../server/socket/dispatch', () => ({
  createDispatcher(ctx, parts) {
    mockDispatcher.types = parts.flatMap(({ handlers }) => Object.keys(handlers));
    const dispatch = jest.requireActual('../../../server/socket/dispatch').createDispatcher(ctx, parts);
    return (peer, message) => dispatch(peer, message).finally(() => mockDispatcher.emit('handled'));
  },
}));

const UNAUTHORIZED = 4401;
const REFUSALS = ['refused', 'rejected', 'controlRefused'];

/** `isAboutWell` messages are sent with our well's id, which another organization must not be able to use. */
const MESSAGES = {
  ping: { roles: EVERYONE },
  watchSummaries: { roles: EVERYONE, fields: { isOn: true } },
  follow: { roles: EVERYONE, isAboutWell: true },
  unfollow: { roles: EVERYONE, isAboutWell: true, isHarmless: true },
  countHistory: { roles: EVERYONE, isAboutWell: true },
  getHistory: { roles: EVERYONE, isAboutWell: true, fields: { from: Date.now() - 1000, to: Date.now() } },
  choke: {
    roles: OPERATOR,
    isAboutWell: true,
    fields: { commandId: 'one', setpointPsi: 300, previousPsi: 250, confirmations: [], stamp: 'none' },
  },
  chokeControl: {
    roles: OPERATOR,
    isAboutWell: true,
    fields: { action: 'take', fromMemberId: null, stamp: 'none' },
  },
};

let server;
let outsiders;
let wellId;

beforeAll(async () => {
  server = await startTestServer();
  outsiders = await addTeam(server, 'elsewhere.test');
  ({ id: wellId } = await (await server.as('admin')).save('well', wellFields()));
});
afterAll(() => server.close());

/** Everything that the server says in answer. */
async function exchange(client, message) {
  client.unread.length = 0;
  const handled = once(mockDispatcher, 'handled');
  client.send(message);
  await handled;
  client.socket.ping();
  await once(client.socket, 'pong');
  return [...client.unread];
}

async function isAccepted(member, message) {
  const client = await connectAs(server.url, member);
  await exchange(client, { type: 'follow', wellId });
  const answers = await exchange(client, message);
  client.socket.close();
  return !answers.some(({ type }) => REFUSALS.includes(type));
}

test('every message has its expectations here', () => {
  expect(Object.keys(MESSAGES).sort()).toEqual([...mockDispatcher.types].sort());
});

test.each(Object.entries(MESSAGES))('%s', async (type, { roles, isAboutWell, isHarmless, fields }) => {
  const message = { type, ...fields, ...(isAboutWell && { wellId }) };
  expect(await findRolesThat(async (role) => isAccepted(await server.as(role), message))).toEqual(roles);

  const outside = await findRolesThat(async (role) => isAccepted(await outsiders.as(role), message));
  expect(outside).toEqual(isAboutWell && !isHarmless ? NOBODY : roles);

  const signedOut = await openSocket(server.url);
  signedOut.send(message);
  expect(await signedOut.closed).toBe(UNAUTHORIZED);
  expect(signedOut.unread).toEqual([]);
});

test.each([
  ['demoted', { role: 'crew' }],
  ['deactivated', { isActive: false }],
])(
  "a %s member's socket is closing and their token is dead before the admin has the reply",
  async (name, change) => {
    const [admin, operator] = await Promise.all([server.as('admin'), server.as('mpdOperator', name)]);
    const client = await connectAs(server.url, operator);
    const serverSide = [...server.app.websocketServer.clients].at(-1);

    await admin.http.patch(`/api/team/members/${operator.memberId}`, change);
    expect(serverSide.readyState).not.toBe(serverSide.OPEN);
    expect((await operator.http.get('/sync/pull')).status).toBe(401);
    expect(await client.closed).toBe(UNAUTHORIZED);

    const again = await openSocket(server.url);
    again.send({ type: 'hello', token: operator.tokens.accessToken });
    expect(await again.closed).toBe(UNAUTHORIZED);
  },
);
