import Storage from 'expo-sqlite/kv-store';

// Small settings of this device, whoever is signed in. Reads are synchronous, so the first frame has them.

export function readPreference(key: string): string | null {
  return Storage.getItemSync(key);
}

export function writePreference(key: string, value: string): void {
  Storage.setItemSync(key, value);
}
