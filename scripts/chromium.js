const { existsSync } = require('node:fs');
const path = require('node:path');

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser that CHROMIUM_PATH names, or else the first on PATH. */
function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = PROGRAMS.flatMap((program) => folders.map((folder) => path.join(folder, program)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!found)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chrome or Chromium.');
  return found;
}

module.exports = { findChromium };
