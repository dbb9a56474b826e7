import { MAX_FIELD_LENGTHS } from '../../benefits/detailsSchema';
import {
  DISCOUNT,
  GENERIC_NAME,
  MESSAGE_MARKER,
  PRODUCT,
  SENTENCE,
} from '../data/vocabulary';
import { selectFirst } from '../selectDefined';
import { getSegments, type ParsedText } from '../text/parseText';
import { joinPatterns } from '../text/patterns';
import {
  createSpan,
  removePrefix,
  sliceSpan,
  trimSpan,
  truncateSpan,
  type Span,
} from '../text/spans';
import type { Segment } from '../text/splitSegments';
import { isProductText } from './findHeadings';
import { findOfferPhrase } from './findOfferPhrase';

const CONTEXT_LENGTH = 48;
// A column gap, a link or " / " after a labelled value
const VALUE_END = /[\t\ufffc]| [/|] /;
// "\n라 1.25L\n▶": an unbulleted line between two labelled lines
const WRAPPED_REMAINDER =
  /^\n(?!.{0,24}\d{4})[가-힣A-Za-z\d(+][^\n:]{0,24}(?=\n(?:[^\w\s가-힣] ?)?[가-힣 ]{2,8}:)/;
// "[본죽] " or "메가MGC커피_" around the place at the start of a title
const PLACE_SUFFIX = /^(?:[\])] ?|[_ ])/;
const LEADING_CLAUSE = joinPatterns(
  // "이 문자를 보여주시면 ". A minimum purchase is part of the offer.
  /^.{2,40}(?:시면|하면|(?<!이상 )(?:구매|주문|결제|방문|제시) ?시|님께|분께|[가-힣]!) (?=.{4})/,
  // "Enjoy a " or "Your "
  /^(?:(?:enjoy|get|take|grab|claim|receive)(?: an?| your)?|your) /,
);
// " with code SAVE25" or "이 도착" after an offer
const TRAILING_CLAUSE =
  / (?:with|use|using) (?:promo )?code\b| at (?!least)|(?<=쿠폰|권)이? (?:도착|발급|지급)$/i;
// "부드\n러운": Korean text wraps inside words
const MID_WORD_BREAK = /(?<=[가-힣])\n(?=[가-힣])/g;
// "\n"
const LINE_OR_COLUMN_BREAK = /[\n\t]/g;

function formatTitle(title: Span): Span {
  const { text, start, end } = trimSpan(
    sliceSpan(title, 0, MAX_FIELD_LENGTHS.title),
  );
  return {
    text: text.replace(MID_WORD_BREAK, '').replace(LINE_OR_COLUMN_BREAK, ' '),
    start,
    end,
  };
}

function readLabelledTitle(
  { maskedText }: ParsedText,
  segment: Segment,
): Span | undefined {
  const remainder =
    WRAPPED_REMAINDER.exec(
      maskedText.slice(segment.end, segment.end + CONTEXT_LENGTH),
    )?.[0] ?? '';
  const isWrapped = !segment.isDetached && !SENTENCE.test(remainder);
  const value = createSpan(
    segment.text + (isWrapped ? remainder : ''),
    segment.start,
  );
  const title = truncateSpan(trimSpan(value), VALUE_END);
  const isTitle =
    segment.isDetached || !segment.isHeading
      ? isProductText(title.text)
      : title.text !== '';
  return isTitle ? title : undefined;
}

/** "파리바게뜨 고구마 케이크" is the brand line and the product name in one. */
function removePlacePrefix(title: Span, place?: Span): Span {
  const placeIndex = place ? title.text.indexOf(place.text) : -1;
  if (!place || placeIndex < 0 || placeIndex > 1) {
    return title;
  }
  const remainder = title.text.slice(placeIndex + place.text.length);
  const text = remainder.replace(PLACE_SUFFIX, '');
  return text === remainder || text === '' || GENERIC_NAME.test(text)
    ? title
    : createSpan(text, title.end - text.length);
}

function findUnlabelledTitle(
  parsed: ParsedText,
  productLine?: Span,
  place?: Span,
): Span | undefined {
  const productName = productLine && removePlacePrefix(productLine, place);
  if (
    productName &&
    (DISCOUNT.test(productName.text) || PRODUCT.test(productName.text))
  ) {
    return truncateSpan(
      removePrefix(productName, LEADING_CLAUSE),
      TRAILING_CLAUSE,
    );
  }
  // The heading of a Korean coupon card is a product name even without a known word.
  const isCardHeading =
    parsed.isKorean &&
    (productName !== productLine || !MESSAGE_MARKER.test(parsed.text));
  if (productName && isCardHeading) {
    return productName;
  }
  const offer = findOfferPhrase(parsed, place);
  return offer && !GENERIC_NAME.test(offer.text)
    ? offer
    : (productName ?? offer ?? getSegments(parsed, 'subject').map(trimSpan)[0]);
}

export function findLabelledTitle(
  parsed: ParsedText,
  place?: Span,
  code?: Span,
): Span | undefined {
  return selectFirst(getSegments(parsed, 'title'), segment => {
    const title = readLabelledTitle(parsed, segment);
    return title && title.text !== place?.text && title.start !== code?.start
      ? formatTitle(title)
      : undefined;
  });
}

/** Applies when no label names the product. */
export function inferTitle(
  parsed: ParsedText,
  productLine?: Span,
  place?: Span,
): Span | undefined {
  const isPlaceLine =
    place && [place.text, `[${place.text}]`].includes(productLine?.text ?? '');
  const title = findUnlabelledTitle(
    parsed,
    isPlaceLine ? undefined : productLine,
    place,
  );
  return title && formatTitle(title);
}
