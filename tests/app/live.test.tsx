import { hardware, loadInNode, openApp, press, startTestServer, type } from '../support/app';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const { addWellWithStore } = loadInNode('tests/support/feed.ts');
const ROW = { depthFt: 8_400, tvdFt: 8_000, sppPsi: 2_900, sbpPsi: 150, flowInGpm: 500, flowOutGpm: 503 };

let store;
afterEach(() => store.close());

async function openLive(role) {
  const server = await startTestServer();
  const well = await addWellWithStore(server);
  store = well.store;
  for (let agoMs = 600_000; agoMs >= 0; agoMs -= 5_000) store.append({ time: Date.now() - agoMs, ...ROW });
  await well.connect();
  await openApp(server, role, `/wells/${well.wellId}/live`);
  await findOn('tile-sbp', '150 psi');
}

async function findOn(testId, text) {
  return within(await screen.findByTestId(testId)).findByText(text);
}

test('a WITSML row reaches the tiles and the chart, which pinches, pans and exports', async () => {
  await openLive('crew');
  fireEvent(screen.getByTestId('live-chart'), 'layout', {
    nativeEvent: { layout: { width: 752, height: 450 } },
  });
  store.append({ time: Date.now(), ...ROW, sppPsi: 3_150.5 });
  await findOn('tile-spp', '3,151 psi');
  await findOn('tile-flow', '+3 gpm');
  await findOn('track-sppPsi', 'low 2,900.0 · high 3,150.5');

  fireGestureHandler(getByGestureTestId('chart-pinch'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, scale: 1 },
    { scale: 9 },
  ]);
  await screen.findByRole('radio', { name: '10 min', checked: true });
  await press('Earlier');
  await findOn('track-sppPsi', 'low 2,900.0 · high 2,900.0');
  await press('Back to live');

  await press('Export readings');
  await press('Share CSV');
  await waitFor(() => expect(hardware.shared).toHaveLength(1));
  expect(hardware.shared[0].content).toContain('3150.5');
});

test('bottomhole pressure is a dash until the inputs that the feed lacks are typed', async () => {
  await openLive('mpdOperator');
  await findOn('tile-bhp', '—');
  await press('Enter inputs');
  await type('Mud weight', '100');
  await type('Annular friction', '400');
  await type('At pump rate', '500');
  await press('Save inputs');
  await screen.findByText('Mud weight can be at most 25.');
  await type('Mud weight', '10');
  await press('Save inputs');

  store.append({ time: Date.now(), ...ROW });
  await findOn('tile-bhp', '4,710 psi');
  expect(await findOn('pressure-window', '8,000 ft, from the feed')).toBeOnTheScreen();
});
