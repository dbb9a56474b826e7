import {
  DISCOUNT,
  GENERIC_NAME,
  PRODUCT,
  SENTENCE,
  SPONSOR,
} from '../data/vocabulary';
import type { ParsedText } from '../text/parseText';
import { findRangeAt, type Span } from '../text/spans';
import { findHeadings, type Heading } from './findHeadings';
import { joinWrappedHeadings } from './joinWrappedHeadings';

/** The unlabelled heading of a coupon card: a brand line above a product name. */
export interface ProductLines {
  brand?: Span;
  title?: Span;
}

interface KnownFields {
  labelledPlace?: Span;
  labelledTitle?: Span;
  code?: Span;
  expiry?: Span;
}

interface Layout {
  parsed: ParsedText;
  headings: Heading[];
  /** The last brand line above the fields. The product image repeats the brand. */
  brandLine?: Heading;
  /** The offset of the first code, date or place below a product heading. */
  fieldsStart: number;
}

const MAX_BRAND_LENGTH = 28;
// "성주참외 1봉 7,900원"
const PRICE_LINE = /^[^권]*\d,\d{3}원$|^[^가-힣]*(?:원[^가-힣]*)+$/;
// "화로담 망원점" or "Fern & Kettle"
const BRAND_NAME = /^(?!\[).*[가-힣]|^[A-Z]\S*(?: (?:[A-Z&+]\S*|and|of|the))*$/;

/** The heading with the highest sum of weights is the title. */
const TITLE_WEIGHTS = {
  statesDiscount: 4,
  namesProduct: 3,
  followsBrandLine: 2,
  startsWithChain: 2,
  isPriceLine: -2,
  precedesBrandLine: -4,
  followsFields: -7,
};

function scoreHeading(
  heading: Heading,
  { parsed, headings, brandLine, fieldsStart }: Layout,
): number {
  const { text, start } = heading;
  const brandDistance = brandLine
    ? headings.indexOf(heading) - headings.indexOf(brandLine)
    : 0;
  return (
    (DISCOUNT.test(text) ? TITLE_WEIGHTS.statesDiscount : 0) +
    (PRODUCT.test(text) ? TITLE_WEIGHTS.namesProduct : 0) +
    (brandDistance === 1 ? TITLE_WEIGHTS.followsBrandLine : 0) +
    (findRangeAt(parsed.chains, start + 1)
      ? TITLE_WEIGHTS.startsWithChain
      : 0) +
    (PRICE_LINE.test(text) ? TITLE_WEIGHTS.isPriceLine : 0) +
    (brandDistance < 0 ? TITLE_WEIGHTS.precedesBrandLine : 0) +
    (start > fieldsStart ? TITLE_WEIGHTS.followsFields : 0)
  );
}

function selectTitleHeading(layout: Layout): Heading | undefined {
  const products = layout.headings.filter(({ brand }) => !brand);
  const scores = products.map(heading => scoreHeading(heading, layout));
  const bestScore = Math.max(...scores);
  const best = products.filter(
    (_heading, index) => scores[index] === bestScore,
  );
  // An offer leads its text. A plain name sits directly above the number.
  const isLeadingOffer = !layout.parsed.isKorean && bestScore > 0;
  return (
    (isLeadingOffer
      ? undefined
      : best.filter(({ start }) => start < layout.fieldsStart).at(-1)) ??
    best[0]
  );
}

function isBrandName({ text }: Span): boolean {
  return (
    text.length <= MAX_BRAND_LENGTH &&
    BRAND_NAME.test(text) &&
    !DISCOUNT.test(text) &&
    !PRODUCT.test(text)
  );
}

/**
 * A lone heading is the brand above a sentence, as in a notification, or above
 * "Gift Certificate" when a label names the product.
 */
function isBrandHeading(
  { lines }: ParsedText,
  heading: Heading,
  labelledTitle?: Span,
): boolean {
  const nextLine = lines.at(heading.lineIndex + 1);
  return (
    isBrandName(heading) &&
    nextLine?.labels.length === 0 &&
    (SENTENCE.test(nextLine.text) ||
      (labelledTitle !== undefined && GENERIC_NAME.test(nextLine.text)))
  );
}

export function findProductLines(
  parsed: ParsedText,
  { labelledPlace, labelledTitle, code, expiry }: KnownFields,
): ProductLines {
  const headings = joinWrappedHeadings(
    parsed,
    findHeadings(parsed, labelledPlace, code),
  );
  const productStart = headings.find(({ brand }) => !brand)?.start ?? Infinity;
  const fieldStarts = [labelledPlace, code, expiry].map(
    field => field?.start ?? 0,
  );
  const fieldsStart = Math.min(
    ...fieldStarts.filter(start => start > productStart),
  );
  const brandLine = headings
    .filter(({ brand, start }) => brand && start < fieldsStart)
    .at(-1);
  const title = selectTitleHeading({
    parsed,
    headings,
    brandLine,
    fieldsStart,
  });
  const lineAbove =
    title &&
    headings
      .filter(
        heading =>
          heading.start < title.start &&
          isBrandName(heading) &&
          !SPONSOR.test(heading.text),
      )
      .at(-1);
  const brand = brandLine?.brand ?? lineAbove;
  return title && !brand && isBrandHeading(parsed, title, labelledTitle)
    ? { brand: title }
    : { brand, title };
}
