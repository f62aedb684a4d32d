// Tests have no development server for expo-sqlite to announce its databases to.
export async function registerDatabaseForDevToolsAsync() {}
export async function unregisterDatabaseForDevToolsAsync() {}
