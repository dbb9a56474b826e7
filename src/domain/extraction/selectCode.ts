import type { TextRange } from '../../types/extraction.types';
import { MAX_FIELD_LENGTHS } from '../benefits/detailsSchema';
import type { LabelKind } from './data/labels';
import { getSegments, type ParsedText } from './text/parseText';
import { findMatches, joinPatterns, selectFirst } from './text/patterns';
import { repairDigits } from './text/repairDigits';
import {
  createSpan,
  findRangeAt,
  getTextBefore,
  matchSpan,
  removePrefix,
  trimSpan,
  type Span,
} from './text/spans';

const CONTEXT_LENGTH = 28;
const LABELLED_DIGIT_COUNT = { min: 4, max: 24 };
const UNLABELLED_DIGIT_COUNT = { min: 8, max: 20 };

// " - ", a column gap between two groups, or a line break before the last groups
const GROUP_SEPARATOR = String.raw`(?: ?[-–]\s?| |(?<=\b\d{4})\t(?=\d{4}\b)|(?<=[ -]\d{4})\n(?=(?:\d{4} )?\d{2,4}(?:\n|$)))`;
// "9815 - 4066 - 2913". A last group that is a quantity, price or time is left out.
const DIGIT_GROUPS = String.raw`\d{1,24}(?:${GROUP_SEPARATOR}\d{1,24}){0,23}(?![\dA-Za-z%원매개장잔명회년월일시]|[.,:/]\d)`;
const DIGIT_RUN = new RegExp(
  String.raw`(?<![\w$£€₩+*]|[\w*]-|\d[.,:/])${DIGIT_GROUPS}`,
  'g',
);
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
  /^(?:NEEDED|REQUIRED|NECESSARY|BELOW|ABOVE|VALID|EXPIRES?|EXP|ONLINE|ONLY|COPY|COPIED|HERE|AND|FOR|THE|THIS|YOUR|WITH|WHEN|WILL|STOP|HELP|PIN|CODE|PROMO|COUPON|NUMBER|APPLIED|APP|NOW|URL|SMS|MMS|QR)$/;
// "with code" or "코드"
const CODE_CUE =
  /(?<!(?:zip|post|postal|area|qr|dress|error|sort|tracking|booking|confirmation|security|style|item|product) )\b(?:promo|bar)?code\b|\b(?:register|checkout|till|counter|cashier):|(?<!상품 ?|QR ?)코드/gi;
// "coupon #" or "Enter", which also precede ordinary capitalized words
const WEAK_CODE_CUE =
  /\b(?:[Cc]oupon|[Vv]oucher|[Pp]romo|[Cc]ertificate|[Uu]se|[Ee]nter|[Aa]pply|[Qq]uote|[Mm]ention|COUPON(?= ?#))\b(?!\n)|(?:쿠폰|(?<![가-힣] ?)번호)(?=[^\n]{0,16}\d)/g;
// "SAVE20 at checkout" or "[WELCOME] 입력"
const CODE_BEFORE_CUE =
  /(?<![\w-])([A-Z][A-Z\d-]{3,30})["'”’\])]?(?: at (?:the )?checkout|[을를]? ?(?:입력|등록))/;
// "QX7M-4TRB9K-W2HD" or "SPRING20" on a line of its own
const CODE_LINE =
  /^((?=[A-Z-]{0,30}\d)(?=[\d-]{0,30}[A-Z])[A-Z\d][A-Z\d-]{5,40})(?:\s(?:Copy|COPY|복사).{0,6})?$/;
// "240ML"
const MEASUREMENT = /^\d+(?:ML|KG|KCAL|GB|KRW|WON|P)$/;

const NON_CODE_NUMBER = joinPatterns(
  // "010-0000-0000", "020 7946 0123" or "0800000000"
  /^(?:0\d{1,3}[ -]\d{3,4}[ -]\d{3,4}|0[1-9]\d{7,9}|0\d{4} \d{6})$/,
  // "1588-0000", "1-800-555-0142" or "1300 000 000"
  /^(?:1[568]\d\d[ -]?\d{4}|(?:1[ -])?\d{3}[ -]\d{3}[ -]\d{4}|1[38]00 \d{3} \d{3})$/,
  // A bank account: "123456-01-234567" or "110-123-456789"
  /^(?:\d{3,6}-\d{2,3}-\d{6,7}|\d{3}-\d{6}-\d\d-\d{3})$/,
  // A business number "000-00-00000", a ZIP+4 code or "20270305"
  /^(?:\d{3}-\d\d-\d{5}|\d{5}-\d{4}|20[23]\d(?:0\d|1[0-2])[0-3]\d)$/,
);
// "Order #" or "문의 " before a number
const OTHER_NUMBER_CUE =
  /(?:\b(?:order|ref|reference|invoice|receipt|tracking|account|acct|member(?:ship)?|loyalty|clubcard|ticket|case|trans(?:action)?|booking|confirmation|call|phone|tel|abn|vat|sku|isbn|company)(?: (?:no|number|id|is|us|on|at)){0,2}|(?:주문|예약|승인|송장|회원|멤버십|접수|계좌|은행|문의|전화|거부|센터)(?: ?번호)?[은는]?)[ \t:.#([]{0,4}$/i;

function toNumericCode(
  digits: Span,
  { min, max }: typeof LABELLED_DIGIT_COUNT,
): Span | undefined {
  const text = digits.text.replace(/\D/g, '');
  return text.length >= min && text.length <= max
    ? { ...digits, text }
    : undefined;
}

function toWordCode({ chains }: ParsedText, word?: Span): Span | undefined {
  if (!word) {
    return undefined;
  }
  const text = word.text.replace(/\s/g, '');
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
function readCodeAt(
  parsed: ParsedText,
  offset: number,
  limit = Infinity,
): Span | undefined {
  const { maskedText } = parsed;
  const window = createSpan(
    maskedText.slice(
      offset,
      Math.min(limit, offset + MAX_FIELD_LENGTHS.code + CONTEXT_LENGTH),
    ),
    offset,
  );
  const value = removePrefix(window, CODE_PREFIX);
  const repairedValue = { ...value, text: repairDigits(value.text) };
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
        matchSpan(window, QUOTED_WORD));
  return code &&
    !MASKED_REMAINDER.test(
      maskedText.slice(code.end, code.end + CONTEXT_LENGTH),
    )
    ? code
    : undefined;
}

function findLabelledCodes(parsed: ParsedText, kind: LabelKind): Span[] {
  return getSegments(parsed, kind).flatMap(
    ({ start, end }) =>
      readCodeAt(parsed, start, parsed.text[end] === '\t' ? end : undefined) ??
      [],
  );
}

function isNonCodeNumber(
  { text }: ParsedText,
  { start, end }: TextRange,
): boolean {
  return NON_CODE_NUMBER.test(text.slice(start, end));
}

function findCodeInSentence(parsed: ParsedText): Span | undefined {
  const cues = [CODE_CUE, WEAK_CODE_CUE].flatMap(pattern =>
    findMatches(pattern, parsed.maskedText),
  );
  return (
    selectFirst(cues, cue => {
      const code = readCodeAt(parsed, cue.index + cue[0].length);
      return code && !isNonCodeNumber(parsed, code) ? code : undefined;
    }) ??
    toWordCode(
      parsed,
      matchSpan(createSpan(parsed.maskedText), CODE_BEFORE_CUE),
    )
  );
}

function maskRanges(text: string, ranges: TextRange[]): string {
  const parts = ranges.map(
    ({ start, end }, index) =>
      text.slice(ranges[index - 1]?.end ?? 0, start) + '|'.repeat(end - start),
  );
  return parts.join('') + text.slice(ranges.at(-1)?.end ?? 0);
}

function findLongestDigitRun(
  parsed: ParsedText,
  dates: TextRange[],
): Span | undefined {
  const text = repairDigits(maskRanges(parsed.maskedText, dates));
  return findMatches(DIGIT_RUN, text)
    .flatMap(
      match =>
        toNumericCode(
          createSpan(match[0], match.index),
          UNLABELLED_DIGIT_COUNT,
        ) ?? [],
    )
    .filter(
      code =>
        !isNonCodeNumber(parsed, code) &&
        findRangeAt(parsed.segments, code.start)?.kind !== 'otherNumber' &&
        !OTHER_NUMBER_CUE.test(
          getTextBefore(text, code.start, CONTEXT_LENGTH),
        ) &&
        !MASKED_REMAINDER.test(text.slice(code.end, code.end + CONTEXT_LENGTH)),
    )
    .reduce<Span | undefined>(
      (longest, code) =>
        code.text.length > (longest?.text.length ?? 0) ? code : longest,
      undefined,
    );
}

function findCodeLine(parsed: ParsedText): Span | undefined {
  return selectFirst(parsed.lines, line =>
    findRangeAt(parsed.segments, line.start)?.kind === 'otherNumber'
      ? undefined
      : toWordCode(parsed, matchSpan(trimSpan(line), CODE_LINE)),
  );
}

/** `dates` are the ranges of the text that hold dates, in text order. */
export function selectCode(
  parsed: ParsedText,
  dates: TextRange[],
): Span | undefined {
  const secondaryCodes = findLabelledCodes(parsed, 'secondaryCode').filter(
    code => !isNonCodeNumber(parsed, code),
  );
  return (
    findLabelledCodes(parsed, 'code')[0] ??
    // A short PIN only accompanies a card number, so it is the last choice.
    secondaryCodes.find(
      code => code.text.length >= UNLABELLED_DIGIT_COUNT.min,
    ) ??
    findCodeInSentence(parsed) ??
    findLongestDigitRun(parsed, dates) ??
    findCodeLine(parsed) ??
    secondaryCodes[0]
  );
}
