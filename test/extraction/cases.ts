import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CalendarDate } from '../../src/types/benefit.types';
import type { ExtractedField } from '../../src/types/extraction.types';

export interface ExtractionCase {
  id: string;
  referenceDate: CalendarDate;
  text: string;
  /** An array lists equal answers, null requires an empty field, a missing key is not scored. */
  expected: Partial<Record<ExtractedField, string | (string | null)[] | null>>;
}

export const TUNING_SETS = [
  'core',
  'round1',
  'round2',
  'round3',
  'round4',
  'round5',
];
/** No rule is tuned on this set, so its score estimates accuracy on new input. */
export const HELD_OUT_SET = 'round6';
export const CASE_SETS = [...TUNING_SETS, HELD_OUT_SET];

export function loadCases(setName: string): ExtractionCase[] {
  const path = join(__dirname, '../fixtures/extraction', `${setName}.jsonl`);
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
