import type { CalendarDate } from './benefit.types';

export type ExtractedField = 'title' | 'place' | 'code' | 'expiresOn';

/** Offsets in `normalizedText`; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface ExtractionResult {
  title?: string;
  place?: string;
  code?: string;
  expiresOn?: CalendarDate;
  /** From 0 (no date) to 1. An ordinal score, not a probability. */
  confidence: { expiresOn: number };
  isYearInferred: boolean;
  normalizedText: string;
  ranges: Partial<Record<ExtractedField, TextRange>>;
  /** At most 4 distinct dates, best first. */
  dateCandidates: CalendarDate[];
}
