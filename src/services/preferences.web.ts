const PREFIX = 'drillops.preference.';

export function readPreference(key: string): string | null {
  return localStorage.getItem(PREFIX + key);
}

export function writePreference(key: string, value: string): void {
  localStorage.setItem(PREFIX + key, value);
}
