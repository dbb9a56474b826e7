import fc from 'fast-check';
import { z } from 'zod';

import { CASE_SETS, loadCases } from '../../../test/extraction/cases';
import { extractFields } from '../../../test/extraction/extractFields';
import { extractBenefitFields } from './extractBenefitFields';

const PARAMETERS = { seed: 20270108, numRuns: 1000 };
const FULL_WIDTH_OFFSET = 0xfee0;

const texts = CASE_SETS.flatMap(loadCases).map(({ text }) => text);

const todayArbitrary = fc
  .date({
    min: new Date('2024-01-01'),
    max: new Date('2035-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));

/** Includes month 0, month 13 and day 32. */
const dateTextArbitrary = fc
  .tuple(
    fc.constantFrom(
      '유효기간 ',
      'Coupon expires ',
      '쿠폰 ~',
      '30일 쿠폰 발행일 ',
    ),
    fc.constantFrom(
      'Y.M.D',
      'Y년 M월 D일',
      'M/D/Y',
      'M/D',
      'M월 D일까지',
      'M월 말까지',
      'Feb D, Y',
      'Y.M.1~D',
      'M/Y',
    ),
    fc.integer({ min: 2020, max: 2040 }),
    fc.integer({ min: 0, max: 13 }),
    fc.constantFrom(0, 1, 15, 28, 29, 30, 31, 32),
  )
  .map(
    ([label, format, year, month, day]) =>
      label +
      format
        .replace('Y', `${year}`)
        .replace('M', `${month}`)
        .replace('D', `${day}`),
  );

const lineArbitrary = fc.constantFrom(
  ...texts.flatMap(text => text.split('\n')),
);
const messageArbitrary = fc.oneof(
  fc.constantFrom(...texts),
  fc
    .array(fc.oneof(lineArbitrary, dateTextArbitrary))
    .map(lines => lines.join('\n')),
);
const fragmentArbitrary = fc.oneof(
  fc
    .tuple(lineArbitrary, fc.nat(20), fc.nat(40))
    .map(([line, start, length]) => line.slice(start, start + length)),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\n', '\t', ' ', ': '),
  lineArbitrary,
);
const textArbitrary = fc.oneof(
  messageArbitrary,
  dateTextArbitrary,
  fc
    .array(fragmentArbitrary, { maxLength: 30 })
    .map(fragments => fragments.join('')),
);

function assertForAnyText(
  check: (result: ReturnType<typeof extractBenefitFields>) => void,
) {
  fc.assert(
    fc.property(textArbitrary, todayArbitrary, (text, today) =>
      check(extractBenefitFields(text, today)),
    ),
    PARAMETERS,
  );
}

function toFullWidth(text: string) {
  return text
    .replace(/[!-~]/g, character =>
      String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
    )
    .replaceAll(' ', '\u3000');
}

describe('extractBenefitFields for any text', () => {
  it('does not throw', () => {
    fc.assert(
      fc.property(textArbitrary, todayArbitrary, (text, today) => {
        expect(() => extractBenefitFields(text, today)).not.toThrow();
      }),
      PARAMETERS,
    );
  });

  it('returns only dates that exist', () => {
    const schema = z.object({
      expiresOn: z.iso.date().optional(),
      dateCandidates: z.array(z.iso.date()),
    });

    assertForAnyText(result => {
      expect(schema.safeParse(result).error).toBeUndefined();
    });
  });

  it('returns at most 4 distinct date candidates', () => {
    assertForAnyText(({ dateCandidates }) => {
      expect(dateCandidates).toEqual([...new Set(dateCandidates)].slice(0, 4));
    });
  });

  it('returns single-line values that fit the form', () => {
    const line = z.string().regex(/^[^\n\t]+$/);
    const schema = z
      .object({ title: line.max(80), place: line.max(60), code: line.max(64) })
      .partial();

    assertForAnyText(result => {
      expect(schema.safeParse(result).error).toBeUndefined();
    });
  });

  it('returns ranges inside the normalized text', () => {
    assertForAnyText(({ ranges, normalizedText }) => {
      const invalidRanges = Object.values(ranges).filter(
        ({ start, end }) =>
          start < 0 || start >= end || end > normalizedText.length,
      );

      expect(invalidRanges).toEqual([]);
    });
  });

  it.each([
    ['CRLF', (text: string) => text.replace(/\r?\n/g, '\r\n')],
    ['full-width', toFullWidth],
    ['no-break-space', (text: string) => text.replaceAll(' ', '\u00a0')],
    ['decomposed-Hangul', (text: string) => text.normalize('NFD')],
    ['zero-width-space', (text: string) => text.replaceAll(' ', ' \u200b')],
  ])('returns the same fields for the %s form', (_form, transform) => {
    fc.assert(
      fc.property(messageArbitrary, text => {
        expect(extractFields(transform(text))).toEqual(extractFields(text));
      }),
      { ...PARAMETERS, examples: texts.map((text): [string] => [text]) },
    );
  });
});
