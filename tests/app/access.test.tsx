import {
  closeApp,
  launchApp,
  openApp,
  PASSWORD,
  press,
  startTestServer,
  type,
  wellFields,
} from '../support/app';
import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { DAY_MS } from '@domain/dates';
import { buildLink } from '@domain/protocol/auth';
import { renewAccessToken } from '@/services/api';
import { signIn } from '@/services/auth';
import { loadProfile, loadRoster, saveProfile } from '@/services/auth/profiles';
import { makeReport } from '../support/costs';

test('a pasted invite finds its server and signs the new member in', async () => {
  const server = await startTestServer();
  const admin = await server.as('admin');
  await admin.save('well', wellFields());
  const { data } = await admin.http.post('/api/team/invites', { email: 'driller@rig.test', role: 'crew' });

  launchApp();
  await press('I have a link');
  await type('Link', `Join us: ${buildLink(server.url, data.code)}.`);
  await press('Continue');
  await type('Your name', 'Night Driller');
  await type('Password', PASSWORD);
  await type('Repeat password', PASSWORD);
  await press('Accept invite');
  expect(await screen.findByText('Mesa 14-2H')).toBeOnTheScreen();
});

test.each([
  '/team',
  '/audit',
  '/wells/new',
  '/wells/:id/cost',
  '/wells/:id/plan',
  '/wells/:id/plc',
  '/wells/:id/osha',
])('a link to %s shows crew only why they cannot go there', async (path) => {
  const server = await startTestServer();
  const well = await (await server.as('admin')).save('well', wellFields());
  await openApp(server, 'crew', path.replace(':id', well.id));
  expect(await screen.findByText(/The Crew role cannot do this/)).toBeOnTheScreen();
});

test('a cancelled or failed purchase changes nothing, and a lapse reaches the server', async () => {
  const server = await startTestServer();
  const admin = await openApp(server, 'admin', '/team');
  for (const [outcome, message] of [
    ['Cancel', /Cancelled/],
    ['Failure', /payment failed/],
  ]) {
    await press(outcome, 'radio');
    await screen.findByRole('radio', { name: outcome, checked: true });
    await press('Change to Solo');
    await screen.findByText(message);
  }
  await press('Simulate a lapse');
  await press('Lapse now');
  await screen.findByText('Lapsed');
  expect(await admin.pull('organization')).toMatchObject([
    { planTier: 'team', lapsedAt: expect.any(Number) },
  ]);
});

test.each([
  ['the Well List', 10, '/'],
  ['every screen', 1, '/sync'],
])('%s warns when the session has %i days left, until the password is entered', async (_, days, path) => {
  const server = await startTestServer();
  await openApp(server, 'mpdOperator');
  await screen.findByText(/No wells yet/);
  expect(screen.queryByText(/You will be signed out/)).toBeNull();

  await server.ctx.db
    .updateTable('sessions')
    .set({ startedAt: Date.now() - (90 - days) * DAY_MS })
    .execute();
  await renewAccessToken();
  await closeApp();
  launchApp(path);
  await press('Stay signed in');
  await type('Password', PASSWORD);
  await press('Confirm password');
  await waitForElementToBeRemoved(() => screen.queryByText('Confirm password'));
  expect(screen.queryByText(/You will be signed out/)).toBeNull();
});

test('a tablet that has been out of reach for four weeks is told to connect', async () => {
  const server = await startTestServer();
  const { email } = await server.as('crew');
  await signIn(server.url, { email, password: PASSWORD });
  const profile = await loadProfile((await loadRoster()).activeId);
  await saveProfile({ ...profile, reachedAt: Date.now() - 29 * DAY_MS }, 'active');
  launchApp();
  expect(await screen.findByText(/Connect it to the server before that/)).toBeOnTheScreen();
});

test('a pull on the Well List brings crew the latest days on well', async () => {
  const server = await startTestServer();
  const admin = await server.as('admin');
  const well = await admin.save('well', wellFields({ spudDate: '2026-03-01' }));
  await admin.save('dailyCost', makeReport(7, [0, 500], { mud: 100 }, { wellId: well.id }));
  await openApp(server, 'crew');
  await screen.findByText('7');

  await admin.save('dailyCost', makeReport(8, [500, 900], { mud: 100 }, { wellId: well.id }));
  screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  expect(await screen.findByText('8')).toBeOnTheScreen();
  expect(screen.getByText('900')).toBeOnTheScreen();
});

test('a long team is drawn a page at a time, and searched', async () => {
  const server = await startTestServer({ teamSeats: 30 });
  await Promise.all(Array.from({ length: 26 }, (_, index) => server.as('crew', `Hand${index + 10}`)));
  await openApp(server, 'admin', '/team');
  await screen.findByText('Show more (2 left)');
  await type('Find a member', 'hand35');
  expect(await screen.findByText('Hand35')).toBeOnTheScreen();
  expect(screen.queryByText('Hand10')).toBeNull();
});
