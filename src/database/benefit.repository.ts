import type { DatabaseConnection, SqlValue } from '../types/adapters.types';
import type { Benefit, CalendarDate } from '../types/benefit.types';
import { upsertRows } from './upsertRows';

function toRow(benefit: Benefit) {
  return {
    user_id: benefit.userId,
    id: benefit.id,
    title: benefit.title,
    place: benefit.place,
    code: benefit.code,
    note: benefit.note,
    expires_on: benefit.expiresOn,
    offsets: JSON.stringify(benefit.offsets),
    status: benefit.status,
    source_type: benefit.sourceType,
    source_text: benefit.sourceText,
    image_path: benefit.imagePath,
    image_aspect_ratio: benefit.imageAspectRatio,
    decoded_code128: benefit.decodedCode128,
    balance: benefit.balance && JSON.stringify(benefit.balance),
    used_at: benefit.usedAt && benefit.usedAt.getTime(),
    expired_at: benefit.expiredAt && benefit.expiredAt.getTime(),
    image_deleted_at:
      benefit.imageDeletedAt && benefit.imageDeletedAt.getTime(),
    created_at: benefit.createdAt.getTime(),
    updated_at: benefit.updatedAt.getTime(),
  };
}

type BenefitRow = ReturnType<typeof toRow>;

function toOptionalDate(timestamp: number | null): Date | null {
  return timestamp === null ? null : new Date(timestamp);
}

function toBenefit(row: BenefitRow): Benefit {
  return {
    userId: row.user_id,
    id: row.id,
    title: row.title,
    place: row.place,
    code: row.code,
    note: row.note,
    expiresOn: row.expires_on,
    offsets: JSON.parse(row.offsets),
    status: row.status,
    sourceType: row.source_type,
    sourceText: row.source_text,
    imagePath: row.image_path,
    imageAspectRatio: row.image_aspect_ratio,
    decodedCode128: row.decoded_code128,
    balance: row.balance === null ? null : JSON.parse(row.balance),
    usedAt: toOptionalDate(row.used_at),
    expiredAt: toOptionalDate(row.expired_at),
    imageDeletedAt: toOptionalDate(row.image_deleted_at),
    createdAt: new Date(row.created_at),
    updatedAt: new Date(row.updated_at),
  };
}

async function selectBenefits(
  connection: DatabaseConnection,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<Benefit[]> {
  const rows = await connection.execute(
    `SELECT * FROM benefits WHERE ${condition}`,
    parameters,
  );
  return (rows as BenefitRow[]).map(toBenefit);
}

export function readBenefits(
  connection: DatabaseConnection,
  userId: string,
): Promise<Benefit[]> {
  return selectBenefits(connection, 'user_id = ?', [userId]);
}

export async function readBenefit(
  connection: DatabaseConnection,
  userId: string,
  benefitId: string,
): Promise<Benefit> {
  const [benefit] = await selectBenefits(connection, 'user_id = ? AND id = ?', [
    userId,
    benefitId,
  ]);
  if (!benefit) {
    throw new RangeError(`No benefit exists with benefitId ${benefitId}`);
  }
  return benefit;
}

/** Covers every account on the phone. */
export function readActiveBenefitsExpiringBefore(
  connection: DatabaseConnection,
  date: CalendarDate,
): Promise<Benefit[]> {
  return selectBenefits(connection, "status = 'active' AND expires_on < ?", [
    date,
  ]);
}

/** Covers every account on the phone. */
export function readArchivedBenefitsWithImage(
  connection: DatabaseConnection,
): Promise<Benefit[]> {
  return selectBenefits(
    connection,
    "status IN ('used', 'expired') AND image_path IS NOT NULL",
  );
}

export function writeBenefits(
  connection: DatabaseConnection,
  benefits: Benefit[],
): Promise<void> {
  return upsertRows(connection, 'benefits', benefits.map(toRow));
}

export async function deleteBenefitRow(
  connection: DatabaseConnection,
  { userId, id }: Benefit,
): Promise<void> {
  await connection.execute(
    'DELETE FROM benefits WHERE user_id = ? AND id = ?',
    [userId, id],
  );
}
