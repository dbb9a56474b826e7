import type { CalendarDate } from '../../types/benefit.types';
import type {
  ExtractedField,
  ExtractionResult,
} from '../../types/extraction.types';
import { selectCode } from './code/selectCode';
import { findDates } from './expiry/findDates';
import { selectExpiry } from './expiry/selectExpiry';
import { isCouponText } from './isCouponText';
import { findLabelledPlace, inferPlace } from './place/selectPlace';
import { parseText, type ParsedText } from './text/parseText';
import type { Span } from './text/spans';
import { findProductLines } from './title/findProductLines';
import { findLabelledTitle, inferTitle } from './title/selectTitle';

export const EXTRACTED_FIELDS: ExtractedField[] = [
  'title',
  'place',
  'code',
  'expiresOn',
];

function selectNames(
  parsed: ParsedText,
  code?: Span,
  expiry?: Span,
): { title?: Span; place?: Span } {
  const labelledPlace = findLabelledPlace(parsed);
  const labelledTitle = findLabelledTitle(parsed, labelledPlace, code);
  if (labelledPlace && labelledTitle) {
    return { title: labelledTitle, place: labelledPlace };
  }
  const productLines = findProductLines(parsed, {
    labelledPlace,
    labelledTitle,
    code,
    expiry,
  });
  const place = labelledPlace ?? inferPlace({ parsed, productLines, code });
  return {
    title: labelledTitle ?? inferTitle(parsed, productLines.title, place),
    place,
  };
}

function setField(
  result: ExtractionResult,
  field: ExtractedField,
  span?: Span,
): void {
  if (span?.text) {
    result[field] = span.text;
    result.ranges[field] = { start: span.start, end: span.end };
  }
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
  const isCoupon = isCouponText(parsed, code, expiry);

  const result: ExtractionResult = {
    confidence: { expiresOn: isCoupon ? confidence : 0 },
    isYearInferred: isCoupon && isYearInferred,
    normalizedText: parsed.text,
    ranges: {},
    dateCandidates: candidates,
  };
  if (isCoupon) {
    const { title, place } = selectNames(parsed, code, expiry);
    setField(result, 'title', title);
    setField(result, 'place', place);
    setField(result, 'code', code);
    setField(result, 'expiresOn', expiry);
  }
  return result;
}
