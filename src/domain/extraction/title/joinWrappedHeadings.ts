import { BUSINESS_TYPE, MESSAGE_MARKER } from '../data/vocabulary';
import type { ParsedText } from '../text/parseText';
import { trimSpan } from '../text/spans';
import type { Heading } from './findHeadings';

/** A line that matches `line` continues on a next line that matches `next`. */
interface WrapRule {
  line: RegExp;
  next: RegExp;
  /** Set for weak evidence of a wrap: the next line must be a heading too. */
  needsNextHeading?: boolean;
}

const MAX_LINES_PER_HEADING = 3;

const WRAP_RULES: WrapRule[] = [
  // "케이크 +", "세트 (아메리" or "Free drink with"
  {
    line: /(?:[+&]|\([^()]{1,30}|\b(?:with(?: [$£€][\d.]+)?|get (?:one|1)|of|any|all|every|your|and|or|for|a|the|next|on|to|when(?: you)?|spend))$/i,
    next: /[A-Za-z가-힣]/,
  },
  // "+ 콜라 1.25L" or "(R)"
  { line: /./, next: /^(?:[+&] ?[A-Za-z가-힣]{2}|\([A-Za-z가-힣\d ]{1,8}\)$)/ },
  // "Deluxe Car Wash", then "with Hand Wax"
  { line: /[a-z]$/, next: /^(?:with|and)(?: [A-Z][a-z]+){2,4}$/ },
  // "20% OFF", then "YOUR NEXT ORDER"
  {
    line: /\boff$/i,
    next: /^(?:your|any|all|every\w*|sitewide|select\w*|orders)\b[^.]{0,30}$/i,
  },
  // "모바일 금액권", then "3,000원"
  {
    line: /^\D+(?:권|카드)$/,
    next: /^\d[\d,만천]{0,8} ?원권?(?: ?\(.{1,16}\))?$/,
  },
  // "한우불고기버거 세", then "트", "라 1.25L" or "2잔"
  {
    line: /^(?=.{10}).*[가-힣)]$/,
    next: /^(?:[가-힣] ?)?(?:[\d.]{1,5} ?(?:m?l|k?g|잔|개입?|매|호)|tall|grande)?$/i,
  },
  // "오리지널 글레이즈드 도넛", then "하프더즌", a further item or a truncated line
  {
    line: /^(?=.*[가-힣]).{14,}(?<!쿠폰|권|할인|증정|무료|께|에게|[^가-힣A-Za-z\d)])$/,
    next: /^(?:.{1,16}|.{1,16}\+.{1,16}|.{1,28}(?:\.\.\.|…))$/,
    needsNextHeading: true,
  },
  // "$5 OFF" or "FREE" alone, then "Large Pizza"
  {
    line: /^(?:\S{2,7} off|free)$/i,
    next: new RegExp(`^[A-Z][^.!&]{2,36}(?<!${BUSINESS_TYPE})$`),
    needsNextHeading: true,
  },
  // "Free Medium Hot or Iced", then "Coffee"
  {
    line: /^[^가-힣]{19,}\w$/,
    next: /^(?:[A-Za-z]+|[a-z][^.]{0,24})$/,
    needsNextHeading: true,
  },
];

function isWrapped(
  { lines }: ParsedText,
  lineIndex: number,
  isNextHeading: boolean,
): boolean {
  const line = lines[lineIndex];
  const next = lines.at(lineIndex + 1);
  return (
    next?.start === line.end + 1 &&
    !next.labels.some(label => label.isHeading) &&
    WRAP_RULES.some(
      rule =>
        (isNextHeading || !rule.needsNextHeading) &&
        rule.next.test(next.text) &&
        rule.line.test(line.text),
    )
  );
}

/** Extends each product heading over the lines that it wraps onto. */
export function joinWrappedHeadings(
  parsed: ParsedText,
  headings: Heading[],
): Heading[] {
  const isMessage = MESSAGE_MARKER.test(parsed.text);
  const productLineIndexes = headings
    .filter(({ brand }) => !brand)
    .map(({ lineIndex }) => lineIndex);
  const joinedHeadings: Heading[] = [];
  for (const heading of headings) {
    if (heading.start < (joinedHeadings.at(-1)?.end ?? 0)) {
      continue;
    }
    let { lineIndex, end } = heading;
    while (
      !heading.brand &&
      lineIndex + 1 < heading.lineIndex + MAX_LINES_PER_HEADING &&
      isWrapped(
        parsed,
        lineIndex,
        !isMessage && productLineIndexes.includes(lineIndex + 1),
      )
    ) {
      lineIndex++;
      end = trimSpan(parsed.lines[lineIndex]).end;
    }
    joinedHeadings.push({
      text: parsed.text.slice(heading.start, end),
      start: heading.start,
      end,
      lineIndex,
      brand: heading.brand,
    });
  }
  return joinedHeadings;
}
