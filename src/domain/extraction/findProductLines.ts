import type { TextRange } from '../../types/extraction.types';
import {
  CONDITION,
  DOCUMENT_TYPE,
  ISSUER,
  OFFER,
  SCREEN_TEXT,
  SENTENCE,
  SPONSOR,
} from './data/vocabulary';
import { findMisreadChain, HANGUL } from './text/findChains';
import type { ParsedText } from './text/parseText';
import { findRangeAt, splitSpan, trimSpan, type Span } from './text/spans';

/** The unlabelled heading of a coupon card: a brand line above a product name. */
export interface ProductLines {
  brand?: Span;
  title?: Span;
}

interface Heading extends Span {
  lineIndex: number;
  /** Set when the whole line is a known chain or the labelled place. */
  brand?: Span;
}

/** One phone screen holds fewer lines. */
const MAX_LINE_COUNT = 60;
const MAX_HEADING_LENGTH = 60;
const MAX_BRAND_LENGTH = 28;
/** A shorter line does not fill the width of a card, so it has not wrapped. */
const MIN_WRAPPED_LENGTH = { korean: 14, english: 20 };
// "라떼" or "Fries". Icons are recognized as shorter fragments, and bars as "IllI".
const WORD = /[가-힣] ?[가-힣]|(?![Iilu]{3})[A-Za-z]{3}/;
// "\"시험 잘 봐!\"" or "※ 일부 매장 제외"
const QUOTE_OR_NOTE = /^(?:["“※]|\(광고\)|[-*•·] )|\ufffc|[:?]/;
// "2027.03.05", "1234 5678" or "080-000-0000"
const DATE_OR_NUMBER = /\d{3}[ -]{0,3}\d{4}|\d\d[./]\d\d?[./]\d|\d월 ?\d/;
// "케이크 +" or "Free drink with"
const UNFINISHED_LINE =
  /(?:[+&,/]|\([^()]{0,30}|\b(?:with|of|any|your|and|or|for|a|the|next|on))$/i;
// "+ 콜라 1.25L" or "(R)"
const CONTINUATION_LINE = /^(?:[+&]|\([^()]{1,12}\)$)/;
// "교환권"
const FINISHED_NAME = /(?:쿠폰|권|할인|증정|께|에게)$/;
// "Coffee" or "next order"
const ENGLISH_REMAINDER = /^(?:[A-Za-z]+|[a-z][^.]{0,24})$/;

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
    labelledPlace &&
    toComparable(labelledPlace.text).startsWith(toComparable(cell.text));
  return isPlace || (chain && cell.text.endsWith('점'))
    ? cell
    : findMisreadChain(cell);
}

export function isProductText(text: string): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    WORD.test(text) &&
    ![
      DATE_OR_NUMBER,
      SENTENCE,
      SCREEN_TEXT,
      ISSUER,
      CONDITION,
      DOCUMENT_TYPE,
    ].some(pattern => pattern.test(text))
  );
}

function findHeadings(
  parsed: ParsedText,
  labelledPlace?: Span,
  code?: TextRange,
): Heading[] {
  return parsed.lines.slice(0, MAX_LINE_COUNT).flatMap((line, lineIndex) => {
    const segment = findRangeAt(parsed.segments, line.start);
    if (
      line.labels.some(label => label.isHeading) ||
      (segment && segment.kind !== 'title')
    ) {
      return [];
    }
    return splitSpan(line, '\t')
      .filter(
        cell =>
          !QUOTE_OR_NOTE.test(cell.text) &&
          !(code && findRangeAt([cell], code.start)),
      )
      .map(trimSpan)
      .filter(cell => cell.text.length > 1)
      .map(cell => ({
        ...cell,
        lineIndex,
        brand: findBrand(parsed, cell, labelledPlace),
      }))
      .filter(
        ({ brand, text }) =>
          brand ||
          (isProductText(text) &&
            (!parsed.isKorean || HANGUL.test(text) || OFFER.test(text))),
      );
  });
}

function isWrapped(
  { lines, isKorean }: ParsedText,
  first?: Heading,
  second?: Heading,
): boolean {
  if (
    !first ||
    !second ||
    first.brand ||
    second.brand ||
    second.lineIndex !== first.lineIndex + 1
  ) {
    return false;
  }
  const fillsWidth = isKorean
    ? first.text.length >= MIN_WRAPPED_LENGTH.korean &&
      second.text.length <= first.text.length &&
      !FINISHED_NAME.test(first.text)
    : first.text.length >= MIN_WRAPPED_LENGTH.english &&
      ENGLISH_REMAINDER.test(second.text);
  return (
    fillsWidth ||
    UNFINISHED_LINE.test(lines[first.lineIndex].text) ||
    CONTINUATION_LINE.test(lines[second.lineIndex].text)
  );
}

/** Returns the indexes of the first and last line of the name that includes `index`. */
function findWrappedLines(
  parsed: ParsedText,
  headings: Heading[],
  index: number,
): [number, number] {
  return [
    isWrapped(parsed, headings[index - 1], headings[index]) ? index - 1 : index,
    isWrapped(parsed, headings[index], headings[index + 1]) ? index + 1 : index,
  ];
}

/** Text in the product picture comes first, so the search runs from the bottom up. */
function findTitleHeading(
  parsed: ParsedText,
  headings: Heading[],
): Heading | undefined {
  const products = headings.filter(({ brand }) => !brand);
  const lastProduct = products.at(-1);
  const brandLine = headings
    .filter(({ brand, start }) => brand && start < (lastProduct?.start ?? 0))
    .at(-1);
  if (brandLine) {
    const linesBelow = products.filter(({ start }) => start > brandLine.start);
    return linesBelow.find(({ text }) => OFFER.test(text)) ?? linesBelow[0];
  }
  const offers = products.filter(({ text }) => OFFER.test(text));
  return (parsed.isKorean ? offers.at(-1) : offers[0]) ?? lastProduct;
}

function isBrandName({ text }: Span): boolean {
  return (
    text.length <= MAX_BRAND_LENGTH && !OFFER.test(text) && !SPONSOR.test(text)
  );
}

export function findProductLines(
  parsed: ParsedText,
  fields: { labelledPlace?: Span; code?: Span; expiry?: Span },
): ProductLines {
  const allHeadings = findHeadings(parsed, fields.labelledPlace, fields.code);
  const firstProduct = allHeadings.find(({ brand }) => !brand);
  // The heading ends at the first field below it; terms and buttons follow.
  const headingEnd = Math.min(
    ...Object.values(fields).flatMap(field =>
      field && field.start > (firstProduct?.start ?? 0) ? field.start : [],
    ),
  );
  const headings = allHeadings.filter(({ end }) => end <= headingEnd);
  const knownBrand = headings.filter(({ brand }) => brand).at(-1)?.brand;
  const titleHeading = findTitleHeading(parsed, headings);
  if (!titleHeading) {
    return { brand: knownBrand };
  }
  const [firstIndex, lastIndex] = findWrappedLines(
    parsed,
    headings,
    headings.indexOf(titleHeading),
  );
  const { start } = headings[firstIndex];
  const { end } = headings[lastIndex];
  const linesAbove = headings.slice(0, firstIndex).filter(isBrandName);
  return {
    brand: knownBrand ?? (parsed.isKorean ? linesAbove.at(-1) : linesAbove[0]),
    // Korean text wraps inside words.
    title: {
      start,
      end,
      text: parsed.text
        .slice(start, end)
        .replaceAll('\n', parsed.isKorean ? '' : ' '),
    },
  };
}
