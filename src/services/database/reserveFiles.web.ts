import { SECOND_MS } from '@domain/dates';

const FOLDER = 'expo-sqlite';
/** One for each member who signs in on this browser, and one for the journal of whoever is writing. */
const POOL_FILES = 40;
/** A page that was closed or reloaded keeps its files until its worker has ended. */
const RELEASE_WAIT_MS = 6 * SECOND_MS;
const PROBE_INTERVAL_MS = 100;

let isReserved = false;

/**
 * In a browser expo-sqlite keeps databases in a pool of six files that it never grows, so a sixth member
 * could not sign in. When it starts, it takes every empty file in its folder into that pool. If another page
 * holds them just then it fails for good, so it is not started until they are free.
 */
export async function reserveFiles(): Promise<void> {
  if (isReserved) return;
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  const names = Array.from({ length: POOL_FILES }, (_, index) => nameFile(index));
  await Promise.all(names.map((name) => folder.getFileHandle(name, { create: true })));
  await waitUntilFree(nameFile(0));
  isReserved = true;
}

function nameFile(index: number): string {
  return `pool-${index}`;
}

async function waitUntilFree(name: string): Promise<void> {
  const probe = new Worker(new URL('./lockProbe.worker', window.location.href));
  const isHeld = (): Promise<boolean> =>
    new Promise((resolve, reject) => {
      probe.onmessage = ({ data }: MessageEvent<boolean>) => resolve(data);
      probe.onerror = () => reject(new Error('Part of the app did not load. Check the connection.'));
      probe.postMessage([FOLDER, name]);
    });

  try {
    const deadline = performance.now() + RELEASE_WAIT_MS;
    while (await isHeld()) {
      if (performance.now() > deadline)
        throw new Error(
          'drillops is open in another tab of this browser. Use that tab, or close it and retry.',
        );
      await new Promise((resolve) => setTimeout(resolve, PROBE_INTERVAL_MS));
    }
  } finally {
    probe.terminate();
  }
}
