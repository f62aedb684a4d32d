import { hardware, openApp, press, startTestServer, type } from '../support/app';
import { screen, waitFor } from '@testing-library/react-native';
import { makeWell } from '../support/costs';

test('a report is entered, totalled, and reaches the share sheet as a .csv file', async () => {
  const server = await startTestServer();
  const well = await (await server.as('engineer')).save('well', makeWell());
  await openApp(server, 'costController', `/wells/${well.id}/cost?tab=input`);

  await type('Depth in', '1,000');
  await type('Depth out', '1,500');
  await type('Rig rate', '40,000');
  await type('Mud', '10,000');
  await press('Save report');
  await screen.findByText('1 day');
  await press('Overview', 'tab');
  expect(await screen.findByTestId('cumulative-cost')).toHaveTextContent('$50,000');

  await press('Report', 'tab');
  await press('Preview');
  await press('Share');
  await waitFor(() => expect(hardware.shared).toHaveLength(1));
  expect(hardware.shared[0]).toEqual({
    name: expect.stringMatching(/^Test 1-H cost report .*\.csv$/),
    mimeType: 'text/csv',
    content: expect.stringContaining('Cost per foot,100,'),
  });
});

test('crew see a well without its money', async () => {
  const server = await startTestServer();
  await (await server.as('engineer')).save('well', makeWell());
  await openApp(server, 'crew');
  expect(await screen.findByTestId('well-card')).not.toHaveTextContent(/AFE/);
  expect(screen.queryByRole('button', { name: 'Add well' })).toBeNull();
});
