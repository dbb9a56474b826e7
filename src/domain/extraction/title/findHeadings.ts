import type { TextRange } from '../../../types/extraction.types';
import {
  CONDITION,
  DISCOUNT,
  GENERIC_NAME,
  ISSUER,
  PRODUCT,
  SCREEN_TEXT,
  SENTENCE,
} from '../data/vocabulary';
import { findMisreadChain } from '../text/findChains';
import { HANGUL } from '../text/hangul';
import type { ParsedText } from '../text/parseText';
import { findRangeAt, splitSpan, trimSpan, type Span } from '../text/spans';
import type { Line } from '../text/splitSegments';

/** An unlabelled line that can be a brand or a product name. */
export interface Heading extends Span {
  lineIndex: number;
  /** Set when the whole line is a known chain or the labelled place. */
  brand?: Span;
}

/** One phone screen holds fewer lines and columns. */
const MAX_LINE_COUNT = 60;
const MAX_COLUMN_COUNT = 6;
const MAX_HEADING_LENGTH = 60;
// "라떼" or "Fries". Icons are recognized as shorter fragments, and bars as "IllI".
const WORD = /[가-힣] ?[가-힣]|(?![Iilu]{3})[A-Za-z]{3}/;
// "\"시험 잘 봐!\"" or "※ 일부 매장 제외"
const QUOTE_OR_NOTE =
  /^(?:["“※]|\(광고\)|[-*•·] )|\ufffc|[:?]|\] ?\[|[가-힣]\/.{2,30}\//;
// "2027.03.05", "1234 5678" or "080-000-0000"
const DATE_OR_NUMBER =
  /\d{3}[ -]{0,3}\d{4}|\d\d[./]\d\d?[./]\d|\d월 ?\d|\d까지|[a-z\d],? 20\d\d$/;
// "생일 축하해요 세트" or "힘내세요 (라떼 2잔)"
const GREETING_PRODUCT = /^.{1,14}(?: 세트| 케이크|\(.{2,24}(?:\+|\d잔))/;
const NON_PRODUCT_PATTERNS = [
  DATE_OR_NUMBER,
  SCREEN_TEXT,
  ISSUER,
  CONDITION,
  GENERIC_NAME,
];
// "이마트 성수점" or "Starbucks Rewards"
const BRANCH_OR_PROGRAM = /(?:점| 멤버십| rewards| pharmacy| app)$/i;

function toComparable(text: string): string {
  return text.replaceAll(' ', '').toLowerCase();
}

function findBrand(
  parsed: ParsedText,
  cell: Span,
  labelledPlace?: Span,
): Span | undefined {
  const chain = findRangeAt(parsed.chains, cell.start);
  if (chain && chain.end >= cell.end) {
    return chain;
  }
  const isPlace =
    labelledPlace?.text[0] === cell.text[0] &&
    toComparable(labelledPlace.text).startsWith(toComparable(cell.text));
  return isPlace || (chain && BRANCH_OR_PROGRAM.test(cell.text))
    ? cell
    : findMisreadChain(cell);
}

export function isProductText(text: string): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    WORD.test(text) &&
    (!SENTENCE.test(text) || GREETING_PRODUCT.test(text)) &&
    !NON_PRODUCT_PATTERNS.some(pattern => pattern.test(text))
  );
}

function isHeadingText({ isKorean }: ParsedText, text: string): boolean {
  // Latin text on a Korean coupon is mostly a logo or packaging.
  const isLogo =
    isKorean &&
    !HANGUL.test(text) &&
    !DISCOUNT.test(text) &&
    !PRODUCT.test(text);
  return !isLogo && isProductText(text);
}

function getUnlabelledCells(
  { segments }: ParsedText,
  line: Line,
  code?: TextRange,
): Span[] {
  const segment = findRangeAt(segments, line.start);
  if (
    line.labels.some(label => label.isHeading) ||
    (segment && segment.kind !== 'title')
  ) {
    return [];
  }
  return splitSpan(line, '\t')
    .slice(0, MAX_COLUMN_COUNT)
    .filter(
      cell =>
        !QUOTE_OR_NOTE.test(cell.text) &&
        !(code && findRangeAt([cell], code.start)),
    )
    .map(trimSpan);
}

export function findHeadings(
  parsed: ParsedText,
  labelledPlace?: Span,
  code?: TextRange,
): Heading[] {
  const headings: Heading[] = [];
  parsed.lines.slice(0, MAX_LINE_COUNT).forEach((line, lineIndex) => {
    for (const cell of getUnlabelledCells(parsed, line, code)) {
      const { text, start, end } = cell;
      const brand =
        text.length > 1 ? findBrand(parsed, cell, labelledPlace) : undefined;
      if (brand || isHeadingText(parsed, text)) {
        headings.push({ text, start, end, lineIndex, brand });
      }
    }
  });
  return headings;
}
