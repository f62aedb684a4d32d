/** Crashlytics has no browser version. */
export async function startCrashReports(): Promise<void> {}

export async function reportCaughtError(): Promise<void> {}
