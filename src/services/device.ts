import Constants from 'expo-constants';

/** The server that served this app. An installed app has none, and asks for the address. */
export function getOwnServerUrl(): string | null {
  return null;
}

/** How this device is listed among a member's signed-in devices. */
export function getDeviceName(): string {
  return Constants.deviceName ?? 'Tablet';
}
