import type { DatabaseConnection } from '../types/adapters.types';
import type { Account, SignInMethod } from '../types/session.types';
import { upsertRows } from './upsertRows';

interface StoredSession {
  account: Account;
  isDeletionPending: boolean;
}

export async function readSession(
  connection: DatabaseConnection,
): Promise<StoredSession | null> {
  const [row] = await connection.execute('SELECT * FROM session');
  if (!row) {
    return null;
  }
  return {
    account: {
      userId: row.user_id as string,
      email: row.email as string | null,
      signInMethod: row.sign_in_method as SignInMethod,
    },
    isDeletionPending: row.is_deletion_pending === 1,
  };
}

export function writeSession(
  connection: DatabaseConnection,
  account: Account,
): Promise<void> {
  return upsertRows(connection, 'session', [
    {
      id: 1,
      user_id: account.userId,
      email: account.email,
      sign_in_method: account.signInMethod,
    },
  ]);
}

export async function deleteSession(
  connection: DatabaseConnection,
): Promise<void> {
  await connection.execute('DELETE FROM session');
}

export async function setDeletionPending(
  connection: DatabaseConnection,
  userId: string,
  isPending: boolean,
): Promise<void> {
  await connection.execute(
    'UPDATE session SET is_deletion_pending = ? WHERE user_id = ?',
    [Number(isPending), userId],
  );
}

/** Returns the imagePath of each deleted benefit and import. */
export async function deleteAccountRows(
  transaction: DatabaseConnection,
  userId: string,
): Promise<{ imagePath: string | null }[]> {
  const rows = await transaction.execute(
    `SELECT image_path FROM benefits WHERE user_id = ?
     UNION SELECT image_path FROM pending_imports WHERE user_id = ?`,
    [userId, userId],
  );
  for (const tableName of ['benefits', 'pending_imports', 'session']) {
    await transaction.execute(`DELETE FROM ${tableName} WHERE user_id = ?`, [
      userId,
    ]);
  }
  return rows.map(row => ({ imagePath: row.image_path as string | null }));
}
