import { hardware, loadInNode, openApp, press, startTestServer, wellFields } from '../support/app';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { scheduleNotificationAsync } from 'expo-notifications';
import { AppState } from 'react-native';
import { advanceAlert, openAlert } from '@domain/alerts/record';

const { writeRecords } = loadInNode('server/services/records.ts');
const isPlaying = () => hardware.players.some((player) => player.playing);

function describeEvent(type, severity, message, rule = 'loss') {
  return { type, severity, message, rule, time: Date.now(), volumeBbl: -1 };
}

async function openWithWell(role) {
  const server = await startTestServer();
  const well = await (await server.as('engineer')).save('well', wellFields());
  const member = await openApp(server, role);
  await screen.findByText(well.name);
  const store = (alert) => writeRecords(server.ctx, server.orgId, (batch) => batch.put('alert', alert));
  return { well, member, store };
}

test('a critical alert sounds in silent mode, vibrates and notifies, until it is acknowledged', async () => {
  const { well, member, store } = await openWithWell('mpdOperator');
  AppState.currentState = 'background';
  await store(openAlert(well.id, describeEvent('raised', 'critical', '1.0 bbl lost.')));

  await screen.findByTestId('alert-banner');
  await waitFor(() => expect(isPlaying()).toBe(true));
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(notificationAsync).toHaveBeenCalled();
  expect(scheduleNotificationAsync.mock.lastCall[0].content).toMatchObject({
    title: 'Mesa 14-2H: Possible losses',
    body: '1.0 bbl lost.',
  });

  await press('Acknowledge');
  await waitFor(() => expect(screen.queryByTestId('alert-banner')).toBeNull());
  expect(isPlaying()).toBe(false);
  await waitFor(async () => expect(await member.pull('alert')).toMatchObject([{ ackBy: member.memberId }]));
});

test('a mute leaves the banner, and covers only that sounding', async () => {
  const { well, store } = await openWithWell('crew');
  const alert = openAlert(well.id, describeEvent('raised', 'critical', '1.0 bbl lost.'));
  await store(alert);
  await press('Mute the sound');
  await waitFor(() => expect(isPlaying()).toBe(false));
  expect(screen.getByTestId('alert-banner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();

  await store(advanceAlert(alert, describeEvent('renewed', 'critical', '4.0 bbl lost.')));
  await screen.findByText('4.0 bbl lost.');
  await waitFor(() => expect(isPlaying()).toBe(true));
});

test("one tap acknowledges both of a kick's alerts, and a second tap does not cover the next", async () => {
  const { well, member, store } = await openWithWell('mpdOperator');
  for (const rule of ['influx', 'flowGain', 'highBackPressure'])
    await store(openAlert(well.id, describeEvent('raised', 'critical', `About ${rule}.`, rule)));
  await screen.findByText(/Possible influx \+ Flow out above flow in · 1 more to acknowledge/);

  await press('Acknowledge both');
  await screen.findByText('About highBackPressure.', {}, { interval: 1 });
  fireEvent.press(within(screen.getByTestId('alert-banner')).getByRole('button', { name: 'Acknowledge' }));

  await screen.findByRole('button', { name: 'Acknowledge', disabled: false });
  const listAcknowledged = async () =>
    (await member.pull('alert')).flatMap(({ rule, ackAt }) => (ackAt === null ? [] : rule)).sort();
  await waitFor(async () => expect(await listAcknowledged()).toEqual(['flowGain', 'influx']));
  expect(isPlaying()).toBe(true);
});

test("a card's button pauses when acknowledging another moves it", async () => {
  const { well, store } = await openWithWell('mpdOperator');
  for (const rule of ['influx', 'highBackPressure'])
    await store(openAlert(well.id, describeEvent('raised', 'critical', `About ${rule}.`, rule)));
  fireEvent.press(screen.getByText(well.name));
  const list = within(await screen.findByTestId('alert-list'));
  const listButtons = (disabled) => list.queryAllByRole('button', { name: 'Acknowledge', disabled });
  await waitFor(() => expect(listButtons(false)).toHaveLength(2));

  fireEvent.press(listButtons(false)[0]);
  await list.findByText(/^Acknowledged/, {}, { interval: 1 });
  expect(listButtons(false)).toEqual([]);
  await waitFor(() => expect(listButtons(false)).toHaveLength(1));
});
