import type { DatabaseConnection } from '../types/adapters.types';

/** Returns the members of fileNames that no row of any account references. */
export async function selectUnreferencedImages(
  connection: DatabaseConnection,
  fileNames: string[],
): Promise<string[]> {
  const rows = await connection.execute(
    `SELECT value FROM json_each(?)
     EXCEPT SELECT image_path FROM benefits
     EXCEPT SELECT image_path FROM pending_imports`,
    [JSON.stringify(fileNames)],
  );
  return rows.map(row => String(row.value));
}
