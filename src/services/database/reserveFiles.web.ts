/** One for each member who signs in on this browser, and one for the journal of whoever is writing. */
const POOL_FILES = 40;

let reserved: Promise<void> | null = null;

/**
 * In a browser expo-sqlite keeps databases in a pool of six files that it never grows, so a sixth member
 * could not sign in. When it starts, it takes every empty file in its folder into that pool.
 */
export function reserveFiles(): Promise<void> {
  return (reserved ??= (async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
    const names = Array.from({ length: POOL_FILES }, (_, index) => `pool-${index}`);
    await Promise.all(names.map((name) => folder.getFileHandle(name, { create: true })));
  })());
}
