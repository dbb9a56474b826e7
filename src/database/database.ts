import { createSerialQueue } from '../libs/createSerialQueue';
import type { DatabaseConnection } from '../types/adapters.types';

export interface Database extends DatabaseConnection {
  /** task must use its transaction argument; a call on the Database would wait for task to end. */
  runTransaction<Result>(
    task: (transaction: DatabaseConnection) => Promise<Result>,
  ): Promise<Result>;
}

/**
 * Opens the connection on first use and serializes access to it, so that no
 * statement joins another caller's transaction.
 */
export function createDatabase(
  openConnection: () => Promise<DatabaseConnection>,
): Database {
  const runSerially = createSerialQueue();
  let sharedConnection: DatabaseConnection | undefined;

  function runExclusively<Result>(
    task: (connection: DatabaseConnection) => Promise<Result>,
  ): Promise<Result> {
    return runSerially(async () => {
      sharedConnection ??= await openConnection();
      return task(sharedConnection);
    });
  }

  return {
    execute: (sql, parameters) =>
      runExclusively(connection => connection.execute(sql, parameters)),

    runTransaction: task =>
      runExclusively(async connection => {
        await connection.execute('BEGIN');
        try {
          const result = await task(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL the transaction may be rolled back already, and ROLLBACK fails.
          await Promise.allSettled([connection.execute('ROLLBACK')]);
          throw error;
        }
      }),
  };
}
