import { DISCOUNT, PRODUCT, SPONSOR } from '../data/vocabulary';
import type { ParsedText } from '../text/parseText';
import { findRangeAt, type Span } from '../text/spans';
import { findHeadings, type Heading } from './findHeadings';
import { joinWrappedHeadings } from './joinWrappedHeadings';

/** The unlabelled heading of a coupon card: a brand line above a product name. */
export interface ProductLines {
  brand?: Span;
  title?: Span;
}

interface Layout {
  parsed: ParsedText;
  headings: Heading[];
  /** The last brand line above the fields. The product picture repeats the brand. */
  brandLine?: Heading;
  /** The offset of the first code, date or place below a product heading. */
  fieldsStart: number;
}

const MAX_BRAND_LENGTH = 28;
// "성주참외 1봉 7,900원"
const PRICE_LINE = /^[^권]*\d,\d{3}원$|^[^가-힣]*(?:원[^가-힣]*)+$/;
// "화로담 망원점" or "Fern & Kettle"
const BRAND_NAME = /[가-힣]|^[A-Z]\S*(?: (?:[A-Z&+]\S*|and|of|the))*$/;

/** The heading with the highest sum of weights is the title. */
const TITLE_EVIDENCE: Record<
  string,
  [weight: number, applies: (heading: Heading, layout: Layout) => boolean]
> = {
  statesDiscount: [4, ({ text }) => DISCOUNT.test(text)],
  namesProduct: [3, ({ text }) => PRODUCT.test(text)],
  followsBrandLine: [
    2,
    (heading, { headings, brandLine }) =>
      brandLine !== undefined &&
      headings[headings.indexOf(heading) - 1] === brandLine,
  ],
  startsWithChain: [
    2,
    ({ start }, { parsed }) =>
      findRangeAt(parsed.chains, start + 1) !== undefined,
  ],
  isPriceLine: [-2, ({ text }) => PRICE_LINE.test(text)],
  precedesBrandLine: [
    -4,
    ({ start }, { brandLine }) => start < (brandLine?.start ?? 0),
  ],
  followsFields: [-7, ({ start }, { fieldsStart }) => start > fieldsStart],
};

function scoreHeading(heading: Heading, layout: Layout): number {
  return Object.values(TITLE_EVIDENCE).reduce(
    (sum, [weight, applies]) => (applies(heading, layout) ? sum + weight : sum),
    0,
  );
}

function selectTitleHeading(layout: Layout): Heading | undefined {
  const products = layout.headings.filter(({ brand }) => !brand);
  const scores = products.map(heading => scoreHeading(heading, layout));
  const bestScore = scores.reduce(
    (best, score) => Math.max(best, score),
    -Infinity,
  );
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
    ![DISCOUNT, PRODUCT, SPONSOR].some(pattern => pattern.test(text))
  );
}

export function findProductLines(
  parsed: ParsedText,
  fields: { labelledPlace?: Span; code?: Span; expiry?: Span },
): ProductLines {
  const headings = joinWrappedHeadings(
    parsed,
    findHeadings(parsed, fields.labelledPlace, fields.code),
  );
  const productStart = headings.find(({ brand }) => !brand)?.start ?? Infinity;
  const fieldsStart = Math.min(
    ...Object.values(fields).flatMap(field =>
      field && field.start > productStart ? field.start : [],
    ),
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
      .filter(heading => heading.start < title.start && isBrandName(heading))
      .at(-1);
  return { brand: brandLine?.brand ?? lineAbove, title };
}
