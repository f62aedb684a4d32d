import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { redactError } from './redactError';

/** Starts Crashlytics in a build that was made with this platform's Google service file. */
export async function startCrashReports(): Promise<void> {
  // Without the file the native module is not linked, and importing it would throw.
  if (!Constants.expoConfig?.extra?.crashReports?.[Platform.OS]) return;
  const { getCrashlytics } = await import('@react-native-firebase/crashlytics');
  getCrashlytics();

  // That installed a handler which sends each error as it is. This one goes in front of it.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => report(__DEV__ ? error : redactError(error), isFatal));
}
