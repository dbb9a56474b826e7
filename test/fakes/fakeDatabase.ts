import initSqlJs, { type Database } from 'sql.js';

import type {
  DatabaseConnection,
  SqlRow,
  SqlValue,
} from '../../src/types/adapters.types';

// "SELECT * FROM session" or "PRAGMA user_version"
const SQL_READ = /^(SELECT|PRAGMA user_version$)/;
// "DELETE FROM session"
export const SQL_WRITE = /^\s*(INSERT|UPDATE|DELETE)/;

interface FakeDatabase extends DatabaseConnection {
  /** Every statement received, including the failed ones. */
  executedSql: string[];
  /** Counts the queries in executedSql. */
  countReads(): number;
  /** Like a new process, rolls back an open transaction and resets connection PRAGMAs. */
  openConnection(): Promise<DatabaseConnection>;
  failStatements(pattern: RegExp, error?: Error): void;
  clearFailure(): void;
}

async function openDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(bytes);
}

function reopenDatabase(database: Database): Promise<Database> {
  // SAVEPOINT begins a transaction when none is open, so ROLLBACK is always valid.
  database.run('SAVEPOINT reopen; ROLLBACK');
  const bytes = database.export();
  database.close();
  return openDatabase(bytes);
}

function queryRows(database: Database, sql: string, parameters: SqlValue[]) {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. As on the phone, execute runs only the first statement of sql. */
export function createFakeDatabase(): FakeDatabase {
  let databasePromise: Promise<Database> | undefined;
  let failure: { pattern: RegExp; error: Error } | null = null;

  function getDatabase() {
    databasePromise ??= openDatabase();
    return databasePromise;
  }

  const fake: FakeDatabase = {
    executedSql: [],
    countReads: () => fake.executedSql.filter(sql => SQL_READ.test(sql)).length,
    async execute(sql, parameters = []) {
      const database = await getDatabase();
      fake.executedSql.push(sql);
      if (failure !== null && sql.match(failure.pattern)) {
        throw failure.error;
      }
      return queryRows(database, sql, parameters);
    },
    async openConnection() {
      databasePromise = getDatabase().then(reopenDatabase);
      await databasePromise;
      return fake;
    },
    failStatements(pattern, error = new Error('disk I/O error')) {
      failure = { pattern, error };
    },
    clearFailure() {
      failure = null;
    },
  };
  return fake;
}
