import {
  closeApp,
  hardware,
  launchApp,
  openApp,
  PASSWORD,
  press,
  startTestServer,
  type,
  wellFields,
} from '../support/app';
import { screen } from '@testing-library/react-native';
import { sharePdf } from '@/services/printing';
import { shareFile } from '@/services/sharing';

test('a member signs in with the server address, and the app then starts without the server', async () => {
  const server = await startTestServer();
  const engineer = await server.as('engineer');
  await engineer.save('well', wellFields());

  launchApp();
  await type('Server address', server.url);
  await type('Email', engineer.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await screen.findByText('Mesa 14-2H');

  await closeApp();
  await server.close();
  launchApp();
  expect(await screen.findByText('Mesa 14-2H')).toBeOnTheScreen();
  expect(await screen.findByText(/Offline/)).toBeOnTheScreen();
});

test.each([
  ['engineer', ['Live', 'Plan', 'Safety', 'Cost']],
  ['crew', ['Live', 'Safety']],
])('Well Home gives the %s role its own tabs', async (role, tabs) => {
  const server = await startTestServer();
  const well = await (await server.as('engineer')).save('well', wellFields());
  await openApp(server, role, `/wells/${well.id}/live`);

  await press('Safety', 'tab');
  await screen.findByRole('tab', { name: 'Safety', selected: true });
  const shown = ['Live', 'Plan', 'Safety', 'Cost'].filter((name) => screen.queryByRole('tab', { name }));
  expect(shown).toEqual(tabs);
});

test('leaving a half-filled form asks first, and staying keeps the text', async () => {
  await openApp(await startTestServer(), 'engineer');
  await press('Add well');
  await type('Name', 'Coyote 7-1');

  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Coyote 7-1')).toBeOnTheScreen();

  await press('Back');
  await press('Discard');
  expect(await screen.findByText('No wells yet — create your first well.')).toBeOnTheScreen();
});

test('the choice of night outlives a restart', async () => {
  await openApp(await startTestServer(), 'crew', '/settings');
  await press('Night', 'radio');

  await closeApp();
  launchApp('/settings');
  expect(await screen.findByRole('radio', { name: 'Night' })).toBeChecked();
});

test("a well's name cannot move a shared file out of the cache folder", async () => {
  await shareFile({ name: '../../Mesa 14/2H: costs.csv', mimeType: 'text/csv', content: 'a,b' });
  await sharePdf({ name: '../meeting.pdf', html: '<p>Signed</p>' });

  expect([...hardware.files.keys()]).toEqual([
    'file:///cache/Mesa 14-2H- costs.csv',
    'file:///cache/meeting.pdf',
  ]);
  expect(hardware.shared.map(({ content }) => content)).toEqual(['a,b', '<p>Signed</p>']);
});
