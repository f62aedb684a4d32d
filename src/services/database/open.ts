import { openDatabaseAsync } from 'expo-sqlite';
import { migrate, PRAGMAS } from './migrations';
import { queueStatements, type LocalDatabase } from './queue';
import { reserveFiles } from './reserveFiles';

export async function openLocalDatabase(name: string): Promise<LocalDatabase> {
  await reserveFiles();
  const connection = await openDatabaseAsync(`${name}.db`);
  try {
    await connection.execAsync(PRAGMAS);
    await migrate(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return queueStatements(connection);
}
