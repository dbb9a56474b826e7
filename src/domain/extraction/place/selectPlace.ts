import { DISCOUNT, SPONSOR } from '../data/vocabulary';
import { getSegments, type ParsedText } from '../text/parseText';
import { findMatches, selectFirst } from '../text/patterns';
import { createSpan, findRangeAt, type Span } from '../text/spans';
import type { ProductLines } from '../title/findProductLines';
import {
  PHRASE_PATTERNS,
  SENDER_PATTERNS,
  WEAK_PATTERNS,
} from './namePatterns';
import { readPlaceName } from './readPlaceName';

const CONTEXT_LENGTH = 32;
// " 아메리카노 교환권" after a chain
const PRODUCT_AFTER_CHAIN =
  /^[^\n.!]{0,24}(?:[가-힣]권|기프티콘|쿠폰|아메리카노|기프트)|^ (?:e-?)?(?:gift|voucher)/i;

function findName(
  parsed: ParsedText,
  patterns: RegExp[],
  code?: Span,
): Span | undefined {
  return selectFirst(patterns, pattern =>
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

export function findLabelledPlace(parsed: ParsedText): Span | undefined {
  return selectFirst(getSegments(parsed, 'place'), segment =>
    readPlaceName(parsed, segment),
  );
}

function findSender(parsed: ParsedText, code?: Span): Span | undefined {
  // Without an e-mail address, "From" names the person who sent a gift.
  // In a forwarded message, the last sender is the original one.
  const mailSender = getSegments(parsed, 'sender')
    .filter(({ start, end }) => parsed.text.slice(start, end).includes('<'))
    .at(-1);
  return (
    (mailSender && readPlaceName(parsed, mailSender)) ??
    findName(parsed, SENDER_PATTERNS, code)
  );
}

/** A company that gives away "스타벅스 아메리카노 교환권" is not where it is redeemed. */
function findProductChain(parsed: ParsedText): Span | undefined {
  return parsed.chains.find(
    ({ start, end }) =>
      findRangeAt(parsed.segments, start)?.kind === 'title' ||
      PRODUCT_AFTER_CHAIN.test(parsed.text.slice(end, end + CONTEXT_LENGTH)),
  );
}

/** Applies when no label names the place. */
export function inferPlace(
  parsed: ParsedText,
  { brand, title }: ProductLines,
  code?: Span,
): Span | undefined {
  const sender = findSender(parsed, code);
  const merchantSender =
    sender && !SPONSOR.test(sender.text) ? sender : undefined;
  const brandLine = brand && readPlaceName(parsed, brand);
  const chainLine =
    brand && findRangeAt(parsed.chains, brand.start) && brandLine;
  const titleChain = title && findRangeAt(parsed.chains, title.start + 1);
  return (
    chainLine ??
    titleChain ??
    findProductChain(parsed) ??
    merchantSender ??
    parsed.chains[0] ??
    findName(parsed, PHRASE_PATTERNS, code) ??
    brandLine ??
    findName(parsed, WEAK_PATTERNS) ??
    sender
  );
}
