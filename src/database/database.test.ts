import { waitForBackgroundTasks } from '../../test/serviceSetup';
import { createFakeDatabase } from '../../test/fakes/fakeDatabase';
import { StorageFullError } from '../domain/StorageFullError';
import { createDatabase } from './database';

async function setUpDatabase() {
  const database = createDatabase(createFakeDatabase().openConnection);
  await database.execute('CREATE TABLE items (name TEXT)');
  return database;
}

it("keeps a concurrent statement out of another caller's rollback", async () => {
  const database = await setUpDatabase();

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await transaction.execute("INSERT INTO items VALUES ('rolled back')");
      await waitForBackgroundTasks();
      throw new Error('The transaction failed');
    }),
    database.execute("INSERT INTO items VALUES ('kept')"),
  ]);

  expect(await database.execute('SELECT name FROM items')).toEqual([
    { name: 'kept' },
  ]);
});

it('reports the original error when SQLite has rolled back already', async () => {
  const database = await setUpDatabase();

  const result = database.runTransaction(async transaction => {
    await transaction.execute('ROLLBACK');
    throw new StorageFullError();
  });

  await expect(result).rejects.toThrow(StorageFullError);
});
