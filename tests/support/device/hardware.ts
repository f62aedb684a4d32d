// What the app has asked of the tablet's hardware, for tests to read. The stand-ins in setup.ts fill it in.
export const hardware = {
  /** The keychain. */
  secrets: new Map(),
  /** The cache folder: each file's content by its address. */
  files: new Map(),
  /** What the share sheet was opened with: `{ name, mimeType, content }`. */
  shared: [],
  /** Every audio player made: `{ playing, loop, volume }`. */
  players: [],
};

export function resetHardware() {
  hardware.secrets.clear();
  hardware.files.clear();
  hardware.shared.length = 0;
}
