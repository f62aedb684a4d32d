import { hardware, loadInNode, openApp, press, type } from '../support/app';
import { screen, waitFor } from '@testing-library/react-native';

const { startChokeScene } = loadInNode('tests/support/choke.ts');

let scene;
let feeder;
afterEach(async () => {
  clearInterval(feeder);
  await scene.close();
});

test('an operator keys in a large change, confirms it twice, sees the ack and exports the log', async () => {
  scene = await startChokeScene();
  feeder = setInterval(scene.feed, 1_000);
  const dayShift = { url: scene.team.url, as: () => scene.day };
  await openApp(dayShift, 'mpdOperator', `/wells/${scene.wellId}/live`);

  await press('Raise by 25 psi');
  await screen.findByText('Review 320 → 345 psi');
  await type('New setpoint', '555');
  await press('Review 320 → 555 psi');
  await press('Confirm 555 psi');
  await screen.findByText(/change of 235 psi/);
  expect(scene.plc.listWrites()).toEqual([]);

  await press('Yes, send 555 psi');
  await screen.findByText('Acked');
  expect(scene.plc.listWrites()).toMatchObject([{ setpointPsi: 555 }]);

  await press('Command log');
  await press('Export CSV');
  await waitFor(() => expect(JSON.stringify(hardware.shared)).toContain('320,555,reviewed largeChange'));
});
