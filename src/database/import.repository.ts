import type { DatabaseConnection } from '../types/adapters.types';
import type { PendingImport } from '../types/import.types';
import { upsertRows } from './upsertRows';

/** NULL while signed out. */
const SESSION_USER_ID = '(SELECT user_id FROM session)';

export type NewImport = Omit<PendingImport, 'userId' | 'position'>;

function toRow(pendingImport: PendingImport) {
  return {
    id: pendingImport.id,
    user_id: pendingImport.userId,
    position: pendingImport.position,
    received_on: pendingImport.receivedOn,
    image_path: pendingImport.imagePath,
    image_aspect_ratio: pendingImport.imageAspectRatio,
    source_text: pendingImport.sourceText,
    barcodes: JSON.stringify(pendingImport.barcodes),
    recognition_status: pendingImport.recognitionStatus,
  };
}

async function selectImports(
  connection: DatabaseConnection,
  condition: string,
): Promise<PendingImport[]> {
  const rows = await connection.execute(
    `SELECT * FROM pending_imports WHERE ${condition} ORDER BY position`,
  );
  return (rows as ReturnType<typeof toRow>[]).map(row => ({
    id: row.id,
    userId: row.user_id,
    position: row.position,
    receivedOn: row.received_on,
    imagePath: row.image_path,
    imageAspectRatio: row.image_aspect_ratio,
    sourceText: row.source_text,
    barcodes: JSON.parse(row.barcodes),
    recognitionStatus: row.recognition_status,
  }));
}

/** Returns the queue of the signed-in account, or an empty array while signed out. */
export function readImportQueue(
  connection: DatabaseConnection,
): Promise<PendingImport[]> {
  return selectImports(connection, `user_id = ${SESSION_USER_ID}`);
}

/** Without userId, appends to the queue of the signed-in account, or to the unclaimed queue while signed out. */
export async function appendImports(
  transaction: DatabaseConnection,
  newImports: NewImport[],
  userId?: string,
): Promise<void> {
  const [queue] = await transaction.execute(
    `SELECT owner.user_id AS user_id, COALESCE(MAX(position), 0) AS last_position
     FROM (SELECT COALESCE(?, ${SESSION_USER_ID}) AS user_id) AS owner
     LEFT JOIN pending_imports ON pending_imports.user_id IS owner.user_id`,
    [userId ?? null],
  );
  const rows = newImports.map((newImport, index) =>
    toRow({
      ...newImport,
      userId: queue.user_id as string | null,
      position: Number(queue.last_position) + index + 1,
    }),
  );
  await upsertRows(transaction, 'pending_imports', rows);
}

/** Moves the shares received while signed out to the queue of the signed-in account. */
export async function claimImports(
  transaction: DatabaseConnection,
): Promise<void> {
  await appendImports(
    transaction,
    await selectImports(transaction, 'user_id IS NULL'),
  );
}

/** Has no effect when the import was saved or discarded in the meantime. */
export async function updateRecognition(
  connection: DatabaseConnection,
  pendingImport: PendingImport,
): Promise<void> {
  const row = toRow(pendingImport);
  await connection.execute(
    'UPDATE pending_imports SET recognition_status = ?, source_text = ?, barcodes = ? WHERE id = ?',
    [row.recognition_status, row.source_text, row.barcodes, row.id],
  );
}

export async function failRunningRecognitions(
  connection: DatabaseConnection,
): Promise<void> {
  await connection.execute(
    "UPDATE pending_imports SET recognition_status = 'failed' WHERE recognition_status = 'running'",
  );
}

export async function deleteImports(
  connection: DatabaseConnection,
  importIds: string[],
): Promise<void> {
  await connection.execute(
    'DELETE FROM pending_imports WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(importIds)],
  );
}
