import { launchApp, openApp, PASSWORD, press, startTestServer, type, wellFields } from '../support/app';
import { screen } from '@testing-library/react-native';
import { buildLink } from '@domain/protocol/auth';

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
  expect(await screen.findByText(/The Crew role is not allowed this/)).toBeOnTheScreen();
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
