import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { PAGE_CSS, PAGE_HTML, PAGE_SCRIPT } from './page';

const HOST = '127.0.0.1';
const MAX_BODY_BYTES = 1_000;
const ACTION_PATH = /^\/actions\/([\w-]+)$/;

export interface RigAction {
  /** Its address: POST /actions/<id>. Letters, digits and hyphens. */
  id: string;
  group: string;
  label: string;
  /** Gives the action a box for a pressure, whose text `run` receives. */
  inputLabel?: string;
  /** Makes the action a switch. */
  isOn?: () => boolean;
  /** What it returns or throws is shown on the page. */
  run: (input: string) => string | void | Promise<string | void>;
}

export interface Gauge {
  label: string;
  value: string;
}

export interface ControlPanel {
  actions: RigAction[];
  readGauges: () => Gauge[];
}

interface Reply {
  status: number;
  body: string;
  type?: string;
}

const FILES = new Map([
  ['/', { type: 'text/html', body: PAGE_HTML }],
  ['/page.css', { type: 'text/css', body: PAGE_CSS }],
  ['/page.js', { type: 'text/javascript', body: PAGE_SCRIPT }],
]);

/** The Host check keeps out a site whose name has been pointed at loopback; the Origin check, any other. */
function isOwnPage({ headers: { host, origin }, socket }: IncomingMessage): boolean {
  const isLoopback = host === `${HOST}:${socket.localPort}` || host === `localhost:${socket.localPort}`;
  return isLoopback && (origin === undefined || origin === `http://${host}`);
}

function describePanel({ actions, readGauges }: ControlPanel): string {
  return JSON.stringify({
    gauges: readGauges(),
    actions: actions.map(({ id, group, label, inputLabel, isOn }) => ({
      id,
      group,
      label,
      inputLabel,
      isOn: isOn?.() ?? null,
    })),
  });
}

async function runAction(action: RigAction, request: IncomingMessage): Promise<Reply> {
  if (request.headers['transfer-encoding'] || Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    return { status: 413, body: `Send at most ${MAX_BODY_BYTES} bytes, with a Content-Length.` };
  }
  try {
    const said = await action.run(await text(request));
    const state = action.isOn?.() ? 'on' : 'off';
    return { status: 200, body: said ?? `${action.label}: ${action.isOn ? state : 'done'}.` };
  } catch (error) {
    return { status: 400, body: (error as Error).message };
  }
}

async function answer(panel: ControlPanel, request: IncomingMessage): Promise<Reply> {
  if (!isOwnPage(request)) return { status: 403, body: 'The rig takes requests only from its own page.' };
  const path = request.url ?? '';
  if (request.method === 'GET') {
    if (path === '/state') return { status: 200, type: 'application/json', body: describePanel(panel) };
    const file = FILES.get(path);
    if (file) return { status: 200, ...file };
  }
  const action = panel.actions.find(({ id }) => id === ACTION_PATH.exec(path)?.[1]);
  if (request.method === 'POST' && action) return runAction(action, request);
  return { status: 404, body: 'No such page or action. GET /state lists the actions.' };
}

export async function startControlPage(
  panel: ControlPanel,
  port: number,
): Promise<{ url: string; close(): Promise<void> }> {
  const server = createServer(async (request, response) => {
    const { status, body, type = 'text/plain' } = await answer(panel, request);
    response.writeHead(status, {
      'content-type': `${type}; charset=utf-8`,
      'content-security-policy': "default-src 'self'; img-src data:; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    response.end(body);
  });
  await once(server.listen(port, HOST), 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
