import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createApi } from '@/services/api';
import { openLocalDatabase } from '@/services/database/open';
import { listNotApplied, listWaiting } from '@/services/records/outbox';
import { createRecordStore } from '@/services/records/store';
import { listSyncLogs } from '@/services/sync/history';
import { createSync } from '@/services/sync/runner';
import { signIn } from './server';

/**
 * The rig's link to the server, as a real HTTP relay. `link.fault({path, body})` may return (or resolve to)
 * 'down', 'loseReply', 'repeat', or `{status, text}` to answer in the server's place.
 */
export async function startLink(target) {
  const link = { target, fault: () => undefined, url: '', close };
  const relay = createServer(async (request, response) => {
    try {
      const body = await buffer(request);
      const fault = await link.fault({ path: request.url, body: body.toString() });
      if (fault === 'down') throw new Error(fault);
      if (fault?.status) return void response.writeHead(fault.status).end(fault.text);

      const { authorization = '' } = request.headers;
      const headers = { authorization, ...(body.length > 0 && { 'content-type': 'application/json' }) };
      const forward = () =>
        fetch(link.target + request.url, {
          method: request.method,
          headers,
          body: body.length > 0 ? body : null,
        });
      if (fault === 'repeat') await (await forward()).text();
      const reply = await forward();
      const text = await reply.text();
      if (fault === 'loseReply') throw new Error(fault);
      response.writeHead(reply.status, { 'content-type': 'application/json' }).end(text);
    } catch {
      response.destroy();
    }
  });
  // The tablet shares this thread, so after a long write it would reuse a connection just as that times out.
  relay.keepAliveTimeout = 0;
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  link.url = `http://127.0.0.1:${relay.address().port}`;

  function close() {
    relay.closeAllConnections();
    relay.close();
  }
  return link;
}

/** The app's own store and sync on a database file of their own, signed in as a member from `server.as(role)`. */
export async function openTablet(serverUrl, member, { now = Date.now, name = randomUUID() } = {}) {
  const link = await startLink(serverUrl);
  const tablet = {
    link,
    actor: member.actor,
    notApplied: () => listNotApplied(tablet.database),
    waiting: () => listWaiting(tablet.database),
    history: () => listSyncLogs(tablet.database),
    async signIn() {
      const { tokens } = await signIn(link.target, member.email);
      tablet.api = createApi({ baseUrl: link.url, tokens });
      await tablet.restart();
    },
    /** Closes the app and opens it again. */
    async restart() {
      await tablet.sync?.stop();
      await tablet.database?.close();
      tablet.database = await openLocalDatabase(name);
      const options = { database: tablet.database, actor: tablet.actor, createId: randomUUID, now };
      tablet.records = createRecordStore(options);
      tablet.sync = await createSync({ ...options, records: tablet.records, api: tablet.api });
    },
    async close() {
      await tablet.sync.stop();
      await tablet.database.close();
      link.close();
    },
  };
  await tablet.signIn();
  await tablet.sync.request();
  return tablet;
}
