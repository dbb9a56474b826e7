import { open } from '@op-engineering/op-sqlite';
import RNFS from 'react-native-fs';

import { StorageFullError } from '../domain/StorageFullError';
import { openDatabase } from './database';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(),
}));

const execute = jest.fn();
let connection;

beforeEach(async () => {
  open.mockReturnValue({ execute });
  connection = await openDatabase();
});

it('opens the database in a directory that is excluded from backups', () => {
  expect(RNFS.mkdir).toHaveBeenCalledWith('/Documents/database', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(open).toHaveBeenCalledWith({
    name: 'tillday.sqlite',
    location: '/Documents/database',
  });
});

it('returns the rows of a statement', async () => {
  execute.mockResolvedValue({ rowsAffected: 0, rows: [{ title: '쿠폰' }] });

  expect(await connection.execute('SELECT ? AS title', ['쿠폰'])).toEqual([
    { title: '쿠폰' },
  ]);
  expect(execute).toHaveBeenLastCalledWith('SELECT ? AS title', ['쿠폰']);
});

it('maps SQLITE_FULL to StorageFullError', async () => {
  execute.mockRejectedValue({ code: 13, extendedCode: 13 });

  await expect(connection.execute('COMMIT')).rejects.toBeInstanceOf(
    StorageFullError,
  );
});

it('rethrows SQLITE_CONSTRAINT', async () => {
  execute.mockRejectedValue({ code: 19, extendedCode: 787 });

  await expect(connection.execute('COMMIT')).rejects.toEqual({
    code: 19,
    extendedCode: 787,
  });
});
