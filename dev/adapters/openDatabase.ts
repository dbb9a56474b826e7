import { openAsync } from '@op-engineering/op-sqlite';

import type {
  DatabaseConnection,
  SqlRow,
} from '../../src/types/adapters.types';
import { simulateFault } from './simulateFault';

export async function openDatabase(): Promise<DatabaseConnection> {
  const database = await openAsync({ name: 'tillday.sqlite' });
  return {
    async execute(sql, parameters) {
      simulateFault('storage');
      return (await database.execute(sql, parameters)).rows as SqlRow[];
    },
  };
}
