// The app's real routes, under Jest's iOS and Android presets, against the real server on loopback.
import { getMockContext } from 'expo-router/testing-library';
import { cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { restoreSession, signIn } from '@/services/auth';
import { store } from '@/store';
import { sessionChanged } from '@/store/session';
import { resetHardware } from './device/hardware';
import { startNewDeviceStorage } from './sqlite';

export { hardware } from './device/hardware';

/** Loads server or rig code, by its path from the project's root, as plain Node would. */
export function loadInNode(path) {
  return requireInNode(`./${path}`);
}

const serverSupport = loadInNode('tests/support/server.ts');
export const { PASSWORD, wellFields } = serverSupport;

configure({ asyncUtilTimeout: 20_000 });

// Compiling the routes can take minutes on a cold cache. Done here, it counts against no test's time limit.
const routes = getMockContext('./app');
routes.keys().forEach((route) => routes(route));

const servers = [];

/** The server of tests/support/server.ts, closed after the test. */
export async function startTestServer(options) {
  const server = await serverSupport.startTestServer(options);
  servers.push(server);
  return server;
}

/** Starts the app with whatever the tablet has stored. */
export function launchApp(url = '/') {
  // A real start has a new store. Here the last launch's session would show for a frame, and lose the route.
  store.dispatch(sessionChanged({ status: 'opening' }));
  render(<ExpoRoot context={routes} location={url} />);
  // Updates come from sockets and SQLite at moments that no test controls, so they cannot be put in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function closeApp() {
  await cleanupAsync();
}

/** Starts the app at a route, signed in as a role. Returns that member's HTTP client. */
export async function openApp(server, role, url = '/') {
  const member = await server.as(role);
  await signIn(server.url, { email: member.email, password: PASSWORD });
  launchApp(url);
  return member;
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

afterEach(async () => {
  await closeApp();
  resetHardware();
  // With the keychain empty, this signs out and closes the database.
  await restoreSession();
  startNewDeviceStorage();
  for (const server of servers.splice(0)) await server.close();
});
