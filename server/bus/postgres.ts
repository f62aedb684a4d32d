import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import type { Logger } from 'pino';
import type { Bus, BusEvents, Topic } from './events';
import { createLocalBus } from './local';

const CHANNEL = 'drillops';
/** NOTIFY takes under 8,000 bytes, and a piece is ASCII. */
const PIECE_CHARS = 7800;
const RECONNECT_MS = 1000;
const TIMEOUT_MS = 5000;

type Envelope = [Topic, BusEvents[Topic]];

/**
 * Joins the nodes that share one database, over LISTEN/NOTIFY. Events of one tick go out together, cut into
 * pieces that arrive in order because they share a transaction. Nothing is queued while the link is down.
 */
export async function createPostgresBus(connectionString: string, log: Logger): Promise<Bus> {
  const local = createLocalBus(log);
  const sender = randomUUID();
  let client: Client | null = null;
  let outgoing: Envelope[] = [];
  let incoming = '';
  let retry: NodeJS.Timeout | undefined;
  let isFlushing = false;
  let isClosed = false;

  function receive(payload: string): void {
    if (payload.startsWith(sender)) return;
    incoming += payload.slice(sender.length + 1);
    if (payload[sender.length] === '+') return;
    const envelopes = JSON.parse(Buffer.from(incoming, 'base64').toString()) as Envelope[];
    incoming = '';
    for (const [topic, event] of envelopes) local.publish(topic, event);
  }

  async function flush(): Promise<void> {
    await new Promise(setImmediate);
    while (outgoing.length > 0) await sendOutgoing();
    isFlushing = false;
  }

  async function sendOutgoing(): Promise<void> {
    const text = Buffer.from(JSON.stringify(outgoing)).toString('base64');
    outgoing = [];
    const pieces: string[] = [];
    for (let end = PIECE_CHARS; end - PIECE_CHARS < text.length; end += PIECE_CHARS) {
      // PostgreSQL drops repeated payloads within a transaction, so each piece ends with its offset.
      pieces.push(`${sender}${end < text.length ? '+' : '.'}${text.slice(end - PIECE_CHARS, end)} ${end}`);
    }
    await query('select pg_notify($1, piece) from unnest($2::text[]) as piece', [CHANNEL, pieces]);
  }

  async function query(text: string, values: unknown[] = []): Promise<void> {
    const link = client;
    await link?.query(text, values).catch((error: unknown) => drop(link, error));
  }

  async function connect(): Promise<void> {
    const link = new Client({
      connectionString,
      keepAlive: true,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    link.on('error', (error) => drop(link, error));
    link.on('notification', ({ payload = '' }) => receive(payload.slice(0, payload.lastIndexOf(' '))));
    incoming = '';
    await link.connect();
    await link.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    if (isClosed) await link.end();
    else client = link;
  }

  function drop(link: Client, err: unknown): void {
    if (client !== link) return;
    client = null;
    log.warn({ err }, 'Lost the link to the other nodes');
    void link.end();
    reconnectLater();
  }

  function reconnectLater(): void {
    if (isClosed) return;
    retry = setTimeout(
      () => connect().then(() => local.publish('resumed', null), reconnectLater),
      RECONNECT_MS,
    );
  }

  await connect();
  // A node that only listens would never notice a link that has fallen silent.
  const probe = setInterval(() => isFlushing || query('select 1'), TIMEOUT_MS);
  return {
    subscribe: local.subscribe,
    publish(topic, event) {
      outgoing.push([topic, event]);
      if (!isFlushing) void flush();
      isFlushing = true;
      local.publish(topic, event);
    },
    async close() {
      isClosed = true;
      clearInterval(probe);
      clearTimeout(retry);
      await local.close();
      await client?.end();
    },
  };
}
