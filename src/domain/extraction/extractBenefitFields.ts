import type { CalendarDate } from '../../types/benefit.types';
import type {
  ExtractedField,
  ExtractionResult,
} from '../../types/extraction.types';
import { MAX_FIELD_LENGTHS } from '../benefits/detailsSchema';
import { selectCode } from './code/selectCode';
import { findDates } from './expiry/findDates';
import { selectExpiry } from './expiry/selectExpiry';
import { isCouponText } from './isCouponText';
import { findLabelledPlace, inferPlace } from './place/selectPlace';
import { parseText } from './text/parseText';
import { sliceSpan, trimSpan, type Span } from './text/spans';
import { findProductLines } from './title/findProductLines';
import { selectTitle } from './title/selectTitle';

function limitLength(
  span: Span | undefined,
  maxLength: number,
): Span | undefined {
  return span && span.text.length > maxLength
    ? trimSpan(sliceSpan(span, 0, maxLength))
    : span;
}

/** Reads a coupon from pasted or recognized text. An uncertain field stays empty. */
export function extractBenefitFields(
  text: string,
  today: CalendarDate,
): ExtractionResult {
  const parsed = parseText(text);
  const dates = findDates(parsed, today);
  const { expiry, confidence, isYearInferred, candidates } = selectExpiry(
    parsed,
    dates,
    today,
  );
  const code = selectCode(parsed, dates);
  if (!isCouponText(parsed, code !== undefined, expiry !== undefined)) {
    return {
      confidence: { expiresOn: 0 },
      isYearInferred: false,
      normalizedText: parsed.text,
      ranges: {},
      dateCandidates: candidates,
    };
  }

  const labelledPlace = findLabelledPlace(parsed);
  const productLines = findProductLines(parsed, {
    labelledPlace,
    code,
    expiry,
  });
  const place = labelledPlace ?? inferPlace(parsed, productLines, code);
  const title = limitLength(
    selectTitle(parsed, { productLine: productLines.title, place, code }),
    MAX_FIELD_LENGTHS.title,
  );

  const result: ExtractionResult = {
    confidence: { expiresOn: confidence },
    isYearInferred,
    normalizedText: parsed.text,
    ranges: {},
    dateCandidates: candidates,
  };
  const fields: [ExtractedField, Span | undefined][] = [
    ['title', title],
    ['place', place],
    ['code', code],
    ['expiresOn', expiry],
  ];
  for (const [field, span] of fields) {
    if (span?.text) {
      result[field] = span.text;
      result.ranges[field] = { start: span.start, end: span.end };
    }
  }
  return result;
}
