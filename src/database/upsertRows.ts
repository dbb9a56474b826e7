import type { DatabaseConnection, SqlRow } from '../types/adapters.types';

/** Keeps the widest table below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 200;

/** tableName and the keys of rows are identifiers from source code; values are bound. */
export async function upsertRows(
  connection: DatabaseConnection,
  tableName: string,
  rows: SqlRow[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const batch = rows.slice(index, index + ROWS_PER_STATEMENT);
    const columns = Object.keys(batch[0]);
    const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
    await connection.execute(
      `INSERT OR REPLACE INTO ${tableName} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
      batch.flatMap(row => columns.map(column => row[column])),
    );
  }
}
