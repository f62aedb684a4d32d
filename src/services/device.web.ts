export function getOwnServerUrl(): string | null {
  return location.origin;
}

export function getDeviceName(): string {
  return navigator.platform ? `Browser on ${navigator.platform}` : 'Browser';
}
