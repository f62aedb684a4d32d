import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { redactError } from './redactError';

/** Null in a build made without this platform's Google service file, where the native module is not linked. */
async function loadCrashlytics(): Promise<typeof import('@react-native-firebase/crashlytics') | null> {
  const isLinked = Constants.expoConfig?.extra?.crashReports?.[Platform.OS];
  return isLinked ? import('@react-native-firebase/crashlytics') : null;
}

export async function startCrashReports(): Promise<void> {
  const firebase = await loadCrashlytics();
  if (!firebase) return;
  firebase.getCrashlytics();

  // That installed a handler which sends each error as it is. This one goes in front of it.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => report(__DEV__ ? error : redactError(error), isFatal));
}

/** For an error that a boundary caught, which the global handler never sees. */
export async function reportCaughtError(error: unknown): Promise<void> {
  const firebase = await loadCrashlytics();
  firebase?.recordError(firebase.getCrashlytics(), redactError(error));
}
