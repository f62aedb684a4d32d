import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';

export interface Sql {
  all<Row>(sql: string, ...params: SQLiteBindValue[]): Promise<Row[]>;
  run(sql: string, ...params: SQLiteBindValue[]): Promise<void>;
}

/** One member's database. Inside a transaction use its `Sql`: the outer one would wait for it for ever. */
export interface LocalDatabase extends Sql {
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** expo-sqlite lets other statements slip into an open transaction, so everything takes its turn here. */
export function queueStatements(connection: SQLiteDatabase): LocalDatabase {
  let last: Promise<unknown> = Promise.resolve();

  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = last.then(work, work);
    last = turn;
    return turn;
  }

  const direct: Sql = {
    all: (sql, ...params) => connection.getAllAsync(sql, params),
    run: async (sql, ...params) => void (await connection.runAsync(sql, params)),
  };

  return {
    all: (sql, ...params) => inTurn(() => direct.all(sql, ...params)),
    run: (sql, ...params) => inTurn(() => direct.run(sql, ...params)),
    close: () => inTurn(() => connection.closeAsync()),
    transaction: (work) =>
      inTurn(async () => {
        await connection.execAsync('begin');
        try {
          const result = await work(direct);
          await connection.execAsync('commit');
          return result;
        } catch (error) {
          // A full disk rolls back by itself, and its error is the one to report.
          await connection.execAsync('rollback').catch(() => {});
          throw error;
        }
      }),
  };
}
