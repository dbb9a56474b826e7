import { z } from 'zod';

import type { Benefit } from '../../types/benefit.types';
import { getRemainingAmount } from '../balance/balance';
import { CURRENCY_CODES } from '../balance/currencies';
import { MAX_AMOUNT } from '../balance/parseAmount';
import { detailsSchema, toDetailsInput } from '../benefits/detailsSchema';
import { MAX_TEXT_LENGTH } from '../imports/limits';
import { BackupError } from './BackupError';
import { MAX_BACKUP_BENEFITS } from './limits';

export const MANIFEST_ENTRY_NAME = 'tillday.json';
const FORMAT_VERSION = 1;

/** In a backup, imagePath is the name of a ZIP entry and never a file path. */
export type BackupBenefit = Omit<Benefit, 'userId'>;

const timestampSchema = z.iso.datetime().transform(text => new Date(text));
const idSchema = z.string().min(1).max(64);
const amountSchema = z.int().positive().max(MAX_AMOUNT);

const balanceSchema = z
  .object({
    currencyCode: z.enum(CURRENCY_CODES),
    initialAmount: amountSchema,
    payments: z.array(
      z.object({ id: idSchema, amount: amountSchema, paidOn: z.iso.date() }),
    ),
  })
  .refine(balance => getRemainingAmount(balance) >= 0);

const benefitSchema = detailsSchema
  .extend({
    id: idSchema,
    status: z.enum(['active', 'used', 'expired']),
    sourceType: z.enum(['image', 'text', 'manual']),
    sourceText: z.string().max(MAX_TEXT_LENGTH).nullable(),
    imagePath: z.string().nullable(),
    imageAspectRatio: z.number().positive().nullable(),
    decodedCode128: z.string().nullable(),
    balance: balanceSchema.nullable(),
    usedAt: timestampSchema.nullable(),
    expiredAt: timestampSchema.nullable(),
    imageDeletedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(({ status, usedAt }) => (status === 'used') === (usedAt !== null))
  .refine(
    ({ status, expiredAt }) => (status === 'expired') === (expiredAt !== null),
  );

const versionSchema = z.object({ formatVersion: z.int().positive() });

const contentSchema = z.object({
  benefits: z
    .array(benefitSchema)
    .refine(
      benefits =>
        new Set(benefits.map(({ id }) => id)).size === benefits.length,
    ),
});

function validateBenefitCount(benefitCount: number): void {
  if (benefitCount > MAX_BACKUP_BENEFITS) {
    throw new BackupError('tooManyEntries');
  }
}

export function serializeManifest(benefits: Benefit[]): string {
  validateBenefitCount(benefits.length);
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    benefits: benefits.map(benefit => ({
      ...benefit,
      ...toDetailsInput(benefit),
      userId: undefined,
    })),
  });
}

export function parseManifest(json: string): BackupBenefit[] {
  try {
    const manifest: unknown = JSON.parse(json);
    if (versionSchema.parse(manifest).formatVersion > FORMAT_VERSION) {
      throw new BackupError('newerVersion');
    }
    const { benefits } = contentSchema.parse(manifest);
    validateBenefitCount(benefits.length);
    return benefits;
  } catch (error) {
    throw error instanceof BackupError
      ? error
      : new BackupError('damaged', error);
  }
}
