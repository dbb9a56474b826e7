import { DISCOUNT, SPONSOR } from '../data/vocabulary';
import { selectFirst } from '../selectDefined';
import { getSegments, type ParsedText } from '../text/parseText';
import { findMatches } from '../text/patterns';
import { createSpan, findRangeAt, type Span } from '../text/spans';
import type { ProductLines } from '../title/findProductLines';
import { ENGLISH_NAME_PATTERNS, KOREAN_NAME_PATTERNS } from './namePatterns';
import { readPlaceName } from './readPlaceName';

interface PlaceContext {
  parsed: ParsedText;
  productLines: ProductLines;
  code?: Span;
}

const CONTEXT_LENGTH = 32;
// " 아메리카노 교환권" after a chain
const PRODUCT_AFTER_CHAIN =
  /^[^\n.!]{0,24}(?:[가-힣]권|기프티콘|쿠폰|아메리카노|기프트)|^ (?:e-?)?(?:gift|voucher)/i;

function findName(
  { parsed, code }: PlaceContext,
  group: keyof typeof KOREAN_NAME_PATTERNS,
): Span | undefined {
  const patterns = parsed.isKorean
    ? KOREAN_NAME_PATTERNS
    : ENGLISH_NAME_PATTERNS;
  return selectFirst(patterns[group], pattern =>
    selectFirst(findMatches(pattern, parsed.maskedText), match => {
      const value = createSpan(
        match[1],
        match.index + match[0].lastIndexOf(match[1]),
      );
      const line = findRangeAt(parsed.lines, value.start);
      const isLabel =
        line && findRangeAt(line.labels, value.end - 1 - line.start);
      return isLabel || value.start === code?.start || DISCOUNT.test(value.text)
        ? undefined
        : readPlaceName(parsed, value);
    }),
  );
}

function findBrandLine({
  parsed,
  productLines: { brand },
}: PlaceContext): Span | undefined {
  return brand && readPlaceName(parsed, brand);
}

function findChainInHeading(context: PlaceContext): Span | undefined {
  const { brand, title } = context.productLines;
  const { chains } = context.parsed;
  // The offset of 1 also finds the chain in "[본죽] 쇠고기야채죽".
  return brand && findRangeAt(chains, brand.start)
    ? findBrandLine(context)
    : title && findRangeAt(chains, title.start + 1);
}

/** A company that gives away "스타벅스 아메리카노 교환권" is not where it is redeemed. */
function findProductChain({ parsed }: PlaceContext): Span | undefined {
  return parsed.chains.find(
    ({ start, end }) =>
      findRangeAt(parsed.segments, start)?.kind === 'title' ||
      PRODUCT_AFTER_CHAIN.test(parsed.text.slice(end, end + CONTEXT_LENGTH)),
  );
}

function findSender(context: PlaceContext): Span | undefined {
  const { parsed } = context;
  // Without an e-mail address, "From" names the person who sent a gift.
  // In a forwarded message, the last sender is the original one.
  const mailSender = getSegments(parsed, 'sender')
    .filter(({ start, end }) => parsed.text.slice(start, end).includes('<'))
    .at(-1);
  return (
    (mailSender && readPlaceName(parsed, mailSender)) ??
    findName(context, 'senders')
  );
}

function findMerchantSender(context: PlaceContext): Span | undefined {
  const sender = findSender(context);
  return sender && !SPONSOR.test(sender.text) ? sender : undefined;
}

/** The first rule with a result applies. */
const PLACE_RULES: ((context: PlaceContext) => Span | undefined)[] = [
  findChainInHeading,
  findProductChain,
  findMerchantSender,
  ({ parsed }) => parsed.chains.at(0),
  context => findName(context, 'phrases'),
  findBrandLine,
  context => findName(context, 'weakPhrases'),
  findSender,
];

export function findLabelledPlace(parsed: ParsedText): Span | undefined {
  const segments = getSegments(parsed, 'place');
  const headings = segments.filter(({ isHeading }) => isHeading);
  return selectFirst(headings.length > 0 ? headings : segments, segment =>
    readPlaceName(parsed, segment),
  );
}

/** Applies when no label names the place. */
export function inferPlace(context: PlaceContext): Span | undefined {
  return selectFirst(PLACE_RULES, rule => rule(context));
}
