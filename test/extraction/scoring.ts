import { EXTRACTED_FIELDS } from '../../src/domain/extraction/extractBenefitFields';
import type { CalendarDate } from '../../src/types/benefit.types';
import type { ExtractedField } from '../../src/types/extraction.types';
import type { ExtractionCase } from './cases';

type Fields = Partial<Record<ExtractedField, string>>;
export type Extractor = (text: string, today: CalendarDate) => Fields;

export interface Ratio {
  count: number;
  total: number;
}

// " " in "Free Fries"
const WHITESPACE = /\s/g;

function toComparable(
  field: ExtractedField,
  value?: string | null,
): string | undefined {
  return field === 'title' || field === 'place'
    ? value?.normalize('NFKC').replace(WHITESPACE, '').toLowerCase()
    : (value ?? undefined);
}

export function findIncorrectFields(
  { expected }: ExtractionCase,
  actual: Fields,
): ExtractedField[] {
  return EXTRACTED_FIELDS.filter(
    field =>
      field in expected &&
      ![expected[field]]
        .flat()
        .some(
          answer =>
            toComparable(field, answer) === toComparable(field, actual[field]),
        ),
  );
}

export function scoreCases(cases: ExtractionCase[], extract: Extractor) {
  const outcomes = cases.map(testCase => {
    const actual = extract(testCase.text, testCase.referenceDate);
    return {
      expected: testCase.expected,
      actual,
      incorrectFields: findIncorrectFields(testCase, actual),
    };
  });
  function scoreField(field: ExtractedField): Ratio {
    const scored = outcomes.filter(({ expected }) => field in expected);
    return {
      count: scored.filter(
        ({ incorrectFields }) => !incorrectFields.includes(field),
      ).length,
      total: scored.length,
    };
  }
  const expiresOn = scoreField('expiresOn');
  return {
    title: scoreField('title'),
    place: scoreField('place'),
    code: scoreField('code'),
    expiresOn,
    allFields: {
      count: outcomes.filter(
        ({ incorrectFields }) => incorrectFields.length === 0,
      ).length,
      total: outcomes.length,
    },
    wrongDate: {
      count: outcomes.filter(
        ({ actual, incorrectFields }) =>
          actual.expiresOn && incorrectFields.includes('expiresOn'),
      ).length,
      total: expiresOn.total,
    },
  };
}
