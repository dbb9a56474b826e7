import type { TextRange } from '../../../types/extraction.types';
import type { LabelKind } from '../data/labels';
import { selectAll, selectFirst } from '../selectDefined';
import { getSegments, type ParsedText } from '../text/parseText';
import { findMatches, joinPatterns } from '../text/patterns';
import {
  createSpan,
  findRangeAt,
  getTextBefore,
  matchSpan,
  trimSpan,
  type Span,
} from '../text/spans';
import {
  DIGIT_GROUPS,
  isMaskedCode,
  readCodeAt,
  toNumericCode,
  toWordCode,
} from './readCode';

const CONTEXT_LENGTH = 40;
const UNLABELLED_DIGIT_COUNT = { min: 8, max: 20 };

// "7482 1055 3967 2014"
const DIGIT_RUN = new RegExp(
  String.raw`(?=\d)(?<![\w$£€₩+*]|[\w*]-|\d[.,:/])${DIGIT_GROUPS}`,
  'g',
);
// "Card number PIN" above "6280 0531 7742 4827", with the column gap lost
const CARD_AND_PIN_ROWS =
  /(?:number|no\.?|#) (?:pin|access code)\n(\d[\d ]{7,30}) \d{3,8}$/im;
// "with code" or "코드"
const CODE_CUE =
  /(?<!(?:zip|post|postal|area|qr|dress|error|sort|tracking|booking|confirmation|security|style|item|product) )\b(?:promo|bar|e)?code\b|\b(?:register|checkout|till|counter|cashier):|(?<!상품 ?|QR ?)코드/gi;
// "coupon #" or "Enter", which also precede ordinary capitalized words
const WEAK_CODE_CUE =
  /\b(?:[Cc]oupon|[Vv]oucher|[Pp]romo|[Cc]ertificate|[Uu]se|[Ee]nter|[Aa]pply|[Qq]uote(?: ref(?:erence)?)?|[Mm]ention|COUPON(?= ?#))\b(?!\n)|\boff [a-z ]{0,24}:|(?:쿠폰|(?<![가-힣] ?)번호)(?=[^\nA-Za-z]{0,16}[A-Za-z-]{0,16}\d)/g;
// "SAVE20 at checkout" or "[WELCOME] 입력"
const CODE_BEFORE_CUE =
  /(?<![\w-])([A-Z][A-Z\d-]{3,30})["'”’\])]?(?: at (?:the )?checkout|[을를]? ?(?:입력|등록))/;
// "QX7M-4TRB9K-W2HD", "SPRING20" or "M 482 917" on a line of its own
const CODE_LINE =
  /^((?=[A-Z-]{0,30}\d)(?=[\d-]{0,30}[A-Z])[A-Z\d][A-Z\d-]{5,40}|[A-Z]{1,2} ?\d{3} \d{3})(?:\s(?:Copy|COPY|복사).{0,6})?$/;
// "쿠폰 코드: 봄맞이할인", but not an instruction such as "자동적용"
const KOREAN_WORD_CODE =
  /코드 ?: ?(?!.{0,12}(?:없|필요|자동|별도|추후|확인|참[조고]|발[송급]|안내|문의|첨부|하단|아래))([가-힣][가-힣A-Z\d]{2,15})$/m;

const NON_CODE_NUMBER = joinPatterns(
  // "010-0000-0000", "020 7946 0123" or "0800000000"
  /^(?:0\d{1,3}[ -]\d{3,4}[ -]\d{3,4}|0[1-9]\d{7,9}|0\d{4} \d{6})$/,
  // "1588-0000", "1-800-555-0142" or "1300 000 000"
  /^(?:1[568]\d\d[ -]?\d{4}|(?:1[ -])?\d{3}[ -]\d{3}[ -]\d{4}|1[38]00 \d{3} \d{3})$/,
  // A bank account: "123456-01-234567" or "110-123-456789"
  /^(?:\d{3,6}-\d{2,3}-\d{6,7}|\d{3}-\d{6}-\d\d-\d{3})$/,
  // A business number "000-00-00000", a ZIP+4 code, "2027" or "20270305"
  /^(?:\d{3}-\d\d-\d{5}|\d{5}-\d{4}|20[23]\d(?:(?:0\d|1[0-2])[0-3]\d)?)$/,
);
// "Order #" or "문의 " before a number
const OTHER_NUMBER_CUE =
  /(?:\b(?:order|ref|reference|invoice|receipt|tracking|account|acct|member(?:ship)?|loyalty|clubcard|ticket|case|trans(?:action)?|booking|confirmation|call|phone|tel|abn|vat|sku|isbn|meeting|company|policy|registered in [a-z &]{4,18})(?: (?:no|number|id|is|us|on|at)){0,2}|(?:주문|예약|승인|송장|회원|멤버십|접수|계좌|은행|문의|전화|거부|센터)(?: ?번호)?[은는]?)[ \t:.#([]{0,4}$/i;

function findLabelledCodes(parsed: ParsedText, kind: LabelKind): Span[] {
  return selectAll(getSegments(parsed, kind), ({ start, end }) =>
    readCodeAt(parsed, start, parsed.text[end] === '\t' ? end : undefined),
  );
}

function isNonCodeNumber(
  { text }: ParsedText,
  { start, end }: TextRange,
): boolean {
  return NON_CODE_NUMBER.test(text.slice(start, end));
}

function findCardNumberBesidePin({ maskedText }: ParsedText): Span | undefined {
  const digits = matchSpan(createSpan(maskedText), CARD_AND_PIN_ROWS);
  return digits && toNumericCode(digits, UNLABELLED_DIGIT_COUNT);
}

function findCodeInSentence(parsed: ParsedText): Span | undefined {
  const cues = [
    ...findMatches(CODE_CUE, parsed.maskedText),
    ...findMatches(WEAK_CODE_CUE, parsed.maskedText),
  ];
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
  const text = maskRanges(parsed.repairedText, dates);
  return selectAll(findMatches(DIGIT_RUN, text), match =>
    toNumericCode(createSpan(match[0], match.index), UNLABELLED_DIGIT_COUNT),
  )
    .filter(
      code =>
        !isNonCodeNumber(parsed, code) &&
        findRangeAt(parsed.segments, code.start)?.kind !== 'otherNumber' &&
        !OTHER_NUMBER_CUE.test(
          getTextBefore(text, code.start, CONTEXT_LENGTH),
        ) &&
        !isMaskedCode(parsed, code),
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

function findSecondaryCode(
  parsed: ParsedText,
  minLength: number,
): Span | undefined {
  return findLabelledCodes(parsed, 'secondaryCode').find(
    code => code.text.length >= minLength && !isNonCodeNumber(parsed, code),
  );
}

/** `dates` are the ranges of the text that hold dates, in text order. */
export function selectCode(
  parsed: ParsedText,
  dates: TextRange[],
): Span | undefined {
  return (
    findLabelledCodes(parsed, 'code').at(0) ??
    findSecondaryCode(parsed, UNLABELLED_DIGIT_COUNT.min) ??
    findCardNumberBesidePin(parsed) ??
    findCodeInSentence(parsed) ??
    findLongestDigitRun(parsed, dates) ??
    findCodeLine(parsed) ??
    matchSpan(createSpan(parsed.maskedText), KOREAN_WORD_CODE) ??
    // A short PIN mostly accompanies a card number, so it is the last choice.
    findSecondaryCode(parsed, 0)
  );
}
