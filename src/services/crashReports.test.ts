import { Platform } from 'react-native';
import { reportCaughtError, startCrashReports } from './crashReports';

// Crashlytics needs a device. Like the real module, this stand-in installs a handler that sends what it is given.
const mockFirebase = { builtFor: {}, sent: [] };
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: { crashReports: mockFirebase.builtFor } };
  },
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => globalThis.ErrorUtils.setGlobalHandler((error) => mockFirebase.sent.push(error)),
  recordError: (_crashlytics, error) => mockFirebase.sent.push(error),
}));

let handler;
beforeEach(() => {
  handler = null;
  const ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
  Object.assign(globalThis, { ErrorUtils, __DEV__: false });
});

test("stays off without this platform's service file", async () => {
  await startCrashReports();
  await reportCaughtError(new Error('Caught'));
  expect(handler).toBeNull();
  expect(mockFirebase.sent).toEqual([]);
});

test("reports an error's type and place, and nothing that it quotes", async () => {
  mockFirebase.builtFor = { [Platform.OS]: true };
  await startCrashReports();
  handler(Object.assign(new TypeError('Bad row\n    at secret well'), { token: 'secret token' }), true);
  handler('a secret string', true);
  await reportCaughtError(new RangeError('A secret render'));

  const [report, , caught] = mockFirebase.sent;
  expect(caught.name).toBe('RangeError');
  expect(report.name).toBe('TypeError');
  expect(report.stack).toContain('crashReports.test.ts');
  expect(
    mockFirebase.sent.map((error) => [error.message, error.stack, JSON.stringify(error)]).join(),
  ).not.toContain('secret');
});
