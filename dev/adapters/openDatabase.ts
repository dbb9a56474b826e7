import { openAsync } from '@op-engineering/op-sqlite';

import type {
  DatabaseConnection,
  SqlRow,
} from '../../src/types/adapters.types';

export async function openDatabase(): Promise<DatabaseConnection> {
  const database = await openAsync({ name: 'tillday.sqlite' });
  return {
    execute: async (sql, parameters) =>
      (await database.execute(sql, parameters)).rows as SqlRow[],
  };
}
