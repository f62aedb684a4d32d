import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import alarmSound from '../../../assets/alarm.wav';

const VIBRATION_INTERVAL_MS = 1000;
const CHANNEL_ID = 'critical';

/** Sounds and vibrates until the returned function is called. Many tablets cannot vibrate, so silent mode is overruled. */
export function soundAlarm(): () => void {
  const player = createAudioPlayer(alarmSound);
  let isStopped = false;
  const play = (): void => void (isStopped || player.play());
  player.loop = true;
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  }).then(play, play);

  // A tablet with no motor refuses, and has the sound.
  const vibrate = (): void => void notificationAsync(NotificationFeedbackType.Error).catch(() => {});
  const timer = setInterval(vibrate, VIBRATION_INTERVAL_MS);
  vibrate();

  return () => {
    isStopped = true;
    clearInterval(timer);
    player.pause();
    player.remove();
  };
}

/** Asks once for leave to notify, and says whether it has been given. */
export async function allowNotifications(): Promise<boolean> {
  if (Platform.OS === 'android') {
    const channel = { name: 'Critical alerts', importance: Notifications.AndroidImportance.MAX };
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** In front, the banner does this job. */
export async function notifyInBackground(title: string, body: string): Promise<void> {
  if (AppState.currentState === 'active') return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}
