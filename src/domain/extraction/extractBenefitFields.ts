import { isValid, parseISO } from 'date-fns';
import type { CalendarDate } from '../../types/benefit.types';
import type {
  ExtractedField,
  ExtractionResult,
} from '../../types/extraction.types';
import { normalizeText } from './normalizeText';

// "상품명: 카페 라떼"
const TITLE =
  /(?:상품명|쿠폰명|Reward|Product)[\s:]{1,3}(.{1,80}?)(?= 교환처| 사용처| 유효기간| 쿠폰번호|$)/m;
// "교환처: 스타벅스"
const PLACE =
  /(?:교환처|사용처|Redeem at|Store)[\s:]{1,3}(.{1,60}?)(?= 유효기간| 사용기한| 쿠폰번호| valid|$)/m;
// "1234 5678 9012"
const CODE = /\b(\d{4}(?:[ -]?\d{4}){2,4})\b/;
// "유효기간 2027.03.05"
const EXPIRY =
  /(?:유효기간|사용기한|만료|valid until|expires).{0,30}(20\d\d[./-]\d\d[./-]\d\d)/i;

export function extractBenefitFields(
  text: string,
  _today: CalendarDate,
): ExtractionResult {
  const normalizedText = normalizeText(text);
  const ranges: ExtractionResult['ranges'] = {};
  function findField(field: ExtractedField, pattern: RegExp) {
    const match = pattern.exec(normalizedText);
    if (match) {
      const end = match.index + match[0].length;
      ranges[field] = { start: end - match[1].length, end };
    }
    return match?.[1];
  }
  const date = findField('expiresOn', EXPIRY)?.replace(/\D/g, '-');
  const expiresOn = date && isValid(parseISO(date)) ? date : undefined;
  return {
    title: findField('title', TITLE),
    place: findField('place', PLACE),
    code: findField('code', CODE)?.replace(/\D/g, ''),
    expiresOn,
    confidence: { expiresOn: expiresOn ? 0.95 : 0 },
    isYearInferred: false,
    normalizedText,
    ranges,
    dateCandidates: expiresOn ? [expiresOn] : [],
  };
}
