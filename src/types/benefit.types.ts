import type { Balance } from './balance.types';

/** A calendar date without a time zone, as YYYY-MM-DD. */
export type CalendarDate = string;

export type OffsetDays = 14 | 7 | 3 | 1 | 0;

export type ArchivedStatus = 'used' | 'expired';

/** The fields that the user confirms. */
export interface BenefitDetails {
  title: string;
  place: string | null;
  code: string | null;
  note: string | null;
  expiresOn: CalendarDate;
  offsets: OffsetDays[];
}

/** The input that a benefit was read from. */
export interface BenefitSource {
  sourceType: 'image' | 'text' | 'manual';
  sourceText: string | null;
  /** A file name: iOS moves the app container on update, so no absolute path is stored. */
  imagePath: string | null;
  /** Width divided by height. */
  imageAspectRatio: number | null;
  /** The Code 128 value decoded from the image. */
  decodedCode128: string | null;
}

export interface Benefit extends BenefitDetails, BenefitSource {
  id: string;
  userId: string;
  status: 'active' | ArchivedStatus;
  balance: Balance | null;
  usedAt: Date | null;
  expiredAt: Date | null;
  imageDeletedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}
