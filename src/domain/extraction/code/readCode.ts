import { MAX_FIELD_LENGTHS } from '../../benefits/detailsSchema';
import { removeNonDigits } from '../../removeNonDigits';
import type { ParsedText } from '../text/parseText';
import {
  createSpan,
  findRangeAt,
  matchSpan,
  removePrefix,
  type Span,
} from '../text/spans';

const CONTEXT_LENGTH = 28;
const LABELLED_DIGIT_COUNT = { min: 4, max: 24 };

// " - ", a column gap between two groups, or a line break before the last groups
const GROUP_SEPARATOR = String.raw`(?: ?[-–]\s?| |(?<=\b\d{4})\t(?=\d{4}\b)|(?<=[ -]\d{4})\n(?=(?:\d{4} )?\d{2,4}(?:\n|$)))`;
// "9815 - 4066 - 2913". A last group that is a quantity, price or time is left out.
export const DIGIT_GROUPS = String.raw`\d{1,24}(?:${GROUP_SEPARATOR}\d{1,24}){0,23}(?![\dA-Za-z%원매개장잔명회년월일시]|[.,:]\d|(?<!\d{3})/\d)`;
const LEADING_DIGITS = new RegExp(String.raw`^${DIGIT_GROUPS}(?!-[A-Za-z\d])`);
// "8266409\n31572", wrapped in a message bubble
const WRAPPED_DIGITS = /^(?:\d[ -]?){4,11}\n\d(?:[ -]?\d){0,11}(?=\n|$)/;
// "AB12 CD34 EF56"
const LEADING_SPACED_GROUPS =
  /^(?=.{0,9}\d)(?=.{0,9}[A-Z])[A-Z\d]{4,5}(?: [A-Z\d]{4,5}){2,5}(?![\w-])/;
// "GP7K-22XD-91MA"
const LEADING_WORD =
  /^[A-Za-z\d]+(?:(?:-\n?|_)[A-Za-z\d]+)*(?![A-Za-z\d%원]|[.,:/]\d)/;
// " 칸에 [" or " below at checkout: " between a cue and its code
const CODE_PREFIX =
  /^(?:[\s:#=[(<"'“‘「【*▶>→–—-]|[\ud800-\udfff]|\d[.)] |[은는을를]|입력(?:란|창)?에?|[칸란창]에|\b(?:is|below|at (?:the )?checkout|online|in[- ]store)\b){1,12}/;
// "\"welcome\"" or "[봄맞이할인] 입력": quotes mark an ordinary word as a code
const QUOTED_WORD =
  /^[\s:]{0,3}["'“‘[]([A-Za-z]{4,24}(?=["'”’])|[가-힣A-Za-z\d]{3,24}(?=["'”’\]][을를]? ?입력))/;
// "-****" after "9217"
const MASKED_REMAINDER = /^[ -]?(?:[*●•]{2,}[ -]?[*●•\d]|[Xx]{4})/;
// "1234-XXXX-XXXX"
const MASKED_GROUP = /(?:^|-)X{4}(?:-|$)/i;
// "FRESHSTART" or "slurp10", but not "Required" or "10th"
const CODE_WORD =
  /^(?:[A-Z][A-Z_-]{2,}|(?!\d+(?:st|nd|rd|th|[ap]m|ml|oz)$)(?=.*\d)(?=.*[A-Za-z]).{3,})$/;
// "NEEDED" in "NO CODE NEEDED"
const ORDINARY_WORD =
  /^(?:NEEDED|REQUIRED|NECESSARY|BELOW|ABOVE|VALID|EXPIRES?|EXP|ONLINE|ONLY|COPY|COPIED|HERE|AND|FOR|THE|THIS|YOUR|WITH|WHEN|WILL|STOP|HELP|PIN|CODE|PROMO|COUPON|NUMBER|APPLIED|APP|NOW|URL|SMS|MMS|QR|FREE|TODAY)$/;
// "240ML"
const MEASUREMENT = /^\d+(?:ML|KG|KCAL|GB|KRW|WON|P)$/;
// " " in "AB12 CD34"
const WHITESPACE = /\s/g;

/** An issuer's reminder message masks part of the number, so it cannot be redeemed. */
export function isMaskedCode(
  { maskedText }: ParsedText,
  { end }: Span,
): boolean {
  return MASKED_REMAINDER.test(maskedText.slice(end, end + CONTEXT_LENGTH));
}

export function toNumericCode(
  digits: Span,
  { min, max }: typeof LABELLED_DIGIT_COUNT,
): Span | undefined {
  const text = removeNonDigits(digits.text);
  return text.length >= min && text.length <= max
    ? { ...digits, text }
    : undefined;
}

export function toWordCode(
  { chains }: ParsedText,
  word?: Span,
): Span | undefined {
  if (!word) {
    return undefined;
  }
  const text = word.text.replace(WHITESPACE, '');
  const isCode =
    text.length <= MAX_FIELD_LENGTHS.code &&
    CODE_WORD.test(text) &&
    ![ORDINARY_WORD, MASKED_GROUP, MEASUREMENT].some(pattern =>
      pattern.test(text),
    ) &&
    (findRangeAt(chains, word.start)?.end ?? 0) < word.end;
  return isCode ? { ...word, text } : undefined;
}

/** Reads the code after a label or cue that ends at `offset`, up to `limit`. */
export function readCodeAt(
  parsed: ParsedText,
  offset: number,
  limit = Infinity,
): Span | undefined {
  const { maskedText } = parsed;
  const searchSpan = createSpan(
    maskedText.slice(
      offset,
      Math.min(limit, offset + MAX_FIELD_LENGTHS.code + CONTEXT_LENGTH),
    ),
    offset,
  );
  const value = removePrefix(searchSpan, CODE_PREFIX);
  const repairedValue = createSpan(
    parsed.repairedText.slice(value.start, value.end),
    value.start,
  );
  const spacedGroups =
    matchSpan(repairedValue, LEADING_SPACED_GROUPS) &&
    matchSpan(value, LEADING_SPACED_GROUPS);
  const digits =
    matchSpan(value, WRAPPED_DIGITS) ??
    matchSpan(repairedValue, LEADING_DIGITS);
  const code =
    digits && !spacedGroups
      ? toNumericCode(digits, LABELLED_DIGIT_COUNT)
      : (toWordCode(parsed, spacedGroups ?? matchSpan(value, LEADING_WORD)) ??
        matchSpan(searchSpan, QUOTED_WORD));
  return code && !isMaskedCode(parsed, code) ? code : undefined;
}
