import { hardware, openApp, press, startTestServer, type, wellFields } from '../support/app';
import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';
import { paintCapture, scribble } from '../support/safety';

test("a blank capture is refused and keeps the ink; the next, at the tablet's density, is stored small", async () => {
  const server = await startTestServer();
  const admin = await server.as('admin');
  const well = await admin.save('well', wellFields());
  await openApp(server, 'hse', `/wells/${well.id}/safety/new`);
  await type('Topic', 'Pre-tour');
  await press('Continue to signing');
  await type('Name', 'Driller');
  await press('Add to the list');
  await screen.findByText('Driller, please sign');

  const touches = scribble(1, 30).map(([x, y], index) => ({
    x,
    y,
    state: index === 0 ? State.BEGAN : State.ACTIVE,
  }));
  act(() => fireGestureHandler(getByGestureTestId('signature-pad'), touches));
  captureRef.mockResolvedValueOnce(paintCapture([]));
  await press('Confirm signature');
  await screen.findByText(/came out blank/);

  captureRef.mockResolvedValueOnce(paintCapture([scribble(1)], { density: 2 }));
  await press('Confirm signature');
  await screen.findByText('1 of 1 signed');
  await press('Sign-in sheet (PDF)');
  await waitFor(() => expect(hardware.shared).toHaveLength(1));
  await waitFor(async () => expect(await admin.pull('signature')).toHaveLength(1));
  expect(JSON.stringify(await admin.pull('signatureImage')).length).toBeLessThan(20_000);
});
