/** Only a browser can ask before the app is closed; see the web twin. */
export function useUnloadWarning(_active: boolean): void {}
