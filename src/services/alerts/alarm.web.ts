import alarmSound from '../../../assets/alarm.wav';

const REPEAT_MS = 1000;
const VIBRATION_MS = 400;

/** A browser refuses sound until the page has been touched, so it is tried again every second. */
export function soundAlarm(): () => void {
  const audio = new Audio(String(alarmSound));
  audio.loop = true;

  function insist(): void {
    audio.play().catch(() => {});
    if ('vibrate' in navigator) navigator.vibrate(VIBRATION_MS);
  }
  const timer = setInterval(insist, REPEAT_MS);
  insist();

  return () => {
    clearInterval(timer);
    audio.pause();
  };
}

export async function allowNotifications(): Promise<boolean> {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}

export async function notifyInBackground(title: string, body: string): Promise<void> {
  if (!document.hidden || !('Notification' in window) || Notification.permission !== 'granted') return;
  await (await navigator.serviceWorker.ready).showNotification(title, { body, requireInteraction: true });
}
