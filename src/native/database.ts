import { open } from '@op-engineering/op-sqlite';
import RNFS from 'react-native-fs';

import { StorageFullError } from '../domain/StorageFullError';
import type { DatabaseConnection, SqlRow } from '../types/adapters.types';
import { createPrivateDirectory } from './fileSystem';
import { hasErrorCode } from './nativeErrors';

const SQLITE_FULL = 13;

export async function openDatabase(): Promise<DatabaseConnection> {
  const location = `${RNFS.DocumentDirectoryPath}/database`;
  await createPrivateDirectory(location);
  const database = open({ name: 'tillday.sqlite', location });

  return {
    async execute(sql, parameters) {
      try {
        const { rows } = await database.execute(sql, parameters);
        // The schema has no BLOB column, so every value is a SqlValue.
        return rows as SqlRow[];
      } catch (error) {
        throw hasErrorCode(error, SQLITE_FULL)
          ? new StorageFullError(error)
          : error;
      }
    },
  };
}
