import { startWitsmlStore } from '../../rig/store';
import { pageReadings } from '../../server/db/readings';
import { wellFields } from './server';

export async function listStored(db, wellId) {
  const rows = [];
  for await (const page of pageReadings(db, wellId, { from: 0, to: 2 ** 50 })) rows.push(...page);
  return rows;
}

/** Collects what a server publishes about one well's feed. */
export function listenToFeed(server, wellId, heard = { live: [], history: [], order: [], errors: [] }) {
  server.ctx.bus.subscribe('readings', (event) => {
    if (event.wellId !== wellId) return;
    heard[event.isHistory ? 'history' : 'live'].push(...event.readings);
    heard.order.push(event.isHistory ? 'history' : 'live');
  });
  server.ctx.bus.subscribe(
    'feedSource',
    (event) => event.wellId === wellId && heard.errors.push(event.error),
  );
  return heard;
}

/** A well and a store of its own, which `connect` joins over HTTP as an engineer would. */
export async function addWellWithStore(server, storeOptions = {}) {
  const engineer = await server.as('engineer');
  const { id: wellId } = await engineer.save('well', wellFields());
  const store = await startWitsmlStore(storeOptions);
  const path = `/api/wells/${wellId}/feed`;
  async function connect(changes = {}) {
    const { status, data } = await engineer.http.put(path, { ...store.feed, pollSeconds: 1, ...changes });
    if (status !== 200) throw new Error(`Saving the feed answered ${status}: ${data.message}`);
  }
  return { engineer, wellId, store, path, connect, heard: listenToFeed(server, wellId) };
}
