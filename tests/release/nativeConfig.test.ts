// Settings that no browser or Jest preset notices, but whose absence breaks the app on a tablet.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ESLint } from 'eslint';

const ROOT = path.join(__dirname, '../..');

function runJson(command, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const program = path.join(ROOT, 'node_modules/.bin', command);
  return JSON.parse(execFileSync(program, [...args, '--json'], { cwd: ROOT, env, encoding: 'utf8' }));
}

// Runs every config plugin, and gives the Info.plist and the manifest that a build would get.
const config = runJson('expo', 'config', '--type', 'introspect');
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const application = manifest.application[0].$;
const permissions = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

test('the app fills a tablet, turns with it and follows its night setting', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test("a release build reaches a plain http server on the rig's network", () => {
  expect(application['android:usesCleartextTraffic']).toBe('true');
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  expect(infoPlist.NSLocalNetworkUsageDescription).toMatch(/server/);
});

test("Android keeps the outbox and the well data out of the user's cloud backup", () => {
  expect(application['android:allowBackup']).toBe('false');
});

test('an alarm may vibrate, notify and sound in the background, and nothing asks for the microphone', () => {
  expect(permissions).toEqual(expect.arrayContaining(['VIBRATE', 'POST_NOTIFICATIONS', 'WAKE_LOCK']));
  expect(infoPlist.UIBackgroundModes).toContain('audio');
  expect(permissions).not.toContain('RECORD_AUDIO');
  expect(infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
});

test.each([
  ['android', 'google-services.json'],
  ['ios', 'GoogleService-Info.plist'],
])('Firebase is linked on %s only when %s is there', (platform, file) => {
  const { dependencies } = runJson('expo-modules-autolinking', 'react-native-config', '--platform', platform);
  const hasFile = existsSync(path.join(ROOT, file));
  expect(dependencies).toHaveProperty('react-native-svg');
  expect('@react-native-firebase/crashlytics' in dependencies).toBe(hasFile);
  expect(config.extra.crashReports[platform]).toBe(hasFile);
});

test.each([
  ['domain/sample.ts', "export const bytes = Buffer.from('a');", 'no-restricted-globals'],
  ['src/services/sample.ts', 'export const id = crypto.randomUUID();', 'no-restricted-globals'],
  ['domain/sample.ts', "export { createHash } from 'node:crypto';", 'no-restricted-imports'],
  ['app/sample.tsx', "export { Alert } from 'react-native';", 'no-restricted-imports'],
  ['src/services/sample.ts', "export { store } from '@/store';", 'import/no-restricted-paths'],
  [
    'src/components/ui/sample.ts',
    "export { useRecord } from '@/hooks/records';",
    'import/no-restricted-paths',
  ],
  ['server/db/sample.ts', "export { startRig } from '../../rig';", 'import/no-restricted-paths'],
])('the linter stops %s from saying %s', async (filePath, code, rule) => {
  const linter = new ESLint({
    cwd: ROOT,
    overrideConfigFile: true,
    overrideConfig: require('../../eslint.config'),
  });
  const [{ messages }] = await linter.lintText(code, { filePath });
  expect(messages.map(({ ruleId }) => ruleId)).toContain(rule);
});
