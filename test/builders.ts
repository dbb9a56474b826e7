import type { Benefit, BenefitDetails } from '../src/types/benefit.types';

let benefitCount = 0;

export function buildDetails(
  overrides: Partial<BenefitDetails> = {},
): BenefitDetails {
  return {
    title: 'Iced Americano',
    place: 'Maple Coffee',
    code: null,
    note: null,
    expiresOn: '2027-01-18',
    offsets: [7, 1, 0],
    ...overrides,
  };
}

/** An active, manually entered benefit that expires 10 days after the fake clock's default date. */
export function buildBenefit(overrides: Partial<Benefit> = {}): Benefit {
  benefitCount += 1;
  return {
    id: `benefit-${benefitCount}`,
    userId: 'user-1',
    ...buildDetails(),
    status: 'active',
    sourceType: 'manual',
    sourceText: null,
    imagePath: null,
    imageAspectRatio: null,
    decodedCode128: null,
    balance: null,
    usedAt: null,
    expiredAt: null,
    imageDeletedAt: null,
    createdAt: new Date(2027, 0, 1, 12),
    updatedAt: new Date(2027, 0, 1, 12),
    ...overrides,
  };
}
