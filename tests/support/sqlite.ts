import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// The tablet's storage: a folder of real SQLite files. It hangs on the global object so that it
// outlives jest.resetModules(), as a tablet's files outlive a restart of the app.
const storage = (globalThis.deviceStorage ??= createStorage());

function createStorage() {
  const state = { root: null, generation: 0, connections: new Set() };
  afterAll(() => {
    for (const connection of state.connections) connection.close();
    if (state.root) rmSync(state.root, { recursive: true, force: true });
  });
  return state;
}

/** Where the database of that name is, or will be. A file copied there is what the app then opens. */
export function locateDeviceDatabase(name) {
  storage.root ??= mkdtempSync(path.join(tmpdir(), 'drillops-device-'));
  return path.join(storage.root, `${storage.generation}-${path.basename(name)}`);
}

/** From now on every name opens an empty database, as on another tablet. Those already open go on working. */
export function startNewDeviceStorage() {
  storage.generation += 1;
}

export function closeAfterTests(connection) {
  storage.connections.add(connection);
}
