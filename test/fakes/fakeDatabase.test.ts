import { createFakeDatabase } from './fakeDatabase';

async function createDatabaseWithRow() {
  const database = createFakeDatabase();
  await database.execute('CREATE TABLE item (name TEXT)');
  await database.execute('INSERT INTO item VALUES (?)', ['쿠폰']);
  return database;
}

it('keeps only committed rows when it is reopened', async () => {
  const database = await createDatabaseWithRow();
  await database.execute('BEGIN');
  await database.execute("INSERT INTO item VALUES ('uncommitted')");

  const connection = await database.openConnection();

  expect(await connection.execute('SELECT name FROM item')).toEqual([
    { name: '쿠폰' },
  ]);
});

it('resets connection PRAGMAs when it is reopened', async () => {
  const database = createFakeDatabase();
  await database.execute('PRAGMA foreign_keys = ON');

  const connection = await database.openConnection();

  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 0 },
  ]);
});

it('fails only the statements that match the pattern', async () => {
  const database = await createDatabaseWithRow();

  database.failStatements(/^DELETE/);

  await expect(database.execute('DELETE FROM item')).rejects.toThrow(
    'disk I/O error',
  );
  expect(await database.execute('SELECT name FROM item')).toHaveLength(1);
});
